import { findMainConfusion } from './confusions';

test('the main confusion is the wrong choice made most often', () => {
  const confusions = {
    night: { askedCount: 6, chosenCounts: { light: 4, kite: 2 } },
    net: { askedCount: 3, chosenCounts: { let: 3 } },
  };

  expect(findMainConfusion({ confusions })).toEqual({
    expectedId: 'night',
    chosenId: 'light',
    chosenCount: 4,
    askedCount: 6,
  });
});

test('a wrong choice made once is not a confusion', () => {
  const confusions = {
    night: { askedCount: 2, chosenCounts: { light: 1, kite: 1 } },
  };

  expect(findMainConfusion({ confusions })).toBeUndefined();
});
