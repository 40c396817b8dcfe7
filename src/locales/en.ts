import type { AlertType, BoothStatus, CommandType, Role } from '@boothline/domain';

import type { AppErrorCode } from '../services/appError';
import type { FleetFilter } from '../services/booths/fleetFilter';

/** Every text that the app shows, grouped by screen. */
export const strings = {
  common: {
    appName: 'Boothline',
    cancel: 'Cancel',
    close: 'Close',
    loading: 'Loading',
    retry: 'Retry',
    save: 'Save',
    saved: 'Saved',
    none: 'None',
    ownerOnly: 'Only the account owner can change this.',
    tryAgain: 'Try again',
    unknownValue: '—',
    discardTitle: 'Discard your changes?',
    discardMessage: 'They haven’t been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },

  time: {
    today: 'Today',
    yesterday: 'Yesterday',
    justNow: 'just now',
    secondsAgo: (count: number): string => `${count} s ago`,
    minutesAgo: (count: number): string => `${count} min ago`,
    hoursAgo: (count: number): string => `${count} h ago`,
    daysAgo: (count: number): string => (count === 1 ? '1 day ago' : `${count} days ago`),
  },

  offline: {
    title: 'You’re offline.',
    lastUpdated: (time: string): string => `Last updated ${time}`,
    noDataTitle: 'No connection',
    noDataMessage: 'This appears as soon as your phone is back online.',
  },

  errors: {
    loadTitle: 'Couldn’t load this',
    crashTitle: 'Something went wrong',
    crashMessage: 'Your booths keep running. Reload the app to carry on.',
    reload: 'Reload',
    unexpected: 'Something went wrong. Try again.',
    rateLimitedFor: (minutes: number): string =>
      minutes < 90
        ? `Too many tries. Try again in ${minutes} min.`
        : `Too many tries. Try again in ${Math.round(minutes / 60)} hours.`,
    byCode: {
      timeout: 'This is taking too long. Check your connection.',
      unreachable: 'Can’t reach Boothline. Check your connection.',
      refused: 'That was refused. The booth or your access may have just changed.',
      invalidRequest: 'Check what you entered and try again.',
      unauthenticated: 'Sign in again to carry on.',
      notMember: 'You’re no longer on this team.',
      ownerOnly: 'Only the account owner can do this.',
      rateLimited: 'Too many tries. Wait a little and try again.',
      signInCodeInvalid: 'Code invalid or expired',
      mailUnavailable: 'We couldn’t send the email. Try again in a moment.',
      boothNotFound: 'This booth has been deleted.',
      boothLimitReached: 'Your fleet is full. Delete a booth you no longer use first.',
    } satisfies Record<AppErrorCode, string>,
  },

  signIn: {
    tagline: 'Every\nbooth, in\nyour\npocket.',
    stripCaption: 'SAY CHEESE',
    title: 'Sign in',
    subtitle: 'New here? This creates your account too.',
    emailLabel: 'Email',
    emailPlaceholder: 'you@company.com',
    emailInvalid: 'Enter an email address like you@company.com.',
    requestCode: 'Email me a code',
    codeTitle: 'Check your email',
    codeSubtitle: (email: string): string => `Enter the 6-digit code we sent to ${email}.`,
    codeLabel: 'Sign-in code',
    codeIncomplete: 'Enter all 6 digits.',
    submitCode: 'Sign in',
    resend: 'Send a new code',
    resendIn: (countdown: string): string => `New code in ${countdown}`,
    resent: 'We sent a new code. The old one no longer works.',
    changeEmail: 'Change email',
    loadingAccount: 'Opening your fleet…',
    accountSlowTitle: 'Can’t open your account',
  },

  fleet: {
    title: 'Fleet',
    greeting(hour: number): string {
      if (hour >= 5 && hour < 12) return 'Good morning';
      return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
    },
    addBooth: 'Add Booth',
    emptyTitle: 'No booths yet',
    emptyMessage: 'Pair your first booth to see its printer and control it from anywhere.',
    emptyStaffMessage: 'Booths appear here as soon as the account owner pairs them.',
    search: 'Search booths',
    closeSearch: 'Close search',
    noMatchTitle: 'No booths match',
    noMatchMessage: 'Try another name or status.',
    showAll: 'Show all booths',
    attentionCount: (count: number): string => `${count} booths need attention`,
    moreIssues: (count: number): string =>
      count === 1 ? '1 more booth needs attention' : `${count} more booths need attention`,
    showAllIssues: (count: number): string => `Show all ${count}`,
    filters: {
      all: 'All',
      attention: 'Needs attention',
      running: 'Running',
      idle: 'Idle',
      stopped: 'Stopped',
      locked: 'Locked',
      offline: 'Offline',
    } satisfies Record<FleetFilter, string>,
  },

  booth: {
    statuses: {
      idle: 'Idle',
      running: 'Running',
      stopped: 'Stopped',
      locked: 'Locked',
      offline: 'Offline',
      restarting: 'Restarting',
    } satisfies Record<BoothStatus, string>,
    online: 'Online',
    seen: (age: string): string => `seen ${age}`,
    lastSeen: (age: string): string => `Last seen ${age}`,
    edit: 'Edit',
    deletedTitle: 'This booth is gone',
    deletedMessage: 'It was deleted from the fleet.',
    backToFleet: 'Back to Fleet',
    about: 'About this booth',
    system: 'System',
    location: 'Location',
    mute: { title: 'Mute notifications', detail: 'Alerts are still listed' },
    agentVersion: 'Boothline version',
    pairedAt: 'Paired',
  },

  printer: {
    title: 'Printer',
    paper: 'Paper',
    ribbon: 'Ribbon',
    printsLeft: (count: number | null): string => (count === 1 ? 'print left' : 'prints left'),
    none: 'No printer reported',
    noneMessage: 'Choose the printer on the booth’s setup page to see its paper and ribbon.',
    unknownModel: 'Unknown model',
    staleNote: 'Last known levels. They may have changed since.',
    unreadableNote: 'The booth can’t read its printer right now. Its setup page says why.',
    unknownNote: 'This printer doesn’t say how full its roll is.',
    estimatedNote:
      'Estimated from prints counted. After a roll change, choose “New roll loaded” on the booth’s setup page.',
  },

  counter: {
    title: 'Counter',
    hidden: 'Hidden',
    total: (count: string): string => `The printer has made ${count} prints in all`,
    noTotal: 'Counting starts when the booth reports its printer',
    show: 'Show counter',
    showDetail: 'On this booth’s Fleet card',
    label: 'Label',
    labelInvalid: (maxLength: number): string => `Enter a label of up to ${maxLength} characters.`,
    reset: 'Reset counter',
    resetDetail: 'Count from 0, for a new event',
    resetTitle: (boothName: string): string => `Reset the counter of ${boothName}?`,
    resetMessage: 'It counts from 0 again. The printer’s own total stays.',
    resetConfirm: 'Reset',
  },

  alerts: {
    title: 'Alerts',
    unread: (count: string): string => `${count} unread`,
    allRead: 'All caught up',
    markRead: (title: string): string => `Mark as read: ${title}`,
    markAllRead: 'Mark all read',
    emptyTitle: 'No alerts',
    emptyMessage: 'You’ll hear about low paper, printer errors and booths that go offline.',
    cleared: {
      paperLow: (time: string): string => `Refilled at ${time}`,
      ribbonLow: (time: string): string => `Refilled at ${time}`,
      printerError: (time: string): string => `Cleared at ${time}`,
      offline: (time: string): string => `Back online at ${time}`,
    } satisfies Record<AlertType, (time: string) => string>,
  },

  alertSettings: {
    title: 'Alert Settings',
    types: 'Alert me about',
    byType: {
      paperLow: { title: 'Paper low' },
      ribbonLow: { title: 'Ribbon low' },
      printerError: { title: 'Printer errors', detail: 'Jams, open covers and faults' },
      offline: { title: 'Booth offline', detail: 'Not when it is shut down' },
    } satisfies Record<AlertType, { title: string; detail?: string }>,
    threshold: 'Low level',
    thresholdDetail: (thresholdPct: number): string =>
      `Alert me when ${thresholdPct}% or less is left.`,
    mutedBooths: 'Muted booths',
    mutedTitle: 'Muted Booths',
    mutedExplanation:
      'Switch on a booth to stop its notifications for you. Its alerts are still listed.',
  },

  push: {
    channelName: 'Booth alerts',
    askable: {
      title: 'Turn on notifications',
      detail: 'Know about low paper or a jam before a guest does',
    },
    denied: {
      title: 'Notifications are off',
      detail: 'Alerts are still listed. Open your phone’s settings to get notified.',
    },
    failed: {
      title: 'Notifications aren’t working',
      detail: 'This phone couldn’t be set up. Tap to try again.',
    },
  },

  map: {
    title: 'Map',
    overline: 'Last reported positions',
    showAll: 'Show all booths',
    clusterTitle: 'Booths',
    boothCount: (count: number): string => `${count} booths`,
    onlineCount: (count: number): string => `${count} online`,
    groupTitle: 'Booths Here',
    located: (age: string): string => `Located ${age}`,
    noLocation: 'No location',
    emptyTitle: 'No positions yet',
    emptyMessage: 'Turn on location on the booth PC, or type its coordinates on its setup page.',
  },

  commands: {
    names: {
      start: 'Start',
      stop: 'Stop',
      restart: 'Restart',
      shutdown: 'Shutdown',
    } satisfies Record<CommandType, string>,
    pending: (name: string): string => `${name} pending…`,
    acked: (name: string): string => `${name} pending · the booth is on it`,
    done: (name: string, time: string): string => `${name} done at ${time}`,
    failed: (name: string, time: string): string => `${name} failed at ${time}`,
    noResult: 'The booth never reported back.',
    expired: (name: string, time: string): string => `${name} expired at ${time}`,
    expiredMessage: 'The booth didn’t answer within a minute, so it won’t run later.',
    unconfirmed: (name: string): string => `${name} not confirmed`,
    unconfirmedMessage: 'The result appears when your phone is back online. It won’t start late.',
    notSent: 'Not sent',
    boothOffline: 'Booth offline',
    boothOfflineMessage: 'Nothing was sent. Check that the PC is on and connected.',
    confirmations: {
      restart: {
        title: (boothName: string): string => `Restart ${boothName}?`,
        message: 'The PC reboots and opens the booth software again. Guests wait a few minutes.',
        confirm: 'Restart booth',
      },
      shutdown: {
        title: (boothName: string): string => `Shut down ${boothName}?`,
        message: 'The PC turns off. Someone has to press its power button to turn it back on.',
        confirm: 'Shut down booth',
      },
    },
  },

  addBooth: {
    title: 'Add Booth',
    pairAgainTitle: 'Pair Again',
    codeLabel: 'Pairing code',
    expiresIn: (countdown: string): string => `Expires in ${countdown}`,
    expired: 'This code has expired',
    renew: 'Get a new code',
    waiting: 'Waiting for your booth…',
    offline: 'You need a connection to pair a booth.',
    pairAgainNote:
      'The booth keeps its name and history. Once the code is used, its current PC is disconnected.',
    steps: {
      open: {
        title: 'Open Boothline on the booth PC',
        detail: 'It asks for a code the first time',
      },
      type: { title: 'Type the code', detail: 'Upper or lower case' },
      done: { title: 'That’s it', detail: 'This screen moves on by itself' },
    },
  },

  editBooth: {
    title: 'Edit Booth',
    nameLabel: 'Booth name',
    nameInvalid: (maxLength: number): string => `Enter a name of up to ${maxLength} characters.`,
    manage: 'Manage',
    pairAgain: 'Pair again',
    pairAgainDetail: 'For a new or reinstalled PC',
    saveNameFirst: 'Save the name first',
    delete: 'Delete booth',
    deleteDetail: 'Removes it from your fleet',
    deleteTitle: (boothName: string): string => `Delete ${boothName}?`,
    deleteMessage: 'Its PC is disconnected and its history is removed. This can’t be undone.',
  },

  account: {
    title: 'Account',
    company: 'Company',
    role: 'Role',
    roles: { owner: 'Owner', staff: 'Staff' } satisfies Record<Role, string>,
    version: 'App version',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of Boothline?',
    signOutMessage: 'Your booths keep running. You’ll need a new emailed code to sign back in.',
  },
};
