// What `import()` calls in a browser; see metro.config.js.
import expoAsyncRequire from 'expo/src/async-require/asyncRequireModule';

/** Expo's script loader. It runs each script once, and tries a failed one again. */
declare function __loadBundleAsync(path: string): Promise<void>;

/** Expo puts whatever two lazy modules share in one chunk, which the first `import()` fetches. */
const sharedChunk = document.querySelector<HTMLMetaElement>(
  'meta[name="shared-chunk"]'
)?.content;

async function asyncRequire(...request: unknown[]): Promise<unknown> {
  if (sharedChunk) {
    expoAsyncRequire.prefetch(...request);
    await __loadBundleAsync(sharedChunk);
  }

  return expoAsyncRequire(...request);
}

module.exports = Object.assign(asyncRequire, expoAsyncRequire);
