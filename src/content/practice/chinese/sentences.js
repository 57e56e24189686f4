import { definePrompt, splitIds } from '../cardQuestions';
import { createOrderQuestion } from '../orderQuestions';
import { createReadingClip, getJyutping } from './taughtText';

// Who, the action, and its object, in the order that the prompt asks for.
// prettier-ignore
const SENTENCES = [
  '我 吃 蘋果', '弟弟 喝 牛奶', '媽媽 看 書', '爸爸 坐 巴士', '妹妹 唱 歌', '哥哥 踢 皮球', '姐姐 寫 字', '婆婆 買 蛋糕', '公公 看 月亮', '牛 吃 草',
  '我 洗 手', '貓 吃 魚', '老師 開 門', '弟弟 坐 火車', '媽媽 買 花', '哥哥 放 風箏', '姐姐 喝 水', '我 愛 吃 西瓜', '妹妹 愛 看 書', '爸爸 想 喝 果汁',
].map(splitIds);

export function createSentenceOrderQuestions() {
  return SENTENCES.map(words => {
    const sentence = words.join('');
    return createOrderQuestion({
      ...definePrompt(
        '由「誰」開始，把字卡排成句子。',
        'Make a sentence. Start with who does it.',
        '邊個，做咩嘢呢？撳吓字卡聽吓，再順住排成句子。',
      ),
      choices: words.map(text => ({
        id: text,
        chinese: text,
        jyutping: getJyutping(text),
        label: { zhHant: text, en: text },
        audio: createReadingClip(text),
      })),
      successAudio: createReadingClip(sentence),
    });
  });
}
