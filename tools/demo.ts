import open from 'open';
import { serve } from './serve';

const port = Number(process.env.PORT ?? 8080);

serve('dist/web', port).then(
  ({ url }) => {
    console.log(`The demo is at ${url} (PIN 1234). Stop it with Ctrl+C.`);
    // With no browser to open, the address above is enough.
    if (process.stdout.isTTY) open(url).catch(() => {});
  },
  (error: Error) => {
    console.error(`Cannot serve on port ${port}: ${error.message}. Set PORT to use another.`);
    process.exitCode = 1;
  },
);
