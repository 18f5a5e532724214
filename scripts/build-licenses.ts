// Usage: npx tsx scripts/build-licenses.ts
// Writes src/content/licenses.json from the production packages in the lockfile.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format } from 'prettier';

const OUTPUT_PATH = 'src/content/licenses.json';
const LICENSE_FILE = /^(licen[cs]e|notice)/i;

/** Dependencies of production packages that run only on the build machine. */
const BUILD_TOOLS = [
  /^@babel\/(?!runtime$)|^babel-|^@types\/|^@testing-library\/|^jest-/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro(?!-runtime)|plist|prebuild|schema)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-modules-autolinking|hermes-compiler|lightningcss|metro-source-map|react-devtools-core|commander|tinyglobby|ws|yargs)$/,
];

/** Where to find the text for a package that is published without a license file. */
const EXTERNAL_LICENSE_FILES: [RegExp, string][] = [
  [/^(@expo\/|expo-)/, 'node_modules/expo/LICENSE'],
  [/^(@react-native\/|metro-)/, 'node_modules/react-native/LICENSE'],
  [/^astronomy-engine$/, 'node_modules/astronomy-engine/astronomy.js'],
];
const PRESERVED_COMMENT = /@preserve([^]*?)\*\//;

interface LockedPackage {
  license?: string;
  dependencies?: Record<string, string>;
}

const readText = (filePath: string): string => readFileSync(filePath, 'utf8');

/** Keyed by directory. The key of the app itself is the empty string. */
const lockedPackages: Record<string, LockedPackage> = JSON.parse(
  readText('package-lock.json'),
).packages;

/** Searches `parentDirectory` and its ancestors, as Node's module resolution does. */
const resolvePackage = (name: string, parentDirectory: string): string => {
  const directory = path.posix.join(parentDirectory, 'node_modules', name);
  return directory in lockedPackages
    ? directory
    : resolvePackage(name, path.posix.dirname(parentDirectory));
};

// A development dependency, but its data ships in src/content/stars.json.
const directoriesByName = new Map([
  ['d3-celestial', 'node_modules/d3-celestial'],
]);

const collectDependencies = (parentDirectory: string): void => {
  const { dependencies = {} } = lockedPackages[parentDirectory] ?? {};
  for (const name of Object.keys(dependencies)) {
    if (directoriesByName.has(name)) continue;
    if (BUILD_TOOLS.some((pattern) => pattern.test(name))) continue;
    const directory = resolvePackage(name, parentDirectory);
    directoriesByName.set(name, directory);
    collectDependencies(directory);
  }
};

const findLicenseFiles = (name: string, directory: string): string[] => {
  const filePaths = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE.test(fileName))
    .map((fileName) => path.join(directory, fileName));
  if (filePaths.length > 0) return filePaths;
  return EXTERNAL_LICENSE_FILES.filter(([pattern]) => pattern.test(name)).map(
    ([, filePath]) => filePath,
  );
};

/** Removes hard line breaks and rules, so that the text wraps to any width. */
const readParagraphs = (filePath: string): string[] => {
  const text = readText(filePath);
  return (PRESERVED_COMMENT.exec(text)?.[1] ?? text)
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
};

collectDependencies('');
const packages = [...directoriesByName].sort().map(([name, directory]) => ({
  name,
  license: lockedPackages[directory]?.license,
  paragraphs: findLicenseFiles(name, directory).flatMap(readParagraphs),
}));

// Most licenses differ only in their copyright line, so each paragraph is stored once.
const uniqueParagraphs = [
  ...new Set(packages.flatMap(({ paragraphs }) => paragraphs)),
];
const licenses = {
  packages: packages.map(({ paragraphs, ...summary }) => ({
    ...summary,
    paragraphIndexes: paragraphs.map((text) => uniqueParagraphs.indexOf(text)),
  })),
  paragraphs: uniqueParagraphs,
};

void format(JSON.stringify(licenses), { parser: 'json' }).then((text) =>
  writeFileSync(OUTPUT_PATH, text),
);
