import { readFileSync } from 'node:fs';
import path from 'node:path';

const BODY_MODEL_PATH = path.join(__dirname, '../../assets/body/body.glb');

/** Copies the bytes, because under Jest a Buffer's ArrayBuffer belongs to another realm. */
export function readBodyModelFile(): Promise<ArrayBuffer> {
  return Promise.resolve(new Uint8Array(readFileSync(BODY_MODEL_PATH)).buffer);
}
