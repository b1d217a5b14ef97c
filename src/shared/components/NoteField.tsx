import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../../domain/schemas/fields';
import { TextField } from './TextField';

interface NoteFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function isNoteTooLong(note: string): boolean {
  return note.trim().length > MAX_NOTE_LENGTH;
}

/** Shows an error for a long note. `maxLength` would cut pasted or dictated text without notice. */
export function NoteField({ label, value, onChangeText }: NoteFieldProps): ReactNode {
  const { t } = useTranslation();
  const { length } = value.trim();
  return (
    <TextField
      multiline
      label={label}
      hint={t('common.characterCount', { length, maxLength: MAX_NOTE_LENGTH })}
      errorText={
        isNoteTooLong(value) ? t('common.noteTooLong', { count: length - MAX_NOTE_LENGTH }) : null
      }
      value={value}
      onChangeText={onChangeText}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 96, maxHeight: 144, textAlignVertical: 'top' },
});
