import { type Calculator, evaluateCalculator } from '@/calculators/calculator';
import { hasDuplicateEntry } from '@/calculators/history';
import { createId } from '@/helpers/id';
import { i18n } from '@/i18n';
import {
  historyStore,
  insertHistoryEntries,
  removeHistoryEntries,
} from '@/stores/history.store';
import { showToast } from '@/stores/toast.store';
import type { CalculatorInputs, HistoryEntry } from '@/types/calculator';

/** Skips `inputs` that are invalid or already in the history. */
export const recordCalculation = (
  calculator: Calculator,
  inputs: CalculatorInputs,
  nowMs: number,
): void => {
  const { result } = evaluateCalculator(calculator, inputs);
  const { entries } = historyStore.getData();
  if (!result || hasDuplicateEntry(entries, calculator, inputs)) return;
  void insertHistoryEntries([
    {
      id: createId(nowMs),
      inputs,
      result: result.readout,
      createdAt: new Date(nowMs).toISOString(),
    },
  ]);
};

export const deleteCalculations = (entries: HistoryEntry[]): void => {
  void removeHistoryEntries(entries.map(({ id }) => id));
  showToast({
    kind: 'info',
    message: i18n.t('calculators.history.deleted', { count: entries.length }),
    action: {
      label: i18n.t('common.undo'),
      onPress: () => insertHistoryEntries(entries),
    },
  });
};
