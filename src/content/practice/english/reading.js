import { createEnglishClip } from '../../clips';
import { findEnglishWord } from '../../phonics';
import {
  createCardQuestion,
  createFallbackPrompt,
  definePrompt,
  getCyclicItem,
  splitIds,
} from '../cardQuestions';
import {
  drawImage,
  drawLatin,
  drawPosition,
  drawStimulus,
  placePart,
} from '../drawings';
import { getWord } from '../../vocabulary';

// A pictured sentence with its tricky word in brackets, then two words that look like it.
// prettier-ignore
const TRICKY_SENTENCES = [
  ['Look at [the] sun.', 'sun', 'they he'], ['It [is] hot.', 'hot', 'his it'], ['Mum [has] a bag.', 'mother', 'his he'],
  ['[I] can jump.', 'jump', 'a is'], ['Go [to] bed.', 'sleep', 'go the'], ['It is [my] ball.', 'ball', 'we you'],
  ['Here [we] are!', 'family', 'he my'], ['Ready, steady, [go]!', 'run', 'to got'], ['Can [she] sing?', 'sing', 'he the'],
  ['Can [he] swim?', 'swim', 'she we'], ['A gift for [you].', 'gift', 'yes my'], ['Are [they] happy?', 'friend', 'the this'],
  ['We [are] at school.', 'classmate', 'and at'], ['It [was] cold.', 'cold', 'has we'], ['The cow [said] moo.', 'cow', 'sad and'],
  ['Please [come] in.', 'door', 'some can'], ['I want [some] rice.', 'rice', 'come said'], ['A cup [of] milk.', 'milk', 'on for'],
  ['I [have] a cat.', 'cat', 'has he'], ['[What] is in it?', 'cardboard_box', 'Was With'],
];
const TRICKY_WORD_PATTERN = /\[(\w+)\]/;

function createTrickyWordChoice(text) {
  return {
    id: text,
    drawing: drawLatin(text),
    label: { zhHant: text, en: text },
    audio:
      findEnglishWord(text)?.englishAudio ??
      createEnglishClip(text.toLowerCase()),
  };
}

export function createTrickyWordQuestions() {
  return TRICKY_SENTENCES.map(([sentence, illustration, distractors]) => {
    const [, word] = sentence.match(TRICKY_WORD_PATTERN);
    const choices = [word, ...splitIds(distractors)].map(
      createTrickyWordChoice,
    );
    return createCardQuestion({
      ...definePrompt(
        '聽一聽，句子少了哪個字？',
        'Listen. Which word is missing?',
        '句子少咗一個字。聽吓，再搵佢出嚟。',
      ),
      targetAudio: choices[0].audio,
      fallbackPrompt: createFallbackPrompt(choices[0].label),
      stimulus: drawStimulus([
        placePart(drawImage(illustration), [74, 12, 140]),
        placePart(
          drawLatin(sentence.replace(TRICKY_WORD_PATTERN, '___')),
          [4, 160, 280, 48],
        ),
      ]),
      choices,
    });
  });
}

const ANIMAL_IDS = splitIds('cat dog pig frog hen');
const PLACES = [
  { id: 'onTable', en: 'on the table', zhHant: '桌子上' },
  { id: 'underTable', en: 'under the table', zhHant: '桌子下' },
  { id: 'inBox', en: 'in the box', zhHant: '紙箱裏' },
  { id: 'onBed', en: 'on the bed', zhHant: '牀上' },
];

function createSceneChoice(animalId, place) {
  const { english, chinese } = getWord(animalId);
  const sentence = `The ${english} is ${place.en}.`;
  return {
    id: `${animalId}-${place.id}`,
    drawing: drawPosition(animalId, place.id),
    label: { zhHant: `${chinese}在${place.zhHant}。`, en: sentence },
    audio: createEnglishClip(sentence),
  };
}

/** Two animals in two places give four scenes, so the whole sentence must be read. */
export function createSentenceQuestions() {
  return ANIMAL_IDS.flatMap((animalId, animalIndex) =>
    PLACES.map((place, placeIndex) => {
      const animalIds = [
        animalId,
        getCyclicItem(ANIMAL_IDS, animalIndex + placeIndex + 1),
      ];
      const places = [
        place,
        getCyclicItem(PLACES, placeIndex + 1 + (animalIndex % 3)),
      ];
      const choices = animalIds.flatMap(id =>
        places.map(other => createSceneChoice(id, other)),
      );
      return createCardQuestion({
        ...definePrompt(
          '讀一讀，是哪一幅圖？',
          'Read it. Which picture is it?',
          '自己讀吓呢句英文，係邊幅圖呀？',
        ),
        stimulus: drawStimulus(
          [placePart(drawLatin(choices[0].label.en), [-24, 10, 336, 44])],
          64,
        ),
        choices,
      });
    }),
  );
}
