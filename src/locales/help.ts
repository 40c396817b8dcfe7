import type { Answer } from '@boothline/domain';
import type { GuideGroup } from '@boothline/domain/src/help';

import type { HelpTopic } from '../services/help/helpTopics';

export const helpErrorStrings = { assistantUnavailable: 'Assistant unavailable, try again' };

export const helpStrings = {
  help: {
    title: 'Help',
    overline: 'Guides and answers',
    views: { guides: 'Guides', assistant: 'Assistant' },
    search: 'Search guides',
    clearSearch: 'Clear search',
    noMatchTitle: 'No guides match',
    noMatchMessage: 'Try other words, or ask the Assistant.',
    askAssistant: 'Ask the Assistant',
    groups: {
      setup: 'Getting started',
      printers: 'Printers and alerts',
      events: 'Events and booths',
      photos: 'Prints and photos',
      company: 'Your company',
    } satisfies Record<GuideGroup, string>,
    related: 'Related guides',
    step: (step: number): string => `Step ${step}`,
    topics: {
      firstBooth: 'How to set up a booth',
      printerError: 'Help with printer errors',
      noPrinter: 'How to connect a printer',
      displayDown: 'How to fix the display',
      softwareCrash: 'Help with crashes',
      missingPhotos: 'How photos get here',
      refusedUploads: 'Why files can’t be uploaded',
      guestbook: 'How to set up the guestbook',
      stats: 'How guests are counted',
      templates: 'How templates work',
      team: 'What staff can do',
      readiness: 'How readiness works',
      offlineBooth: 'Help with an offline booth',
    } satisfies Record<HelpTopic, string>,
  },

  assistant: {
    emptyTitle: 'Ask about your booths',
    emptyMessage: 'Answers come from the guides and your fleet. The Assistant can’t run commands.',
    suggestions: [
      'Which booths are low on paper?',
      'Is any booth offline?',
      'What events are on today?',
      'How do I clear a paper jam?',
    ],
    questionLabel: 'Your question',
    placeholder: 'Ask a question',
    offlinePlaceholder: 'Asking needs a connection',
    offlineTitle: 'The Assistant needs a connection',
    offlineMessage: 'The guides work offline.',
    openGuides: 'Open the guides',
    send: 'Send question',
    tooLong: (excess: number, maxLength: number): string =>
      `A question has up to ${maxLength} characters. Remove ${excess}.`,
    answering: 'Looking that up…',
    asked: (question: string): string => `You asked: ${question}`,
    origins: {
      guides: (): string => 'From the guides',
      fleet: (time: string): string => `From your fleet · ${time}`,
      model: (): string => 'AI answer · can be wrong',
      none: (): string => 'Assistant',
    } satisfies Record<Answer['origin'], (time: string) => string>,
    clear: 'Clear chat',
    clearTitle: 'Clear this chat?',
    clearMessage: 'Your questions and their answers are deleted, on every phone you use.',
  },
};
