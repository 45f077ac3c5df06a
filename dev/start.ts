import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const BINARY_DIRECTORY = path.join(ROOT_DIRECTORY, 'server', 'bin');
/** The start of the last line that the dev server prints before it serves. */
const READY_PREFIX = 'Keyhour dev server:';
const USAGE =
  'Usage: npm run dev -- [--browser] [--reset] [--photos DIRECTORY] [--clock INSTANT] [--port PORT]';

interface Options {
  browser?: boolean;
  reset?: boolean;
  photos?: string;
  clock?: string;
  /** Expo's port. The server's is part of HTTP_ADDRESS. */
  port?: string;
}

function parseOptions(): Options {
  try {
    return parseArgs({
      options: {
        browser: { type: 'boolean' },
        reset: { type: 'boolean' },
        photos: { type: 'string' },
        clock: { type: 'string' },
        port: { type: 'string' },
      },
    }).values;
  } catch (error) {
    process.stderr.write(`${(error as Error).message}\n${USAGE}\n`);
    process.exit(2);
  }
}

const options = parseOptions();
// Only a phone needs the server to be reachable from the network.
const httpAddress = process.env.HTTP_ADDRESS || (options.browser ? 'localhost:8080' : ':8080');

const children: ChildProcess[] = [];
let isStopping = false;

function stopChildren(): void {
  isStopping = true;
  children.forEach((child) => child.kill());
}

function startChild(command: string, args: string[], spawnOptions?: SpawnOptions): ChildProcess {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit', ...spawnOptions });
  children.push(child);
  child.on('exit', (exitCode) => {
    if (!isStopping) process.exitCode = exitCode ?? 1;
  });
  return child;
}

/** `go run` would not pass a termination signal on to the server. */
async function buildServer(): Promise<boolean> {
  const build = startChild('go', [
    '-C',
    'server',
    'build',
    '-o',
    BINARY_DIRECTORY + path.sep,
    './dev',
  ]);
  const [exitCode] = await once(build, 'exit');
  return exitCode === 0;
}

function listServerArguments(): string[] {
  // npm runs scripts in the project root, and INIT_CWD is where the command was typed.
  const callerDirectory = process.env.INIT_CWD ?? '';
  return [
    ...(options.reset ? ['--reset'] : []),
    ...(options.photos ? ['--photos', path.resolve(callerDirectory, options.photos)] : []),
    ...(options.clock ? ['--clock', options.clock] : []),
  ];
}

function startServer(onReady: () => void): void {
  const server = startChild(path.join(BINARY_DIRECTORY, 'dev'), listServerArguments(), {
    env: { ...process.env, HTTP_ADDRESS: httpAddress },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  server.on('exit', stopChildren);
  createInterface({ input: server.stdout! }).on('line', (line) => {
    process.stdout.write(`${line}\n`);
    if (line.startsWith(READY_PREFIX) && !isStopping) onReady();
  });
}

/** Expo inherits the terminal, without which it shows no QR code and takes no keys. */
function startExpo(): void {
  const args = [
    require.resolve('expo/bin/cli'),
    'start',
    ...(options.browser ? ['dev/browser', '--web'] : ['dev/phone']),
    ...(options.port ? ['--port', options.port] : []),
  ];
  const env = { ...process.env, EXPO_PUBLIC_API_PORT: httpAddress.split(':').at(-1) };
  startChild(process.execPath, args, { env }).on('exit', stopChildren);
}

async function main(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren);
  if ((await buildServer()) && !isStopping) startServer(startExpo);
}

main().catch((error: Error) => {
  process.stderr.write(`Cannot run go, which must be on PATH: ${error.message}\n`);
  process.exitCode = 1;
});
