import { defineGame } from '../defineGame';
import { createSentenceQuestions } from './sentenceQuestions';

// For each class, its three sets; sentenceQuestions.js explains the notation and the options.
// prettier-ignore
const SETS = {
  N: [
    // Who?
    { furnitureCount: 1, clauses: 'cat in box, dog in box, duck in box, pig in box, rabbit on mat, panda on mat, frog on mat, bear on mat' },
    // Where?
    { choiceCount: 1, clauses: 'cat on mat, dog in tent, duck on log, pig on mat, rabbit in box, panda in tent, frog on log, bear in tent' },
    // Who, and where?
    { clauses: 'ball in box, doll on mat, robot in tent, drum on log, apple in box, lion on log, monkey in tent, chick on mat' },
  ],
  K1: [
    // In and on.
    { clauses: 'lion in tent, tiger on log, monkey in box, sheep on mat, cow in tent, hen on log, mouse in box, bird on log, horse on mat' },
    // On or under one piece of furniture.
    { furnitureCount: 1, clauses: 'cat under table, cake on table, dog under bed, doll on bed, ball under table, cup on table, sock under bed, book on bed, mouse under table' },
    // All three.
    { clauses: 'rabbit under bed, panda on table, turtle in box, penguin on bed, crab under table, owl in tent, snail on log, elephant on mat, snake under bed' },
  ],
  K2: [
    // Names that look alike.
    { clauses: 'cat on bed, cap in box, hat on table, map under bed, hen in tent, pen under table, pan on mat, pig under table, peg in box, pin on log' },
    // Big and little.
    { clauses: 'big-dog on mat, little-dog under bed, big-cat in tent, little-cat in box, big-frog on table, little-frog on log, big-duck on bed, little-duck under table, big-pig in box, little-pig on bed' },
    // Two subjects.
    { clauses: 'cat+dog on bed, hen+chick in box, pig+duck in tent, frog+bug on log, fox+hen under table, bag+hat on table, bell+drum on mat, sock+cap under bed, crab+duck in box, doll+ball on bed' },
  ],
  K3: [
    { mode: 'read', clauses: 'ship on table, sheep in tent, shell in box, bell under bed, belt on bed, clock on table, sock under table, rock on mat, frog in box, dog on log, duck under bed, drum in tent' },
    { mode: 'read', clauses: 'big-hen on log, little-hen under table, big-fox in tent, little-fox on bed, big-crab under bed, little-crab in box, big-bug on table, little-bug on mat, big-snail on bed, little-snail under bed, big-sheep under table, little-sheep on log' },
    { mode: 'read', clauses: 'cat on bed & dog in box, hen in tent & fox on log, frog on log & duck under bed, pig on mat & bug on table, crab in box & chick on bed, dog under table & cat in tent, duck on table & hen on mat, fox under bed & pig in tent, bug in box & frog under table, chick on log & crab under bed, cat under bed & fox on table, pig in box & dog on bed' },
  ],
};

export const READ_ENGLISH_SENTENCES = defineGame({
  id: 'read-english-sentences',
  chapter: 2,
  subject: 'english',
  title: { zhHant: '讀句子', en: 'Read and Move' },
  illustration: 'tile_read_english_sentences',
  backdrop: 'backdrop_playroom',
  interaction: 'readEnglishSentences',
  createQuestions: ({ classLevel, stage, choiceCount, random }) => {
    const { clauses, ...options } = SETS[classLevel][stage - 1];
    return createSentenceQuestions({
      notations: clauses.split(', '),
      choiceCount,
      ...options,
      random,
    });
  },
});
