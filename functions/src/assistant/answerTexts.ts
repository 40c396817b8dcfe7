function formatBoothCount(count: number): string {
  return count === 1 ? '1 booth' : `${count} booths`;
}

function formatSubject(count: number, singularVerb: string, pluralVerb: string): string {
  return `${formatBoothCount(count)} ${count === 1 ? singularVerb : pluralVerb}`;
}

/** The wording of the answers that no model writes. */
export const ANSWER_TEXTS = {
  noAnswer:
    'I couldn’t find that in the guides. Try other words, or ask about your booths’ paper, printers or events.',
  commandRefusal:
    'I can’t run commands or change anything. To control a booth, open it in **Fleet** and tap the command there.',
  noBooths: 'You have no booths yet.',
  more: (count: number): string => `…and ${count} more.`,
  lowPaper: (count: number, thresholdPct: number): string =>
    count === 0
      ? `No booth reports ${thresholdPct}% or less of its paper or ribbon.`
      : `${formatSubject(count, 'is', 'are')} low on paper or ribbon:`,
  unknownLevels: (count: number): string =>
    `${formatSubject(count, 'doesn’t', 'don’t')} report a level.`,
  offline: (count: number): string =>
    count === 0 ? 'Every booth is online.' : `${formatSubject(count, 'is', 'are')} not online:`,
  printerErrors: (count: number): string =>
    count === 0
      ? 'No booth reports a printer error.'
      : `${formatSubject(count, 'has', 'have')} a printer error:`,
  attention: (count: number): string =>
    count === 0
      ? 'No booth is offline or reports low paper or a printer error.'
      : `${formatSubject(count, 'needs', 'need')} a look:`,
  overview: (count: number, onlineCount: number): string =>
    `You have ${formatBoothCount(count)}, with ${onlineCount} online:`,
  namedBooths: 'Here’s the latest:',
  events: (count: number, day: string): string =>
    count === 0
      ? `You have no events ${day}.`
      : `You have ${count} ${count === 1 ? 'event' : 'events'} ${day}:`,
  otherBooths: (count: number): string => `+${formatBoothCount(count)}`,
  moreEvents: 'The Calendar may have more.',
  noLevel: 'no paper level',
  crashing: 'The booth software keeps closing.',
  runsOut: (time: string): string => `runs out around ${time}`,
  lastKnown: 'last known',
  lastSeen: (time: string): string => `last seen ${time}`,
  printsLeft: (count: number): string => `${count} ${count === 1 ? 'print' : 'prints'} left`,
};
