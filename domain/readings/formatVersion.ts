export const FORMAT_VERSION = 1;

/** Decoding the rows of another format would return wrong values without any error. */
export function assertFormatVersion(document: { id: string; formatVersion: number }): void {
  if (document.formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `Document ${document.id} has formatVersion ${document.formatVersion}; expected ${FORMAT_VERSION}`,
    );
  }
}
