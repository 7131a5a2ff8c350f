import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';

import serveDirectory from 'serve-handler';

import { startSharedServer } from '../../test/support/sharedServer';

const PREVIEW_DIRECTORY = resolve('build/preview');

/** Bundles and serves the browser preview, unless PREVIEW_URL names one that is running. */
async function startPreview(): Promise<Server | undefined> {
  if (process.env.PREVIEW_URL) return undefined;
  execFileSync('npx', ['expo', 'export', '-p', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer((request, response) => {
    void serveDirectory(request, response, { public: PREVIEW_DIRECTORY });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return server;
}

export default async function setUpTestRun() {
  const preview = await startPreview();
  const apiServer = await startSharedServer();
  return async () => {
    preview?.close();
    await apiServer?.stop();
  };
}
