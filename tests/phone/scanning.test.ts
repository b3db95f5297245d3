import { DeviceEventEmitter, Platform } from 'react-native';
import { bleRig } from './linkRig';

let rig: ReturnType<typeof bleRig>;
let onHit, onFault;
beforeEach(() => {
  rig = bleRig();
  onHit = jest.fn();
  onFault = jest.fn();
});

async function scan() {
  const stop = rig.link.scan(onHit, onFault);
  await rig.clock.advance();
  return stop;
}

it('scans at low latency, and asks for repeats so that the signal stays current', async () => {
  await scan();
  expect(rig.blePlx.scanOptions).toEqual({ scanMode: 2, allowDuplicates: true });
  expect(onHit).toHaveBeenCalledTimes(2);
});

it('waits until the adapter knows its state', async () => {
  rig.blePlx.setState('Unknown');
  await scan();
  rig.blePlx.setState('PoweredOn');
  await rig.clock.advance();
  expect(onHit).toHaveBeenCalled();
  expect(onFault).not.toHaveBeenCalled();
});

it('skips an advertisement whose signal was not measured', async () => {
  rig.unit.memory.rssi = 127;
  await scan();
  expect(onHit.mock.calls.map(([hit]) => hit.deviceId)).toEqual([rig.otherId]);
});

it('replaces a running scan, leaks no listener and ignores the old cancel', async () => {
  const stopFirst = await scan();
  const stopSecond = await scan();
  stopFirst();
  expect([rig.blePlx.scanning, DeviceEventEmitter.listenerCount('ScanEvent')]).toEqual([true, 1]);
  stopSecond();
  expect([rig.blePlx.scanning, DeviceEventEmitter.listenerCount('ScanEvent')]).toEqual([false, 0]);
});

it.each([
  [100, 'bluetoothUnsupported'],
  [101, 'bluetoothDenied'],
  [102, 'bluetoothOff'],
  [600, 'scanFailed'],
  [601, 'locationOff'],
])('ends on error %i with %s', async (errorCode, fault) => {
  await scan();
  rig.blePlx.failScan({ errorCode });
  await rig.clock.advance();
  expect(onFault.mock.calls).toEqual([[fault]]);
  expect(DeviceEventEmitter.listenerCount('ScanEvent')).toBe(0);
});

it('reports a scan that the system will not start', async () => {
  rig.blePlx.startDeviceScan = () => Promise.reject(new Error('refused'));
  await scan();
  expect(onFault.mock.calls).toEqual([['scanFailed']]);
});

describe('a sixth scan within 30 s', () => {
  beforeEach(async () => {
    for (let count = 0; count < 5; count++) (await scan())();
  });

  if (Platform.OS === 'ios') {
    it('starts at once', async () => {
      await scan();
      expect(rig.blePlx.scanning).toBe(true);
    });
    return;
  }

  it('waits until Android allows it', async () => {
    await rig.clock.advance(20_000);
    await scan();
    await rig.clock.advance(10_000);
    expect(rig.blePlx.scanning).toBe(false);
    await rig.clock.advance(1000);
    expect(rig.blePlx.scanning).toBe(true);
  });

  it('waits no longer when the date has been set back', async () => {
    rig.clock.jump(-3_600_000);
    await scan();
    await rig.clock.advance(31_000);
    expect(rig.blePlx.scanning).toBe(true);
  });

  it('never starts if it is cancelled meanwhile', async () => {
    (await scan())();
    await rig.clock.advance(60_000);
    expect(rig.blePlx.scanning).toBe(false);
  });
});
