import type { Logger } from '@boothline/agent';

export const silentLogger: Logger = { info: () => undefined, error: () => undefined };
