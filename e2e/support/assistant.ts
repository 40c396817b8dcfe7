import type { AppDriver } from './appDriver';

export const ASK_ASSISTANT_URL = /\/askAssistant$/;

export async function sendQuestion(app: AppDriver, question: string) {
  await app.getField('Your question').fill(question);
  await app.tapButton('Send question');
}

export async function openAssistant(app: AppDriver) {
  await app.openTab('Help');
  await app.chooseOption('Assistant');
}
