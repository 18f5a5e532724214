import { Pressable, View } from 'react-native';

import { getGlossaryTerm, type GlossaryTermId } from '@/content/glossary';

import { AppText } from '../AppText';

interface GlossaryLinksProps {
  termIds: readonly GlossaryTermId[];
  onSelect: (termId: GlossaryTermId) => void;
}

export const GlossaryLinks = ({ termIds, onSelect }: GlossaryLinksProps) => (
  <View className="flex-row flex-wrap gap-2">
    {termIds.map(getGlossaryTerm).map(({ id, term }) => (
      <Pressable
        key={id}
        role="link"
        aria-label={term}
        onPress={() => onSelect(id)}
        className="min-h-11 max-w-full justify-center rounded-xl bg-raised px-3.5 active:opacity-70"
      >
        <AppText variant="label" color="accent">
          {term}
        </AppText>
      </Pressable>
    ))}
  </View>
);
