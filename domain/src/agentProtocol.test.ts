import fc from 'fast-check';
import { expect, test } from 'vitest';

import { heartbeatRequestSchema } from './agentProtocol';
import { boothStateSchema } from './booth';

const levels = fc.option(fc.nat(100));
const heartbeats = fc.record({
  boothId: fc.uuid(),
  state: fc.constantFrom(...boothStateSchema.options),
  printer: fc.record({
    brand: fc.constantFrom('DNP', 'Citizen', 'other'),
    model: fc.string(),
    paperPct: levels,
    ribbonPct: levels,
    remainingPrints: fc.option(fc.nat(1000)),
    totalPrints: fc.option(fc.nat(1_000_000)),
    error: fc.option(fc.string({ minLength: 1 })),
  }),
  lat: fc.option(fc.double({ min: -90, max: 90, noNaN: true })),
  lng: fc.option(fc.double({ min: -180, max: 180, noNaN: true })),
  ts: fc.integer({ min: 0, max: 4e12 }).map((time) => new Date(time).toISOString()),
  sequence: fc.nat(),
});

test('a valid heartbeat is parsed unchanged, without unknown fields', () => {
  fc.assert(
    fc.property(heartbeats, fc.jsonValue(), (heartbeat, unknownField) => {
      expect(heartbeatRequestSchema.parse({ ...heartbeat, unknownField })).toEqual(heartbeat);
    }),
  );
});

test('an omitted printer or position is null', () => {
  fc.assert(
    fc.property(heartbeats, ({ boothId, state, ts }) => {
      const parsed = heartbeatRequestSchema.parse({ boothId, state, ts });
      expect(parsed).toMatchObject({ printer: null, lat: null, lng: null });
    }),
  );
});

test('a level must be an integer from 0 to 100', () => {
  const invalidLevels = fc.oneof(
    fc.integer({ max: -1 }),
    fc.integer({ min: 101 }),
    fc.double({ noInteger: true }),
    fc.string(),
  );
  fc.assert(
    fc.property(heartbeats, invalidLevels, (heartbeat, paperPct) => {
      const printer = { ...heartbeat.printer, paperPct };
      const { error } = heartbeatRequestSchema.safeParse({ ...heartbeat, printer });
      expect(error?.issues[0].path).toEqual(['printer', 'paperPct']);
    }),
  );
});

test('arbitrary JSON is refused without throwing', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      expect(heartbeatRequestSchema.safeParse(value).success).toBe(false);
    }),
  );
});
