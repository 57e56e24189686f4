import { getWord } from '../vocabulary';
import { getSound, SOUNDS } from './soundInventory';

test('there are at least 40 distinct sounds', () => {
  expect(new Set(SOUNDS.map(sound => sound.id)).size).toBeGreaterThanOrEqual(
    40,
  );
});

test('the example of each sound spells it in one of the usual ways', () => {
  const mismatches = SOUNDS.filter(
    ({ ipa, spellings, exampleWordId }) =>
      !getWord(exampleWordId).graphemes.some(
        ({ letters, sound }) => sound === ipa && spellings.includes(letters),
      ),
  );

  expect(mismatches).toEqual([]);
});

test('getSound names an unknown sound in its error', () => {
  expect(() => getSound('q')).toThrow('Unknown sound "q"');
});
