import type { BoothState } from '@boothline/domain';

import type { SetupStatus } from '../setupProtocol';
import { renderBadge, setText, setVisible, type Badge } from './dom';
import { renderLocalApi } from './localApiCard';
import { renderLocation } from './renderLocation';
import { renderPrinter } from './renderPrinter';
import { renderTemplate } from './renderTemplate';
import { renderUploads } from './renderUploads';

export const AGENT_UNREACHABLE_TEXT = 'Boothline is not running on this PC. Open it again.';

const STATE_BADGES: Record<BoothState, Badge> = {
  idle: ['Idle', 'primary'],
  running: ['Running', 'success'],
  stopped: ['Stopped', 'warning'],
  locked: ['Locked', 'neutral'],
  offline: ['Powering off', 'neutral'],
};

/** Only a paired booth has a badge. */
const CONNECTION_BADGES: Partial<Record<SetupStatus['connection'], Badge>> = {
  connecting: ['Connecting…', 'neutral'],
  connected: ['Connected', 'success'],
  reconnecting: ['Offline', 'warning'],
};

const CONNECTION_NOTICES: Partial<Record<SetupStatus['connection'], string>> = {
  reconnecting: "Can't reach the server. Check this PC's internet. Boothline keeps trying.",
  revoked: 'This booth was deleted in the app, or paired with another PC. Pair it with a new code.',
  stateCorrupt: "This PC's saved pairing was damaged. Re-pair the booth in the app for a new code.",
};

const DISPLAY_WARNINGS: Partial<Record<SetupStatus['displayStatus'], string>> = {
  browserMissing: 'No browser was found for it. Install Microsoft Edge or Chromium on this PC.',
  unsupportedDesktop: 'Log on to an X11 desktop, and install xdotool on this PC.',
};

export function renderNotice(text: string): void {
  setText('notice', text);
  setVisible('notice', text !== '');
}

export function isPaired(status: SetupStatus): boolean {
  return status.connection in CONNECTION_BADGES;
}

/** Renders everything except the inputs, whose content belongs to the operator. */
export function renderStatus(status: SetupStatus): void {
  renderNotice(CONNECTION_NOTICES[status.connection] ?? '');
  renderBadge('connection', CONNECTION_BADGES[status.connection] ?? ['', 'neutral']);
  renderBadge('state', STATE_BADGES[status.state]);
  setText('version', `Version ${status.agentVersion}`);
  setText('booth-name', status.pairing?.name ?? '');
  setText('server', status.pairing?.serverUrl ?? '');
  setVisible('cancel-pairing', isPaired(status));
  setVisible('restart-warning', !status.isAutostartEnabled || !status.hasAutomaticLogon);
  setVisible('autostart-warning', !status.isAutostartEnabled);
  setVisible('logon-warning', !status.hasAutomaticLogon);
  setVisible('sleep-warning', !status.isKeepingAwake);
  setVisible('display-warning', status.displayStatus in DISPLAY_WARNINGS);
  setText('display-warning-text', DISPLAY_WARNINGS[status.displayStatus] ?? '');
  renderUploads(status.uploads);
  renderPrinter(status.printer);
  renderTemplate(status);
  renderLocalApi(status.localApi);
  renderLocation(status.location);
}
