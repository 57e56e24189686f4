import { createClipWithReadings } from '../../clips';

const READINGS = {
  行: 'haang4',
  袋: 'doi2',
  企上: 'kei5 soeng5',
  刀架: 'dou1 gaa2',
};

/** Builds something that is drawn and speaks, from `[zhHant, en, spoken]`. */
function createPicture(id, illustration, [zhHant, en, spoken]) {
  return {
    id,
    illustration,
    label: { zhHant, en },
    audio: createClipWithReadings(spoken, READINGS),
  };
}

/**
 * A hazard has a `danger` picture that becomes `fixedIllustration`, in the
 * 'back' or 'front' `row` of its scene. `safe` is the fixed picture as a
 * distractor, and `remedy` is what fixes it.
 */
function defineHazard({ id, row, danger, advice, safe, remedy }) {
  const fixedIllustration = `hazard_${id}_fixed`;
  return {
    id,
    danger: {
      ...createPicture(id, `hazard_${id}`, danger),
      row,
      fixedIllustration,
    },
    adviceAudio: createClipWithReadings(advice, READINGS),
    safe: safe && {
      ...createPicture(`safe_${id}`, fixedIllustration, safe),
      row,
    },
    remedy:
      remedy &&
      createPicture(remedy[0], `remedy_${remedy[0]}`, remedy.slice(1)),
  };
}

// prettier-ignore
export const HOT_HAZARDS = [
  { id: 'kettle', danger: ['冒着熱氣的水壺', 'A steaming kettle', '出緊煙嘅水煲'], advice: '滾水好熱，唔好掂水煲。' },
  { id: 'stove', danger: ['開着火的爐', 'A lit stove', '開咗火嘅爐'], advice: '爐火好熱，等大人熄火。' },
  { id: 'iron', danger: ['熨斗', 'An iron', '熨斗'], advice: '熨斗好熱，唔可以掂。' },
  { id: 'soup', danger: ['一鍋滾湯', 'A pot of boiling soup', '一煲滾湯'], advice: '滾湯好熱，企開啲。' },
  { id: 'candle', danger: ['點着的蠟燭', 'A lit candle', '有火嘅蠟燭'], advice: '火會燒親手，請大人吹熄佢。' },
  { id: 'tea', danger: ['冒着熱氣的茶', 'A steaming cup of tea', '出緊煙嘅茶'], advice: '杯茶好熱，攤凍先好掂。' },
].map(defineHazard);

// prettier-ignore
export const COOL_WORD_IDS = [
  'ice_cream', 'watermelon', 'banana', 'teddy_bear', 'apple', 'juice', 'rubber_duck', 'grapes', 'ball', 'milk',
];

/** Children playing safely, which are easier to tell from a hazard than its fixed picture. */
export const SAFE_ACTION_WORD_IDS = ['draw', 'sing', 'sit', 'dance'];

// prettier-ignore
export const HOME_HAZARDS = [
  { id: 'window', row: 'back', danger: ['爬上窗邊', 'Climbing to an open window', '企上櫈，爬去窗邊'], advice: '唔好爬窗，窗花要鎖好。', safe: ['窗裝了窗花', 'A window with a grille', '窗裝好咗窗花'], remedy: ['window_grille', '窗花', 'Window grille', '窗花'] },
  { id: 'socket', row: 'back', danger: ['用手指碰插座', 'Poking a socket', '用手指篤電掣'], advice: '插座有電，唔可以掂。', safe: ['插座蓋好了', 'A covered socket', '插座有安全蓋'], remedy: ['socket_cover', '插座安全蓋', 'Socket cover', '插座安全蓋'] },
  { id: 'medicine', row: 'back', danger: ['自己拿藥丸', 'Reaching for pills', '自己攞藥丸'], advice: '藥丸唔係糖，要由大人收好。', safe: ['藥箱鎖好了', 'A locked medicine cabinet', '藥箱鎖好咗'], remedy: ['cabinet', '有鎖的藥箱', 'Medicine cabinet', '有鎖嘅藥箱'] },
  { id: 'spill', row: 'front', danger: ['地上有水', 'Water on the floor', '地下有灘水'], advice: '地下濕會跣親，要抹乾佢。', safe: ['地板乾爽', 'A dry floor', '地下乾淨，慢慢行'], remedy: ['mop', '地拖', 'Mop', '地拖'] },
  { id: 'toys', row: 'front', danger: ['玩具滿地', 'Toys all over the floor', '玩具周地都係'], advice: '玩完要執好，就唔會跌親。', safe: ['玩具收好了', 'Toys in their box', '玩具放喺箱入面'], remedy: ['toy_box', '玩具箱', 'Toy box', '玩具箱'] },
  { id: 'knife', row: 'front', danger: ['桌邊有刀', 'A knife at the table’s edge', '枱邊有把刀'], advice: '刀好利，請大人收好佢。', remedy: ['knife_block', '刀架', 'Knife block', '刀架'] },
].map(defineHazard);

// prettier-ignore
export const STREET_HAZARDS = [
  { id: 'red_light', row: 'back', danger: ['紅燈時過馬路', 'Crossing at the red man', '紅公仔，跑過馬路'], advice: '等到綠公仔，先同大人過馬路。', safe: ['綠燈時和大人過馬路', 'Crossing with a grown-up at the green man', '綠公仔，拖住大人過馬路'], remedy: ['green_man', '等綠燈', 'Wait for the green man', '等綠公仔'] },
  { id: 'ball_chase', row: 'back', danger: ['追球跑出馬路', 'Chasing a ball into the road', '追住個波跑出馬路'], advice: '唔好喺馬路邊玩波。', safe: ['抱着球站好', 'Holding the ball on the pavement', '攬實個波，企喺路邊'], remedy: ['ball_net', '球網袋', 'Ball bag', '裝波嘅網袋'] },
  { id: 'railing', row: 'back', danger: ['爬過欄杆', 'Climbing over the railing', '爬過欄杆'], advice: '唔好爬欄杆，要行天橋或者過路處。', safe: ['站在欄杆後', 'Staying behind the railing', '企喺欄杆後面'], remedy: ['footbridge', '行人天橋', 'Footbridge', '行人天橋'] },
  { id: 'helmet', row: 'front', danger: ['騎單車沒戴頭盔', 'Cycling with no helmet', '踩單車冇戴頭盔'], advice: '踩單車要戴頭盔。', safe: ['騎單車戴頭盔', 'Cycling in a helmet', '踩單車戴住頭盔'], remedy: ['helmet', '頭盔', 'Helmet', '頭盔'] },
  { id: 'phone', row: 'front', danger: ['邊走邊看手機', 'Walking with eyes on a phone', '一路行一路睇手機'], advice: '行路要望前面，收好手機。', safe: ['走路看着前面', 'Looking ahead', '行路望住前面'], remedy: ['phone_bag', '收好手機', 'Put the phone away', '將手機放入袋'] },
  { id: 'manhole', row: 'front', danger: ['路上有洞', 'An open hole', '路上面有個大窿'], advice: '見到地下有窿，要兜路行。', safe: ['避開圍好的洞', 'Keeping clear of a fenced hole', '個窿圍好咗，企開啲'], remedy: ['barrier', '圍欄', 'Barrier', '圍欄'] },
].map(defineHazard);
