import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { resolve } from 'node:path';

import { buildServerBinary, waitUntilReady } from '../../dev/serverProcess';
import { createTemporaryDatabase } from './temporaryDatabase';

export interface TestServer {
  apiUrl: string;
  databaseUrl: string;
  /** The server's output, which includes the links of the mail it would send. */
  logPath: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the dev server on an existing database. */
export async function startServerOnDatabase(databaseUrl: string): Promise<TestServer> {
  const binaryPath = buildServerBinary('./dev', 'sijil-dev');
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  mkdirSync('build/logs', { recursive: true });
  const logPath = resolve(`build/logs/server-${port}.log`);
  const logFile = openSync(logPath, 'w');
  const serverProcess = spawn(binaryPath, {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL: databaseUrl, PORT: String(port) },
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  const exit = once(serverProcess, 'exit');
  await waitUntilReady(serverProcess, apiUrl);
  return {
    apiUrl,
    databaseUrl,
    logPath,
    async stop() {
      serverProcess.kill();
      await exit;
    },
  };
}

/** Starts the dev server on a temporary database, which `stop` drops. */
export async function startTestServer(): Promise<TestServer> {
  const database = await createTemporaryDatabase();
  const server = await startServerOnDatabase(database.url);
  return {
    ...server,
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
