import { createHash } from 'node:crypto';

/** Returns a number from 0 (inclusive) to 1 (exclusive). */
export type RandomGenerator = () => number;

/** The same `seed` always gives the same sequence. */
export function createRandomGenerator(seed: string): RandomGenerator {
  let callCount = 0;
  return () => {
    callCount += 1;
    return createHash('sha256').update(`${seed}:${callCount}`).digest().readUInt32BE() / 2 ** 32;
  };
}

export function pickItem<Item>(random: RandomGenerator, items: readonly Item[]): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}

/** Samples an exponential distribution above `minimumSec`: mostly short, with a few long ones. */
export function sampleDurationMs(
  random: RandomGenerator,
  minimumSec: number,
  meanSec: number,
): number {
  return Math.round((minimumSec - (meanSec - minimumSec) * Math.log(1 - random())) * 1000);
}
