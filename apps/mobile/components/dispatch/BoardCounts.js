import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useToday } from '../../hooks/useSession';
import { listFlightsToGo } from '../../lib/boardRows';
import { ChipButton, OfflineBanner, Sheet } from '../ui';
import { AttentionList } from './AttentionList';

/**
 * How many flights are out, are still to go on `date`, and need attention. Each count opens its list. Need attention
 * is hidden while the sheet (`isActionOpen`) or screen of one of its items is open, and returns afterwards if it has others.
 */
export function BoardCounts({ date, bookings, attention, hasSidePanel, isActionOpen, onAction }) {
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  const today = useToday();
  const [isShowingAttention, setIsShowingAttention] = useState(false);
  const scheduledCount = bookings ? listFlightsToGo(bookings, date, today).length : '–';
  const attentionCount = attention.data?.items.length ?? '–';

  return (
    <>
      <ChipButton
        label={`${attention.data?.checkedOut.length ?? '–'} out`}
        onPress={() => navigation.navigate('FlightList', { kind: 'out' })}
      />
      <ChipButton
        label={`${scheduledCount} to go`}
        onPress={() => navigation.navigate('FlightList', { kind: 'scheduled', date })}
      />
      {!hasSidePanel && (
        <ChipButton
          label={String(attentionCount)}
          aria-label={`${attentionCount} Need attention`}
          icon={attentionCount === 0 ? 'check-circle-outline' : 'alert-circle'}
          tone={attentionCount > 0 ? 'error' : undefined}
          onPress={() => setIsShowingAttention(true)}
        />
      )}
      {isShowingAttention && isFocused && !isActionOpen && (
        <Sheet title="Need attention" onClose={() => setIsShowingAttention(false)}>
          <OfflineBanner subscription={attention} />
          <AttentionList
            attention={attention}
            onAction={onAction}
            onLeave={() => setIsShowingAttention(attentionCount > 1)}
          />
        </Sheet>
      )}
    </>
  );
}
