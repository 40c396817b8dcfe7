import { type Answer, isOnlineStatus } from '@boothline/domain';
import { getBoothHref, type GuideTarget } from '@boothline/domain/src/help';

import { createBoothSource, createGuideSource } from './answerSources';
import { ANSWER_TEXTS } from './answerTexts';
import {
  type BoothSummary,
  type EventDay,
  type FleetSummary,
  hasIssue,
  isLowOnPaper,
} from './fleetSummary';
import { classifyQuestion, findNamedBooths, type FleetTopic } from './questionIntent';

export const MAX_LISTED_COUNT = 10;

/** Keeps a name or a printer's error from being read as Markdown. */
function escapeMarkdown(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/[\\`*_~[\]<>&!|]/g, '\\$&');
}

function formatBoothLink({ id, name }: BoothSummary): string {
  return `[${escapeMarkdown(name)}](${getBoothHref(id)})`;
}

function describeBooth(booth: BoothSummary): string {
  const { status, paperPct, ribbonPct, remainingPrints, printerError } = booth;
  const levels = [
    paperPct !== null && `${paperPct}% paper`,
    ribbonPct !== null && ribbonPct !== paperPct && `${ribbonPct}% ribbon`,
    remainingPrints !== null &&
      `${booth.isEstimated ? 'about ' : ''}${ANSWER_TEXTS.printsLeft(remainingPrints)}`,
    booth.paperRunsOut !== null && ANSWER_TEXTS.runsOut(booth.paperRunsOut),
  ]
    .filter(Boolean)
    .join(', ');
  const facts = isOnlineStatus(status)
    ? [status, levels || ANSWER_TEXTS.noLevel]
    : [
        status,
        ANSWER_TEXTS.lastSeen(booth.lastSeen),
        levels && `${ANSWER_TEXTS.lastKnown} ${levels}`,
      ];
  const error =
    printerError && ` **${escapeMarkdown(printerError.title.trim())}**: ${printerError.advice}`;
  const crash = booth.isSoftwareCrashing ? ` ${ANSWER_TEXTS.crashing}` : '';
  return `${formatBoothLink(booth)}: ${facts.filter(Boolean).join(', ')}.${error ?? ''}${crash}`;
}

function formatList(introduction: string, lines: string[], footnote: string | false): string {
  const items = lines.slice(0, MAX_LISTED_COUNT).map((line) => `- ${line}`);
  const omittedCount = lines.length - items.length;
  return [
    introduction,
    items.join('\n'),
    omittedCount > 0 && ANSWER_TEXTS.more(omittedCount),
    footnote,
  ]
    .filter(Boolean)
    .join('\n\n');
}

function listBooths(
  introduction: string,
  booths: BoothSummary[],
  { guide, footnote = false }: { guide?: GuideTarget; footnote?: string | false } = {},
): Answer {
  const guideSources = guide && booths.length > 0 ? [createGuideSource(guide)] : [];
  return {
    origin: 'fleet',
    text: formatList(introduction, booths.map(describeBooth), footnote),
    sources: [...booths.slice(0, MAX_LISTED_COUNT).map(createBoothSource), ...guideSources],
  };
}

const TOPIC_ANSWERS: Record<FleetTopic, (fleet: FleetSummary) => Answer> = {
  lowPaper({ booths, thresholdPct }) {
    const matches = booths
      .filter((booth) => isLowOnPaper(booth, thresholdPct))
      .sort((first, second) => (first.paperPct ?? 100) - (second.paperPct ?? 100));
    const unknownCount = booths.filter(
      (booth) => (booth.paperPct ?? booth.ribbonPct) === null,
    ).length;
    return listBooths(ANSWER_TEXTS.lowPaper(matches.length, thresholdPct), matches, {
      footnote: unknownCount > 0 && ANSWER_TEXTS.unknownLevels(unknownCount),
    });
  },
  offline({ booths }) {
    const matches = booths.filter(({ status }) => !isOnlineStatus(status));
    return listBooths(ANSWER_TEXTS.offline(matches.length), matches, {
      guide: { guideId: 'offline', anchor: 'a-booth-shows-as-offline' },
    });
  },
  printerErrors({ booths }) {
    const matches = booths.filter(({ printerError }) => printerError !== null);
    return listBooths(ANSWER_TEXTS.printerErrors(matches.length), matches, {
      guide: { guideId: 'printer-errors' },
    });
  },
  attention({ booths, thresholdPct }) {
    const matches = booths.filter((booth) => hasIssue(booth, thresholdPct));
    return listBooths(ANSWER_TEXTS.attention(matches.length), matches);
  },
  overview({ booths }) {
    const onlineCount = booths.filter(({ status }) => isOnlineStatus(status)).length;
    return listBooths(ANSWER_TEXTS.overview(booths.length, onlineCount), booths);
  },
};

function listEvents(fleet: FleetSummary, day: EventDay): Answer {
  const events = fleet.events.filter(({ days }) => days.includes(day));
  const getBooths = (boothIds: string[]): BoothSummary[] =>
    fleet.booths.filter(({ id }) => boothIds.includes(id));
  const listedBooths = getBooths(events.flatMap(({ boothIds }) => boothIds)).slice(
    0,
    MAX_LISTED_COUNT,
  );
  const lines = events.map(({ name, time, boothIds }) => {
    const links = getBooths(boothIds).filter((booth) => listedBooths.includes(booth));
    const omittedCount = boothIds.length - links.length;
    const boothList = [
      ...links.map(formatBoothLink),
      omittedCount > 0 && ANSWER_TEXTS.otherBooths(omittedCount),
    ];
    return [`**${escapeMarkdown(name)}**`, time, boothList.filter(Boolean).join(', ')]
      .filter(Boolean)
      .join(' · ');
  });
  const footnote = fleet.hasMoreEvents && ANSWER_TEXTS.moreEvents;
  return {
    origin: 'fleet',
    text: formatList(ANSWER_TEXTS.events(events.length, day), lines, footnote),
    sources: listedBooths.map(createBoothSource),
  };
}

/** Refuses a command or answers a common fleet question. Returns null for any other question. */
export function findRuleAnswer(question: string, fleet: FleetSummary): Answer | null {
  const { namedBooths, maskedText } = findNamedBooths(question, fleet.booths);
  const intent = classifyQuestion(maskedText);
  if (intent === null) return null;
  if (intent === 'command') {
    const sources = [
      ...namedBooths.slice(0, MAX_LISTED_COUNT).map(createBoothSource),
      createGuideSource({ guideId: 'booth-controls' }),
    ];
    return { origin: 'none', text: ANSWER_TEXTS.commandRefusal, sources };
  }
  if (intent === 'today' || intent === 'tomorrow') return listEvents(fleet, intent);
  if (intent === 'namedBooths') return listBooths(ANSWER_TEXTS.namedBooths, namedBooths);
  if (fleet.booths.length > 0) return TOPIC_ANSWERS[intent](fleet);
  const sources = [createGuideSource({ guideId: 'first-booth' })];
  return { origin: 'fleet', text: ANSWER_TEXTS.noBooths, sources };
}
