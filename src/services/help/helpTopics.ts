import type { GuideTarget } from '@boothline/domain/src/help';

/** The guide section that each error or empty state links to. */
export const HELP_TOPICS = {
  firstBooth: { guideId: 'first-booth' },
  printerError: { guideId: 'printer-errors' },
  noPrinter: { guideId: 'printer-errors', anchor: 'no-printer-reported' },
  displayDown: { guideId: 'lock', anchor: 'the-booths-display-isnt-working' },
  softwareCrash: { guideId: 'booth-controls', anchor: 'the-booth-software-keeps-closing' },
  missingPhotos: { guideId: 'uploads' },
  refusedUploads: { guideId: 'uploads', anchor: 'a-file-cant-be-uploaded' },
  guestbook: { guideId: 'guestbook' },
  stats: { guideId: 'stats', anchor: 'stats-are-empty' },
  templates: { guideId: 'templates' },
  team: { guideId: 'team', anchor: 'what-staff-can-do' },
  readiness: { guideId: 'events', anchor: 'check-readiness' },
  offlineBooth: { guideId: 'offline', anchor: 'a-booth-shows-as-offline' },
} satisfies Record<string, GuideTarget>;

export type HelpTopic = keyof typeof HELP_TOPICS;
