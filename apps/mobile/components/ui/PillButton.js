import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { joinParts } from '../../lib/text/commonText';
import { getToneStyle, MIN_TOUCH_SIZE, RADIUS, TONES } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useDisabledReason } from './useDisabledReason';

/** A small button at the end of a row. */
export function PillButton({ label, accessibilityLabel = label, onPress, ...disabledOptions }) {
  const { colors } = useTheme();
  const disabledReason = useDisabledReason(disabledOptions);
  const tone = disabledReason ? 'neutral' : 'primary';
  return (
    <Touchable
      aria-label={joinParts(accessibilityLabel, disabledReason)}
      disabled={Boolean(disabledReason)}
      onPress={() => onPress()}
      style={[styles.pill, getToneStyle(colors, tone)]}
    >
      <Text variant="detailStrong" color={TONES[tone].foreground} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 14, borderRadius: RADIUS.full },
});
