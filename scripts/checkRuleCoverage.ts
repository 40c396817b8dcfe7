// Runs the rules tests, and fails if any expression in firestore.rules was never evaluated.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

interface CoverageNode {
  sourcePosition: { line: number; column: number; endOffset: number };
  /** Absent if the expression was never evaluated. */
  values?: unknown[];
  children?: CoverageNode[];
}

/** Each test file has its own database, and therefore its own report. */
function collectReports(): CoverageNode[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'rule-coverage-'));
  try {
    const vitestPath = path.join(
      path.dirname(require.resolve('vitest/package.json')),
      'vitest.mjs',
    );
    execFileSync(process.execPath, [vitestPath, 'run', 'Rules.emulator'], {
      env: { ...process.env, RULE_COVERAGE_DIRECTORY: outputDirectory },
      stdio: 'inherit',
    });
    return readdirSync(outputDirectory).flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')).report,
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function flattenNodes(nodes: CoverageNode[] = []): CoverageNode[] {
  return nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);
}

function formatPosition({ sourcePosition: { line, column, endOffset } }: CoverageNode): string {
  return `firestore.rules:${line}:${column} (to offset ${endOffset})`;
}

const nodes = flattenNodes(collectReports());
const positions = new Set(nodes.map(formatPosition));
const evaluatedPositions = new Set(nodes.filter(({ values }) => values).map(formatPosition));
for (const position of positions) {
  if (!evaluatedPositions.has(position)) console.error(`Never evaluated: ${position}`);
}
console.log(`${evaluatedPositions.size} of ${positions.size} rule expressions were evaluated`);
if (positions.size === 0 || evaluatedPositions.size < positions.size) process.exitCode = 1;
