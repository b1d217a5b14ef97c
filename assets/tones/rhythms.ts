/**
 * Alternating silence and pulse durations in milliseconds, starting with a silence. The WAV files
 * are generated from these, and Android vibrates with them.
 */
export const TONE_RHYTHMS = {
  priority1: [
    ...[0, 140, 70, 140, 70, 140, 280, 140, 70, 140],
    ...[500, 140, 70, 140, 70, 140, 280, 140, 70, 140],
  ],
  priority2: [0, 230, 150, 230, 150, 230],
  priority3: [0, 450],
  warning: [0, 600, 120, 600],
};

export type ToneName = keyof typeof TONE_RHYTHMS;
