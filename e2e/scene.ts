import type { Page } from 'playwright-core';

import type { AppOptions } from './app-page';

/** Each variant of a scene is captured to a file of its own. */
export const VARIANTS = {
  small: { device: 'small' },
  landscape: { device: 'landscape' },
  tablet: { device: 'tablet' },
  'tablet-portrait': { device: 'tabletPortrait' },
  red: { settings: { isRedMode: true } },
  '12-hour': { settings: { clock: '12', units: 'imperial' } },
} satisfies Record<string, AppOptions>;

export type VariantName = keyof typeof VARIANTS;

export const ALL_VARIANTS = Object.keys(VARIANTS) as VariantName[];

/** One screen in one state. Each file in `scenes/` exports a `scenes` array. */
export interface Scene extends AppOptions {
  name: string;
  /** The Expo project to serve; `dev` by default. */
  projectDirectory?: string;
  variants?: VariantName[];
  /** Brings the opened page into the state to capture. */
  prepare?: (page: Page) => Promise<unknown>;
}

export const expandVariants = (scene: Scene): Scene[] => [
  scene,
  ...(scene.variants ?? []).map((variantName) => {
    const variant: AppOptions = VARIANTS[variantName];
    return {
      ...scene,
      ...variant,
      name: `${scene.name}.${variantName}`,
      settings: { ...scene.settings, ...variant.settings },
    };
  }),
];
