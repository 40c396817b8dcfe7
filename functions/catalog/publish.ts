import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { secureOriginSchema } from '../src/configuration';
import { DESIGNS } from './designs';
import { getProductId, publishCatalog } from './publishCatalog';

const USAGE = 'Usage: npx tsx functions/catalog/publish.ts --project ID --origin PUBLIC_ORIGIN';

async function runPublish(): Promise<void> {
  const { project, origin } = parseArgs({
    options: { project: { type: 'string' }, origin: { type: 'string' } },
  }).values;
  if (!project || !origin) throw new Error(USAGE);
  if (!secureOriginSchema.safeParse(origin).success) {
    throw new Error(`--origin must be an https:// URL without a path, received ${origin}`);
  }
  const firestore = getFirestore(initializeApp({ projectId: project }));
  await publishCatalog(firestore, DESIGNS, new URL(origin).origin);
  console.log(`Published ${DESIGNS.length} designs to ${project}, with these product IDs:`);
  for (const { id, name } of DESIGNS) console.log(`${getProductId(id)}\t${name}`);
}

runPublish().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
