import { MINUTE_MS } from '@ramplight/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pull } from 'es-toolkit';
import { AppState, BackHandler } from 'react-native';
import { openAircraftDetail } from '../../test/navigation';
import { createSchoolWithPilot, fillField, pressLabel, pressText, renderApp } from '../../test/renderApp';

let school, aircraft, pilot, backHandlers, appStateListeners;

function trackListeners(eventSource) {
  const listeners = [];
  jest.spyOn(eventSource, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.push(listener);
    return { remove: () => pull(listeners, [listener]) };
  });
  return listeners;
}

/** As on Android, the latest handler runs first, and one that returns true ends the event. */
function pressBackButton() {
  return act(async () => backHandlers.findLast((handleBack) => handleBack()));
}

function returnToForeground() {
  return act(async () => [...appStateListeners].forEach((listener) => listener('active')));
}

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
  backHandlers = trackListeners(BackHandler);
  appStateListeners = trackListeners(AppState);
});

describe('the back button', () => {
  it('closes a sheet and stays on its screen', async () => {
    await school.addBooking(pilot, { aircraftId: aircraft.id });
    await renderApp(pilot);
    await pressText(/^Next flight/);
    await pressText('Cancel');

    await pressBackButton();

    expect([screen.queryByText('Cancel this booking?'), screen.queryByText('History')]).toEqual([
      null,
      expect.anything(),
    ]);
  });

  it('asks before leaving an edited form', async () => {
    await openAircraftDetail(school.admin);
    await pressLabel('Edit aircraft');
    await fillField('Hourly rate code', 'C172-DRY');

    await pressBackButton();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a return to the foreground', () => {
  it('schedules reminders when the permission was granted meanwhile', async () => {
    const device = await renderApp(pilot);
    device.notifications.hasPermission.mockResolvedValue(true);

    await returnToForeground();

    await waitFor(() => expect(device.notifications.setReminders).toHaveBeenCalled());
  });

  it("stores the offset of a phone's clock that was set meanwhile", async () => {
    await renderApp(pilot);
    const readRealClock = Date.now;
    const clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => readRealClock() + 10 * MINUTE_MS);

    await returnToForeground();

    const readOffset = async () => JSON.parse(await AsyncStorage.getItem('ramplight:session')).state.clockOffsetMs;
    await waitFor(async () => expect(Math.round((await readOffset()) / MINUTE_MS)).toBe(-10)).finally(() =>
      clockSpy.mockRestore(),
    );
  });
});
