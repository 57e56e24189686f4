import { HANDWRITING_GAMES } from './characters';
import { CHINESE_GAMES } from './chineseGames';
import { createCantoneseClip } from './clips';
import { ENGLISH_GAMES } from './englishGames';
import { FLASHCARD_GAMES } from './flashcards';
import { LETTER_GAMES } from './letters';
import { ACTION_TOYS } from './playZone/actionToys';
import { ART_TOYS } from './playZone/artToys';
import { CHINESE_STORY_GAMES } from './stories/chinese';

export const CHAPTER_2_SECTIONS = [
  {
    id: 'chinese',
    title: { zhHant: '中文', en: 'Chinese' },
    titleAudio: createCantoneseClip('學中文'),
    illustration: 'lantern',
    games: [
      ...CHINESE_GAMES,
      ...FLASHCARD_GAMES,
      ...HANDWRITING_GAMES,
      ...CHINESE_STORY_GAMES,
    ],
  },
  {
    id: 'english',
    title: { zhHant: '英文', en: 'English' },
    titleAudio: createCantoneseClip('學英文'),
    illustration: 'book',
    games: [...ENGLISH_GAMES, ...LETTER_GAMES],
  },
  {
    id: 'play',
    title: { zhHant: '遊戲區', en: 'Play zone' },
    titleAudio: createCantoneseClip('遊戲區'),
    illustration: 'balloon',
    games: [...ART_TOYS, ...ACTION_TOYS],
  },
];
