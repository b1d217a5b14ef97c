function sortAscending(samples: number[]): number[] {
  return [...samples].sort((first, second) => first - second);
}

/** Returns the median rounded to an integer, or null when `samples` is empty. */
export function getRoundedMedian(samples: number[]): number | null {
  const sortedSamples = sortAscending(samples);
  const middleIndex = (samples.length - 1) / 2;
  const lower = sortedSamples[Math.floor(middleIndex)];
  const upper = sortedSamples[Math.ceil(middleIndex)];
  return lower === undefined || upper === undefined ? null : Math.round((lower + upper) / 2);
}

/** Returns the nearest-rank percentile, or null when `samples` is empty. */
export function getPercentile(samples: number[], percent: number): number | null {
  const rank = Math.ceil((samples.length * percent) / 100);
  return sortAscending(samples)[rank - 1] ?? null;
}
