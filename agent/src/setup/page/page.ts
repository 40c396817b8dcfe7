import type { SetupStatus } from '../setupProtocol';
import { getElement, setText, setVisible } from './dom';
import { connectForm } from './forms';
import { AGENT_UNREACHABLE_TEXT, isPaired, renderNotice, renderStatus } from './renderStatus';

const STATUS_INTERVAL_MS = 1000;

let visibleView: 'pair' | 'status' | null = null;
let isPairingAgain = false;

const getInput = (id: string): HTMLInputElement => getElement(id);

function fillInputs(status: SetupStatus): void {
  getInput('server-url').value = status.pairing?.serverUrl ?? status.defaultServerUrl;
  getInput('code').value = '';
  getInput('name').value = status.pairing?.name ?? '';
  getInput('software').value = status.softwarePath ?? '';
  getInput('program').value = status.softwarePath ?? '';
  getInput('autostart').checked = status.isAutostartEnabled;
}

function showStatus(status: SetupStatus): void {
  renderStatus(status);
  const view = isPaired(status) && !isPairingAgain ? 'status' : 'pair';
  if (view === visibleView) return;
  visibleView = view;
  fillInputs(status);
  setVisible('pair-view', view === 'pair');
  setVisible('status-view', view === 'status');
  if (view === 'pair') getInput(getInput('server-url').value ? 'code' : 'server-url').focus();
}

async function refreshStatus(): Promise<void> {
  try {
    showStatus(await (await fetch('/api/status')).json());
  } catch {
    renderNotice(AGENT_UNREACHABLE_TEXT);
    setText('connection', '');
  }
}

function setPairingAgain(isEnabled: boolean): void {
  isPairingAgain = isEnabled;
  void refreshStatus();
}

connectForm(getElement('pair-form'), { url: '/api/pair', pendingText: 'Pairing…' }, (status) => {
  isPairingAgain = false;
  showStatus(status);
  fillInputs(status);
});
connectForm(
  getElement('settings-form'),
  { url: '/api/settings', pendingText: 'Saving…' },
  (status) => {
    showStatus(status);
    fillInputs(status);
    setText('saved', 'Saved');
  },
);
getElement('settings-form').addEventListener('input', () => setText('saved', ''));
getElement('pair-again').addEventListener('click', () => setPairingAgain(true));
getElement('cancel-pairing').addEventListener('click', () => setPairingAgain(false));

void refreshStatus();
setInterval(() => document.hidden || refreshStatus(), STATUS_INTERVAL_MS);
