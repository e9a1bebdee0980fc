const { readFileSync } = require('node:fs');
const tailwind = require('@tailwindcss/postcss');
const postcss = require('postcss');
const { compile } = require('react-native-css/compiler');

/** Compiles the stylesheet as Metro does for a phone, so tests see real styles. */
module.exports = async () => {
  const from = require.resolve('../../global.css');
  const { css } = await postcss([tailwind({ optimize: true })]).process(
    readFileSync(from, 'utf8'),
    { from }
  );

  process.env.NATIVE_STYLES = JSON.stringify(compile(css, {}).stylesheet());
};
