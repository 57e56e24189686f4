import { createCantoneseClip } from '../../clips';

/** A cabin of the wheel. While it is on top, the scene shows `skyIllustration`. */
function definePeriod([id, zhHant, en, spoken, sky, illustration]) {
  return {
    id,
    label: { zhHant, en },
    audio: createCantoneseClip(spoken),
    skyIllustration: `wheel_sky_${sky}`,
    illustration,
  };
}

export const DAY_AND_NIGHT = [
  ['day', '白天', 'Day', '日頭', 'day', 'period_day'],
  ['night', '黑夜', 'Night', '夜晚', 'night', 'period_night'],
].map(definePeriod);

export const PARTS_OF_DAY = [
  ['morning', '早上', 'Morning', '朝早', 'morning', 'period_morning'],
  ['afternoon', '下午', 'Afternoon', '下晝', 'day', 'period_day'],
  ['evening', '晚上', 'Evening', '夜晚', 'night', 'period_night'],
].map(definePeriod);

export const SEASONS = [
  ['spring', '春天', 'Spring', '春天', 'spring', 'spring'],
  ['summer', '夏天', 'Summer', '夏天', 'summer', 'summer'],
  ['autumn', '秋天', 'Autumn', '秋天', 'autumn', 'autumn'],
  ['winter', '冬天', 'Winter', '冬天', 'winter', 'winter'],
].map(definePeriod);

/** Sunday first, as on a Hong Kong calendar. A cabin shows the day's last character. */
export const WEEKDAYS = [
  ['日', 'Sunday', 'summer'],
  ['一', 'Monday', 'morning'],
  ['二', 'Tuesday', 'day'],
  ['三', 'Wednesday', 'spring'],
  ['四', 'Thursday', 'morning'],
  ['五', 'Friday', 'day'],
  ['六', 'Saturday', 'spring'],
].map(([chinese, en, sky]) => ({
  ...definePeriod([
    en.toLowerCase(),
    `星期${chinese}`,
    en,
    `星期${chinese}`,
    sky,
  ]),
  chinese,
}));

/** In calendar order. */
// prettier-ignore
export const FESTIVALS = [
  ['new-year', '農曆新年', 'Lunar New Year', '農曆新年', 'morning', 'lion_dance'],
  ['easter', '復活節', 'Easter', '復活節', 'spring', 'easter_egg'],
  ['dragon-boat', '端午節', 'Dragon Boat Festival', '端午節', 'summer', 'dragon_boat'],
  ['mid-autumn', '中秋節', 'Mid-Autumn Festival', '中秋節', 'night', 'mooncake'],
  ['winter-solstice', '冬至', 'Winter Solstice', '冬至', 'winter', 'tong_yuen'],
  ['christmas', '聖誕節', 'Christmas', '聖誕節', 'night', 'christmas_tree'],
].map(definePeriod);
