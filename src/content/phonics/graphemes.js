/** Returns the spelling of `graphemes`. The end of a split digraph follows the next grapheme. */
export function joinLetters(graphemes) {
  return graphemes
    .map(({ letters }, index) => {
      const [start] = letters.split('_');
      const [, splitEnd = ''] = graphemes[index - 1]?.letters.split('_') ?? [];
      return start + splitEnd;
    })
    .join('');
}

/** Returns the IPA of `graphemes`, without stress marks or spaces. */
export function joinSounds(graphemes) {
  return graphemes.map(({ sound }) => sound).join('');
}
