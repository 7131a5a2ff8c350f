import { createStore, type StoreApi } from 'zustand/vanilla';

import type { VehicleHistory } from '../domain/records';
import {
  computeNotificationSchedule,
  listDistanceEvents,
  takeOdometerSnapshot,
  type DateEvent,
  type DistanceEvent,
  type OdometerSnapshot,
} from '../domain/reminders/notificationSchedule';
import type { NotificationText } from '../i18n/notificationText';
import type {
  LocalNotification,
  NotificationPermission,
} from '../services/notifications/notifications';
import { reconcileSchedule } from '../services/notifications/reconcileSchedule';
import type { Services } from '../services/services';
import { openUserDocument } from '../services/storage/userDocument';

/** Keeps the work off the frame of a save, and merges the changes of one sync round. */
export const RECONCILE_DELAY_MS = 250;

export interface NotificationState {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<void>;
  /** Sets the language. Nothing is scheduled before the first call. */
  setText(text: NotificationText): void;
  /** Stops reconciling. What is already scheduled stays. */
  close(): void;
}

export type NotificationStore = StoreApi<NotificationState>;

interface NotificationStoreOptions {
  userId: string;
  services: Pick<Services, 'appLifecycle' | 'clock' | 'files' | 'notifications'>;
  records: Pick<
    StoreApi<{ histories: ReadonlyMap<string, VehicleHistory> }>,
    'getState' | 'subscribe'
  >;
  sync: Pick<StoreApi<{ hasCompletedFirstSync: boolean }>, 'getState' | 'subscribe'>;
}

function toNotification(
  event: DateEvent | DistanceEvent,
  text: NotificationText,
): LocalNotification {
  const target = { vehicleId: event.vehicle.id, reminderId: event.reminder.id };
  return { id: event.id, target, ...text.describeEvent(event) };
}

/** Keeps the device's notifications equal to what the records imply. */
export function createNotificationStore(options: NotificationStoreOptions): NotificationStore {
  const { userId, services, records, sync } = options;
  const { notifications, appLifecycle, clock, files } = services;
  const snapshotDocument = openUserDocument<OdometerSnapshot>(files, userId, 'notifiedOdometers');
  const controller = new AbortController();
  const { signal } = controller;
  let currentText: NotificationText | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();

  /** The snapshot is saved before the events are shown, so that no step notifies twice. */
  async function takeDistanceEvents(histories: VehicleHistory[]): Promise<DistanceEvent[]> {
    // The odometer rises while the first sync fills the tables, without any new reading.
    if (!sync.getState().hasCompletedFirstSync) return [];
    const previous = (await snapshotDocument.read()) ?? {};
    const current = takeOdometerSnapshot(histories);
    if (signal.aborted || JSON.stringify(current) === JSON.stringify(previous)) return [];
    snapshotDocument.write(current);
    return listDistanceEvents(histories, previous);
  }

  async function reconcileNotifications() {
    const text = currentText;
    if (!text || signal.aborted) return;
    await notifications.setChannelName(text.channelName);
    const permission = await notifications.getPermissionStatus();
    if (permission !== store.getState().permission) store.setState({ permission });

    const isGranted = permission === 'granted';
    const histories = [...records.getState().histories.values()];
    const dateEvents = isGranted ? computeNotificationSchedule(histories, clock.now()) : [];
    await reconcileSchedule(
      notifications,
      dateEvents.map((event) => ({ ...toNotification(event, text), fireAt: event.fireAt })),
      signal,
    );
    for (const event of await takeDistanceEvents(histories)) {
      if (isGranted && !signal.aborted) await notifications.present(toNotification(event, text));
    }
  }

  /** Runs never overlap. The next trigger repeats the work of a run that failed. */
  function startRun() {
    clearTimeout(timer);
    timer = undefined;
    lastRun = lastRun.then(reconcileNotifications).catch((error: unknown) => {
      console.warn('Reconciling reminder notifications failed', error);
    });
  }

  function scheduleRun() {
    timer ??= setTimeout(startRun, RECONCILE_DELAY_MS);
  }

  const unsubscribers = [
    records.subscribe((state, previous) => {
      if (state.histories !== previous.histories) scheduleRun();
    }),
    sync.subscribe((state, previous) => {
      if (state.hasCompletedFirstSync !== previous.hasCompletedFirstSync) scheduleRun();
    }),
    // Timers pause in the background, so a pending run starts before the app gets there.
    appLifecycle.subscribe((state) => {
      if (state === 'active' || timer !== undefined) startRun();
    }),
  ];

  const store = createStore<NotificationState>((set) => ({
    permission: undefined,
    async requestPermission() {
      if ((await notifications.getPermissionStatus()) !== 'undetermined') return;
      set({ permission: await notifications.requestPermission() });
      startRun();
    },
    setText(text) {
      currentText = text;
      startRun();
    },
    close() {
      controller.abort();
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  }));
  return store;
}
