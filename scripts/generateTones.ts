// Writes the WAV files in assets/tones. Run it with `npx tsx scripts/generateTones.ts`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { TONE_RHYTHMS, type ToneName } from '../assets/tones/rhythms';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/tones');
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_SAMPLE = 30_000;
const ATTACK_MS = 15;
const RELEASE_MS = 45;
// A phone speaker reproduces the harmonics better than the fundamental.
const HARMONIC_GAINS = [1, 0.7, 0.5, 0.3];

function getSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

function createSilence(durationMs: number): number[] {
  return new Array<number>(getSampleCount(durationMs)).fill(0);
}

function createPulse(durationMs: number, frequencyHz: number): number[] {
  const sampleCount = getSampleCount(durationMs);
  return Array.from({ length: sampleCount }, (_, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    const attackGain = index / getSampleCount(ATTACK_MS);
    const releaseGain = (sampleCount - index) / getSampleCount(RELEASE_MS);
    const amplitude = HARMONIC_GAINS.reduce(
      (sum, gain, harmonicIndex) => sum + gain * Math.sin(phase * (harmonicIndex + 1)),
      0,
    );
    return amplitude * Math.min(1, attackGain, releaseGain);
  });
}

/** Encodes `samples` as 16-bit mono PCM, normalised to PEAK_SAMPLE. */
function encodeWav(samples: number[]): Buffer {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round((sample / peak) * PEAK_SAMPLE), index * BYTES_PER_SAMPLE);
  });

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

/** `frequenciesHz` has one entry for each pulse of the tone's rhythm. */
function writeTone(name: ToneName, frequenciesHz: number[]): void {
  const samples = frequenciesHz.flatMap((frequencyHz, pulseIndex) => {
    const [silenceMs = 0, pulseMs = 0] = TONE_RHYTHMS[name].slice(pulseIndex * 2);
    return [...createSilence(silenceMs), ...createPulse(pulseMs, frequencyHz)];
  });
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(samples));
}

writeTone('priority1', [784, 784, 784, 988, 988, 784, 784, 784, 988, 988]);
writeTone('priority2', [587, 740, 880]);
writeTone('priority3', [659]);
writeTone('warning', [698, 494]);
