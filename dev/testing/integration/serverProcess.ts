import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { waitUntil } from '../asyncHelpers';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const DROP_DATABASE_SCRIPT =
  'import os; from dev.databases import drop_database; drop_database(os.environ["DATABASE_URL"])';
const STARTUP_TIMEOUT_MS = 60_000;

const cleanUpSteps: (() => unknown)[] = [];

/** Uses the PostgreSQL server that the server's own tests use. */
function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(
    process.env.TEST_DATABASE_URL ||
      process.env.DATABASE_URL ||
      'postgresql://localhost',
  );
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function isHealthy(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`, { method: 'HEAD' }).then(
    response => response.ok,
    () => false,
  );
}

function buildProcessOptions(databaseUrl: string) {
  return {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  };
}

/** Runs the server's Python interpreter with `args`, and returns its standard output. */
export function runPython(args: string[], databaseUrl: string): string {
  return execFileSync(PYTHON_PATH, args, {
    ...buildProcessOptions(databaseUrl),
    encoding: 'utf8',
  });
}

/** Starts the real server on a free loopback port and a new database with `contentDirectory` published. */
export async function startServer(contentDirectory: string): Promise<{
  apiUrl: string;
  databaseUrl: string;
  logPath: string;
}> {
  const databaseName = `quartile_integration_${randomBytes(8).toString('hex')}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  cleanUpSteps.push(() => runPython(['-c', DROP_DATABASE_SCRIPT], databaseUrl));
  runPython(
    ['-m', 'dev', 'prepare', '--content-directory', contentDirectory],
    databaseUrl,
  );

  const port = await findFreePort();
  const logPath = path.join(tmpdir(), `${databaseName}.log`);
  const logDescriptor = openSync(logPath, 'w');
  const server = spawn(
    PYTHON_PATH,
    ['-m', 'dev', 'serve', '--port', String(port)],
    {
      ...buildProcessOptions(databaseUrl),
      stdio: ['ignore', logDescriptor, logDescriptor],
    },
  );
  const exitPromise = once(server, 'exit');
  closeSync(logDescriptor);
  cleanUpSteps.push(async () => {
    server.kill();
    await exitPromise;
    rmSync(logPath);
  });

  const apiUrl = `http://127.0.0.1:${port}`;
  await waitUntil(() => {
    if (server.exitCode !== null) {
      throw new Error(
        `The server exited with code ${server.exitCode}:\n${readFileSync(logPath, 'utf8')}`,
      );
    }
    return isHealthy(apiUrl);
  }, STARTUP_TIMEOUT_MS);
  return { apiUrl, databaseUrl, logPath };
}

/** Stops the server and drops its database, also after a failed `startServer`. */
export async function stopServer(): Promise<void> {
  for (const cleanUp of cleanUpSteps.splice(0).reverse()) {
    await cleanUp();
  }
}
