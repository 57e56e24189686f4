/* Tables for createRiddles, in which the first card of each task is the answer. */

// prettier-ignore
export const BODY_RIDDLES = [
  ['它用在身體哪裏？', 'Where on the body is it used?', '呢樣嘢係用喺身體邊度㗎？', 'glasses: eye foot hand', 'gloves: hand ear mouth', 'socks: foot nose eye', 'scarf: neck knee foot', 'toothbrush: teeth ear foot', 'comb: hair foot knee'],
  ['我們用甚麼聽聲音？', 'What do we hear with?', '我哋用咩嚟聽聲音呀？', 'ear eye hand'],
  ['我們用甚麼看東西？', 'What do we see with?', '我哋用咩嚟睇嘢呀？', 'eye mouth foot'],
  ['我們用甚麼聞花香？', 'What do we smell with?', '我哋用咩嚟聞花香呀？', 'nose ear hand'],
  ['我們用甚麼嘗味道？', 'What do we taste with?', '我哋用咩嚟試味道呀？', 'tongue knee ear'],
];

// prettier-ignore
export const ANIMAL_RIDDLES = [
  ['牠愛吃甚麼？', 'What does it like to eat?', '呢隻動物鍾意食咩呀？', 'rabbit: carrot fish cake', 'monkey: banana stone sweet', 'cat: fish leaf lemon', 'cow: grass fish egg', 'caterpillar: leaf ice_cream fish', 'penguin: fish grass banana'],
  ['哪一隻會飛？', 'Which one can fly?', '邊隻動物識飛呀？', 'bird dog turtle', 'butterfly pig snail', 'bee frog cat', 'owl rabbit horse'],
  ['哪一隻住在海裏？', 'Which one lives in the sea?', '邊隻動物住喺海入面呀？', 'dolphin cow monkey', 'whale lion hen', 'octopus rabbit giraffe'],
  ['哪一隻身上有條紋？', 'Which one has stripes?', '邊隻動物身上有間條呀？', 'zebra pig elephant', 'tiger sheep bear'],
  ['誰的鼻子最長？', 'Who has the longest nose?', '邊隻動物個鼻最長呀？', 'elephant cat panda'],
  ['誰的頸最長？', 'Who has the longest neck?', '邊隻動物條頸最長呀？', 'giraffe bear frog'],
  ['誰有硬硬的殼？', 'Who has a hard shell?', '邊隻動物有個硬殼呀？', 'turtle mouse duck', 'snail chick dog'],
  ['誰沒有腳？', 'Who has no legs?', '邊隻動物冇腳㗎？', 'snake crab ant'],
];

// prettier-ignore
export const FOOD_RIDDLES = [
  ['哪一樣是水果？', 'Which one is a fruit?', '邊樣係生果呀？', 'mango bread egg', 'grapes rice cheese', 'watermelon biscuit broccoli', 'pineapple potato cake'],
  ['哪一樣是蔬菜？', 'Which one is a vegetable?', '邊樣係蔬菜呀？', 'choi_sum sweet banana', 'broccoli ice_cream apple', 'carrot egg_tart grapes'],
  ['哪一樣是飲品？', 'Which one is a drink?', '邊樣係飲品呀？', 'milk sandwich sweetcorn', 'juice biscuit potato'],
  ['哪一樣是茶樓點心？', 'Which one is dim sum?', '邊樣係茶樓嘅點心呀？', 'har_gow ice_cream cheese', 'siu_mai sandwich pear', 'char_siu_bao sweet carrot'],
  ['它是從哪裏來的？', 'Where does it come from?', '呢樣食物係由邊度嚟㗎？', 'milk: cow hen fish', 'egg: hen pig sheep', 'apple: tree sea cow', 'rice: field sea hen', 'cheese: milk juice water'],
  ['哪一樣最酸？', 'Which one tastes sour?', '邊樣嘢食落最酸呀？', 'lemon banana bread'],
  ['哪一樣冰冰的，會融化？', 'Which one is cold and melts?', '邊樣嘢凍冰冰，仲會溶㗎？', 'ice_cream biscuit rice'],
  ['哪一樣長在泥土裏？', 'Which one grows under the ground?', '邊樣嘢係生喺泥入面㗎？', 'potato cherry grapes', 'carrot apple banana'],
];

// prettier-ignore
export const FAMILY_RIDDLES = [
  ['爸爸的爸爸是誰？', 'Who is your dad’s dad?', '爸爸嘅爸爸，係邊個呀？', 'paternal_grandfather uncle elder_brother'],
  ['爸爸的媽媽是誰？', 'Who is your dad’s mum?', '爸爸嘅媽媽，係邊個呀？', 'paternal_grandmother aunt elder_sister'],
  ['媽媽的爸爸是誰？', 'Who is your mum’s dad?', '媽媽嘅爸爸，係邊個呀？', 'grandfather uncle younger_brother'],
  ['媽媽的媽媽是誰？', 'Who is your mum’s mum?', '媽媽嘅媽媽，係邊個呀？', 'grandmother aunt younger_sister'],
  ['爸爸的弟弟是誰？', 'Who is your dad’s younger brother?', '爸爸嘅細佬，你叫佢做咩呀？', 'uncle grandfather elder_brother'],
  ['媽媽的妹妹是誰？', 'Who is your mum’s younger sister?', '媽媽嘅妹妹，你叫佢做咩呀？', 'aunt grandmother elder_sister'],
  ['誰的年紀最小？', 'Who is the youngest?', '邊個年紀最細呀？', 'baby father grandmother'],
  ['誰的年紀最大？', 'Who is the oldest?', '邊個年紀最大呀？', 'grandfather mother baby'],
];

// prettier-ignore
export const HYGIENE_RIDDLES = [
  ['用甚麼把它弄乾淨？', 'What do we clean it with?', '我哋用咩嚟整乾淨呢度呀？', 'hand: soap crayon comb', 'teeth: toothbrush broom spoon', 'hair: shampoo_bottle glue juice', 'face: towel broom scissors'],
  ['哪一樣吃多了會蛀牙？', 'Which one is bad for teeth if we eat a lot?', '邊樣嘢食得多會蛀牙呀？', 'sweet broccoli egg', 'ice_cream choi_sum fish', 'cake carrot tomato'],
  ['吃飯前要先做甚麼？', 'What do we do before eating?', '食飯之前，要先做咩呀？', 'wash_hands sleep kick'],
  ['睡覺前要先做甚麼？', 'What do we do before bed?', '瞓覺之前，要先做咩呀？', 'brush_teeth run kick'],
  ['口渴時喝甚麼最健康？', 'What is the healthiest drink?', '口渴嘅時候，飲咩最健康呀？', 'water drink_can juice'],
  ['哪一樣不應和別人共用？', 'Which one should we not share?', '邊樣嘢唔應該同人一齊用呀？', 'toothbrush blocks book', 'towel slide crayon'],
];

// prettier-ignore
export const TRANSPORT_RIDDLES = [
  ['哪一種在天上飛？', 'Which one flies?', '邊種交通工具喺天上飛㗎？', 'aeroplane bus ferry', 'helicopter taxi ship', 'rocket train lorry'],
  ['哪一種在水上航行？', 'Which one travels on water?', '邊種交通工具喺水上面行㗎？', 'ferry tram minibus', 'ship aeroplane car', 'sailing_boat bicycle train', 'dragon_boat bus helicopter'],
  ['哪一種在路軌上行走？', 'Which one runs on rails?', '邊種交通工具喺路軌上面行㗎？', 'tram taxi ferry', 'mtr_train minibus helicopter', 'train lorry ship', 'peak_tram car aeroplane'],
  ['哪一種只有兩個輪子？', 'Which one has just two wheels?', '邊架車得兩個轆呀？', 'bicycle bus taxi', 'motorbike lorry minibus'],
  ['哪一種車送病人去醫院？', 'Which one takes people to hospital?', '邊架車送病人去醫院㗎？', 'ambulance lorry tram'],
  ['哪一種車去救火？', 'Which one goes to a fire?', '邊架車係去救火㗎？', 'fire_engine taxi bus'],
  ['警察巡邏時坐哪一種車？', 'Which one do the police patrol in?', '警察巡邏會坐邊架車呀？', 'police_car minibus train'],
  ['哪一種車有兩層？', 'Which one has two decks?', '邊架車有兩層㗎？', 'bus car motorbike', 'tram taxi bicycle'],
  ['哪一種車用來運貨？', 'Which one carries goods?', '邊架車係專門用嚟運貨㗎？', 'lorry taxi ambulance'],
  ['哪一種吊在半空？', 'Which one hangs from a cable?', '邊種交通工具係吊喺半空㗎？', 'cable_car ferry bus'],
  ['哪一種車沿着斜軌上山頂？', 'Which one climbs steep rails to the Peak?', '邊架車沿住好斜嘅路軌上山頂㗎？', 'peak_tram ferry motorbike'],
];

// prettier-ignore
export const WORKER_RIDDLES = [
  ['這個人工作時用甚麼？', 'What does this person use at work?', '佢返工嘅時候，會用咩呀？',
    'doctor: stethoscope wok broom', 'firefighter: fire_hose hairdryer hoe', 'chef: wok hammer syringe', 'postman: letter_bag stethoscope wok', 'driver: steering_wheel hoe hairdryer',
    'farmer: hoe syringe whistle', 'builder: hammer wok dental_mirror', 'cleaner: broom stethoscope steering_wheel', 'hairdresser: hairdryer fire_hose hoe', 'teacher: blackboard wok syringe'],
  ['誰工作時會用它？', 'Who uses this at work?', '邊個返工嘅時候，會用呢樣嘢呀？', 'syringe: nurse chef postman', 'dental_mirror: dentist farmer driver', 'whistle: police_officer hairdresser chef', 'envelope: postman builder firefighter'],
  ['生病了，應該找誰？', 'Who helps when we are ill?', '病咗唔舒服，應該搵邊個呀？', 'doctor postman builder'],
  ['牙痛，應該找誰？', 'Who helps with toothache?', '牙痛，應該搵邊個呀？', 'dentist hairdresser chef'],
  ['迷路了，應該找誰幫忙？', 'Whose job is it to help when we are lost?', '蕩失路，最好搵邊個幫手呀？', 'police_officer farmer chef'],
  ['誰負責救火？', 'Who puts out fires?', '邊個負責救火呀？', 'firefighter teacher driver'],
  ['誰種菜給我們吃？', 'Who grows our vegetables?', '邊個種菜俾我哋食呀？', 'farmer nurse postman'],
  ['誰建造房子？', 'Who builds our homes?', '邊個負責起樓呀？', 'builder dentist cleaner'],
];

// prettier-ignore
export const WEATHER_RIDDLES = [
  ['這種天氣要用甚麼？', 'What do we need in this weather?', '呢種天氣，要用咩呀？',
    'rain: umbrella sunglasses kite', 'rain: wellies sunglasses woolly_hat', 'rain: raincoat swimsuit pyjamas', 'sunny_day: sunglasses raincoat gloves', 'sunny_day: sun_hat wellies scarf',
    'cold: scarf swimsuit sandals', 'cold: jumper shorts electric_fan', 'hot: electric_fan gloves coat', 'hot: shorts woolly_hat jumper'],
  ['這個季節之後是甚麼季節？', 'Which season comes after this one?', '過咗呢個季節，就到邊個季節呀？', 'spring: summer autumn winter', 'summer: autumn winter spring', 'autumn: winter spring summer', 'winter: spring summer autumn'],
  ['哪個季節最熱？', 'Which season is the hottest?', '邊個季節最熱呀？', 'summer winter spring'],
  ['哪個季節最冷？', 'Which season is the coldest?', '邊個季節最凍呀？', 'winter summer autumn'],
  ['哪個季節樹葉變黃？', 'In which season do leaves turn yellow?', '邊個季節啲樹葉會變黃呀？', 'autumn spring summer'],
  ['雨後出太陽，可能看見甚麼？', 'What may we see when the sun follows rain?', '落完雨出太陽，可能會見到咩呀？', 'rainbow moon snow'],
  ['打雷前會看見甚麼？', 'What do we see before thunder?', '行雷之前，會見到咩呀？', 'lightning rainbow star'],
  ['放風箏需要甚麼？', 'What do we need to fly a kite?', '放風箏要有咩先得呀？', 'wind rain fog'],
  ['雨是從哪裏落下來的？', 'Where does rain fall from?', '啲雨係由邊度落落嚟㗎？', 'cloud sun moon'],
];

// prettier-ignore
export const FESTIVAL_RIDDLES = [
  ['哪一樣和農曆新年有關？', 'Which one goes with Lunar New Year?', '邊樣嘢同農曆新年有關呀？', 'red_packet mooncake easter_egg', 'new_year_cake rice_dumpling christmas_tree', 'lion_dance dragon_boat easter_egg'],
  ['哪一樣和端午節有關？', 'Which one goes with Tuen Ng, in early summer?', '邊樣嘢同端午節有關呀？', 'rice_dumpling mooncake new_year_cake', 'dragon_boat christmas_tree lantern'],
  ['哪一樣和中秋節有關？', 'Which one goes with the Mid-Autumn Festival?', '邊樣嘢同中秋節有關呀？', 'mooncake rice_dumpling easter_egg', 'lantern dragon_boat christmas_tree', 'moon rainbow snow'],
  ['哪一樣和聖誕節有關？', 'Which one goes with Christmas?', '邊樣嘢同聖誕節有關呀？', 'christmas_tree lantern dragon_boat', 'gift rice_dumpling mooncake'],
  ['哪一樣和復活節有關？', 'Which one goes with Easter?', '邊樣嘢同復活節有關呀？', 'easter_egg red_packet tong_yuen', 'rabbit tiger crab'],
  ['冬至一家人會吃甚麼？', 'What do families eat at the Winter Solstice?', '冬至嗰日，一家人會食咩呀？', 'tong_yuen mooncake easter_egg'],
  ['國慶晚上，在維港可以看到甚麼？', 'What lights up the harbour on National Day?', '國慶嗰晚，維港有咩睇呀？', 'fireworks christmas_tree easter_egg'],
  ['重陽節登高，會去哪裏？', 'Where do people go at Chung Yeung?', '重陽節登高，即係去邊度呀？', 'mountain beach school'],
  ['清明節掃墓，會帶甚麼？', 'What do we take to a grave at Ching Ming?', '清明節去掃墓，會帶咩呀？', 'flower christmas_tree easter_egg'],
  ['哪一樣和它屬於同一個節日？', 'Which one belongs to the same festival?', '邊樣嘢同佢係同一個節日㗎？', 'dragon_boat: rice_dumpling tong_yuen easter_egg', 'mooncake: lantern red_packet christmas_tree', 'red_packet: new_year_cake mooncake rice_dumpling', 'christmas_tree: gift dragon_boat mooncake'],
];
