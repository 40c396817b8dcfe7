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

/** Reads only the minute field, so a daily schedule counts as hourly. */
function isDue({ __endpoint }: ScheduleFunction, minute: number): boolean {
  const schedule = String(__endpoint.scheduleTrigger?.schedule);
  const match = /^(?:(\d+)|\*(?:\/(\d+))?) /.exec(schedule);
  if (!match) throw new Error(`schedule must start with N, * or */N, received ${schedule}`);
  const [, fixedMinute, step = 1] = match;
  return fixedMinute ? minute % 60 === Number(fixedMinute) : minute % Number(step) === 0;
}

/** Runs each scheduled function once or, with `minute`, each one that is due in it. */
export async function runScheduledFunctions(
  functions: Record<string, CloudFunction>,
  minute?: number,
): Promise<void> {
  const event = { scheduleTime: new Date().toISOString() };
  const schedules = Object.values(functions)
    .filter(isSchedule)
    .filter((schedule) => minute === undefined || isDue(schedule, minute));
  await Promise.all(schedules.map((schedule) => schedule.run(event)));
}
