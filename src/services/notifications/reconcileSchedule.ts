import type { Notifications, ScheduledNotification } from './notifications';

function isSameNotification(first: ScheduledNotification, second: ScheduledNotification): boolean {
  return (
    first.id === second.id &&
    first.fireAt === second.fireAt &&
    first.title === second.title &&
    first.body === second.body
  );
}

/**
 * Makes the device's schedule equal `expected`, touching only what differs. Nothing is scheduled
 * once `signal` is aborted.
 */
export async function reconcileSchedule(
  notifications: Notifications,
  expected: readonly ScheduledNotification[],
  signal: AbortSignal,
): Promise<void> {
  const scheduled = await notifications.listScheduled();
  const expectedIds = new Set(expected.map(({ id }) => id));

  // Cancelling comes first, so that the count never passes the system's limit.
  for (const { id } of scheduled) {
    if (!expectedIds.has(id)) await notifications.cancel(id);
  }
  for (const notification of expected) {
    if (signal.aborted) return;
    const isCurrent = scheduled.some((other) => isSameNotification(other, notification));
    if (!isCurrent) await notifications.schedule(notification);
  }
}
