import { execFile } from 'node:child_process';

import { SECOND_MS, TEMPLATE_RENDER_MAX_BYTES } from '@boothline/domain';

export const RASTERIZE_TIMEOUT_MS = 20 * SECOND_MS;

/** Reads SVG from stdin and writes pixels to stdout. Text is already outlines, so it loads no font. */
const RASTERIZER_SOURCE = `
const { Resvg } = require("@resvg/resvg-js");
require("node:stream/consumers").text(process.stdin).then((svg) => {
  process.stdout.write(new Resvg(svg, { font: { loadSystemFonts: false } }).render().pixels);
});
`;

export class RasterizeTimeoutError extends Error {}

/**
 * Returns `svg` as premultiplied RGBA. resvg cannot be interrupted and aborts its process on a
 * panic, so it runs in a child process, which is killed after `timeoutMs`.
 */
export function rasterizeSvg(svg: string, timeoutMs = RASTERIZE_TIMEOUT_MS): Promise<Buffer> {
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
    child.stdin?.on('error', () => undefined).end(svg);
  });
}
