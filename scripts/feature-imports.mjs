import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { ROOT } from './workspace.mjs';

const FEATURES = join(ROOT, 'apps/mobile/src/features');
const FEATURE_PATH = /@\/features\/([\w-]+)(\/)?/g;
/** An editor keeps ESLint running, so what was read must not last. */
const KEPT_MS = 10_000;

const known = new Map();

function listImportedFeatures(feature) {
  if (!(known.get(feature)?.until > Date.now())) {
    const folder = join(FEATURES, feature);
    const source = readdirSync(folder, { recursive: true })
      .filter(name => /\.tsx?$/.test(name))
      .map(name => readFileSync(join(folder, name), 'utf8'))
      .join();
    const names = new Set(
      Array.from(source.matchAll(FEATURE_PATH), match => match[1])
    );

    known.set(feature, { names, until: Date.now() + KEPT_MS });
  }

  return known.get(feature).names;
}

function reaches(from, to) {
  const seen = new Set([from]);

  for (const feature of seen) {
    listImportedFeatures(feature).forEach(name => seen.add(name));
  }

  return seen.has(to);
}

/** An ESLint rule: a feature imports another only through its entry, and never one that imports it. */
export const featureImports = {
  create(context) {
    const [own] = relative(FEATURES, context.filename).split(sep);

    function check({ source: node }) {
      const [[, other = own, isInside] = []] = String(node?.value).matchAll(
        FEATURE_PATH
      );

      if (other !== own && isInside) {
        context.report({
          node,
          message: `Import it from @/features/${other}.`
        });
      } else if (other !== own && reaches(other, own)) {
        context.report({
          node,
          message: `The ${other} feature already depends on ${own}.`
        });
      }
    }

    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportNamedDeclaration: check
    };
  }
};
