import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getToneStyle, RADIUS, TONES } from '../../theme/tokens';
import { Icon, Text, Touchable } from '../ui';
import { Hatching } from './Hatching';
import { StickyText } from './StickyText';
import { getBlockFrame } from './timeScale';

// The text of a block at least this wide follows the scroll, so that it stays readable when the block's start is out of view.
const MIN_STICKY_TEXT_WIDTH = 90;

/** One interval on a track. Without `tone` it is anonymous busy time. */
export function TimelineBlock({ scale, interval, tone, title, detail, isHatched = false, alertColor, label, onPress }) {
  const { colors } = useTheme();
  const frame = getBlockFrame(scale, interval);
  const textProps = { color: tone && TONES[tone].foreground, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
  const text = title && (
    <>
      <Text variant="captionStrong" {...textProps}>
        {title}
      </Text>
      <Text variant="caption" {...textProps}>
        {detail}
      </Text>
    </>
  );

  return (
    <Touchable
      aria-label={onPress && label}
      onPress={onPress}
      style={[
        styles.block,
        frame,
        alertColor && styles.withAlert,
        tone ? getToneStyle(colors, tone) : { backgroundColor: colors.busySlot },
      ]}
    >
      {isHatched && <Hatching />}
      {text && frame.width >= MIN_STICKY_TEXT_WIDTH ? (
        <StickyText left={frame.left} width={frame.width}>
          {text}
        </StickyText>
      ) : (
        text
      )}
      {alertColor && (
        <Icon
          name={alertColor === 'error' ? 'alert-circle' : 'alert'}
          size={19}
          color={alertColor}
          style={styles.alert}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { justifyContent: 'center', paddingLeft: 8, paddingRight: 2, borderRadius: RADIUS.block, overflow: 'hidden' },
  withAlert: { paddingRight: 22 },
  alert: { position: 'absolute', top: 3, right: 3 },
});
