import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import type { Language } from '../../src/domain/languages';
import { getLocaleTag } from '../../src/domain/languages';
import { createI18n } from '../../src/i18n/i18n';
import { launchApp, launchBrowser } from '../e2e/browser';
import { startStack } from '../e2e/stack';
import { applyLargestTextSize, findAccessibilityProblems, findTextProblems } from './pageChecks';
import type { Scene, SceneContext } from './scene';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 600;

/** A variant is `<language>-<light|dark>-<width>x<height>`, with an optional `-large` for text. */
const ALL_VARIANTS = [
  'en-light-390x844',
  'en-dark-390x844',
  'en-light-390x844-large',
  'de-light-320x568',
  'ja-dark-390x844',
  'pt-light-430x932',
  'es-light-390x844',
  'fr-light-320x568',
  'it-dark-430x932',
];

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    scale: { type: 'string', default: '1' },
    variants: { type: 'string', default: ALL_VARIANTS.join() },
  },
});

async function loadScenes(namePattern: RegExp) {
  const scenes: Scene[] = [];
  for (const fileName of readdirSync(SCENES_DIRECTORY)) {
    const sceneModule: { scenes: Scene[] } = await import(path.join(SCENES_DIRECTORY, fileName));
    const feature = path.parse(fileName).name;
    scenes.push(
      ...sceneModule.scenes.map(scene => ({ ...scene, name: `${feature}-${scene.name}` })),
    );
  }
  return scenes.filter(scene => namePattern.test(scene.name));
}

/** Writes the scene's PNG, also when opening it fails, and returns the problems found. */
async function captureScene(browser: Browser, appUrl: string, scene: Scene, variant: string) {
  const [languageCode, colorScheme, size = '', textSize] = variant.split('-');
  const language = languageCode as Language;
  const [width = 0, height = 0] = size.split('x').map(Number);
  const { name, open, settings = {}, ...launchOptions } = scene;
  const page = await launchApp(browser, appUrl, {
    ...launchOptions,
    settings: settings && { language, ...settings },
    locale: getLocaleTag(language, []),
    colorScheme: colorScheme === 'dark' ? 'dark' : 'light',
    viewport: { width, height },
    deviceScaleFactor: Number(options.scale),
  });
  const press: SceneContext['press'] = (role, accessibleName) =>
    page.getByRole(role, { name: accessibleName }).last().click();

  try {
    await open?.({ page, press, t: (await createI18n(language)).t });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    if (textSize === 'large') {
      await applyLargestTextSize(page);
    }
    return [...(await findAccessibilityProblems(page)), ...(await findTextProblems(page))];
  } catch (error) {
    return [String(error)];
  } finally {
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
    await page.close();
  }
}

async function captureVariant(browser: Browser, appUrl: string, scenes: Scene[], variant: string) {
  const pendingScenes = scenes.values();
  async function capturePendingScenes() {
    for (const scene of pendingScenes) {
      for (const problem of await captureScene(browser, appUrl, scene, variant)) {
        console.error(`${variant}/${scene.name}: ${problem}`);
        process.exitCode = 1;
      }
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, capturePendingScenes));
  console.log(`Captured ${scenes.length} scenes in screenshots/${variant}`);
}

async function captureScenes() {
  const scenes = await loadScenes(new RegExp(options.only));
  const browser = await launchBrowser();
  const { appUrl, stopStack } = await startStack();
  try {
    for (const variant of options.variants.split(',')) {
      await captureVariant(browser, appUrl, scenes, variant);
    }
  } finally {
    await browser.close();
    await stopStack();
  }
}

void captureScenes();
