import type { FormErrors, FormRefusal, SetupStatus } from '../setupProtocol';
import { AGENT_UNREACHABLE_TEXT } from './renderStatus';

function showErrors(form: HTMLFormElement, errors: FormErrors): void {
  for (const element of form.querySelectorAll<HTMLElement>('[data-error]')) {
    element.textContent = errors[element.dataset.error ?? ''] ?? '';
  }
  for (const input of form.querySelectorAll<HTMLInputElement>('input, textarea')) {
    input.setAttribute('aria-invalid', String(input.name in errors));
  }
  form.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
}

async function postForm(form: HTMLFormElement, url: string): Promise<SetupStatus | FormRefusal> {
  const checkboxes = form.querySelectorAll<HTMLInputElement>('[type=checkbox]');
  const entries = [
    ...new FormData(form),
    ...[...checkboxes].map(({ name, checked }) => [name, checked]),
  ];
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(Object.fromEntries(entries)),
    });
    return await response.json();
  } catch {
    return { errors: { form: AGENT_UNREACHABLE_TEXT } };
  }
}

/** Posts `form` to `url` on submit. A refusal is shown beside its fields, which keep their input. */
export function connectForm(
  form: HTMLFormElement,
  { url, pendingText }: { url: string; pendingText: string },
  onAccepted: (status: SetupStatus) => void,
): void {
  const button = form.querySelector('button');
  if (!button) throw new Error(`Form ${form.id} has no button`);
  const idleText = button.textContent;
  const showSaved = (text: string): void => form.querySelector('.saved')?.replaceChildren(text);

  form.addEventListener('input', () => showSaved(''));
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    showSaved('');
    Object.assign(button, { disabled: true, textContent: pendingText });
    const response = await postForm(form, url);
    Object.assign(button, { disabled: false, textContent: idleText });
    showErrors(form, 'errors' in response ? response.errors : {});
    if ('errors' in response) return;
    showSaved('Saved');
    onAccepted(response);
  });
}
