import uniq from 'lodash/uniq';
import { sampleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import { defineSkill } from '../../questionParts';
import { NOTES } from '../../sounds';

export const NOTE_INTERVAL_MS = 260;
const CELEBRATION_PAUSE_MS = 900;

/** The notes are pentatonic, so that every pattern makes a pleasant tune. */
// prettier-ignore
const LANTERNS = [
  ['round', '圓燈籠', 'round lantern', '圓燈籠', 0],
  ['fish', '金魚燈籠', 'fish lantern', '金魚', 1],
  ['star', '星星燈籠', 'star lantern', '星星', 2],
  ['rabbit', '白兔燈籠', 'rabbit lantern', '白兔', 4],
  ['lotus', '蓮花燈籠', 'lotus lantern', '蓮花', 5],
  ['starfruit', '楊桃燈籠', 'star fruit lantern', '楊桃', 7],
].map(([id, zhHant, en, spoken, noteIndex]) => ({
  id,
  illustration: `lantern_${id}`,
  label: { zhHant, en },
  audio: createCantoneseClip(spoken),
  note: NOTES[noteIndex],
}));

// prettier-ignore
const TASKS = {
  copy: {
    prompt: { zhHant: '照着上面，掛一樣的燈籠。', en: 'Hang the same lanterns as the top row.' },
    promptAudio: createCantoneseClip('睇吓上面，喺下面掛返一樣嘅燈籠，再撳綠色掣。'),
    learningItem: defineSkill({
      id: 'copy-a-row',
      name: { zhHant: '照樣排列', en: 'Copying a row of things' },
      homeTip: { zhHant: '排好兩件玩具，請孩子在旁邊排出一樣的。', en: 'Line up two toys and ask your child to make the same row beside them.' },
    }),
  },
  repeat: {
    prompt: { zhHant: '按規律，掛上缺少的燈籠。', en: 'Hang the lanterns that fit the pattern.' },
    promptAudio: createCantoneseClip('睇吓啲燈籠點樣排，空位應該掛邊個呢？'),
    learningItem: defineSkill({
      id: 'continue-repeating-patterns',
      name: { zhHant: '延續重複的規律', en: 'Continuing a repeating pattern' },
      homeTip: { zhHant: '用湯匙和叉子排出規律，邊排邊唸，請孩子接下去。', en: 'Lay out spoon, fork, spoon, fork, saying each aloud, and let your child carry on.' },
    }),
  },
  grow: {
    prompt: { zhHant: '一行比一行長，少了甚麼？', en: 'Each row grows. Which lanterns are missing?' },
    promptAudio: createCantoneseClip('啲燈籠一行比一行多，空位應該掛邊個呢？', { 行: 'hong4' }),
    learningItem: defineSkill({
      id: 'continue-growing-patterns',
      name: { zhHant: '延續遞增的規律', en: 'Continuing a growing pattern' },
      homeTip: { zhHant: '用積木砌樓梯，每級多一塊，請孩子砌下一級。', en: 'Build block stairs, one block taller each time, and ask for the next step.' },
    }),
  },
};

/** A pattern's letters stand for lanterns, lower case for a gap; a space starts a new row. */
// prettier-ignore
const STAGES_BY_CLASS = {
  N: [
    ['copy', ['AB Ab', 'AB aB', 'AB Ab', 'AB aB', 'AB Ab', 'AB aB', 'AB Ab', 'AB aB']],
    ['copy', ['AB ab', 'AB ab', 'AA aa', 'AB ab', 'AB ab', 'AA aa', 'AB ab', 'AB ab']],
    ['copy', ['ABA Aba', 'AAB Aab', 'ABB Abb', 'ABA abA', 'ABB abB', 'AAB aAb', 'ABA aBa', 'ABB aBb']],
  ],
  K1: [
    ['repeat', ['ABABa', 'ABABAb', 'ABABa', 'ABABAb', 'ABABa', 'ABABAb', 'ABABa', 'ABABAb']],
    ['repeat', ['ABABab', 'ABABAba', 'ABABab', 'ABABAba', 'ABABab', 'ABABAba', 'ABABab', 'ABABAba']],
    ['repeat', ['ABABaba', 'ABABaBa', 'ABAbABa', 'aBABABa', 'ABaBABa', 'ABABabA', 'AbABABa', 'abABABA']],
  ],
  K2: [
    ['repeat', ['AABAABa', 'AABAABAa', 'ABBABBa', 'ABBABBAb', 'AABAABaa', 'ABBABBab', 'AABAABAAb', 'ABBABBABb']],
    ['repeat', ['ABCABCa', 'ABCABCAb', 'ABCABCab', 'ABCABCABc', 'ABCABCAbc', 'ABCABCab', 'ABCABCAb', 'ABCABCa']],
    ['repeat', ['AABAABaab', 'ABBABBabb', 'ABCABCabc', 'AABAAbAAb', 'ABCAbCABc', 'ABBaBBAbB', 'ABCaBCAbC', 'AABAABaAb']],
  ],
  K3: [
    ['repeat', ['AABBAaBBa', 'ABCDAbCDa', 'ABBCABbCa', 'AABCAAbCa', 'ABACAbACa', 'aBCAbCABc', 'AABBaABbA', 'ABCDaBcDA', 'AbBABBaBb', 'AAbAABaAb']],
    ['grow', ['AB ABB ABBB ABBbb', 'AB AAB AAAB AAAab', 'AB ABB ABBB aBBBb', 'AB AAB AAAB AAaab', 'ABA ABBA ABBBA ABBBba', 'ABC ABBC ABBBC ABBBbc', 'AB AABB AAABBB AAAabBBB', 'ABC AABC AAABC AAAabc', 'ABC ABCC ABCCC AbcCCc', 'ABA ABBA ABBBA aBBBba']],
    ['grow', ['AB ABB AbBb aBBBb', 'AB AAB AAab AaAab', 'ABA ABBA ABBbA aBBBba', 'ABC ABBC ABBbC ABBbbc', 'AB AABB AAaBBB AAAabBBb', 'ABC AABC AAabC AAAaBc', 'ABC ABCC AbCCc aBcCCC', 'ABA AABAA AAAbAAA AAAabaAAA', 'AB ABAB ABaBAb ABAbABaB', 'ABC AABBC AAaBBbC AAAabBBBc']],
  ],
};

const isGap = letter => letter === letter.toLowerCase();

function createQuestion({ pattern, task, lanterns, choiceCount }) {
  const getLantern = letter => lanterns['ABCD'.indexOf(letter.toUpperCase())];
  const letters = [...pattern.replace(/ /g, '')];
  const usedIds = uniq(letters.map(letter => getLantern(letter).id));
  return {
    key: [pattern.replace(/ /g, '.'), ...usedIds].join('-'),
    ...task,
    scene: {
      rows: pattern
        .split(' ')
        .map(row =>
          [...row].map(letter =>
            isGap(letter) ? null : getLantern(letter).id,
          ),
        ),
    },
    choices: lanterns.slice(0, choiceCount),
    answer: {
      rule: 'equals',
      value: letters.filter(isGap).map(letter => getLantern(letter).id),
    },
    celebrationMs: letters.length * NOTE_INTERVAL_MS + CELEBRATION_PAUSE_MS,
  };
}

function createQuestions({ classLevel, stage, choiceCount, random }) {
  const [taskName, patterns] = STAGES_BY_CLASS[classLevel][stage - 1];
  // Each pattern starts from the next lantern of one shuffled cycle, so that repeats differ.
  const cycle = sampleItems(LANTERNS, LANTERNS.length, random);
  return patterns.map((pattern, index) => {
    const rotated = cycle.map(
      (_, offset) => cycle[(index + offset) % cycle.length],
    );
    const lanterns = index < cycle.length ? rotated : rotated.reverse();
    return createQuestion({
      pattern,
      task: TASKS[taskName],
      lanterns,
      choiceCount,
    });
  });
}

export const EXTEND_PATTERN_GAME = defineGame({
  id: 'extend-pattern',
  subject: 'logic',
  title: { zhHant: '掛燈籠', en: 'Lantern Lane' },
  illustration: 'tile_extend_pattern',
  backdrop: 'backdrop_lantern_lane',
  interaction: 'extendPattern',
  createQuestions,
});
