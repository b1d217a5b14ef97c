import type { Alert } from '../../../domain/schemas/alert';
import type { AlertSource } from '../../../domain/schemas/fields';
import type { IconName } from '../components/Icon';

export const SOURCE_ICONS: Record<AlertSource, IconName> = {
  pullCord: 'alarm-light',
  callButton: 'bell-ring',
  door: 'door-open',
  assistance: 'hand-back-right',
};

export const STATE_ICONS: Record<Alert['state'], IconName | undefined> = {
  new: undefined,
  escalated: 'chevron-double-up',
  accepted: 'walk',
  resolved: 'check',
};
