import { getPercentile, getRoundedMedian } from './percentiles';

describe('getRoundedMedian', () => {
  it('returns null without samples', () => {
    expect(getRoundedMedian([])).toBeNull();
  });

  it('returns the middle sample in numeric order', () => {
    expect(getRoundedMedian([100, 9, 20])).toBe(20);
  });

  it('rounds the mean of the two middle samples', () => {
    expect(getRoundedMedian([1, 10, 15, 90])).toBe(13);
  });

  it('treats 0 as a sample', () => {
    expect(getRoundedMedian([0])).toBe(0);
  });
});

describe('getPercentile', () => {
  it('returns null without samples', () => {
    expect(getPercentile([], 90)).toBeNull();
  });

  it.each([
    { sampleCount: 1, expectedRank: 1 },
    { sampleCount: 9, expectedRank: 9 },
    { sampleCount: 10, expectedRank: 9 },
    { sampleCount: 11, expectedRank: 10 },
    { sampleCount: 100, expectedRank: 90 },
  ])(
    'returns rank $expectedRank of $sampleCount as the 90th percentile',
    ({ sampleCount, expectedRank }) => {
      const descendingRanks = Array.from(
        { length: sampleCount },
        (_, index) => sampleCount - index,
      );

      expect(getPercentile(descendingRanks, 90)).toBe(expectedRank);
    },
  );
});
