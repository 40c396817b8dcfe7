import GUIDE_SOURCES from './guideSources.json';

export type GuideId = keyof typeof GUIDE_SOURCES;

/** The groups and their guides, in display order. */
export const GUIDE_GROUPS = {
  setup: ['first-booth', 'dslrbooth-lumabooth', 'self-built-booths'],
  printers: ['dnp-printers', 'citizen-printers', 'printer-errors', 'alerts'],
  events: ['events', 'event-night', 'booth-controls', 'lock', 'pins', 'offline'],
  photos: ['templates', 'albums', 'uploads', 'guestbook'],
  company: ['stats', 'team', 'account'],
} satisfies Record<string, GuideId[]>;
export type GuideGroup = keyof typeof GUIDE_GROUPS;

export interface GuideSection {
  guideId: GuideId;
  /** The heading as a GitHub anchor. */
  anchor: string;
  heading: string;
  /** Markdown. */
  body: string;
  /** Search terms that the text does not contain. */
  keywords: string;
}

export interface Guide {
  id: GuideId;
  title: string;
  summary: string;
  keywords: string;
  sections: GuideSection[];
}

const KEYWORDS_PATTERN = /<!-- keywords: (.*) -->/;

function parseBlock(block: string): Pick<GuideSection, 'heading' | 'body' | 'keywords'> {
  const [heading = '', ...lines] = block.split('\n');
  const text = lines.join('\n');
  const keywords = KEYWORDS_PATTERN.exec(text)?.[1] ?? '';
  return { heading, body: text.replace(KEYWORDS_PATTERN, '').trim(), keywords };
}

function toAnchor(heading: string): string {
  return heading
    .toLowerCase()
    .replace(/[^a-z0-9 -]/g, '')
    .replace(/ /g, '-');
}

/** The format is a `#` title, a summary line and `##` sections, each with optional keywords. */
function parseGuide(id: GuideId): Guide {
  const [, introduction = '', ...blocks] = GUIDE_SOURCES[id].split(/^##? /m);
  const { heading: title, body: summary, keywords } = parseBlock(introduction);
  const sections = blocks
    .map(parseBlock)
    .map((section) => ({ ...section, guideId: id, anchor: toAnchor(section.heading) }));
  return { id, title, summary, keywords, sections };
}

export const GUIDES = Object.fromEntries(
  (Object.keys(GUIDE_SOURCES) as GuideId[]).map((id) => [id, parseGuide(id)]),
) as Record<GuideId, Guide>;
