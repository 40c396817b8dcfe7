import MiniSearch, { type SearchOptions, type SearchResult } from 'minisearch';

import { GUIDES, type GuideSection } from './guides';
import { splitTokens, toSearchTerm } from './searchTerms';

const SECTIONS = Object.values(GUIDES).flatMap((guide) => guide.sections);
const FIELD_BOOSTS = { heading: 3, keywords: 3, guide: 3, body: 1 };
const MAX_RESULT_COUNT = 8;
const MAX_PASSAGE_COUNT = 2;
/** The share of the best score below which a result is dropped. */
const MIN_RESULT_SCORE_RATIO = 0.2;
const MIN_PASSAGE_SCORE_RATIO = 0.75;
/** A passage must match more than this share of a question's terms. */
const MIN_TERM_COVERAGE = 0.5;

export function toPlainText(markdown: string): string {
  return markdown
    .replace(/\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/^(\d+\.|-) |[*`]/gm, '')
    .replace(/\s+/g, ' ');
}

function createIndex(): MiniSearch {
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: splitTokens,
    processTerm: toSearchTerm,
    searchOptions: { boost: FIELD_BOOSTS },
  });
  index.addAll(
    SECTIONS.map(({ guideId, heading, keywords, body }, id) => {
      const guide = GUIDES[guideId];
      const guideText = `${guide.title} ${guide.summary} ${guide.keywords}`;
      return { id, heading, keywords, guide: guideText, body: toPlainText(body) };
    }),
  );
  return index;
}

let cachedIndex: MiniSearch | undefined;

function searchIndex(query: string, options: SearchOptions = {}): SearchResult[] {
  cachedIndex ??= createIndex();
  return cachedIndex.search(query, options);
}

function isIndexed(term: string, prefix = false): boolean {
  return searchIndex(term, { prefix, processTerm: (stem) => stem }).length > 0;
}

function selectSections(results: SearchResult[], minScoreRatio: number): GuideSection[] {
  const minScore = (results[0]?.score ?? 0) * minScoreRatio;
  return results.flatMap(({ id, score }) => (score >= minScore && SECTIONS[id]) || []);
}

/** Ranks sections for text that is still being typed. It tolerates prefixes and typos. */
export function searchGuides(query: string): GuideSection[] {
  const results = searchIndex(query, {
    prefix: true,
    // A transposition counts as two edits.
    fuzzy: (term) => term.length >= 4 && !isIndexed(term, true) && (term.length >= 5 ? 2 : 1),
  });
  return selectSections(results, MIN_RESULT_SCORE_RATIO).slice(0, MAX_RESULT_COUNT);
}

/** Returns the sections that answer `question`, or none if the best match is incidental. */
export function findPassages(question: string): GuideSection[] {
  const termCount = new Set(splitTokens(question).flatMap((token) => toSearchTerm(token) ?? []))
    .size;
  const results = searchIndex(question, {
    fuzzy: (term) => term.length >= 5 && !isIndexed(term) && (term.length >= 8 ? 2 : 1),
    filter: ({ queryTerms, match }) =>
      queryTerms.length / termCount > MIN_TERM_COVERAGE &&
      Object.values(match).some((fields) => fields.some((field) => field !== 'body')),
  });
  return selectSections(results, MIN_PASSAGE_SCORE_RATIO).slice(0, MAX_PASSAGE_COUNT);
}
