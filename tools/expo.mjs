// Runs Expo's CLI without its network look-ups and telemetry, on any operating system.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const args = process.argv.slice(2);
// Plain bindings make the bundle a tenth smaller and let every import load lazily. The switch is
// marked unstable, so it is thrown only for the build that the browser tests run from end to end.
const bindings = args.includes('web') ? { EXPO_UNSTABLE_LIVE_BINDINGS: 'false' } : {};
const { status } = spawnSync(process.execPath, [cli, ...args], {
  stdio: 'inherit',
  env: { ...process.env, ...bindings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
process.exit(status ?? 1);
