import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { PageScroll } from '@/components/PageScroll';
import { SectionHeader } from '@/components/SectionHeader';
import { settingsStore } from '@/stores/settings.store';

import { AdBanner } from '../ads/AdBanner';

const SECTIONS = [
  {
    id: 'saved',
    links: [
      { id: 'shots', icon: 'bookmark-outline', path: '/more/shots' },
      {
        id: 'cameraProfiles',
        icon: 'camera-outline',
        path: '/more/camera-profiles',
      },
    ],
  },
  {
    id: 'reference',
    links: [
      { id: 'recipes', icon: 'creation-outline', path: '/more/recipes' },
      {
        id: 'glossary',
        icon: 'book-open-variant-outline',
        path: '/more/glossary',
      },
    ],
  },
  {
    id: 'app',
    links: [
      { id: 'settings', icon: 'cog-outline', path: '/more/settings' },
      { id: 'removeAds', icon: 'advertisements-off', path: '/more/remove-ads' },
      { id: 'about', icon: 'information-outline', path: '/more/about' },
    ],
  },
] as const;

export const MoreScreen = () => {
  const { t } = useTranslation();
  const adsRemoved = settingsStore.useData((settings) => settings.adsRemoved);

  return (
    <Page>
      <PageHeader title={t('common.tabs.more')} />
      <PageScroll>
        {SECTIONS.map((section) => (
          <Fragment key={section.id}>
            <SectionHeader title={t(`more.sections.${section.id}`)} />
            {section.links.map(({ id, icon, path }) => (
              <ListRow
                key={id}
                icon={icon}
                title={t(`more.links.${id}.title`)}
                subtitle={
                  id === 'removeAds' && adsRemoved
                    ? t('more.adsRemoved')
                    : t(`more.links.${id}.subtitle`)
                }
                onPress={() => router.navigate(path)}
              />
            ))}
          </Fragment>
        ))}
        <AdBanner />
      </PageScroll>
    </Page>
  );
};
