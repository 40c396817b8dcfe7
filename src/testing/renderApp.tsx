import { act, fireEvent, render, screen } from '@testing-library/react-native';

import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../../dev/app/testing/fakeServices';
import { createApp } from '../createApp';

const SETTLE_STEP_MS = 10;
const SETTLE_STEP_COUNT = 5;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `change`, then lets the promises, effects and notifications that follow it finish. */
export async function applyChange(change: () => unknown = () => {}) {
  await act(async () => void change());
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(SETTLE_STEP_MS);
}

export async function launchApp(fake: FakeServices) {
  const App = createApp(fake.services);
  render(<App />);
  await applyChange();
  return fake;
}

/** Launches the whole app on fake services, signed in as the owner unless `options` differ. */
export function renderApp(options?: FakeServicesOptions) {
  return launchApp(createFakeServices(options));
}

/** Returns the last match, which is the one on a sheet when the screen below has the same name. */
export function getButton(name: string | RegExp) {
  return screen.getAllByRole('button', { name }).at(-1)!;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(getButton(name));
  await applyChange();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await applyChange();
}

export function pickValue(label: string, value: string) {
  return applyChange(() =>
    screen.getByLabelText(label).props.onChange({ target: { value, validity: { valid: true } } }),
  );
}

export function createPendingPromise() {
  return new Promise<never>(() => {});
}

export async function toggleSwitch(name: string) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await applyChange();
}

export async function chooseOption(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await applyChange();
}

/** A tab has the role `button` on iOS and `tab` on Android. */
export async function openTab(name: string) {
  fireEvent.press(screen.getByRole(/^(button|tab)$/, { name: new RegExp(`^${name}`) }));
  await applyChange();
}
