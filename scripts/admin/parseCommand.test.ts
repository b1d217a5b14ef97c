import { parseCommand } from './parseCommand';

const PROVISION_ARGS = [
  'provision-device',
  '--project=care-home',
  '--site=site-1',
  '--kind=handheld',
  '--name=Phone 1',
  '--server-url=https://functions.invalid',
];

describe('parseCommand', () => {
  it.each([[[]], [['--help']], [['import-site', '-h']]])('returns null for %j', (args) => {
    expect(parseCommand(args)).toBeNull();
  });

  it('defaults --validity-min to 60', () => {
    expect(parseCommand(PROVISION_ARGS)).toMatchObject({ 'validity-min': 60 });
  });

  it('parses --validity-min as a number', () => {
    expect(parseCommand([...PROVISION_ARGS, '--validity-min=5'])).toMatchObject({
      'validity-min': 5,
    });
  });

  it('removes a trailing slash from --server-url', () => {
    const command = parseCommand([...PROVISION_ARGS, '--server-url=https://functions.invalid/']);

    expect(command).toMatchObject({ 'server-url': 'https://functions.invalid' });
  });

  it.each([
    ['--kind', 'phone'],
    ['--name', ' '],
    ['--site', 'sites/site-1'],
    ['--server-url', 'functions.invalid'],
    ['--validity-min', '1h'],
    ['--validity-min', '0'],
    ['--validity-min', '10081'],
    ['--png', 'site.json'],
  ])('rejects %s %p and names the option', (option, value) => {
    expect(() => parseCommand([...PROVISION_ARGS, option, value])).toThrow(`${option}: `);
  });

  it('requires --project', () => {
    expect(() => parseCommand(['list-devices', '--site=site-1'])).toThrow('--project: is required');
  });

  it('rejects an unknown command', () => {
    expect(() => parseCommand(['delete-site'])).toThrow('Unknown command "delete-site"');
  });

  it('rejects an option of another command', () => {
    expect(() => parseCommand([...PROVISION_ARGS, '--device=device-1'])).toThrow('"device"');
  });

  it('rejects the second word of an unquoted value', () => {
    expect(() => parseCommand([...PROVISION_ARGS, '--name', 'Phone', '2'])).toThrow(
      'Unexpected argument "2"',
    );
  });
});
