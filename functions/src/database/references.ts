import {
  type AlertPrefs,
  type Event,
  getAlertPrefsPath,
  getOrganizationPath,
  getUserPath,
  type Organization,
  type User,
} from '@boothline/domain';
import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import type {
  OrganizationDocuments,
  PushToken,
  ServerDocuments,
  StoredAlert,
  StoredCommand,
  StoredMessage,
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
export type CommandSnapshot = QueryDocumentSnapshot<StoredCommand, StoredCommand>;
export type MessageQuery = Query<StoredMessage, StoredMessage>;
export type MessageSnapshot = QueryDocumentSnapshot<StoredMessage, StoredMessage>;

/** Queries an organization's `pending` and `acked` commands, oldest first. */
export function getUnfinishedCommands(firestore: Firestore, orgId: string): CommandQuery {
  return getCollection(firestore, orgId, 'commands')
    .where('status', 'in', ['pending', 'acked'])
    .orderBy('createdAt');
}

/** Queries an organization's `sent` messages that have not expired at `now`. */
export function getSentMessages(firestore: Firestore, orgId: string, now: number): MessageQuery {
  return getCollection(firestore, orgId, 'messages')
    .where('status', '==', 'sent')
    .where('expiresAt', '>', Timestamp.fromMillis(now));
}

export interface BoothKey {
  orgId: string;
  boothId: string;
}

/** The documents of one booth, and queries for those that refer to it. */
export interface BoothRefs {
  booth: Reference<OrganizationDocuments['booths']>;
  secrets: Reference<OrganizationDocuments['boothSecrets']>;
  printerStatus: Reference<OrganizationDocuments['printerStatuses']>;
  commands: CommandQuery;
  unfinishedCommands: CommandQuery;
  alerts: Query<StoredAlert, StoredAlert>;
  openAlerts: Query<StoredAlert, StoredAlert>;
  events: Query<Event<Timestamp>, Event<Timestamp>>;
  messages: MessageQuery;
  templateDeliveries: Query;
}

export function getBoothRefs(firestore: Firestore, { orgId, boothId }: BoothKey): BoothRefs {
  const alerts = getCollection(firestore, orgId, 'alerts').where('boothId', '==', boothId);
  const deliveries = getCollection(firestore, orgId, 'templateDeliveries');
  return {
    booth: getCollection(firestore, orgId, 'booths').doc(boothId),
    secrets: getCollection(firestore, orgId, 'boothSecrets').doc(boothId),
    printerStatus: getCollection(firestore, orgId, 'printerStatuses').doc(boothId),
    commands: getCollection(firestore, orgId, 'commands').where('boothId', '==', boothId),
    unfinishedCommands: getUnfinishedCommands(firestore, orgId).where('boothId', '==', boothId),
    alerts,
    openAlerts: alerts.where('clearedAt', '==', null),
    events: getCollection(firestore, orgId, 'events').where('boothIds', 'array-contains', boothId),
    messages: getCollection(firestore, orgId, 'messages').where('boothId', '==', boothId),
    templateDeliveries: deliveries.where('boothId', '==', boothId),
  };
}
