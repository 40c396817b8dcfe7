import { z } from 'zod';

export const TEMPLATE_IMAGE_MAX_BYTES = 10 * 1024 * 1024;
/** Exceeds the size of an incompressible 4x6 PNG. */
export const TEMPLATE_RENDER_MAX_BYTES = 16 * 1024 * 1024;
export const TEMPLATE_URL_TTL_SEC = 60 * 60;

/**
 * A random ID that the app chooses, and `.jpg` or `.png`. The server resolves it within the
 * caller's organization, so a layout can name no other object.
 */
export const templateImageNameSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}\.(jpg|png)$/);

/** The key of an uploaded image or of a rendered file. */
export const templateKeySchema = z
  .string()
  .regex(/^organizations\/[\w-]{1,128}\/templates\/(images|renders)\/[\w-]{1,128}\.(jpg|png)$/);

export function getTemplateKeyPrefix(orgId: string): string {
  return `organizations/${orgId}/templates/`;
}

export function getTemplateImageKey(orgId: string, imageName: string): string {
  return `${getTemplateKeyPrefix(orgId)}images/${imageName}`;
}

export function getTemplateImageContentType(imageName: string): 'image/png' | 'image/jpeg' {
  return imageName.endsWith('.png') ? 'image/png' : 'image/jpeg';
}
