import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
  ScheduledNotification,
} from '../../src/services/notifications/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The user's answer to the next system prompt. */
  promptResult: NotificationPermission;
  promptCount: number;
  channelName: string | undefined;
  scheduled: ScheduledNotification[];
  presented: LocalNotification[];
  /** Simulates a tap. Without a subscriber it is kept, like the tap that launches the app. */
  emitTap(target: NotificationTarget): void;
}

export function createFakeNotifications(): FakeNotifications {
  let tapListener: ((target: NotificationTarget) => void) | undefined;
  let launchTarget: NotificationTarget | undefined;

  const fake: FakeNotifications = {
    permission: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    channelName: undefined,
    scheduled: [],
    presented: [],

    getPermissionStatus: async () => fake.permission,

    async requestPermission() {
      if (fake.permission === 'undetermined') {
        fake.promptCount += 1;
        fake.permission = fake.promptResult;
      }
      return fake.permission;
    },

    async setChannelName(name) {
      fake.channelName = name;
    },

    listScheduled: async () => fake.scheduled,

    async schedule(notification) {
      fake.scheduled = [...fake.scheduled.filter(({ id }) => id !== notification.id), notification];
    },

    async present(notification) {
      fake.presented = [...fake.presented, notification];
    },

    async cancel(cancelledId) {
      fake.scheduled = fake.scheduled.filter(({ id }) => id !== cancelledId);
    },

    async cancelAll() {
      fake.scheduled = [];
      fake.presented = [];
    },

    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTarget) listener(launchTarget);
      launchTarget = undefined;
      return () => {
        tapListener = undefined;
      };
    },

    emitTap(target) {
      if (tapListener) tapListener(target);
      else launchTarget = target;
    },
  };
  return fake;
}
