import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

// eslint-disable-next-line import/no-restricted-paths -- Runs at build time, and is not bundled.
import { buildGallery } from '../gallery/buildGallery';
import { bundleInputsPlugin } from '../scripts/bundleInputs';
import { type LockEntries, selectLockEntries } from './deploymentLock';
import workspaceManifest from './package.json';
import { GALLERY_DIRECTORY_NAME } from './src/publicPages/galleryFiles';

async function readLockEntries(): Promise<LockEntries> {
  return JSON.parse(await readFile(path.join(__dirname, '../package-lock.json'), 'utf8')).packages;
}

/**
 * Returns the versions of the packages that a deployment installs. The rest is bundled: workspace
 * packages, and those nested in this workspace because another version has their top-level location.
 */
function getExternalVersions(lockEntries: LockEntries): Record<string, string> {
  return Object.fromEntries(
    Object.keys(workspaceManifest.dependencies).flatMap((name) => {
      // The entry of a workspace package is a link, which has no version.
      const version = lockEntries[`node_modules/${name}`]?.version;
      return version && !lockEntries[`functions/node_modules/${name}`] ? [[name, version]] : [];
    }),
  );
}

function writeJson(filePath: string, value: unknown): Promise<void> {
  return writeFile(filePath, JSON.stringify(value, null, 2));
}

async function writeGallery(directory: string): Promise<void> {
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory);
  for (const [name, bytes] of await buildGallery())
    await writeFile(path.join(directory, name), bytes);
}

/** Writes a deployable package to `outputDirectory`, and leaves its `.env` files in place. */
export async function buildFunctions(outputDirectory: string): Promise<void> {
  const lockEntries = await readLockEntries();
  const dependencies = getExternalVersions(lockEntries);
  const external = Object.keys(dependencies);
  await build({
    entryPoints: [path.join(__dirname, 'src/main.ts')],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node22',
    external,
    plugins: [bundleInputsPlugin],
  });
  await writeGallery(path.join(outputDirectory, GALLERY_DIRECTORY_NAME));

  const manifest = { name: 'boothline-functions', engines: { node: '22' }, dependencies };
  await writeJson(path.join(outputDirectory, 'package.json'), {
    ...manifest,
    private: true,
    main: 'index.js',
  });
  // Without a lock file, each deployment would install indirect versions that no test has run.
  await writeJson(path.join(outputDirectory, 'package-lock.json'), {
    name: manifest.name,
    lockfileVersion: 3,
    packages: { '': manifest, ...selectLockEntries(lockEntries, external) },
  });
}
