import { createEmitterMethods } from './nativeEvents';

/** The name of both the foreground event and Android's headless task. */
export const NOTIFEE_EVENT = 'app.notifee.notification-event';

// Values of Notifee's EventType.
export const PRESS = 1;
export const ACTION_PRESS = 2;
export const DELIVERED = 3;

export function createNotifeeModule() {
  const notifications = new Map();
  return {
    ...createEmitterMethods(),
    listNotifications: () => [...notifications.values()],
    listTitles: () => [...notifications.values()].map(({ title }) => title),
    ANDROID_API_LEVEL: 35,
    displayNotification: jest.fn(async (notification) =>
      notifications.set(notification.id, notification),
    ),
    cancelDisplayedNotification: async (id) => notifications.delete(id),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => notifications.delete(id)),
    cancelDisplayedNotifications: async () => notifications.clear(),
    setNotificationCategories: jest.fn().mockResolvedValue(null),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    requestPermission: jest.fn().mockResolvedValue({ authorizationStatus: 1 }),
    getNotificationSettings: jest.fn().mockResolvedValue({ authorizationStatus: 1 }),
    getChannel: jest.fn(async (id) => ({ id, importance: 4, blocked: false })),
    isBatteryOptimizationEnabled: jest.fn().mockResolvedValue(false),
    openNotificationSettings: jest.fn().mockResolvedValue(null),
  };
}
