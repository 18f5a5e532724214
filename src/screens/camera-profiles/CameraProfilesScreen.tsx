import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { makeDefaultProfile } from '@/actions/camera-profiles';
import { navigateBack } from '@/actions/navigation';
import { describeProfile } from '@/calculators/profile-form';
import { AddButton } from '@/components/AddButton';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import {
  PAGE_COLUMN_CLASSES,
  PAGE_CONTENT_CLASSES,
} from '@/components/PageScroll';
import { Spinner } from '@/components/Spinner';
import { useHydration } from '@/hooks/useHydration';
import { cameraProfilesStore } from '@/stores/camera-profiles.store';

const openNewProfile = () => router.navigate('/more/camera-profiles/new');

export const CameraProfilesScreen = () => {
  const { t } = useTranslation();
  const isLoaded = useHydration(cameraProfilesStore);
  const profiles = cameraProfilesStore.useData((data) => data.profiles);
  const hasProfiles = profiles.length > 0;

  const emptyState = (
    <EmptyState
      icon="camera-outline"
      title={t('cameraProfiles.empty.title')}
      message={t('cameraProfiles.empty.message')}
    >
      <Button
        icon="plus"
        label={t('cameraProfiles.add')}
        onPress={openNewProfile}
      />
    </EmptyState>
  );
  // The margin lets the list scroll clear of the add button.
  const footer = (
    <AppText variant="caption" color="muted" className="mb-16 ml-1">
      {t('cameraProfiles.defaultHint')}
    </AppText>
  );

  return (
    <Page>
      <View className={PAGE_COLUMN_CLASSES}>
        <PageHeader title={t('cameraProfiles.title')} onBack={navigateBack} />
        <FlatList
          data={profiles}
          contentContainerClassName={PAGE_CONTENT_CLASSES}
          renderItem={({ item: profile }) => (
            <ListRow
              icon="camera"
              title={profile.name}
              subtitle={describeProfile(profile)}
              onPress={() =>
                router.navigate(`/more/camera-profiles/${profile.id}`)
              }
              action={
                <IconButton
                  icon={profile.isDefault ? 'star' : 'star-outline'}
                  label={t('cameraProfiles.useAsDefault', {
                    name: profile.name,
                  })}
                  isChecked={profile.isDefault}
                  onPress={() => makeDefaultProfile(profile)}
                />
              }
            />
          )}
          ListEmptyComponent={isLoaded ? emptyState : <Spinner />}
          ListFooterComponent={hasProfiles ? footer : null}
        />
        {hasProfiles && (
          <AddButton label={t('cameraProfiles.add')} onPress={openNewProfile} />
        )}
      </View>
    </Page>
  );
};
