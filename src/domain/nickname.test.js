import { getNicknameError, normalizeNickname } from './nickname';

test.each([
  ['ideographic spaces', '\u3000美美\u3000', '美美'],
  ['a pasted line break', 'Ka\nHo\n', 'Ka Ho'],
  ['a zero-width space', '\u200BMei', 'Mei'],
  ['a decomposed accent', 'Zoe\u0308', 'Zoë'],
])('a nickname with %s is cleaned', (_description, typed, expected) => {
  expect(normalizeNickname(typed)).toBe(expected);
});

test('length is counted in code points', () => {
  expect(getNicknameError('𠮷'.repeat(12))).toBeNull();
  expect(getNicknameError('𠮷'.repeat(13))).toBe('tooLong');
});
