import type { SharedPdf, SharedTextFile, Sharing } from '../../src/services/sharing/sharing';

export interface FakeSharing extends Sharing {
  sharedTextFiles: SharedTextFile[];
  sharedPdfs: SharedPdf[];
  /** While true, every call rejects and records nothing. */
  shouldFail: boolean;
}

export function createFakeSharing(): FakeSharing {
  function recordCall<Item>(calls: Item[], item: Item): Promise<void> {
    if (fake.shouldFail) return Promise.reject(new Error('FakeSharing: shouldFail is true'));
    calls.push(item);
    return Promise.resolve();
  }

  const fake: FakeSharing = {
    sharedTextFiles: [],
    sharedPdfs: [],
    shouldFail: false,
    shareTextFile: (file) => recordCall(fake.sharedTextFiles, file),
    sharePdf: (document) => recordCall(fake.sharedPdfs, document),
  };
  return fake;
}
