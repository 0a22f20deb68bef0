import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback TCP proxy to the server of `databaseUrl`, so that a test can cut one backend off. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, clientSocket => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const serverSocket = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(clientSocket, serverSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    startOutage() {
      isAvailable = false;
      clientSockets.forEach(socket => socket.destroy());
    },
    /** The open connections lose their requests without closing, as after a failover. */
    stallConnections() {
      clientSockets.forEach(socket => socket.unpipe().resume());
    },
    endOutage() {
      isAvailable = true;
    },
    close() {
      server.close();
      clientSockets.forEach(socket => socket.destroy());
    },
  };
}
