/* Solvers that read only what an English question shows and says, never its answer key. */
import { joinSounds } from '../../src/content/phonics/graphemes';
import { getWord } from '../../src/content/vocabulary';

const SENTENCE_PATTERN = /^The (.+) (?:is|are) ((?:in|on|under) the \w+)\.$/;

/** Takes one tile for each gap in the spoken word; a missing tile gives undefined. */
export function solveSpelling({ targetAudio, scene, choices }) {
  const tiles = choices.map(({ english }) => english);
  return scene.gapIndexes.map(gapIndex => {
    const tileIndex = tiles.indexOf(targetAudio.text[gapIndex]);
    return tileIndex >= 0 ? tiles.splice(tileIndex, 1)[0] : undefined;
  });
}

/** Returns the only choice that starts with the sounds on the slide, or undefined. */
export function solveBlending({ scene, choices }) {
  const sounds = joinSounds(scene.graphemes);
  const matches = choices.filter(({ id }) =>
    joinSounds(getWord(id).graphemes).startsWith(sounds),
  );
  return matches.length === 1 ? matches[0].id : undefined;
}

export function solveSentence({ scene, choices }) {
  const zones = scene.furniture.flatMap(item => item.zones);
  const findId = (records, name) =>
    records.find(({ label }) => label.en === name)?.id;
  return Object.fromEntries(
    scene.sentences.flatMap(sentence => {
      const [, subjects, location] = sentence.match(SENTENCE_PATTERN);
      return subjects
        .split(' and the ')
        .map(subject => [findId(choices, subject), findId(zones, location)]);
    }),
  );
}

export function solveDictation({ targetAudio }) {
  return [...targetAudio.text];
}

export function solvePair({ targetAudio, choices }) {
  return choices.find(({ id }) => getWord(id).ipa === targetAudio.ipa).id;
}
