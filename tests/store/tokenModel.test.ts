import * as fc from 'fast-check';
import { addToken, cancelLearning, revokeToken } from '@/store/thunks/tokens';
import { lose, miss } from '../support/standIns';
import { A, asListed, B, tokenRig } from './tokenRig';

const SEED = Number(process.env.MODEL_SEED ?? 5);
const RUNS = Number(process.env.MODEL_RUNS ?? 40);

const pick = (items, index) => items[index % items.length];
const FROM_UNIT = ['ack', 'learnResult', 'tokenList', 'status'];
const FROM_PHONE = ['pinProof', 'learnStart', 'learnCancel', 'tokenRemove', 'tokenListRequest'];

/** Each step acts on the real phone and unit, and notes in `model` what was asked, and by whom. */
const STEPS = {
  add({ id, begin }, model) {
    model.asked.push('learn');
    return begin(addToken(id, '1234'));
  },
  remove({ id, book, begin }, model, choice) {
    const token = pick(book().tokens, choice);
    if (!token) return;
    model.asked.push(`remove ${token.tokenSerial}`);
    return begin(revokeToken(id, token, '1234'));
  },
  present: ({ unit }, model) => unit.tokens.present(model.newSerial('C')),
  presentKnown({ unit }, _, choice) {
    const token = pick(unit.memory.tokens, choice);
    if (token) unit.tokens.present(token.tokenSerial);
  },
  cancel: ({ phone }) => phone.store.dispatch(cancelLearning()),
  enrolOutside: ({ unit }, model) => unit.tokens.enrol(model.newSerial('F')),
  removeOutside({ unit }, _, choice) {
    const token = pick(unit.memory.tokens, choice);
    if (token) unit.tokens.remove(token.tokenSerial);
  },
  lose: ({ unit }, _, choice) => lose(unit, pick(FROM_UNIT, choice)),
  miss: ({ unit }, _, choice) => miss(unit, pick(FROM_PHONE, choice)),
  dropLink: ({ unit }) => unit.peer?.hangUp(),
  dropLinkSoon: (_, model, choice) => void (model.packetsToDrop = choice + 1),
  repeatPackets: (_, model) => void (model.repeating = !model.repeating),
  restart: ({ restart }) => restart(),
};

const often = ['add', 'add', 'present', 'present', 'present', 'remove', 'enrolOutside'];
const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), ...often),
  choice: fc.nat(19),
  thenWait: fc.constantFrom(0, 0, 0, 1000, 5000, 29_999),
});

function newModel() {
  let serials = 0;
  const newSerial = (origin) => origin + String(++serials).padStart(7, '0');
  return { asked: [], newSerial, packetsToDrop: 0, repeating: false };
}

/** Repeats whole frames, as a packet repeated on its own would only spoil its frame. */
function disturb({ phone, unit }, model) {
  const frames = { toUnit: [], toPhone: [] };
  phone.link.intercept = (packet, way, deliver) => {
    if (--model.packetsToDrop === 0) return unit.peer?.hangUp();
    deliver(packet);
    if (packet[0] & 0x80) frames[way] = [];
    frames[way].push(packet);
    if (packet[0] & 0x40 && model.repeating) frames[way].forEach(deliver);
  };
}

/** True when `part` is `whole` with some items left out. */
function isSubsequence(part, whole) {
  return whole.reduce((matched, item) => matched + (item === part[matched]), 0) === part.length;
}

test('whatever happens, the lists end equal, no command runs twice and no outside token hides', async () => {
  const seen = new Set();
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 1, maxLength: 24, size: 'max' }),
    async (steps) => {
      const rig = await tokenRig([A, B]);
      const { phone, unit, clock, book, reviews } = rig;
      const model = newModel();
      const unflagged = () =>
        Object.entries(reviews()).filter(([serial, review]) => serial[0] === 'F' && !review);

      for (const { name, choice, thenWait } of steps) {
        disturb(rig, model);
        await STEPS[name](rig, model, choice);
        await clock.advance(thenWait);
        expect(unflagged()).toEqual([]);
        expect(isSubsequence(unit.memory.executed, model.asked)).toBe(true);
      }

      phone.link.intercept = (packet, _, deliver) => deliver(packet);
      unit.intercept = unit.overhear = (message, passOn) => passOn(message);
      await clock.advance(60_000);
      expect(asListed(book().tokens)).toEqual(asListed(unit.memory.tokens));
      expect(isSubsequence(unit.memory.executed, model.asked)).toBe(true);
      expect([unflagged(), unit.tokens.learning, phone.state.command.kind]).toEqual([
        [],
        false,
        null,
      ]);
      Object.entries(reviews()).forEach(([serial, review]) => seen.add(`${serial[0]} ${review}`));
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUNS });
  // A run in which no token was ever added would hold every rule for nothing.
  expect([...seen]).toEqual(expect.arrayContaining(['C null', 'F foreign']));
}, 600_000);
