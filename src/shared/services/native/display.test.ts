import { display } from './display';

const mockActiveTags = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

it('lets the screen sleep after the only caller releases it', () => {
  const releaseScreen = display.keepScreenAwake();

  releaseScreen();

  expect(mockActiveTags.size).toBe(0);
});

it('keeps the screen awake while another caller holds it', () => {
  const releaseScreen = display.keepScreenAwake();
  display.keepScreenAwake();

  releaseScreen();

  expect(mockActiveTags.size).toBe(1);
});
