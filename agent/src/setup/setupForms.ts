import {
  BOOTH_NAME_MAX_LENGTH,
  boothNameSchema,
  PAIRING_CODE_LENGTH,
  pairingCodeSchema,
  PIN_MAX_LENGTH,
  PIN_MIN_LENGTH,
  pinSchema,
} from '@boothline/domain';
import { z } from 'zod';

import { getErrorMessage, OperatorError } from '../errors';
import { parseCoordinates } from '../location/parseCoordinates';
import { printerChoiceSchema } from '../printer/printerChoice';
import { ServerError, type ServerErrorCode } from '../server/serverError';
import { serverUrlSchema } from '../server/serverUrl';
import { executablePathSchema } from '../software/executablePath';
import { outputDirectoriesSchema } from '../uploads/outputDirectoriesSchema';
import type { FormErrors } from './setupProtocol';

const MAX_ROLL_CAPACITY = 5000;

export const pairFormSchema = z.object({
  serverUrl: serverUrlSchema,
  code: pairingCodeSchema,
  name: boothNameSchema,
  softwarePath: executablePathSchema,
});

export const unlockFormSchema = z.object({ pin: pinSchema });

export const settingsFormSchema = z.object({
  softwarePath: executablePathSchema,
  isAutostartEnabled: z.boolean(),
});

export const printerFormSchema = printerChoiceSchema.extend({
  printerName: z
    .string()
    .default('')
    .transform((name) => name || null),
});

const CAPACITY_TEXT = `Enter the number of prints on a full roll, from 1 to ${MAX_ROLL_CAPACITY}.`;
const REMAINING_TEXT = 'Enter a number no higher than a full roll, or leave this empty.';

export const rollFormSchema = z
  .object({
    capacity: z
      .string()
      .trim()
      .regex(/^\d+$/, CAPACITY_TEXT)
      .transform(Number)
      .pipe(z.number().min(1, CAPACITY_TEXT).max(MAX_ROLL_CAPACITY, CAPACITY_TEXT)),
    remainingPrints: z.string().trim().regex(/^\d*$/, REMAINING_TEXT),
  })
  .transform(({ capacity, remainingPrints }) => ({
    capacity,
    remainingPrints: remainingPrints === '' ? capacity : Number(remainingPrints),
  }))
  .refine(({ capacity, remainingPrints }) => remainingPrints <= capacity, {
    path: ['remainingPrints'],
    message: REMAINING_TEXT,
  });

export const photosFormSchema = z.object({ outputDirectories: outputDirectoriesSchema });

export const locationFormSchema = z.object({
  coordinates: z.string().transform((text, context) => {
    try {
      return parseCoordinates(text);
    } catch (error) {
      context.addIssue({ code: 'custom', message: getErrorMessage(error) });
      return z.NEVER;
    }
  }),
});

/** For the fields whose schemas come from the domain and carry no operator's text. */
const INVALID_FIELD_TEXTS: FormErrors = {
  code: `Enter the ${PAIRING_CODE_LENGTH} characters shown in the app. Codes never contain 0, O, 1, I or L.`,
  name: `Enter a name of up to ${BOOTH_NAME_MAX_LENGTH} characters.`,
  pin: `Enter the ${PIN_MIN_LENGTH} to ${PIN_MAX_LENGTH} digits of the staff PIN.`,
};

const NOT_BOOTHLINE_ERRORS = {
  serverUrl: 'No Boothline server answered there. Check the address, or sign in to the Wi-Fi.',
};

const SERVER_ERRORS: Partial<Record<ServerErrorCode, FormErrors>> = {
  pairingCodeNotFound: { code: 'That code is not right. Check it against the app.' },
  pairingCodeUsed: { code: 'That code has already been used. Get a new one in the app.' },
  pairingCodeExpired: { code: 'That code has expired. Get a new one in the app.' },
  rateLimited: { code: 'Too many tries. Wait a few minutes, then try again.' },
  boothLimitReached: { form: 'Your account has no room for another booth. Delete one in the app.' },
  unreachable: {
    serverUrl: "Can't reach the server. Check the address and this PC's internet connection.",
  },
  unexpectedResponse: NOT_BOOTHLINE_ERRORS,
  routeNotFound: NOT_BOOTHLINE_ERRORS,
};

/** Words a refusal for the operator. Returns null for an unexpected error. */
export function getFormErrors(error: unknown): FormErrors | null {
  if (error instanceof z.ZodError) {
    const entries = error.issues.map(({ path, message }) => {
      const fieldName = String(path[0] ?? 'form');
      return [fieldName, INVALID_FIELD_TEXTS[fieldName] ?? message];
    });
    return Object.fromEntries(entries);
  }
  if (error instanceof ServerError) {
    return SERVER_ERRORS[error.code] ?? { form: 'The server had a problem. Try again shortly.' };
  }
  return error instanceof OperatorError ? { form: error.message } : null;
}
