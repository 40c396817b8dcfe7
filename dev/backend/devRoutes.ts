import type { Clock } from '@boothline/domain';
import express, { type RequestHandler, Router } from 'express';
import { z } from 'zod';

import type { FakePush } from './fakePush';
import type { Inbox } from './inbox';
import { OffsetClock } from './offsetClock';

const filterSchema = z.string().optional();
const clockRequestSchema = z.object({ offsetMs: z.int() });

/**
 * These routes reveal sign-in codes. A web page on another origin cannot read them without CORS
 * headers, and the Host check stops it from becoming same-origin through DNS rebinding.
 */
const refuseForeignRequests: RequestHandler = ({ hostname, headers, socket }, response, next) => {
  const isOwnHost = hostname === 'localhost' || hostname === socket.localAddress;
  const isOwnOrigin = !headers.origin || headers.origin === `http://${headers.host}`;
  if (isOwnHost && isOwnOrigin) return next();
  response.status(403).type('text').send('Host and Origin must name this server');
};

/** The guard and the JSON parser also apply to `/dev/` routes that are mounted later. */
export function createDevRoutes(inbox: Inbox, push: FakePush, clock: Clock): Router {
  const router = Router().use(refuseForeignRequests, express.json());

  router.get('/emails', ({ query }, response) => {
    const emails = inbox.getEmails(filterSchema.parse(query.to));
    response.json(emails.map(({ to, subject, text }) => ({ to, subject, text })));
  });

  router.get('/pushes', ({ query }, response) => {
    response.json(push.getPushes(filterSchema.parse(query.userId)));
  });

  if (clock instanceof OffsetClock) {
    router.post('/clock', ({ body }, response) => {
      clock.offsetMs = clockRequestSchema.parse(body).offsetMs;
      response.json({});
    });
  }

  return router.use(((error, _request, response, next) => {
    if (!(error instanceof z.ZodError)) return next(error);
    response.status(400).type('text').send(z.prettifyError(error));
  }) satisfies express.ErrorRequestHandler);
}
