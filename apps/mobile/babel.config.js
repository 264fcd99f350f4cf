module.exports = (api) => ({
  // Under Jest, modules load when first used, as Metro makes them do in the app.
  presets: [['babel-preset-expo', api.env('test') ? { lazyImports: true } : {}]],
});
