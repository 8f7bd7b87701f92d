import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function isPortOpen(port: number, host = '127.0.0.1'): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect({ port, host, timeout: 2_000 });
    function finishProbe(isOpen: boolean): void {
      socket.destroy();
      resolve(isOpen);
    }
    socket.on('connect', () => finishProbe(true));
    socket.on('error', () => finishProbe(false));
    socket.on('timeout', () => finishProbe(false));
  });
}
