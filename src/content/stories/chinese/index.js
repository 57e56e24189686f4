import { ROUTES } from '../../../config/routeNames';
import { createCantoneseClip } from '../../clips';
import { CHINESE_STORIES } from './stories';

export const STORY_HOUSE = {
  id: 'read-chinese-stories',
  title: { zhHant: '故事屋', en: 'Story House' },
  titleAudio: createCantoneseClip('故事屋'),
  greetingAudio: createCantoneseClip('歡迎嚟到故事屋！你想聽邊個故事呀？'),
  completionAudio: createCantoneseClip('故事講完喇！想唔想再聽多次呀？'),
  illustration: 'tile_read_chinese_stories',
  routeName: ROUTES.storyHouse,
  items: CHINESE_STORIES,
};

export const CHINESE_STORY_GAMES = [STORY_HOUSE];
