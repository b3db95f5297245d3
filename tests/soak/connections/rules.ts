import assert from 'node:assert/strict';
import { SILENCE_MS } from '@/constants/timings';
import { asListed } from '../../store/tokenRig';

const RECOVERY_MS = 20_000;
/** Two at each end of a link, one for a request, and the retry or the unit's learn window. */
const MOST_TIMERS = 7;

/** The session's own listeners on a connection: they come with it, and a request's must go. */
function listenersOnConnection({ session }) {
  const { channel, reports } = session.connection;
  return channel.messages.size + channel.closing.size + reports.size;
}

/** Holds whenever the app is awake and all that was started has settled. */
export function checkAlways(world) {
  const { phone, witnesses, air } = world;
  const { live, command, parking, vehicles, device } = phone.state;
  const { link, clock, session } = phone;
  assert(!world.broken, world.broken);

  const linked = witnesses.filter(({ unit }) => unit.peer);
  assert(linked.length <= 1, 'Two vehicles are linked at once');
  if (live.phase === 'connected') {
    assert(linked[0]?.id === live.vehicleId, 'Connected with no link to that vehicle');
    assert(linked[0].silenceMs <= SILENCE_MS, 'Connected after 10 s of silence');
  }
  if (live.phase === 'connecting') assert(session.connection, 'Connecting with no attempt');
  if (live.phase === 'connected' && !command.kind) {
    world.idleListeners ??= listenersOnConnection(phone);
    assert.equal(listenersOnConnection(phone), world.idleListeners, 'A request leaked a listener');
  }
  const watched = live.phase === 'connected' ? vehicles[live.vehicleId].name : null;
  assert.equal(phone.watched, watched, 'The ongoing notification names the wrong vehicle');
  assert(!parking[witnesses[1].id], "One vehicle has the other's parking sessions");
  assert(device.damagedCount === 0 && !device.saveProblem, 'Storage went wrong');

  const onLink = [link.frames.size, link.losses.size];
  assert.deepEqual(onLink, [linked.length, linked.length], 'A listener leaked on the link');
  const forLife = [link.adapterChanges.size, phone.visibility.size, session.events.size];
  assert.deepEqual(forLife, [1, 1, 1], 'A listener leaked on the phone');
  assert(world.scans <= 1, 'Two scans run at once');
  assert(clock.pendingTimers - air.inFlight <= MOST_TIMERS, 'Timers are piling up');
}

/** Ends every fault. Only a Dashboard that was closed is opened, so nothing else hurries the app. */
export async function checkRecovery(world) {
  const { phone, current, air } = world;
  if (!world.leave) world.open(current);
  world.setVisible(true);
  if (phone.link.adapter !== 'on') phone.link.setAdapter('on');
  const cleared = { silent: false, corruptFrames: false, dropAcks: false, ignoreCommands: false };
  world.witnesses.forEach(({ unit }) =>
    Object.assign(unit.memory.switches, cleared, { inRange: true }),
  );
  await air.calm();
  await phone.clock.advance(RECOVERY_MS);

  const { live, tokenBooks, snapshots } = phone.state;
  const { tokens, readings } = current.unit.memory;
  const connected = live.vehicleId === current.id && live.phase === 'connected';
  assert(connected, `Not Connected 20 s after the last fault (${live.phase}, ${live.cause})`);
  assert.deepEqual(asListed(tokenBooks[current.id].tokens), asListed(tokens), 'A stale token list');
  assert.deepEqual(
    snapshots[current.id],
    { ...snapshots[current.id], ...readings },
    'A stale state',
  );
}

/** Lets go of the vehicle in whatever state the app is. Nothing may be left running. */
export async function checkRest(world) {
  const { phone, air } = world;
  world.close();
  phone.session.release();
  await phone.clock.advance();
  assert.equal(phone.clock.pendingTimers, air.inFlight, 'A timer leaked');
  assert.equal(world.scans, 0, 'A scan leaked');
  assert.equal(phone.state.command.kind, null, 'A command never ended');
  assert(!world.witnesses.some(({ unit }) => unit.peer || unit.tokens.learning), 'A link leaked');
}
