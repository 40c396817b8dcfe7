import { DAY_MS } from './time';

/** Counts the owner, the staff and the invitations that have not expired. */
export const MAX_TEAM_SIZE = 25;
export const INVITATION_TTL_MS = 7 * DAY_MS;

/** An invitation as the owner who sent it sees it. Times are epoch milliseconds. */
export interface SentInvitation {
  id: string;
  email: string;
  sentAt: number;
  expiresAt: number;
}

/** An invitation as its recipient sees it. */
export interface ReceivedInvitation {
  id: string;
  organizationName: string;
  ownerEmail: string;
}

export interface Team {
  memberEmails: string[];
  invitations: Pick<SentInvitation, 'email' | 'expiresAt'>[];
}

export function isInvitationExpired({ expiresAt }: { expiresAt: number }, now: number): boolean {
  return now >= expiresAt;
}

function listPendingEmails({ invitations }: Team, now: number): string[] {
  return invitations
    .filter((invitation) => !isInvitationExpired(invitation, now))
    .map(({ email }) => email);
}

export function getTeamSize(team: Team, now: number): number {
  return team.memberEmails.length + listPendingEmails(team, now).length;
}

/** Returns why `email` cannot be invited to `team`, or null if it can. */
export function getInvitationRefusal(
  team: Team,
  email: string,
  now: number,
): 'alreadyMember' | 'alreadyInvited' | 'teamFull' | null {
  if (team.memberEmails.includes(email)) return 'alreadyMember';
  if (listPendingEmails(team, now).includes(email)) return 'alreadyInvited';
  return getTeamSize(team, now) >= MAX_TEAM_SIZE ? 'teamFull' : null;
}
