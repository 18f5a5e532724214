import { about } from './about';
import { ads } from './ads';
import { calculators } from './calculators';
import { calendar } from './calendar';
import { cameraProfiles } from './camera-profiles';
import { common } from './common';
import { format } from './format';
import { glossary } from './glossary';
import { locations } from './locations';
import { more } from './more';
import { night } from './night';
import { parsing } from './parsing';
import { plan } from './plan';
import { purchase } from './purchase';
import { recipes } from './recipes';
import { scrubber } from './scrubber';
import { settings } from './settings';
import { shots } from './shots';
import { sky } from './sky';
import { skyScene } from './sky-scene';
import { watch } from './watch';

export const en = {
  about,
  ads,
  calculators,
  calendar,
  cameraProfiles,
  common,
  format,
  glossary,
  locations,
  more,
  night,
  parsing,
  plan,
  purchase,
  recipes,
  scrubber,
  settings,
  shots,
  sky,
  skyScene,
  watch,
} as const;
