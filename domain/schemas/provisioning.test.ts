import { formatProvisioningToken, normalizeProvisioningToken } from './provisioning';

it.each(['7k2m-9qxa-4tbd', ' 7K2M 9QXA 4TBD\n', '7K2M\u20139QXA\u20134TBD'])(
  'normalizes the token %j',
  (token) => {
    expect(normalizeProvisioningToken(token)).toBe('7K2M9QXA4TBD');
  },
);

it('reads O as 0, and I and L as 1', () => {
  expect(normalizeProvisioningToken('oIl')).toBe('011');
});

it('formats a token in groups of four', () => {
  expect(formatProvisioningToken('7k2m9qxa4tbd')).toBe('7K2M-9QXA-4TBD');
});
