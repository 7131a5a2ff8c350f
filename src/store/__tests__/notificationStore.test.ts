import { createStore } from 'zustand/vanilla';

import { createFakeFileStorage } from '../../../dev/fakes/fakeFileStorage';
import { createFakeNotifications } from '../../../dev/fakes/fakeNotifications';
import { createFakeAppLifecycle } from '../../../dev/fakes/fakePlatform';
import { buildHistory, buildReminder, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import type { Locale, Reminder } from '../../domain/records';
import { createI18n } from '../../i18n/createI18n';
import { createFormatters } from '../../i18n/formatters';
import { createNotificationText } from '../../i18n/notificationText';
import { createNotificationStore, RECONCILE_DELAY_MS } from '../notificationStore';

const NOW = Date.parse('2026-09-08T12:00:00');
const insurance = buildReminder({ id: 'insurance', title: 'Insurance', dueDate: '2026-11-03' });
const oilChange = buildReminder({ id: 'oil', dueOdometer: 30_000 });

function createText(locale: Locale) {
  const { t } = createI18n(locale);
  const options = {
    t,
    locale,
    currency: 'SAR',
    decimalSeparator: '.',
    today: '2026-09-08',
  } as const;
  return createNotificationText(t, createFormatters(options));
}

function buildHistories(reminders: Reminder[], odometer = 20_000) {
  const history = buildHistory({ vehicle: buildVehicle({ startOdometer: odometer }), reminders });
  return { histories: new Map([[VEHICLE_ID, history]]) };
}

const waitForReconciliation = () => jest.advanceTimersByTimeAsync(RECONCILE_DELAY_MS);

function createDevice(reminders: Reminder[]) {
  const services = {
    notifications: createFakeNotifications(),
    appLifecycle: createFakeAppLifecycle(),
    files: createFakeFileStorage(),
    clock: { now: () => NOW, monotonicNow: () => 0 },
  };
  services.notifications.permission = 'granted';
  const records = createStore(() => buildHistories(reminders));
  const sync = createStore(() => ({ hasCompletedFirstSync: true }));

  return {
    ...services,
    records,
    sync,
    async openStore() {
      const store = createNotificationStore({ userId: 'user', services, records, sync });
      store.getState().setText(createText('en'));
      await waitForReconciliation();
      return store;
    },
    async setOdometer(odometer: number) {
      records.setState(buildHistories(reminders, odometer));
      await waitForReconciliation();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the schedule', () => {
  it('names the reminder and the vehicle', async () => {
    const device = createDevice([insurance]);

    await device.openStore();

    expect(device.notifications.scheduled).toMatchObject([
      { title: 'Insurance · Daily Corolla', body: 'Due in a week, on 3\u00a0Nov.' },
      { title: 'Insurance · Daily Corolla', body: 'Due today.' },
    ]);
  });

  it('follows a change of the records, but not in the same frame', async () => {
    const device = createDevice([insurance]);
    await device.openStore();

    device.records.setState(buildHistories([]));
    await jest.advanceTimersByTimeAsync(16);
    expect(device.notifications.scheduled).toHaveLength(2);

    await waitForReconciliation();
    expect(device.notifications.scheduled).toEqual([]);
  });

  it('is brought up to date at once when the app leaves the foreground', async () => {
    const device = createDevice([]);
    await device.openStore();

    device.records.setState(buildHistories([insurance]));
    device.appLifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(device.notifications.scheduled).toHaveLength(2);
  });

  it('leaves unchanged notifications alone', async () => {
    const device = createDevice([insurance]);
    await device.openStore();
    const schedule = jest.spyOn(device.notifications, 'schedule');

    await device.setOdometer(21_000);

    expect(schedule).not.toHaveBeenCalled();
  });

  it('is rewritten in a new language', async () => {
    const device = createDevice([insurance]);
    const store = await device.openStore();

    store.getState().setText(createText('ar'));
    await waitForReconciliation();

    expect(device.notifications.scheduled.at(-1)?.body).toBe('موعده اليوم.');
  });

  it('is filled on foreground after permission was granted in the system settings', async () => {
    const device = createDevice([insurance]);
    device.notifications.permission = 'denied';
    await device.openStore();
    expect(device.notifications.scheduled).toEqual([]);

    device.notifications.permission = 'granted';
    device.appLifecycle.setState('active');
    await waitForReconciliation();

    expect(device.notifications.scheduled).toHaveLength(2);
  });

  it('is completed by the next run after a failure', async () => {
    const device = createDevice([insurance]);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(device.notifications, 'schedule').mockRejectedValueOnce(new Error('unavailable'));
    await device.openStore();

    device.appLifecycle.setState('active');
    await waitForReconciliation();

    expect(device.notifications.scheduled).toHaveLength(2);
  });

  it('gains nothing from a run that was under way when the store closed', async () => {
    const device = createDevice([]);
    const store = await device.openStore();
    device.records.setState(buildHistories([insurance]));
    jest.spyOn(device.notifications, 'listScheduled').mockImplementation(async () => {
      store.getState().close();
      return [];
    });

    await waitForReconciliation();

    expect(device.notifications.scheduled).toEqual([]);
  });
});

describe('distance steps', () => {
  it('notify once each', async () => {
    const device = createDevice([oilChange]);
    await device.openStore();

    for (const odometer of [29_000, 29_600, 29_800, 30_100, 30_500]) {
      await device.setOdometer(odometer);
    }

    expect(device.notifications.presented.map(({ body }) => body)).toEqual([
      'Due in 400\u00a0km.',
      'It was due at 30,000\u00a0km.',
    ]);
  });

  it('do not notify again after a relaunch', async () => {
    const device = createDevice([oilChange]);
    const store = await device.openStore();
    await device.setOdometer(29_600);

    store.getState().close();
    await device.openStore();

    expect(device.notifications.presented).toHaveLength(1);
  });

  it('do not notify for history that the first sync brings', async () => {
    const device = createDevice([oilChange]);
    device.sync.setState({ hasCompletedFirstSync: false });
    await device.openStore();

    await device.setOdometer(31_000);
    device.sync.setState({ hasCompletedFirstSync: true });
    await waitForReconciliation();

    expect(device.notifications.presented).toEqual([]);
  });
});
