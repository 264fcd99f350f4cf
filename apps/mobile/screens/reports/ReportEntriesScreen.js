import { formatDate, getLocalDate } from '@ramplight/domain';
import { useState } from 'react';
import { WAIVER_CONFIRMATIONS } from '../../components/dispatch/waiverConfirmations';
import { ReportEntryRow } from '../../components/reports/ReportEntryRow';
import { CardList, ConfirmSheet, EmptyState, Hint, PendingScreen, Screen, Section } from '../../components/ui';
import { useRequestOnFocus } from '../../hooks/useRequestOnFocus';
import { useSession } from '../../hooks/useSession';
import { useShareReport } from '../../hooks/useShareReport';
import { listReportEntries } from '../../lib/api/reports';
import { formatReportRange } from '../../lib/dateRanges';
import { formatCount, joinParts } from '../../lib/text/commonText';

const WAIVERS_BY_CATEGORY = {
  cancelled: 'waiveLateCancel',
  no_show: 'waiveNoShow',
  lateReschedule: 'waiveLateReschedule',
};

function WaiveSheet({ entry: { id, bookingId, category, pilotName, startAt }, onClose }) {
  const { timeZone } = useSession();
  return (
    <ConfirmSheet
      subtitle={joinParts(pilotName, formatDate(getLocalDate(startAt, timeZone)))}
      input={category === 'lateReschedule' ? { rescheduleId: id } : { bookingId }}
      onClose={onClose}
      {...WAIVER_CONFIRMATIONS[WAIVERS_BY_CATEGORY[category]]}
    />
  );
}

/** The bookings behind one figure of a report. */
export function ReportEntriesScreen({ route }) {
  const { title, dateRange, filter } = route.params;
  const request = useRequestOnFocus(listReportEntries, { ...dateRange, filter });
  const shareAction = useShareReport(dateRange, filter, title);
  const [waivedEntry, setWaivedEntry] = useState(null);

  function handleSheetClose() {
    setWaivedEntry(null);
    request.retry();
  }

  if (!request.data) {
    return <PendingScreen title={title} source={request} />;
  }
  const { entries, totalCount } = request.data;
  return (
    <Screen title={title} isScrollable={false}>
      <CardList
        header={
          totalCount > 0 && (
            <Section
              title={joinParts(formatReportRange(dateRange), formatCount(totalCount, 'booking'))}
              action={shareAction}
            />
          )
        }
        sections={[{ items: entries }]}
        renderRow={(entry) => (
          <ReportEntryRow
            entry={entry}
            showsInstruction={filter.figure === 'instruction'}
            onWaive={() => setWaivedEntry(entry)}
          />
        )}
        emptyState={
          <EmptyState icon="calendar-blank-outline" title="None on these dates" detail={formatReportRange(dateRange)} />
        }
        footer={
          totalCount > entries.length && (
            <Hint isCentered>
              These are the latest {formatCount(entries.length, 'booking')}. Share the list for all of them.
            </Hint>
          )
        }
      />
      {waivedEntry && <WaiveSheet entry={waivedEntry} onClose={handleSheetClose} />}
    </Screen>
  );
}
