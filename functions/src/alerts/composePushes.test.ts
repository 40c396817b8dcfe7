import { expect, test } from 'vitest';

import { composePushes, MAX_SEPARATE_OFFLINE_PUSHES } from './composePushes';

function createAlert(type, message, boothName = 'Lobby') {
  const id = `${boothName}-${type}`;
  return { id, userId: 'user', boothId: boothName, boothName, type, title: type, message };
}

const createOfflineAlerts = (count) =>
  Array.from({ length: count }, (_, index) => createAlert('offline', '', `B${index}`));

test.each([
  ['14%', '14%'],
  ['9%', 'Paper 14%\nRibbon 9%'],
])('combines paper at 14%% with ribbon at %s', (ribbonMessage, body) => {
  const alerts = [createAlert('paperLow', '14%'), createAlert('ribbonLow', ribbonMessage)];

  expect(composePushes(alerts)).toMatchObject([{ title: 'Lobby: paper and ribbon low', body }]);
});

test('pushes an error apart from the levels', () => {
  const alerts = ['paperLow', 'ribbonLow', 'printerError'].map((type) => createAlert(type, ''));

  expect(composePushes(alerts).map(({ data }) => data.alertIds)).toEqual([
    ['Lobby-paperLow', 'Lobby-ribbonLow'],
    ['Lobby-printerError'],
  ]);
});

test('summarizes many offline booths', () => {
  expect(composePushes(createOfflineAlerts(300))).toEqual([
    {
      userId: 'user',
      title: '300 booths are offline',
      body: 'B0, B1, B2 and 297 more',
      data: { boothId: 'B0', alertIds: ['B0-offline'] },
    },
  ]);
});

test('does not count a muted booth toward a summary', () => {
  const [firstAlert, ...otherAlerts] = createOfflineAlerts(MAX_SEPARATE_OFFLINE_PUSHES + 1);

  const pushes = composePushes([{ ...firstAlert, isMuted: true }, ...otherAlerts]);

  expect(pushes.map(({ data }) => data.boothId)).toEqual(otherAlerts.map(({ boothId }) => boothId));
});
