import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePhone } from '../fakePhone';

interface LockScreenProps {
  phone: FakePhone;
  onUnlock: () => void;
}

export function LockScreen({ phone, onUnlock }: LockScreenProps): ReactNode {
  const { shownNotifications, utterances } = useStore(phone);
  const lastUtterance = utterances.at(-1);

  function openAlert(alertId: string): void {
    phone.respondToNotification({ action: 'open', alertId });
    onUnlock();
  }

  return (
    <div className="notifications">
      {shownNotifications.length === 0 && <p>No notifications</p>}
      {shownNotifications.map(({ id, channel, title, body, alertId, hasAcceptAction }) => (
        <article key={id} className={channel}>
          <strong>{title}</strong>
          <p>{body}</p>
          {alertId && <button onClick={() => openAlert(alertId)}>Open</button>}
          {alertId && hasAcceptAction && (
            <button onClick={() => phone.respondToNotification({ action: 'accept', alertId })}>
              Accept
            </button>
          )}
        </article>
      ))}
      {lastUtterance && <p>Last spoken: “{lastUtterance.text}”</p>}
    </div>
  );
}
