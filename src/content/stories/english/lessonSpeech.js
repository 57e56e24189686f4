import { createCantoneseClip } from '../../clips';

export const LESSON_SPEECH = {
  blend: createCantoneseClip('拉住小恐龍滑過去，將啲音連埋一齊讀。'),
  finished: createCantoneseClip('你學識咗一個新嘅音喇！撳吓啲圖，再聽多次啦。'),
};
