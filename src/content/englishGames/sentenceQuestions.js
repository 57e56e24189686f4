import difference from 'lodash/difference';
import { pickItem, sampleItems } from '../../utils/random';
import { createCantoneseClip, createEnglishClip } from '../clips';
import { createEnglishChoice, createWordItem } from '../questionParts';
import { getWord } from '../vocabulary';

/** The prepositions that each piece of furniture takes. Its picture is `room_<id>`. */
const FURNITURE_PREPOSITIONS = {
  bed: ['on', 'under'],
  box: ['in'],
  log: ['on'],
  mat: ['on'],
  table: ['on', 'under'],
  tent: ['in'],
};
const PREPOSITION_GLOSSES = { in: '裏面', on: '上面', under: '下面' };
const SIZES = {
  big: { scale: 1, gloss: '大' },
  little: { scale: 0.58, gloss: '小' },
};

const PROMPTS = {
  listen: {
    prompt: {
      zhHant: '聽句子，把圖放好。',
      en: 'Listen, then make the picture match.',
    },
    speech: '聽吓句子，再將啲圖放去啱嘅位置。',
  },
  read: {
    prompt: {
      zhHant: '自己讀句子，把圖放好。',
      en: 'Read it yourself, then make the picture match.',
    },
    speech: '自己讀吓句子，再將啲圖放去啱嘅位置。',
  },
};

/** `pieceId` is a vocabulary id, optionally after a size: 'cat' or 'big-cat'. */
function parsePieceId(pieceId) {
  const [wordId, size] = pieceId.split('-').reverse();
  return { wordId, size };
}

function createPiece(pieceId) {
  const { wordId, size } = parsePieceId(pieceId);
  const choice = createEnglishChoice(wordId);
  if (!size) {
    return choice;
  }
  const { scale, gloss } = SIZES[size];
  const { zhHant, en } = choice.label;
  return {
    ...choice,
    id: pieceId,
    scale,
    label: { zhHant: `${gloss}的${zhHant}`, en: `${size} ${en}` },
  };
}

function createFurniture(id) {
  return {
    id,
    illustration: `room_${id}`,
    zones: FURNITURE_PREPOSITIONS[id].map(preposition => ({
      id: `${preposition}-${id}`,
      label: {
        zhHant: `${getWord(id).chinese}${PREPOSITION_GLOSSES[preposition]}`,
        en: `${preposition} the ${id}`,
      },
      audio: createEnglishClip(`${preposition} the ${id}`),
    })),
  };
}

/** Parses 'cat+dog in box'. */
function parseClause(notation) {
  const [subjects, preposition, furnitureId] = notation.split(' ');
  return { pieceIds: subjects.split('+'), preposition, furnitureId };
}

function formatSentence({ pieceIds, preposition, furnitureId }) {
  const subjects = pieceIds.map(id => id.replace('-', ' ')).join(' and the ');
  const verb = pieceIds.length > 1 ? 'are' : 'is';
  return `The ${subjects} ${verb} ${preposition} the ${furnitureId}.`;
}

/** A piece with a size always meets the same animal in the other size. */
function listPieceIds({ answerIds, candidateIds, choiceCount, random }) {
  const { wordId, size } = parsePieceId(answerIds[0]);
  const requiredIds = size
    ? Object.keys(SIZES).map(name => `${name}-${wordId}`)
    : answerIds;
  const otherIds = difference(candidateIds, requiredIds);
  return [
    ...requiredIds,
    ...sampleItems(otherIds, choiceCount - requiredIds.length, random),
  ];
}

function listFurnitureIds({ clauses, furnitureCount, random }) {
  const ids = clauses.map(({ furnitureId }) => furnitureId);
  if (ids.length < furnitureCount) {
    ids.push(
      pickItem(difference(Object.keys(FURNITURE_PREPOSITIONS), ids), random),
    );
  }
  return sampleItems(ids, furnitureCount, random);
}

/**
 * Returns the questions of one set. Each of `notations` holds one or two clauses
 * (see parseClause), joined by ' & '. The other subjects of the set are the
 * distractors. The answer maps each piece id to its zone id.
 */
export function createSentenceQuestions({
  notations,
  mode = 'listen',
  furnitureCount = 2,
  choiceCount,
  random,
}) {
  const { prompt, speech } = PROMPTS[mode];
  const clauseLists = notations.map(notation =>
    notation.split(' & ').map(parseClause),
  );
  const candidateIds = [
    ...new Set(clauseLists.flat().flatMap(({ pieceIds }) => pieceIds)),
  ];

  return clauseLists.map((clauses, index) => {
    const sentences = clauses.map(formatSentence);
    const audio = createEnglishClip(sentences.join(' '));
    const zoneIdsByPiece = Object.fromEntries(
      clauses.flatMap(({ pieceIds, preposition, furnitureId }) =>
        pieceIds.map(id => [id, `${preposition}-${furnitureId}`]),
      ),
    );
    const answerIds = Object.keys(zoneIdsByPiece);
    const partLearningItems = Object.fromEntries(
      answerIds.map(id => [id, createWordItem(parsePieceId(id).wordId)]),
    );
    return {
      key: notations[index].replace(/\W+/g, '-'),
      prompt,
      promptAudio: createCantoneseClip(speech),
      ...(mode === 'listen' && {
        targetAudio: audio,
        fallbackPrompt: PROMPTS.read.prompt,
      }),
      choices: listPieceIds({
        answerIds,
        candidateIds,
        choiceCount,
        random,
      }).map(createPiece),
      scene: {
        sentences,
        furniture: listFurnitureIds({ clauses, furnitureCount, random }).map(
          createFurniture,
        ),
      },
      answer: { rule: 'equals', value: zoneIdsByPiece },
      learningItem: partLearningItems[answerIds[0]],
      partLearningItems,
      successAudio: audio,
    };
  });
}
