module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves Paper's unused components out of a production bundle.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, in which `import()` rejects.
    test: { exclude: /node_modules/, plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
