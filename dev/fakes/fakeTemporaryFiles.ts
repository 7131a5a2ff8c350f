import type { TemporaryFiles } from '../../src/services/temporaryFiles/temporaryFiles';
import type { FakeSharing } from './fakeSharing';

/** The shared files are the only temporary files that the fakes keep. */
export function createFakeTemporaryFiles(sharing: FakeSharing): TemporaryFiles {
  return {
    async removeAll() {
      sharing.sharedTextFiles = [];
      sharing.sharedPdfs = [];
    },
  };
}
