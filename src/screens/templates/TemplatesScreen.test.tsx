import {
  getSlotArrangement,
  getStandardSlotLayout,
  HOUR_MS,
  SEND_TEMPLATE_MAX_BOOTH_COUNT,
} from '@boothline/domain';
import { screen } from '@testing-library/react-native';

import type { FakeServicesOptions } from '../../../dev/app/testing/fakeServices';
import { createTemplate } from '../../../dev/app/testing/fakeTemplateServices';
import { createBooth, createEvent } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import {
  applyChange,
  chooseOption,
  fillField,
  getButton,
  launchApp,
  openTab,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

const template = createTemplate();

function createBoothWith({ format, slots } = getSlotArrangement(template.layout)) {
  const current = { templateId: 'old', revision: 1, name: 'Old', format, slots, eventId: null };
  return createBooth({ templates: { current, stored: [] } });
}

async function openTemplates(options: FakeServicesOptions = {}) {
  const fake = await renderApp({ templates: [template], booths: [createBoothWith()], ...options });
  await openTab('Templates');
  return fake;
}

async function openTemplate(options?: FakeServicesOptions) {
  const fake = await openTemplates(options);
  await pressButton(/^Garden strip/);
  return fake;
}

async function sendToAllBooths() {
  await pressButton('Send to booths');
  await pressButton('Select all');
  await pressButton(/^Send to \d/);
}

describe('the generator', () => {
  async function openLastStep() {
    const fake = await openTemplates({ templates: [], events: [createEvent()] });
    await pressButton('New template');
    await chooseOption('4 photos');
    await pressButton('Next');
    await chooseOption('Classic');
    await pressButton('Next');
    return fake.services.templates.saveTemplate;
  }

  test("saves the chosen layout and style with an event's name and date", async () => {
    const saveTemplate = await openLastStep();
    await pressButton('Fill in from an event');
    await pressButton(/^Garden Wedding/);
    await pressButton('Create template');

    const { name, layout } = saveTemplate.mock.calls[0][0];
    expect(name).toBe('Garden Wedding');
    expect(layout.background.color).toBe('#ffffff');
    expect(layout.layers.at(-1)).toMatchObject({ text: '12 JUNE 2027' });
    expect(screen.getByText('2×6 strip · 4 photos')).toBeOnTheScreen();
  });

  test.each([
    [' ', /Enter a title/],
    ['Gala 🎉', /can’t print 🎉/],
  ])('refuses the title %j', async (title, expectedError) => {
    const saveTemplate = await openLastStep();
    await fillField('Title', title);
    await pressButton('Create template');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(saveTemplate).not.toHaveBeenCalled();
  });
});

test('shows the templates after a launch with no network', async () => {
  const fake = await openTemplates();
  screen.unmount();
  fake.templateSources.templates.isDelivering = false;
  fake.setNetworkConnected(false);

  await launchApp(fake);
  await openTab('Templates');

  expect(getButton(/^Garden strip/)).toBeOnTheScreen();
});

test('offers Retry when the templates cannot load', async () => {
  const { templateSources } = await openTemplates({ templates: [] });
  await applyChange(() => templateSources.templates.fail(new ServiceError('refused', 'refused')));
  await pressButton('Retry');

  expect(screen.getByText('No templates yet')).toBeOnTheScreen();
});

test('lets staff send, and nothing else', async () => {
  await openTemplate({ role: 'staff' });
  expect(screen.queryByRole('button', { name: /Edit|Rename|Duplicate|Delete|New/ })).toBeNull();

  await sendToAllBooths();

  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

test('renames, duplicates and deletes', async () => {
  const { templateSources } = await openTemplate();
  const getNames = () => Object.values(templateSources.templates.data).map(({ name }) => name);
  await pressButton('Rename');
  await fillField('Template name', 'Barn');
  await pressButton('Save');
  await pressButton('Duplicate');
  expect(getNames()).toEqual(['Barn', 'Barn copy']);

  await pressButton('Delete template');
  await pressButton('Delete template');

  expect(getNames()).toEqual(['Barn']);
  expect(screen.queryByText('Barn copy')).toBeNull();
});

test('shows the positions to enter before it sends other slots', async () => {
  const { services } = await openTemplate({
    booths: [createBoothWith(getStandardSlotLayout('strip4'))],
  });
  await sendToAllBooths();

  expect(screen.getByText(/booth software on Mirror 1/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo 2, X 48, Y 480, Width 504, Height 396')).toBeOnTheScreen();
  expect(services.templates.sendTemplate).not.toHaveBeenCalled();
  await pressButton('Send anyway');
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

describe('an event whose template has other slots than its booth', () => {
  async function openEvent(fields) {
    const booths = [createBoothWith(getStandardSlotLayout('strip4'))];
    await renderApp({ templates: [template], booths, events: [createEvent(fields)] });
    await openTab('Calendar');
    await pressButton(/Garden Wedding/);
    await chooseOption('Details');
  }

  test('shows the positions to enter until it starts', async () => {
    await openEvent({ templateId: template.id, startsAt: Date.now() + HOUR_MS });

    expect(screen.getByText(/booth software on Mirror 1/)).toBeOnTheScreen();
  });

  test('shows them in its form when the template is chosen', async () => {
    await openEvent({ templateId: null });
    await pressButton('Edit');
    await pressButton(/^Choose a template/);
    await pressButton(/^Garden strip/);

    expect(screen.getByLabelText('Photo 2, X 48, Y 480, Width 504, Height 396')).toBeOnTheScreen();
  });
});

test('lists every delivery of the largest send', async () => {
  const { services } = await openTemplate();
  const boothIds = Array.from(
    { length: SEND_TEMPLATE_MAX_BOOTH_COUNT },
    (_, index) => `booth${index}`,
  );

  await applyChange(() =>
    services.templates.sendTemplate({ templateId: template.id, boothIds, sendId: 'send1' }),
  );

  expect(screen.getAllByText('Queued')).toHaveLength(SEND_TEMPLATE_MAX_BOOTH_COUNT);
});

test('renaming after a failed save publishes nothing until Retry', async () => {
  const { saveTemplate } = (await openTemplate()).services.templates;
  saveTemplate.mockRejectedValueOnce(
    new ServiceError('templateLimitReached', 'templateLimitReached'),
  );
  async function renameTemplate(name: string) {
    await pressButton('Rename');
    await fillField('Template name', name);
    await pressButton('Save');
  }
  await renameTemplate('Barn');

  await renameTemplate('Loft');

  expect(saveTemplate).toHaveBeenCalledTimes(1);
  expect(getButton('Retry')).toBeOnTheScreen();
});

test('repeats a failed send under the same sendId', async () => {
  const { sendTemplate } = (await openTemplate()).services.templates;
  sendTemplate.mockRejectedValueOnce(new ServiceError('unreachable', 'unreachable'));
  await sendToAllBooths();
  expect(screen.getByText(/Can’t reach Boothline/)).toBeOnTheScreen();

  await pressButton('Send to 1 booth');

  expect(sendTemplate.mock.calls[1]).toEqual(sendTemplate.mock.calls[0]);
});

test('cannot send a template with no photo slot', async () => {
  await openTemplate({
    templates: [createTemplate({ layout: { ...template.layout, layers: [] } })],
  });

  expect(getButton('Send to booths')).toBeDisabled();
  expect(screen.getByText('This template has no photos')).toBeOnTheScreen();
});

test('sends from Booth Detail, and shows why a delivery failed', async () => {
  const { templateDeliveries } = (
    await renderApp({ templates: [template], booths: [createBooth()] })
  ).templateSources;
  await pressButton(/Mirror 1/);
  await pressButton(/^Templates sent/);
  await pressButton('Send a template');
  await pressButton(/^Garden strip/);
  await pressButton('Send to 1 booth');
  const failure = {
    status: 'failed',
    failure: 'boothError',
    errorText: 'The disk is full',
  } as const;
  await applyChange(() => templateDeliveries.emit([{ ...templateDeliveries.data[0], ...failure }]));

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText(/The disk is full/)).toBeOnTheScreen();
});

test.each([
  ['keeps', 'template1', [], 'template1'],
  ['sets', null, [/^Choose a template/, /^Garden strip/], 'template1'],
  ['clears', 'template1', [/^Use no template/], null],
])('editing an event %s its template', async (_name, templateId, buttonNames, expectedId) => {
  const { sources } = await renderApp({
    templates: [template],
    booths: [createBooth()],
    events: [createEvent({ templateId })],
  });
  await openTab('Calendar');
  await pressButton(/Garden Wedding/);
  await pressButton('Edit');
  await fillField('Event name', 'Barn Wedding');
  for (const name of buttonNames) await pressButton(name);
  await pressButton('Save');

  expect(sources.events.data).toMatchObject([{ name: 'Barn Wedding', templateId: expectedId }]);
});
