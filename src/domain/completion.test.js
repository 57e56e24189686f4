import {
  getCompletionPercentage,
  listCertificates,
  summarizeChapter,
  summarizeLadder,
} from './completion';

const ITEMS = [
  ['k1-a', 1, 'game', 'K1'],
  ['k2-a', 1, 'game', 'K2'],
  ['k2-b', 1, 'game', 'K2'],
  ['ladder', 1, 'practice', 'all'],
  ['spelling', 2, 'game', 'K2'],
  ['toy', 2, 'play', 'all'],
].map(([id, chapter, kind, level]) => ({ id, chapter, kind, level }));

const createResults = ids =>
  Object.fromEntries(ids.map(id => [id, { stars: 2 }]));

const summarizeResults = (chapter, completedIds) =>
  summarizeChapter({
    items: ITEMS,
    results: createResults(completedIds),
    chapter,
    classLevel: 'K2',
  });

describe('chapter completion', () => {
  test('counts the child’s own class and the content for all classes', () => {
    expect(summarizeResults(1, ['k1-a', 'k2-a'])).toMatchObject({
      completedCount: 1,
      itemCount: 3,
    });
  });

  test('leaves out the play zone', () => {
    expect(summarizeResults(2, []).itemCount).toBe(1);
  });

  test('ignores results that are not catalog items', () => {
    expect(summarizeResults(2, ['trace-characters.山']).completedCount).toBe(0);
  });

  test.each([
    [0, 0],
    [1, 1],
    [150, 50],
    [299, 99],
    [300, 100],
  ])('%i of 300 is %i%%', (completedCount, expected) => {
    expect(getCompletionPercentage({ completedCount, itemCount: 300 })).toBe(
      expected,
    );
  });
});

describe('certificates', () => {
  const listFor = ids => listCertificates(ITEMS, createResults(ids));

  test('content outside a course earns none', () => {
    expect(listFor(['ladder', 'spelling'])).toEqual([]);
  });

  test('one completed item earns one that does not say completed', () => {
    expect(listFor(['k2-a'])).toMatchObject([
      { classLevel: 'K2', isCompleted: false, stars: 2 },
    ]);
  });

  test('every item of the course earns one that says completed', () => {
    expect(listFor(['k2-a', 'k2-b'])).toMatchObject([{ isCompleted: true }]);
  });

  test('each course played has its own', () => {
    expect(listFor(['k1-a', 'k2-a'])).toMatchObject([
      { classLevel: 'K1' },
      { classLevel: 'K2' },
    ]);
  });
});

describe('a ladder', () => {
  test('has no accuracy before the first answer', () => {
    expect(summarizeLadder(undefined)).toMatchObject({
      status: 'notStarted',
      firstTryPercentage: null,
    });
  });

  test('climbed by guessing has a high level and a low accuracy', () => {
    expect(
      summarizeLadder({
        unlockedLevel: 7,
        passedCount: 0,
        questionCount: 30,
        firstTryCount: 10,
      }),
    ).toEqual({
      status: 'climbing',
      level: 7,
      percentage: 50,
      firstTryPercentage: 33,
    });
  });
});
