import { connectedRig } from '../support/sessionRig';
import { lose } from '../support/standIns';

const pin = { pin: '1234' };

test('a change at the vehicle is reported with no time passing', async () => {
  const { unit, clock, snapshot } = await connectedRig();
  unit.set({ trunk: true, cabinTempC: -7.5, batteryV: 11.5 });
  await clock.advance();
  expect(snapshot()).toMatchObject({ trunk: true, cabinTempC: -7.5, batteryV: 11.5 });
});

test('a silent unit is dropped at 10 s, and is back unaided once it speaks', async () => {
  const { unit, clock, phase, events } = await connectedRig();
  unit.set({ silent: true });
  await clock.advance(9999);
  expect(phase()).toBe('connected');
  await clock.advance(1);
  expect(events).toContainEqual({ type: 'disconnected', cause: 'noResponse', vehicleId: 'van' });
  unit.set({ silent: false });
  await clock.advance(10_000);
  expect(phase()).toBe('connected');
});

test('the fifth bad frame in a row disconnects, and a good one resets the count', async () => {
  const { unit, clock, events, session } = await connectedRig();
  session.stopRetrying();
  const badFrames = async (count) => {
    while (count--) unit.set({ corruptFrames: true });
    await clock.advance();
    return events.at(-1).type;
  };
  expect(await badFrames(4)).not.toBe('disconnected');
  unit.set({ corruptFrames: false });
  expect(await badFrames(4)).not.toBe('disconnected');
  expect(await badFrames(1)).toBe('disconnected');
  expect(unit.peer).toBeNull();
});

test('out of range it retries every 5 s under one scan, and stays Out of range', async () => {
  const { unit, clock, link, events } = await connectedRig();
  const [connect, scan] = [jest.spyOn(link, 'connect'), jest.spyOn(link, 'scan')];
  unit.set({ inRange: false });
  await clock.advance(29_999);
  expect(connect).toHaveBeenCalledTimes(5);
  expect(scan).toHaveBeenCalledTimes(1);
  expect(events.map(({ type }) => type)).not.toContain('connecting');
});

test('a scan hit connects without waiting for the retry', async () => {
  const { unit, clock, phase } = await connectedRig();
  unit.set({ inRange: false });
  await clock.advance(5500);
  unit.set({ inRange: true });
  await clock.advance(500);
  expect(phase()).toBe('connected');
});

test('with no screen asking, the link stays up but a lost one is not retried', async () => {
  const { unit, clock, phase, session } = await connectedRig();
  session.stopRetrying();
  await clock.advance(60_000);
  expect(phase()).toBe('connected');
  unit.peer.hangUp();
  await clock.advance(60_000);
  expect(phase()).toBe('disconnected');
  expect(clock.pendingTimers).toBe(0);
});

test('a refused key is tried once, and again when the Dashboard next opens', async () => {
  const { unit, clock, link, session, target, events } = await connectedRig();
  const connect = jest.spyOn(link, 'connect');
  unit.set({ pin: '5678' });
  await clock.advance(60_000);
  expect(connect).toHaveBeenCalledTimes(1);
  expect(events.at(-1).cause).toBe('keyRefused');
  session.watch(target);
  await clock.advance(60_000);
  expect(connect).toHaveBeenCalledTimes(2);
});

test('a unit of another protocol version is named as such', async () => {
  const { unit, clock, events } = await connectedRig();
  unit.intercept = (message, send) =>
    send(message.kind === 'identity' ? { ...message, version: 2 } : message);
  unit.peer.hangUp();
  await clock.advance(60_000);
  expect(events.at(-1).cause).toBe('unsupportedVersion');
});

test.each(['welcome', 'identity'])('a handshake that loses its %s starts afresh', async (kind) => {
  const { unit, clock, phase } = await connectedRig();
  lose(unit, kind);
  unit.peer.hangUp();
  await clock.advance(4000);
  expect(phase()).toBe('connecting');
  await clock.advance(6000);
  expect(phase()).toBe('connected');
});

test('a late frame from the previous vehicle never touches the next', async () => {
  const rig = await connectedRig();
  const car = await rig.pair('1234', rig.otherUnit, 'car');
  rig.session.watch(rig.target);
  await rig.clock.advance();
  const passOn = rig.link.intercept;
  rig.link.intercept = (packet, _, deliver) => rig.clock.after(500, () => deliver(packet));
  rig.unit.set({ unitState: 'alarm' });
  rig.link.intercept = passOn;
  rig.session.watch(car);
  await rig.clock.advance(1000);
  expect(rig.unit.peer).toBeNull();
  expect(rig.events.at(-1).vehicleId).toBe('car');
  expect(rig.events.filter(({ snapshot }) => snapshot?.unitState === 'alarm')).toEqual([]);
});

test('a frame that waited through a suspend is not taken as live', async () => {
  const { unit, clock, session, phase, snapshot } = await connectedRig();
  session.stopRetrying();
  unit.set({ trunk: true });
  clock.jump(60_000);
  await clock.advance();
  expect(phase()).toBe('disconnected');
  expect(snapshot().trunk).toBe(false);
});

test('with Bluetooth off nothing is tried, and it reconnects when Bluetooth is back', async () => {
  const { clock, link, session, phase } = await connectedRig();
  const connect = jest.spyOn(link, 'connect');
  session.setRadioFault('bluetoothOff');
  await clock.advance(60_000);
  expect([phase(), connect.mock.calls.length]).toEqual(['disconnected', 0]);
  session.setRadioFault(null);
  await clock.advance();
  expect(phase()).toBe('connected');
});

describe('a command', () => {
  test('with no answer fails at 5 s and is never resent', async () => {
    const { unit, clock, commands } = await connectedRig();
    unit.set({ ignoreCommands: true });
    const failed = jest.fn();
    commands().setValet(true, pin).catch(failed);
    await clock.advance(4999);
    expect(failed).not.toHaveBeenCalled();
    await clock.advance(1);
    expect(failed.mock.calls[0][0].fault).toBe('noResponse');
    unit.set({ ignoreCommands: false });
    await clock.advance(60_000);
    expect(unit.memory.executed).toEqual([]);
  });

  test('gets its 5 s only once the write has gone out', async () => {
    const { clock, link, commands, unit } = await connectedRig();
    const sendFrame = link.sendFrame.bind(link);
    link.sendFrame = (frame) =>
      new Promise((resolve) => clock.after(6000, () => resolve(sendFrame(frame))));
    const done = commands().setValet(true, pin);
    await clock.advance(18_000);
    await done;
    expect(unit.memory.executed).toEqual(['valet on']);
  });

  test('is refused while another runs', async () => {
    const { clock, commands, unit } = await connectedRig();
    const first = commands().setValet(true, pin);
    await expect(commands().setValet(true, pin)).rejects.toMatchObject({ fault: 'busy' });
    await clock.run(first);
    expect(unit.memory.executed).toEqual(['valet on']);
  });

  test('is not sent when the ignition comes on during its PIN auth', async () => {
    const { clock, commands, unit } = await connectedRig();
    const sent = jest.spyOn(unit, 'refusalOf');
    const done = commands().setValet(true, pin);
    unit.set({ ignitionOn: true });
    await expect(clock.run(done)).rejects.toMatchObject({ fault: 'ignitionOn' });
    expect(sent).not.toHaveBeenCalled();
  });
});
