import express, {
  type ErrorRequestHandler,
  type RequestHandler,
  type Response,
  type Router,
} from 'express';
import { z } from 'zod';

import { getErrorMessage } from '../errors';
import type { ActivityEvent, BoothActivity } from './boothActivity';
import { copiesSchema, MAX_COPIES } from './copiesSchema';
import { printedFileSchema } from './printedFileSchema';
import { TriggerTranslator } from './triggerTranslator';

const ROOT_PATH = '/booth';
const TRIGGER_PATH = '/trigger';

const printRequestSchema = z.strictObject({
  copies: copiesSchema.default(1),
  file: printedFileSchema,
});

export function getLocalApiUrls(
  serverUrl: string,
  key: string,
): { baseUrl: string; triggerUrl: string } {
  const baseUrl = new URL(`${ROOT_PATH}/${key}`, serverUrl).href;
  return { baseUrl, triggerUrl: baseUrl + TRIGGER_PATH };
}

function sendError(response: Response, status: 400 | 404, message: string): void {
  const code = status === 400 ? 'invalidRequest' : 'routeNotFound';
  response.status(status).json({ error: { code, message } });
}

const refuseInvalidBody: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  sendError(response, 400, getErrorMessage(error));
};

/**
 * Receives the booth software's events. Any web page can send a GET to loopback, so each path
 * contains `key`, which only the setup page shows.
 */
export function createLocalApi(key: string, activity: BoothActivity): Router {
  const translator = new TriggerTranslator();

  function acceptEvent(response: Response, event: ActivityEvent | null): void {
    if (event) activity.emitEvent(event);
    response.set('Cache-Control', 'no-store').json({ event });
  }

  const handlers: Record<string, RequestHandler> = {
    [TRIGGER_PATH]: (request, response) =>
      acceptEvent(response, translator.translateTrigger(request.query)),
    '/view': (_request, response) => acceptEvent(response, { type: 'view' }),
    '/session': (_request, response) => acceptEvent(response, { type: 'session' }),
    '/print': (request, response) => {
      const parameters = { ...request.query, ...request.body };
      const { data } = printRequestSchema.safeParse(parameters);
      if (data) return acceptEvent(response, { type: 'print', ...data });
      const expected = `The parameters are copies, an integer from 1 to ${MAX_COPIES}, and file, a name or path`;
      sendError(response, 400, `${expected}, received ${JSON.stringify(parameters)}`);
    },
  };

  // Any body that is not a form is JSON, so that a missing Content-Type loses no copies.
  const routes = express.Router().use(express.urlencoded(), express.json({ type: () => true }));
  for (const [path, handler] of Object.entries(handlers))
    routes.route(path).get(handler).post(handler);
  return express
    .Router()
    .use(`${ROOT_PATH}/${key}`, routes, refuseInvalidBody)
    .use(ROOT_PATH, (_request, response) =>
      sendError(response, 404, 'Unknown key or route. Copy the address from the setup page.'),
    );
}
