import type { BoothSummary } from './fleetSummary';

export type FleetTopic = 'lowPaper' | 'offline' | 'printerErrors' | 'attention' | 'overview';
export type Intent = FleetTopic | 'command' | 'namedBooths' | 'today' | 'tomorrow';

/** Replaces each booth's name in a question, so that a name never matches a topic. */
const BOOTH_TOKEN = 'namedbooth';

const COMMAND_PATTERN =
  /^(?:(?:please|hey|hi|ok|now|just|can you|could you|would you|will you|i (?:want|need) you to) )*(?:re ?start|reboot|start|stop|shut ?down|shut|(?:turn|switch|power) (?:\w+ ){0,3}(?:on|off|down)|lock|unlock|send|delete|extend|mute|reset)\b/;
const COMMAND_OBJECT_PATTERN =
  /\b(namedbooth|booths?|fleet|everything|all|it|them|you|please)\b|^\w+( down)?$/;
/** Asks for instructions or an explanation, which the guides have. */
const INSTRUCTION_PATTERN =
  /\b(how (do|does|can|to|should)|what (do|should|can) (i|we) do|why|can i|means?|happens?|if|when|fix|work|works)\b/;
const LIST_PATTERN =
  /^(which|list|show|whos?|how many)\b|\b(any|anything|anyone)\b|^(is|are) (all|my|the|our|every|everything)\b|^(whats|what is|what booths?|what needs)\b/;
const STATUS_PATTERN =
  /\b(status|doing|ok|okay|online|offline|running|locked|paper|ribbon|prints|left|errors?|wrong|how is|hows)\b/;
const EVENT_PATTERN = /\b(events?|bookings?|booked|gigs?|jobs?|schedule|(whats|is|anything) on)\b/;

/** The first match wins. */
const TOPIC_PATTERNS: [FleetTopic, RegExp][] = [
  ['printerErrors', /\b(errors?|jams?|jammed|faults?)\b|\bprinters? (problems?|issues?|ok|okay)\b/],
  [
    'lowPaper',
    /\b(low|out of|short of|short on|needs?)\b.*\b(paper|ribbon|media|roll)\b|\b(paper|ribbon) low\b|\brunning (low|out)\b/,
  ],
  ['offline', /\b(offline|disconnected|not online)\b|\b(is|are|booths?) down\b/],
  ['attention', /\b(attention|problems?|issues?)\b|\b(everything|booths|fleet) (ok|okay|fine)\b/],
  ['overview', /\bbooths (are |do (i|we) )?(online|running|have)\b|\b(paper levels|status)\b/],
];

/** Returns lower-case words, with no punctuation but the apostrophe of a final "'s". */
function normalizeQuestion(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/'(?!s\b)/g, '')
    .replace(/[^\p{L}\p{N}']+/gu, ' ')
    .trim();
}

function normalizeName(name: string): string {
  return normalizeQuestion(name).replaceAll("'", '');
}

/** Matches a normalized `name` as whole words, also in the possessive, but not in the plural. */
function createNamePattern(name: string): RegExp {
  return new RegExp(`(?<= )${name.replace(/s\b/g, "'?s")}(?:'s)?(?= )`, 'g');
}

/** Tries longer names first, so that "Mirror 1" is not taken for a booth named "Mirror". */
export function findNamedBooths(
  question: string,
  booths: BoothSummary[],
): { namedBooths: BoothSummary[]; maskedText: string } {
  let text = ` ${normalizeQuestion(question)} `;
  const matchedNames = new Set<string>();
  const names = booths.map(({ name }) => normalizeName(name)).filter(Boolean);
  for (const name of names.sort((first, second) => second.length - first.length)) {
    const maskedText = text.replace(createNamePattern(name), BOOTH_TOKEN);
    if (maskedText !== text) matchedNames.add(name);
    text = maskedText;
  }
  const namedBooths = booths.filter(({ name }) => matchedNames.has(normalizeName(name)));
  return { namedBooths, maskedText: text.replaceAll("'", '').trim() };
}

/** Returns null for a question that the `AssistantService` should answer. */
export function classifyQuestion(maskedText: string): Intent | null {
  if (COMMAND_PATTERN.test(maskedText) && COMMAND_OBJECT_PATTERN.test(maskedText)) return 'command';
  if (INSTRUCTION_PATTERN.test(maskedText)) return null;
  const topic = TOPIC_PATTERNS.find(([, pattern]) => pattern.test(maskedText))?.[0] ?? null;
  // A question about a problem at an event is not a request for the list of events.
  const isAboutProblem = topic !== null && topic !== 'overview';
  if (!isAboutProblem && EVENT_PATTERN.test(maskedText)) {
    if (/\btomorrows?\b/.test(maskedText)) return 'tomorrow';
    if (/\b(todays?|tonights?|now|this evening)\b/.test(maskedText)) return 'today';
  }
  if (maskedText.includes(BOOTH_TOKEN)) {
    return STATUS_PATTERN.test(maskedText) ? 'namedBooths' : null;
  }
  if (/^(hows|how is|how are) (my|the|our) (fleet|booths)\b/.test(maskedText)) return 'overview';
  return LIST_PATTERN.test(maskedText) ? topic : null;
}

/** Replaces each booth's name with "booth", since the guides contain no such name. */
export function replaceBoothNames(question: string, booths: BoothSummary[]): string {
  const { namedBooths, maskedText } = findNamedBooths(question, booths);
  return namedBooths.length > 0 ? maskedText.replaceAll(BOOTH_TOKEN, 'booth') : question;
}
