import { createLinuxPlatform } from './linux/linuxPlatform';
import type { Platform } from './platform';
import { runProgram } from './runProgram';
import { createWindowsPlatform } from './windows/windowsPlatform';

export function getPlatform(): Platform {
  if (process.platform === 'win32') return createWindowsPlatform(runProgram);
  if (process.platform === 'linux') return createLinuxPlatform();
  throw new Error(`process.platform must be win32 or linux, received ${process.platform}`);
}
