import { requestSchemas } from '../../domain/api/requests';

const functions = jest.requireActual('./index');

it('exports the ingest endpoint, every callable and both background functions', () => {
  const expectedNames = [
    ...Object.keys(requestSchemas),
    'alerts',
    'processAlertDeadline',
    'reconcileSites',
  ];

  expect(Object.keys(functions).sort()).toEqual(expectedNames.sort());
});

it.each(['alerts', 'acceptAlert'])('deploys %s with a warm instance', (name) => {
  expect(functions[name].__endpoint.minInstances).toBe(1);
});
