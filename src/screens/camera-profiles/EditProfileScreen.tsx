import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Page } from '@/components/Page';
import { Spinner } from '@/components/Spinner';
import { useHydration } from '@/hooks/useHydration';
import { cameraProfilesStore } from '@/stores/camera-profiles.store';

import { NotFoundScreen } from '../root/NotFoundScreen';
import { ProfileEditor } from './ProfileEditor';

interface SavedProfileEditorProps {
  profileId: string;
}

const SavedProfileEditor = ({ profileId }: SavedProfileEditorProps) => {
  // Read once, so that the editor stays on screen while it closes after a delete.
  const [profile] = useState(() =>
    cameraProfilesStore.getData().profiles.find(({ id }) => id === profileId),
  );
  return profile ? <ProfileEditor profile={profile} /> : <NotFoundScreen />;
};

export const EditProfileScreen = () => {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const isLoaded = useHydration(cameraProfilesStore);
  return isLoaded ? (
    <SavedProfileEditor key={profileId} profileId={profileId} />
  ) : (
    <Page>
      <Spinner />
    </Page>
  );
};
