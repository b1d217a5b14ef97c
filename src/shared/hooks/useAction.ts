import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ApiRequest } from '../../../domain/api/requests';
import type { ApiResponse, Success } from '../../../domain/api/responses';
import { useIsOnline } from '../../store/useConnectionStore';
import { showToast } from '../../store/useToastStore';
import { callAction } from '../services/callAction';
import { getErrorText, getRefusalText, type AlertRefusal } from '../utils/failureText';
import { useServices } from './useServices';

type ActionName =
  | 'acceptAlert'
  | 'releaseAlert'
  | 'resolveAlert'
  | 'requestAssistance'
  | 'joinAssistance'
  | 'startDnd'
  | 'endDnd';

interface ActionOptions<Name extends ActionName> {
  onSuccess?: (response: ApiResponse<Name>) => void;
  /** Receives the translated refusal or error. The default shows it in a toast. */
  onFailure?: (text: string) => void;
}

/** The props of the Button that runs the action. */
export interface Action {
  onPress: () => void;
  isPending: boolean;
  disabled: boolean;
}

export function useAction<Name extends ActionName>(
  name: Name,
  request: ApiRequest<Name>,
  { onSuccess, onFailure = showToast }: ActionOptions<Name> = {},
): Action {
  const { t } = useTranslation();
  const { backend, handheld } = useServices();
  const isOnline = useIsOnline();

  function reportFailure(text: string): void {
    handheld?.playHaptic('error');
    onFailure(text);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (variables: ApiRequest<Name>) => callAction(backend, name, variables),
    onSuccess: (response) => {
      const outcome: Success | AlertRefusal = response;
      if (outcome.ok) {
        handheld?.playHaptic('success');
        onSuccess?.(response);
      } else {
        reportFailure(getRefusalText(t, outcome));
      }
    },
    onError: (error) => reportFailure(getErrorText(t, error)),
  });

  return { onPress: () => mutate(request), isPending, disabled: !isOnline };
}
