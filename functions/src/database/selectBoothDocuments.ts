import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { groupBy } from '../groupBy';

type BoothDocument = Pick<DocumentSnapshot, 'get'>;

const indexes = new WeakMap<BoothDocument[], Map<string, BoothDocument[]>>();

const getBoothId = (document: BoothDocument): string => document.get('boothId');

/**
 * Returns the documents with `boothId`, in order. Every waiting poll selects from the same result
 * of a listener, so `documents` is indexed once and must not change afterwards.
 */
export function selectBoothDocuments<Document extends BoothDocument>(
  documents: Document[],
  boothId: string,
): Document[] {
  let index = indexes.get(documents);
  if (!index) {
    index = new Map(groupBy(documents, getBoothId).map((group) => [getBoothId(group[0]), group]));
    indexes.set(documents, index);
  }
  return (index.get(boothId) ?? []) as Document[];
}
