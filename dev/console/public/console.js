const REFRESH_INTERVAL_MS = 1000;
const MESSAGE_MAX_COUNT = 10;
const STATE_TONES = { running: 'success', idle: 'primary', stopped: 'warning' };

const boothList = document.querySelector('#booths');
const pairingForm = document.querySelector('#pairing');

async function requestJson(url, method = 'GET', body = undefined) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  const result = await response.json();
  if (!response.ok) throw new Error(result.error.message);
  return result;
}

function cloneTemplate(selector) {
  return document.querySelector(selector).content.firstElementChild.cloneNode(true);
}

/** Runs `action`, and shows its failure in `form`. */
async function submitForm(form, action) {
  const notice = form.querySelector('[role=alert]');
  notice.hidden = true;
  try {
    await action();
  } catch (error) {
    notice.textContent = error.message;
    notice.hidden = false;
  }
  await refreshPage();
}

function readInput(input) {
  if (input.type === 'checkbox') return input.checked;
  if (input.value === '') return null;
  return input.type === 'number' ? input.valueAsNumber : input.value;
}

function createBoothCard(boothId) {
  const card = cloneTemplate('#booth-template');
  card.id = boothId;
  card.addEventListener('change', ({ target: input }) => {
    if (!input.reportValidity()) return;
    const controls = { [input.name]: readInput(input) };
    submitForm(card, () => requestJson(`booths/${boothId}`, 'PATCH', controls));
  });
  card.elements.guestSession.addEventListener('click', () =>
    submitForm(card, () => requestJson(`booths/${boothId}/guest-sessions`, 'POST', {})),
  );
  card.elements.crash.addEventListener('click', () =>
    submitForm(card, () => requestJson(`booths/${boothId}`, 'PATCH', { crash: true })),
  );
  return boothList.appendChild(card);
}

function renderBooth(booth) {
  const { boothId, name, printer } = booth;
  const card = document.getElementById(boothId) ?? createBoothCard(boothId);
  const state = booth.isNetworkConnected ? booth.state : 'offline';
  card.querySelector('h3').textContent = name;
  card.querySelector('.secondary').textContent = printer ? `${printer.brand} ${printer.model}` : '';
  card.querySelector('.badge').textContent = state;
  card.querySelector('.badge').className = `badge ${STATE_TONES[state] ?? ''}`;
  const displayLink = card.querySelector('.display-link');
  displayLink.hidden = booth.displayUrl === null;
  displayLink.href = booth.displayUrl ?? '';

  const values = { ...booth, ...printer };
  for (const input of card.querySelectorAll('input, select')) {
    if (input.type === 'checkbox') input.checked = values[input.name];
    else if (input !== document.activeElement) input.value = values[input.name] ?? '';
  }
  card.elements.isSoftwareRunning.disabled = !booth.isPoweredOn;
  card.elements.crash.disabled = !booth.isSoftwareRunning;
  card.elements.guestSession.disabled = !booth.isPoweredOn;
}

function renderBooths(booths) {
  for (const card of [...boothList.children]) {
    if (!booths.some(({ boothId }) => boothId === card.id)) card.remove();
  }
  booths.forEach(renderBooth);
}

/** Each message is `[title, recipient, body]`. An unchanged list keeps the text selection. */
function renderMessages(selector, messages) {
  const list = document.querySelector(selector);
  const updatedList = list.cloneNode();
  for (const texts of messages.slice(-MESSAGE_MAX_COUNT)) {
    const item = cloneTemplate('#message-template');
    texts.forEach((text, index) => (item.children[index].textContent = text));
    updatedList.prepend(item);
  }
  if (!list.isEqualNode(updatedList)) list.replaceWith(updatedList);
}

async function refreshPage() {
  const responses = await Promise.all(
    ['booths', 'emails', 'pushes'].map((url) => requestJson(url)),
  ).catch(() => null);
  document.querySelector('#offline').hidden = responses !== null;
  if (responses === null) return;

  const [booths, emails, pushes] = responses;
  renderBooths(booths);
  renderMessages(
    '#emails',
    emails.map(({ subject, to, text }) => [subject, to, text]),
  );
  renderMessages(
    '#pushes',
    pushes.map(({ title, userId, body }) => [title, userId, body]),
  );
}

pairingForm.addEventListener('submit', async (event) => {
  event.preventDefault();
  const button = pairingForm.querySelector('button');
  button.disabled = true;
  await submitForm(pairingForm, async () => {
    await requestJson('booths', 'POST', Object.fromEntries(new FormData(pairingForm)));
    pairingForm.reset();
  });
  button.disabled = false;
});

const errorSelect = document.querySelector('#booth-template').content.querySelector('select');
for (const [errorCode, { title }] of Object.entries(await requestJson('printer-errors'))) {
  errorSelect.add(new Option(title, errorCode));
}
refreshPage();
setInterval(refreshPage, REFRESH_INTERVAL_MS);
