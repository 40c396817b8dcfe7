import { z } from 'zod';

export const MAX_PRINTED_FILE_LENGTH = 1024;

/** The name or path of a print job's photo. */
export const printedFileSchema = z.string().trim().min(1).max(MAX_PRINTED_FILE_LENGTH).optional();
