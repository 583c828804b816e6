import {
  changeFilters,
  compactFilters,
  describeFilters,
  toNameFilter,
} from '@/components/discovery/filters';

describe('changeFilters', () => {
  it('clears the position when the discipline changes', () => {
    const filters = { discipline: 'soccer', positionOrFocus: 'Goalkeeper' };

    expect(changeFilters(filters, { discipline: 'tennis' })).toEqual({ discipline: 'tennis' });
  });

  it('clears the athlete filters when the track becomes creative', () => {
    const filters = { discipline: 'soccer', teamCategory: 'womens', minGpa: 3 } as const;

    expect(changeFilters(filters, { track: 'creative' })).toEqual({ track: 'creative', minGpa: 3 });
  });

  it('moves the other bound when a grad year would invert the range', () => {
    const filters = { minGradYear: 2027, maxGradYear: 2028 };

    expect(changeFilters(filters, { minGradYear: 2030 })).toEqual({
      minGradYear: 2030,
      maxGradYear: 2030,
    });
  });
});

it('drops unset filters', () => {
  expect(compactFilters({ state: [], track: null, hasVideo: false, minGpa: 3 })).toEqual({
    minGpa: 3,
  });
});

it.each([
  [' ma ', null],
  [' may ', 'may'],
])('turns the search text %j into the name filter %j', (text, expectedName) => {
  expect(toNameFilter(text)).toBe(expectedName);
});

it.each([
  [{ minGradYear: 2028, maxGradYear: 2028, minGpa: 3.5 }, '2028 · GPA 3.5+'],
  [{ minGradYear: 2028, maxGradYear: 2030 }, '2028–2030'],
  [{ maxGradYear: 2028, hasVideo: true }, '2028 or earlier · Has video'],
])('describes %j as %j', (filters, expectedText) => {
  expect(describeFilters(filters, undefined)).toBe(expectedText);
});
