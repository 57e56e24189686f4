import { createCantoneseClip } from '../clips';

export const TRACING_SPEECH = {
  chooseSet: createCantoneseClip('想寫啲咩呀？揀一組啦！'),
  chooseGlyph: createCantoneseClip('想寫邊個呀？'),
  watch: createCantoneseClip('睇吓點樣寫。'),
  trace: createCantoneseClip('到你喇！由綠色圓點開始寫。'),
  traceAgain: createCantoneseClip('好叻呀！自己再寫一次吖。'),
  assist: createCantoneseClip('慢慢睇，我同你一齊寫。'),
  nothingToWrite: createCantoneseClip('呢啲字未有得寫住，玩吓第二樣啦。'),
  setComplete: createCantoneseClip('全部都寫完喇！你真係叻！'),
};

const FOLLOW_GUIDE = createCantoneseClip('跟住黃色嗰一筆寫吖。');

/** What Dino says after a miss, by the reason that matchStroke gives. */
export const MISS_SPEECH = {
  wrongDirection: createCantoneseClip('由綠色圓點開始寫吖。'),
  wrongOrder: createCantoneseClip('寫咗呢一筆先。'),
  tooShort: createCantoneseClip('一筆寫到尾吖。'),
  tooLong: FOLLOW_GUIDE,
  wrongShape: FOLLOW_GUIDE,
  wrongPosition: FOLLOW_GUIDE,
};
