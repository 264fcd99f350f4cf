import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getToneStyle, RADIUS, TONES } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export function StatusChip({ label, tone, icon, ...viewProps }) {
  const { colors } = useTheme();
  const { foreground } = TONES[tone];
  return (
    <View style={[styles.chip, getToneStyle(colors, tone)]} {...viewProps}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 24,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    borderRadius: RADIUS.field,
  },
  label: { flexShrink: 1 },
});
