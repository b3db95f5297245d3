import { AndroidImportance, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { newPhone } from './newPhone';

const android = Platform.OS === 'android';
const van = { id: 'van', name: 'Van' };

describe('an alert', () => {
  it.each([
    ['alarm', 'Alarm: Van'],
    ['hijackAlert', 'Hijack-alert: Van'],
  ] as const)('names the state %s and the vehicle', async (state, title) => {
    const { alerts, notifee } = newPhone();
    await alerts.raise(van, state);
    expect(notifee.posted).toMatchObject([{ title, body: expect.stringMatching(/vehicle/) }]);
  });

  it('is audible, also for a second episode and in the foreground', async () => {
    const { alerts, notifee } = newPhone();
    await alerts.raise(van, 'alarm');
    const [posted] = notifee.posted;
    if (android) {
      const loud = { sound: 'default', importance: AndroidImportance.HIGH };
      expect(notifee.channels.get(posted.android.channelId)).toMatchObject(loud);
      expect(posted.android).toMatchObject({ ...loud, onlyAlertOnce: false });
    } else {
      const foregroundPresentationOptions = { sound: true, banner: true };
      expect(posted.ios).toMatchObject({ sound: 'default', foregroundPresentationOptions });
    }
  });

  it("replaces the same vehicle's last one, and not another's", async () => {
    const { alerts, notifee } = newPhone();
    await alerts.raise(van, 'alarm');
    await alerts.raise(van, 'hijackAlert');
    await alerts.raise({ id: 'car', name: 'Car' }, 'alarm');
    expect(notifee.posted.map(({ id }) => id)).toEqual(['alert.van', 'alert.van', 'alert.car']);
  });

  it.each([
    ['<b>Van</b>', '&lt;b>Van&lt;/b>'],
    ['R&D &amp;', 'R&amp;D &amp;amp;'],
    ['{{name}} {{x}}', '{{name}} {{x}}'],
    ['$t(common.back)', '$t(common.back)'],
    ["$& Ana's", "$&amp; Ana's"],
  ])('shows the name %s as text', async (name, asHtml) => {
    const { alerts, notifee } = newPhone();
    await alerts.raise({ id: 'van', name }, 'alarm');
    expect(notifee.posted[0].title).toBe(`Alarm: ${android ? asHtml : name}`);
  });

  it('rejects when the system will not show it', async () => {
    const { alerts, notifee } = newPhone();
    notifee.displayNotification = () => Promise.reject(new Error('refused'));
    await expect(alerts.raise(van, 'alarm')).rejects.toThrow('refused');
  });
});

describe('a tap', () => {
  it.each(['active', 'background'])('is reported while the app is %s', async (appState) => {
    const { alerts, notifee, system, settle } = newPhone();
    const opened = jest.fn();
    alerts.onOpen(opened);
    system.setAppState(appState);
    await alerts.raise(van, 'alarm');
    notifee.report(EventType.DELIVERED, notifee.posted[0]);
    notifee.report(EventType.DISMISSED, notifee.posted[0]);
    notifee.tap(notifee.posted[0]);
    await settle();
    expect(opened.mock.calls).toEqual([['van']]);
  });

  it('that launched the app is kept for the first listener, and no later one', async () => {
    const notification = { data: { vehicleId: 'van' } };
    const { alerts, notifee, settle } = newPhone(34, (phone) => {
      phone.notifee.launchedBy = notification;
    });
    if (!android) notifee.tap(notification);
    await settle();
    const opened = jest.fn();
    alerts.onOpen(opened)();
    alerts.onOpen(opened);
    expect(opened.mock.calls).toEqual([['van']]);
  });
});

if (!android) {
  it('keeps watch with no notification', async () => {
    const { alerts, notifee, system } = newPhone();
    system.granted.add('notifications');
    await alerts.keepWatch(van);
    expect([notifee.posted, notifee.service]).toEqual([[], null]);
  });
}
