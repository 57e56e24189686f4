export {
  findEnglishWord,
  getEnglishWords,
  GRAPHEME_CLIPS,
} from './englishWords';
export { getSound, SOUNDS } from './soundInventory';
