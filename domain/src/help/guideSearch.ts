import MiniSearch, { type SearchOptions, type SearchResult } from 'minisearch';

import { GUIDES, type GuideSection } from './guides';
import { splitTokens, toSearchTerm } from './searchTerms';

const SECTIONS = Object.values(GUIDES).flatMap((guide) => guide.sections);
const FIELD_BOOSTS = { heading: 3, keywords: 3, guide: 3, body: 1 };
const MIN_CORRECTED_LENGTH = 5;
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

function searchIndex(query: string, options: SearchOptions): SearchResult[] {
  cachedIndex ??= createIndex();
  return cachedIndex.search(query, options);
}

function isIndexed(term: string, prefix: boolean): boolean {
  return searchIndex(term, { prefix, processTerm: (stem) => stem }).length > 0;
}

/** MiniSearch counts a transposition as two edits, a distance that also matches unrelated words. */
function correctTransposition(token: string, prefix: boolean): string | null {
  const term = toSearchTerm(token);
  if (term === null || token.length < MIN_CORRECTED_LENGTH || isIndexed(term, prefix)) return term;
  const candidates = Array.from({ length: token.length - 1 }, (_, index) =>
    toSearchTerm(token.slice(0, index) + token[index + 1] + token[index] + token.slice(index + 2)),
  );
  return candidates.find((candidate) => candidate && isIndexed(candidate, false)) ?? term;
}

/** Corrects only a term that the guides do not contain. */
function createTypoOptions(prefix: boolean): SearchOptions {
  return {
    prefix,
    processTerm: (token) => correctTransposition(token, prefix),
    fuzzy: (term) =>
      term.length >= MIN_CORRECTED_LENGTH && !isIndexed(term, prefix) && (term.length >= 8 ? 2 : 1),
  };
}

function selectSections(results: SearchResult[], minScoreRatio: number): GuideSection[] {
  const minScore = (results[0]?.score ?? 0) * minScoreRatio;
  return results.flatMap(({ id, score }) => (score >= minScore && SECTIONS[id]) || []);
}

/** Ranks sections for text that is still being typed. It tolerates prefixes and typos. */
export function searchGuides(query: string): GuideSection[] {
  const results = searchIndex(query, createTypoOptions(true));
  return selectSections(results, MIN_RESULT_SCORE_RATIO).slice(0, MAX_RESULT_COUNT);
}

/** Returns the sections that answer `question`, or none if the best match is incidental. */
export function findPassages(question: string): GuideSection[] {
  const termCount = new Set(splitTokens(question).flatMap((token) => toSearchTerm(token) ?? []))
    .size;
  const results = searchIndex(question, {
    ...createTypoOptions(false),
    filter: ({ queryTerms, match }) =>
      queryTerms.length / termCount > MIN_TERM_COVERAGE &&
      Object.values(match).some((fields) => fields.some((field) => field !== 'body')),
  });
  return selectSections(results, MIN_PASSAGE_SCORE_RATIO).slice(0, MAX_PASSAGE_COUNT);
}
