import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { navigateBack } from '@/actions/navigation';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GlossaryList } from '@/components/glossary/GlossaryList';
import { GlossaryTermSheet } from '@/components/glossary/GlossaryTermSheet';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { PAGE_COLUMN_CLASSES, PageScroll } from '@/components/PageScroll';
import { SearchField } from '@/components/SearchField';
import type { GlossaryTermId } from '@/content/glossary';
import { searchGlossary } from '@/helpers/glossary/search';

export const GlossaryScreen = () => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [termId, setTermId] = useState<GlossaryTermId | null>(null);
  const query = useDeferredValue(searchText);
  const sections = useMemo(() => searchGlossary(query), [query]);

  const openTerm = useCallback((selectedTermId: GlossaryTermId) => {
    Keyboard.dismiss();
    setTermId(selectedTermId);
  }, []);

  return (
    <Page>
      <PageHeader title={t('glossary.title')} onBack={navigateBack} />
      <View className={PAGE_COLUMN_CLASSES}>
        <View className="px-4 pb-1">
          <SearchField
            label={t('glossary.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        {sections.length > 0 ? (
          // `key` returns the scroll offset to 0 for each new query.
          <GlossaryList key={query} sections={sections} onSelect={openTerm} />
        ) : (
          <PageScroll>
            {/* Not centred vertically, where the keyboard would cover it. */}
            <View>
              <EmptyState
                icon="book-search-outline"
                title={t('glossary.noMatch.title')}
                message={t('glossary.noMatch.message')}
              >
                <Button
                  variant="secondary"
                  label={t('glossary.noMatch.action')}
                  onPress={() => setSearchText('')}
                />
              </EmptyState>
            </View>
          </PageScroll>
        )}
      </View>
      <GlossaryTermSheet termId={termId} onClose={() => setTermId(null)} />
    </Page>
  );
};
