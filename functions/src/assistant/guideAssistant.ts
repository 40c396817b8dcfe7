import { findPassages } from '@boothline/domain/src/help';

import { createGuideSource, removeDuplicateSources } from './answerSources';
import { ANSWER_TEXTS } from './answerTexts';
import type { AssistantService } from './assistantService';
import { replaceBoothNames } from './questionIntent';

/** Quotes the guide sections that match the question. It needs no model. */
export const guideAssistant: AssistantService = {
  async answerQuestion({ question, fleet }) {
    const passages = findPassages(replaceBoothNames(question, fleet.booths));
    if (passages.length === 0) return { origin: 'none', text: ANSWER_TEXTS.noAnswer, sources: [] };
    return {
      origin: 'guides',
      text: passages.map(({ heading, body }) => `### ${heading}\n\n${body}`).join('\n\n'),
      sources: removeDuplicateSources(passages.map(createGuideSource)),
    };
  },
};
