import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Responder } from '../../../domain/schemas/assistanceRequest';
import { useTimeFormatter } from '../hooks/useTimeFormatter';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { SectionHeading } from './Heading';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

interface ResponderListProps {
  responders?: Responder[];
  isResolved: boolean;
}

/** Renders nothing until someone has responded. */
export function ResponderList({ responders = [], isResolved }: ResponderListProps): ReactNode {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  if (responders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t(isResolved ? 'assistance.responded' : 'assistance.responding')} />
      <ListCard>
        {responders.map((responder) => (
          <ListRow
            key={responder.shiftId}
            leading={<Avatar name={responder.displayName} />}
            title={responder.displayName}
            subtitle={t(`roles.${responder.role}`)}
            detail={
              <AppText variant="caption" color="textSecondary">
                {formatTime(responder.joinedAt, 'second')}
              </AppText>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
