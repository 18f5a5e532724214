import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Calculator } from '@/calculators/calculator';
import { describeEntry } from '@/calculators/history';
import type { HistoryEntry } from '@/types/calculator';
import type { Units } from '@/types/settings';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';

interface HistoryListProps {
  calculator: Calculator;
  entries: HistoryEntry[];
  units: Units;
  onRestore: (entry: HistoryEntry) => void;
  onDelete: (entries: HistoryEntry[]) => void;
}

interface HistoryRowProps extends Omit<HistoryListProps, 'entries'> {
  entry: HistoryEntry;
}

const HistoryRow = memo(function HistoryRow({
  calculator,
  entry,
  units,
  onRestore,
  onDelete,
}: HistoryRowProps) {
  const { t } = useTranslation();
  const { readout, summary } = describeEntry(calculator, entry, units);
  return (
    <ListRow
      title={readout}
      subtitle={summary}
      onPress={() => onRestore(entry)}
      action={
        <IconButton
          icon="close"
          label={t('calculators.history.delete', { result: readout })}
          onPress={() => onDelete([entry])}
        />
      }
    />
  );
});

export const HistoryList = ({ entries, ...rowProps }: HistoryListProps) => {
  const { t } = useTranslation();
  const hasEntries = entries.length > 0;
  return (
    <View className="gap-1.5">
      <SectionHeader
        title={t('calculators.history.title')}
        accessory={
          hasEntries && (
            <Button
              variant="link"
              label={t('calculators.history.clear')}
              onPress={() => rowProps.onDelete(entries)}
            />
          )
        }
      />
      {!hasEntries && (
        <AppText color="muted">{t('calculators.history.empty')}</AppText>
      )}
      {entries.map((entry) => (
        <HistoryRow key={entry.id} entry={entry} {...rowProps} />
      ))}
    </View>
  );
};
