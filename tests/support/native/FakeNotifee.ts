import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import type { FakeSystem } from './FakeSystem';

const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const PRESS = 1;

/** Notifee's native half, written from its open source. */
export class FakeNotifee {
  readonly channels = new Map();
  /** Every notification posted so far, except the foreground service's. */
  readonly posted = [];
  /** The notification of the foreground service, while that runs. */
  service = null;
  /** Android runs JavaScript timers in the background only while one of these does. */
  readonly runningTasks = new Set<number>();
  launchedBy = null;
  private lastTask = 0;

  constructor(private readonly system: FakeSystem) {}

  /** Reports a user's action the way that the system does for the app's present state. */
  report(type: number, notification): void {
    const event = { type, detail: { notification } };
    if (this.system.appState !== 'background') DeviceEventEmitter.emit(EVENT, event);
    else if (Platform.OS === 'ios') DeviceEventEmitter.emit(`${EVENT}-background`, event);
    else this.startTask(EVENT, event);
  }

  tap(notification): void {
    this.report(PRESS, notification);
  }

  async createChannel(channel) {
    this.channels.set(channel.id, {
      ...channel,
      ...this.channels.get(channel.id),
      name: channel.name,
    });
  }

  async isChannelBlocked(id: string) {
    return this.channels.get(id)?.importance === 0;
  }

  async displayNotification(notification) {
    const { android } = notification;
    if (android && !this.channels.has(android.channelId)) throw new Error('No such channel');
    if (!android?.asForegroundService) return void this.posted.push(notification);
    const starting = this.service === null;
    if (starting && this.system.appState === 'background') {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    if (starting || this.service.id === notification.id) this.service = notification;
    if (starting) this.startTask(SERVICE_TASK, { notification });
  }

  async stopForegroundService() {
    this.service = null;
  }

  async getInitialNotification() {
    return this.launchedBy && { notification: this.launchedBy };
  }

  async getNotificationSettings() {
    return { authorizationStatus: this.system.granted.has('notifications') ? 1 : 0 };
  }

  requestPermission() {
    this.system.prompt(['notifications']);
    return this.getNotificationSettings();
  }

  /** Stands in for React Native's HeadlessJsTaskSupport too. */
  notifyTaskFinished(task: number): void {
    this.runningTasks.delete(task);
  }

  private startTask(name: string, data): void {
    this.runningTasks.add(++this.lastTask);
    AppRegistry.startHeadlessTask(this.lastTask, name, data);
  }
}
