/*
 * A clue is [answer word id, spoken Cantonese, written Chinese, English, options].
 * Options: `hiddenId`, the word behind the mist if it is not the answer;
 * `excludedIds`, words that the clue could also describe; `readings`.
 */

// prettier-ignore
export const ANIMAL_CLUES = [
  [
    ['cat', '邊個喵喵叫呀？', '誰在喵喵叫？', 'Who says miaow?', { readings: { 喵喵: 'meu1 meu1' } }],
    ['dog', '邊個汪汪叫呀？', '誰在汪汪叫？', 'Who says woof?', { readings: { 汪汪: 'wou1 wou1' } }],
    ['sheep', '邊個咩咩叫呀？', '誰在咩咩叫？', 'Who says baa?'],
    ['cow', '邊個哞哞叫呀？', '誰在哞哞叫？', 'Who says moo?', { readings: { 哞哞: 'mu1 mu1' } }],
    ['duck', '邊個呷呷叫呀？', '誰在呷呷叫？', 'Who says quack?', { readings: { 呷呷: 'gaap3 gaap3' }, excludedIds: ['frog'] }],
    ['frog', '邊個呱呱叫呀？', '誰在呱呱叫？', 'Who says ribbit?', { excludedIds: ['duck'] }],
    ['bee', '邊個嗡嗡叫呀？', '誰在嗡嗡叫？', 'Who says buzz?', { readings: { 嗡嗡: 'wung1 wung1' } }],
    ['chick', '邊個吱吱叫呀？', '誰在吱吱叫？', 'Who says cheep?'],
  ],
  [
    ['rooster', '朝早喔喔叫嘅係邊個呀？', '誰在早上喔喔叫？', 'Who crows in the morning?', { readings: { 喔喔: 'o1 o1', 朝: 'ziu1' } }],
    ['owl', '夜晚咕咕叫嘅係邊個呀？', '誰在晚上咕咕叫？', 'Who hoots at night?', { excludedIds: ['bird', 'rooster'] }],
    ['snake', '長長嘅，嘶嘶叫，係邊個呀？', '誰身體長長，嘶嘶叫？', 'Who is long and says hiss?', { readings: { 長長: 'coeng4 coeng4', 嘶嘶: 'si1 si1' } }],
    ['mouse', '吱吱叫，尾巴幼幼，係邊個呀？', '誰吱吱叫，尾巴細細？', 'Who squeaks and has a thin tail?'],
    ['lion', '大聲吼吼叫嘅係邊個呀？', '誰在大聲吼叫？', 'Who has a great big roar?', { readings: { 吼吼: 'haau1 haau1' }, excludedIds: ['elephant'] }],
    ['bird', '喺樹上面吱吱喳喳嘅係邊個呀？', '誰在樹上吱吱喳喳？', 'Who goes tweet in the tree?', { excludedIds: ['owl'] }],
    ['horse', '跑起嚟咯咯聲嘅係邊個呀？', '誰跑起來咯咯響？', 'Who goes clip-clop?', { readings: { 咯咯: 'gok6 gok6' }, excludedIds: ['rooster'] }],
    ['elephant', '用長鼻吹喇叭嘅係邊個呀？', '誰用長鼻子吹喇叭？', 'Who trumpets with a long trunk?', { readings: { 長: 'coeng4', 喇叭: 'laa3 baa1' } }],
  ],
  [
    ['pig', '圓圓鼻，呼嚕呼嚕，係邊個呀？', '誰鼻子圓圓，呼嚕呼嚕？', 'Who has a snout and says oink?', { readings: { 呼嚕: 'fu1 lu1' } }],
    ['hen', '生完蛋咯咯叫嘅係邊個呀？', '誰下蛋後咯咯叫？', 'Who clucks and lays eggs?', { readings: { 咯咯: 'gok1 gok1', 生: 'saang1' } }],
    ['tiger', '身上有間條，吼吼叫，係邊個呀？', '誰有條紋，會吼叫？', 'Who has stripes and growls?', { readings: { 吼吼: 'haau1 haau1', 間條: 'gaan3 tiu2' } }],
    ['monkey', '吱吱叫，鍾意爬樹，係邊個呀？', '誰吱吱叫，愛爬樹？', 'Who chatters and climbs trees?', { excludedIds: ['panda'] }],
    ['rabbit', '靜靜哋，跳跳跳，係邊個呀？', '誰靜靜地跳跳跳？', 'Who goes hop, hop, hop?', { readings: { 靜靜哋: 'zing6 zing2 dei2' }, excludedIds: ['monkey'] }],
    ['fish', '喺水入面卜卜卜噴泡泡嘅係邊個呀？', '誰在水裏吹泡泡？', 'Who blows bubbles in the water?', { readings: { 泡泡: 'pou5 pou5' }, excludedIds: ['crab'] }],
    ['panda', '卡嚓卡嚓食竹嘅係邊個呀？', '誰在咔嚓咔嚓吃竹子？', 'Who crunches bamboo?', { readings: { 卡嚓: 'kaa1 caat3' } }],
    ['crab', '兩隻鉗，夾夾夾，係邊個呀？', '誰有兩隻鉗，夾夾夾？', 'Who goes snip, snap with two claws?', { readings: { 鉗: 'kim2', 夾夾夾: 'gep6 gep6 gep6' } }],
  ],
];

// prettier-ignore
export const VEHICLE_CLUES = [
  [
    ['tram', '叮叮叮，係咩車嚟緊呀？', '叮叮叮，甚麼車來了？', 'Ding, ding! What is coming?', { excludedIds: ['bicycle'] }],
    ['bus', '有兩層，坐好多人，係咩車呀？', '甚麼車有兩層，坐很多人？', 'What has two decks and lots of seats?', { excludedIds: ['tram', 'ferry', 'aeroplane'] }],
    ['taxi', '紅色車身，揚手就停，係咩車呀？', '甚麼紅色的車，招手就停？', 'Which red car stops when you wave?', { excludedIds: ['minibus', 'bus'] }],
    ['minibus', '落車要嗌有落，係咩車呀？', '坐甚麼車要説「有落」？', 'Where do you call out for your stop?'],
    ['ferry', '坐咩可以喺海面過海呀？', '坐甚麼可以在海面過海？', 'What sails across the harbour?'],
    ['mtr_train', '喺地底行，好多卡，係咩車呀？', '甚麼車在地底行駛？', 'What runs under the ground?', { readings: { 行: 'haang4', 卡: 'kaa1' } }],
    ['aeroplane', '有兩隻翼，飛上天，係咩嚟㗎？', '甚麼有兩隻翼，飛上天？', 'What has two wings and flies?'],
    ['bicycle', '兩個轆，用腳踩，係咩車呀？', '甚麼車有兩個輪子，用腳踏？', 'What has two wheels and pedals?'],
  ],
  [
    ['ambulance', '送病人去醫院嘅係咩車呀？', '甚麼車送病人到醫院？', 'What rushes people to hospital?', { excludedIds: ['helicopter'] }],
    ['fire_engine', '有長梯，去救火，係咩車呀？', '甚麼車有長梯，去救火？', 'What has a ladder and fights fires?', { readings: { 長: 'coeng4' } }],
    ['helicopter', '頭頂轉轉轉，識得飛，係咩嚟㗎？', '甚麼頭頂轉轉轉，會飛？', 'What flies with blades on top?', { readings: { 轉轉轉: 'zyun3 zyun3 zyun3' } }],
    ['cable_car', '吊喺半空，慢慢上山，係咩車呀？', '甚麼車吊在半空上山？', 'What hangs from a wire up the hill?'],
    ['lorry', '運好多貨嘅係咩車呀？', '甚麼車運載很多貨物？', 'What carries heavy loads by road?'],
    ['sailing_boat', '有風吹就識行，係咩船呀？', '甚麼船靠風前進？', 'Which boat is pushed by the wind?', { readings: { 行: 'haang4' } }],
    ['motorbike', '兩個轆，要戴頭盔，係咩車呀？', '甚麼車有兩個輪子，要戴頭盔？', 'What has two wheels and an engine?'],
    ['peak_tram', '沿住斜路軌上山頂，係咩車呀？', '甚麼車沿斜路軌上山頂？', 'What climbs steep rails to the Peak?', { readings: { 斜: 'ce3' }, excludedIds: ['cable_car'] }],
  ],
  [
    ['police_car', '警察巡邏會揸咩車呀？', '警察巡邏時開甚麼車？', 'What do police officers drive?', { excludedIds: ['bicycle'] }],
    ['rocket', '去月球要坐咩呀？', '到月球要坐甚麼？', 'What flies to the moon?'],
    ['tram', '頭頂有電線，淨係喺港島行，係咩車呀？', '甚麼車連着電線，只在港島行駛？', 'What runs under a wire on Hong Kong Island?', { readings: { 行: 'haang4' }, excludedIds: ['mtr_train'] }],
    ['ferry', '去碼頭可以搭咩呀？', '在碼頭可以乘搭甚麼？', 'What do you board at the pier?', { excludedIds: ['taxi'] }],
    ['aeroplane', '喺機場跑道起飛嘅係咩呀？', '甚麼在機場跑道起飛？', 'What takes off from a runway?', { excludedIds: ['rocket'] }],
    ['mtr_train', '入閘之後，喺月台等咩車呀？', '入閘後，在月台等甚麼車？', 'What do you wait for on a platform?', { excludedIds: ['tram'] }],
    ['taxi', '你話去邊就去邊，跳錶計錢，係咩車呀？', '甚麼車按咪錶收費？', 'Which car has a meter for the fare?'],
    ['bicycle', '唔使用電，又唔使入油，係咩車呀？', '甚麼車不用電，也不用汽油？', 'What needs no electricity or petrol?'],
  ],
];

// prettier-ignore
export const WORKER_CLUES = [
  [
    ['doctor', '邊個用聽筒聽心跳呀？', '誰用聽診器聽心跳？', 'Who listens to your heart with this?', { hiddenId: 'stethoscope', readings: { 聽筒: 'teng1 tung2' } }],
    ['firefighter', '邊個用水喉救火呀？', '誰用消防喉救火？', 'Who puts out fires with this?', { hiddenId: 'fire_hose' }],
    ['chef', '邊個喺餐廳用鑊炒餸呀？', '誰在餐廳用鑊炒菜？', 'Who cooks in a restaurant with this?', { hiddenId: 'wok' }],
    ['postman', '邊個孭住袋去派信呀？', '誰背着郵袋派信？', 'Who carries letters in this?', { hiddenId: 'letter_bag' }],
    ['driver', '邊個揸住軚盤載乘客呀？', '誰握着方向盤接載乘客？', 'Who steers the bus with this?', { hiddenId: 'steering_wheel' }],
    ['farmer', '邊個用鋤頭種菜呀？', '誰用鋤頭種菜？', 'Who grows vegetables with this?', { hiddenId: 'hoe', readings: { 種: 'zung3' } }],
    ['teacher', '邊個喺黑板寫字教書呀？', '誰在黑板上寫字教書？', 'Who teaches with this?', { hiddenId: 'blackboard' }],
    ['cleaner', '邊個用掃把掃街呀？', '誰用掃帚掃街？', 'Who sweeps the street with this?', { hiddenId: 'broom' }],
  ],
  [
    ['hairdresser', '邊個返工要用風筒呀？', '誰工作時要用風筒？', 'Who works with this?', { hiddenId: 'hairdryer' }],
    ['dentist', '邊個用細細塊鏡睇你啲牙呀？', '誰用小鏡子檢查牙齒？', 'Who checks your teeth with this?', { hiddenId: 'dental_mirror', excludedIds: ['nurse'] }],
    ['builder', '邊個用錘仔起樓呀？', '誰用錘子建房子？', 'Who builds homes with this?', { hiddenId: 'hammer' }],
    ['police_officer', '邊個吹哨子指揮交通呀？', '誰吹哨子指揮交通？', 'Who directs traffic with this?', { hiddenId: 'whistle' }],
    ['nurse', '邊個幫我哋打防疫針呀？', '誰替我們打防疫針？', 'Who gives us our jabs with this?', { hiddenId: 'syringe', excludedIds: ['dentist'] }],
    ['firefighter', '邊個坐呢架車去救人呀？', '誰坐這輛車去救人？', 'Who rides to the rescue in this?', { hiddenId: 'fire_engine', excludedIds: ['nurse', 'police_officer'] }],
    ['postman', '邊個將呢樣嘢放入你屋企個信箱呀？', '誰把它放進你家的信箱？', 'Who puts this in your letter box?', { hiddenId: 'envelope' }],
    ['farmer', '邊個日日喺呢度做嘢呀？', '誰每天在這裏工作？', 'Who works here every day?', { hiddenId: 'field' }],
  ],
  [
    ['stethoscope', '醫生睇病要用咩呀？', '醫生看病要用甚麼？', 'What does the doctor use?', { hiddenId: 'doctor' }],
    ['fire_hose', '消防員救火要用咩呀？', '消防員救火要用甚麼？', 'What does the firefighter use?', { hiddenId: 'firefighter', excludedIds: ['hammer'] }],
    ['wok', '廚師煮嘢食要用咩呀？', '廚師煮菜要用甚麼？', 'What does the chef use?', { hiddenId: 'chef' }],
    ['hairdryer', '髮型師幫客人洗完頭，要用咩呀？', '髮型師替客人洗頭後要用甚麼？', 'What does the hairdresser use?', { hiddenId: 'hairdresser', excludedIds: ['broom'] }],
    ['hoe', '農夫鬆泥要用咩呀？', '農夫翻土要用甚麼？', 'What does the farmer dig with?', { hiddenId: 'farmer' }],
    ['hammer', '建築工人揼釘要用咩呀？', '建築工人敲釘子要用甚麼？', 'What does the builder hit nails with?', { hiddenId: 'builder', readings: { 揼釘: 'dap6 deng1' } }],
    ['dental_mirror', '牙醫檢查牙齒要用咩呀？', '牙醫檢查牙齒要用甚麼？', 'What does the dentist use?', { hiddenId: 'dentist', excludedIds: ['stethoscope'] }],
    ['broom', '清潔工人掃樹葉要用咩呀？', '清潔工人掃落葉要用甚麼？', 'What does the cleaner sweep with?', { hiddenId: 'cleaner' }],
  ],
];

// prettier-ignore
export const LANDMARK_CLUES = [
  [
    ['big_buddha', '坐喺蓮花上面，舉起一隻手，係邊個景點呀？', '哪個景點坐在蓮花上？', 'Which landmark sits on a lotus flower?'],
    ['clock_tower', '用紅磚起，會報時，係邊個景點呀？', '哪座紅磚建築會報時？', 'Which red-brick tower tells the time?'],
    ['tsing_ma_bridge', '用鋼纜吊住，跨過大海，係邊個景點呀？', '甚麼用鋼纜吊着，跨過大海？', 'What hangs from cables across the sea?'],
    ['lion_rock', '邊座山似一隻趴低咗嘅動物呀？', '哪座山像一隻伏着的動物？', 'Which hill looks like a crouching animal?'],
    ['observation_wheel', '圓圓嘅，喺海邊慢慢轉，係咩嚟㗎？', '甚麼圓圓的，在海旁慢慢轉？', 'What turns slowly by the harbour?', { readings: { 轉: 'zyun3' }, excludedIds: ['victoria_harbour'] }],
    ['space_museum', '邊座建築物好似半隻雞蛋呀？', '哪座建築物像半隻雞蛋？', 'Which building looks like half an egg?'],
    ['golden_bauhinia', '金色嘅，永遠都開住，係咩嚟㗎？', '哪朵金色的花永遠盛開？', 'Which golden flower is always open?'],
    ['tai_o', '邊度啲屋用木柱撐喺水上面呀？', '哪裏的房子用木柱建在水上？', 'Where do houses stand on stilts?'],
    ['victoria_harbour', '兩邊都係高樓，中間有船行，係邊度呀？', '哪裏兩岸是高樓，中間有船？', 'Where do boats sail between tall buildings?', { readings: { 行: 'haang4' } }],
    ['airport', '邊度有跑道同控制塔呀？', '哪裏有跑道和控制塔？', 'Where is there a runway and a control tower?'],
  ],
  [
    ['big_buddha', '喺大嶼山，行二百幾級樓梯上去睇咩呀？', '在大嶼山走二百多級樓梯看甚麼？', 'What is up more than 200 steps on Lantau?', { readings: { 行: 'haang4', 大嶼山: 'daai6 jyu4 saan1' } }],
    ['clock_tower', '尖沙咀舊火車站留低咗咩呀？', '尖沙咀舊火車站留下了甚麼？', 'What is left of the old railway station?'],
    ['tsing_ma_bridge', '咩嘢連接青衣同馬灣呀？', '甚麼連接青衣和馬灣？', 'What joins Tsing Yi to Ma Wan?'],
    ['lion_rock', '九龍同沙田中間有邊座山呀？', '九龍和沙田之間有哪座山？', 'Which hill is between Kowloon and Sha Tin?'],
    ['victoria_peak', '港島最高嘅山係邊座呀？', '香港島最高的山是哪一座？', 'Which is the highest hill on Hong Kong Island?'],
    ['victoria_harbour', '港島同九龍中間係咩呀？', '香港島和九龍之間是甚麼？', 'What lies between the Island and Kowloon?'],
    ['bun_tower', '長洲太平清醮有咩睇呀？', '長洲太平清醮可以看到甚麼？', 'What do you see at the Cheung Chau festival?', { readings: { 長洲: 'coeng4 zau1' } }],
    ['tai_o', '大嶼山邊條漁村出名賣蝦醬呀？', '大嶼山哪條漁村以蝦醬聞名？', 'Which fishing village makes shrimp paste?', { readings: { 大嶼山: 'daai6 jyu4 saan1', 出名: 'ceot1 meng2' } }],
    ['golden_bauhinia', '灣仔邊度朝朝都有升旗禮呀？', '灣仔哪裏每天早上舉行升旗禮？', 'Where in Wan Chai is the flag raised?', { readings: { 朝朝: 'ziu1 ziu1' }, excludedIds: ['victoria_harbour'] }],
    ['observation_wheel', '喺中環海旁，坐咩可以升上半空呀？', '在中環海旁坐甚麼可以升上半空？', 'What lifts you high beside the sea in Central?', { readings: { 中環: 'zung1 waan4' }, excludedIds: ['victoria_peak', 'victoria_harbour'] }],
  ],
  [
    ['airport', '要搭呢樣嘢去旅行，應該去邊度呀？', '要乘搭它去旅行，應該去哪裏？', 'Where do you go to catch this?', { hiddenId: 'aeroplane' }],
    ['victoria_peak', '喺中環搭呢架車，會去到邊度呀？', '在中環乘這輛車，會到哪裏？', 'Where does this take you from Central?', { hiddenId: 'peak_tram', readings: { 中環: 'zung1 waan4' } }],
    ['big_buddha', '喺東涌搭呢樣嘢上山，會見到咩呀？', '在東涌乘它上山，山上有甚麼？', 'What is at the top of this ride from Tung Chung?', { hiddenId: 'cable_car', readings: { 東涌: 'dung1 cung1' }, excludedIds: ['airport', 'tai_o'] }],
    ['space_museum', '想認識呢樣嘢同星球，應該去邊度呀？', '想認識它和星球，應該去哪裏？', 'Where can you learn about this and the planets?', { hiddenId: 'rocket' }],
    ['victoria_harbour', '呢隻船由中環去尖沙咀，要橫過邊度呀？', '它由中環到尖沙咀，要橫過哪裏？', 'What does this cross from Central to Kowloon?', { hiddenId: 'ferry', readings: { 中環: 'zung1 waan4' } }],
    ['lion_rock', '邊個景點個名有呢隻動物呀？', '哪個景點以這種動物命名？', 'Which landmark is named after this animal?', { hiddenId: 'lion', readings: { 個名: 'go3 meng2' } }],
    ['clock_tower', '邊個景點同呢樣嘢一樣，話你知幾點呀？', '哪個景點和它一樣會報時？', 'Which landmark does the same job as this?', { hiddenId: 'clock' }],
    ['tai_o', '去邊條漁村坐船，有機會見到佢呀？', '到哪條漁村坐船，有機會看見牠？', 'From which village do boats go to spot this?', { hiddenId: 'dolphin' }],
    ['tsing_ma_bridge', '呢架車去大嶼山，要經邊度過海呀？', '這輛車去大嶼山，要經哪裏過海？', 'How does this cross the sea to Lantau?', { hiddenId: 'bus', readings: { 大嶼山: 'daai6 jyu4 saan1' }, excludedIds: ['victoria_harbour'] }],
    ['golden_bauhinia', '邊個雕塑同呢樣嘢一樣有花瓣呀？', '哪座雕塑和它一樣，是一朵花？', 'Which statue is shaped like this?', { hiddenId: 'flower', readings: { 花瓣: 'faa1 faan2' }, excludedIds: ['big_buddha'] }],
  ],
];
