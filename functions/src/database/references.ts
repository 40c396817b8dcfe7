import {
  type AlertPrefs,
  getAlertPrefsPath,
  getOrganizationPath,
  getUserPath,
  type Organization,
  type User,
} from '@boothline/domain';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  Query,
  Timestamp,
} from 'firebase-admin/firestore';

import type {
  OrganizationDocuments,
  PushToken,
  ServerDocuments,
  StoredAlert,
  StoredCommand,
} from './documents';

// The second type argument makes `update` check its fields too.
export type Reference<T extends DocumentData> = DocumentReference<T, T>;
export type Collection<T extends DocumentData> = CollectionReference<T, T>;

export function getUserRef(firestore: Firestore, userId: string): Reference<User> {
  return firestore.doc(getUserPath(userId)) as Reference<User>;
}

export function getAlertPrefsRef(
  firestore: Firestore,
  userId: string,
): Reference<Partial<AlertPrefs>> {
  return firestore.doc(getAlertPrefsPath(userId));
}

export function getPushTokens(firestore: Firestore, userId: string): Collection<PushToken> {
  return getUserRef(firestore, userId).collection('pushTokens') as Collection<PushToken>;
}

export function getOrganizationRef(
  firestore: Firestore,
  orgId: string,
): Reference<Organization<Timestamp>> {
  return firestore.doc(getOrganizationPath(orgId)) as Reference<Organization<Timestamp>>;
}

export function getServerCollection<Name extends keyof ServerDocuments>(
  firestore: Firestore,
  name: Name,
): Collection<ServerDocuments[Name]> {
  return firestore.collection(name) as Collection<ServerDocuments[Name]>;
}

export function getCollection<Name extends keyof OrganizationDocuments>(
  firestore: Firestore,
  orgId: string,
  name: Name,
): Collection<OrganizationDocuments[Name]> {
  const collection = getOrganizationRef(firestore, orgId).collection(name);
  return collection as Collection<OrganizationDocuments[Name]>;
}

/** Queries the collection `name` of every organization. */
export function getCollectionGroup<Name extends keyof OrganizationDocuments>(
  firestore: Firestore,
  name: Name,
): Query<OrganizationDocuments[Name], OrganizationDocuments[Name]> {
  const query: Query = firestore.collectionGroup(name);
  return query as Query<OrganizationDocuments[Name], OrganizationDocuments[Name]>;
}

export type CommandQuery = Query<StoredCommand, StoredCommand>;

/** Queries an organization's `pending` and `acked` commands, oldest first. */
export function getUnfinishedCommands(firestore: Firestore, orgId: string): CommandQuery {
  return getCollection(firestore, orgId, 'commands')
    .where('status', 'in', ['pending', 'acked'])
    .orderBy('createdAt');
}

export interface BoothKey {
  orgId: string;
  boothId: string;
}

/** The documents, commands and alerts of one booth. */
export interface BoothRefs {
  booth: Reference<OrganizationDocuments['booths']>;
  secrets: Reference<OrganizationDocuments['boothSecrets']>;
  printerStatus: Reference<OrganizationDocuments['printerStatuses']>;
  commands: CommandQuery;
  unfinishedCommands: CommandQuery;
  alerts: Query<StoredAlert, StoredAlert>;
  openAlerts: Query<StoredAlert, StoredAlert>;
}

export function getBoothRefs(firestore: Firestore, { orgId, boothId }: BoothKey): BoothRefs {
  const alerts = getCollection(firestore, orgId, 'alerts').where('boothId', '==', boothId);
  return {
    booth: getCollection(firestore, orgId, 'booths').doc(boothId),
    secrets: getCollection(firestore, orgId, 'boothSecrets').doc(boothId),
    printerStatus: getCollection(firestore, orgId, 'printerStatuses').doc(boothId),
    commands: getCollection(firestore, orgId, 'commands').where('boothId', '==', boothId),
    unfinishedCommands: getUnfinishedCommands(firestore, orgId).where('boothId', '==', boothId),
    alerts,
    openAlerts: alerts.where('clearedAt', '==', null),
  };
}
