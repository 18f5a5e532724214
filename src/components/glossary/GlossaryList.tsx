import { memo } from 'react';
import { SectionList, View } from 'react-native';

import type { GlossaryTermId } from '@/content/glossary';
import type { GlossarySection } from '@/helpers/glossary/search';

import { AppText } from '../AppText';
import { ListRow } from '../ListRow';

interface GlossaryListProps {
  sections: GlossarySection[];
  onSelect: (termId: GlossaryTermId) => void;
}

export const GlossaryList = memo(function GlossaryList({
  sections,
  onSelect,
}: GlossaryListProps) {
  return (
    <SectionList
      sections={sections}
      initialNumToRender={14}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled
      renderSectionHeader={({ section }) => (
        <View className="bg-page px-5 py-2">
          <AppText role="heading" variant="subheading" color="accent">
            {section.title}
          </AppText>
        </View>
      )}
      renderItem={({ item }) => (
        <View className="px-4 pb-2">
          <ListRow
            title={item.term}
            subtitle={item.definition}
            onPress={() => onSelect(item.id)}
          />
        </View>
      )}
    />
  );
});
