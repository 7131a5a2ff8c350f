// Starts the dev server, then Expo. When either exits, or on Ctrl-C, both stop.
import { spawn } from 'node:child_process';

import { getDatabaseUrl } from './databaseUrl';
import { buildServerBinary, waitUntilReady } from './serverProcess';

const apiPort = process.env.PORT ?? '8080';
const apiUrl = `http://127.0.0.1:${apiPort}`;

console.log('Compiling the server. The first time takes a few minutes.');
const server = spawn(buildServerBinary('./dev', 'sijil-dev'), {
  cwd: 'server',
  env: { ...process.env, DATABASE_URL: getDatabaseUrl(), PORT: apiPort },
  stdio: ['ignore', 'inherit', 'inherit'],
});
server.on('exit', (code) => process.exit(code ?? 1));
process.on('exit', () => server.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

await waitUntilReady(server, apiUrl);
console.log(`The API is ready at ${apiUrl}.`);

const expo = spawn('expo', ['start', 'dev', '--go', ...process.argv.slice(2)], {
  env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
  stdio: 'inherit',
});
expo.on('exit', (code) => process.exit(code ?? 1));
process.on('exit', () => expo.kill());
