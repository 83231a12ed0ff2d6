const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

/** Length, type and CRC of the IEND chunk, which ends every PNG. */
const PNG_TRAILER = [0, 0, 0, 0, 0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** OpenTopoMap's single-color tiles are 103 bytes; a tile with any feature is several times that. */
const MAX_BLANK_TILE_BYTES = 200;

/** False for a truncated image, and for the HTML with which a captive portal answers. */
export function isCompletePng(bytes: Uint8Array): boolean {
  const trailerOffset = bytes.length - PNG_TRAILER.length;
  return (
    trailerOffset > PNG_SIGNATURE.length &&
    PNG_SIGNATURE.every((byte, index) => bytes[index] === byte) &&
    PNG_TRAILER.every((byte, index) => bytes[trailerOffset + index] === byte)
  );
}

/** A blank tile is either open water or a server fault; its size cannot tell which. */
export function isBlankTile(sizeBytes: number): boolean {
  return sizeBytes <= MAX_BLANK_TILE_BYTES;
}
