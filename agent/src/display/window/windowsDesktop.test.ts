import { expect, test } from 'vitest';

import { createWindowsDesktop } from './windowsDesktop';

test("prefers Edge's usual location", () => {
  const { browserPrograms } = createWindowsDesktop({
    'ProgramFiles(x86)': String.raw`C:\Program Files (x86)`,
    ProgramFiles: String.raw`C:\Program Files`,
  });
  expect(browserPrograms[0]).toBe(
    String.raw`C:\Program Files (x86)\Microsoft\Edge\Application\msedge.exe`,
  );
});
