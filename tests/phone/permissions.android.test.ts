import { newPhone } from './newPhone';

const LOCATION = 'ACCESS_FINE_LOCATION ACCESS_COARSE_LOCATION';
const NEARBY = 'BLUETOOTH_SCAN BLUETOOTH_CONNECT';

describe.each([
  [29, ['location'], [LOCATION]],
  [30, ['location'], [LOCATION]],
  [31, ['bluetooth'], [NEARBY]],
  [32, ['bluetooth'], [NEARBY]],
  [33, ['bluetooth', 'notifications'], [NEARBY, 'notifications']],
  [34, ['bluetooth', 'notifications'], [NEARBY, 'notifications']],
])('on API %i', (api, needed, prompts) => {
  it(`needs ${needed.join(' and ')}, and checks without a prompt`, async () => {
    const { permissions, system } = newPhone(api);
    expect(permissions.needed).toEqual(needed);
    expect(await permissions.findMissing()).toBe(needed[0]);
    expect(system.prompts).toEqual([]);
  });

  it('asks for just that, and not again once it is granted', async () => {
    const { permissions, system } = newPhone(api);
    await permissions.request();
    await permissions.request();
    expect(system.prompts).toEqual(prompts);
    expect(await permissions.findMissing()).toBeNull();
  });
});

it.each([
  [29, 'ACCESS_FINE_LOCATION', 'location'],
  [31, 'BLUETOOTH_SCAN', 'bluetooth'],
  [31, 'BLUETOOTH_CONNECT', 'bluetooth'],
  [34, 'notifications', 'notifications'],
] as const)(
  'on API %i, misses a refused %s until Settings grants it',
  async (api, name, missing) => {
    const { permissions, system } = newPhone(api);
    system.refusing.add(name);
    await permissions.request();
    expect(await permissions.findMissing()).toBe(missing);
    system.granted.add(name);
    expect(await permissions.findMissing()).toBeNull();
  },
);
