import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '../../../../domain/schemas/alert';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Chip, ChipGroup } from '../../../shared/components/Chip';
import { Dialog } from '../../../shared/components/Dialog';
import { isNoteTooLong, NoteField } from '../../../shared/components/NoteField';
import { useAction } from '../../../shared/hooks/useAction';
import { getSummaryText } from '../../../shared/utils/alertText';
import { useDraft } from '../../../store/useDraftStore';
import { hasPhrase, togglePhrase } from './notePhrases';

interface ResolveDialogProps {
  alert: Alert;
  onClose: () => void;
}

export function useResolveDraft(alertId: string): ReturnType<typeof useDraft> {
  return useDraft(`resolve/${alertId}`);
}

export function ResolveDialog({ alert, onClose }: ResolveDialogProps): ReactNode {
  const { t } = useTranslation();
  const [notes, setNotes] = useResolveDraft(alert.id);
  const [failureText, setFailureText] = useState<string | null>(null);
  const resolveAction = useAction(
    'resolveAlert',
    { alertId: alert.id, notes },
    { onSuccess: onClose, onFailure: setFailureText },
  );
  const phrases = Object.values(t('resolve.phrases', { returnObjects: true }));

  return (
    <Dialog
      title={t('resolve.title')}
      subtitle={getSummaryText(t, alert)}
      errorText={resolveAction.disabled ? t('errors.offline') : failureText}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
          <Button
            label={t('alert.resolve')}
            {...resolveAction}
            disabled={resolveAction.disabled || isNoteTooLong(notes)}
          />
        </ButtonRow>
      }
    >
      <NoteField label={t('resolve.notesLabel')} value={notes} onChangeText={setNotes} />
      <ChipGroup>
        {phrases.map((phrase) => (
          <Chip
            key={phrase}
            role="checkbox"
            label={phrase}
            isSelected={hasPhrase(notes, phrase)}
            onPress={() => setNotes(togglePhrase(notes, phrase))}
          />
        ))}
      </ChipGroup>
    </Dialog>
  );
}
