const path = require('node:path');
const cloneDeepWith = require('lodash/cloneDeepWith');
const pick = require('lodash/pick');
const { getContentItems, getQuestions } = require('../../src/content/catalog');
const {
  HANDWRITING_CHARACTERS,
  getStrokeData,
} = require('../../src/content/characters');
const { getFlashcards } = require('../../src/content/flashcards');
const { getEnglishWords } = require('../../src/content/phonics');
const { MINIMAL_PAIRS } = require('../../src/content/phonics/minimalPairs');
const {
  CHINESE_STORIES,
} = require('../../src/content/stories/chinese/stories');
const {
  ENGLISH_STORIES,
} = require('../../src/content/stories/english/stories');
const { getClipPath } = require('../audio/clipFiles');
const { getSpokenJyutping } = require('../audio/jyutping');
const { listArtwork } = require('../illustrations/artwork');
const {
  ILLUSTRATIONS_DIRECTORY,
  getImagePath,
} = require('../illustrations/manifest');
const { PROJECT_DIRECTORY } = require('../shared/paths');

const ITEM_FIELDS = [
  'id',
  'chapter',
  'kind',
  'level',
  'subject',
  'tier',
  'order',
  'gameId',
  'title',
];
const VOWEL_PATTERN = /[aeiouæɑɒɔəɜɪʊʌ]/;

/** Returns `value` with each clip, and each `illustration` id, replaced by its file's path. */
function resolveAssetPaths(value) {
  const directory = path.relative(PROJECT_DIRECTORY, ILLUSTRATIONS_DIRECTORY);
  const imagePaths = new Map(
    listArtwork().map(artwork => [
      artwork.id,
      `${directory}/${getImagePath(artwork)}`,
    ]),
  );
  return cloneDeepWith(value, (field, name) => {
    if (field?.voice) {
      return getClipPath(field);
    }
    return name === 'illustration' ? imagePaths.get(field) : undefined;
  });
}

/** Returns the picture that best stands for `question`: its own, its answer's, or its backdrop. */
function findIllustration({
  illustration,
  scene,
  choices = [],
  answer,
  backdrop,
}) {
  const answerChoice = choices.find(({ id }) => id === answer.value);
  return (
    illustration ??
    scene?.stimulus?.illustration ??
    answerChoice?.illustration ??
    backdrop
  );
}

function exportQuestion(question) {
  const { prompt, promptAudio } = question;
  return {
    ...pick(
      question,
      'id',
      'contentId',
      'introductionAudio',
      'promptAudio',
      'targetAudio',
      'interaction',
      'scene',
      'modelAnswer',
      'format',
    ),
    promptText: prompt.zhHant,
    promptTextEnglish: prompt.en,
    spokenText: promptAudio.text,
    spokenJyutping: getSpokenJyutping(promptAudio),
    illustration: findIllustration(question),
    choices: question.choices ?? [],
    answer: question.answer ?? null,
    category: question.category ?? null,
    ladderLevel: question.ladderLevel ?? null,
  };
}

function exportCharacter(character) {
  return {
    ...pick(character, 'char', 'jyutping', 'audio', 'verified', 'edbId'),
    ...pick(getStrokeData(character.char), 'strokes', 'medians'),
  };
}

/** A word's `soundId` is the focus sound of the story that targets it, or else its first vowel. */
function exportWord({ id, english, ipa, graphemes, englishAudio }) {
  const story = ENGLISH_STORIES.find(
    ({ targetWordIds, focusSound }) =>
      targetWordIds.includes(id) &&
      graphemes.some(({ sound }) => sound === focusSound),
  );
  const vowel = graphemes.find(({ sound }) => VOWEL_PATTERN.test(sound));
  return {
    text: english,
    ipa,
    graphemes,
    audio: englishAudio,
    soundId: story?.focusSound ?? (vowel ?? graphemes[0]).sound,
  };
}

function exportStory(chapter, { id, title, pages }) {
  return {
    id,
    chapter,
    title,
    pages: pages.map(page => pick(page, 'text', 'illustration', 'audio')),
  };
}

function createContentExport() {
  const items = getContentItems();
  return resolveAssetPaths({
    contentItems: items.map(item => pick(item, ITEM_FIELDS)),
    questions: items
      .flatMap(item => item.getInterviewQuestions?.() ?? getQuestions(item.id))
      .map(exportQuestion),
    characters: HANDWRITING_CHARACTERS.map(exportCharacter),
    words: getEnglishWords().map(exportWord),
    flashcards: getFlashcards(),
    minimalPairs: MINIMAL_PAIRS.map(({ contrast, words }) => ({
      contrast,
      words: words.map(word => word.english),
    })),
    stories: [
      ...CHINESE_STORIES.map(story => exportStory(2, story)),
      ...ENGLISH_STORIES.map(story => exportStory(3, story)),
    ],
  });
}

module.exports = { createContentExport };
