import { formatDecimal } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { chunk } from 'es-toolkit';
import { formatCount, formatHours, joinParts } from '../../lib/text/commonText';
import { EmptyState, Row, StatTile } from '../ui';
import { ReportList } from './ReportList';

/** Returns [figure, label, value] for each total. */
function listTotals({
  flightCount,
  hobbsTime,
  instruction,
  simulatorHours,
  groundLessonCount,
  cancelledCount,
  lateness,
}) {
  return [
    ['flights', 'Flights', flightCount],
    ['flights', 'Hours flown', formatDecimal(hobbsTime)],
    ['instruction', 'Hours taught', formatDecimal(instruction.hours)],
    ['simulator', 'Sim hours', formatDecimal(simulatorHours)],
    ['ground', 'Ground lessons', groundLessonCount],
    ['cancelled', 'Cancelled', cancelledCount],
    ['lateCancel', 'Late cancels', lateness.lateCancelCount],
    ['lateReschedule', 'Late moves', lateness.lateRescheduleCount],
    ['noShow', 'No-shows', lateness.noShowCount],
  ];
}

const describeHours = (hours, ...details) => ({
  value: hours,
  valueText: formatHours(hours),
  detail: joinParts(...details),
});

function describeLateness({ unwaivedCount, lateCancelCount, lateRescheduleCount, noShowCount, waivedCount }) {
  const formatPart = (partCount, ...nouns) => partCount > 0 && formatCount(partCount, ...nouns);
  return {
    value: unwaivedCount,
    valueText: `${unwaivedCount} not waived`,
    detail: joinParts(
      formatPart(lateCancelCount, 'late cancel'),
      formatPart(lateRescheduleCount, 'late move'),
      formatPart(noShowCount, 'no-show'),
      formatPart(waivedCount, 'waived', 'waived'),
    ),
  };
}

/** By list of the report, how it is shown, and the filter of the entries behind one of its rows. */
const LISTS = {
  people: {
    title: 'Late and no-show',
    tone: 'error',
    describeRow: describeLateness,
    getFilter: (memberId) => ({ figure: 'late', memberId }),
  },
  aircraft: {
    title: 'Aircraft',
    tone: 'primary',
    describeRow: ({ hours, bookedShare, isSimulator }) =>
      describeHours(hours, isSimulator && 'Simulator', `Booked for ${Math.round(bookedShare * 100)}% of opening hours`),
    getFilter: (aircraftId) => ({ figure: 'booked', aircraftId }),
  },
  instructors: {
    title: 'Instructors',
    tone: 'success',
    describeRow: ({ hours, flightHours, groundHours, lessonCount }) =>
      describeHours(
        hours,
        `${formatDecimal(flightHours)} flight`,
        `${formatDecimal(groundHours)} ground`,
        formatCount(lessonCount, 'lesson'),
      ),
    getFilter: (instructorId) => ({ figure: 'instruction', instructorId }),
  },
  reasons: {
    title: 'Cancellations by reason',
    tone: 'warning',
    describeRow: ({ count }) => ({ value: count, valueText: count }),
    getFilter: (cancelReason) => ({ figure: 'cancelled', cancelReason }),
  },
};

export function ReportSummary({ report, dateRange }) {
  const navigation = useNavigation();
  const openEntries = (title, filter) => navigation.navigate('ReportEntries', { title, dateRange, filter });

  if (Object.keys(LISTS).every((list) => report[list].length === 0)) {
    return (
      <EmptyState
        icon="chart-bar"
        title="Nothing to report"
        detail="Nothing was booked, flown or cancelled on these dates."
      />
    );
  }
  return (
    <>
      {chunk(listTotals(report), 3).map((totals, index) => (
        <Row key={index} isEven>
          {totals.map(([figure, label, value]) => (
            <StatTile key={label} label={label} value={value} onPress={() => openEntries(label, { figure })} />
          ))}
        </Row>
      ))}
      {Object.entries(LISTS).map(([list, { getFilter, ...listProps }]) => (
        <ReportList
          key={list}
          list={list}
          dateRange={dateRange}
          rows={report[list]}
          onSelect={({ id, name }) => openEntries(name, getFilter(id))}
          {...listProps}
        />
      ))}
    </>
  );
}
