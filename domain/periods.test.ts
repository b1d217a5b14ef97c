import { getBucketRanges, getPeriodRange } from './periods';

function parseRange(start, end) {
  return { startAt: Date.parse(start), endAt: Date.parse(end) };
}

describe('getPeriodRange', () => {
  it.each`
    description                | timeZone             | now                    | start                  | end
    ${'at its first instant'}  | ${'UTC'}             | ${'2027-01-06T00:00Z'} | ${'2027-01-06T00:00Z'} | ${'2027-01-07T00:00Z'}
    ${'in its last minute'}    | ${'UTC'}             | ${'2027-01-06T23:59Z'} | ${'2027-01-06T00:00Z'} | ${'2027-01-07T00:00Z'}
    ${'behind the UTC date'}   | ${'America/Chicago'} | ${'2027-01-06T03:00Z'} | ${'2027-01-05T06:00Z'} | ${'2027-01-06T06:00Z'}
    ${'ahead of the UTC date'} | ${'Asia/Kolkata'}    | ${'2027-01-06T20:00Z'} | ${'2027-01-06T18:30Z'} | ${'2027-01-07T18:30Z'}
    ${'of 23 hours'}           | ${'Europe/London'}   | ${'2026-03-29T12:00Z'} | ${'2026-03-29T00:00Z'} | ${'2026-03-29T23:00Z'}
    ${'of 25 hours'}           | ${'Europe/London'}   | ${'2026-10-25T12:00Z'} | ${'2026-10-24T23:00Z'} | ${'2026-10-26T00:00Z'}
    ${'that skips 00:00'}      | ${'Atlantic/Azores'} | ${'2026-03-29T12:00Z'} | ${'2026-03-29T01:00Z'} | ${'2026-03-30T00:00Z'}
    ${'that repeats 00:00'}    | ${'Atlantic/Azores'} | ${'2026-10-25T12:00Z'} | ${'2026-10-25T00:00Z'} | ${'2026-10-26T01:00Z'}
  `('returns a day $description', ({ timeZone, now, start, end }) => {
    expect(getPeriodRange('today', timeZone, Date.parse(now))).toEqual(parseRange(start, end));
  });

  it.each`
    description                | timeZone           | now                    | start                  | end
    ${'that ends on Sunday'}   | ${'UTC'}           | ${'2027-01-10T23:59Z'} | ${'2027-01-04T00:00Z'} | ${'2027-01-11T00:00Z'}
    ${'from the local Monday'} | ${'Europe/Berlin'} | ${'2027-01-10T23:00Z'} | ${'2027-01-10T23:00Z'} | ${'2027-01-17T23:00Z'}
    ${'across the new year'}   | ${'UTC'}           | ${'2027-01-01T12:00Z'} | ${'2026-12-28T00:00Z'} | ${'2027-01-04T00:00Z'}
    ${'across a clock change'} | ${'Europe/London'} | ${'2026-10-25T12:00Z'} | ${'2026-10-18T23:00Z'} | ${'2026-10-26T00:00Z'}
  `('returns a week $description', ({ timeZone, now, start, end }) => {
    expect(getPeriodRange('week', timeZone, Date.parse(now))).toEqual(parseRange(start, end));
  });
});

describe('getBucketRanges', () => {
  it.each([
    ['2026-03-29', 23],
    ['2026-07-01', 24],
    ['2026-10-25', 25],
  ])('splits %s in London into %i hours', (date, expectedCount) => {
    const ranges = getBucketRanges('today', 'Europe/London', Date.parse(`${date}T12:00Z`));

    expect(ranges).toHaveLength(expectedCount);
  });

  it('splits a week at each local midnight', () => {
    const ranges = getBucketRanges('week', 'Europe/London', Date.parse('2026-10-21T12:00Z'));

    const durationsInHours = ranges.map(({ startAt, endAt }) => (endAt - startAt) / 3_600_000);
    expect(durationsInHours).toEqual([24, 24, 24, 24, 24, 24, 25]);
  });
});
