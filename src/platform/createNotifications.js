import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus
} from '@notifee/react-native'
import escapeHtml from 'escape-html'
import { Platform } from 'react-native'

import { COLORS } from '../styles/tokens'
import { createPressSubscriber } from './createPressSubscriber'

const CHANNEL_ID = 'alerts'
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested'
const FIRST_ANDROID_API_LEVEL_WITH_PROMPT = 33

const convertTextToHtml = (text) => escapeHtml(text).replaceAll('\n', '<br>')

async function showOnAndroid({ title, body, data, channelName }) {
  const channelId = await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default'
  })
  // On Android, notifee renders the title and the body as HTML.
  const bodyHtml = convertTextToHtml(body)
  await notifee.displayNotification({
    title: convertTextToHtml(title),
    body: bodyHtml,
    data,
    android: {
      channelId,
      color: COLORS.primary,
      // Android 7 has no channels and reads the importance from the notification.
      importance: AndroidImportance.HIGH,
      pressAction: { id: 'default' },
      showTimestamp: true,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: bodyHtml }
    }
  })
}

async function showOnIos({ title, body, data }) {
  await notifee.displayNotification({ title, body, data, ios: { sound: 'default' } })
}

/** `storage` records that the permission was requested, which Android does not report. */
export function createNotifications(storage) {
  async function isAndroidPromptPending() {
    if (Platform.OS !== 'android') return false
    if (Platform.Version < FIRST_ANDROID_API_LEVEL_WITH_PROMPT) return false
    return (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null
  }

  async function getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings()
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined'
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      return (await isAndroidPromptPending()) ? 'undetermined' : 'denied'
    }
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted'
  }

  async function requestPermission() {
    await notifee.requestPermission()
    await storage.setItem(PERMISSION_REQUESTED_KEY, 'true')
    return getPermission()
  }

  return {
    getPermission,
    requestPermission,
    show: Platform.OS === 'ios' ? showOnIos : showOnAndroid,
    subscribeToPress: createPressSubscriber()
  }
}
