import type { RefusalReason } from '@boothline/domain';

/** The content of an uploaded file is unacceptable, so a retry cannot succeed. */
export class RefusalError extends Error {
  constructor(
    readonly reason: RefusalReason,
    options?: ErrorOptions,
  ) {
    super(`The file is refused with reason ${reason}`, options);
  }
}
