import { formatTimeRange } from '@ramplight/domain';
import { isEqual } from 'es-toolkit';
import { useRef } from 'react';
import { Pressable } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSession } from '../../hooks/useSession';
import { getInstantAtOffset, getIntervalFrame } from './timeScale';

/** One free interval as one button. `onSelect` gets the start of the touched slot, or null without a touch position. */
export function FreeTime({ scale, interval, rowTitle, onSelect }) {
  const { colors } = useTheme();
  const { timeZone } = useSession();
  const touchOffsetRef = useRef(null);
  const frame = getIntervalFrame(scale, interval);

  function handlePressIn({ nativeEvent }) {
    touchOffsetRef.current = nativeEvent.locationX;
  }

  function handlePress() {
    const touchOffset = touchOffsetRef.current;
    touchOffsetRef.current = null;
    onSelect(Number.isFinite(touchOffset) ? getInstantAtOffset(scale, frame.left + touchOffset) : null);
  }

  return (
    <Pressable
      role="button"
      aria-label={`${rowTitle} free ${isEqual(interval, scale.day) ? 'all day' : formatTimeRange(interval, timeZone)}`}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => [frame, pressed && { backgroundColor: colors.primaryContainer }]}
    />
  );
}
