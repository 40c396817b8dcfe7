import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { build } from 'esbuild';

import { bundleInputsPlugin } from '../scripts/bundleInputs';

const SOURCE_DIRECTORY = path.join(__dirname, 'src');
const PAGE_NAMES = ['album.html', 'unavailable.html', 'error.html'];
const ASSET_PATH = '/assets';

/** Returns the files of the album page by name, as `servePublicPages` expects them. */
export async function buildGallery(): Promise<Map<string, Buffer>> {
  const { outputFiles } = await build({
    absWorkingDir: SOURCE_DIRECTORY,
    entryPoints: ['main.ts', 'styles/styles.css', 'icon.svg'],
    entryNames: '[name]-[hash]',
    publicPath: ASSET_PATH,
    outdir: 'assets',
    write: false,
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['es2022', 'safari16'],
    loader: { '.svg': 'copy', '.woff2': 'file' },
    logLevel: 'warning',
    plugins: [bundleInputsPlugin],
  });

  const files = new Map<string, Buffer>();
  const assetUrls = new Map<string, string>();
  for (const { path: outputPath, contents } of outputFiles) {
    const name = path.basename(outputPath);
    files.set(name, Buffer.from(contents));
    assetUrls.set(name.replace(/-\w+(?=\.\w+$)/, ''), `${ASSET_PATH}/${name}`);
    if (name.endsWith('.woff2')) continue;
    files.set(`${name}.br`, brotliCompressSync(contents)).set(`${name}.gz`, gzipSync(contents));
  }

  for (const name of PAGE_NAMES) {
    const source = await readFile(path.join(SOURCE_DIRECTORY, name), 'utf8');
    const page = source.replace(/"\/assets\/([\w.-]+)"/g, (_match, assetName: string) => {
      const url = assetUrls.get(assetName);
      if (!url) throw new Error(`${name} refers to ${assetName}, which the build does not produce`);
      return `"${url}"`;
    });
    files.set(name, Buffer.from(page));
  }
  return files;
}
