import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { deleteProfile, saveProfile } from '@/actions/camera-profiles';
import { navigateBack } from '@/actions/navigation';
import {
  createProfileTexts,
  readProfileForm,
} from '@/calculators/profile-form';
import { Button } from '@/components/Button';
import { ProfileForm } from '@/components/camera-profiles/ProfileForm';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { PageScroll } from '@/components/PageScroll';
import { createId } from '@/helpers/id';
import { useFormExit } from '@/hooks/useFormExit';
import { useHydration } from '@/hooks/useHydration';
import { useServices } from '@/services';
import { cameraProfilesStore } from '@/stores/camera-profiles.store';
import { showToast } from '@/stores/toast.store';
import type { CameraProfile } from '@/types/camera-profile';

interface ProfileEditorProps {
  /** Absent for a new profile. */
  profile?: CameraProfile;
  onSaved?: (profileId: string) => void;
}

export const ProfileEditor = ({ profile, onSaved }: ProfileEditorProps) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const isLoaded = useHydration(cameraProfilesStore);
  // One id for the editor's lifetime, so that a double tap saves one profile.
  const [id] = useState(() => profile?.id ?? createId(clock.getValue()));
  const [initialTexts] = useState(() => createProfileTexts(profile));
  const [texts, setTexts] = useState(initialTexts);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { discardSheetProps, exitForm } = useFormExit(
    !shallow(texts, initialTexts),
  );
  const reading = readProfileForm(texts);

  const submitForm = () => {
    setIsSubmitted(true);
    if (!reading.values) {
      // The invalid field can be scrolled out of view.
      showToast({ kind: 'error', message: t('cameraProfiles.errors.form') });
      return;
    }
    const isDefault = profile?.isDefault ?? false;
    if (!saveProfile({ ...reading.values, id, isDefault })) return;
    onSaved?.(id);
    exitForm();
  };

  return (
    <Page>
      <PageHeader
        title={t(
          profile
            ? 'cameraProfiles.editor.editTitle'
            : 'cameraProfiles.editor.newTitle',
        )}
        onBack={navigateBack}
      >
        {profile && (
          <IconButton
            icon="trash-can-outline"
            label={t('cameraProfiles.editor.delete')}
            onPress={() => {
              deleteProfile(profile);
              exitForm();
            }}
          />
        )}
      </PageHeader>
      <PageScroll>
        <ProfileForm
          texts={texts}
          reading={reading}
          isSubmitted={isSubmitted}
          onChange={(changes) => setTexts({ ...texts, ...changes })}
        />
        <Button
          label={t('common.save')}
          isBusy={!isLoaded}
          onPress={submitForm}
        />
      </PageScroll>
      <ConfirmSheet {...discardSheetProps} />
    </Page>
  );
};
