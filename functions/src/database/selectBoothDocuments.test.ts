import { expect, test, vi } from 'vitest';

import { selectBoothDocuments } from './selectBoothDocuments';

const createDocument = (boothId: string) => ({ get: vi.fn(() => boothId) });

test("returns a booth's documents in order, and none for another booth", () => {
  const documents = ['first', 'second', 'first'].map(createDocument);
  expect(selectBoothDocuments(documents, 'first')).toEqual([documents[0], documents[2]]);
  expect(selectBoothDocuments(documents, 'third')).toEqual([]);
});

test('does not read a document again for each booth', () => {
  const boothIds = Array.from({ length: 100 }, (_, index) => `booth${index}`);
  const documents = boothIds.map(createDocument);
  for (const boothId of boothIds) selectBoothDocuments(documents, boothId);
  expect(documents[0].get.mock.calls.length).toBeLessThanOrEqual(2);
});
