/** The entry point of `npm run dev`, `dev:backend` (--backend-only) and `dev:lan` (--lan). */
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { getFreePort } from '../backend/emulatorWorkspace';
import { getLoopbackEnvironment, LOOPBACK_HOST } from '../backend/loopbackEnvironment';
import { startDevelopmentServices } from './developmentServices';
import { exitWithMessage } from './exitWithMessage';
import { runExpoServer } from './expoServer';
import { BACKEND_INSTRUCTIONS, getAppInstructions } from './instructions';
import { findLanAddress } from './lanAddress';
import { AUTH_PORT, EXPO_PORT, FIRESTORE_PORT, HOST_PORT } from './ports';
import { findBusyPort, findMissingPrerequisite } from './preflight';

const ALL_INTERFACES = '0.0.0.0';

function requireLanAddress(): string {
  return (
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    findLanAddress() ??
    exitWithMessage('This computer has no network address. Connect it to the phone’s network.')
  );
}

/** The handlers stay installed, so a second Ctrl-C cannot interrupt the save. */
function listenForStopSignals(): AbortSignal {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => controller.abort());
  return controller.signal;
}

/** Runs Expo until it exits or `stopSignal` aborts. Returns the launcher's exit code. */
async function runApp(lanAddress: string | undefined, stopSignal: AbortSignal): Promise<number> {
  const address = lanAddress ?? LOOPBACK_HOST;
  const environment = {
    ...getLoopbackEnvironment(await getFreePort()),
    EXPO_PUBLIC_DEV_HOST_URL: `http://${address}:${HOST_PORT}`,
    EXPO_PUBLIC_AUTH_EMULATOR_HOST: `${address}:${AUTH_PORT}`,
    EXPO_PUBLIC_FIRESTORE_EMULATOR_HOST: `${address}:${FIRESTORE_PORT}`,
  };
  console.log(getAppInstructions(lanAddress));
  return runExpoServer({ port: EXPO_PORT, lanAddress, environment, stopSignal });
}

async function runDevelopment(): Promise<number> {
  const { values } = parseArgs({
    options: { 'backend-only': { type: 'boolean' }, lan: { type: 'boolean' } },
  });
  const hasApp = !values['backend-only'];
  const lanAddress = values.lan ? requireLanAddress() : undefined;
  const listenHost = lanAddress ? ALL_INTERFACES : LOOPBACK_HOST;

  const problem =
    findMissingPrerequisite() ??
    (await findBusyPort(listenHost, {
      'the Auth emulator': AUTH_PORT,
      'the Firestore emulator': FIRESTORE_PORT,
      'the development host': HOST_PORT,
      ...(hasApp && { Expo: EXPO_PORT }),
    }));
  if (problem) exitWithMessage(problem);

  const stopSignal = listenForStopSignals();
  console.log('Starting the Firebase emulators…');
  const services = await startDevelopmentServices({ listenHost, lanAddress, isSeeded: hasApp });
  try {
    if (stopSignal.aborted) return 0;
    if (hasApp) return await runApp(lanAddress, stopSignal);
    console.log(BACKEND_INSTRUCTIONS);
    await once(stopSignal, 'abort');
    return 0;
  } finally {
    console.log('Saving the data and stopping…');
    await services.stop();
  }
}

runDevelopment().then(process.exit, (error: Error) => exitWithMessage(error.message));
