import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import type { TargetErrors, TargetField } from '@/helpers/shots/finder-form';
import { updateFinderForm } from '@/stores/shot-finder.store';
import type { FinderForm } from '@/types/shot-search';

/** In screen order. */
const TARGET_FIELDS: TargetField[] = [
  'coordinatesText',
  'heightText',
  'azimuthText',
  'altitudeText',
];

/**
 * Binds the target's text fields to the form. Until `revealErrors` is called,
 * an empty field and the field being typed in show no error.
 */
export const useTargetFields = (form: FinderForm, errors: TargetErrors) => {
  const [areErrorsRevealed, setAreErrorsRevealed] = useState(false);
  const [editedField, setEditedField] = useState<TargetField | null>(null);
  const firstInvalidInputRef = useRef<TextInput>(null);
  const firstInvalidField = TARGET_FIELDS.find((field) => errors[field]);

  const getFieldProps = (field: TargetField) => {
    const isComplete = form[field] !== '' && field !== editedField;
    return {
      ref: field === firstInvalidField ? firstInvalidInputRef : undefined,
      value: form[field],
      error: areErrorsRevealed || isComplete ? errors[field] : undefined,
      keyboardType: 'numbers-and-punctuation',
      returnKeyType: 'done',
      onChangeText: (text: string) => {
        setEditedField(field);
        updateFinderForm({ [field]: text });
      },
      onBlur: () => setEditedField(null),
    } as const;
  };

  const revealErrors = () => {
    setAreErrorsRevealed(true);
    firstInvalidInputRef.current?.focus();
  };

  return { getFieldProps, revealErrors };
};

export type GetFieldProps = ReturnType<typeof useTargetFields>['getFieldProps'];
