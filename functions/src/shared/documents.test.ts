import { Timestamp } from 'firebase-admin/firestore';

import { decodeTimestamps } from '../../../domain/schemas/timestamps';
import { NOW } from '../../../tests/support/builders';
import { encodeTimestamps } from './documents';

it.each(['at', 'createdAt', 'dndUntil', 'unreachableSince'])(
  'encodes %s as a Timestamp',
  (field) => {
    expect(encodeTimestamps({ [field]: NOW })).toEqual({ [field]: Timestamp.fromMillis(NOW) });
  },
);

it('leaves other numbers and null times unchanged', () => {
  const data = { responseTimeSec: 90, acceptedAt: null };

  expect(encodeTimestamps(data)).toEqual(data);
});

it('encodes a time in an array of objects', () => {
  const { responderDetails } = encodeTimestamps({ responderDetails: [{ joinedAt: NOW }] });

  expect(responderDetails).toEqual([{ joinedAt: Timestamp.fromMillis(NOW) }]);
});

it('is reversed by decodeTimestamps', () => {
  const data = { createdAt: NOW + 123, zoneIds: ['zone-a'], responderDetails: [{ joinedAt: NOW }] };

  expect(decodeTimestamps(encodeTimestamps(data))).toEqual(data);
});
