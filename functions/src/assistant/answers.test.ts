import { describe, expect, test, vi } from 'vitest';

import type { BoothSummary, FleetSummary } from './fleetSummary';
import { guideAssistant } from './guideAssistant';
import { createModelAssistant, MAX_ANSWER_LENGTH, MAX_PROMPT_BOOTH_COUNT } from './modelAssistant';
import { findNamedBooths } from './questionIntent';
import { findRuleAnswer, MAX_LISTED_COUNT } from './ruleAnswers';

function createBooth(id: string, name: string, fields: Partial<BoothSummary> = {}): BoothSummary {
  const levels = { paperPct: 80, ribbonPct: 80, remainingPrints: 320, isEstimated: false };
  return {
    id,
    name,
    status: 'running',
    lastSeen: '12 Jun, 18:00',
    printerError: null,
    paperRunsOut: null,
    isSoftwareCrashing: false,
    ...levels,
    ...fields,
  };
}

const createBooths = (count: number, fields: Partial<BoothSummary> = {}) =>
  Array.from({ length: count }, (_, index) => createBooth(`b${index}`, `Unit ${index}`, fields));

const FLEET: FleetSummary = {
  now: '12 Jun, 20:00',
  thresholdPct: 15,
  booths: [
    createBooth('fine', 'Mirror'),
    createBooth('low', 'Mirror 1', { paperPct: 15, ribbonPct: 15, remainingPrints: 60 }),
    createBooth('offline', 'Classic', { status: 'offline' }),
    createBooth('jammed', 'Glam', { printerError: { title: 'Paper jam', advice: 'Open it.' } }),
  ],
  events: [
    { name: 'Gala', time: '12 Jun, 18:00–23:00', days: ['today'], boothIds: ['fine'] },
    { name: 'Prom', time: '13 Jun, 18:00–23:00', days: ['tomorrow'], boothIds: ['jammed'] },
  ],
  hasMoreEvents: false,
};
const LOW_PAPER_QUESTION = 'Which booths are low on paper?';

describe('findRuleAnswer', () => {
  test.each([
    [LOW_PAPER_QUESTION, ['low']],
    ['anyone running out of ribbon', ['low']],
    ['Is any booth offline?', ['offline']],
    ['any printer errors?', ['jammed']],
    ['Is everything OK?', ['low', 'offline', 'jammed']],
    ['How many booths do I have?', ['fine', 'low', 'offline', 'jammed']],
    ['How much paper does MIRROR 1 have left?', ['low']],
    ["How is Mirror's paper?", ['fine']],
    ['What’s Mirror 1’s ribbon level?', ['low']],
    ['What events are on today?', ['fine']],
    ['what’s on tomorrow', ['jammed']],
    ['Which booths at tonight’s event are low on paper?', ['low']],
    ['Is Glam jammed or offline at the event now?', ['jammed']],
    ['What is the status of today’s events?', ['fine']],
  ])('"%s" links the booths %j', (question, boothIds) => {
    const answer = findRuleAnswer(question, FLEET);

    expect(answer?.origin).toBe('fleet');
    expect(answer?.sources.flatMap(({ href }) => href.split('booth:')[1] ?? [])).toEqual(boothIds);
  });

  test.each([
    'Restart Mirror 1',
    'Can you shut down all booths?',
    'please turn Glam off',
    'reboot',
  ])('"%s" is refused as a command', (question) =>
    expect(findRuleAnswer(question, FLEET)?.text).toMatch(/^I can’t run commands/),
  );

  test.each([
    'How do I restart Mirror 1?',
    'What happens if a booth is offline?',
    'How do I change the low paper alert?',
    'Why is Classic offline?',
    'lock screen image',
  ])('"%s" is left to the AssistantService', (question) => {
    expect(findRuleAnswer(question, FLEET)).toBeNull();
  });

  test.each([
    ['Sam’s Booth', "Sam's booth's paper", 'namedbooth paper'],
    ['Sam’s Booth', 'sams booth paper', 'namedbooth paper'],
    ['Booth', 'Which booths are low?', 'which booths are low'],
  ])('the name "%s" masks "%s" as "%s"', (name, question, expectedText) => {
    expect(findNamedBooths(question, [createBooth('b1', name)]).maskedText).toBe(expectedText);
  });

  test('marks the levels of an offline booth as last known', () => {
    expect(findRuleAnswer('Is Classic online?', FLEET)?.text).toContain(
      'offline, last seen 12 Jun, 18:00, last known 80% paper',
    );
  });

  test.each([
    [LOW_PAPER_QUESTION, { paperRunsOut: '12 Jun, 21:40' }, 'runs out around 12 Jun, 21:40'],
    ['Any problems?', { isSoftwareCrashing: true }, 'software keeps closing'],
  ])('"%s" lists a booth with %j', (question, fields, expectedText) => {
    const booths = createBooths(1, fields);

    expect(findRuleAnswer(question, { ...FLEET, booths })?.text).toContain(expectedText);
  });

  test('says how many levels are unknown', () => {
    const booths = createBooths(2, { paperPct: null, ribbonPct: null });

    expect(findRuleAnswer(LOW_PAPER_QUESTION, { ...FLEET, booths })?.text).toContain(
      '2 booths don’t report a level.',
    );
  });

  test('lists MAX_LISTED_COUNT booths and counts the rest', () => {
    const booths = createBooths(500, { paperPct: 5 });
    const answer = findRuleAnswer(LOW_PAPER_QUESTION, { ...FLEET, booths });

    expect(answer?.sources).toHaveLength(MAX_LISTED_COUNT);
    expect(answer?.text).toMatch(/^500 booths .*…and 490 more\.$/s);
  });

  test('escapes Markdown in a name', () => {
    const booths = [createBooth('id', '*A*](lock.md)', { paperPct: 5 })];

    expect(findRuleAnswer(LOW_PAPER_QUESTION, { ...FLEET, booths })?.text).toContain(
      '[\\*A\\*\\](lock.md)](booth:id)',
    );
  });
});

describe('guideAssistant', () => {
  const askGuides = (question: string) =>
    guideAssistant.answerQuestion({ question, history: [], fleet: FLEET });

  test('quotes a passage for a question that names a booth', async () => {
    expect(await askGuides('Why is Classic offline?')).toMatchObject({
      origin: 'guides',
      text: expect.stringContaining('Check that the PC is on'),
      sources: [{ href: 'offline.md#a-booth-shows-as-offline' }],
    });
  });

  test('says when it has no answer', async () => {
    expect(await askGuides('Who won the match?')).toEqual({
      origin: 'none',
      text: expect.stringContaining('couldn’t find that'),
      sources: [],
    });
  });
});

describe('the model assistant', () => {
  async function askModel(completion: string, question = 'Paper jam?', fleet = FLEET) {
    const createCompletion = vi.fn(async (_messages) => completion);
    const assistant = createModelAssistant({ createCompletion });
    const answer = await assistant.answerQuestion({ question, history: [], fleet });
    return { answer, prompt: createCompletion.mock.calls[0][0][0].content };
  }

  test('sends the matching guide section', async () => {
    expect((await askModel('Answer')).prompt).toContain('pull out the jammed paper');
  });

  test('sends at most MAX_PROMPT_BOOTH_COUNT booths, among them the named one', async () => {
    const { prompt } = await askModel('Answer', 'Why is Unit 499 slow?', {
      ...FLEET,
      booths: createBooths(500),
    });

    expect(prompt.match(/"booth:/g)).toHaveLength(MAX_PROMPT_BOOTH_COUNT);
    expect(prompt).toContain('"Unit 499"');
  });

  test('takes only existing guides and booths of the fleet as sources', async () => {
    const { answer } = await askModel(
      '[a](https://example.com) [b](booth:other) [c](missing.md) [d](booth:jammed) [e](pins.md)',
    );

    expect(answer.sources).toEqual([
      { title: 'Glam', href: 'booth:jammed' },
      { title: 'Set shutdown and staff PINs', href: 'pins.md' },
    ]);
  });

  test('truncates to MAX_ANSWER_LENGTH', async () => {
    expect((await askModel('x'.repeat(9000))).answer.text).toHaveLength(MAX_ANSWER_LENGTH);
  });
});
