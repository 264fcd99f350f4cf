import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SCREEN_PADDING } from '../../theme/tokens';
import { Text, Touchable } from '../ui';
import { LABEL_WIDTH, ROW_HEIGHT } from './timeScale';

export const TimelineLabel = memo(function TimelineLabel({ id, top, title, label, titleColor, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      accessible
      aria-label={onPress && label}
      onPress={onPress && (() => onPress(id))}
      style={[styles.label, { top, borderColor: colors.outlineVariant }]}
    >
      <Text variant="captionStrong" color={titleColor} numberOfLines={2} maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: ROW_HEIGHT,
    justifyContent: 'center',
    paddingLeft: SCREEN_PADDING,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
});
