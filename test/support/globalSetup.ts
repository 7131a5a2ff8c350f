import { startSharedServer } from './sharedServer';
import type { TestServer } from './testServer';

declare global {
  var sharedTestServer: TestServer | undefined;
}

export default async function setUpTestRun(): Promise<void> {
  globalThis.sharedTestServer = await startSharedServer();
}
