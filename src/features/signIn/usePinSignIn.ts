import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PIN_LENGTH } from '../../../domain/api/requests';
import { startShift } from '../../monitors/session/sessionActions';
import { useHandheldServices, useServices } from '../../shared/hooks/useServices';
import { getSetupErrorText } from '../../shared/utils/failureText';
import { useSessionStore } from '../../store/useSessionStore';

interface PinSignIn {
  digitCount: number;
  appendDigit: (digit: string) => void;
  deleteDigit: () => void;
  submitPin: () => void;
  isPending: boolean;
  errorText: string | null;
}

export function usePinSignIn(): PinSignIn {
  const { t } = useTranslation();
  const services = useServices();
  const { playHaptic } = useHandheldServices();
  const [pin, setPin] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);

  const { mutate, isPending } = useMutation({
    mutationFn: (submittedPin: string) => startShift(services, submittedPin),
    // Keeps the PIN out of the mutation cache.
    gcTime: 0,
    onMutate: () => {
      setErrorText(null);
      useSessionStore.setState({ shiftEndReason: null });
    },
    onSuccess: (response) => {
      playHaptic(response.ok ? 'success' : 'error');
      setPin('');
      if (!response.ok && response.reason === 'invalidPin') {
        setErrorText(t('signIn.wrongPin', { count: response.remainingTries }));
      } else if (!response.ok && response.reason === 'duplicatePin') {
        setErrorText(t('signIn.duplicatePin'));
      }
    },
    onError: (error) => setErrorText(getSetupErrorText(t, error)),
  });

  return {
    digitCount: pin.length,
    appendDigit: (digit) => setPin((digits) => (digits + digit).slice(0, MAX_PIN_LENGTH)),
    deleteDigit: () => setPin((digits) => digits.slice(0, -1)),
    submitPin: () => mutate(pin),
    isPending,
    errorText,
  };
}
