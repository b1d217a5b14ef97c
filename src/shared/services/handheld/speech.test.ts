import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { SPEECH_TIMEOUT_MS, speakText } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => {} }));
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startUtterance(language = 'en') {
  const utterance = speakText('Urgent – Room 12 – Fall', language);
  await jest.advanceTimersByTimeAsync(0);
  const [, options] = Speech.speak.mock.lastCall;
  return { utterance, options };
}

it("speaks the text with a language code that the platform's engine accepts", async () => {
  await startUtterance('es-MX');

  expect(Speech.speak).toHaveBeenLastCalledWith(
    'Urgent – Room 12 – Fall',
    expect.objectContaining({ language: Platform.select({ android: 'es', ios: 'es-MX' }) }),
  );
});

it.each(['onDone', 'onStopped'])('resolves after %s', async (callbackName) => {
  const { utterance, options } = await startUtterance();

  options[callbackName]();

  await expect(utterance).resolves.toBeUndefined();
});

it('rejects when the engine reports an error', async () => {
  const { utterance, options } = await startUtterance();

  options.onError(new Error('engine failed'));

  await expect(utterance).rejects.toThrow('engine failed');
});

it('rejects after the timeout when no callback fires', async () => {
  const { utterance } = await startUtterance();

  jest.advanceTimersByTime(SPEECH_TIMEOUT_MS);

  await expect(utterance).rejects.toThrow('timed out');
});
