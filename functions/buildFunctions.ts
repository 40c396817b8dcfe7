import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

// eslint-disable-next-line import/no-restricted-paths -- Runs at build time, and is not bundled.
import { buildGallery } from '../gallery/buildGallery';
import workspaceManifest from './package.json';
import { GALLERY_DIRECTORY_NAME } from './src/publicPages/galleryFiles';

/** A deployment cannot resolve a workspace package, so it is bundled. The rest is installed. */
const BUNDLED_PACKAGE = '@boothline/domain';

/** Returns the versions that the tests ran with, since the output has no lock file. */
async function getInstalledVersions(packageNames: string[]): Promise<Record<string, string>> {
  const { packages }: { packages: Record<string, { version: string }> } = JSON.parse(
    await readFile(path.join(__dirname, '../package-lock.json'), 'utf8'),
  );
  return Object.fromEntries(
    packageNames.map((name) => {
      const entry = packages[`functions/node_modules/${name}`] ?? packages[`node_modules/${name}`];
      if (!entry) throw new Error(`package-lock.json has no entry for ${name}`);
      return [name, entry.version];
    }),
  );
}

async function writeGallery(directory: string): Promise<void> {
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory);
  for (const [name, bytes] of await buildGallery())
    await writeFile(path.join(directory, name), bytes);
}

/** Writes a deployable package to `outputDirectory`, and leaves its `.env` files in place. */
export async function buildFunctions(outputDirectory: string): Promise<void> {
  const external = Object.keys(workspaceManifest.dependencies).filter(
    (name) => name !== BUNDLED_PACKAGE,
  );
  await build({
    entryPoints: [path.join(__dirname, 'src/main.ts')],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node22',
    external,
  });
  await writeGallery(path.join(outputDirectory, GALLERY_DIRECTORY_NAME));
  const manifest = {
    name: 'boothline-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: await getInstalledVersions(external),
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
