import { p256 } from '@noble/curves/nist.js';
import * as fc from 'fast-check';
import { Point } from '@/unit/protocol/p256';

it("has the parameters of the library's own P-256", () => {
  expect(Point.CURVE()).toEqual(p256.Point.CURVE());
});

const reference = p256.Point.Fp;
const { ORDER } = reference;
const EDGES = [0n, 1n, ORDER - 1n, ORDER, ORDER + 1n, 1n << 700n].flatMap((edge) => [edge, -edge]);
// The library also multiplies values that are negative or not yet reduced.
const element = fc.bigInt({ min: -64n * ORDER, max: 64n * ORDER });

it.each(['mul', 'sqr'])("gives the library's own answers for %s", (operation) => {
  const examples = EDGES.flatMap((a) => EDGES.map((b): [bigint, bigint] => [a, b]));
  fc.assert(
    fc.property(
      element,
      element,
      (a, b) => Point.Fp[operation](a, b) === reference[operation](a, b),
    ),
    { examples, numRuns: 20_000, seed: 1 },
  );
});
