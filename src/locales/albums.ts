import type { ClipKind, RefusalReason } from '@boothline/domain';

import type { DayRangeProblem, StatsPeriod } from '../services/stats/statsPeriod';

function formatFileCount(count: number): string {
  return count === 1 ? '1 file' : `${count} files`;
}

export const albumErrorStrings = {
  albumDisabled: 'This event’s album is off. Turn it on in Edit Event first.',
  expiryInPast: 'Choose today or a later day.',
  downloadFailed: 'The download failed. Check your connection and storage, and try again.',
};

export const albumStrings = {
  gallery: {
    photos: 'Photos',
    order: 'Newest first',
    photoLabel: (time: string, isPrinted: boolean): string =>
      `Photo, ${time}${isPrinted ? ', printed' : ''}`,
    printed: 'Printed',
    next: 'Next photo',
    previous: 'Previous photo',
    retryPhoto: 'Retry loading photo',
    failed: {
      title: 'Can’t load the full photo',
      message: 'Check your connection.',
      offlineMessage: 'It loads when you’re back online.',
    },
    empty: {
      title: 'No photos yet',
      message:
        'They appear here seconds after they’re taken. The booth needs its photo folder set on its setup page.',
    },
    albumOff: {
      title: 'The album is off',
      message: 'Photos and messages stay on the booth. Turn the album on to upload them.',
    },
    share: 'Share',
    saving: (count: number): string => `Saving… ${count} done`,
    saved: (count: number): string =>
      count === 1 ? 'Saved to your photos' : `${count} saved to your photos`,
    saveDenied: 'To save, allow Boothline to add photos in your phone’s settings.',
    photoCount: (count: number): string => (count === 1 ? '1 photo' : `${count} photos`),
    thisPhoto: 'this photo',
    delete: 'Delete',
    deleteTitle: (subject: string): string => `Delete ${subject}?`,
    deleteConfirm: (subject: string): string => `Delete ${subject}`,
    deleteMessage: 'Your customer’s album changes too. This can’t be undone.',
  },

  guestbook: {
    clips: 'Clips',
    kinds: { audio: 'Voice message', video: 'Video message' } satisfies Record<ClipKind, string>,
    empty: {
      title: 'No messages yet',
      message: 'Guests record them at the booth. Turn the guestbook on in the booth’s setup page.',
    },
    thisClip: 'this message',
    download: 'Download',
    play: 'Play',
    pause: 'Pause',
    position: 'Playback position',
    back: (seconds: number): string => `Back ${seconds} seconds`,
    forward: (seconds: number): string => `Forward ${seconds} seconds`,
    failed: {
      title: 'Can’t play this message',
      message: 'Check your connection, or download it and open it in another app.',
    },
  },

  albumLink: {
    title: 'Album Link',
    open: 'QR code and link settings',
    shareAlbum: 'Share album',
    renew: 'Renew expired link',
    message: (eventName: string, url: string): string => `Photos from ${eventName}: ${url}`,
    offTitle: 'This album is private',
    offMessage: 'Create a link for your customer to view and download it, with no account.',
    askOwner: 'Ask the account owner for a new link.',
    create: 'Create link',
    qrCode: 'QR code of the album’s link',
    scan: 'Scan to open the album',
    scanUntil: (date: string): string => `Scan to open the album, until ${date}`,
    share: 'Share link',
    copy: 'Copy',
    copied: 'Copied',
    expiredTitle: 'This link has expired',
    expiredMessage: 'Choose a later day, or no expiry, and the same link works again.',
    settings: 'Settings',
    sharing: { title: 'Sharing', detail: 'Anyone with the link can view and download' },
    expiry: { title: 'Link expires' },
    lastDay: 'Last day',
    saveDate: 'Save date',
    turnOff: {
      title: 'Turn off sharing?',
      message: 'This link and its QR code stop working for good. Sharing again makes a new link.',
      confirmLabel: 'Turn off sharing',
    },
  },

  uploads: {
    waiting: (count: number): string => `${formatFileCount(count)} waiting to upload`,
    shutdownWarning: 'The album stays incomplete until the booth is on and online again.',
    refused: (count: number): string =>
      `${formatFileCount(count)} can’t be uploaded and ${count === 1 ? 'stays' : 'stay'} on the booth`,
    reasons: {
      tooLarge: 'too large',
      tooManyPixels: 'over 100 megapixels',
      truncated: 'incomplete or damaged',
      mislabelled: 'not the type its name says',
    } satisfies Record<RefusalReason, string>,
  },

  stats: {
    title: 'Stats',
    period: 'Period',
    periods: {
      today: 'Today',
      week: '7 days',
      month: '30 days',
      event: 'Event',
      custom: 'Custom',
    } satisfies Record<StatsPeriod['kind'], string>,
    firstDay: 'From',
    lastDay: 'To',
    rangeProblems: {
      reversed: 'The last day can’t be before the first.',
      tooLong: 'Choose up to a year at a time.',
    } satisfies Record<DayRangeProblem, string>,
    allBooths: 'All booths',
    deletedBooth: 'Deleted booth',
    chooseEvent: 'Choose an event',
    noEvents: { title: 'No events yet', message: 'An event is listed here once it has started.' },
    metrics: { views: 'Views', sessions: 'Sessions', prints: 'Prints', conversion: 'Conversion' },
    tileHint: 'Shows this in the chart',
    chartTitle: (metric: string): string => `${metric} by hour`,
    busiest: (hours: string): string => `Busiest ${hours}`,
    noneOf: (metric: string): string => `No ${metric.toLowerCase()}`,
    allDays: 'all days together',
    emptyTitle: 'No activity in this range',
    emptyMessage: 'Guests are counted once the booth software’s trigger is set up.',
    definitions:
      'A view is a guest who starts, and a session is one who finishes. Prints count every copy. Hours are in your phone’s time zone.',
  },
};
