import type { AnswerSource } from '@boothline/domain';
import { getBoothHref, getGuideHref, GUIDES, type GuideTarget } from '@boothline/domain/src/help';

import type { BoothSummary } from './fleetSummary';

export function createGuideSource(target: GuideTarget): AnswerSource {
  return { title: GUIDES[target.guideId].title, href: getGuideHref(target) };
}

export function createBoothSource({ id, name }: BoothSummary): AnswerSource {
  return { title: name, href: getBoothHref(id) };
}

/** Keeps the first link to each guide or booth. */
export function removeDuplicateSources(sources: AnswerSource[]): AnswerSource[] {
  const paths = sources.map(({ href }) => href.split('#')[0]);
  return sources.filter((_source, index) => paths.indexOf(paths[index]) === index);
}
