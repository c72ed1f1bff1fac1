import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { noop } from 'es-toolkit';
import pg from 'pg';

/** The network between a server and its scratch database. Set `state` to break it. */
export async function openRelay(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };

  function carry(from, to) {
    from.on('error', noop).on('close', () => to.destroy());
    from.on('data', bytes => {
      const { state } = relay;
      if (state === 'cut' || (state === 'cut at BEGIN' && bytes.includes('begin'))) from.destroy();
      else if (state !== 'silent') to.write(bytes);
    });
  }
  const server = createServer({ noDelay: true }, client => {
    const database = connect({ ...target, noDelay: true });
    carry(client, database);
    carry(database, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', server.address().port);
  const relay = { state: 'up', url: url.href, close: () => server.close() };
  return relay;
}
