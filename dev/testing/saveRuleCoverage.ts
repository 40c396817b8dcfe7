import { writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Saves the emulator's coverage report of one test file, if scripts/checkRuleCoverage.ts asks. */
export async function saveRuleCoverage(firestoreHost: string, projectId: string) {
  const outputDirectory = process.env.RULE_COVERAGE_DIRECTORY;
  if (!outputDirectory) return;
  const response = await fetch(
    `http://${firestoreHost}/emulator/v1/projects/${projectId}:ruleCoverage`,
  );
  await writeFile(path.join(outputDirectory, `${projectId}.json`), await response.text());
}
