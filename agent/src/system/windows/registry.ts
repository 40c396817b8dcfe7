import type { RunProgram } from '../runProgram';

/** Returns the value's data as `reg.exe` prints it, or null if it cannot be read. */
export async function readRegistryValue(
  runProgram: RunProgram,
  key: string,
  valueName: string,
): Promise<string | null> {
  const output = await runProgram('reg.exe', ['query', key, '/v', valueName]).catch(() => '');
  return /\sREG_\w+ +(.*)/.exec(output)?.[1]?.trim() ?? null;
}
