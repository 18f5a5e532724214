// Usage: npm run screenshots -- [pattern]
// Writes screenshots/<name>.png for each scene whose name matches the pattern.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Browser } from 'playwright-core';

import { createRange } from '@/helpers/math';

import { openApp } from './app-page';
import { launchBrowser } from './browser';
import { startDevServer } from './dev-server';
import { countNonRedPixels } from './red-check';
import { expandVariants, type Scene } from './scene';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 600;
const PARALLEL_PAGE_COUNT = 3;

const loadScenes = async (): Promise<Scene[]> => {
  const modules: { scenes: Scene[] }[] = await Promise.all(
    readdirSync(SCENES_DIRECTORY).map(
      (fileName) =>
        import(pathToFileURL(path.join(SCENES_DIRECTORY, fileName)).href),
    ),
  );
  return modules.flatMap(({ scenes }) => scenes).flatMap(expandVariants);
};

/** Returns the scene's faults. A scene that fails is still captured. */
const captureScene = async (
  browser: Browser,
  serverUrl: string,
  scene: Scene,
): Promise<string[]> => {
  const { page, faults } = await openApp(browser, serverUrl, scene);
  await scene
    .prepare?.(page)
    .catch((error: Error) => faults.push(error.message));
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const image = await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${scene.name}.png`),
  });

  if (scene.settings?.isRedMode) {
    const pixelCount = await countNonRedPixels(page, image);
    if (pixelCount > 0)
      faults.push(`${pixelCount} pixels have a green or blue component`);
  }
  await page.close();
  return faults;
};

const captureQueuedScenes = async (
  browser: Browser,
  serverUrl: string,
  queue: Scene[],
): Promise<void> => {
  for (let scene = queue.shift(); scene; scene = queue.shift()) {
    const faults = await captureScene(browser, serverUrl, scene);
    console.log([scene.name, ...faults].join('\n  FAULT '));
    if (faults.length > 0) process.exitCode = 1;
  }
};

const getProjectDirectory = (scene: Scene): string =>
  scene.projectDirectory ?? 'dev';

const captureScenes = async (namePattern: RegExp): Promise<void> => {
  const scenes = (await loadScenes()).filter(({ name }) =>
    namePattern.test(name),
  );
  const browser = await launchBrowser();

  for (const directory of new Set(scenes.map(getProjectDirectory))) {
    const server = await startDevServer(directory);
    const queue = scenes.filter(
      (scene) => getProjectDirectory(scene) === directory,
    );
    await Promise.all(
      createRange(PARALLEL_PAGE_COUNT).map(() =>
        captureQueuedScenes(browser, server.url, queue),
      ),
    );
    server.stop();
  }
  await browser.close();
};

void captureScenes(new RegExp(process.argv[2] ?? ''));
