import { systemClock } from '@boothline/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit, setGlobalOptions } from 'firebase-functions';

import { getAssistantSecretNames } from './assistant/assistantSettings';
import { readConfiguration, SECRET_NAMES } from './configuration';
import { type BaseDependencies, createConfiguredDependencies } from './configuredDependencies';
import { createFunctions } from './createFunctions';
import type { Dependencies } from './dependencies';
import { readGalleryFiles } from './publicPages/galleryFiles';

// Every function loads this whole bundle, which alone takes over half of the default 256 MiB.
// The default of 100 instances can exceed a new project's Cloud Run quota.
setGlobalOptions({
  secrets: [...SECRET_NAMES, ...getAssistantSecretNames(__dirname, process.env.GCLOUD_PROJECT)],
  memory: '512MiB',
  maxInstances: 10,
});

const app = initializeApp();
const dependencies: BaseDependencies = {
  firestore: getFirestore(app),
  auth: getAuth(app),
  clock: systemClock,
  loadGalleryFiles: () => readGalleryFiles(__dirname),
};

// Secrets are unavailable while a deployment loads this module. `onInit` precedes every handler.
onInit(() => {
  const configuration = readConfiguration(process.env);
  Object.assign(dependencies, createConfiguredDependencies(dependencies, configuration));
});

export = createFunctions(dependencies as Dependencies);
