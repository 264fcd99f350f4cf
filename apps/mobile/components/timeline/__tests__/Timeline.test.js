import { getDayInterval, getInstant, HOUR_MS, ORGANIZATION_DEFAULTS } from '@ramplight/domain';
import { render, screen } from '@testing-library/react-native';
import { noop, range } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ServicesContext } from '../../../hooks/useServices';
import { SessionContext } from '../../../hooks/useSession';
import { createStatusStore } from '../../../stores/statusStore';
import { lightTheme } from '../../../theme/themes';
import { findFittingText } from '../blockText';
import { Timeline } from '../Timeline';
import { getDayRange, getIntervalFrame, layOutGroups } from '../timeScale';

const timeZone = 'America/New_York';
const day = getDayInterval('2027-11-07', timeZone);
const scale = { day, range: day, slotWidth: 40, fitWidth: 40, isFit: true };

function renderTimeline(rows) {
  render(
    <ServicesContext value={{ statusStore: createStatusStore() }}>
      <SessionContext value={{ timeZone, organization: ORGANIZATION_DEFAULTS }}>
        <PaperProvider theme={lightTheme}>
          <Timeline
            timeScale={{ scale, zoomTo: noop }}
            layout={layOutGroups([{ title: 'Fleet', rows }])}
            focusAt={scale.day.startAt}
            renderTrack={() => null}
          />
        </PaperProvider>
      </SessionContext>
    </ServicesContext>,
  );
}

it('draws 13:00Z under the 8 AM label on the day that daylight saving ends in New York', () => {
  const startAt = Date.parse('2027-11-07T13:00Z');
  renderTimeline([]);

  const labelStyle = StyleSheet.flatten(screen.getByText('8 AM', { hidden: true }).props.style);

  expect(getIntervalFrame(scale, { startAt, endAt: startAt + HOUR_MS }).left).toBe(labelStyle.left);
});

it('labels the repeated hour of a 50-slot day twice', () => {
  renderTimeline([]);

  expect(screen.getAllByText('1 AM', { hidden: true })).toHaveLength(2);
});

it('clips a booking from the day before to the start of the day', () => {
  const frame = getIntervalFrame(scale, { startAt: scale.day.startAt - HOUR_MS, endAt: scale.day.startAt + HOUR_MS });

  expect(frame).toMatchObject({ left: 0, width: 80 });
});

it('renders only the rows near the viewport', () => {
  renderTimeline(range(120).map((index) => ({ id: index, title: `N${index}` })));

  expect(screen.getAllByText(/^N\d+$/).length).toBeLessThan(25);
});

describe('getDayRange', () => {
  const organization = { ...ORGANIZATION_DEFAULTS, timezone: timeZone };
  const getHour = (hour) => getInstant('2027-03-10', hour * 60, timeZone);

  it.each([
    ['no booking', [], [7, 19]],
    [
      'an early and a late booking',
      [
        [5.5, 8],
        [18, 20.5],
      ],
      [5, 21],
    ],
    ['a trip across the whole day', [[-5, 40]], [7, 19]],
    ['a trip that returns before opening', [[-5, 6]], [5, 19]],
  ])('for %s', (name, hourPairs, expectedHours) => {
    const intervals = hourPairs.map(([startHour, endHour]) => ({
      startAt: getHour(startHour),
      endAt: getHour(endHour),
    }));

    expect(Object.values(getDayRange('2027-03-10', intervals, organization))).toEqual(expectedHours.map(getHour));
  });
});

it.each([
  [120, 'Featherstonehaugh'],
  [50, 'MF'],
  [10, undefined],
])('fits whole words into %i points: %s', (width, expectedText) => {
  expect(findFittingText(['Featherstonehaugh', 'MF'], width, 1)).toBe(expectedText);
});
