/** `undetermined` means that the system prompt can be shown; `denied` needs the system settings. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** The reminder that a tap on the notification opens. */
export interface NotificationTarget {
  vehicleId: string;
  reminderId: string;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds. */
  fireAt: number;
}

export interface Notifications {
  getPermissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Creates or renames the Android channel, which must exist before permission is requested. */
  setChannelName(name: string): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces a scheduled notification with the same `id`. `fireAt` must be in the future. */
  schedule(notification: ScheduledNotification): Promise<void>;
  /** Shows the notification immediately. */
  present(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels scheduled notifications and dismisses delivered ones. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
