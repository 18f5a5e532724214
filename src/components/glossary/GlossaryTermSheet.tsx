import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getGlossaryTerm, type GlossaryTermId } from '@/content/glossary';

import { AppText } from '../AppText';
import { SectionHeader } from '../SectionHeader';
import { Sheet } from '../Sheet';
import { GlossaryLinks } from './GlossaryLinks';

interface GlossaryTermSheetProps {
  /** The term that the sheet opens with; null closes it. */
  termId: GlossaryTermId | null;
  onClose: () => void;
}

export const GlossaryTermSheet = ({
  termId,
  onClose,
}: GlossaryTermSheetProps) => {
  const { t } = useTranslation();
  const [previousTermId, setPreviousTermId] = useState(termId);
  // Follows related links, and keeps its value while the sheet slides away.
  const [visibleTermId, setVisibleTermId] = useState(termId);

  if (termId !== previousTermId) {
    setPreviousTermId(termId);
    if (termId !== null) setVisibleTermId(termId);
  }
  if (visibleTermId === null) return null;

  const { term, definition, related } = getGlossaryTerm(visibleTermId);
  return (
    <Sheet isOpen={termId !== null} title={term} onClose={onClose}>
      <AppText accessibilityLiveRegion="polite" color="secondary">
        {definition}
      </AppText>
      <SectionHeader title={t('glossary.related')} />
      <GlossaryLinks termIds={related} onSelect={setVisibleTermId} />
    </Sheet>
  );
};
