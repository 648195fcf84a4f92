/** Returns the module exports of @notifee/react-native 9.1, with its real enumerations. */
export function createNotifeeMock() {
  return {
    __esModule: true,
    ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
    ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
    default: {
      createChannel: jest.fn(async ({ id }) => id),
      displayNotification: jest.fn(),
      getInitialNotification: jest.fn(async () => null),
      getNotificationSettings: jest.fn(),
      isChannelBlocked: jest.fn(async () => false),
      onBackgroundEvent: jest.fn(),
      onForegroundEvent: jest.fn(),
      requestPermission: jest.fn()
    }
  }
}
