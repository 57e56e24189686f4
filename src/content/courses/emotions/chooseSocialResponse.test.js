import { getClassQuestions } from '../../../../__tests__/support/getClassQuestions';
import { CHOICE_COUNT_BY_CLASS } from '../../../config/constants';
import { CHOOSE_SOCIAL_RESPONSE_GAME as GAME } from './chooseSocialResponse';

/* What a spoken situation must say for each action to suit it, stated apart from the answer keys. */
// prettier-ignore
const OCCASIONS = {
  greet: /見到|撞到|嚟到|行入/,
  farewell: /要返屋企|走喇|返屋企喇/,
  thankForGift: /俾封利是|送.*俾明明|請明明食/,
  thankForHelp: /幫明明/,
  wait: /前面|玩緊|洗緊|排先|講緊|幫緊|早過|輪到美美/,
  ask: /明明想[用玩睇]|用緊|樂樂有一枝/,
  passOn: /咗好耐|明明[打跳]完/,
  takeTurns: /都想/,
  apologise: /明明.*(撞冧|踩親|倒瀉|整爆|撕爛|踢中|撞跌|整斷|鬧咗|整壞|收埋)/,
  retry: /唔到|成日|又冧|唔入|剪歪/,
  explain: /冇問過|畫花|打尖|熄咗|笑明明/,
  invite: /一個人|唔敢開口|朋友都唔識|搵唔到人|自己坐|未有組|唔玩得|冇人/,
  comfort: /喊|未嚟接|好驚|唔開心|笑佢/,
  share: /得返?一[個盒張]|唔記得帶/,
  drawLots: /都想.*(先|第一)/,
  combine: /明明想.*，.*想/,
};
const QUESTIONS = getClassQuestions(GAME, 'N', 'K1', 'K2', 'K3');

test('the answer is the only offered action that suits the situation', () => {
  QUESTIONS.forEach(({ id, choices, promptAudio, answer }) => {
    const suitable = choices.filter(choice =>
      OCCASIONS[choice.id]?.test(promptAudio.text),
    );

    expect([id, ...suitable.map(choice => choice.id)]).toEqual([
      id,
      answer.value,
    ]);
  });
});

test.each(Object.entries(CHOICE_COUNT_BY_CLASS))(
  '%s offers %i actions, each with its own pose',
  (classLevel, choiceCount) => {
    getClassQuestions(GAME, classLevel).forEach(({ choices }) =>
      expect(
        new Set(choices.map(({ illustration }) => illustration)).size,
      ).toBe(choiceCount),
    );
  },
);

test('in stage 3 a friendly pose is not enough to find the answer', () => {
  QUESTIONS.filter(({ contentId }) => contentId.endsWith('.3')).forEach(
    ({ choices }) =>
      expect(choices.filter(({ isUnkind }) => !isUnkind)).toHaveLength(2),
  );
});

test('Ming breathes first exactly when he has to calm down', () => {
  QUESTIONS.forEach(({ scene, answer }) =>
    expect('breathingClips' in scene).toBe(
      ['retry', 'explain'].includes(answer.value),
    ),
  );
});
