import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PermissionName } from '../../src/store/useDeviceCheckStore';
import type { FakePhone } from '../fakePhone';

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: 'notifications', label: 'Allow notifications' },
  { name: 'background', label: 'Allow background use' },
  { name: 'wifi', label: 'Allow location' },
];

export function SystemSettings({ phone }: { phone: FakePhone }): ReactNode {
  const { wifiState, permissions } = useStore(phone);

  function setSsid(ssid: string): void {
    phone.setState({ wifiState: ssid ? { isOnWifi: true, ssid } : { isOnWifi: false } });
  }

  function setPermission(name: PermissionName, isGranted: boolean): void {
    phone.setState({ permissions: { ...permissions, [name]: isGranted ? 'granted' : 'denied' } });
    // On a phone, the app returns to the foreground after a change in system settings.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <fieldset>
      <legend>Phone settings</legend>
      <label>
        Wi-Fi network
        <input
          value={(wifiState.isOnWifi && wifiState.ssid) || ''}
          placeholder="No Wi-Fi"
          onChange={(event) => setSsid(event.target.value)}
        />
      </label>
      {PERMISSIONS.map(({ name, label }) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={permissions[name] === 'granted'}
            onChange={(event) => setPermission(name, event.target.checked)}
          />
        </label>
      ))}
    </fieldset>
  );
}
