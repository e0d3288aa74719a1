/** The only module that imports Notifee, which is archived and will need to be replaced. */
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { CallSummary } from '../services/calling';
import { lightTheme } from '../theme/themes';
import { logError } from '../utils/errors';
import type { CallEvents } from './CallEvents';

// NotificationChannels.kt creates both channels.
const INCOMING_CALLS_CHANNEL_ID = 'incoming-calls';
const MISSED_CALLS_CHANNEL_ID = 'missed-calls';

const WATCH_ALERT_CATEGORY_ID = 'watch-alert';
const CALL_ACTIVITY = 'app.foyer.call.CallActivity';
const ANDROID_BRANDING = { smallIcon: 'ic_notification', color: lightTheme.colors.primary };

const notificationDataSchema = z.object({
  type: z.enum(['incomingCall', 'missedCall']),
  callId: z.string(),
});

/** Notifee parses text as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

/** Android only: on iOS, CallKit rings. */
export async function displayIncomingCall(
  { callId, entranceName }: CallSummary,
  timeoutMs: number,
): Promise<void> {
  await notifee.displayNotification({
    id: `incoming-${callId}`,
    title: escapeText(entranceName),
    body: 'Someone is at the door',
    data: { type: 'incomingCall', callId },
    android: {
      ...ANDROID_BRANDING,
      channelId: INCOMING_CALLS_CHANNEL_ID,
      category: AndroidCategory.CALL,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      loopSound: true,
      lightUpScreen: true,
      // Notifee throws unless this is a positive number.
      timeoutAfter: Math.max(1, Math.ceil(timeoutMs)),
      fullScreenAction: { id: 'open', launchActivity: CALL_ACTIVITY },
      pressAction: { id: 'open', launchActivity: CALL_ACTIVITY },
      actions: [
        { title: 'Decline', pressAction: { id: 'end' } },
        { title: 'Answer', pressAction: { id: 'answer', launchActivity: CALL_ACTIVITY } },
      ],
    },
  });
}

export function cancelIncomingCall(callId: string): Promise<void> {
  return notifee.cancelDisplayedNotification(`incoming-${callId}`);
}

/**
 * iOS only. A foreground action runs on the device where it is tapped, so the watch app sends it as
 * a command and shows the result. On the iPhone it only opens the call screen.
 */
export async function displayWatchAlert({ callId, entranceName }: CallSummary): Promise<void> {
  // The watch's Double Tap gesture invokes the first action, which must not open a door.
  const actions = [
    { id: 'declineCall', title: 'Decline', foreground: true },
    { id: 'unlockCall', title: 'Unlock', foreground: true },
  ];
  await notifee.setNotificationCategories([{ id: WATCH_ALERT_CATEGORY_ID, actions }]);
  await notifee.displayNotification({
    id: `incoming-${callId}`,
    title: entranceName,
    body: 'Incoming call',
    data: { type: 'incomingCall', callId },
    ios: { categoryId: WATCH_ALERT_CATEGORY_ID, sound: 'default' },
  });
}

export async function showMissedCall({ callId, entranceName }: CallSummary): Promise<void> {
  await notifee.displayNotification({
    id: `missed-${callId}`,
    title: 'Missed call',
    body: escapeText(entranceName),
    data: { type: 'missedCall', callId },
    android: {
      ...ANDROID_BRANDING,
      channelId: MISSED_CALLS_CHANNEL_ID,
      onlyAlertOnce: true,
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
  });
}

/** A call that could not be verified is shown as missed, but may then turn out to be ringing. */
export function cancelMissedCall(callId: string): Promise<void> {
  return notifee.cancelDisplayedNotification(`missed-${callId}`);
}

export function clearNotifications(): Promise<void> {
  return notifee.cancelDisplayedNotifications();
}

export function observeNotificationPresses({ taps, actions }: CallEvents): void {
  async function handlePress({ notification, pressAction }: EventDetail): Promise<void> {
    const data = notificationDataSchema.safeParse(notification?.data).data;
    // An Activity that is reopened from Recents reports its old notification, with no pressAction.
    if (!data || !pressAction) return;
    if (pressAction.id === 'answer' || pressAction.id === 'end') {
      await actions.emit({ type: pressAction.id, callId: data.callId });
    } else {
      await taps.emit(data);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) await handlePress(detail);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    // Notifee discards a press that occurs after an Activity resumes but before JavaScript loads.
    notifee
      .getInitialNotification()
      .then((press) => press && handlePress(press))
      .catch(logError);
  }
}

export async function requestNotifications(): Promise<boolean> {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

export async function areNotificationsAllowed(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

/** Below high importance, Android shows neither the full-screen call nor a heads-up notification. */
export async function canCallChannelRing(): Promise<boolean> {
  const channel = await notifee.getChannel(INCOMING_CALLS_CHANNEL_ID);
  return (channel?.importance ?? AndroidImportance.NONE) >= AndroidImportance.HIGH;
}

export async function hasBatteryExemption(): Promise<boolean> {
  return !(await notifee.isBatteryOptimizationEnabled());
}

export function openNotificationSettings(): Promise<void> {
  return notifee.openNotificationSettings();
}

export function openCallChannelSettings(): Promise<void> {
  return notifee.openNotificationSettings(INCOMING_CALLS_CHANNEL_ID);
}
