import { expect, test } from 'vitest';

import { createReport } from '../printer/printerReports';
import { createConfiguredBooth } from '../testing/configuredBooth';
import { advanceTime } from '../testing/testBooth';

async function createCountingBooth() {
  const booth = await createConfiguredBooth({ counterBaseline: 500, counterLabel: 'Photos' });
  async function setPrinter(serialNumber: string, totalPrints: number | null) {
    booth.printerSource.setReport({
      ...createReport({ model: 'DS620' }),
      serialNumber,
      totalPrints,
    });
    await advanceTime();
  }
  await setPrinter('A', 512);
  return Object.assign(booth, { setPrinter, getValue: () => booth.getContent().counter?.value });
}

test("shows the prints since the baseline, with the config's label", async () => {
  const { getContent } = await createCountingBooth();
  expect(getContent().counter).toEqual({ value: 12, label: 'Photos' });
});

test('uses the singular of the default label for one print', async () => {
  const { changeConfig, setPrinter, getContent } = await createCountingBooth();
  await changeConfig({ counterLabel: 'Prints' });
  await setPrinter('A', 513);
  await changeConfig({ counterBaseline: 512 });
  expect(getContent().counter).toEqual({ value: 1, label: 'Print' });
});

test('is hidden while counterVisible is false', async () => {
  const { changeConfig, getContent } = await createCountingBooth();
  await changeConfig({ counterVisible: false });
  expect(getContent().counter).toBeNull();
});

test('is hidden without a printer', async () => {
  const { getContent } = await createConfiguredBooth();
  expect(getContent().counter).toBeNull();
});

test('follows a reset', async () => {
  const { changeConfig, getValue } = await createCountingBooth();
  await changeConfig({ counterBaseline: 512 });
  expect(getValue()).toBe(0);
});

test('keeps its value while the count is unreadable', async () => {
  const { setPrinter, getValue } = await createCountingBooth();
  await setPrinter('A', null);
  expect(getValue()).toBe(12);
});

test('continues across a printer swap and a reboot with no network', async () => {
  const { server, setPrinter, rebootOffline, getValue } = await createCountingBooth();
  server.disconnect();
  await setPrinter('B', 9000);
  await rebootOffline();
  await setPrinter('B', 9003);
  expect(getValue()).toBe(15);
});

test('takes no baseline from a server that has not heard of a swap', async () => {
  const { server, setPrinter, changeConfig, getValue } = await createCountingBooth();
  server.failures.sendHeartbeat = 'unreachable';
  await setPrinter('B', 9000);
  await changeConfig({});
  expect(getValue()).toBe(12);
});
