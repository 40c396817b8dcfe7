import { getCounterValue } from '@boothline/domain';
import { expect, vi } from 'vitest';

import { test } from '../../../dev/testing/serverTest';

const UNREADABLE = {
  brand: 'other',
  model: '',
  paperPct: null,
  totalPrints: null,
  isUnreadable: true,
};

async function readCounter(agent) {
  const [booth, printerStatus] = await Promise.all([
    agent.getBooth(),
    agent.printerStatusRef.get(),
  ]);
  return getCounterValue(printerStatus.get('totalPrints'), booth.counterBaseline);
}

test('drops an optional field that a report no longer has', async ({ agent }) => {
  await agent.reportPrinter({ isEstimated: true }, {});

  expect((await agent.printerStatusRef.get()).data()).not.toHaveProperty('isEstimated');
});

test('accepts an errorCode that it does not know', async ({ agent }) => {
  await agent.reportPrinter({ error: 'Cutter stuck', errorCode: 'cutterStuck' });

  expect((await agent.printerStatusRef.get()).get('error')).toBe('Cutter stuck');
});

test.for(['A', undefined])(
  'keeps printer %s through an unreadable report',
  async (serialNumber, { agent }) => {
    await agent.reportPrinter({ serialNumber }, UNREADABLE);

    const status = await agent.printerStatusRef.get();
    expect(status.data()).toMatchObject({
      brand: 'DNP',
      model: 'DS620',
      totalPrints: 500,
      paperPct: null,
      isUnreadable: true,
    });
    expect(status.get('serialNumber')).toBe(serialNumber);
  },
);

test.for([
  ['a swap', { serialNumber: 'B', totalPrints: 9000 }],
  ['a lower count', { serialNumber: 'A', totalPrints: 20 }],
] as const)('the counter continues after %s', async ([, report], { agent }) => {
  await agent.reportPrinter({ serialNumber: 'A' }, UNREADABLE, report);
  await agent.reportPrinter({ ...report, totalPrints: report.totalPrints + 12 });

  expect(await readCounter(agent)).toBe(512);
});

test('a Reset between the read and the commit of a swap is kept', async ({ agent, host }) => {
  await agent.reportPrinter({ serialNumber: 'A' });
  vi.spyOn(host.firestore, 'getAll').mockImplementationOnce(async (...refs) => {
    const snapshots = await host.firestore.getAll(...refs);
    await agent.boothRef.update({ counterBaseline: 500 });
    return snapshots;
  });

  await agent.reportPrinter({ serialNumber: 'B', totalPrints: 9000 });

  expect(await readCounter(agent)).toBe(0);
});
