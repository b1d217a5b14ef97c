import type { TFunction } from 'i18next';

import type { AcceptRefusal, AssigneeRefusal } from '../../../domain/api/responses';
import { hasErrorCode } from '../services/backend';

export type AlertRefusal = AcceptRefusal | AssigneeRefusal;

export function getRefusalText(t: TFunction, refusal: AlertRefusal): string {
  return refusal.reason === 'alreadyAccepted'
    ? t('refusals.alreadyAccepted', { name: refusal.acceptedBy })
    : t(`refusals.${refusal.reason}`);
}

export function getErrorText(t: TFunction, error: unknown): string {
  if (hasErrorCode(error, 'offline')) {
    return t('errors.offline');
  }
  return hasErrorCode(error, 'unreachable') ? t('errors.unconfirmed') : t('errors.rejected');
}

/** For the steps before a shift, where no listener can show whether the request was applied. */
export function getSetupErrorText(t: TFunction, error: unknown): string {
  const isNetworkError = hasErrorCode(error, 'unreachable') || hasErrorCode(error, 'offline');
  return isNetworkError ? t('errors.serverUnreachable') : t('errors.rejected');
}
