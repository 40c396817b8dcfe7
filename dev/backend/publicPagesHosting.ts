import { Router } from 'express';
import type { HttpsFunction, Request as FunctionRequest } from 'firebase-functions/https';

import { buildGallery } from '../../gallery/buildGallery';

let galleryBuild: ReturnType<typeof buildGallery> | undefined;

/** Builds the album page on first use, once for each process. */
export function loadGalleryFiles(): ReturnType<typeof buildGallery> {
  return (galleryBuild ??= buildGallery());
}

/** Stands in for the Hosting rewrite. It leaves `/dev` to routes that are mounted later. */
export function createPublicPagesRouter(servePublicPages: HttpsFunction): Router {
  return Router().get(/^\/(?!dev(?:\/|$))/, (request, response) =>
    servePublicPages(request as FunctionRequest, response),
  );
}
