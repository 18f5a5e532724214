import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { navigateBack } from '@/actions/navigation';
import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { PAGE_CONTENT_CLASSES } from '@/components/PageScroll';
import { Sheet } from '@/components/Sheet';
import licenses from '@/content/licenses.json';

type LicensedPackage = (typeof licenses.packages)[number];

export const LicensesScreen = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // Keeps its value while the sheet slides away.
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage>();

  return (
    <Page>
      <PageHeader title={t('about.licenses.title')} onBack={navigateBack} />
      <FlatList
        data={licenses.packages}
        initialNumToRender={14}
        contentContainerClassName={PAGE_CONTENT_CLASSES}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            onPress={() => {
              setSelectedPackage(item);
              setIsOpen(true);
            }}
          />
        )}
      />
      {selectedPackage && (
        <Sheet
          isOpen={isOpen}
          title={selectedPackage.name}
          onClose={() => setIsOpen(false)}
        >
          {selectedPackage.paragraphIndexes.length === 0 && (
            <AppText color="secondary">
              {t('about.licenses.noText', { license: selectedPackage.license })}
            </AppText>
          )}
          {selectedPackage.paragraphIndexes.map((paragraphIndex, index) => (
            <AppText key={index} color="secondary">
              {licenses.paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </Sheet>
      )}
    </Page>
  );
};
