import express, { type ErrorRequestHandler, type RequestHandler, Router } from 'express';
import type { HttpsFunction, Request as FunctionRequest } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { PROJECT_ID } from './loopbackEnvironment';

export const FUNCTIONS_PATH = `/${PROJECT_ID}/us-central1`;

type CloudFunction = HttpsFunction | ScheduleFunction;

function isSchedule(cloudFunction: CloudFunction): cloudFunction is ScheduleFunction {
  return 'scheduleTrigger' in cloudFunction.__endpoint;
}

/** Google's front end appends the peer's address. Here a tool may name its own instead. */
const setForwardedFor: RequestHandler = ({ headers, socket }, _response, next) => {
  headers['x-forwarded-for'] ??= socket.remoteAddress;
  next();
};

const parseBody = express.json({
  limit: '32mb',
  verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
});

/** As in Cloud Functions, a body that cannot be parsed never reaches the function. */
const sendBodyError: ErrorRequestHandler = (error, _request, response, next) => {
  if (typeof error.status !== 'number') return next(error);
  response.sendStatus(error.status);
};

/** Serves each HTTPS function and callable at `/<name>`, as the Cloud Functions runtime would. */
export function createFunctionsRouter(functions: Record<string, CloudFunction>): Router {
  const router = Router().use(setForwardedFor, parseBody, sendBodyError);
  for (const [name, cloudFunction] of Object.entries(functions)) {
    if (isSchedule(cloudFunction)) continue;
    router.use(`/${name}`, (request, response) =>
      cloudFunction(request as FunctionRequest, response),
    );
  }
  return router;
}

/** Runs each scheduled function once. */
export async function runScheduledFunctions(
  functions: Record<string, CloudFunction>,
): Promise<void> {
  const event = { scheduleTime: new Date().toISOString() };
  const schedules = Object.values(functions).filter(isSchedule);
  await Promise.all(schedules.map((schedule) => schedule.run(event)));
}
