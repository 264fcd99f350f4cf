module.exports = (api) => ({
  // Under Jest, packages load when first used, as Metro makes them do in the app.
  presets: [['babel-preset-expo', api.env('test') ? { lazyImports: true } : {}]],
  // Leaves the Paper components that the app does not import out of the bundle.
  plugins: ['react-native-paper/babel'],
});
