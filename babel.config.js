/** Testing Library and `src/testing` register Jest hooks on load, which is not allowed inside a test. */
const isLazyImport = (specifier) => !specifier.includes('testing');

module.exports = (api) => {
  // Jest loads the app again for each test file. With lazy imports, it loads only what a file uses.
  const lazyImports = api.env('test') ? isLazyImport : undefined;
  return {
    presets: [
      ['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports }],
      'nativewind/babel',
    ],
  };
};
