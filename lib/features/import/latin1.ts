/** Maps each byte to the character of the same code, so string indexes equal byte offsets. */
export function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}
