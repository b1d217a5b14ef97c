import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePhone } from '../fakePhone';
import { LockScreen } from './LockScreen';
import { SystemSettings } from './SystemSettings';

export function PhoneControls({ phone }: { phone: FakePhone }): ReactNode {
  const [isLocked, setIsLocked] = useState(false);
  const notificationCount = useStore(phone, (state) => state.shownNotifications.length);
  return (
    <>
      <section aria-label="Lock screen" className="lock-screen" hidden={!isLocked}>
        {isLocked && <LockScreen phone={phone} onUnlock={() => setIsLocked(false)} />}
        {isLocked && <SystemSettings phone={phone} />}
      </section>
      <div className="status-bar">
        <span>Preview</span>
        <button onClick={() => setIsLocked(!isLocked)}>
          {isLocked ? 'Unlock phone' : 'Lock phone'}
          {notificationCount > 0 && (
            <span aria-hidden className="count" data-count={notificationCount} />
          )}
        </button>
      </div>
    </>
  );
}
