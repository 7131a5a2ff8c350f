import { startTestServer, type TestServer } from './testServer';

type ServerLocation = Omit<TestServer, 'stop'>;

/**
 * Starts the server of a whole test run and publishes its location to the workers through
 * TEST_SERVER. A run that inherits TEST_SERVER uses that server instead.
 */
export async function startSharedServer(): Promise<TestServer | undefined> {
  if (process.env.TEST_SERVER) return undefined;
  const server = await startTestServer();
  process.env.TEST_SERVER = JSON.stringify(server);
  return server;
}

export function getSharedServer(): ServerLocation {
  if (!process.env.TEST_SERVER) throw new Error('TEST_SERVER is not set by the global setup.');
  return JSON.parse(process.env.TEST_SERVER) as ServerLocation;
}
