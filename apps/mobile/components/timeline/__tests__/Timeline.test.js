import { getDayInterval, HOUR_MS, ORGANIZATION_DEFAULTS } from '@ramplight/domain';
import { render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ServicesContext } from '../../../hooks/useServices';
import { SessionContext } from '../../../hooks/useSession';
import { createStatusStore } from '../../../stores/statusStore';
import { lightTheme } from '../../../theme/themes';
import { Timeline } from '../Timeline';
import { getIntervalFrame } from '../timeScale';

const timeZone = 'America/New_York';
const scale = { day: getDayInterval('2027-11-07', timeZone), slotWidth: 40 };

function renderTimeline(rows) {
  render(
    <ServicesContext value={{ statusStore: createStatusStore() }}>
      <SessionContext value={{ timeZone, organization: ORGANIZATION_DEFAULTS }}>
        <PaperProvider theme={lightTheme}>
          <Timeline scale={scale} rows={rows} focusAt={scale.day.startAt} renderTrack={() => null} />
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

  expect(screen.getAllByText(/^N\d+$/).length).toBeLessThan(15);
});
