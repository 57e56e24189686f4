import { createCantoneseClip } from '../clips';
import { getWord } from '../vocabulary';
import { STICKER_IDS_BY_SCENE } from './stickerIds';

/** Returns the sticker of the word `id`. Its `audio` names it in Cantonese, then in English. */
export function getSticker(id) {
  const { label, illustration, spokenAudio, englishAudio } = getWord(id);
  return {
    id,
    label,
    illustration: `sticker_${id}`,
    borderlessIllustration: illustration,
    audio: [spokenAudio, englishAudio],
  };
}

export const STICKER_SCENES = [
  ['harbour', '維多利亞港', 'Victoria Harbour'],
  ['teahouse', '茶樓', 'Teahouse', { 樓: 'lau4' }],
  ['street', '電車路', 'Tram Street'],
  ['sea', '大澳', 'Tai O'],
  ['hills', '獅子山', 'Lion Rock'],
  ['market', '街市', 'Wet Market'],
  ['beach', '淺水灣', 'Repulse Bay', { 灣: 'waan1' }],
  ['festival', '中秋節', 'Mid-Autumn'],
].map(([id, zhHant, en, readings]) => ({
  id,
  title: { zhHant, en },
  titleAudio: createCantoneseClip(zhHant, readings),
  illustration: `sticker_scene_${id}`,
  stickers: STICKER_IDS_BY_SCENE[id].map(getSticker),
}));

export const STICKER_SPEECH = {
  earned: createCantoneseClip('送張貼紙俾你！'),
  album: createCantoneseClip('呢本係你嘅貼紙簿。揀一幅圖畫啦！'),
  howToEarn: createCantoneseClip('玩完一關，就有一張貼紙㗎喇！'),
  howToPlace: createCantoneseClip('將貼紙拉上去，鍾意貼邊度都得！'),
  sceneFull: createCantoneseClip('呢幅圖畫貼滿咗喇。攞返一張落嚟先啦。'),
};
