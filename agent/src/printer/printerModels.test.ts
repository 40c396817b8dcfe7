import { expect, test } from 'vitest';

import { getPrinterBrand, getRollCapacity } from './printerModels';

test.each([
  ['DS-RX1', '4x6', 700],
  ['RX1HS', '6x4 (PC)', 700],
  ['DP-DS620', '5x7', 230],
  ['DS620A', '6 X 8', 200],
  ['CITIZEN CZ-01', '4x8', 110],
  ['QW410', '4.5x8', null],
  ['DS820', '4x6', null],
  ['DS40', '', null],
])('%s with %s media holds %s prints', (model, media, expected) => {
  expect(getRollCapacity(model, media)).toBe(expected);
});

test.each([
  ['DS-RX1 (Copy 1)', 'DNP'],
  ['Dai Nippon Printing DS80', 'DNP'],
  ['CY-02', 'Citizen'],
  ['EPSON Stylus Photo RX100', 'other'],
  ['Microsoft Print To PDF', 'other'],
])('the brand of %s is %s', (model, expected) => {
  expect(getPrinterBrand(model)).toBe(expected);
});
