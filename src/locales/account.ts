import {
  type AccountErrorCode,
  DEFAULT_ORGANIZATION_NAME,
  DELETION_CONFIRMATION,
  MAX_PASSKEYS_PER_USER,
  MAX_TEAM_SIZE,
  ORGANIZATION_NAME_MAX_LENGTH,
  type Role,
} from '@boothline/domain';

import type { PasskeyDeviceErrorCode } from '../services/passkeys/passkeyDevice';

export const accountErrorStrings = {
  alreadyMember: 'This person is already on your team.',
  alreadyInvited: 'You’ve already invited this address. Tap it below to resend.',
  teamFull: `A team can have ${MAX_TEAM_SIZE} people. Remove someone or cancel an invitation first.`,
  inviteeHasFleet: 'This address already runs another fleet. Ask them for a different one.',
  inviteeOnOtherTeam: 'This address is on another company’s team. Ask them for a different one.',
  cannotJoin: 'Your account already has a fleet or a team. Ask to be invited at another address.',
  invitationNotFound: 'This invitation is no longer open.',
  memberNotFound: 'This person has already left the team.',
  passkeysUnavailable: 'Passkeys aren’t available here. Use an emailed code.',
  passkeyInvalid: 'We couldn’t verify that passkey. Try again.',
  passkeyNotFound: 'That passkey has been removed from your account.',
  passkeyLimitReached: `You can have ${MAX_PASSKEYS_PER_USER} passkeys. Remove one first.`,
  deletionPending: 'This account is being deleted. You can start a new one in a few minutes.',
  passkeyMissing:
    'This phone has no Boothline passkey. Sign in with a code, then add one in Account.',
  passkeyDuplicate: 'This phone already has a passkey for your account.',
  passkeyFailed: 'Your phone couldn’t do that. Check that it has a screen lock, and try again.',
} satisfies Record<AccountErrorCode | PasskeyDeviceErrorCode, string>;

export const accountStrings = {
  account: {
    title: 'Account',
    roles: { owner: 'Owner', staff: 'Staff' } satisfies Record<Role, string>,
    companyGroup: 'Company',
    personalGroup: 'You',
    companyName: 'Company name',
    companyNameInvalid: `Enter a name of up to ${ORGANIZATION_NAME_MAX_LENGTH} characters.`,
    companyNameHint: 'Your team sees this name. It’s also on invitations and shared albums.',
    staffAccess: 'Your access',
    staffAccessDetail:
      'You can see the fleet and send commands, messages and templates. The owner manages the rest.',
    version: (version: string): string => `Boothline ${version}`,
    signOut: 'Sign out',
    signOutTitle: 'Sign out of Boothline?',
    signOutMessage:
      'Your booths keep running. This phone stops getting alerts until you sign back in.',
  },

  team: {
    title: 'Team',
    size: (count: number): string => (count === 1 ? 'Just you' : `${count} people`),
    nameCompany: 'Name your company first',
    nameCompanyDetail: `Until you do, invitations come from “${DEFAULT_ORGANIZATION_NAME}”`,
    inviteTitle: 'Invite staff',
    inviteHint:
      'Staff see your fleet, get alerts and send commands. They can’t change settings or buy anything.',
    emailLabel: 'Their email',
    emailPlaceholder: 'name@example.com',
    emailInvalid: 'Enter an email address like name@example.com.',
    invite: 'Send invitation',
    members: (count: number): string => `Members · ${count}`,
    you: 'Owner (you)',
    invitations: (count: number): string => `Invited · ${count}`,
    sentAt: (age: string): string => `Sent ${age}`,
    expired: 'Expired, not accepted',
    invitationPending: (date: string): string =>
      `They haven’t joined yet. The invitation is open until ${date}.`,
    invitationExpired: 'This invitation has expired. Resend it to give them another week.',
    resend: 'Resend invitation',
    cancelInvitation: 'Cancel invitation',
    sent: (email: string): string => `Invitation sent to ${email}`,
    cancelled: (email: string): string => `Invitation to ${email} cancelled`,
    remove: 'Remove from team',
    removeTitle: (email: string): string => `Remove ${email}?`,
    removeMessage:
      'They’re signed out at once and stop getting alerts. You can invite them again later.',
    renewLinks: 'Renew album links',
    renewLinksDetail:
      'They could see your album links. Renewing stops the old ones, so customers will need the new ones.',
    renewFailed: 'They’ve been removed, but the album links haven’t been renewed yet.',
    removed: (email: string): string => `${email} removed`,
    removedAndRenewed: (email: string): string => `${email} removed, and album links renewed`,
  },

  join: {
    title: 'You’re invited',
    subtitle: (email: string): string => `Signed in as ${email}`,
    invitedBy: (email: string): string => `Invited by ${email}`,
    explanation: 'As staff you’ll see their booths and events, get alerts and send commands.',
    replacesCompany: 'Joining replaces your own company, which is still empty.',
    accept: 'Join team',
    decline: 'Decline',
    later: 'Not now',
    noTeamTitle: 'You’re not on a team',
    noTeamMessage: 'Ask a company’s owner to invite this address, or set up a fleet of your own.',
    createCompany: 'Start my own company',
    checkAgain: 'Check for invitations',
  },

  departure: {
    removedTitle: (company: string): string => `You were removed from ${company}`,
    removedMessage: 'Its data is no longer on this phone.',
    organizationDeletedTitle: (company: string): string => `${company} has closed its account`,
    organizationDeletedMessage: 'Your staff account is being deleted with it.',
    deletionRequestedTitle: 'Your account is being deleted',
    deletionRequestedMessage: 'There’s nothing more you need to do.',
    unknownTitle: 'You were signed out',
    unknownMessage: 'Your account or your access to the team has ended.',
  },

  passkeys: {
    title: 'Passkeys',
    or: 'or',
    signIn: 'Use a passkey',
    emptyTitle: 'Sign in without a code',
    emptyMessage:
      'A passkey signs you in with your face, fingerprint or screen lock. Emailed codes keep working.',
    add: 'Add a passkey',
    added: 'Passkey added',
    removed: 'Passkey removed',
    listTitle: 'Your passkeys',
    unsupported: 'You can’t add a passkey on this phone.',
    defaultName: 'Phone',
    addedOn: (date: string): string => `Added ${date}`,
    lastUsed: (age: string): string => `Last used ${age}`,
    neverUsed: 'Not used yet',
    remove: 'Remove passkey',
    removeTitle: (name: string): string => `Remove the passkey from ${name}?`,
    removeMessage:
      'It will no longer sign you in. You can also delete it from your phone’s password manager.',
  },

  deletion: {
    title: 'Delete account',
    ownerHeading: (company: string): string => `Delete ${company} and all its data?`,
    personalHeading: 'Delete your account?',
    warning: 'This can’t be undone.',
    ownerItems: {
      booths: {
        title: 'Booths disconnect at once',
        detail:
          'Their settings, history and stats are deleted. Photos on the booth PCs stay there.',
      },
      albums: {
        title: 'Album links stop at once',
        detail:
          'Every event, photo and guestbook clip is deleted. Download what you want to keep first.',
      },
      templates: {
        title: 'Templates are deleted',
        detail: 'Your own and those you bought. Deleting doesn’t refund a purchase.',
      },
      team: {
        title: 'Everyone is signed out',
        detail:
          'Your account and your staff’s accounts are deleted, with their passkeys and chats.',
      },
    },
    personalItem: {
      title: 'Your details are erased',
      detail: 'Your email address, passkeys, alert settings and chats. You’re signed out at once.',
    },
    staffItem: (company: string): { title: string; detail: string } => ({
      title: 'The company’s data stays',
      detail: `You leave ${company}. Its booths, events and albums aren’t affected.`,
    }),
    timing: 'Deletion usually finishes within minutes, and always within 30 days.',
    confirmationLabel: `Type ${DELETION_CONFIRMATION} to confirm`,
    confirmOwner: 'Delete everything',
    confirmPersonal: 'Delete my account',
  },
};
