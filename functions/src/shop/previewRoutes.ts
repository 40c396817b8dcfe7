import { Router } from 'express';

import { getServerCollection } from '../database/references';
import type { Dependencies } from '../dependencies';

export function getPreviewUrl(publicOrigin: string, previewId: string): string {
  return `${publicOrigin}/shop/${previewId}.jpg`;
}

/** Serves the shop's previews to anyone. An ID is a content hash, so a response never changes. */
export function createPreviewRoutes({ firestore }: Dependencies): Router {
  return Router().get(/^\/shop\/([0-9a-f]{32})\.jpg$/, async ({ params }, response) => {
    const previews = getServerCollection(firestore, 'shopPreviews');
    const preview = (await previews.doc(String(params[0])).get()).data();
    if (!preview) return void response.sendStatus(404);
    response.set('Cache-Control', 'public, max-age=31536000, immutable');
    response.type('jpeg').send(preview.jpeg);
  });
}
