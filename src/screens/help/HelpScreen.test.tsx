import { type Answer, QUESTION_MAX_LENGTH } from '@boothline/domain';
import { getGuideHref, GUIDES, parseHelpLink } from '@boothline/domain/src/help';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { createBooth, createPrinterStatus } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import { HELP_TOPICS } from '../../services/help/helpTopics';
import {
  advanceTime,
  applyChange,
  chooseOption,
  createPendingPromise,
  fillField,
  getButton,
  openTab,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

const UNAVAILABLE = 'Assistant unavailable, try again';

const pressLink = (name: string) =>
  applyChange(() => fireEvent.press(screen.getByRole('link', { name })));
const getHeading = (name: string) => screen.getByRole('heading', { name });

async function openAssistant(answer?: Answer) {
  const fake = await renderApp({ booths: [createBooth()] });
  if (answer) fake.chat.nextAnswer = answer;
  await openTab('Help');
  await chooseOption('Assistant');
  return { ...fake, askMock: jest.mocked(fake.chat.askAssistant) };
}

async function sendQuestion(text: string) {
  await fillField('Your question', text);
  await pressButton('Send question');
}

describe('the guides', () => {
  test('each help topic leads to an existing section', () => {
    const hrefs = Object.values(HELP_TOPICS).map(getGuideHref);

    expect(hrefs.filter((href) => parseHelpLink(href) === null)).toEqual([]);
  });

  test('can be searched, read and followed while offline', async () => {
    const fake = await renderApp();
    await applyChange(() => fake.setNetworkConnected(false));
    await openTab('Help');

    await fillField('Search guides', 'pritner jam');
    await pressButton(/Paper jam/);
    await pressLink('DNP');

    expect(getHeading(GUIDES['dnp-printers'].title)).toBeOnTheScreen();
  });

  test('a search without results becomes a draft question', async () => {
    await renderApp();
    await openTab('Help');

    await fillField('Search guides', 'zzzzqq');
    await pressButton('Ask the Assistant');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('zzzzqq');
  });

  test('a printer error links to its guide', async () => {
    await renderApp({
      booths: [createBooth()],
      printerStatuses: [createPrinterStatus({ error: 'Jam' })],
    });
    await pressButton(/Online/);

    await pressLink('Help with printer errors');

    expect(getHeading(GUIDES['printer-errors'].title)).toBeOnTheScreen();
  });
});

describe('the Assistant', () => {
  test('says where an answer comes from, and opens its source', async () => {
    await openAssistant({
      origin: 'guides',
      text: 'Passage',
      sources: [{ title: 'PINs', href: 'pins.md' }],
    });

    await pressButton(/How do I clear a paper jam/);
    expect(screen.getByText('From the guides')).toBeOnTheScreen();
    await pressButton('PINs');

    expect(getHeading(GUIDES.pins.title)).toBeOnTheScreen();
  });

  test('a failure keeps the chat and the question, and Retry reuses its ID', async () => {
    const { askMock } = await openAssistant();
    await sendQuestion('First');
    askMock.mockRejectedValueOnce(new ServiceError('unreachable', 'No response'));

    await sendQuestion('Second');
    await chooseOption('Guides');
    await chooseOption('Assistant');
    for (const text of ['First', 'Second', UNAVAILABLE])
      expect(screen.getByText(text)).toBeOnTheScreen();
    await pressButton('Retry');

    expect(askMock.mock.calls[2]).toEqual(askMock.mock.calls[1]);
    expect(screen.getAllByText('Second')).toHaveLength(1);
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });

  test('a failed question stays before a later one', async () => {
    const { askMock } = await openAssistant();
    askMock.mockRejectedValueOnce(new ServiceError('assistantUnavailable', 'No answer'));

    await sendQuestion('First');
    await sendQuestion('Second');

    expect(screen.getAllByText(/^(First|Second)$/).map(({ props }) => props.children)).toEqual([
      'First',
      'Second',
    ]);
  });

  test('a request without a response blocks sending until it times out', async () => {
    const { askMock } = await openAssistant();
    askMock.mockImplementationOnce(createPendingPromise);

    await sendQuestion('First');
    await fillField('Your question', 'Second');
    expect(getButton('Send question')).toBeDisabled();
    await advanceTime(36_000);

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(getButton('Send question')).toBeEnabled();
  });

  test('a rate limit says when to try again', async () => {
    const { askMock } = await openAssistant();
    askMock.mockRejectedValueOnce(new ServiceError('rateLimited', 'Limit', { retryAfterSec: 300 }));

    await sendQuestion('First');

    expect(screen.getByText(/Try again in 5 min/)).toBeOnTheScreen();
  });

  test('an overlong question is kept and not sent', async () => {
    const { askMock } = await openAssistant();

    await sendQuestion('x'.repeat(QUESTION_MAX_LENGTH + 3));

    expect(screen.getByText(/Remove 3\./)).toBeOnTheScreen();
    expect(askMock).not.toHaveBeenCalled();
  });

  test('model output has no images, and links only guides and source booths', async () => {
    const booth = createBooth();
    const href = `booth:${booth.id}`;
    await openAssistant({
      origin: 'model',
      text: `![](https://example.com/a.png) [web](https://example.com) <https://example.com> [call](tel:1) [two  \nlines](https://example.com) <img src="https://example.com/b.png"> [other](booth:other) [own](${href}) [guide](lock.md)`,
      sources: [{ title: booth.name, href }],
    });

    await sendQuestion('First');

    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
    expect(screen.getAllByRole('link')).toEqual(
      ['own', 'guide'].map((name) => screen.getByRole('link', { name })),
    );
    await pressLink('own');
    expect(getButton('Shutdown')).toBeOnTheScreen();
  });

  test('Clear chat asks first', async () => {
    const { chat } = await openAssistant();
    await sendQuestion('First');

    await pressButton('Clear chat');
    expect(chat.clearChat).not.toHaveBeenCalled();
    await pressButton('Clear chat');

    expect(getHeading('Ask about your booths')).toBeOnTheScreen();
  });

  test('offline, the chat stays readable and sending is disabled', async () => {
    const fake = await openAssistant();
    await sendQuestion('First');

    await applyChange(() => fake.setNetworkConnected(false));
    await fillField('Your question', 'Second');

    expect(screen.getByText('First')).toBeOnTheScreen();
    expect(getButton('Send question')).toBeDisabled();
  });
});
