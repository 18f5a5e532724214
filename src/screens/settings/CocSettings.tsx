import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GlossaryTermSheet } from '@/components/glossary/GlossaryTermSheet';
import { IconButton } from '@/components/IconButton';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedChoice } from '@/components/SegmentedChoice';
import { formatQuantity } from '@/helpers/format/quantity';
import { computeCocMm, FULL_FRAME } from '@/photography';
import { setCocMode, settingsStore } from '@/stores/settings.store';

import { ManualCocField } from './ManualCocField';

/** The circle of confusion section of the Settings screen. */
export const CocSettings = () => {
  const { t } = useTranslation();
  const cocMode = settingsStore.useData((settings) => settings.cocMode);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  return (
    <View className="gap-2.5">
      <SectionHeader
        title={t('settings.coc.title')}
        accessory={
          <View className="-my-2.5 -mr-2.5">
            <IconButton
              icon="help-circle-outline"
              label={t('settings.coc.help')}
              onPress={() => setIsHelpOpen(true)}
            />
          </View>
        }
      />
      <SegmentedChoice
        options={[
          { value: 'auto', label: t('settings.coc.auto') },
          { value: 'manual', label: t('settings.coc.manual') },
        ]}
        value={cocMode}
        onChange={setCocMode}
      />
      {cocMode === 'manual' ? (
        <ManualCocField />
      ) : (
        <AppText variant="caption" color="muted" className="ml-1">
          {t('settings.coc.autoHint', {
            diameter: formatQuantity(computeCocMm(FULL_FRAME), 'mm', 2),
          })}
        </AppText>
      )}
      <GlossaryTermSheet
        termId={isHelpOpen ? 'circle-of-confusion' : null}
        onClose={() => setIsHelpOpen(false)}
      />
    </View>
  );
};
