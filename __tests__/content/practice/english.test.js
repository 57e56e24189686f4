import { getWord } from '../../../src/content/vocabulary';
import {
  describePosition,
  listTexts,
  pickCard,
  solveByListening,
  testAnswerKeys,
} from '../../support/practiceSolving';

const VOWEL_ONWARDS = /[aeiouæɑɒɔəɜɪʊʌ].*/;

const readStimulus = ({ scene }) => listTexts(scene.stimulus).join('');
const readCard = ({ drawing }) => listTexts(drawing).join('');

const solveSameLetter = question =>
  pickCard(question, choice => readCard(choice) === readStimulus(question)[0]);

function solveOtherCase(question) {
  const letter = readStimulus(question)[0];
  const expected = question.prompt.en.includes('capital')
    ? letter.toUpperCase()
    : letter.toLowerCase();
  return (
    expected !== letter &&
    pickCard(question, choice => readCard(choice) === expected)
  );
}

/** The right card completes the spelling, and its sound is where `isInPosition(ipa, sound)` expects it. */
function solveMissingSound(isInPosition) {
  return question => {
    const { text, ipa } = question.targetAudio;
    const response = pickCard(question, ({ audio }) =>
      isInPosition(ipa.replace('ˈ', ''), audio.text),
    );
    const spelledId = pickCard(
      question,
      choice => readStimulus(question).replace('?', readCard(choice)) === text,
    );
    return response === spelledId && response;
  };
}

function solveRhyme(question) {
  const getRime = ({ ipa }) => ipa.match(VOWEL_ONWARDS)[0];
  return pickCard(
    question,
    ({ audio }) => getRime(audio) === getRime(question.targetAudio),
  );
}

function solveBlend(question) {
  const sounds = question.scene.stimulus.parts.map(({ audio }) => audio.text);
  return (
    sounds.length === 3 &&
    pickCard(question, ({ id }) => getWord(id).ipa === sounds.join(''))
  );
}

function solveSentence(question) {
  return pickCard(question, ({ drawing }) => {
    const { animalId, position } = describePosition(drawing);
    return readStimulus(question) === `The ${animalId} is ${position}.`;
  });
}

testAnswerKeys('english', {
  1: solveByListening,
  2: solveByListening,
  3: solveSameLetter,
  4: solveOtherCase,
  5: solveMissingSound((ipa, sound) => ipa.startsWith(sound)),
  6: solveRhyme,
  7: solveMissingSound((ipa, sound) => ipa.endsWith(sound)),
  8: solveBlend,
  9: solveMissingSound((ipa, sound) => ipa[1] === sound),
  // The ʃ of tʃ is not the sound of sh.
  10: solveMissingSound((ipa, sound) => ipa.match(/tʃ|./g).includes(sound)),
  11: question =>
    pickCard(
      question,
      choice =>
        readCard(choice).toLowerCase() ===
        question.targetAudio.text.toLowerCase(),
    ),
  12: solveSentence,
});
