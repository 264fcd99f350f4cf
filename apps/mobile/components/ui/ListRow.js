import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a card. `status` is a chip, `trailing` a small control or icon, and `children` go below the text. */
export function ListRow({
  leading,
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  detail,
  detailColor = 'onSurfaceVariant',
  status,
  trailing,
  onPress,
  children,
  ...containerProps
}) {
  const isStacked = useIsNarrow();

  return (
    <Touchable
      onPress={onPress && (() => onPress())}
      style={[styles.row, children && styles.topAligned]}
      {...containerProps}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.text}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="detail" color={detailColor}>
            {detail}
          </Text>
        )}
        {isStacked && status && <View style={styles.stackedStatus}>{status}</View>}
        {children}
      </View>
      {!isStacked && status}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  topAligned: { alignItems: 'flex-start' },
  leading: { minHeight: 28, justifyContent: 'center' },
  text: { flex: 1, gap: 1 },
  stackedStatus: { flexDirection: 'row', paddingTop: 4 },
});
