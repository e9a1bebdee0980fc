module.exports = {
  presets: ['babel-preset-expo'],
  // Metro handles import() itself; Jest runs CommonJS.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } }
};
