/** A file that Playwright hands to the browser's file picker from memory. */
export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createPickedFile(name: string, text: string): PickedFile {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
}
