import type { FoundPrinter } from './printerScanner';

export function isPhotoPrinter({ report }: FoundPrinter): boolean {
  return report.brand !== 'other';
}

/**
 * Returns the printer that the booth uses. It stays with `previousName` unless that is disconnected
 * and another is not, so that a jam is reported instead of a spare's full roll.
 */
export function selectPrinter(
  printers: FoundPrinter[],
  { chosenName, previousName }: { chosenName?: string | null; previousName?: string },
): FoundPrinter | null {
  const preferences: ((printer: FoundPrinter) => boolean)[] = [
    ({ name }) => name === chosenName,
    isPhotoPrinter,
    ({ report }) => report.errorCode !== 'disconnected',
    ({ name }) => name === previousName,
    ({ report }) => report.error === null,
  ];
  let candidates = printers;
  for (const isPreferred of preferences) {
    if (candidates.some(isPreferred)) candidates = candidates.filter(isPreferred);
  }
  return candidates[0] ?? null;
}
