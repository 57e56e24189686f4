import { isCorrectResponse } from '../../../domain/answers';
import { getGameItems } from '../../defineGame';
import { SELECT_TIME_PERIOD_GAME } from './selectTimePeriod';

const WEEK = '日一二三四五六';
const YEAR = '春夏秋冬';
const DAY_OFFSETS = { 昨天: -1, 今天: 0, 明天: 1, 後天: 2 };

/* A second key, written from the captions: the phrases that place a clue in each period. */
// prettier-ignore
const PHRASES_BY_CLASS = {
  N: {
    白天: /太陽|白白的雲|彩虹|光亮|上學|風箏|蜜蜂|蝴蝶|老師/,
    黑夜: /月亮|星星|煙花|天黑|睡|晚飯|晚安|貓頭鷹|電筒/,
  },
  K1: {
    早上: /早餐|早安|升起|起牀|天亮|開始|黑夜剛剛過去/,
    下午: /下午茶|午覺|午睡|吃完午飯|午飯之?後|早上過了|快要下山/,
    晚上: /晚飯|月亮|晚安|睡衣|星星|已經下山/,
  },
  K2: { 春天: /發芽|潮濕/, 夏天: /很熱|暑假/, 秋天: /轉涼|月餅/, 冬天: /很冷|聖誕/, 星期一: /週末過後/ },
  K3: { 農曆新年: /利是|年糕|花市/, 復活節: /彩蛋/, 端午節: /粽|划船/, 中秋節: /賞月|嫦娥/, 冬至: /黑夜最長/, 聖誕節: /白鬍子/ },
};

const stepCycle = (cycle, character, offset) =>
  cycle[(cycle.indexOf(character) + offset + cycle.length) % cycle.length];

/** Returns the names of the periods that fit `caption`. */
function solveCaption(caption, classLevel) {
  const relative = caption.match(/^(.天)是星期(.)，(?:請轉到)?(.天)/);
  if (relative) {
    const [, givenDay, weekday, askedDay] = relative;
    return [
      `星期${stepCycle(WEEK, weekday, DAY_OFFSETS[askedDay] - DAY_OFFSETS[givenDay])}`,
    ];
  }
  const [, weekday, season] = caption.match(/^(?:星期(.)|(.)天)之後/) ?? [];
  if (weekday || season) {
    return [
      weekday
        ? `星期${stepCycle(WEEK, weekday, 1)}`
        : `${stepCycle(YEAR, season, 1)}天`,
    ];
  }
  const phrases = PHRASES_BY_CLASS[classLevel];
  return Object.keys(phrases).filter(name => phrases[name].test(caption));
}

test.each(['N', 'K1', 'K2', 'K3'])(
  '%s accepts the one period that fits each caption',
  classLevel => {
    getGameItems(SELECT_TIME_PERIOD_GAME, classLevel)
      .flatMap(item => item.getQuestions())
      .forEach(question => {
        const caption = question.prompt.zhHant;
        const names = question.choices
          .filter(({ id }) => isCorrectResponse(question, id))
          .map(({ label }) => label.zhHant);

        expect(names).toHaveLength(1);
        expect({ caption, names }).toEqual({
          caption,
          names: solveCaption(caption, classLevel),
        });
      });
  },
);
