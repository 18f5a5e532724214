import type { Page } from 'playwright-core';

import { fillField, pressButton, scrollToEnd } from '../app-page';
import { ALL_VARIANTS, type Scene } from '../scene';

const searchGlossary = (page: Page, query: string) =>
  page.getByRole('searchbox').fill(query);

export const scenes: Scene[] = [
  {
    name: 'more',
    path: '/more',
    variants: ['small', 'landscape', 'tablet', 'red'],
  },
  { name: 'more-ads-removed', path: '/more', settings: { adsRemoved: true } },

  {
    name: 'recipes',
    path: '/more/recipes',
    variants: ['small', 'landscape', 'tablet', 'tablet-portrait', 'red'],
  },
  {
    name: 'recipes-filtered',
    path: '/more/recipes',
    prepare: (page) => pressButton(page, 'Star trails'),
  },
  {
    name: 'recipe-milky-way',
    path: '/more/recipes/pinpoint-stars',
    variants: ['small', 'red'],
  },
  { name: 'recipe-moon', path: '/more/recipes/full-moon', variants: ['red'] },
  {
    name: 'recipe-star-trails',
    path: '/more/recipes/pole-circles',
    variants: ['red'],
  },
  {
    name: 'recipe-night-scene',
    path: '/more/recipes/blue-hour-skyline',
    variants: ['red'],
  },
  {
    name: 'recipe-scrolled',
    path: '/more/recipes/tracked-sky',
    prepare: scrollToEnd,
    variants: ['red'],
  },

  {
    name: 'glossary',
    path: '/more/glossary',
    variants: ['small', 'tablet', 'red'],
  },
  {
    name: 'glossary-search',
    path: '/more/glossary',
    prepare: (page) => searchGlossary(page, 'twilight'),
  },
  {
    name: 'glossary-no-match',
    path: '/more/glossary',
    prepare: (page) => searchGlossary(page, 'quasar'),
    variants: ['red'],
  },
  {
    name: 'glossary-term',
    path: '/more/glossary',
    prepare: (page) => pressButton(page, 'Aperture'),
    variants: ['small', 'landscape', 'red'],
  },

  { name: 'settings', path: '/more/settings', variants: ALL_VARIANTS },
  {
    name: 'settings-manual-coc',
    path: '/more/settings',
    settings: { cocMode: 'manual' },
  },
  {
    name: 'settings-invalid-coc',
    path: '/more/settings',
    settings: { cocMode: 'manual' },
    prepare: (page) => fillField(page, 'Diameter', '3'),
    variants: ['red'],
  },

  {
    name: 'about',
    path: '/more/about',
    variants: ['small', 'tablet', 'tablet-portrait', 'red'],
  },
  {
    name: 'about-score',
    path: '/more/about',
    prepare: (page) =>
      page.getByText('What stays on your device').scrollIntoViewIfNeeded(),
    variants: ['red'],
  },
  { name: 'about-credits', path: '/more/about', prepare: scrollToEnd },
  {
    name: 'about-licenses',
    path: '/more/licenses',
    variants: ['tablet', 'red'],
  },
  {
    name: 'about-license-text',
    path: '/more/licenses',
    prepare: (page) => pressButton(page, '@expo-google-fonts/inter'),
    variants: ['small', 'red'],
  },
];
