import { i18n } from '@/i18n';

import { createBoundedCache } from '../cache';

const NAME_LISTS = [
  'weekdays',
  'shortWeekdays',
  'narrowWeekdays',
  'months',
  'shortMonths',
  'compassPoints',
] as const;

type NameList = (typeof NAME_LISTS)[number];

// i18next translates every item of a list on each call.
const getCachedNames = createBoundedCache<NameList, readonly string[]>(
  NAME_LISTS.length,
);

const translateNames = (list: NameList): readonly string[] =>
  i18n.t(`format.${list}`, { returnObjects: true });

/** Returns the translated weekday, month or compass point at `index`. */
export const getListedName = (list: NameList, index: number): string => {
  const name = getCachedNames(list, translateNames)[index];
  if (name === undefined) throw new RangeError(`No index ${index} in ${list}`);
  return name;
};
