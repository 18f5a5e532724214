// Fails if an exported bundle lacks its styles or has a module that must not ship.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const NON_PRODUCTION_SOURCE =
  /^(?!.*node_modules\/)(.*\/)?((dev|test|e2e)\/|[^/]*\.test\.)/;
const PHONE_ONLY_SOURCE =
  /node_modules\/(expo-camera|expo-iap|react-native-maps|geo-tz|browser-geo-tz)\//;

const INJECTED_STYLES = /injectData\)?\(+\{"?\$compiled.*"text-primary":/;

const BUNDLES = [
  {
    directory: 'build/phone/_expo/static/js/ios',
    forbiddenPatterns: [NON_PRODUCTION_SOURCE],
  },
  {
    directory: 'build/phone/_expo/static/js/android',
    forbiddenPatterns: [NON_PRODUCTION_SOURCE],
  },
  {
    directory: 'watch/dist/_expo/static/js/android',
    forbiddenPatterns: [NON_PRODUCTION_SOURCE, PHONE_ONLY_SOURCE],
  },
];

const readFiles = (directory: string, extension: string): string[] =>
  readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));

for (const { directory, forbiddenPatterns } of BUNDLES) {
  if (!readFiles(directory, '.js').some((code) => INJECTED_STYLES.test(code))) {
    throw new Error(`The bundle in ${directory} injects no NativeWind styles`);
  }
  const sources: string[] = readFiles(directory, '.map').flatMap(
    (text) => JSON.parse(text).sources,
  );
  if (!sources.some((source) => source.includes('src/astronomy/'))) {
    throw new Error(`The source maps in ${directory} list no app code`);
  }
  const forbiddenSources = sources.filter((source) =>
    forbiddenPatterns.some((pattern) => pattern.test(source)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`${directory} contains:\n${forbiddenSources.join('\n')}`);
  }
  console.log(`${directory}: ${sources.length} modules, none forbidden`);
}
