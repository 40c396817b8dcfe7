import { execFile } from 'node:child_process';

import { SECOND_MS, TEMPLATE_RENDER_MAX_BYTES } from '@boothline/domain';

import type { OverlaySvgs } from './sceneSvg';

export const RASTERIZE_TIMEOUT_MS = 20 * SECOND_MS;

/** Reads `OverlaySvgs` from stdin and writes pixels to stdout. Text is outlines, so it loads no font. */
const RASTERIZER_SOURCE = `
const { Resvg } = require("@resvg/resvg-js");
const renderPixels = (svg) => new Resvg(svg, { font: { loadSystemFonts: false } }).render().pixels;
require("node:stream/consumers").json(process.stdin).then(({ colorSvg, maskSvg }) => {
  const pixels = renderPixels(colorSvg);
  const mask = renderPixels(maskSvg);
  // The two renders round separately, and a premultiplied colour must not exceed its alpha.
  for (let i = 0; i < pixels.length; i += 4)
    pixels[i + 3] = Math.max(255 - mask[i], pixels[i], pixels[i + 1], pixels[i + 2]);
  process.stdout.write(pixels);
});
`;

export class RasterizeTimeoutError extends Error {}

/**
 * Returns the overlay as premultiplied RGBA. resvg cannot be interrupted and aborts its process on a
 * panic, so it runs in a child process, which is killed after `timeoutMs`.
 */
export function rasterizeSvg(svgs: OverlaySvgs, timeoutMs = RASTERIZE_TIMEOUT_MS): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const child = execFile(
      process.execPath,
      ['--eval', RASTERIZER_SOURCE],
      {
        // `--eval` resolves packages from the working directory.
        cwd: __dirname,
        encoding: 'buffer',
        timeout: timeoutMs,
        maxBuffer: TEMPLATE_RENDER_MAX_BYTES,
        env: {} as NodeJS.ProcessEnv,
      },
      (error, pixels) => {
        if (!error) resolve(pixels);
        else if (error.killed)
          reject(new RasterizeTimeoutError(`Rendering exceeded ${timeoutMs} ms`));
        else reject(error);
      },
    );
    // A child that exits early closes its stdin, and the callback reports why.
    child.stdin?.on('error', () => undefined).end(JSON.stringify(svgs));
  });
}
