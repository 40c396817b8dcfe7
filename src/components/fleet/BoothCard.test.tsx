import { fireEvent, screen } from '@testing-library/react-native';

import { createBooth, createPrinterStatus } from '../../../dev/app/testing/testDocuments';
import { formatCounter } from '../../locales/format';
import { applyChange, pressButton, renderApp } from '../../testing/renderApp';

// Each render of a card formats its counter once, which makes the renders countable.
jest.mock('../../locales/format', () => {
  const format = jest.requireActual('../../locales/format');
  return { ...format, formatCounter: jest.fn(format.formatCounter) };
});

test.each([
  ['outside', false],
  ['in', true],
])(
  'with 500 booths, a heartbeat renders one card %s the selection mode',
  async (_, isSelecting) => {
    const booths = Array.from({ length: 500 }, (_, index) =>
      createBooth({ id: `booth${index}`, name: `Booth ${index}` }),
    );
    const printerStatuses = booths.map(({ id }) => createPrinterStatus({ boothId: id }));
    const { putBooth } = await renderApp({ booths, printerStatuses });
    if (isSelecting) {
      await pressButton('Select booths');
      await applyChange(() => fireEvent.press(screen.getAllByRole('checkbox')[0]));
    }
    jest.mocked(formatCounter).mockClear();

    await applyChange(() => putBooth({ ...booths[1], lastSeenAt: Date.now() }));

    expect(jest.mocked(formatCounter).mock.calls.map(([booth]) => booth.id)).toEqual(['booth1']);
  },
);
