const path = require('node:path');
const resolveNative = require('@react-native/jest-preset/jest/resolver');

const SOURCE = path.dirname(require.resolve('../../src/app.tsx'));
const IN_WORKLETS = /[\\/]node_modules[\\/]react-native-worklets([\\/]|$)/;

module.exports = (request, options) => {
  // As in Metro, the app gets the components that understand className.
  if (
    /(^|[\\/])react-native[\\/]?$/.test(request) &&
    options.basedir.startsWith(SOURCE)
  ) {
    return resolveNative('react-native-css/components', options);
  }

  // Worklets' own resolver does this too, but also matches pnpm's folder names.
  if (
    IN_WORKLETS.test(options.basedir) ||
    request.startsWith('react-native-worklets')
  ) {
    const extensions = options.extensions?.filter(
      name => !name.includes('native')
    );

    return resolveNative(request, { ...options, extensions });
  }

  return resolveNative(request, options);
};
