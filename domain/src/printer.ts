import { z } from 'zod';

import { printerErrorCodeSchema } from './printerErrors';
import { createLineSchema } from './text';

export const DEFAULT_COUNTER_LABEL = 'Prints';
export const COUNTER_LABEL_MAX_LENGTH = 24;

export const counterLabelSchema = createLineSchema(COUNTER_LABEL_MAX_LENGTH);

const percentageSchema = z.int().min(0).max(100);
const printCountSchema = z.int().min(0).max(100_000_000);

/** The `printer` object of a heartbeat. A level or count that the booth cannot read is null. */
export const printerReportSchema = z.object({
  brand: z.enum(['DNP', 'Citizen', 'other']),
  model: z.string().max(100),
  paperPct: percentageSchema.nullable(),
  ribbonPct: percentageSchema.nullable(),
  remainingPrints: printCountSchema.nullable(),
  totalPrints: printCountSchema.nullable(),
  /** What is wrong, in an operator's words. */
  error: z.string().min(1).max(200).nullable().default(null),
  /** Selects the advice for `error`. A code that this version does not know is dropped. */
  errorCode: printerErrorCodeSchema.optional().catch(undefined),
  /** Tells a swapped printer from a reset count. */
  serialNumber: z.string().min(1).max(100).optional(),
  /** The levels are counted prints against a roll's capacity, not the printer's own figures. */
  isEstimated: z.boolean().optional(),
  /** The printer could not be read, so a null `error` does not mean that an error has cleared. */
  isUnreadable: z.boolean().optional(),
});
export type PrinterReport = z.infer<typeof printerReportSchema>;

/** `organizations/{orgId}/printerStatuses/{boothId}` */
export interface PrinterStatus<Time = number> extends PrinterReport {
  boothId: string;
  updatedAt: Time;
}

export function getCounterValue(totalPrints: number, counterBaseline: number): number {
  return Math.max(0, totalPrints - counterBaseline);
}

/** Returns the singular of the default label for a `value` of 1. A custom label stays as typed. */
export function getCounterLabel(counterLabel: string, value: number | null): string {
  return counterLabel === DEFAULT_COUNTER_LABEL && value === 1 ? 'Print' : counterLabel;
}

export type LevelSeverity = 'critical' | 'low' | 'normal';

export function getLevelSeverity(levelPct: number, thresholdPct: number): LevelSeverity {
  if (levelPct <= thresholdPct) return 'critical';
  return levelPct <= 2 * thresholdPct ? 'low' : 'normal';
}
