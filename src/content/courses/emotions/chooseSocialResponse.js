import { sampleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import { defineSkill } from '../../questionParts';
import { KIND_ACTIONS, UNKIND_ACTIONS } from './puppetActions';
import { SITUATIONS_BY_CLASS } from './puppetSituations';
import { createStoryClip } from './storyClips';

/** Ming is upset in the situations of these actions, and breathes before he chooses. */
const CALMING_ACTION_IDS = ['retry', 'explain'];

/** Where the prop starts, by the kind action; otherwise between the puppets. */
const START_POSITIONS = {
  thankForGift: 'friend',
  wait: 'friend',
  ask: 'friend',
  passOn: 'actor',
};

// prettier-ignore
const SKILLS = {
  N: defineSkill({
    id: 'greet-and-thank',
    name: { zhHant: '打招呼和道謝', en: 'Greeting and thanking' },
    homeTip: { zhHant: '每天出門時，和孩子一起向鄰居説早晨。', en: 'Say good morning to a neighbour together each day.' },
  }),
  K1: defineSkill({
    id: 'take-turns',
    name: { zhHant: '輪流和等候', en: 'Taking turns' },
    homeTip: { zhHant: '玩滾球，每次説「到我」、「到你」。', en: 'Roll a ball back and forth, saying “my turn, your turn”.' },
  }),
  K2: defineSkill({
    id: 'calm-down-and-apologise',
    name: { zhHant: '冷靜下來和道歉', en: 'Calming down and saying sorry' },
    homeTip: { zhHant: '心情好的時候一起練習：聞花香，慢慢呼氣。', en: 'Practise when calm: smell the flower, then breathe out slowly.' },
  }),
  K3: defineSkill({
    id: 'include-and-compromise',
    name: { zhHant: '接納別人和互相遷就', en: 'Including others and compromising' },
    homeTip: { zhHant: '意見不同時，請孩子想一個大家都開心的辦法。', en: 'When you disagree, ask your child for a plan that suits you both.' },
  }),
};

const BREATHING_CLIPS = {
  instruction: createCantoneseClip('撳住朵花，同明明一齊深呼吸先。'),
  inhale: createCantoneseClip('慢慢吸氣。'),
  exhale: createCantoneseClip('慢慢呼氣。'),
};
const QUESTION_AUDIO = createCantoneseClip('明明應該點做呀？');

function createActionChoice(id) {
  const { pose, propPosition, spoken, zhHant, en } =
    KIND_ACTIONS[id] ?? UNKIND_ACTIONS[id];
  return {
    id,
    illustration: `puppet_pose_${pose}`,
    propPosition,
    isUnkind: id in UNKIND_ACTIONS,
    label: { zhHant, en },
    audio: createCantoneseClip(spoken),
  };
}

/** In stage 3 one distractor is polite, so that a friendly face is not enough to go by. */
function pickDistractorIds(actionId, { stage, choiceCount, random }) {
  const { unkindIds, unsuitableIds } = KIND_ACTIONS[actionId];
  const politeIds = sampleItems(unsuitableIds, stage === 3 ? 1 : 0, random);
  return [
    ...politeIds,
    ...sampleItems(unkindIds, choiceCount - 1 - politeIds.length, random),
  ];
}

function createQuestion([setup, spoken, zhHant, en], options) {
  const [actionId, partner, setId, propIllustration] = setup.split(' ');
  const [partnerId, startMood = 'calm'] = partner.split(':');
  const needsBreathing = CALMING_ACTION_IDS.includes(actionId);
  return {
    key: [actionId, partnerId, propIllustration].join('.'),
    prompt: { zhHant: `${zhHant}應該怎樣做？`, en: `${en} What now?` },
    promptAudio: createStoryClip(spoken),
    targetAudio: needsBreathing ? BREATHING_CLIPS.instruction : QUESTION_AUDIO,
    choices: [actionId, ...pickDistractorIds(actionId, options)].map(
      createActionChoice,
    ),
    scene: {
      setIllustration: `puppet_set_${setId}`,
      propIllustration,
      propPosition: START_POSITIONS[actionId] ?? 'middle',
      startIllustration: `puppet_${partnerId}_${startMood}`,
      happyIllustration: `puppet_${partnerId}_happy`,
      sadIllustration: `puppet_${partnerId}_sad`,
      ...(needsBreathing && {
        breathingClips: { ...BREATHING_CLIPS, question: QUESTION_AUDIO },
      }),
    },
    answer: { rule: 'equals', value: actionId },
    celebrationMs: 2400,
    learningItem: SKILLS[options.classLevel],
  };
}

export const CHOOSE_SOCIAL_RESPONSE_GAME = defineGame({
  id: 'choose-social-response',
  subject: 'emotions',
  title: { zhHant: '好朋友劇場', en: 'Puppet Friends' },
  illustration: 'tile_choose_social_response',
  backdrop: 'backdrop_puppet_hall',
  interaction: 'chooseSocialResponse',
  createQuestions: options =>
    SITUATIONS_BY_CLASS[options.classLevel][options.stage - 1].map(situation =>
      createQuestion(situation, options),
    ),
});
