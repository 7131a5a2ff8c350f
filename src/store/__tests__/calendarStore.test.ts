import { createFakeAppLifecycle, createFakeClock } from '../../../dev/fakes/fakePlatform';
import { createCalendarStore } from '../calendarStore';

const HOUR_MS = 3_600_000;

function createCalendar() {
  const services = { clock: createFakeClock(), appLifecycle: createFakeAppLifecycle() };
  return { ...services, calendar: createCalendarStore(services) };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 8, 8, 23) }));
afterEach(() => jest.useRealTimers());

it('changes the date at local midnight', () => {
  const { calendar } = createCalendar();

  jest.advanceTimersByTime(HOUR_MS);

  expect(calendar.getState().today).toBe('2026-09-09');
});

it('changes the date on foreground when the timers were suspended', () => {
  const { calendar, clock, appLifecycle } = createCalendar();
  clock.advance(48 * HOUR_MS);

  appLifecycle.setState('active');

  expect(calendar.getState().today).toBe('2026-09-10');
});
