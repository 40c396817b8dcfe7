import type { PrinterReport } from '@boothline/domain';

interface PrinterModel {
  brand: PrinterReport['brand'];
  /** Matches the model in a status file and in the name of a driver. */
  pattern: RegExp;
  /** Prints per roll, by media size with the shorter side first. */
  capacities: Record<string, number>;
}

const DS_CAPACITIES = { '4x6': 400, '5x7': 230, '6x8': 200 };
const RX_CAPACITIES = { '4x6': 700, '5x7': 350, '6x8': 350 };
const QW_CAPACITIES = { '4x6': 150, '4x8': 110 };

const PRINTER_MODELS: PrinterModel[] = [
  { brand: 'DNP', pattern: /\bDS(40|620A?)\b/i, capacities: DS_CAPACITIES },
  { brand: 'DNP', pattern: /\b(DS)?RX1(HS)?\b/i, capacities: RX_CAPACITIES },
  { brand: 'DNP', pattern: /\bQW410\b/i, capacities: QW_CAPACITIES },
  { brand: 'Citizen', pattern: /\bCX-?02\b/i, capacities: DS_CAPACITIES },
  { brand: 'Citizen', pattern: /\bCY-?02\b/i, capacities: RX_CAPACITIES },
  { brand: 'Citizen', pattern: /\bCZ-?01\b/i, capacities: QW_CAPACITIES },
  { brand: 'DNP', pattern: /\b(DNP|Dai Nippon)\b/i, capacities: {} },
  { brand: 'Citizen', pattern: /\bCitizen\b/i, capacities: {} },
];

function findModel(modelName: string): PrinterModel | undefined {
  return PRINTER_MODELS.find(({ pattern }) => pattern.test(modelName));
}

export function getPrinterBrand(modelName: string): PrinterReport['brand'] {
  return findModel(modelName)?.brand ?? 'other';
}

/** Returns the prints on a full roll, or null for an unknown `modelName` or `mediaName`. */
export function getRollCapacity(modelName: string, mediaName: string): number | null {
  const sides = /([\d.]+) *x *([\d.]+)/i.exec(mediaName)?.slice(1).map(Number) ?? [];
  const mediaSize = sides.sort((left, right) => left - right).join('x');
  return findModel(modelName)?.capacities[mediaSize] ?? null;
}
