import { readFile } from 'node:fs/promises';
import path from 'node:path';

const FILE_NAMES = { video: 'greeting.mp4', audio: 'greeting.m4a' };

/** Returns 6 s of H.264 and AAC in MP4, or 8 s of AAC in M4A. */
export function readSampleClip(kind: 'video' | 'audio'): Promise<Buffer> {
  return readFile(path.join(__dirname, 'clips', FILE_NAMES[kind]));
}
