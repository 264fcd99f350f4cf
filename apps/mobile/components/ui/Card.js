import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';
import { Touchable } from './Touchable';

/** With `isList`, the children are rows and get dividers between them. */
export function Card({ isList = false, onPress, style, children, ...viewProps }) {
  const { colors } = useTheme();
  const addDivider = (row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider bold />}
      {row}
    </Fragment>
  );

  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.card,
        !isList && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
      {...viewProps}
    >
      {isList ? Children.toArray(children).map(addDivider) : children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, borderWidth: 1, borderRadius: RADIUS.card },
  padded: { paddingVertical: 14, gap: 8 },
});
