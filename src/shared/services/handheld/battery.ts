import * as Battery from 'expo-battery';

import type { BatteryState } from '../handheldServices';

const CHARGING_STATES = [Battery.BatteryState.CHARGING, Battery.BatteryState.FULL];

export async function getBatteryState(): Promise<BatteryState> {
  const { batteryLevel, batteryState } = await Battery.getPowerStateAsync();
  return {
    // expo-battery reports -1 for an unknown level.
    level: batteryLevel < 0 ? null : batteryLevel,
    isCharging: CHARGING_STATES.includes(batteryState),
  };
}
