import { Asset } from 'expo-asset';

import { TONE_ASSETS } from '../../../../assets/tones/toneAssets';
import type { Priority } from '../../../../domain/schemas/fields';
import type { DisplayServices, TonePlayer } from '../appServices';

const RESUME_TIMEOUT_MS = 500;

type BrowserAudio = TonePlayer & Pick<DisplayServices, 'isSoundBlocked'>;

/** Uses Web Audio because an AudioContext reports blocked autoplay before any tone has played. */
export function createBrowserAudio(): BrowserAudio {
  const context = new AudioContext();
  let currentSource: AudioBufferSourceNode | null = null;

  // Safari resumes a context only from inside the handler of a user gesture.
  for (const eventName of ['click', 'keydown']) {
    window.addEventListener(eventName, () => void context.resume(), { capture: true });
  }

  async function isSoundBlocked(): Promise<boolean> {
    // resume() stays pending for as long as autoplay is blocked.
    const timeout = new Promise((resolve) => setTimeout(resolve, RESUME_TIMEOUT_MS));
    await Promise.race([context.resume(), timeout]);
    return context.state !== 'running';
  }

  async function loadTone(priority: Priority): Promise<AudioBuffer> {
    const response = await fetch(Asset.fromModule(TONE_ASSETS[priority]).uri);
    return context.decodeAudioData(await response.arrayBuffer());
  }

  async function playTone(priority: Priority): Promise<void> {
    // A suspended context would queue the tone and play it at the next click, however late.
    if (await isSoundBlocked()) {
      return;
    }
    const source = new AudioBufferSourceNode(context, { buffer: await loadTone(priority) });
    currentSource?.stop();
    currentSource = source;
    source.connect(context.destination);
    source.start();
    await new Promise((resolve) => source.addEventListener('ended', resolve));
  }

  return { playTone, isSoundBlocked };
}
