/* A row is the period's id, the clue's picture, its caption in both languages, and what Dino says. */
const defineClues = rows =>
  rows.map(([periodId, illustration, zhHant, en, spoken]) => ({
    periodId,
    illustration,
    prompt: { zhHant, en },
    spoken,
  }));

/** By stage: what is in the sky, what we do, and what can be inferred. */
// prettier-ignore
export const DAY_AND_NIGHT_CLUES = [
  [
    ['day', 'sun', '太陽出來了。', 'The sun is out.', '太陽出咗嚟喇。'],
    ['day', 'cloud', '藍藍的天，白白的雲。', 'White clouds in a blue sky.', '藍色嘅天，有白雲。'],
    ['day', 'rainbow', '天上有一道彩虹。', 'There is a rainbow.', '天上面有條彩虹。'],
    ['day', 'sunny_day', '外面很光亮。', 'It is bright outside.', '出面好光，好好天。'],
    ['night', 'moon', '月亮出來了。', 'The moon is out.', '月光出咗嚟喇。'],
    ['night', 'star', '星星一閃一閃。', 'The stars are twinkling.', '星星一閃一閃。'],
    ['night', 'fireworks', '黑黑的天上有煙花。', 'Fireworks light the dark sky.', '個天好黑，有煙花睇。'],
    ['night', 'lamp', '天黑了，要開燈。', 'It is dark, so the lamp is on.', '天黑喇，要開燈。'],
  ],
  [
    ['day', 'schoolbag', '背起書包上學去。', 'We go to school.', '孭書包返學。'],
    ['day', 'kite', '到草地放風箏。', 'We fly a kite.', '去草地放風箏。'],
    ['day', 'beach', '到沙灘曬太陽。', 'We play on the sunny beach.', '去沙灘曬太陽。'],
    ['day', 'sun_hat', '戴上太陽帽出門。', 'We go out in a sun hat.', '戴太陽帽出街。'],
    ['night', 'sleep', '全家人都睡着了。', 'The whole family is asleep.', '全家人都瞓着咗喇。'],
    ['night', 'pyjamas', '換上睡衣，準備睡覺。', 'We put on pyjamas for bed.', '換睡衣，準備瞓覺。'],
    ['night', 'read', '聽睡前故事。', 'We hear a bedtime story.', '聽完故仔就瞓覺。'],
    ['night', 'rice', '吃完晚飯了。', 'We have finished dinner.', '食完晚飯喇。'],
  ],
  [
    ['day', 'bee', '蜜蜂忙着採花蜜。', 'The bees are busy.', '蜜蜂出嚟採花蜜。'],
    ['day', 'butterfly', '蝴蝶在花間飛舞。', 'Butterflies visit the flowers.', '蝴蝶喺花園飛嚟飛去。'],
    ['day', 'sunglasses', '要戴太陽眼鏡。', 'We need sunglasses.', '出街要戴太陽眼鏡。'],
    ['day', 'teacher', '老師教我們唱歌。', 'Our teacher sings with us.', '老師喺課室教我哋唱歌。'],
    ['night', 'owl', '貓頭鷹起牀了。', 'The owl wakes up.', '貓頭鷹起身搵嘢食。'],
    ['night', 'torch', '走路要用電筒照着。', 'We need a torch outside.', '出面要用電筒先睇到路。'],
    ['night', 'lantern', '提着燈籠看月亮。', 'We carry glowing lanterns.', '玩燈籠，睇月光。'],
    ['night', 'bed', '跟爸爸媽媽説晚安。', 'We say “Sleep tight”.', '同爸爸媽媽講早唞。'],
  ],
].map(defineClues);

/** By stage: meals and greetings, routines, and the order of events. */
// prettier-ignore
export const PART_OF_DAY_CLUES = [
  [
    ['morning', 'sandwich', '吃早餐。', 'We have breakfast.', '食早餐。'],
    ['morning', 'teacher', '跟老師説早安。', 'We greet the teacher first thing.', '同老師講早晨。'],
    ['morning', 'sun', '太陽剛剛升起。', 'The sun has just come up.', '太陽啱啱升起。'],
    ['afternoon', 'egg_tart', '吃下午茶。', 'We have tea after lunch.', '食下午茶。'],
    ['afternoon', 'bed', '睡午覺。', 'We nap after lunch.', '瞓晏覺。'],
    ['evening', 'rice', '吃晚飯。', 'We have dinner.', '食晚飯。'],
    ['evening', 'moon', '月亮高高掛。', 'The moon shines in the dark.', '天黑咗，月光好光。'],
    ['evening', 'sleep', '説晚安，去睡覺。', 'We go to bed.', '講早唞，去瞓覺。'],
  ],
  [
    ['morning', 'brush_teeth', '起牀後刷牙洗臉。', 'We get up and brush our teeth.', '啱啱起身，刷牙洗面。'],
    ['morning', 'rooster', '天亮了，公雞啼叫。', 'The cockerel crows at dawn.', '天光喇，公雞啼。'],
    ['morning', 'schoolbag', '吃完早餐去上學。', 'We leave for school after breakfast.', '食完早餐，出門返學。'],
    ['afternoon', 'slide', '吃完午飯去公園。', 'We go to the park after lunch.', '食完晏，去公園玩。'],
    ['afternoon', 'blocks', '午睡醒來砌積木。', 'We build after our nap.', '瞓醒晏覺，砌積木。'],
    ['afternoon', 'swim', '午飯後去學游泳。', 'We have a swimming lesson after lunch.', '食完晏休息吓，去學游水。'],
    ['evening', 'pyjamas', '洗完澡，換睡衣。', 'We have a bath and put on pyjamas.', '沖完涼，換睡衣。'],
    ['evening', 'star', '抬頭數星星。', 'We count the stars.', '抬高頭數星星。'],
  ],
  [
    ['morning', 'clock', '新的一天開始了。', 'The day is beginning.', '新嘅一日啱啱開始。'],
    ['morning', 'draw', '早餐之後，午飯之前。', 'After breakfast, before lunch.', '食咗早餐，仲未食晏。'],
    ['morning', 'bird', '黑夜剛剛過去。', 'The night has just ended.', '黑夜啱啱過去，雀仔起身唱歌。'],
    ['afternoon', 'kick', '午飯之後，天黑之前。', 'After lunch, before dark.', '食咗晏，仲未天黑。'],
    ['afternoon', 'bicycle', '早上過了，晚上還沒到。', 'Morning is over, but it is not yet evening.', '朝早過咗，夜晚又未到。'],
    ['afternoon', 'kite', '太陽快要下山。', 'The sun will soon go down.', '再玩多陣，太陽就落山喇。'],
    ['evening', 'read', '晚飯之後，睡覺之前。', 'After dinner, before bed.', '食咗晚飯，仲未瞓覺。'],
    ['evening', 'lamp', '太陽已經下山。', 'The sun has gone down.', '太陽落咗山，周圍都着晒燈。'],
  ],
].map(defineClues);

// prettier-ignore
export const SEASON_CLUES = defineClues([
  ['spring', 'sprout', '天氣回暖，種子發芽。', 'It turns mild and seeds sprout.', '天氣開始暖，種子發芽。'],
  ['spring', 'fog', '潮濕有霧，百花盛開。', 'It is damp and foggy, and flowers open.', '又潮濕又大霧，周圍都開花。'],
  ['summer', 'swim', '天氣很熱，去游泳。', 'It is hot, so we swim.', '天氣好熱，去游水。'],
  ['summer', 'watermelon', '放暑假，吃西瓜。', 'We eat watermelon in the long holiday.', '放暑假，食西瓜。'],
  ['autumn', 'kite', '天氣轉涼，樹葉變黃。', 'It turns cool and the leaves go yellow.', '天氣開始涼，樹葉變黃。'],
  ['autumn', 'mooncake', '吃月餅，賞明月。', 'We eat mooncakes under the full moon.', '食月餅，賞月。'],
  ['winter', 'scarf', '天氣很冷，要戴圍巾。', 'It is cold, so we wear a scarf.', '天氣好凍，要戴頸巾。'],
  ['winter', 'christmas_tree', '聖誕節到了。', 'It is Christmas.', '聖誕節到喇。'],
]);

// prettier-ignore
export const FESTIVAL_CLUES = defineClues([
  ['new-year', 'red_packet', '拜年，收利是。', 'We visit family and get red packets.', '去拜年，收利是。'],
  ['new-year', 'new_year_cake', '吃年糕，貼揮春。', 'We eat sticky cake and hang red banners.', '食年糕，貼揮春。'],
  ['new-year', 'flower', '逛花市，買桃花。', 'We buy peach blossom at the flower market.', '去花市，買桃花。'],
  ['easter', 'rabbit', '小兔把彩蛋藏起來。', 'A bunny hides painted eggs.', '兔仔收埋啲彩蛋俾我哋搵。'],
  ['dragon-boat', 'rice_dumpling', '包粽子，吃粽子。', 'We wrap and eat rice dumplings.', '包粽，食粽。'],
  ['dragon-boat', 'drum', '打着鼓，划船比賽。', 'Boats race to the beat of a drum.', '一路打鼓，一路扒船比賽。'],
  ['mid-autumn', 'lantern', '提着燈籠賞月。', 'We carry lanterns and look at the moon.', '攞住燈籠去賞月。'],
  ['mid-autumn', 'moon', '聽嫦娥奔月的故事。', 'We hear how Chang’e flew to the moon.', '聽嫦娥奔月嘅故仔。'],
  ['winter-solstice', 'family', '黑夜最長，一家吃團圓飯。', 'Families dine together on the longest night.', '一年入面夜晚最長嗰日，一家人做冬。'],
  ['christmas', 'gift', '白鬍子老人來送禮物。', 'A man with a white beard brings presents.', '白鬍鬚嘅老人家，坐鹿車嚟派禮物。'],
]);
