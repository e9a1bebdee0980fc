declare module 'expo/src/async-require/asyncRequireModule' {
  const asyncRequire: {
    (...request: unknown[]): Promise<unknown>;
    prefetch(...request: unknown[]): void;
  };

  export = asyncRequire;
}

declare module 'canvaskit-wasm/bin/full/canvaskit' {
  export { default } from 'canvaskit-wasm';
}
