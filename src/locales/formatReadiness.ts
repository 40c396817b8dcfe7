import type {
  Booth,
  BoothReadiness,
  Event,
  PrinterReport,
  ReadinessCheck,
} from '@boothline/domain';

import { strings } from './en';
import { formatCount } from './format';

const GIGABYTE = 1000 ** 3;

interface CheckFacts {
  event: Event;
  booth: Booth;
  printer: PrinterReport | null;
  readiness: BoothReadiness;
}

/** Returns the line that states the result of `check`, with its figures. */
export function formatCheck(check: ReadinessCheck, facts: CheckFacts): string {
  const { event, booth, printer, readiness } = facts;
  const text = strings.readiness;
  const result = readiness.results[check];
  if (check === 'prints' && readiness.expectedPrintCount === undefined)
    return text.unloadedRate.line;
  if (result === 'unknown') return text.unknownLines[check];

  switch (check) {
    case 'schedule':
      return text.schedule[result];
    case 'template': {
      if (event.templateId !== null) return text.template[result];
      const currentName = booth.templates?.current?.name;
      return currentName === undefined ? text.template.none : text.template.kept(currentName);
    }
    case 'printer':
      return printer?.error ?? text.printerHealthy;
    case 'prints': {
      const remainingPrints = printer?.remainingPrints ?? 0;
      const { expectedPrintCount = 0 } = readiness;
      const isShort = remainingPrints < expectedPrintCount;
      const line = text.prints(formatCount(remainingPrints), formatCount(expectedPrintCount));
      return result === 'passed' && isShort ? `${line}. ${text.spareRoll}` : line;
    }
    case 'disk':
      return text.disk[result](formatCount(Math.floor((booth.freeDiskBytes ?? 0) / GIGABYTE)));
    case 'uploads':
      return result === 'passed'
        ? text.noUploads
        : strings.uploads.waiting(booth.uploads?.waitingCount ?? 0);
  }
}
