import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type Calculator,
  type Evaluation,
  getFieldIds,
} from '@/calculators/calculator';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ValueRow } from '../ValueRow';
import { FIGURE_HEIGHTS, ResultFigure } from './figures/ResultFigure';

interface ResultDetailsProps {
  calculator: Calculator;
  evaluation: Evaluation;
}

/**
 * The figure and rows, as a card whose open top goes under the `Readout`.
 * It keeps its height without a result, so the form below does not move.
 */
export const ResultDetails = ({
  calculator,
  evaluation: { result, errors },
}: ResultDetailsProps) => {
  const { t } = useTranslation();
  const invalidFieldId = getFieldIds(calculator).find((id) => errors[id]);

  return (
    <View className="gap-1 rounded-b-xl border border-t-0 border-outline px-3.5 pb-3 pt-6">
      {calculator.figureKind && (
        <View
          className="mb-1.5"
          style={{ height: FIGURE_HEIGHTS[calculator.figureKind] }}
        >
          {result?.figure && <ResultFigure figure={result.figure} />}
          {invalidFieldId && (
            <View className="flex-1 items-center justify-center gap-1">
              <Icon name="alert-circle-outline" size={36} color="selected" />
              <AppText color="muted">
                {t('calculators.checkField', {
                  label: t(`calculators.fields.${invalidFieldId}.label`),
                })}
              </AppText>
            </View>
          )}
        </View>
      )}
      {calculator.rowIds.map((rowId) => (
        <ValueRow
          key={rowId}
          label={t(`calculators.results.${rowId}`)}
          value={result?.rows[rowId] ?? '—'}
        />
      ))}
    </View>
  );
};
