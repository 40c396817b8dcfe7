import { type GuideId, GUIDES } from './guides';

export interface GuideTarget {
  guideId: GuideId;
  anchor?: string;
}

export type HelpTarget = GuideTarget | { boothId: string };

export function getGuideHref({ guideId, anchor }: GuideTarget): string {
  return anchor ? `${guideId}.md#${anchor}` : `${guideId}.md`;
}

export function getBoothHref(boothId: string): string {
  return `booth:${boothId}`;
}

/** Returns null unless `href` names a booth, an existing guide or an existing section. */
export function parseHelpLink(href: string): HelpTarget | null {
  const boothId = /^booth:([\w-]{1,128})$/.exec(href)?.[1];
  if (boothId) return { boothId };

  const [, guideId, anchor] = /^([a-z-]+)\.md(?:#([a-z0-9-]+))?$/.exec(href) ?? [];
  const guide = Object.values(GUIDES).find(({ id }) => id === guideId);
  if (!guide) return null;
  const hasAnchor = !anchor || guide.sections.some((section) => section.anchor === anchor);
  return hasAnchor ? { guideId: guide.id, anchor } : null;
}

/** Returns the destinations of the inline links in `markdown`, in order. */
export function extractHrefs(markdown: string): string[] {
  return Array.from(markdown.matchAll(/\]\(([^()\s]+)\)/g), ([, href = '']) => href);
}

export function getLinkedGuideIds(guideId: GuideId): GuideId[] {
  const targets = GUIDES[guideId].sections
    .flatMap(({ body }) => extractHrefs(body))
    .map(parseHelpLink);
  return [
    ...new Set(targets.flatMap((target) => (target && 'guideId' in target ? target.guideId : []))),
  ];
}
