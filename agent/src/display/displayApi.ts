import {
  CLIP_CONTENT_TYPES,
  documentIdSchema,
  IMAGE_CONTENT_TYPE,
  pinSchema,
  screenSizeSchema,
} from '@boothline/domain';
import express, { type ErrorRequestHandler, type RequestHandler, type Router } from 'express';
import { z } from 'zod';

import { captureDevicesSchema } from '../guestbook/guestbookSettings';
import type { Logger } from '../logger';
import type { DisplayModel } from './displayModel';
import type { DisplayPresenter } from './displayPresenter';
import type { PinResponse } from './displayProtocol';

const RECONNECT_DELAY_MS = 500;

const messageRequestSchema = z.object({ id: documentIdSchema });
const overlayRequestSchema = z.object({ isOpen: z.boolean() });
const pinRequestSchema = z.object({ pin: pinSchema });
const clipRequestSchema = z.object({
  contentType: z.enum(CLIP_CONTENT_TYPES),
  durationSec: z.coerce.number().int().min(0),
  ageMs: z.coerce.number().int().min(0),
});

export interface DisplayApiDependencies {
  model: DisplayModel;
  /** Opens the setup page in the PC's ordinary browser, after the staff PIN. */
  openUrl(url: string): void;
  logger: Logger;
}

export function createDisplayApi(
  presenter: DisplayPresenter,
  { model, openUrl, logger }: DisplayApiDependencies,
): Router {
  const streamViews: RequestHandler = (_request, response) => {
    const sendView = (): void => {
      response.write(`data: ${JSON.stringify(presenter.getView())}\n\n`);
    };
    response.type('text/event-stream').set('Cache-Control', 'no-store');
    response.write(`retry: ${RECONNECT_DELAY_MS}\n`);
    sendView();
    const unsubscribe = presenter.onChange(sendView);
    response.on('close', () => {
      unsubscribe();
      presenter.setPadOpen(false);
      presenter.setGuestbookOpen(false);
    });
  };

  const sendImage: RequestHandler<{ imageKey: string }> = async (request, response) => {
    const { imageKey } = request.params;
    const { lock, message } = model.getContent();
    const isInContent = imageKey === lock?.imageKey || imageKey === message?.imageKey;
    const bytes = isInContent ? await model.readImage(imageKey) : null;
    if (bytes) response.type(IMAGE_CONTENT_TYPE).send(bytes);
    else response.sendStatus(404);
  };

  // Express recognizes an error handler by its four parameters.
  const sendError: ErrorRequestHandler = (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const isBadRequest = error instanceof z.ZodError || error.status < 500;
    if (!isBadRequest) logger.error(`${request.method} ${request.originalUrl} failed`, error);
    response.sendStatus(isBadRequest ? 400 : 500);
  };

  return express
    .Router()
    .use(express.json())
    .get('/views', streamViews)
    .get('/images/:imageKey', sendImage)
    .post('/screen-size', async (request, response) => {
      await model.reportScreenSize(screenSizeSchema.parse(request.body));
      response.sendStatus(204);
    })
    .post('/message-shown', async (request, response) => {
      await model.reportMessageShown(messageRequestSchema.parse(request.body).id);
      response.sendStatus(204);
    })
    .post('/dismiss-message', async (request, response) => {
      await model.dismissMessage(messageRequestSchema.parse(request.body).id);
      response.sendStatus(204);
    })
    .post('/pad', (request, response) => {
      presenter.setPadOpen(overlayRequestSchema.parse(request.body).isOpen);
      response.sendStatus(204);
    })
    .post('/guestbook', (request, response) => {
      presenter.setGuestbookOpen(overlayRequestSchema.parse(request.body).isOpen);
      response.sendStatus(204);
    })
    .post('/capture-devices', (request, response) => {
      model.reportCaptureDevices(captureDevicesSchema.parse(request.body));
      response.sendStatus(204);
    })
    .post('/clips', async (request, response) => {
      const contentType = request.get('Content-Type');
      const details = clipRequestSchema.parse({ ...request.query, contentType });
      await model.saveClip({ ...details, content: request });
      response.sendStatus(204);
    })
    .post('/pin', async (request, response) => {
      const outcome = await presenter.submitPin(pinRequestSchema.parse(request.body).pin);
      response.json({ outcome } satisfies PinResponse);
    })
    .post('/open-setup', (_request, response) => {
      const setupUrl = presenter.getSetupUrl();
      if (setupUrl) {
        presenter.setPadOpen(false);
        openUrl(setupUrl);
      }
      response.sendStatus(setupUrl ? 204 : 403);
    })
    .use(sendError);
}
