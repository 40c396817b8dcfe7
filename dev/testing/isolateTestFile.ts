// Gives each test file in a shared Vitest worker new instances of the repository's modules and
// unmodified globals. Packages in node_modules stay loaded.
import '../backend/muteDebugLog';

import { afterAll, vi } from 'vitest';

vi.resetModules();

afterAll(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});
