import './muteDebugLog';

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type Clock, MINUTE_MS, SECOND_MS } from '@boothline/domain';
import {
  type AssistantService,
  createFunctions,
  createPurchaseVerifier,
  createSmtpMailer,
  guideAssistant,
} from '@boothline/functions';
import express, { type Express } from 'express';
import { type App, deleteApp, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { DevPasskeyConfig } from './devPasskeyConfig';
import { createDevRoutes } from './devRoutes';
import type { EmulatorHosts } from './emulators';
import { getFreePort } from './emulatorWorkspace';
import type { FakeMediaStore } from './fakeMediaStore';
import { FakePush } from './fakePush';
import { FakeStore } from './fakeStore';
import { createFunctionsRouter, FUNCTIONS_PATH, runScheduledFunctions } from './functionsRuntime';
import { type Inbox, startInbox } from './inbox';
import {
  getConnectableHost,
  getLoopbackEnvironment,
  LOOPBACK_HOST,
  PROJECT_ID,
} from './loopbackEnvironment';
import { createMediaHosting } from './mediaHosting';
import { OffsetClock } from './offsetClock';
import { createPublicPagesRouter, loadGalleryFiles } from './publicPagesHosting';

const SCHEDULE_INTERVAL_MS = 3 * SECOND_MS;
/** Longer than clients keep an idle connection, so that none is closed while being reused. */
const KEEP_ALIVE_TIMEOUT_MS = 10 * MINUTE_MS;
const MAIL_FROM = 'Boothline <no-reply@boothline.example>';

export interface DevelopmentHostOptions {
  emulators: EmulatorHosts;
  /** Defaults to guide search. */
  assistant?: AssistantService;
  /** The interface to listen on. Defaults to loopback. */
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to system time plus the offset that `POST /dev/clock` sets. */
  clock?: Clock;
  /** With false, schedules run only through `runSchedules()`. */
  runSchedules?: boolean;
  /** Keeps stored images between runs. Without it, `stop()` removes them. */
  mediaDirectory?: string;
}

export interface DevelopmentHost {
  url: string;
  functionsUrl: string;
  agentUrl: string;
  /** For mounting further `/dev/` routes. */
  app: Express;
  firestore: Firestore;
  auth: Auth;
  inbox: Inbox;
  passkeyConfig: DevPasskeyConfig;
  push: FakePush;
  store: FakeStore;
  mediaStore: FakeMediaStore;
  /** With `minute`, which counts from the start of an hour, runs only those due in it. */
  runSchedules(minute?: number): Promise<void>;
  stop(): Promise<void>;
}

/** firebase-admin finds emulators through the environment, so a process can use only one set. */
export async function connectAdminApp({ authHost, firestoreHost }: EmulatorHosts): Promise<App> {
  Object.assign(process.env, getLoopbackEnvironment(await getFreePort()), {
    FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
    FIREBASE_AUTH_EMULATOR_HOST: authHost,
    FIRESTORE_EMULATOR_HOST: firestoreHost,
  });
  return initializeApp({ projectId: PROJECT_ID }, randomUUID());
}

/** Runs `task` periodically, one run at a time. The returned function stops it. */
function repeatTask(task: () => Promise<void>, intervalMs: number): () => Promise<void> {
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= task()
      .catch(console.error)
      .finally(() => (currentRun = undefined));
  }, intervalMs);
  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}

/** Serves the production functions from one Express process, with a local inbox and fakes. */
export async function startDevelopmentHost(
  options: DevelopmentHostOptions,
): Promise<DevelopmentHost> {
  const { emulators, host = LOOPBACK_HOST, port = 0, clock = new OffsetClock() } = options;
  const adminApp = await connectAdminApp(emulators);
  const { firestoreProjectId = PROJECT_ID } = emulators;
  const firestoreApp = initializeApp({ projectId: firestoreProjectId }, randomUUID());
  const firestore = getFirestore(firestoreApp);
  const auth = getAuth(adminApp);
  const inbox = await startInbox();
  const push = new FakePush({ firestore, clock });
  const store = new FakeStore();
  const passkeyConfig = new DevPasskeyConfig();
  const mailer = createSmtpMailer({ url: inbox.smtpUrl, from: MAIL_FROM });
  const media = createMediaHosting(() => url, options.mediaDirectory);
  const { mediaStore } = media;
  const functions = createFunctions({
    firestore,
    auth,
    assistant: options.assistant ?? guideAssistant,
    loadGalleryFiles,
    mailer,
    passkeyConfig,
    purchaseVerifier: createPurchaseVerifier(() => store.getSettings()),
    push,
    mediaStore,
    clock,
    get publicOrigin() {
      return media.getOrigin();
    },
    get uploadCompletionUrl() {
      return `${media.getOrigin()}${FUNCTIONS_PATH}/completeUpload`;
    },
  });

  const app = express()
    .use(media.router)
    .use(FUNCTIONS_PATH, createFunctionsRouter(functions))
    .use('/store', store.createRouter())
    .use(createPublicPagesRouter(functions.servePublicPages))
    .use('/dev', createDevRoutes(inbox, push, clock));
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(port, host), 'listening').catch(async (error: unknown) => {
    await inbox.stop();
    throw error;
  });

  const runSchedules = (minute?: number): Promise<void> => runScheduledFunctions(functions, minute);
  const stopSchedules =
    options.runSchedules === false ? undefined : repeatTask(runSchedules, SCHEDULE_INTERVAL_MS);

  async function stop(): Promise<void> {
    const closed = new Promise((resolve) => server.close(resolve));
    server.closeAllConnections();
    await Promise.all([closed, stopSchedules?.(), inbox.stop()]);
    await Promise.all([deleteApp(adminApp), deleteApp(firestoreApp), media.close()]);
  }

  const url: string = `http://${getConnectableHost(host)}:${(server.address() as AddressInfo).port}`;
  const functionsUrl = url + FUNCTIONS_PATH;
  const agentUrl = `${functionsUrl}/handleAgentRequest`;
  return {
    url,
    functionsUrl,
    agentUrl,
    app,
    firestore,
    auth,
    inbox,
    passkeyConfig,
    push,
    store,
    mediaStore,
    runSchedules,
    stop,
  };
}
