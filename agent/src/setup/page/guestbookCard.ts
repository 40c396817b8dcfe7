import type { GuestbookStatus } from '../../guestbook/guestbook';
import { formatTimeLimit, TIME_LIMITS_SEC } from '../../guestbook/timeLimits';
import { getElement, renderBadge, setText, type Badge } from './dom';

function getBadge({ settings, hasAlbum }: GuestbookStatus): Badge {
  if (!settings.isEnabled) return ['Off', 'neutral'];
  return hasAlbum ? ['On', 'success'] : ['Waiting for an event', 'primary'];
}

function getDeviceHint({ devices }: GuestbookStatus): string {
  if (!devices) return 'Cameras and microphones are listed once the booth’s display is open.';
  if (devices.microphoneLabels.length === 0)
    return 'No microphone found. Guests need one to record.';
  if (devices.cameraLabels.length === 0)
    return 'No camera found. Guests can still record their voice.';
  return 'Choose a camera that the booth software doesn’t use: two programs can rarely share one.';
}

/** Keeps `selectedLabel` in the list while that device is unplugged. */
function renderOptions(id: string, labels: string[] | undefined, selectedLabel: string): void {
  const select = getElement<HTMLSelectElement>(id);
  const options = [...new Set(['', ...(labels ?? []), selectedLabel])].map((label) => {
    const suffix = labels && !labels.includes(label) ? ' (not connected)' : '';
    return new Option(label ? label + suffix : 'This PC’s default', label);
  });
  // Replacing the options would close an open list.
  if (options.map(({ textContent }) => textContent).join('') !== select.textContent) {
    select.replaceChildren(...options);
  }
  if (select.value !== selectedLabel) select.value = selectedLabel;
}

const getSelect = (id: string): HTMLSelectElement => getElement(id);

/** Leaves the operator's unsaved choices as they are. */
export function renderGuestbook(status: GuestbookStatus): void {
  const { devices } = status;
  renderBadge('guestbook-state', getBadge(status));
  setText('guestbook-devices-hint', getDeviceHint(status));
  renderOptions('camera', devices?.cameraLabels, getSelect('camera').value);
  renderOptions('microphone', devices?.microphoneLabels, getSelect('microphone').value);
}

export function fillGuestbookForm({ settings, devices }: GuestbookStatus): void {
  getElement<HTMLInputElement>('guestbook-enabled').checked = settings.isEnabled;
  getSelect('time-limit').replaceChildren(
    ...TIME_LIMITS_SEC.map((limit) => new Option(formatTimeLimit(limit), String(limit))),
  );
  getSelect('time-limit').value = String(settings.timeLimitSec);
  renderOptions('camera', devices?.cameraLabels, settings.cameraLabel);
  renderOptions('microphone', devices?.microphoneLabels, settings.microphoneLabel);
}
