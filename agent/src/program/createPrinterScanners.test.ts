import { expect, test, vi } from 'vitest';

import { createPrinterScanners } from './createPrinterScanners';

test('has only the named status file without discovery', () => {
  const getPrinting = vi.fn();
  const options = { shouldDiscover: false, statusFilePath: '/printer_status.txt' };
  expect(createPrinterScanners(options, { getPrinting })).toEqual({
    statusFile: expect.anything(),
  });
  expect(getPrinting).not.toHaveBeenCalled();
});
