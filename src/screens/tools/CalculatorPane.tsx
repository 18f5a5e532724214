import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { Calculator } from '@/calculators/calculator';
import { GlossaryTermSheet } from '@/components/glossary/GlossaryTermSheet';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/PageHeader';
import { PAGE_COLUMN_CLASSES } from '@/components/PageScroll';
import { Spinner } from '@/components/Spinner';

import { CalculatorContent } from './CalculatorContent';
import { useCalculatorStores } from './useCalculatorStores';

interface CalculatorPaneProps {
  calculator: Calculator;
  /** Absent if the list is beside the pane. */
  onBack?: () => void;
}

export const CalculatorPane = ({ calculator, onBack }: CalculatorPaneProps) => {
  const { t } = useTranslation();
  const isLoaded = useCalculatorStores();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const name = t(`calculators.list.${calculator.id}.name`);

  return (
    <View className={PAGE_COLUMN_CLASSES}>
      <PageHeader title={name} onBack={onBack}>
        <IconButton
          icon="help-circle-outline"
          label={t('calculators.explain', { name })}
          onPress={() => {
            Keyboard.dismiss();
            setIsHelpOpen(true);
          }}
        />
      </PageHeader>
      {isLoaded ? (
        <CalculatorContent key={calculator.id} calculator={calculator} />
      ) : (
        <Spinner />
      )}
      <GlossaryTermSheet
        termId={isHelpOpen ? calculator.termId : null}
        onClose={() => setIsHelpOpen(false)}
      />
    </View>
  );
};
