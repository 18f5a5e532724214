import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/actions/navigation';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Icon } from '@/components/Icon';
import { PageHeader } from '@/components/PageHeader';
import { PageScroll } from '@/components/PageScroll';
import { TextField } from '@/components/TextField';
import { formatCoordinates } from '@/helpers/format';
import { validateShotDraft } from '@/helpers/shots/saved-shots';
import { formatShotTime } from '@/helpers/shots/shot-text';
import { useFormExit } from '@/hooks/useFormExit';
import { usePreferences } from '@/hooks/usePreferences';
import { upsertShot } from '@/stores/shots.store';
import { hideToast, showToast } from '@/stores/toast.store';
import type { Shot } from '@/types/shot';
import type { Toast } from '@/types/toast';

interface ShotEditorProps {
  heading: string;
  initialShot: Shot;
  /** Offered after saving. */
  toastAction?: Toast['action'];
}

export const ShotEditor = ({
  heading,
  initialShot,
  toastAction,
}: ShotEditorProps) => {
  const { t } = useTranslation();
  const { clockFormat } = usePreferences();
  const [title, setTitle] = useState(initialShot.title);
  const [notes, setNotes] = useState(initialShot.notes);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const shot = { ...initialShot, title: title.trim(), notes: notes.trim() };
  const errors = validateShotDraft(shot);
  const { discardSheetProps, exitForm } = useFormExit(
    shot.title !== initialShot.title || shot.notes !== initialShot.notes,
  );

  // "View" in the toast of the previous save would open a screen over unsaved text.
  useEffect(hideToast, []);

  const saveShot = async () => {
    setIsSubmitted(true);
    if (errors.title || errors.notes) return;
    setIsSaving(true);
    const isSaved = await upsertShot(shot);
    if (!isSaved) {
      setIsSaving(false);
      return;
    }
    showToast({
      kind: 'success',
      message: t('shots.editor.saved'),
      action: toastAction,
    });
    exitForm();
  };

  return (
    <>
      <PageHeader title={heading} onBack={navigateBack} />
      <PageScroll>
        <Card
          title={formatShotTime(shot, clockFormat)}
          icon={<Icon name="calendar-clock" size={20} color="accent" />}
        >
          <AppText color="muted">{shot.site.name}</AppText>
          <AppText color="muted">{formatCoordinates(shot.site)}</AppText>
        </Card>
        <TextField
          label={t('shots.editor.title')}
          placeholder={t('shots.editor.titlePlaceholder')}
          value={title}
          error={isSubmitted || shot.title !== '' ? errors.title : undefined}
          autoCapitalize="sentences"
          autoCorrect
          returnKeyType="done"
          onChangeText={setTitle}
        />
        <TextField
          label={t('shots.editor.notes')}
          placeholder={t('shots.editor.notesPlaceholder')}
          value={notes}
          error={errors.notes}
          autoCapitalize="sentences"
          autoCorrect
          multiline
          numberOfLines={7}
          onChangeText={setNotes}
        />
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          onPress={saveShot}
          className="mt-1.5"
        />
      </PageScroll>
      <ConfirmSheet {...discardSheetProps} />
    </>
  );
};
