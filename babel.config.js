module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest runs CommonJS, where import() is not available.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
