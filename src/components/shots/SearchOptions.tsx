import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTolerance } from '@/helpers/shots/search-text';
import type { FinderForm, SearchPeriod } from '@/types/shot-search';

import { OptionField } from './OptionField';

const TOLERANCES_DEG = [0.25, 0.5, 1, 2, 5];
const PERIODS: SearchPeriod[] = [
  'threeMonths',
  'oneYear',
  'twoYears',
  'fiveYears',
];

interface SearchOptionsProps {
  form: FinderForm;
  onChange: (changes: Partial<FinderForm>) => void;
}

export const SearchOptions = ({ form, onChange }: SearchOptionsProps) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <View className="grow basis-[168px]">
        <OptionField
          label={t('shots.finder.period')}
          options={PERIODS}
          value={form.period}
          formatOption={(period) => t(`shots.periods.${period}`)}
          onChange={(period) => onChange({ period })}
        />
      </View>
      <View className="grow basis-[108px]">
        <OptionField
          label={t('shots.finder.tolerance')}
          hint={t('shots.finder.toleranceHint')}
          options={TOLERANCES_DEG}
          value={form.toleranceDeg}
          formatOption={formatTolerance}
          onChange={(toleranceDeg) => onChange({ toleranceDeg })}
        />
      </View>
    </View>
  );
};
