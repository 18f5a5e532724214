import { FUJIFILM_X_T5, SAMPLE_CAMERAS } from '../../dev/sample-cameras';
import { pressButton } from '../app-page';
import type { Scene } from '../scene';

const path = '/more/camera-profiles';
const stores = { cameraProfiles: { profiles: SAMPLE_CAMERAS } };

export const scenes: Scene[] = [
  {
    name: 'camera-profiles',
    path,
    stores,
    variants: ['small', 'tablet', 'red'],
  },
  { name: 'camera-profiles-empty', path, variants: ['red'] },
  {
    name: 'camera-profiles-edit',
    path: `${path}/${FUJIFILM_X_T5.id}`,
    stores,
    variants: ['small', 'tablet', 'red'],
  },
  {
    name: 'camera-profiles-invalid',
    path: `${path}/new`,
    prepare: (page) => pressButton(page, 'Save'),
  },
];
