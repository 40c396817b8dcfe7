import path from 'node:path';

import { ServerError } from '@boothline/agent';
import { boothNameSchema, PRINTER_ERROR_TEXTS } from '@boothline/domain';
import express, { type ErrorRequestHandler, Router } from 'express';
import { z } from 'zod';

import { createPrinterReport } from '../seed/demoBooths';
import { boothControlsSchema } from './boothControls';
import type { SimulatedFleet } from './simulatedFleet';

const PAGE_DIRECTORY = path.join(__dirname, 'public');
const ICON_PATH = path.resolve(__dirname, '../../assets/splash-icon.png');
/** Another page could otherwise frame the console and collect clicks on it. */
const CONTENT_SECURITY_POLICY = "default-src 'self'; frame-ancestors 'none'";

const pairingSchema = z.object({
  code: z.string(),
  name: boothNameSchema,
});

const sendRefusal: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof z.ZodError || error instanceof ServerError)) return next(error);
  const message = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
  response.status(400).json({ error: { message } });
};

/** Mount at `/dev` on the development host, which refuses other origins there and parses JSON. */
export function createConsoleRoutes(fleet: SimulatedFleet): Router {
  const router = Router();

  router.get('/booths', (_request, response) => {
    response.json(fleet.listBooths());
  });

  router.post('/booths', async ({ body }, response) => {
    const { code, name } = pairingSchema.parse(body);
    const printer = createPrinterReport('DS620', 100, 0);
    response.status(201).json({ boothId: await fleet.pairBooth(code, name, { printer }) });
  });

  router.patch('/booths/:boothId', async ({ params: { boothId }, body }, response) => {
    const booth = await fleet.updateBooth(boothId, boothControlsSchema.parse(body));
    if (booth) response.json(booth);
    else response.status(404).json({ error: { message: `No simulated booth has ID ${boothId}` } });
  });

  router.post('/booths/:boothId/guest-sessions', async ({ params: { boothId } }, response) => {
    const photoPath = await fleet.runGuestSession(boothId);
    const message = `No simulated booth with power has ID ${boothId}`;
    if (photoPath) response.status(201).json({ photoPath });
    else response.status(404).json({ error: { message } });
  });

  router.get('/printer-errors', (_request, response) => {
    response.json(PRINTER_ERROR_TEXTS);
  });

  router.get('/icon.png', (_request, response) =>
    response.sendFile(ICON_PATH, { dotfiles: 'allow' }),
  );

  const pageFiles = express.static(PAGE_DIRECTORY, {
    setHeaders: (response) =>
      response.setHeader('Content-Security-Policy', CONTENT_SECURITY_POLICY),
  });
  return router.use(pageFiles, sendRefusal);
}
