import { bleRig } from './linkRig';

let rig: ReturnType<typeof bleRig>;
let oldPeer;

beforeEach(async () => {
  rig = bleRig();
  await rig.blePlx.connectToDevice(rig.id);
  oldPeer = rig.unit.peer;
  rig.blePlx.restoredIds = [rig.id];
  // iOS restores before it reports the adapter's state.
  rig.blePlx.adapterState = 'Unknown';
});

async function powerOn() {
  await rig.clock.advance(100);
  rig.blePlx.setState('PoweredOn');
  await rig.clock.advance();
}

it('gives the unit a new connection in place of the restored one', async () => {
  rig.link.onRestore((deviceId) => void rig.link.connect(deviceId));
  await powerOn();
  expect([null, oldPeer]).not.toContain(rig.unit.peer);
  expect(rig.radio.log.at(-2)).toBe('subscribe');
  expect(rig.onLoss).not.toHaveBeenCalled();
});

it('drops a restored link that nobody wants', async () => {
  rig.link.onRestore(() => {});
  await powerOn();
  expect(rig.unit.peer).toBeNull();
});

it('reports a restoration once, also to a listener that comes late', async () => {
  const listener = jest.fn();
  rig.central.start();
  await powerOn();
  rig.link.onRestore(listener)();
  rig.link.onRestore(listener);
  expect(listener.mock.calls).toEqual([[rig.id]]);
});

it('reports nothing on an ordinary launch', async () => {
  const listener = jest.fn();
  rig.blePlx.restoredIds = [];
  rig.link.onRestore(listener);
  await powerOn();
  expect(rig.blePlx.client.restoreId).toBe('unit-link');
  expect(listener).not.toHaveBeenCalled();
});
