import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * Lets the origin of `url`, and no other, use the camera and the microphone without a prompt. Call
 * it while the browser is closed. It replaces the profile's preferences, and with them the grant to
 * an earlier port.
 *
 * These are the preferences behind the policies `AudioCaptureAllowedUrls` and
 * `VideoCaptureAllowedUrls`. Unlike a site permission, they also apply in a private window, which
 * Edge's kiosk mode uses.
 */
export async function grantCapture(profileDirectory: string, url: string): Promise<void> {
  const origins = [new URL(url).origin];
  const hardware = {
    audio_capture_enabled: false,
    audio_capture_allowed_urls: origins,
    video_capture_enabled: false,
    video_capture_allowed_urls: origins,
  };
  const directory = path.join(profileDirectory, 'Default');
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'Preferences'), JSON.stringify({ hardware }));
}
