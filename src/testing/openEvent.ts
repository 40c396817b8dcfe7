import type { FakeServicesOptions } from '../../dev/app/testing/fakeServices';
import { createBooth, createEvent } from '../../dev/app/testing/testDocuments';
import { openTab, pressButton, renderApp } from './renderApp';

/** Launches the app and opens Event Detail of Garden Wedding, which is live on Mirror 1. */
export async function openEvent(options: FakeServicesOptions = {}) {
  const fake = await renderApp({ booths: [createBooth()], events: [createEvent()], ...options });
  await openTab('Calendar');
  await pressButton(/Garden Wedding/);
  return fake;
}
