import { createCantoneseClip } from '../clips';

/*
 * Each row is the picture, its titles, what Dino calls it, and the visitor that
 * enters the finished scene with its motion: 'rise', 'fall' or 'cross'.
 */
// prettier-ignore
const ROWS = [
  ['story_buns_2', '追巴士', 'Catch the Bus', '追巴士', 'balloon', 'rise'],
  ['story_dim_sum_2', '點心車', 'Dim Sum Trolley', '點心車嚟喇', 'har_gow', 'fall'],
  ['story_red_packet_3', '看舞獅', 'Lion Dance', '睇舞獅', 'red_packet', 'fall'],
  ['story_umbrella_6', '雨後彩虹', 'After the Rain', '落完雨有彩虹', 'butterfly', 'rise'],
  ['story_dragon_boat_5', '龍舟比賽', 'Dragon Boat Race', '龍舟比賽', 'rice_dumpling', 'fall'],
  ['story_moth_5', '山頂纜車', 'Peak Tram', '山頂纜車', 'cloud', 'cross'],
  ['story_ding_ding_2', '電車和水果', 'Tram and Fruit', '電車同生果', 'orange', 'fall'],
  ['story_moon_2', '月下渡輪', 'Moonlight Ferry', '夜晚搭船', 'star', 'fall'],
  ['story_sock_10', '小雞出生', 'The New Chick', '雞仔出世喇', 'heart', 'rise'],
  ['story_pup_6', '乘船出海', 'Out to Sea', '坐船出海', 'cloud', 'cross'],
  ['story_sheep_10', '中秋賞月', 'Full Moon', '中秋節賞月', 'lantern', 'rise'],
  ['story_first_day_7', '放學了', 'Home Time', '放學喇', 'balloon', 'rise'],
  ['story_buns_10', '西貢野餐', 'Sai Kung Picnic', '去西貢野餐', 'butterfly', 'rise'],
  ['story_typhoon_5', '小帳篷', 'Our Little Tent', '屋企嘅小帳篷', 'heart', 'rise'],
];

export const JIGSAW_PICTURES = ROWS.map(
  ([illustration, zhHant, en, spokenTitle, visitorIllustration, motion]) => ({
    id: illustration,
    illustration,
    title: { zhHant, en },
    titleAudio: createCantoneseClip(spokenTitle),
    visitorIllustration,
    motion,
  }),
);
