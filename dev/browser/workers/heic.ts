import { expose } from 'comlink';
import decodeHeic from 'heic-decode';

async function transcodeHeic(bytes: Uint8Array): Promise<Uint8Array> {
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 1 });
  return new Uint8Array(await blob.arrayBuffer());
}

export type HeicTranscoder = typeof transcodeHeic;

expose(transcodeHeic);
