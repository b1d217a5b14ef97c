import type { ReactNode } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

/** Shows and announces an error. Renders nothing for null. */
export function ErrorText({ text }: { text: string | null }): ReactNode {
  useAnnouncement(text);
  return text === null ? null : (
    <AppText role="alert" variant="secondaryStrong" color="priority1Text" isCentered>
      {text}
    </AppText>
  );
}
