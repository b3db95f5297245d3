const fail = (message) => {
  throw new Error(message);
};
const full = (_phone, isFirst, _apply, isRemoval) =>
  (isFirst || !isRemoval) && fail('database or disk is full (code 13 SQLITE_FULL)');

/** What befalls the chosen write, and the writes after it. */
export const MISHAPS = {
  'a kill': (phone) => phone.kill(),
  'one failure': (_phone, isFirst) => isFirst && fail('I/O error'),
  'a failure after the write': (_phone, isFirst, apply) => isFirst && (apply(), fail('I/O error')),
  'a lasting failure': () => fail('I/O error'),
  'a full store': full,
};

/** Lets `count` writes through, and then the mishap strikes. */
export function strikeAfter(phone, count, mishap) {
  phone.beforeWrite = (_key, apply, value) => {
    if (count-- <= 0) MISHAPS[mishap](phone, count === -1, apply, value === undefined);
  };
}
