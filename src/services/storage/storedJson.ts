/** A change to the layout of stored data increments this and converts the previous version. */
export const FORMAT_VERSION = 1;

export type Versioned<Content> = Content & { formatVersion: number };

export function stringifyVersioned(content: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...content });
}

/** Returns `undefined` when `text` is not a complete document from `stringifyVersioned`. */
export function parseVersioned<Content>(text: string): Versioned<Content> | undefined {
  try {
    const document = JSON.parse(text) as Versioned<Content> | null;
    return typeof document?.formatVersion === 'number' ? document : undefined;
  } catch {
    return undefined;
  }
}

/** Returns `undefined` unless `text` is a complete document of `FORMAT_VERSION`. */
export function parseCurrentVersion<Content>(text: string | null | undefined): Content | undefined {
  const document = text ? parseVersioned<Content>(text) : undefined;
  return document?.formatVersion === FORMAT_VERSION ? document : undefined;
}
