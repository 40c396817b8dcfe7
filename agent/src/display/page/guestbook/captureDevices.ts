import type { CaptureDevices } from '../../../guestbook/guestbookSettings';
import { postToAgent } from '../postToAgent';

export type CaptureDevice = 'camera' | 'microphone';
export type CaptureFaultReason = 'busy' | 'missing' | 'refused';

export class CaptureError extends Error {
  constructor(
    readonly device: CaptureDevice,
    readonly reason: CaptureFaultReason,
  ) {
    super(`Opening the ${device} failed with reason ${reason}`);
  }
}

/** Chromium lists the default microphone again under these IDs. */
const ALIAS_DEVICE_IDS = ['default', 'communications'];
const VIDEO_CONSTRAINTS = { width: 1280, height: 720, frameRate: 30 };
/** By `DOMException.name`. Any other failure means that the device exists and did not start. */
const FAULT_REASONS: Record<string, CaptureFaultReason> = {
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
  NotAllowedError: 'refused',
  SecurityError: 'refused',
};

async function listDevices(device: CaptureDevice): Promise<MediaDeviceInfo[]> {
  const expectedKind = device === 'camera' ? 'videoinput' : 'audioinput';
  return (await navigator.mediaDevices.enumerateDevices()).filter(
    ({ kind, deviceId }) => kind === expectedKind && !ALIAS_DEVICE_IDS.includes(deviceId),
  );
}

async function listLabels(device: CaptureDevice): Promise<string[]> {
  return (await listDevices(device)).map(({ label }) => label).filter(Boolean);
}

/** The setup page has no capture permission, so it lists the devices that the display reports. */
export async function reportCaptureDevices(): Promise<void> {
  await postToAgent('capture-devices', {
    cameraLabels: await listLabels('camera'),
    microphoneLabels: await listLabels('microphone'),
  } satisfies CaptureDevices);
}

/** No other device replaces a chosen one: it could face away, or belong to the booth software. */
async function getSelector(device: CaptureDevice, label: string): Promise<MediaTrackConstraints> {
  if (!label) return {};
  const devices = await listDevices(device);
  const match = devices.find((candidate) => candidate.label === label);
  if (match) return { deviceId: { exact: match.deviceId } };
  // Without permission, the browser lists a device with an empty label.
  throw new CaptureError(device, devices[0]?.label === '' ? 'refused' : 'missing');
}

/** An empty `label` opens the default device. Rejects with a `CaptureError`. */
export async function openDevice(
  device: CaptureDevice,
  label: string,
): Promise<MediaStreamTrack[]> {
  const selector = await getSelector(device, label);
  const constraints =
    device === 'camera' ? { video: { ...VIDEO_CONSTRAINTS, ...selector } } : { audio: selector };
  try {
    return (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
  } catch (error) {
    throw new CaptureError(device, FAULT_REASONS[(error as DOMException).name] ?? 'busy');
  }
}
