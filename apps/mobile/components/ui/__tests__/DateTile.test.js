import { render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { ServicesContext } from '../../../hooks/useServices';
import { SessionContext } from '../../../hooks/useSession';
import { createStatusStore } from '../../../stores/statusStore';
import { lightTheme } from '../../../theme/themes';
import { DateTile } from '../DateTile';

function renderTile(date) {
  const statusStore = createStatusStore();
  statusStore.setState({ now: Date.parse('2027-01-10T12:00Z') });
  render(
    <ServicesContext value={{ statusStore }}>
      <SessionContext value={{ timeZone: 'UTC' }}>
        <PaperProvider theme={lightTheme}>
          <DateTile date={date} />
        </PaperProvider>
      </SessionContext>
    </ServicesContext>,
  );
}

it.each([
  ['2027-01-19', ['TUE', '19']],
  ['2027-02-19', ['FRI', '19', 'Feb']],
  ['2026-12-19', ['SAT', '19', 'Dec']],
  ['2026-01-19', ['MON', '19', 'Jan', '2026']],
])('shows %s as %j on 2027-01-10', (date, expectedLines) => {
  renderTile(date);

  expect(screen.getAllByText(/./).map(({ children }) => children.join(''))).toEqual(expectedLines);
});
