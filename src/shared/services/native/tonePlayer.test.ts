import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { TONE_TIMEOUT_MS, tonePlayer } from './tonePlayer';

jest.mock('../../../../assets/tones/toneAssets', () => ({
  TONE_ASSETS: { 1: 'tone-1', 2: 'tone-2', 3: 'tone-3' },
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));
jest.useFakeTimers();

async function startTone(priority) {
  const playback = tonePlayer.playTone(priority);
  await jest.advanceTimersByTimeAsync(0);
  const player = createAudioPlayer.mock.results.at(-1).value;
  const [, emitStatus] = player.addListener.mock.lastCall;
  return { playback, player, emitStatus };
}

it.each([1, 2, 3])('plays the tone for priority %i', async (priority) => {
  const { player } = await startTone(priority);

  expect(createAudioPlayer).toHaveBeenLastCalledWith(`tone-${priority}`, expect.anything());
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('allows playback in silent mode and in the background', async () => {
  await startTone(1);

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );
});

it('keeps playing through a progress update', async () => {
  const { player, emitStatus } = await startTone(1);

  emitStatus({ didJustFinish: false, error: null });
  await jest.advanceTimersByTimeAsync(0);

  expect(player.pause).not.toHaveBeenCalled();
});

it('releases the player when the tone ends', async () => {
  const { playback, player, emitStatus } = await startTone(1);

  emitStatus({ didJustFinish: true });
  await playback;

  expect(player.release).toHaveBeenCalledTimes(1);
});

it('stops a tone when a later one starts', async () => {
  const earlierTone = await startTone(3);

  const laterTone = await startTone(1);
  await earlierTone.playback;

  expect(earlierTone.player.pause).toHaveBeenCalled();
  expect(laterTone.player.pause).not.toHaveBeenCalled();
});

it('resolves after the timeout when the player never reports its end', async () => {
  const { playback } = await startTone(1);

  await jest.advanceTimersByTimeAsync(TONE_TIMEOUT_MS);

  await expect(playback).resolves.toBeUndefined();
});

it('rejects when playback fails', async () => {
  const { playback, emitStatus } = await startTone(2);

  emitStatus({ error: 'decoder error' });

  await expect(playback).rejects.toThrow('The tone for priority 2 failed: decoder error');
});
