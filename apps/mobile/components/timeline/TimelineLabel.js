import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SCREEN_PADDING } from '../../theme/tokens';
import { Text, Touchable } from '../ui';
import { LABEL_WIDTH, ROW_HEIGHT } from './timeScale';

export const TimelineLabel = memo(function TimelineLabel({
  top,
  title,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  onPress,
}) {
  const { colors } = useTheme();
  return (
    <Touchable accessible onPress={onPress} style={[styles.label, { top, borderColor: colors.outlineVariant }]}>
      <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color={subtitleColor} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {subtitle}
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
  title: { fontSize: 14 },
});
