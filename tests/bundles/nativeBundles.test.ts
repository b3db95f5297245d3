import { readFileSync } from 'node:fs';
import path from 'node:path';

const repo = path.resolve(__dirname, '../..');
const read = (...parts: string[]) => readFileSync(path.join(repo, ...parts), 'latin1');

/** Property names and texts survive both minifying and Hermes bytecode. */
const DEMO_MARKERS = {
  'unit/standIn/memory.ts': 'corruptFrames',
  'unit/standIn/StandInLink.ts': 'stand-in-',
  'unit/standIn/scenes.ts': 'drainingBattery',
};

it.each(Object.entries(DEMO_MARKERS))('still finds in %s the marker %s', (file, marker) => {
  expect(read(file)).toContain(marker);
});

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const { fileMetadata } = JSON.parse(read('dist/native/metadata.json'));
  const bundle = read('dist/native', fileMetadata[platform].bundle);

  it('holds no stand-in', () => {
    expect(Object.values(DEMO_MARKERS).filter((marker) => bundle.includes(marker))).toEqual([]);
  });

  it('holds the real link', () => {
    expect(bundle.includes('monitorCharacteristicForDevice')).toBe(true);
  });

  it("holds none of the curve library's other curves", () => {
    expect(read('node_modules/@noble/curves/nist.js')).toContain('P384-SHA384');
    expect(bundle.includes('P384-SHA384')).toBe(false);
  });

  // Either would throw as it loads on iOS, where it is not linked.
  it.each(['getBondedPeripherals', 'ExpoLocation'])('holds %s on Android only', (name) => {
    expect(bundle.includes(name)).toBe(platform === 'android');
  });
});
