import { useTranslation } from 'react-i18next';

import { CALCULATORS } from '@/calculators';
import type { CalculatorId } from '@/types/calculator';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

const ICONS: Record<CalculatorId, IconName> = {
  'depth-of-field': 'arrow-expand-horizontal',
  hyperfocal: 'infinity',
  npf: 'star-four-points-outline',
  'rule-500': 'timer-star-outline',
  exposure: 'contrast-box',
  'equivalent-exposure': 'scale-balance',
  'nd-filter': 'circle-half-full',
  'star-trails': 'radar',
  'field-of-view': 'angle-acute',
  'equivalent-focal-length': 'camera-switch-outline',
  'crop-factor': 'crop',
  'time-lapse': 'timelapse',
  'sunny-16': 'white-balance-sunny',
  'focus-stacking': 'layers-triple-outline',
};

export interface CalculatorListProps {
  selectedId?: CalculatorId;
  onSelect: (calculatorId: CalculatorId) => void;
}

export const CalculatorList = ({
  selectedId,
  onSelect,
}: CalculatorListProps) => {
  const { t } = useTranslation();
  return CALCULATORS.map(({ id }) => (
    <ListRow
      key={id}
      icon={ICONS[id]}
      title={t(`calculators.list.${id}.name`)}
      subtitle={t(`calculators.list.${id}.purpose`)}
      isSelected={id === selectedId}
      onPress={() => onSelect(id)}
    />
  ));
};
