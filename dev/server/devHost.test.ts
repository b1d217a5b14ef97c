import { parseDevHost } from './devHost';

it.each([undefined, '', ' '])('defaults to loopback for %p', (value) => {
  expect(parseDevHost(value)).toBe('127.0.0.1');
});

it('trims an IPv4 address', () => {
  expect(parseDevHost(' 127.0.0.2 ')).toBe('127.0.0.2');
});

it.each(['0.0.0.0', 'laptop', 'http://127.0.0.2', '127.0.0.2:8081'])('rejects %p', (value) => {
  expect(() => parseDevHost(value)).toThrow('BECKON_DEV_HOST must be one IPv4 address');
});
