import { uptime } from 'node:os';

import { SECOND_MS, type Clock } from '@boothline/domain';

/** A monotonic clock that, unlike `performance.now()`, keeps counting while the PC sleeps. */
export const uptimeClock: Clock = { now: () => uptime() * SECOND_MS };
