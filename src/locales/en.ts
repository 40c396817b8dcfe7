import {
  type AlertType,
  type BoothStatus,
  type ControlCommandType,
  type MessageStatus,
  type PinKind,
  STAFF_UNLOCK_MINUTES,
} from '@boothline/domain';

import type { ServiceErrorCode } from '../services/serviceError';
import type { FleetFilter } from '../services/booths/fleetFilter';
import type { TimeProblem } from '../services/events/eventForm';
import type { MessageColor } from '../theme/palette';
import { accountErrorStrings, accountStrings } from './account';
import { albumErrorStrings, albumStrings } from './albums';
import { forecastStrings } from './forecast';
import { helpErrorStrings, helpStrings } from './help';
import { shopErrorStrings, shopStrings } from './shop';
import { templateErrorStrings, templateStrings } from './templates';
import { eventNightStrings } from './eventNight';

/** Every text that the app shows, grouped by screen. */
export const strings = {
  ...albumStrings,
  ...helpStrings,
  ...forecastStrings,
  ...templateStrings,
  ...shopStrings,
  ...eventNightStrings,

  common: {
    appName: 'Boothline',
    cancel: 'Cancel',
    close: 'Close',
    loading: 'Loading',
    retry: 'Retry',
    save: 'Save',
    saved: 'Saved',
    none: 'None',
    done: 'Done',
    on: 'On',
    off: 'Off',
    search: 'Search',
    noMatchTitle: 'Nothing matches',
    noMatchMessage: 'Try another name.',
    ownerOnly: 'Only the account owner can change this.',
    tryAgain: 'Try again',
    unknownValue: '—',
    discardTitle: 'Discard your changes?',
    discardMessage: 'They haven’t been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },

  selection: {
    start: 'Select',
    end: 'End selection',
    count: (count: number): string => `${count} selected`,
  },

  time: {
    today: 'Today',
    yesterday: 'Yesterday',
    days: (count: number): string => (count === 1 ? '1 day' : `${count} days`),
    hours: (count: number): string => `${count} h`,
    minutes: (count: number): string => `${count} min`,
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
    loadRefused: 'Your access may have just changed. Try again in a moment.',
    crashTitle: 'Something went wrong',
    crashMessage: 'Your booths keep running. Reload the app to carry on.',
    reload: 'Reload',
    unexpected: 'Something went wrong. Try again.',
    rateLimitedFor: (minutes: number): string =>
      minutes < 90
        ? `Too many tries. Try again in ${minutes} min.`
        : `Too many tries. Try again in ${Math.round(minutes / 60)} hours.`,
    boothBooked: (boothName: string, eventName: string): string =>
      `${boothName} is already booked for “${eventName}” at that time.`,
    byCode: {
      ...albumErrorStrings,
      ...helpErrorStrings,
      ...templateErrorStrings,
      ...shopErrorStrings,
      photoAccessDenied: 'Boothline can’t see your photos',
      notAnImage: 'That file isn’t an image we can read. Choose a photo.',
      eventNotFound: 'This event has been deleted.',
      eventOverlap: 'One of these booths is already booked at that time.',
      pinInUse: 'The two PINs must be different.',
      timeout: 'This is taking too long. Check your connection.',
      unreachable: 'Can’t reach Boothline. Check your connection.',
      refused: 'That was refused. The booth or your access may have just changed.',
      invalidRequest: 'Check what you entered and try again.',
      unauthenticated: 'Sign in again to carry on.',
      notMember: 'You’re no longer on this team.',
      ownerOnly: 'Only the account owner can do this.',
      rateLimited: 'Too many tries. Wait a little and try again.',
      signInCodeInvalid: 'Code invalid or expired',
      ...accountErrorStrings,
      mailUnavailable: 'We couldn’t send the email. Try again in a moment.',
      boothNotFound: 'This booth has been deleted.',
      boothLimitReached: 'Your fleet is full. Delete a booth you no longer use first.',
    } satisfies Record<ServiceErrorCode, string>,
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
    title: 'Booth',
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
    shutDown: (age: string): string => `Shut down ${age}`,
    lastSeen: (age: string): string => `Last seen ${age}`,
    edit: 'Edit',
    deletedTitle: 'This booth is gone',
    deletedMessage: 'It was deleted from the fleet.',
    backToFleet: 'Back to Fleet',
    about: 'About this booth',
    system: 'System',
    location: 'Location',
    displayDown: {
      title: 'The booth’s display isn’t working',
      message: 'Guests see no lock, message or PIN pad. The booth’s setup page says why.',
    },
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
    showDetail: 'On its Fleet card and on the booth’s screen',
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
      paperRunOut: (time: string): string => `Cleared at ${time}`,
      softwareCrash: (time: string): string => `Running again at ${time}`,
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
      paperRunOut: { title: 'Paper forecast', detail: 'When it won’t last the event' },
      softwareCrash: { title: 'Software crashes', detail: 'When reopening it doesn’t help' },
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
    } satisfies Record<ControlCommandType, string>,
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
    deleteMessage:
      'Its PC is disconnected and its history is removed. Albums and stats stay. This can’t be undone.',
  },

  delivery: {
    received: 'The booth has the latest settings',
    sending: 'Sending to the booth…',
    queued: 'Queued. The booth gets this when it’s back online.',
    failed: 'The booth couldn’t save its settings',
  },

  images: {
    add: 'Add image',
    choose: 'Choose image',
    change: 'Change image',
    remove: 'Remove image',
    failed: 'Upload failed',
    failedMessage: 'Check your connection and try again.',
    deniedMessage: 'To choose an image, allow photo access in your phone’s settings.',
    openSettings: 'Open Settings',
  },

  lock: {
    title: 'Lock & Schedule',
    link: 'Lock & schedule',
    enforce: 'Lock outside events',
    enforceDetail: 'It opens and locks by itself, even offline',
    enforceWarning: 'No event is on now, so it locks at once',
    noStaffPin: {
      title: 'No staff PIN is set',
      detail: 'Without one, a booth with no network can’t be unlocked',
    },
    preview: 'Preview of the lock screen',
    defaultImage: 'Standard lock screen',
    customImage: 'Your image',
    screenSize: (width: number, height: number): string =>
      `Shown on the booth’s ${width} × ${height} screen`,
    unknownScreen: 'The booth hasn’t reported its screen yet, so this is 16:9',
    schedule: 'Open during',
    noEvents: { title: 'No events planned', detail: 'Add this booth to an event in the Calendar' },
    unlock: 'Unlock for a while',
    unlockTitle: (boothName: string): string => `Unlock ${boothName}?`,
    unlockMessage: 'The booth starts and its setup page can be opened. This ends by itself.',
    unlockedUntil: (time: string): string => `Unlocked until ${time}`,
  },

  pin: {
    title: 'PIN',
    byKind: {
      shutdown: {
        title: 'Shutdown PIN',
        detail: 'Lets your customer turn the booth off, and nothing else',
        label: 'New shutdown PIN',
        change: 'Change shutdown PIN',
      },
      staff: {
        title: 'Staff PIN',
        detail: `Unlocks the booth for ${STAFF_UNLOCK_MINUTES} min and opens its setup page`,
        label: 'New staff PIN',
        change: 'Change staff PIN',
      },
    } satisfies Record<PinKind, Record<string, string>>,
    invalid: 'Enter 4 to 6 digits, and no letters.',
    footnote:
      'PINs work with no network. After 5 wrong tries the booth blocks entry for 5 minutes. A saved PIN can’t be shown again, so note it down.',
  },

  messages: {
    title: 'Messages',
    titleFor: (boothName: string): string => `Message to ${boothName}`,
    preview: 'Preview of the message',
    previewPlaceholder: 'Your message',
    textLabel: 'Message',
    textPlaceholder: 'Cake cutting in 5 minutes!',
    empty: 'Type a message.',
    tooLong: (excess: number, maxLength: number): string =>
      `A message has up to ${maxLength} characters. Remove ${excess}.`,
    colorLabel: 'Background colour',
    colors: {
      navy: 'Navy',
      blue: 'Blue',
      violet: 'Violet',
      pink: 'Pink',
      red: 'Red',
      gold: 'Gold',
      green: 'Green',
    } satisfies Record<MessageColor, string>,
    boothOffline: 'It shows the message if it’s back within an hour.',
    send: 'Send',
    sentTitle: 'Sent',
    noMessages: { title: 'No messages yet', detail: 'You’ll see here when the booth shows one' },
    statuses: {
      sent: (time: string): string => `Sent ${time}`,
      delivered: (time: string): string => `Delivered ${time}`,
      viewed: (time: string): string => `Viewed ${time}`,
      notDelivered: (): string => 'Not delivered',
    } satisfies Record<MessageStatus, (time: string) => string>,
  },

  calendar: {
    title: 'Calendar',
    views: { month: 'Month', list: 'List' },
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    dayLabel: (day: string, eventCount: number): string =>
      eventCount === 0 ? day : `${day}, ${eventCount} ${eventCount === 1 ? 'event' : 'events'}`,
    emptyDay: 'No events on this day',
    emptyTitle: 'No upcoming events',
    emptyMessage: 'Planned events appear here, and their booths follow the schedule.',
    planEvent: 'Plan an event',
  },

  events: {
    title: 'Event',
    live: 'Live',
    ended: 'Ended',
    current: 'Current event',
    next: 'Next event',
    remaining: (duration: string): string => `${duration} left`,
    until: (name: string, time: string): string => `${name} · until ${time}`,
    nextAt: (name: string, time: string): string => `Next: ${name}, ${time}`,
    zoneNote: (zoneName: string): string => `${zoneName} time`,
    booths: 'Booths',
    boothCount: (count: number): string => `${count} booths`,
    noBooth: 'No booth',
    noBoothDetail: 'Its booth was deleted from the fleet',
    details: 'Customer and venue',
    sections: { gallery: 'Gallery', guestbook: 'Guestbook', stats: 'Stats', details: 'Details' },
    customer: 'Customer',
    call: 'Call the customer',
    openMaps: 'Open in Maps',
    notes: 'Notes',
    duplicate: 'Duplicate event',
    delete: 'Delete event',
    deleteTitle: (name: string): string => `Delete ${name}?`,
    deleteMessage: 'Its photos, guestbook and album link are deleted too. This can’t be undone.',
    deleteLiveMessage:
      'It is on right now, so booths that lock outside events lock at once. Its photos, guestbook and album link are deleted too.',
    deletedTitle: 'This event is gone',
    deletedMessage: 'It was deleted from the calendar.',
  },

  eventForm: {
    addTitle: 'Add Event',
    editTitle: 'Edit Event',
    duplicateTitle: 'Duplicate Event',
    name: 'Event name',
    customerName: 'Customer name',
    customerPhone: 'Customer phone (optional)',
    address: 'Address (optional)',
    notes: 'Notes (optional)',
    album: 'Photo album',
    when: 'When',
    start: { title: 'Starts', date: 'Start date', time: 'Start time' },
    end: { title: 'Ends', date: 'End date', time: 'End time' },
    timeZone: 'Time zone',
    unknownZone: 'This phone doesn’t know that zone. Choose a nearby city with the same time.',
    chooseBooths: 'Choose booths',
    free: 'Free',
    booked: 'Booked',
    noBooths: 'Add a booth in the Fleet tab first.',
    required: (maxLength: number): string => `Enter a name of up to ${maxLength} characters.`,
    tooLong: (maxLength: number): string => `Use up to ${maxLength} characters.`,
    phoneInvalid: 'Enter a phone number, like +44 20 7946 0123.',
    boothsInvalid: (maxCount: number): string =>
      `Choose at least one booth, and at most ${maxCount}.`,
    hasErrors: 'Check the marked fields above.',
    timeProblems: {
      endNotAfterStart: 'The end must be after the start. Past midnight, choose the next day.',
      tooLong: 'An event can last up to a year.',
      skippedTime: 'The clocks skip this time that night. Choose another.',
    } satisfies Record<TimeProblem, string>,
  },

  ...accountStrings,
};
