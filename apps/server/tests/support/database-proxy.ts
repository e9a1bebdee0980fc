import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** `silence` passes nothing on, not even that a connection has ended. */
type Fault = 'silence' | 'drop-at-begin';

/** The network between a server and its PostgreSQL, with faults that a test turns on. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let fault: Fault | undefined;

  function forward(from: Socket, to: Socket) {
    let hasLostData = false;

    sockets.add(from);
    from.setNoDelay();
    from.on('error', () => undefined);
    from.on('data', (data: Buffer) => {
      hasLostData ||= fault === 'silence';

      if (fault === 'drop-at-begin' && data.includes('begin\0')) {
        from.destroy();
      } else if (!hasLostData) {
        to.write(data);
      }
    });
    from.on('close', () => {
      sockets.delete(from);

      if (fault !== 'silence') {
        to.end();
      }
    });
  }

  const proxy = createServer(client => {
    const database = connect(target);

    forward(client, database);
    forward(database, client);
  }).listen(0, '127.0.0.1');

  await once(proxy, 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    url: url.href,
    setFault: (next: Fault | undefined) => void (fault = next),
    close() {
      sockets.forEach(socket => socket.destroy());
      proxy.close();
    }
  };
}
