import { hasOverlap } from '@ramplight/domain';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getToneStyle, MIN_TOUCH_SIZE, RADIUS, TONES } from '../../theme/tokens';
import { Deferred, Icon, Text, Touchable } from '../ui';
import { estimateTextWidth, findFittingText, MAX_BLOCK_FONT_SCALE } from './blockText';
import { Hatching } from './Hatching';
import { StickyText } from './StickyText';
import { getBlockFrame, ROW_HEIGHT } from './timeScale';

const TEXT_PADDING = 3;
// The text of a zoomed block at least this wide follows the scroll, so that it stays in view with the block.
const MIN_STICKY_TEXT_WIDTH = 120;

/** While the whole day is shown, a block's text belongs in the part of it that is in view. */
function getTextFrame(scale, interval) {
  const { range } = scale;
  const visibleInterval = {
    startAt: Math.max(interval.startAt, range.startAt),
    endAt: Math.min(interval.endAt, range.endAt),
  };
  return getBlockFrame(scale, scale.isFit && hasOverlap(interval, range) ? visibleInterval : interval);
}

function BlockText({ scale, interval, frame, color, titles, details, isCentered }) {
  const { fontScale } = scale;
  const { left, width } = getTextFrame(scale, interval);
  const [title, detail] = [titles, details].map((candidates) =>
    findFittingText(candidates, width - TEXT_PADDING - 1, fontScale),
  );
  if (!title) {
    return null;
  }
  const textProps = {
    color,
    isCentered,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BLOCK_FONT_SCALE,
    style: !isCentered && { marginLeft: left - frame.left + TEXT_PADDING },
  };
  const lines = (
    <>
      <Text variant="overline" {...textProps}>
        {title}
      </Text>
      {detail && (
        <Text variant="footnote" {...textProps}>
          {detail}
        </Text>
      )}
    </>
  );
  if (scale.isFit || isCentered || width < MIN_STICKY_TEXT_WIDTH) {
    return lines;
  }
  const textWidth = Math.max(...[title, detail ?? ''].map((text) => estimateTextWidth(text, fontScale)));
  return (
    <StickyText left={left} maxShift={width - textWidth - TEXT_PADDING}>
      {lines}
    </StickyText>
  );
}

/**
 * One interval on a track. Without `tone` it is anonymous busy time. It shows the first of `titles`, and of `details`,
 * that fits `textInterval`. A narrow one also takes the taps beside it that no other block takes.
 */
export function TimelineBlock({
  scale,
  interval,
  textInterval = interval,
  tone,
  titles = [],
  details = [],
  isCentered = false,
  isHatched = false,
  isBackdrop = false,
  alertColor,
  label,
  onPress,
}) {
  const { colors } = useTheme();
  const frame = getBlockFrame(scale, interval);
  const margin = (MIN_TOUCH_SIZE - frame.width) / 2;
  return (
    <>
      {onPress && margin > 0 && (
        <Deferred>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onPress}
            style={[styles.touchArea, { left: frame.left - margin }]}
          />
        </Deferred>
      )}
      <Touchable
        accessible={Boolean(label)}
        role={label && !onPress ? 'img' : undefined}
        aria-label={label}
        onPress={onPress}
        style={[
          styles.block,
          frame,
          !isBackdrop && styles.raised,
          tone ? getToneStyle(colors, tone) : { backgroundColor: colors.busySlot },
        ]}
      >
        {isHatched && <Hatching />}
        {titles.length > 0 && (
          <BlockText
            {...{ scale, frame, titles, details, isCentered }}
            interval={textInterval}
            color={TONES[tone].foreground}
          />
        )}
      </Touchable>
      {alertColor && (
        <View
          style={[
            styles.badge,
            { left: frame.left + frame.width - BADGE_SIZE / 2 - 2, backgroundColor: colors[alertColor] },
          ]}
        >
          <Icon name="exclamation-thick" size={10} color="surface" />
        </View>
      )}
    </>
  );
}

const BADGE_SIZE = 15;

const styles = StyleSheet.create({
  block: { justifyContent: 'center', borderRadius: RADIUS.block, overflow: 'hidden' },
  raised: { zIndex: 1 },
  touchArea: { position: 'absolute', top: 0, width: MIN_TOUCH_SIZE, height: ROW_HEIGHT },
  badge: {
    position: 'absolute',
    top: 0,
    zIndex: 2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    pointerEvents: 'none',
  },
});
