import { startOfSecond } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Shift } from '../../../domain/schemas/shift';
import { Avatar } from '../../shared/components/Avatar';
import { ListRow } from '../../shared/components/ListRow';
import { Pill } from '../../shared/components/Pill';
import { useClockValue } from '../../shared/hooks/useClockValue';
import { useShift } from '../../shared/hooks/useShift';
import { useTimeFormatter } from '../../shared/hooks/useTimeFormatter';
import { joinDetails } from '../../shared/utils/alertText';
import { useAlertStore } from '../../store/useAlertStore';
import { getMemberStatus } from './memberStatus';

export function MemberRow({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const isOwnShift = useShift().id === shift.id;
  return (
    <View accessible>
      <ListRow
        leading={<Avatar name={shift.displayName} />}
        title={shift.displayName}
        subtitle={joinDetails([t(`roles.${shift.role}`), isOwnShift && t('team.you')])}
        detail={<StatusPill shift={shift} />}
      />
    </View>
  );
}

function StatusPill({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const openAlerts = useAlertStore((state) => state.alerts);
  const now = useClockValue((time) => startOfSecond(time).getTime());
  return <Pill {...getMemberStatus({ t, formatTime, openAlerts, now }, shift)} />;
}
