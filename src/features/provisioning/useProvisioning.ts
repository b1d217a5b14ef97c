import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestSchemas } from '../../../domain/api/requests';
import {
  normalizeProvisioningToken,
  PROVISIONING_TOKEN_LENGTH,
} from '../../../domain/schemas/provisioning';
import { provisionDevice, type ProvisioningCode } from '../../monitors/session/sessionActions';
import { useServices } from '../../shared/hooks/useServices';
import { getSetupErrorText } from '../../shared/utils/failureText';
import { useSessionStore } from '../../store/useSessionStore';
import { parseQrCode } from './parseQrCode';

/** The camera reports a code in every frame. */
const RESCAN_INTERVAL_MS = 5_000;

export interface Provisioning {
  submitQrCode: (text: string) => void;
  submitTypedCode: (text: string) => void;
  clearError: () => void;
  isPending: boolean;
  errorText: string | null;
}

export function useProvisioning(): Provisioning {
  const { t } = useTranslation();
  const services = useServices();
  const wasRevoked = useSessionStore((state) => state.shiftEndReason === 'deviceRevoked');
  const [errorText, setErrorText] = useState(wasRevoked ? t('shiftEnd.deviceRevoked') : null);
  const lastScan = useRef({ text: '', time: 0 });

  const { mutate, isPending } = useMutation({
    mutationFn: (code: ProvisioningCode) => provisionDevice(services, code),
    onSuccess: (response) => {
      if (!response.ok) {
        const isWrongKind = response.reason === 'deviceKindMismatch';
        setErrorText(
          t(isWrongKind ? 'provisioning.wrongDeviceKind' : 'provisioning.notRecognised'),
        );
      }
    },
    onError: (error) => setErrorText(getSetupErrorText(t, error)),
  });

  function submitQrCode(text: string): void {
    const isRepeatedScan =
      text === lastScan.current.text && Date.now() - lastScan.current.time < RESCAN_INTERVAL_MS;
    if (isPending || isRepeatedScan) {
      return;
    }
    lastScan.current = { text, time: Date.now() };
    const payload = parseQrCode(text, services.backend.serverUrl);
    if (payload && requestSchemas.registerDevice.safeParse(payload).success) {
      mutate(payload);
    } else {
      setErrorText(t('provisioning.notRecognised'));
    }
  }

  function submitTypedCode(text: string): void {
    const provisioningToken = normalizeProvisioningToken(text);
    if (provisioningToken.length !== PROVISIONING_TOKEN_LENGTH) {
      setErrorText(t('provisioning.codeLength', { length: PROVISIONING_TOKEN_LENGTH }));
    } else if (!isPending) {
      setErrorText(null);
      mutate({ provisioningToken });
    }
  }

  return {
    submitQrCode,
    submitTypedCode,
    clearError: () => setErrorText(null),
    isPending,
    errorText,
  };
}
