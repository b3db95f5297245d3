// The only file that knows Notifee, which is no longer maintained and may need replacing.
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AlertState } from '@/domain/status';
import { HeldListeners } from './HeldListeners';
import { i18n } from './i18n';
import type { Grant } from './permissions/Grant';
import type { AlertService, NamedVehicle } from './services';
import { isVisible, onVisibility } from './visibility';

const isAndroid = Platform.OS === 'android';
const ALARM_CHANNEL = 'alarms';

/** The icon is written by plugins/withWatchService.js. */
const androidBasics = { smallIcon: 'ic_shield', pressAction: { id: 'default' } };

export const notificationGrant: Grant = {
  permission: 'notifications',
  async isGranted() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.AUTHORIZED;
  },
  ask: () => notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false }),
};

/** Call it as the app loads: Android may start the app only to deliver a tap or run the service. */
export function createAlerts(): AlertService {
  const taps = listenForTaps();
  const service = isAndroid ? new WatchService() : null;
  return {
    raise,
    async keepWatch(vehicle) {
      // iOS needs no service: its Bluetooth background mode wakes the app for each packet.
      await service?.watch(vehicle);
      if (vehicle) await requireDelivery();
    },
    onOpen: (listener) => taps.add(listener),
  };
}

/** The system drops a notification that the user has switched off, and reports no error. */
async function requireDelivery(): Promise<void> {
  if (!(await notificationGrant.isGranted()) || (await notifee.isChannelBlocked(ALARM_CHANNEL))) {
    throw new Error('Alarm notifications are switched off.');
  }
}

async function raise(vehicle: NamedVehicle, state: AlertState): Promise<void> {
  // A channel's sound and importance are fixed once it exists; only its name can change.
  const channelId = await notifee.createChannel({
    id: ALARM_CHANNEL,
    name: i18n.t('alerts.alarmChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: `alert.${vehicle.id}`,
    ...describe(vehicle, state),
    android: {
      ...androidBasics,
      channelId,
      category: AndroidCategory.ALARM,
      showTimestamp: true,
      // Android 7 has no channels.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: { sound: 'default' },
  });
}

function describe(vehicle: NamedVehicle, topic: AlertState | 'watching'): Notification {
  return {
    title: asPlainText(i18n.t(`alerts.${topic}.title`, { name: vehicle.name })),
    body: asPlainText(i18n.t(`alerts.${topic}.body`)),
    data: { vehicleId: vehicle.id },
  };
}

/** On Android Notifee renders its texts as HTML. */
function asPlainText(text: string): string {
  return isAndroid ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function listenForTaps(): HeldListeners<string> {
  const taps = new HeldListeners<string>();
  const report = (notification?: Notification): void => {
    const vehicleId = notification?.data?.vehicleId;
    if (typeof vehicleId === 'string') taps.emit(vehicleId);
  };
  const onEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS) report(detail.notification);
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  // iOS reports the tap that launched the app as an ordinary event.
  if (isAndroid) void notifee.getInitialNotification().then((tap) => report(tap?.notification));
  return taps;
}

/** Android's foreground service, which keeps the process and its timers running. */
class WatchService {
  private wanted: NamedVehicle | null = null;
  private running = false;
  private finishTask = (): void => {};
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor() {
    notifee.registerForegroundService(async () => {
      if (this.running) await new Promise<void>((resolve) => (this.finishTask = resolve));
    });
    onVisibility((visible) => {
      // Nobody awaits this start. If it fails, the next return to the screen tries again.
      if (visible && this.wanted && !this.running) this.watch(this.wanted).catch(() => {});
    });
  }

  watch(vehicle: NamedVehicle | null): Promise<void> {
    this.wanted = vehicle;
    const change = this.lastChange.then(() => (this.wanted ? this.show(this.wanted) : this.stop()));
    this.lastChange = change.catch(() => {});
    return change;
  }

  private async show(vehicle: NamedVehicle): Promise<void> {
    const channelId = await notifee.createChannel({
      id: 'connection',
      name: i18n.t('alerts.watchChannel'),
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    });
    const wasRunning = this.running;
    // Android refuses to start the service from the background, so that waits for the user.
    if (!wasRunning && !isVisible()) return;
    this.running = true;
    try {
      await notifee.displayNotification({
        id: 'watch',
        ...describe(vehicle, 'watching'),
        android: {
          ...androidBasics,
          channelId,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
          ],
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
        },
      });
    } catch (error) {
      this.running = wasRunning;
      throw error;
    }
  }

  private async stop(): Promise<void> {
    if (!this.running) return;
    this.running = false;
    this.finishTask();
    await notifee.stopForegroundService();
  }
}
