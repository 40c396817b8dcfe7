import { setImmediate } from 'node:timers/promises';

import { CANVAS_DIMENSIONS, TEMPLATE_IMAGE_MAX_BYTES, type Vector } from '@boothline/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTemplate } from '../../../dev/app/testing/fakeTemplateServices';
import { ServiceError } from '../../services/serviceError';
import type { Draft } from '../../services/templates/draft';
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

const STAGE_PADDING = 16;
const DRAFT_PATH = 'template-drafts/user1/org1/drafts/template1.json';
const LOGO = {
  uri: '',
  bytes: new Uint8Array(3),
  extension: 'png',
  width: 400,
  height: 400,
} as const;

// Gesture Handler binds setImmediate once, to install callbacks. A fake one dies with its test.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] }));

/** Opens the editor on a stage where one print pixel is one point. */
async function openEditor() {
  const fake = await renderApp({ templates: [createTemplate()] });
  await openTab('Templates');
  await pressButton(/^Garden strip/);
  await pressButton('Edit');
  const { width, height } = CANVAS_DIMENSIONS['2x6'];
  const layout = { width: width + 2 * STAGE_PADDING, height: height + 2 * STAGE_PADDING };
  await applyChange(() =>
    fireEvent(screen.getByTestId('editorStage'), 'layout', { nativeEvent: { layout } }),
  );
  const getDraft = (): Draft => JSON.parse(fake.files.get(DRAFT_PATH) as string);
  return { ...fake, getLayers: () => getDraft().content.layout.layers };
}

function toStagePoint({ x, y }: Vector) {
  return { x: x + STAGE_PADDING, y: y + STAGE_PADDING };
}

async function fireGesture(testId: string, events: object[]) {
  await setImmediate();
  await applyChange(() => fireGestureHandler(getByGestureTestId(testId), events));
}

function tapCanvas(point: Vector) {
  return fireGesture('canvasTap', [toStagePoint(point)]);
}

function dragOnCanvas(start: Vector, end: Vector, endState: State = State.END) {
  return fireGesture('canvasPan', [
    { state: State.BEGAN, ...toStagePoint(start) },
    { state: State.ACTIVE, ...toStagePoint(start) },
    { state: State.ACTIVE, ...toStagePoint(end) },
    { state: endState, ...toStagePoint(end) },
  ]);
}

test('a drag moves a photo, and undo and redo step through it', async () => {
  const { getLayers, files } = await openEditor();

  await dragOnCanvas({ x: 300, y: 200 }, { x: 302, y: 250 });
  expect(getLayers()[1]).toMatchObject({ x: 48, y: 110 });
  await pressButton('Undo');
  expect(files.has(DRAFT_PATH)).toBe(false);
  await pressButton('Redo');
  expect(getLayers()[1]).toMatchObject({ y: 110 });
});

test('a drag that the system cancels changes nothing', async () => {
  await openEditor();

  await dragOnCanvas({ x: 300, y: 200 }, { x: 300, y: 250 }, State.CANCELLED);

  expect(getButton('Undo')).toBeDisabled();
});

test('a corner of the selected photo resizes it', async () => {
  const { getLayers } = await openEditor();

  await tapCanvas({ x: 300, y: 200 });
  await dragOnCanvas({ x: 552, y: 456 }, { x: 452, y: 356 });

  expect(getLayers()[1]).toMatchObject({ x: 48, y: 60, width: 404, height: 296 });
});

test('selects, reorders, positions and duplicates without gestures', async () => {
  const { getLayers } = await openEditor();
  await pressButton('Layers');
  await chooseOption('Photo 1');
  await pressButton('Send Photo 1 backward');
  await pressButton('Done');
  await pressButton('Edit item');
  await chooseOption('Position');
  await fillField('Width', '300');
  await pressButton('Increase Y');
  await pressButton('Duplicate item');

  expect(getLayers()[0]).toMatchObject({ type: 'slot', x: 48, y: 66, width: 300 });
  expect(getLayers().at(-1)).toMatchObject({ type: 'slot', x: 78, y: 96, width: 300 });
});

test('typing a size digit by digit leaves the position alone', async () => {
  const { getLayers } = await openEditor();
  await tapCanvas({ x: 300, y: 200 });
  await pressButton('Edit item');
  await chooseOption('Position');
  for (const text of ['4', '40', '4000', '400']) await fillField('Width', text);

  expect(getLayers()[1]).toMatchObject({ x: 48, width: 400 });
});

test('refuses a fifth photo', async () => {
  const { getLayers } = await openEditor();
  await pressButton('Photo');
  await pressButton('Photo');

  expect(screen.getByText('A template holds up to 4 photos.')).toBeOnTheScreen();
  expect(getLayers().filter(({ type }) => type === 'slot')).toHaveLength(4);
});

test('undoes a run of keystrokes at once', async () => {
  const { getLayers } = await openEditor();
  await pressButton('Text');
  await fillField('Words', 'H');
  await fillField('Words', 'Hi');
  await pressButton('Undo');

  expect(getLayers().at(-1)).toMatchObject({ text: 'Your text' });
});

test('Save returns to a text that its font cannot print', async () => {
  const { services } = await openEditor();
  await pressButton('Text');
  await fillField('Words', 'Hi 🎉');
  await pressButton('Done');
  await pressButton('Save');

  expect(screen.getByText(/can’t print 🎉/)).toBeOnTheScreen();
  expect(services.templates.saveTemplate).not.toHaveBeenCalled();
});

test('explains denied photo access, and opens Settings', async () => {
  const { photoLibrary } = (await openEditor()).services;
  photoLibrary.pickImage.mockRejectedValueOnce(new ServiceError('photoAccessDenied', 'denied'));
  await pressButton('Image');
  await pressButton(/Settings/);

  expect(photoLibrary.openSettings).toHaveBeenCalled();
});

test('refuses an image above the size limit', async () => {
  const { photoLibrary } = (await openEditor()).services;
  photoLibrary.pickImage.mockResolvedValueOnce({
    ...LOGO,
    bytes: new Uint8Array(TEMPLATE_IMAGE_MAX_BYTES + 1),
  });
  await pressButton('Image');

  expect(screen.getByText(/too large/)).toBeOnTheScreen();
  expect(getButton('Undo')).toBeDisabled();
});

test('a failed upload keeps the design and offers Retry', async () => {
  const { services, templateSources } = await openEditor();
  services.photoLibrary.pickImage.mockResolvedValueOnce(LOGO);
  services.templates.uploadImage.mockRejectedValueOnce(new ServiceError('uploadFailed', 'failed'));
  await pressButton('Image');
  await pressButton('Save');
  expect(screen.getByText('Upload failed')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(templateSources.templates.data.template1.layout.layers.at(-1)).toMatchObject({
    imageName: expect.stringMatching(/\.png$/),
  });
});

test('says so when the phone cannot store the draft', async () => {
  const { services } = await openEditor();
  jest.spyOn(services.fileStore, 'writeFile').mockRejectedValue(new Error('No space left'));
  await pressButton('Photo');

  expect(screen.getByText('Couldn’t keep this on your phone')).toBeOnTheScreen();
  expect(screen.queryByText(/saved on this phone/)).toBeNull();
});

test('tells the operator when both versions were kept', async () => {
  const { templateSources } = await openEditor();
  await pressButton('Photo');
  await applyChange(() =>
    templateSources.templates.emit({ template1: createTemplate({ revision: 2 }) }),
  );
  await pressButton('Save');
  expect(screen.getByText('2×6 strip · 3 photos')).toBeOnTheScreen();

  await pressButton('Open my version');

  expect(screen.getByText('2×6 strip · 4 photos')).toBeOnTheScreen();
});

test('sign-out names the drafts, keeps them and clears the cache', async () => {
  const fake = await openEditor();
  await pressButton('Photo');
  screen.unmount();
  await launchApp(fake);
  await pressButton('Account');
  await pressButton('Sign out');
  expect(screen.getByText(/This phone has 1 template draft,/)).toBeOnTheScreen();

  await pressButton('Sign out');

  expect([...fake.files.keys()]).toEqual([DRAFT_PATH]);
});

test('deleting the account deletes the drafts', async () => {
  const { sources, files } = await openEditor();
  await pressButton('Photo');
  const departure = { reason: 'deletionRequested' };

  await applyChange(() =>
    sources.session.emit({ userId: 'user1', orgId: null, departure } as never),
  );

  expect([...files.keys()]).toEqual([]);
});
