import type { AlertSource } from '../../domain/schemas/fields';
import { SITE_DEFAULTS, type Site } from '../../domain/schemas/site';

export const DEV_HUB_KEY = 'dev-hub-key';

const ROOMS_PER_WING = 20;

const CALL_BUTTON_KINDS = ['Medication', 'Repositioning', 'Toileting', 'Drink', 'Dressing'];

/** A location, with the alert that its hardware raises. */
export interface CallPoint {
  id: string;
  name: string;
  source: Exclude<AlertSource, 'assistance'>;
  assistanceKind: string;
}

export interface SeedZone {
  id: string;
  name: string;
  callPoints: CallPoint[];
}

/** The id is the name in kebab case, such as `room-12-bathroom`. */
function createCallPoint(
  name: string,
  source: CallPoint['source'],
  assistanceKind: string,
): CallPoint {
  return { id: name.toLowerCase().replaceAll(' ', '-'), name, source, assistanceKind };
}

function createRoom(roomNumber: number): CallPoint[] {
  const buttonKind = CALL_BUTTON_KINDS[roomNumber % CALL_BUTTON_KINDS.length] ?? 'Drink';
  const cordKind = roomNumber % 2 === 0 ? 'Fall' : 'Feeling unwell';
  return [
    createCallPoint(`Room ${roomNumber}`, 'callButton', buttonKind),
    createCallPoint(`Room ${roomNumber} bathroom`, 'pullCord', cordKind),
  ];
}

function createWing(id: string, name: string, firstRoomNumber: number): SeedZone {
  const roomNumbers = Array.from({ length: ROOMS_PER_WING }, (_, index) => firstRoomNumber + index);
  return {
    id,
    name,
    callPoints: [
      ...roomNumbers.flatMap(createRoom),
      createCallPoint(`${name} lounge`, 'callButton', 'Help to stand'),
      createCallPoint(`${name} exit`, 'door', 'Door opened'),
    ],
  };
}

export const SITE: Site = {
  ...SITE_DEFAULTS,
  id: 'willow-court',
  name: 'Willow Court',
  language: 'en',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  leaderboardEnabled: true,
  wifiWarningAllowed: true,
  wifiSsids: ['WillowCourt-Staff'],
};

export const ZONES: SeedZone[] = [
  createWing('maple-wing', 'Maple Wing', 1),
  createWing('birch-wing', 'Birch Wing', 21),
  createWing('memory-care', 'Memory Care', 41),
  {
    id: 'garden',
    name: 'Garden',
    callPoints: [
      createCallPoint('Garden door', 'door', 'Door opened'),
      createCallPoint('Garden gate', 'door', 'Gate opened'),
      createCallPoint('Summer house', 'callButton', 'Help to stand'),
      createCallPoint('Garden toilet', 'pullCord', 'Fall'),
    ],
  },
];

export function getCallPoint(locationId: string): CallPoint {
  const callPoint = ZONES.flatMap((zone) => zone.callPoints).find(({ id }) => id === locationId);
  if (callPoint === undefined) {
    throw new Error(`locationId must be a location of ${SITE.id}; received "${locationId}"`);
  }
  return callPoint;
}
