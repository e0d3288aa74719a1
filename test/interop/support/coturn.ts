import { findFreePort } from '../../support/findFreePort';
import { TemporaryDirectory } from '../../support/TemporaryDirectory';
import { Program } from './Program';

const TURN_SECRET = 'interop-turn-secret-0123456789abcdef';

/** Starts coturn on loopback. It relays to no other address. */
export async function startCoturn() {
  const directory = new TemporaryDirectory();
  const port = await findFreePort();
  const program = new Program('turnserver', [
    ...['-n', '--no-cli', '--no-tls', '--no-dtls', '--no-rfc5780', '--relay-threads=1'],
    ...['--listening-ip=127.0.0.1', '--relay-ip=127.0.0.1', `--listening-port=${port}`],
    ...[
      '--allow-loopback-peers',
      '--allowed-peer-ip=127.0.0.1',
      '--denied-peer-ip=0.0.0.0-255.255.255.255',
    ],
    ...['--use-auth-secret', `--static-auth-secret=${TURN_SECRET}`, '--realm=foyer'],
    ...['--log-file=stdout', `--pidfile=${directory.path}/pid`, `--userdb=${directory.path}/users`],
  ]);
  await program.waitForOutput(/SQLite DB connection success/);
  return {
    backendSettings: {
      TURN_URLS: `turn:127.0.0.1:${port}?transport=udp,turn:127.0.0.1:${port}?transport=tcp`,
      TURN_SECRET,
    },
    async stop() {
      await program.stop();
      directory.dispose();
    },
  };
}
