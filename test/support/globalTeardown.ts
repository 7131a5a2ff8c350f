export default async function tearDownTestRun(): Promise<void> {
  await globalThis.sharedTestServer?.stop();
}
