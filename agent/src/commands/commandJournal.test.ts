import fc from 'fast-check';
import { expect, test } from 'vitest';

import { silentLogger } from '../../../dev/booths/silentLogger';
import { openStore } from '../storage/store';
import { FakeStorage } from '../testing/fakeStorage';
import { COMMAND_STORE, CommandJournal, REPORTED_RECORD_MAX_COUNT } from './commandJournal';

test('keeps every unreported record and only the latest reported ones', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.boolean(), { maxLength: 200, size: 'max' }), async (flags) => {
      const store = await openStore(COMMAND_STORE, {
        storage: new FakeStorage(),
        logger: silentLogger,
      });
      const journal = new CommandJournal(store);
      const records = flags.map((isReported, index) => ({
        id: `c${index}`,
        type: 'start',
        bootId: 'boot1',
        result: null,
        isReported,
      }));
      for (const record of records) await journal.saveRecord(record, { isDurable: false });

      const reportedRecords = records.filter(({ isReported }) => isReported);
      expect(journal.getUnreportedRecords()).toEqual(
        records.filter(({ isReported }) => !isReported),
      );
      expect(reportedRecords.filter(({ id }) => journal.findRecord(id))).toEqual(
        reportedRecords.slice(-REPORTED_RECORD_MAX_COUNT),
      );
    }),
    { numRuns: 25 },
  ));
