import { getSound } from '../../phonics';
import { createEnglishChoice, createWordItem } from '../../questionParts';
import { getWord } from '../../vocabulary';
import { createCardQuestion, definePrompt, splitIds } from '../cardQuestions';
import {
  GAP,
  SHORT_STIMULUS_HEIGHT,
  drawCell,
  drawImage,
  drawLatin,
  drawSingle,
  drawStimulus,
  placeGrid,
  placePart,
} from '../drawings';

// prettier-ignore
const IPA_BY_LETTERS = { a: 'æ', c: 'k', i: 'ɪ', j: 'dʒ', o: 'ɒ', u: 'ʌ', x: 'ks', y: 'j', sh: 'ʃ', ch: 'tʃ', th: 'θ' };

function createSoundChoice(letters) {
  const sound = getSound(IPA_BY_LETTERS[letters] ?? letters);
  return {
    id: sound.id,
    drawing: drawLatin(letters),
    label: { zhHant: letters, en: letters },
    audio: sound.audio,
  };
}

/** Builds a question on the grapheme at `graphemeIndex` of a word, with the rest of it shown. */
function createMissingSoundQuestion({
  wordId,
  graphemeIndex,
  distractors,
  prompt,
}) {
  const { english, graphemes, illustration, englishAudio } = getWord(wordId);
  const tiles = graphemes.map(({ letters }, index) =>
    index === graphemeIndex ? GAP : drawLatin(letters),
  );
  const choices = [graphemes[graphemeIndex].letters, ...distractors].map(
    createSoundChoice,
  );
  return createCardQuestion({
    ...prompt,
    key: wordId,
    targetAudio: englishAudio,
    fallbackPrompt: {
      zhHant: `完成「${english}」。`,
      en: `Finish the word “${english}”.`,
    },
    stimulus: drawStimulus(
      [
        placePart(drawImage(illustration), [94, 4, 100]),
        placeGrid(tiles, [12, 104, 264, 52], {
          gap: 0,
          maximumWidth: 46,
          maximumHeight: 52,
        }),
      ],
      SHORT_STIMULUS_HEIGHT,
    ),
    hasSpeakers: true,
    choices,
    successAudio: [choices[0].audio, englishAudio],
    learningItem: { type: 'sound', id: choices[0].id },
  });
}

/** Each of `rows` is a word id and two wrong spellings; `findIndex(graphemes)` picks the hidden one. */
function createMissingSoundQuestions({ rows, findIndex, prompt }) {
  return rows.map(splitIds).map(([wordId, ...distractors]) =>
    createMissingSoundQuestion({
      wordId,
      graphemeIndex: findIndex(getWord(wordId).graphemes),
      distractors,
      prompt,
    }),
  );
}

export function createInitialSoundQuestions() {
  return createMissingSoundQuestions({
    // prettier-ignore
    rows: [
      'sun m t', 'cat s m', 'dog f s', 'pig n s', 'bus l m', 'fish b t', 'hen p d', 'moon s g', 'leaf t b', 'nest f c', 'tiger s m',
      'rabbit p s', 'gift m l', 'jam s b', 'van m t', 'web d s', 'zebra b m', 'yellow t f', 'ant o i', 'egg u o', 'lemon n r', 'milk b h',
    ],
    findIndex: () => 0,
    prompt: definePrompt(
      '這個字開頭是甚麼音？',
      'What is the first sound?',
      '聽吓呢個字，開頭係咩音呀？',
    ),
  });
}

export function createFinalSoundQuestions() {
  return createMissingSoundQuestions({
    // prettier-ignore
    rows: [
      'cat p n', 'cap t n', 'cup t b', 'bus n g', 'dog t m', 'pig n t', 'bed g l', 'red n p', 'hen m d', 'sun m b', 'drum n s',
      'jam p n', 'crab m t', 'web t n', 'fox g n', 'book t m', 'leaf p n', 'sheep t k', 'moon d s', 'map t n', 'net k s',
    ],
    findIndex: graphemes => graphemes.length - 1,
    prompt: definePrompt(
      '這個字結尾是甚麼音？',
      'What is the last sound?',
      '聽吓呢個字，最尾係咩音呀？',
    ),
  });
}

export function createVowelQuestions() {
  return createMissingSoundQuestions({
    // prettier-ignore
    rows: [
      'cat o u', 'cap u i', 'map o e', 'pan e i', 'bed a u', 'hen a o', 'net u a', 'leg o a', 'pig e a', 'fish a o',
      'lid e u', 'six o a', 'dog i a', 'fox i e', 'log e i', 'box a i', 'sun a i', 'bus o e', 'cup a o', 'duck o e',
    ],
    findIndex: () => 1,
    prompt: definePrompt(
      '這個字中間是甚麼音？',
      'What is the middle sound?',
      '聽吓呢個字，中間係咩音呀？',
    ),
  });
}

const DIGRAPHS = ['sh', 'ch', 'th'];

export function createDigraphQuestions() {
  return createMissingSoundQuestions({
    // prettier-ignore
    rows: [
      'ship ch th', 'sheep ch th', 'fish ch th', 'shirt ch th', 'shoes ch th', 'shorts ch th', 'mushroom ch th',
      'chick sh th', 'chair sh th', 'cheese sh th', 'cherry sh th', 'peach sh th', 'beach sh th', 'torch sh th',
      'three sh ch', 'teeth sh ch', 'mouth sh ch', 'moth sh ch', 'cloth sh ch', 'thirsty sh ch',
    ],
    findIndex: graphemes =>
      graphemes.findIndex(({ letters }) => DIGRAPHS.includes(letters)),
    prompt: definePrompt(
      '少了哪兩個字母？',
      'Which two letters are missing?',
      '聽吓呢個字，少咗邊個音呀？',
    ),
  });
}

// A word, its rhyme, and two words that do not rhyme with it.
// prettier-ignore
const RHYMES = [
  'cat mat dog sun', 'dog frog pig bus', 'hen ten cow fish', 'bed red ball cup', 'fox box duck tree', 'bee tree bus car', 'cake snake cup moon',
  'moon spoon milk cat', 'star car sun key', 'bear chair book dog', 'train rain tree duck', 'sheep sleep shoes frog', 'kite white key bed',
  'map cap moon leg', 'van pan vest ship', 'jam tram juice fox', 'whale snail web pig', 'clock sock cloud hen', 'peach beach pear drum', 'door four duck leaf',
];

export function createRhymeQuestions() {
  return RHYMES.map(splitIds).map(([wordId, ...choiceIds]) => {
    const { english, illustration, englishAudio } = getWord(wordId);
    const choices = choiceIds.map(createEnglishChoice);
    return createCardQuestion({
      ...definePrompt(
        '哪一個和它押韻？',
        'Which one rhymes with it?',
        '撳喇叭聽吓。邊個讀起嚟同呢個字押韻呀？',
      ),
      key: wordId,
      targetAudio: englishAudio,
      fallbackPrompt: {
        zhHant: `哪一個和「${english}」押韻？`,
        en: `Which one rhymes with “${english}”?`,
      },
      stimulus: drawSingle(drawImage(illustration), SHORT_STIMULUS_HEIGHT),
      hasSpeakers: true,
      choices,
      successAudio: [englishAudio, choices[0].audio],
    });
  });
}

// A word, then two that share a sound with it, so that the first letter alone is not enough.
// prettier-ignore
const BLENDS = [
  'cat cap cup', 'cup cap duck', 'cap cat map', 'dog duck log', 'duck dog bus', 'pig pen leg', 'pen pan hen', 'pan pig van', 'bus bed sun', 'bed bus red',
  'sun six bus', 'hen hand ten', 'red rain bed', 'leg log egg', 'log lid dog', 'map man cap', 'net nest web', 'ten tram hen', 'van vest pan', 'web wing bed',
];

export function createBlendingQuestions() {
  return BLENDS.map(splitIds).map(wordIds => {
    const { id, graphemes, englishAudio } = getWord(wordIds[0]);
    const tiles = graphemes.map(({ letters, sound }) => ({
      ...drawCell(drawLatin(letters), 'blue'),
      label: { zhHant: letters, en: letters },
      audio: getSound(sound).audio,
    }));
    return createCardQuestion({
      ...definePrompt(
        '逐個音聽，拼起來是甚麼？',
        'Tap each sound. What word do they make?',
        '由左至右逐個撳吓，三個音拼埋係咩呀？',
      ),
      stimulus: drawStimulus(
        placeGrid(tiles, [12, 12, 264, 84], { gap: 6 }),
        108,
      ),
      choices: wordIds.map(createEnglishChoice),
      successAudio: [...tiles.map(({ audio }) => audio), englishAudio],
      learningItem: createWordItem(id),
    });
  });
}
