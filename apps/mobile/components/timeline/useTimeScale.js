import { getDayInterval, SLOT_MS } from '@ramplight/domain';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSessionStore } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useStableValue } from '../../hooks/useStableValue';
import { getDayRange, LABEL_WIDTH, MAX_SLOT_WIDTH } from './timeScale';

// A pinch that ends this close to the whole day returns to it.
const FIT_TOLERANCE = 1.1;

/**
 * Returns the `scale` of the timeline `name` on `date`, the `onLayout` that measures its width, and `zoomTo(slotWidth)`.
 * The day's range is widened to `intervals`.
 */
export function useTimeScale(name, date, intervals) {
  const { organization } = useSession();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(null);
  const zoomedWidth = useSessionStore((state) => state.slotWidths[name]);
  const setSlotWidth = useSessionStore((state) => state.setSlotWidth);
  const range = useStableValue(getDayRange(date, intervals, organization));
  const fitWidth = ((measuredWidth ?? windowWidth) - LABEL_WIDTH) / ((range.endAt - range.startAt) / SLOT_MS);
  const slotWidth = Math.max(zoomedWidth ?? 0, fitWidth);

  const scale = useMemo(
    () => ({
      day: getDayInterval(date, organization.timezone),
      range,
      slotWidth,
      fitWidth,
      isFit: slotWidth === fitWidth,
      fontScale,
    }),
    [date, organization.timezone, range, slotWidth, fitWidth, fontScale],
  );
  const zoomTo = useCallback(
    (width) => setSlotWidth(name, width > fitWidth * FIT_TOLERANCE ? Math.min(width, MAX_SLOT_WIDTH) : null),
    [name, fitWidth, setSlotWidth],
  );
  return useMemo(() => {
    // A screen under another one can be laid out with no width.
    const onLayout = ({ nativeEvent }) => nativeEvent.layout.width > 0 && setMeasuredWidth(nativeEvent.layout.width);
    return { scale, zoomTo, onLayout };
  }, [scale, zoomTo]);
}
