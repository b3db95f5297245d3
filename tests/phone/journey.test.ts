import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createStore } from '@/store/createStore';
import { scanForUnits, watchVehicle } from '@/store/thunks/connection';
import { pairVehicle } from '@/store/thunks/pairing';
import { requestPermissions } from '@/store/thunks/permissions';
import { deleteVehicle } from '@/store/thunks/vehicles';
import { createPhoneServices } from '@/utils/phoneServices';
import { pass, plugInPhone, unitInReach } from './phoneNearUnit';

const android = Platform.OS === 'android';

let unit, radio, store, system, notifee, blePlx;
const state = () => store.getState();

/** Starts a new process: the real store over the phone's real services. */
async function launch(prepare = async () => {}) {
  ({ system, notifee, blePlx } = plugInPhone(radio));
  await prepare();
  store = createStore(createPhoneServices());
  await pass();
}

async function run(thunk) {
  const result = store.dispatch(thunk);
  await pass();
  return result;
}

/** Goes from onboarding to a watched vehicle. */
async function pairVan() {
  await run(requestPermissions());
  const onHit = jest.fn();
  (await run(scanForUnits(onHit, jest.fn())))();
  const [{ deviceId }] = onHit.mock.calls[0];
  const { vehicle } = await run(pairVehicle({ deviceId, pin: '1234', name: 'Van', plate: '' }));
  await run(watchVehicle(vehicle.id));
  return vehicle;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  ({ unit, radio } = unitInReach());
  await launch();
});

afterEach(() => jest.clearAllTimers());

it('touches Bluetooth only after onboarding, and rechecks a refusal on resume', async () => {
  expect([blePlx.client, system.prompts]).toEqual([null, []]);
  system.refusing.add('notifications');
  await run(requestPermissions());
  expect(state().device.permissions).toBe('notifications');
  system.setAppState('background');
  system.granted.add('notifications');
  system.setAppState('active');
  await pass();
  expect(state().device.permissions).toBe('granted');
});

it('pairs, shows live status, and alerts once in the background with a tap to open', async () => {
  const { id } = await pairVan();
  unit.set({ trunk: true, batteryV: 11.5 });
  await pass();
  expect(state().snapshots[id]).toMatchObject({ trunk: true, batteryV: 11.5 });
  system.setAppState('background');
  unit.set({ unitState: 'alarm' });
  await pass(60_000);
  expect(notifee.posted).toMatchObject([{ title: 'Alarm: Van' }]);
  notifee.tap(notifee.posted[0]);
  await pass();
  expect(state().device).toMatchObject({ requestedVehicleId: id, alertsFailed: false });
});

it('pairs although the system dialog takes the app off screen', async () => {
  radio.answerDialog = async () => {
    system.setAppState(android ? 'background' : 'inactive');
    return true;
  };
  await pairVan();
  system.setAppState('active');
  await pass();
  expect(state().live.phase).toBe('connected');
  expect(notifee.service?.title).toBe(android ? 'Connected to Van' : undefined);
});

it('stops watching while Bluetooth is off, and recovers by itself', async () => {
  await pairVan();
  blePlx.setState('PoweredOff');
  await pass(20_000);
  expect(state().device.radioFault).toBe('bluetoothOff');
  expect([state().live.phase, notifee.service]).toEqual(['disconnected', null]);
  blePlx.setState('PoweredOn');
  await pass();
  expect([state().device.radioFault, state().live.phase]).toEqual([null, 'connected']);
});

it('on delete, removes the bond on Android and leaves it to the owner on iOS', async () => {
  const { id, deviceId } = await pairVan();
  await run(deleteVehicle(id));
  expect([unit.peer, notifee.service]).toEqual([null, null]);
  expect(radio.bondedIds()).toEqual(android ? [] : [deviceId]);
  expect(state().device.bondLeftFor).toBe(android ? null : 'Van');
  expect([...system.keychain.keys()].join()).not.toContain(id);
});

if (!android) {
  it('alerts after iOS has relaunched it in the background of a locked phone', async () => {
    const { deviceId } = await pairVan();
    const { keychain } = system;
    // The old process must hear nothing more, and run nothing more.
    unit.peer.close();
    jest.clearAllTimers();
    await launch(async () => {
      Object.assign(system, { keychain, locked: true, appState: 'background' });
      system.granted.add('notifications');
      await blePlx.connectToDevice(deviceId);
      blePlx.restoredIds = [deviceId];
    });
    expect(state().live.phase).toBe('connected');
    unit.set({ unitState: 'hijackAlert' });
    await pass();
    expect(notifee.posted).toMatchObject([{ title: 'Hijack-alert: Van' }]);
  });
}
