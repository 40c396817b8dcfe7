import { HOUR_MS, MINUTE_MS, PIN_LOCKOUT_MS, SECOND_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import {
  createConfiguredBooth,
  PIN_CONFIG,
  SHUTDOWN_PIN,
  STAFF_PIN,
  WRONG_PIN,
} from '../testing/configuredBooth';
import { advanceTime } from '../testing/testBooth';

async function createBoothAfterWrongPins(attemptCount: number) {
  const booth = await createConfiguredBooth(PIN_CONFIG);
  const attempts = Array.from({ length: attemptCount }, () => booth.submitPin(WRONG_PIN));
  return Object.assign(booth, { outcomes: await Promise.all(attempts) });
}

test('counts concurrent attempts one at a time', async () => {
  const { outcomes } = await createBoothAfterWrongPins(6);
  expect(outcomes).toEqual(['wrong', 'wrong', 'wrong', 'wrong', 'lockedOut', 'lockedOut']);
});

test('blocks entry for 5 minutes across a reboot with no network', async () => {
  const booth = await createBoothAfterWrongPins(5);
  await advanceTime(MINUTE_MS);
  await booth.rebootOffline();
  await advanceTime(PIN_LOCKOUT_MS - MINUTE_MS - SECOND_MS);
  expect(await booth.submitPin(SHUTDOWN_PIN)).toBe('lockedOut');
  await advanceTime(SECOND_MS);
  expect(await booth.submitPin(SHUTDOWN_PIN)).toBe('shuttingDown');
});

test.each([HOUR_MS, -HOUR_MS])('keeps the lockout when the clock steps %i ms', async (stepMs) => {
  const booth = await createBoothAfterWrongPins(5);
  await booth.rebootOffline(() => vi.setSystemTime(Date.now() + stepMs));
  const remainingMs = booth.getContent().pinLockoutEndsAt - booth.getDisplay().now();
  expect(remainingMs).toBe(PIN_LOCKOUT_MS - 100);
});

test('tells the display when the lockout ends', async () => {
  const display = (await createBoothAfterWrongPins(5)).getDisplay();
  const listener = vi.fn(() => display.getContent().pinLockoutEndsAt);
  display.onChange(listener);
  await advanceTime(PIN_LOCKOUT_MS);
  expect(listener).toHaveLastReturnedWith(null);
});

test('keeps the count of wrong attempts across a reboot', async () => {
  const booth = await createBoothAfterWrongPins(4);
  await booth.rebootOffline();
  expect(await booth.submitPin(WRONG_PIN)).toBe('lockedOut');
});

test('resets the count after a right PIN', async () => {
  const { submitPin } = await createBoothAfterWrongPins(4);
  await submitPin(STAFF_PIN);
  expect(await submitPin(WRONG_PIN)).toBe('wrong');
});

test('answers a wrong PIN only after saving the attempt', async () => {
  const { storage, submitPin } = await createConfiguredBooth(PIN_CONFIG);
  let finishWrite = () => {};
  const write = vi.spyOn(storage, 'write');
  write.mockImplementationOnce(() => new Promise((resolve) => (finishWrite = resolve)));
  const onAnswer = vi.fn();
  const answer = submitPin(WRONG_PIN).then(onAnswer);
  await vi.waitFor(() => expect(write).toHaveBeenCalled(), { timeout: 5000 });
  await advanceTime();
  expect(onAnswer).not.toHaveBeenCalled();
  finishWrite();
  await answer;
  expect(onAnswer).toHaveBeenCalledWith('wrong');
});

test('counts attempts with a full disk', async () => {
  const { storage, submitPin } = await createBoothAfterWrongPins(4);
  storage.isFull = true;
  expect(await submitPin(WRONG_PIN)).toBe('lockedOut');
});

test('refuses a PIN that has been turned off', async () => {
  const { changeConfig, submitPin } = await createConfiguredBooth(PIN_CONFIG);
  await changeConfig({ shutdownPinHash: null });
  expect(await submitPin(SHUTDOWN_PIN)).toBe('wrong');
});
