export type OrganizationCollection =
  | 'members'
  | 'booths'
  | 'printerStatuses'
  | 'commands'
  | 'alerts'
  | 'events'
  | 'messages'
  | 'templates'
  | 'templateDeliveries'
  | 'purchases'
  | 'albums'
  | 'photos'
  | 'guestbookClips'
  | 'statBuckets'
  | 'fleetStatBuckets';

export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

export function getAlertPrefsPath(userId: string): string {
  return `${getUserPath(userId)}/settings/alertPrefs`;
}

export function getOrganizationPath(orgId: string): string {
  return `organizations/${orgId}`;
}

export function getCollectionPath(orgId: string, collection: OrganizationCollection): string {
  return `${getOrganizationPath(orgId)}/${collection}`;
}
