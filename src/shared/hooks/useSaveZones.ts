import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { saveZones } from '../../monitors/session/sessionActions';
import { showToast } from '../../store/useToastStore';
import { getSetupErrorText } from '../utils/failureText';
import { useServices } from './useServices';

export function useSaveZones(onSuccess: () => void): UseMutationResult<void, Error, string[]> {
  const { t } = useTranslation();
  const services = useServices();
  return useMutation({
    mutationFn: (zoneIds) => saveZones(services, zoneIds),
    onSuccess,
    onError: (error) => showToast(getSetupErrorText(t, error)),
  });
}
