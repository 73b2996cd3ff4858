import * as Notifications from 'expo-notifications';
import i18next from 'i18next';
import { toPermissionState } from './permissions';

const CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows no permission prompt until a channel exists. On iOS this does nothing. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18next.t('common.reminderChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifications = {
  getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermissionState(await Notifications.requestPermissionsAsync());
  },

  /** `atMs` is in device time. `route` is `{ name, params }` of the screen that a tap opens. */
  async schedule({ id, atMs, title, body, route }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { route } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: atMs,
        channelId: CHANNEL_ID,
      },
    });
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Calls `listener` with the `route` of each tapped reminder, also one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data.route);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
