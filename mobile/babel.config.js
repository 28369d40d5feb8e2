module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Imports each of Paper's components by itself, so that the unused ones stay out of a release.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
