import type { PrinterReport } from '@boothline/domain';

import type { SourceId } from '../../printer/printerChoice';
import type { PrinterOverview } from '../../printer/printerMonitor';
import type { FoundPrinter, PrinterScan } from '../../printer/printerScanner';
import { getElement, renderBadge, setText, setVisible, type Badge } from './dom';

const SOURCE_NAMES: Record<SourceId, string> = {
  statusFile: 'Hot Folder Print',
  cups: 'CUPS',
  spooler: 'the Windows print queue',
  usb: 'USB',
};

function describeLevel({ remainingPrints, paperPct, isEstimated }: PrinterReport): string {
  if (remainingPrints === null) return paperPct === null ? '' : `${paperPct}% left`;
  const count = `${remainingPrints.toLocaleString('en')} ${remainingPrints === 1 ? 'print' : 'prints'}`;
  return `${isEstimated ? 'About ' : ''}${count} left`;
}

function describePrinter({ name, report, notice }: FoundPrinter): string {
  const condition = [report.error, describeLevel(report)].filter(Boolean).join(' · ');
  return `${name}: ${condition || notice || 'Ready'}`;
}

function describeScan(scan: PrinterScan | null): string {
  if (!scan) return 'Looking…';
  return scan.problem ?? (scan.printers.map(describePrinter).join('\n') || 'No printer found.');
}

function getBadge(report: PrinterReport | null): Badge {
  if (!report) return ['Not found', 'neutral'];
  if (report.isUnreadable) return ['No reading', 'neutral'];
  if (report.model === '') return ['Counting prints only', 'neutral'];
  if (report.error) return ['Needs attention', 'warning'];
  return report.isEstimated ? ['Estimated', 'primary'] : ['Live', 'success'];
}

function renderSummary({ report, errorText }: PrinterOverview): void {
  renderBadge('printer-state', getBadge(report));
  setVisible('printer-missing', !report);
  setVisible('printer-summary', report !== null);
  setVisible('printer-fault', errorText !== null);
  setText('printer-fault-title', errorText?.title ?? '');
  setText('printer-fault-advice', errorText?.advice ?? '');
  if (!report) return;

  const { model, paperPct, totalPrints, isEstimated = false } = report;
  const total = totalPrints === null ? '' : `${totalPrints.toLocaleString('en')} printed`;
  setText('printer-level', describeLevel(report) || 'Level unknown');
  setText('printer-percentage', paperPct === null ? '—' : `${paperPct}%`);
  setText('printer-details', [model, total].filter(Boolean).join(' · '));
  const bar = getElement<HTMLProgressElement>('printer-bar');
  bar.value = paperPct ?? 0;
  bar.classList.toggle('estimated', isEstimated);
}

function getCheckedSourceId(): string | undefined {
  return document.querySelector<HTMLInputElement>('[name=sourceId]:checked')?.value;
}

/** Lists the printers of the checked source, if there is a choice among them. */
function renderPrinterNames({ sources, choice }: PrinterOverview): void {
  const sourceId = getCheckedSourceId();
  const names =
    sources.find(({ id }) => id === sourceId)?.scan?.printers.map(({ name }) => name) ?? [];
  setVisible('printer-name-field', names.length > 1);

  const select = getElement<HTMLSelectElement>('printer-name');
  const optionsKey = JSON.stringify(names);
  if (select.dataset.optionsKey === optionsKey) return;
  select.dataset.optionsKey = optionsKey;
  select.replaceChildren(
    new Option('Choose automatically', ''),
    ...names.map((name) => new Option(name, name, false, name === choice.printerName)),
  );
}

export function renderPrinter(overview: PrinterOverview): void {
  const { sources, activeSourceId, choice } = overview;
  renderSummary(overview);
  for (const { id, scan } of sources) {
    setVisible(`${id}-source`, true);
    setText(`${id}-finding`, id === 'usb' && activeSourceId !== id ? '' : describeScan(scan));
  }
  const isInUse = choice.sourceId === 'automatic' && activeSourceId;
  setText('automatic-finding', isInUse ? `Using ${SOURCE_NAMES[activeSourceId]}.` : '');
  renderPrinterNames(overview);
  setVisible('roll-form', activeSourceId === 'spooler');
}
