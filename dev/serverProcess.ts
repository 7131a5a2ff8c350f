import { type ChildProcess, execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const READINESS_TIMEOUT_MS = 60_000;
const READINESS_POLL_INTERVAL_MS = 50;

/** Compiles a main package of the server, such as `./dev`, and returns the path of its binary. */
export function buildServerBinary(packagePath: string, binaryName: string): string {
  const binaryPath = resolve('build/bin', binaryName);
  execFileSync('go', ['-C', 'server', 'build', '-o', binaryPath, packagePath], {
    stdio: 'inherit',
  });
  return binaryPath;
}

export async function waitUntilReady(serverProcess: ChildProcess, apiUrl: string): Promise<void> {
  const deadline = Date.now() + READINESS_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (serverProcess.exitCode !== null) {
      throw new Error(`The server exited with code ${serverProcess.exitCode} before it was ready.`);
    }
    const response = await fetch(`${apiUrl}/readyz`).catch(() => undefined);
    if (response?.ok) return;
    await sleep(READINESS_POLL_INTERVAL_MS);
  }
  throw new Error(`${apiUrl}/readyz did not succeed within ${READINESS_TIMEOUT_MS} ms.`);
}
