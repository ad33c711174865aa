import { act, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { appLock } from '@/services/appLock';
import { system } from '@/services/reminders';
import { aSpecialDate } from '@/testing/plannerRecords';
import { moveAppTo, relaunchApp, renderApp, storedState, tap, typeInto } from '@/testing/renderApp';

let mockPicker;
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => ((mockPicker = props), null),
}));

const at = (localTime) => new Date(localTime);
const pending = () => [...system.scheduled.values()].sort((a, b) => a.fireAt - b.fireAt);
/** The reminders that come before the same date's later years. */
const expectScheduled = (...expected) =>
  waitFor(() =>
    expect(
      pending().filter(({ fireAt }, _, [first]) => fireAt - first.fireAt < 300 * 86_400_000),
    ).toMatchObject(expected.map(([title, time]) => ({ title, fireAt: at(time) }))),
  );

async function openDates() {
  await tap('Planner', 'tab');
  await tap(/Special dates/);
}

async function saveDateOn9January() {
  await openDates();
  await tap('New date');
  await typeInto('Title', 'Bodas');
  await tap(/^Date,/);
  await act(async () => mockPicker.onValueChange({}, at('2027-01-09T12:00')));
  await typeInto('Days of notice', '3');
  await tap('Save');
}

beforeEach(() => {
  jest.useFakeTimers({ now: at('2027-01-06T07:30') });
  Object.assign(system, { status: 'undetermined', answer: 'granted', scheduled: new Map() });
});

test.each([
  ['before 09:00, for today', '2027-01-06T07:30', '2027-01-06T09:00', '6 January 2027'],
  ['after 09:00, for tomorrow', '2027-01-06T15:00', '2027-01-07T09:00', '7 January 2027'],
])(
  'acceptance 10: 3 days away with 3 of notice schedules one reminder (%s)',
  async (_, now, time, day) => {
    jest.setSystemTime(at(now));
    await renderApp();
    await saveDateOn9January();
    await expectScheduled(['Bodas', time]);
    await screen.findByText(`Reminds on ${day} at 09:00`);
    expect(screen.queryByText(/Reminders are off/)).toBeNull();
  },
);

test('refused permission shows the banner and saves the date; granting it later schedules', async () => {
  system.answer = 'denied';
  await renderApp();
  await saveDateOn9January();
  await screen.findByText(/Reminders are off because/);
  await expectScheduled();
  await waitFor(async () =>
    expect(Object.values((await storedState()).records.specialDates)).toHaveLength(1),
  );

  await tap('Open settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  await moveAppTo('background');
  system.status = 'granted';
  await moveAppTo('active');
  await expectScheduled(['Bodas', '2027-01-06T09:00']);
  expect(screen.queryByText(/Reminders are off/)).toBeNull();
});

test('dates that came from another phone ask for permission, then follow edits and deletion', async () => {
  await renderApp({ specialDates: [aSpecialDate({ title: 'Ana' })] });
  await openDates();
  await tap('Allow notifications');
  await expectScheduled(['Ana', '2027-05-02T09:00']);

  await tap(/Reminds on/);
  await typeInto('Days of notice', '0');
  await tap('Save');
  await expectScheduled(['Ana', '2027-05-09T09:00']);

  await tap(/Reminds on/);
  await tap('Delete');
  await expectScheduled();
  await tap('Undo');
  await expectScheduled(['Ana', '2027-05-09T09:00']);
});

test('a yearly date moves to next year once it fires, and a relaunch does not repeat it', async () => {
  system.status = 'granted';
  jest.setSystemTime(at('2027-05-02T08:58'));
  await renderApp({ specialDates: [aSpecialDate({ title: 'Ana' })] });
  await expectScheduled(['Ana', '2027-05-02T09:00']);

  system.scheduled.clear();
  await act(() => jest.advanceTimersByTimeAsync(3 * 60_000));
  await expectScheduled(['Ana', '2028-05-02T09:00']);

  await moveAppTo('background');
  screen.unmount();
  system.scheduled.clear();
  jest.setSystemTime(at('2027-05-03T08:00'));
  await relaunchApp();
  await expectScheduled(['Ana', '2028-05-02T09:00']);
});

test('a reminder says when, and leaves out its title while the PIN lock is on', async () => {
  system.status = 'granted';
  const date = aSpecialDate({ title: 'Niver Mãe', date: '1960-03-04', noticeDays: 3 });
  await renderApp({ specialDates: [date], preferences: { language: 'pt-BR' } });
  const body = 'Em 3 dias, 4 de março';
  await waitFor(() => expect(pending()[0]).toMatchObject({ title: 'Niver Mãe', body }));
  await act(() => appLock.setPin('1234'));
  await waitFor(() => expect(JSON.stringify(pending())).not.toContain('Niver'));
  expect(pending()[0]).toMatchObject({ title: 'Data especial', body });
  await act(() => appLock.removePin());
  await waitFor(() => expect(pending()[0].title).toBe('Niver Mãe'));
});
