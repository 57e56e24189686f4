import { findHandwritingCharacter } from '../characters/handwritingCharacters';
import { createCantoneseClip } from '../clips';
import { defineGame } from '../defineGame';
import {
  createCharacterChoice,
  createCharacterItem,
  sampleDistractors,
} from './characterChoices';

/**
 * Each class's three sets, as space-separated groups of handwriting characters.
 * Distractors come from the target's own group first: a theme in N and K1, a
 * lookalike in K2, and characters that share a radical or an outline in K3.
 */
const CHARACTER_GROUPS = {
  N: ['山日月水火田木', '人口手牙耳心足', '牛羊馬魚狗貓兔'],
  K1: ['一二三四五六七八九十', '大小上下左右中多', '爸媽哥姐弟妹公婆家'],
  K2: [
    '人入 日目 大太 刀力 土士 巾布',
    '牛午 手毛 千干 木本 米禾 石右',
    '貝見 瓜爪 馬鳥 了子 四西 車東',
  ],
  K3: [
    '江河海池 打拍拉抱 叫吃吹唱',
    '他你們住 蛇蛙蜂蝦 話語讀課',
    '王主生正 白百自面 門問開關',
  ],
};

function createFishingQuestions({ classLevel, stage, choiceCount, random }) {
  const groups = CHARACTER_GROUPS[classLevel][stage - 1]
    .split(' ')
    .map(group => Array.from(group, char => createCharacterChoice(char)));

  const createQuestion = (target, group) => {
    const groupDistractors = sampleDistractors({
      candidates: group,
      excludedChoices: [target],
      count: choiceCount - 1,
      random,
    });
    const otherDistractors = sampleDistractors({
      candidates: groups.flat(),
      excludedChoices: group,
      count: choiceCount - 1 - groupDistractors.length,
      random,
    });
    return {
      key: target.id,
      prompt: {
        zhHant: '細心聽一聽，釣起這個字。',
        en: 'Listen, then catch that character.',
      },
      fallbackPrompt: {
        zhHant: `釣起「${target.chinese}」字。`,
        en: `Catch ${target.chinese}.`,
      },
      promptAudio: createCantoneseClip('幫貓仔釣呢個字吖。'),
      targetAudio: target.audio,
      scene: {
        illustration: findHandwritingCharacter(target.id).illustration,
        isPictureClue: classLevel === 'N',
      },
      choices: [target, ...groupDistractors, ...otherDistractors],
      answer: { rule: 'equals', value: target.id },
      learningItem: createCharacterItem(target.id),
      celebrationMs: 2600,
    };
  };

  return groups.flatMap(group =>
    group.map(target => createQuestion(target, group)),
  );
}

export const RECOGNISE_CHARACTERS_GAME = defineGame({
  id: 'recognise-characters',
  chapter: 2,
  subject: 'chinese',
  title: { zhHant: '認字釣魚', en: 'Character Fishing' },
  illustration: 'tile_recognise_characters',
  backdrop: 'backdrop_fishing_bay',
  interaction: 'recogniseCharacters',
  createQuestions: createFishingQuestions,
});
