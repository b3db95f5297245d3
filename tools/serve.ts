import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a web export on loopback. Port 0 takes any free one. */
export function serve(folder: string, port: number): Promise<{ url: string; server: Server }> {
  const server = createServer(sirv(folder, { dev: true, single: true }));
  return new Promise((resolve, reject) => {
    server.once('error', reject).listen(port, '127.0.0.1', () => {
      resolve({ url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server });
    });
  });
}
