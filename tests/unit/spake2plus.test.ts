import { readFileSync } from 'node:fs';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { prove, registrationPoint, verify } from '@/unit/protocol/spake2plus';
import pinned from './spake2plus.vector.json';

async function run(vector) {
  const [w0, w1, x, y] = ['w0', 'w1', 'x', 'y'].map((name) => BigInt(`0x${vector[name]}`));
  const setting = {
    context: utf8ToBytes(vector.context),
    idProver: utf8ToBytes(vector.idProver),
    idVerifier: utf8ToBytes(vector.idVerifier),
    pause: async () => {},
  };
  const L = registrationPoint(w1);
  const prover = await prove(setting, w0, w1, x);
  const answer = await verify(setting, { w0, L }, y, prover.share);
  const agreement = await prover.finish(answer.share);
  expect(answer).toMatchObject(agreement);
  const { confirmP, confirmV, sharedKey } = agreement;
  const results = { L, shareP: prover.share, shareV: answer.share, confirmP, confirmV };
  const inHex = Object.entries({ ...results, K_shared: sharedKey }).map(([name, value]) => [
    name,
    bytesToHex(value),
  ]);
  return { results: Object.fromEntries(inHex), prover, setting, record: { w0, L }, y };
}

const published = process.env.SPAKE2PLUS_VECTOR;

(published ? test : test.skip)('matches the published vector in SPAKE2PLUS_VECTOR', async () => {
  const vector = JSON.parse(readFileSync(published, 'utf8'));
  expect(vector).toMatchObject((await run(vector)).results);
});

test('matches the pinned vector', async () => {
  expect(pinned).toMatchObject((await run(pinned)).results);
});

test.each([
  ['off the curve', `04${'11'.repeat(64)}`],
  ['all zeros', '00'.repeat(65)],
])('both sides refuse a share that is %s', async (_, share) => {
  const { prover, setting, record, y } = await run(pinned);
  expect(await prover.finish(hexToBytes(share))).toBeNull();
  expect(await verify(setting, record, y, hexToBytes(share))).toBeNull();
});
