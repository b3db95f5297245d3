import { follow } from './linkRig';
import { newPhone } from './newPhone';

it('needs Bluetooth and notifications, and starts without the Bluetooth prompt', async () => {
  const { permissions, blePlx, system, settle } = newPhone();
  await settle();
  expect(permissions.needed).toEqual(['bluetooth', 'notifications']);
  expect([blePlx.client, system.prompts]).toEqual([null, []]);
});

it('asks for notifications once the Bluetooth prompt is answered', async () => {
  const { permissions, blePlx, system, settle } = newPhone();
  blePlx.setState('Unknown');
  const request = follow(permissions.request());
  await settle();
  expect([request.result, system.prompts]).toEqual(['pending', []]);
  expect(blePlx.client).toEqual({ restoreId: 'unit-link' });
  blePlx.setState('PoweredOn');
  await settle();
  expect([request.result, system.prompts]).toEqual(['done', ['notifications']]);
  expect(await permissions.findMissing()).toBeNull();
});

it.each([
  ['Unauthorized', 'bluetooth'],
  ['PoweredOff', null],
  ['Unsupported', null],
] as const)('with the adapter %s, misses %s', async (state, missing) => {
  const { permissions, blePlx } = newPhone();
  blePlx.setState(state);
  await permissions.request();
  expect(await permissions.findMissing()).toBe(missing);
});

it('misses refused notifications until Settings grants them', async () => {
  const { permissions, system } = newPhone();
  system.refusing.add('notifications');
  await permissions.request();
  expect(await permissions.findMissing()).toBe('notifications');
  system.granted.add('notifications');
  expect(await permissions.findMissing()).toBeNull();
});
