import type { TFunction } from 'i18next';

import type { DateEvent, DistanceEvent } from '../domain/reminders/notificationSchedule';
import type { Formatters } from './formatters';

export interface NotificationText {
  channelName: string;
  describeEvent(event: DateEvent | DistanceEvent): { title: string; body: string };
}

export function createNotificationText(t: TFunction, format: Formatters): NotificationText {
  function describeBody(event: DateEvent | DistanceEvent): string {
    switch (event.kind) {
      case 'dueDate':
        return t('reminders.notification.dueDate');
      case 'advanceNotice':
      case 'forecast':
        return t(`reminders.notification.${event.kind}`, {
          date: format.formatDayAndMonth(event.date),
        });
      case 'dueSoon':
        return t('reminders.notification.dueSoon', {
          distance: format.formatDistance(event.remainingDistance, event.vehicle.unit),
        });
      case 'overdue':
        return t('reminders.notification.overdue', {
          odometer: format.formatDistance(event.dueOdometer, event.vehicle.unit),
        });
    }
  }

  return {
    channelName: t('reminders.notification.channel'),
    describeEvent: (event) => ({
      title: t('reminders.notification.title', {
        title: format.isolateUserText(event.reminder.title),
        vehicle: format.isolateUserText(event.vehicle.nickname),
      }),
      body: describeBody(event),
    }),
  };
}
