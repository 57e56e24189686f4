import { createCantoneseClip, createEnglishClip } from '../clips';

/**
 * Parses 'sh:ʃ ee:iː p:p' into `[{ letters, sound }]`. A split digraph is
 * 'a_e:eɪ', a silent letter is 'b:', and '|' separates the words of a phrase.
 */
export function parseGraphemes(notation) {
  return notation.split(' ').map(token => {
    const [letters, sound] = token === '|' ? [' ', ''] : token.split(':');
    return { letters, sound };
  });
}

function createWord(topic, entry) {
  const { chinese, jyutping, english, ipa } = entry;
  const { spoken = chinese, spokenJyutping = jyutping } = entry;
  return {
    illustration: entry.id,
    ...entry,
    topic,
    label: { zhHant: chinese, en: english },
    spoken,
    spokenJyutping,
    graphemes: parseGraphemes(entry.graphemes),
    chineseAudio: createCantoneseClip(chinese, { [chinese]: jyutping }),
    spokenAudio: createCantoneseClip(spoken, { [spoken]: spokenJyutping }),
    englishAudio: createEnglishClip(english, ipa),
  };
}

/**
 * Builds the words of one topic. An entry has:
 * - `id`, which is also its illustration id unless `illustration` is given;
 * - `chinese` and `jyutping`: the written word, as schools teach it;
 * - `spoken` and `spokenJyutping`, where everyday Cantonese differs;
 * - `measureWord`: the spoken classifier, for countable nouns;
 * - `english`, `ipa` and `graphemes` (see parseGraphemes).
 */
export function defineWords(topic, entries) {
  return entries.map(entry => createWord(topic, entry));
}
