const { YIN } = require('pitchfinder');
const { getEffectRecipe, listEffectRecipes } = require('./effectRecipes');
const { getPeak } = require('./signal');
const { synthesizeEffect } = require('./synthesizeEffect');

test('note_1 to note_8 are the C major scale', () => {
  const semitones = [1, 2, 3, 4, 5, 6, 7, 8].map(degree => {
    const recipe = getEffectRecipe(`note_${degree}`);
    const { samples, sampleRate } = synthesizeEffect(recipe);
    const pitchHz = YIN({ sampleRate })(samples.slice(4096, 6144));
    return Math.round(12 * Math.log2(pitchHz / 440));
  });
  // C5 is three semitones above A4.
  expect(semitones).toEqual([3, 5, 7, 8, 10, 12, 14, 15]);
});

test.each(listEffectRecipes())('%s renders a finite signal', (_, recipe) => {
  const peak = getPeak(synthesizeEffect(recipe).samples);
  expect(peak).toBeGreaterThan(0);
  expect(peak).toBeLessThan(Infinity);
});

test('an unknown effect is named in the error', () => {
  expect(() => getEffectRecipe('missing')).toThrow('"missing" has 0 recipes');
});
