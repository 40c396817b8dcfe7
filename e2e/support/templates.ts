import { randomUUID } from 'node:crypto';

import { generateLayout, type GeneratorChoices, type Vector } from '@boothline/domain';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { OperatorClient } from '../../dev/backend/operatorClient';

/** Saves a generated template, named after its title, and returns its ID. */
export async function saveGeneratedTemplate(owner: OperatorClient, choices: GeneratorChoices) {
  const { templateId } = await owner.call('saveTemplate', {
    id: randomUUID(),
    draftId: randomUUID(),
    baseRevision: 0,
    name: choices.title,
    layout: generateLayout(choices),
  });
  return templateId;
}

/** A green ring whose middle and corners are transparent. */
export async function createLogoFile() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="360">
    <circle cx="180" cy="180" r="140" fill="none" stroke="#008040" stroke-width="60"/></svg>`;
  const buffer = await sharp(Buffer.from(svg)).png().toBuffer();
  return { name: 'logo.png', mimeType: 'image/png', buffer };
}

export function getCanvas(page: Page) {
  return page.getByRole('img', { name: 'Template canvas' });
}

/** Converts a point of a 2x6 strip from print pixels to the page. */
export async function toPagePoint(page: Page, { x, y }: Vector): Promise<[number, number]> {
  const box = (await getCanvas(page).boundingBox())!;
  return [box.x + (x * box.width) / 600, box.y + (y * box.height) / 1800];
}

/** Presses at `start` and moves to `end`, in print pixels. The caller releases the mouse. */
export async function dragOnCanvas(page: Page, start: Vector, end: Vector) {
  const [startPoint, endPoint] = [await toPagePoint(page, start), await toPagePoint(page, end)];
  await page.mouse.move(...startPoint);
  await page.mouse.down();
  await page.mouse.move(...endPoint, { steps: 8 });
}
