import {
  addDistractors,
  createCardQuestion,
  createFallbackPrompt,
  createListeningQuestions,
  definePrompt,
  splitIds,
} from '../cardQuestions';
import { drawTaughtText } from '../chinese/taughtText';
import { drawGroup, drawImage, placePart } from '../drawings';
import { createNamedChoice, createRiddles } from '../riddles';

// prettier-ignore
const SAFETY_SIGNS = [
  ['sign_red_man', '紅色人像燈', 'red man', '紅公仔'],
  ['sign_green_man', '綠色人像燈', 'green man', '綠公仔'],
  ['sign_exit', '緊急出口', 'emergency exit'],
  ['sign_first_aid', '急救', 'first aid'],
  ['sign_no_swimming', '不准游泳', 'no swimming', '唔准游水'],
  ['sign_no_cycling', '不准踏單車', 'no cycling', '唔准踩單車'],
  ['sign_no_eating', '不准飲食', 'no food or drink', '唔准飲食'],
  ['sign_no_fire', '不准生火', 'no fires', '唔准生火'],
  ['sign_wet_floor', '小心地滑', 'wet floor'],
  ['sign_electricity', '小心觸電', 'danger, electricity'],
].map(createNamedChoice);

// prettier-ignore
const SAFETY_RIDDLES = [
  ['看見哪一個，要在路邊等候？', 'Which one means wait at the kerb?', '過馬路見到邊個，就要企喺度等呀？', 'sign_red_man sign_green_man sign_exit'],
  ['看見哪一個，才可以過馬路？', 'Which one means we may cross?', '見到邊個，睇清楚冇車，就可以過馬路呀？', 'sign_green_man sign_red_man sign_wet_floor'],
  ['火警時，要跟着哪個標誌走？', 'Which sign do we follow in a fire?', '火警鐘響，要跟住邊個標誌走呀？', 'sign_exit sign_electricity sign_no_cycling'],
  ['擦傷了，找哪個標誌求助？', 'Which sign shows where to get a plaster?', '跌親擦損咗，要搵邊個標誌呀？', 'sign_first_aid sign_no_fire sign_red_man'],
  ['水很深，應該豎起哪個標誌？', 'The water is deep. Which sign belongs here?', '水塘好深，應該擺邊個標誌呀？', 'sign_no_swimming sign_exit sign_green_man'],
  ['哪個標誌叫我們下車推着走？', 'Which sign says to get off and push?', '見到邊個標誌，就要落車推住行呀？', 'sign_no_cycling sign_no_eating sign_first_aid'],
  ['哪個標誌叫我們收起零食？', 'Which sign says to put snacks away?', '見到邊個標誌，就要收埋啲零食呀？', 'sign_no_eating sign_no_swimming sign_electricity'],
  ['哪個標誌提醒我們防止山火？', 'Which sign helps to stop hill fires?', '邊個標誌提我哋要防止山火呀？', 'sign_no_fire sign_wet_floor sign_no_swimming'],
  ['剛拖完地，應該放哪個標誌？', 'The floor was just mopped. Which sign goes up?', '啱啱拖完地，應該擺邊個標誌呀？', 'sign_wet_floor sign_no_fire sign_no_cycling'],
  ['哪個標誌表示有電，不能碰？', 'Which sign warns us not to touch the wires?', '邊個標誌話俾我哋知有電，唔掂得呀？', 'sign_electricity sign_first_aid sign_exit'],
];

/** Builds one question for each of `signs`: hear its name, and pick it. */
function createSignNamingQuestions(signs, random) {
  return signs.map(sign =>
    createCardQuestion({
      ...definePrompt(
        '聽一聽，是哪一個標誌？',
        'Listen. Which sign is it?',
        '聽清楚，係邊個標誌呀？',
      ),
      targetAudio: sign.audio,
      fallbackPrompt: createFallbackPrompt(sign.label),
      choices: addDistractors(sign, signs, random, 4),
    }),
  );
}

export function createSafetyQuestions(random) {
  return [
    ...createSignNamingQuestions(SAFETY_SIGNS, random),
    ...createRiddles(SAFETY_RIDDLES, { extraChoices: SAFETY_SIGNS }),
  ];
}

// prettier-ignore
const TYPHOON_SIGNALS = [
  ['signal_typhoon_1', '一號風球', 'Typhoon Signal 1'],
  ['signal_typhoon_3', '三號風球', 'Typhoon Signal 3'],
  ['signal_typhoon_8', '八號風球', 'Typhoon Signal 8'],
  ['signal_typhoon_9', '九號風球', 'Typhoon Signal 9'],
  ['signal_typhoon_10', '十號風球', 'Typhoon Signal 10'],
].map(createNamedChoice);

/** The three warnings differ only in colour, so each card also shows the colour's character. */
function createRainstormChoice([color, character]) {
  const choice = createNamedChoice([
    `signal_rain_${color}`,
    `${character}色暴雨警告`,
    `${color} rainstorm warning`,
  ]);
  const parts = [
    placePart(drawImage(choice.illustration), [0, 15, 70]),
    placePart(drawTaughtText(character), [70, 22, 30, 56]),
  ];
  return { ...choice, drawing: drawGroup(parts) };
}

// prettier-ignore
const SIGNAL_RIDDLES = [
  ['哪個風球表示風最大？', 'Which signal means the strongest wind?', '邊個風球表示最大風呀？', 'signal_typhoon_10 signal_typhoon_3 signal_typhoon_8'],
  ['哪個警告表示雨最大？', 'Which warning means the heaviest rain?', '邊個警告表示最大雨呀？', 'signal_rain_black signal_rain_amber signal_rain_red'],
  ['發出哪個信號，幼稚園會停課？', 'Which signal closes kindergartens?', '出咗邊個信號，幼稚園就會停課呀？', 'signal_typhoon_3 signal_typhoon_1 signal_rain_amber', 'signal_rain_red signal_rain_amber signal_typhoon_1'],
  ['八號風球時，可以做甚麼？', 'What is safe to do in Signal 8?', '打八號風球，做咩先安全呀？', 'read swim swing'],
];

const LANDMARK_IDS = splitIds(
  'big_buddha clock_tower tsing_ma_bridge victoria_peak lion_rock observation_wheel space_museum golden_bauhinia tai_o airport',
);

export function createHongKongQuestions(random) {
  const rainstorms = Object.entries({
    amber: '黃',
    red: '紅',
    black: '黑',
  }).map(createRainstormChoice);
  const signals = [...TYPHOON_SIGNALS, ...rainstorms];
  return [
    ...createListeningQuestions({ wordIds: LANDMARK_IDS, random }),
    ...createSignNamingQuestions(signals, random),
    ...createRiddles(SIGNAL_RIDDLES, { extraChoices: signals }),
  ];
}
