export type OrganizationCollection = 'members' | 'booths' | 'printerStatuses' | 'commands';

export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

export function getOrganizationPath(orgId: string): string {
  return `organizations/${orgId}`;
}

export function getCollectionPath(orgId: string, collection: OrganizationCollection): string {
  return `${getOrganizationPath(orgId)}/${collection}`;
}
