import { decodeLatin1 } from './latin1';

export type ImageFormat = 'jpeg' | 'heif' | 'other';

/** How many leading bytes `detectImageFormat` needs. */
export const IMAGE_SIGNATURE_LENGTH = 12;

/** Goes by the file's signature: pickers and messengers often deliver a wrong extension, or none. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat {
  const signature = decodeLatin1(bytes.subarray(0, IMAGE_SIGNATURE_LENGTH));
  if (signature.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (/^ftyp(hei[cx]|hev[cx]|m[is]f1)/.test(signature.slice(4))) return 'heif';
  return 'other';
}
