import type { SystemBonds } from './SystemBonds';

/** An iOS app can neither see, make nor remove a bond. */
export const bonds: SystemBonds = {
  ensure: () => Promise.resolve(false),
  remove: () => Promise.reject(new Error('Only Settings can forget a device')),
};
