import type { Page } from '@playwright/test';

export const CAPTURE_PERMISSIONS = ['camera', 'microphone'];
/** Labels of Chromium's fake devices, which `playwright.config.ts` enables. */
export const FAKE_CAMERA_LABEL = 'fake_device_0';
export const FAKE_MICROPHONE_LABEL = 'Fake Audio Input 2';

/** Makes `getUserMedia` reject a request for `kind` with a `DOMException` named `errorName`. */
export function failCapture(page: Page, kind: 'audio' | 'video', errorName: string) {
  return page.evaluate(
    ([failingKind, name]) => {
      const { mediaDevices } = navigator;
      mediaDevices.getUserMedia = (constraints = {}) =>
        failingKind in constraints
          ? Promise.reject(new DOMException('', name))
          : MediaDevices.prototype.getUserMedia.call(mediaDevices, constraints);
    },
    [kind, errorName],
  );
}

/** Returns a handle to an array of every track that `page` opens from now on. */
export function collectTracks(page: Page) {
  return page.evaluateHandle(() => {
    const tracks: MediaStreamTrack[] = [];
    const { getUserMedia } = MediaDevices.prototype;
    MediaDevices.prototype.getUserMedia = async function (constraints) {
      const stream = await getUserMedia.call(this, constraints);
      tracks.push(...stream.getTracks());
      return stream;
    };
    return tracks;
  });
}
