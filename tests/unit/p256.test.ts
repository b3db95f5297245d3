import { p256 } from '@noble/curves/nist.js';
import { Point } from '@/unit/protocol/p256';

it("has the parameters of the library's own P-256", () => {
  expect(Point.CURVE()).toEqual(p256.Point.CURVE());
});
