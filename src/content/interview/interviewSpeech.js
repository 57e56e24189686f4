import { createCantoneseClip } from '../clips';

const CHAT_READING = { 偈: 'gai2' };

export const INTERVIEW_SPEECH = {
  welcome: createCantoneseClip(
    '呢度係面試班。揀一樣，同老師傾吓偈啦！',
    CHAT_READING,
  ),
  englishLeadIn: createCantoneseClip('請你用英文答。'),
  categoryEnd: createCantoneseClip('全部都答晒喇！多謝你同我傾偈！'),
  chooseFormat: createCantoneseClip('請爸爸媽媽揀一種面試，再陪你一齊玩吖。'),
  greeting: createCantoneseClip(
    '小朋友你好！我係陳老師。請坐，唔使緊張，我哋傾吓偈啦。',
    CHAT_READING,
  ),
  farewell: createCantoneseClip('今日傾到呢度。好開心識到你，再見！'),
};
