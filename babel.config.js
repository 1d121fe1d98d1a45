module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Bundles only the Paper components in use, which keeps Paper's own icon font out.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
