import { build } from 'esbuild';
import { expect, test } from 'vitest';

test('importing the domain evaluates no typeface, and drawing text evaluates only its own', async () => {
  const contents = `
    import * as domain from '../index';
    domain.findUnsupportedCharacters(onImported(domain), 'display');
  `;
  const evaluatedFonts: string[] = [];
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
    plugins: [
      {
        name: 'recordTypefaces',
        setup: ({ onLoad }) =>
          onLoad({ filter: /typefaces.\w+\.json$/ }, ({ path }) => ({
            contents: `onEvaluated('${/(\w+)\.json$/.exec(path)[1]}'); module.exports = { glyphs: {} };`,
          })),
      },
    ],
  });

  new Function('onImported', 'onEvaluated', outputFiles[0].text)(
    () => {
      expect(evaluatedFonts).toEqual([]);
      return 'A';
    },
    (font) => evaluatedFonts.push(font),
  );

  expect(evaluatedFonts).toEqual(['display']);
});
