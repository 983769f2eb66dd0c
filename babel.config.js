module.exports = (api) => {
  api.cache(true);
  return {
    // zustand's middleware uses import.meta, which Metro's web bundle cannot hold.
    presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
    plugins: ['react-native-paper/babel'],
  };
};
