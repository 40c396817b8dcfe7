import type { AccessRefusal, SetupStatus } from '../setupProtocol';
import { getElement, setText, setVisible } from './dom';
import { connectForm } from './forms';
import { fillGuestbookForm, renderGuestbook } from './guestbookCard';
import { connectCopyButtons } from './localApiCard';
import { formatCoordinates } from './renderLocation';
import { AGENT_UNREACHABLE_TEXT, isPaired, renderNotice, renderStatus } from './renderStatus';
import { renderRestriction } from './restrictedView';

const STATUS_INTERVAL_MS = 1000;

const VIEWS = ['pair', 'status', 'restricted'] as const;
type View = (typeof VIEWS)[number];

let visibleView: View | null = null;
let isPairingAgain = false;

const getInput = (id: string): HTMLInputElement => getElement(id);

/** Fills each form of a paired booth. A key names both the form and its route. */
const FORM_FILLERS: Record<string, (status: SetupStatus) => void> = {
  settings({ softwarePath, isAutostartEnabled }) {
    getInput('program').value = softwarePath ?? '';
    getInput('autostart').checked = isAutostartEnabled;
  },
  photos({ uploads }) {
    getInput('output-directories').value = uploads.directories.map(({ path }) => path).join('\n');
  },
  printer({ printer }) {
    for (const input of document.querySelectorAll<HTMLInputElement>('[name=sourceId]')) {
      input.checked = input.value === printer.choice.sourceId;
    }
  },
  roll({ printer }) {
    getInput('capacity').value = String(printer.rollCapacity ?? '');
    getInput('remaining').value = '';
  },
  guestbook: ({ guestbook }) => fillGuestbookForm(guestbook),
  location({ location }) {
    getInput('coordinates').value =
      location.origin === 'manual' ? formatCoordinates(location.position) : '';
  },
};

function fillInputs(status: SetupStatus): void {
  getInput('server-url').value = status.pairing?.serverUrl ?? status.defaultServerUrl;
  getInput('code').value = '';
  getInput('pin').value = '';
  getInput('name').value = status.pairing?.name ?? '';
  getInput('software').value = status.softwarePath ?? '';
  for (const fillForm of Object.values(FORM_FILLERS)) fillForm(status);
}

function showView(view: View): void {
  visibleView = view;
  for (const name of VIEWS) setVisible(`${name}-view`, name === view);
}

function showRestriction({ restriction }: AccessRefusal): void {
  renderRestriction(restriction);
  if (visibleView === 'restricted') return;
  showView('restricted');
  getInput('pin').focus();
}

function showStatus(status: SetupStatus): void {
  renderStatus(status);
  renderGuestbook(status.guestbook);
  const view = isPaired(status) && !isPairingAgain ? 'status' : 'pair';
  if (view === visibleView) return;
  fillInputs(status);
  showView(view);
  if (view === 'pair') getInput(getInput('server-url').value ? 'code' : 'server-url').focus();
}

async function refreshStatus(): Promise<void> {
  try {
    const body: SetupStatus | AccessRefusal = await (await fetch('/api/status')).json();
    if ('restriction' in body) showRestriction(body);
    else showStatus(body);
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
  getElement('unlock-form'),
  { url: '/api/unlock', pendingText: 'Checking…' },
  showStatus,
);
for (const [name, fillForm] of Object.entries(FORM_FILLERS)) {
  connectForm(
    getElement(`${name}-form`),
    { url: `/api/${name}`, pendingText: 'Saving…' },
    (status) => {
      fillForm(status);
      showStatus(status);
    },
  );
}
connectCopyButtons();
getElement('printer-form').addEventListener('change', refreshStatus);
getElement('pair-again').addEventListener('click', () => setPairingAgain(true));
getElement('cancel-pairing').addEventListener('click', () => setPairingAgain(false));

void refreshStatus();
setInterval(() => document.hidden || refreshStatus(), STATUS_INTERVAL_MS);
