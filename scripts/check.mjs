// Usage: npm test [-- STEP...]
import { availableParallelism } from 'node:os';
import { findChromium } from './chromium.mjs';
import {
  compilePhoneBundles,
  exportPhoneBundles,
  hasHermesCompiler
} from './phone-bundles.mjs';
import { buildWebIfStale } from './web-build.mjs';
import { holdOutput, install, PNPM, run } from './workspace.mjs';

const skipped = [];

function skip(what) {
  skipped.push(what);
  console.warn(`\n*** SKIPPED: ${what} ***\n`);
}

async function browser() {
  await buildWebIfStale();

  if (findChromium()) {
    await run('playwright test', { cwd: 'e2e' });
  } else if (process.env.CI === 'true') {
    throw new Error('No Chromium on PATH or in CHROMIUM.');
  } else {
    skip('every browser test. Put Chromium on PATH or name it in CHROMIUM');
  }
}

async function unit() {
  await run(
    `${PNPM} -r --workspace-concurrency=1 --no-bail --filter=!@shooting/mobile run test`
  );

  if (!process.env.TEST_DATABASE_URL) {
    skip('the tests on PostgreSQL. Set TEST_DATABASE_URL to run them');
  }

  if (!process.env.REAL_DATA_DIR) {
    skip(
      'the tests on real shots, range files and photos. Set REAL_DATA_DIR to run them'
    );
  }
}

async function exportBundles() {
  await exportPhoneBundles();

  if (hasHermesCompiler) {
    await compilePhoneBundles();
  } else {
    skip('compiling to Hermes bytecode, whose compiler does not run here');
  }
}

async function phone() {
  await exportPhoneBundles();
  await run('playwright test --config phone', { cwd: 'e2e' });
}

/** The longest starts first. */
const STEPS = {
  browser,
  types: () => run(`${PNPM} -r --no-bail run typecheck`),
  lint: () => run('eslint --max-warnings 0 .'),
  format: () => run('prettier --check .'),
  unused: () => run('knip'),
  unit,
  native: () => run('jest', { cwd: 'apps/mobile' }),
  prebuild: () =>
    run('npm run --silent check:prebuild', { cwd: 'apps/mobile' }),
  export: exportBundles,
  phone
};

const chosen =
  process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
const failed = [];
const waiting = [...chosen];

// Most steps leave cores idle, and each needs a few gigabytes, so two run at a time.
const isSideBySide = chosen.length > 1 && availableParallelism() >= 4;

async function runStep(name) {
  const start = Date.now();

  console.log(`=== ${name} starts ===`);

  try {
    if (!Object.hasOwn(STEPS, name)) {
      throw new Error(`Choose from: ${Object.keys(STEPS).join(', ')}.`);
    }

    await (isSideBySide ? holdOutput(STEPS[name]) : STEPS[name]());
  } catch (error) {
    console.error(error.message);
    failed.push(name);
  }

  console.log(
    `=== ${name} took ${Math.round((Date.now() - start) / 1000)} s ===\n`
  );
}

async function runWaitingSteps() {
  while (waiting.length > 0) {
    await runStep(waiting.shift());
  }
}

await install();
await Promise.all([runWaitingSteps(), isSideBySide && runWaitingSteps()]);

skipped.forEach(what => console.warn(`*** SKIPPED: ${what} ***`));
failed.forEach(name => console.error(`*** FAILED: ${name} ***`));
console.log(
  `steps: ${chosen.length - failed.length} passed, ${failed.length} failed`
);
process.exitCode = failed.length > 0 ? 1 : 0;
