/** The cached copies of what a user shared, imported, picked or viewed. None is an only copy. */
export interface TemporaryFiles {
  removeAll(): Promise<void>;
}
