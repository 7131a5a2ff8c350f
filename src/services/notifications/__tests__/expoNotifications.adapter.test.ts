import * as ExpoNotifications from 'expo-notifications';

import { createExpoNotifications } from '../expoNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const { GRANTED, DENIED, UNDETERMINED } = ExpoNotifications.PermissionStatus;
const target = { vehicleId: 'vehicle-1', reminderId: 'reminder-1' };
const notification = { id: 'reminder-1:dueDate', title: 'Insurance', body: 'Due today', target };

function buildRequest(data: Record<string, unknown>): ExpoNotifications.NotificationRequest {
  const { id, title, body } = notification;
  return {
    identifier: id,
    content: { title, body, data, subtitle: null, sound: null, categoryIdentifier: null },
    trigger: null,
  };
}

function buildResponse(data: Record<string, unknown>): ExpoNotifications.NotificationResponse {
  return { actionIdentifier: 'default', notification: { date: 0, request: buildRequest(data) } };
}

beforeEach(() => jest.resetAllMocks());

describe('permission', () => {
  it.each([
    ['granted', GRANTED, true, true, 'granted'],
    ['iOS before the prompt', UNDETERMINED, false, true, 'undetermined'],
    ['Android 13 before the prompt', DENIED, false, true, 'undetermined'],
    ['refused', DENIED, false, false, 'denied'],
    ['switched off in the Android settings', DENIED, true, true, 'denied'],
  ])('maps the status when %s', async (_name, status, granted, canAskAgain, expected) => {
    library.getPermissionsAsync.mockResolvedValue({
      status,
      granted,
      canAskAgain,
      expires: 'never',
    });

    expect(await createExpoNotifications().getPermissionStatus()).toBe(expected);
  });

  it('returns the answer to the prompt', async () => {
    library.requestPermissionsAsync.mockResolvedValue({
      status: DENIED,
      granted: false,
      canAskAgain: false,
      expires: 'never',
    });

    expect(await createExpoNotifications().requestPermission()).toBe('denied');
  });
});

describe('scheduling', () => {
  it('shows notifications that fire in the foreground', async () => {
    createExpoNotifications();

    const handler = library.setNotificationHandler.mock.lastCall?.[0];
    expect(await handler?.handleNotification(buildResponse({}).notification)).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  it('names the channel that notifications use', async () => {
    await createExpoNotifications().setChannelName('Reminders');

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Reminders',
      importance: 6,
    });
  });

  it('schedules a date trigger under the notification id', async () => {
    await createExpoNotifications().schedule({ ...notification, fireAt: 5000 });

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1:dueDate',
      content: {
        title: 'Insurance',
        body: 'Due today',
        sound: true,
        data: { target, fireAt: 5000 },
      },
      trigger: { type: 'date', date: 5000, channelId: 'reminders' },
    });
  });

  it('presents with a channel trigger, which fires immediately', async () => {
    await createExpoNotifications().present(notification);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ trigger: { channelId: 'reminders' } }),
    );
  });

  it('reads scheduled notifications back as they were scheduled', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      buildRequest({ target, fireAt: 5000 }),
    ]);

    expect(await createExpoNotifications().listScheduled()).toEqual([
      { ...notification, fireAt: 5000 },
    ]);
  });

  it('cancels one notification by id', async () => {
    await createExpoNotifications().cancel('reminder-1:dueDate');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1:dueDate');
  });

  it('removes delivered notifications as well as scheduled ones in cancelAll', async () => {
    await createExpoNotifications().cancelAll();

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('taps', () => {
  it('reports the tap that launched the app and clears it', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse({ target }));
    const listener = jest.fn();

    createExpoNotifications().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[target]]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    createExpoNotifications().subscribeToTaps(listener);

    library.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse({ target }));

    expect(listener.mock.calls).toEqual([[target]]);
  });

  it('ignores a tap on a notification without a target', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse({}));
    const listener = jest.fn();

    createExpoNotifications().subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
