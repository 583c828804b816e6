// Prepares the development database, then runs the server's processes and Metro until Ctrl-C.
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { PassThrough } from 'node:stream';

import { concurrently } from 'concurrently';

const SERVER_COMMAND = 'poetry -C server run python -m dev';

function requireCommand(command, failureMessage) {
  if (spawnSync(command, { shell: true, stdio: 'ignore' }).status === 0) return;
  console.error(failureMessage);
  process.exit(1);
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanInterface = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? '127.0.0.1';
}

requireCommand('poetry --version', 'Poetry is missing: see https://python-poetry.org/docs/');
requireCommand(
  'poetry -C server run python -c "import fastapi"',
  "The server's packages are missing: run `poetry -C server install`.",
);

const setup = spawnSync(`${SERVER_COMMAND} setup`, { shell: true, stdio: 'inherit' });
if (setup.status !== 0) process.exit(1);

const hasMetro = !process.argv.includes('--server-only');
const publicUrl = process.env.PUBLIC_URL ?? `http://${getLanAddress()}:8000`;

const commands = ['api --reload', 'worker', 'beat', 'inbox'].map((subcommand) => ({
  name: subcommand.split(' ')[0],
  command: `${SERVER_COMMAND} ${subcommand}`,
  env: { PUBLIC_URL: publicUrl, PYTHONUNBUFFERED: '1' },
}));
// `raw` hands Metro the terminal, which it needs for its QR code and keyboard shortcuts.
if (hasMetro) commands.push({ name: 'metro', command: 'expo start dev --port 8081', raw: true });

console.log(`API:             ${publicUrl}`);
console.log('Sign-in codes:   http://127.0.0.1:8025/');
if (hasMetro) console.log('Browser preview: http://localhost:8081/');

// Ctrl-C reaches each process twice, from the terminal and from concurrently, and the second
// interrupt makes Python print a traceback.
const outputStream = new PassThrough();
outputStream.pipe(process.stdout);
process.once('SIGINT', () => outputStream.unpipe().resume());

const { result } = concurrently(commands, {
  outputStream,
  killOthersOn: ['success', 'failure'],
  successCondition: 'first',
  prefixColors: ['auto'],
});
// The process that failed has already printed its reason.
result.catch(() => (process.exitCode = 1));
