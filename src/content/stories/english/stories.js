import { defineStory } from './defineStory';

export const ENGLISH_STORIES = [
  {
    number: 1,
    title: { zhHant: '小恐龍和地圖', en: 'Dino and the Map' },
    artworkPrefix: 'story_map',
    coverPageNumber: 2,
    focusSound: 'æ',
    spellings: 'a:æ s:s s:z t:t p:p m:m n:n i:ɪ c:k d:d g:g',
    trickyWords: ['Dino', 'a', 'the', 'is'],
    targetWordIds: ['map', 'man', 'pan', 'mat', 'tap', 'nap', 'cat', 'cap'],
    blendWordIds: ['map', 'pan', 'cat'],
    pages: [
      ['Dino has a cap. Dino has a map.', '小恐龍有一頂帽子，還有一張地圖。'],
      [
        'Pit, pat, pit, pat! Dino taps the map.',
        '噼啪噼啪，來到深水埗！小恐龍點一點地圖。',
      ],
      ['A man, a pan and a cat!', '麪店裏有一位叔叔、一個鍋和一隻貓！'],
      ['Dino sits. Dip, dip, sip, sip!', '小恐龍坐下來。蘸一蘸，喝一口！'],
      [
        'Pat, pat, pat. Dino’s cap is missing!',
        '摸摸頭，哎呀，小恐龍的帽子不見了！',
      ],
      ['Is it in the pan? Tip, tip, tip!', '在鍋裏嗎？倒呀，倒呀，倒出來！'],
      ['Is it in the tin? Tap, tap, ants!', '在罐子裏嗎？敲一敲，是螞蟻！'],
      [
        'Is it on the mat? Pit, pat, pit, pat.',
        '在墊子上嗎？輕輕地，輕輕地走過去。',
      ],
      ['It is the cat! Nap, cat, nap.', '原來是小貓！睡吧，小貓，睡吧。'],
      [
        'The cat has a cap. Dino has a map cap!',
        '帽子送給小貓。小恐龍有一頂地圖帽！',
      ],
    ],
    lesson: {
      mouth: {
        zhHant: '嘴巴張大，舌頭放低。',
        en: 'Open wide. Keep your tongue low.',
      },
      mouthSpeech: '擘大個口，條脷放低，跟我讀。',
      action: {
        zhHant: '手指像螞蟻，爬上手臂。',
        en: 'Walk your fingers up your arm like ants.',
      },
      actionSpeech: '用手指扮螞蟻，一路爬上手臂，一路讀。',
      parentTip: {
        zhHant:
          '廣東話沒有這個音，孩子容易把 man 讀成 men。先説「些」的韻母，再把下巴放低一隻手指。字尾的 p 和 t 要輕輕送氣，不要加「呃」。',
        en: 'Cantonese lacks this vowel, so “man” often becomes “men”. Start from the vowel of “men”, then drop the jaw by a finger’s width. Release a final p or t gently, with no “uh”.',
      },
    },
  },
  {
    number: 2,
    title: { zhHant: '襪子不見了', en: 'The Lost Sock' },
    artworkPrefix: 'story_sock',
    coverPageNumber: 2,
    focusSound: 'e',
    spellings: 'o:ɒ h:h b:b k:k ck:k e:e r:r gg:g',
    trickyWords: ['has', 'I'],
    targetWordIds: ['hen', 'egg', 'pen', 'bed', 'net', 'red', 'peg', 'ten'],
    blendWordIds: ['hen', 'peg', 'bed'],
    pages: [
      ['Dino has a red sock on a peg.', '小恐龍用衣夾晾起一隻紅襪子。'],
      [
        'A dog gets it! “Sit, dog, sit!”',
        '小狗把它叼走了！「坐下，小狗，坐下！」',
      ],
      [
        'Ten crabs nip at him. “Sit, dog, sit!”',
        '街市裏，十隻螃蟹來夾牠。「坐下，小狗，坐下！」',
      ],
      [
        'The dog hops a net. “Sit, dog, sit!”',
        '小狗跳過魚網。「坐下，小狗，坐下！」',
      ],
      [
        'Dino hops, and Dino sits in the net!',
        '小恐龍也跳，結果坐下的是他，還坐在網裏！',
      ],
      [
        'Dino gets a pen. “I miss the red sock.”',
        '小恐龍拿筆畫尋襪啟事。「我想念紅襪子。」',
      ],
      [
        'The dog sits! A red hen’s egg is cold.',
        '小狗終於坐下了！原來紅母雞的蛋很冷。',
      ],
      ['“I get it! The sock is a bed.”', '「我明白了！襪子是一張小牀。」'],
      ['Tap, tap, peck, peck. Crack!', '篤篤篤，啄啄啄。蛋殼裂開了！'],
      [
        'A chick in a sock! “Sit, dog, sit!”',
        '襪子裏有隻小雞！咦，另一隻襪子呢？「坐下，小狗！」',
      ],
    ],
    lesson: {
      mouth: {
        zhHant: '嘴巴半開，像在微笑。',
        en: 'Open halfway, with a small smile.',
      },
      mouthSpeech: '個口開一半，笑笑口，跟我讀。',
      action: {
        zhHant: '雙手輕輕把雞蛋打開。',
        en: 'Crack an egg open with both hands.',
      },
      actionSpeech: '雙手扮打開一隻雞蛋，一路打，一路讀。',
      parentTip: {
        zhHant:
          '這個音像「些」的韻母，但要短。和孩子照着鏡子輪流説 pen 和 pan：説 pen 時嘴巴只放得下一隻手指，説 pan 時放得下兩隻。',
        en: 'This is like the vowel of ce1 (Cantonese for “car”), but short. Say “pen” and “pan” in turn at a mirror: one finger fits between the teeth for “pen”, and two for “pan”.',
      },
    },
  },
  {
    number: 3,
    title: { zhHant: '帶麪包坐巴士', en: 'Buns on the Bus' },
    artworkPrefix: 'story_buns',
    coverPageNumber: 2,
    focusSound: 'l',
    spellings: 'u:ʌ f:f l:l ll:l j:dʒ x:ks',
    trickyWords: ['to', 'my'],
    targetWordIds: ['leg', 'log', 'lid', 'bell', 'lock', 'doll', 'hill', 'lip'],
    blendWordIds: ['leg', 'log', 'lid'],
    pages: [
      [
        'Six buns and jam in a box. Lock it, Dino!',
        '六個麪包和果醬放進盒子。小恐龍，鎖好它！',
      ],
      [
        'Left leg, big hop! Run, run, run to the bus!',
        '左腳一蹬，跳！快跑，快跑，追上往西貢的巴士！',
      ],
      [
        'Up, up, up the hill. Dino taps the bell.',
        '巴士一直爬上山。小恐龍按一按鈴。',
      ],
      [
        'Dino sits on a log. Dino licks his lips.',
        '小恐龍坐在木頭上，舔舔嘴脣。',
      ],
      [
        '“My lid is stuck!” Tug, tug, tug!',
        '「我的蓋子打不開！」拉呀，拉呀，拉！',
      ],
      [
        'Jill and a doll help. Tug, tug, tug!',
        '小姬和洋娃娃來幫忙。拉呀，拉呀，拉！',
      ],
      [
        'A big, big ox helps. Tug, tug, tug!',
        '大黃牛也來幫忙。拉呀，拉呀，拉！',
      ],
      ['Can a bug help? Tug!', '小小的甲蟲幫得上忙嗎？拉！'],
      [
        'Pop! Jam on Jill, jam on the ox!',
        '噗！小姬滿頭果醬，黃牛也滿頭果醬！',
      ],
      ['“Jam on my lip, pals on my log!”', '「嘴上有果醬，身旁有朋友！」'],
    ],
    lesson: {
      mouth: {
        zhHant: '舌尖頂住上排牙齒後面。',
        en: 'Put your tongue tip behind your top teeth.',
      },
      mouthSpeech: '脷尖頂住上面排牙後面，跟我讀。',
      action: {
        zhHant: '假裝舔一枝棒棒糖。',
        en: 'Pretend to lick a lollipop.',
      },
      actionSpeech: '扮食一枝波板糖，一路食，一路讀。',
      parentTip: {
        zhHant:
          '不少香港人把 n 和 l 混用。請孩子捏着鼻子拉長這個音：聲音不變就是 l，被堵住就是 n。讀 bell 和 hill 時，舌尖最後也要翹起。',
        en: 'Many Hong Kong speakers merge n and l. Hold the sound with the nose pinched: l carries on, and n is blocked. The tongue tip also rises at the end of “bell” and “hill”.',
      },
    },
  },
  {
    number: 4,
    title: { zhHant: '濕透的小狗', en: 'The Wet Pup' },
    artworkPrefix: 'story_pup',
    coverPageNumber: 2,
    focusSound: 'v',
    spellings: 'v:v w:w y:j z:z sh:ʃ ch:tʃ',
    trickyWords: ['we', 'go', 'she'],
    targetWordIds: [
      'van',
      'vet',
      'vest',
      'wet',
      'web',
      'ship',
      'fish',
      'chick',
    ],
    blendWordIds: ['van', 'vet', 'vest'],
    pages: [
      [
        'Pit, pat, pit, pat. In a box is a wet pup.',
        '滴滴答答，下雨了。紙箱裏有隻濕透的小狗。',
      ],
      [
        'She is sad. “Pop on my vest, wet pup!”',
        '她很難過。「濕小狗，穿上我的背心吧！」',
      ],
      [
        'A van! In we hop, and we go to the vet.',
        '小貨車來了！我們跳上車，去看獸醫。',
      ],
      ['The vet rubs and rubs. Puff!', '獸醫擦呀擦。蓬！小狗變成了毛毛球！'],
      [
        'Sniff, sniff. “She has a fish on this tag!”',
        '嗅一嗅，看一看。「她的名牌上有一條魚！」',
      ],
      ['We go on a ship. Chug, chug, chug!', '我們坐船去長洲。突突突！'],
      [
        'Is it the chick’s hut? Not a wag.',
        '她的家是小雞的小屋嗎？尾巴一動不動。',
      ],
      [
        'Is it the shed with a web? Not a wag.',
        '是有蜘蛛網的木棚嗎？尾巴一動不動。',
      ],
      [
        'Is it the fish shop? Yes, wag, wag, wag!',
        '是魚店嗎？對了，尾巴搖呀，搖呀，搖！',
      ],
      [
        'The pup has a mum. Dino has a wet kiss!',
        '小狗找到媽媽了。小恐龍得到一個濕濕的吻！',
      ],
    ],
    lesson: {
      mouth: {
        zhHant: '上排牙齒輕碰下脣，發出震動。',
        en: 'Rest your top teeth on your lip and buzz.',
      },
      mouthSpeech: '上面排牙輕輕咬住下脣，震吓震吓，跟我讀。',
      action: {
        zhHant: '握着方向盤，駕駛小貨車。',
        en: 'Hold the wheel and drive a van.',
      },
      actionSpeech: '雙手扮揸車，一路揸，一路讀。',
      parentTip: {
        zhHant:
          '廣東話沒有 v，孩子常把 vet 讀成 wet，把 van 讀成 fan。先做「夫」的口形，再讓喉嚨發聲；摸着喉嚨會感到震動。嘴脣不要嘟圓。',
        en: 'Cantonese has no v, so “vet” becomes “wet” and “van” becomes “fan”. Make an f, then add the voice: a hand on the throat feels it buzz. The lips should not be rounded.',
      },
    },
  },
  {
    number: 5,
    title: { zhHant: '飛蛾坐纜車', en: 'The Moth and the Tram' },
    artworkPrefix: 'story_moth',
    coverPageNumber: 5,
    focusSound: 'θ',
    spellings: 'th:θ th:ð ng:ŋ',
    introducesClusters: true,
    trickyWords: ['he', 'you'],
    targetWordIds: [
      'moth',
      'thin',
      'thick',
      'cloth',
      'wing',
      'tram',
      'frog',
      'drum',
    ],
    blendWordIds: ['thin', 'thick', 'moth'],
    pages: [
      ['Thud! A moth lands on Dino.', '咚！一隻飛蛾落在小恐龍的鼻子上。'],
      [
        '“My thin wings cannot get to the top.”',
        '「我的翅膀太薄，飛不上山頂了。」',
      ],
      ['Dino tucks him in a thick cloth.', '小恐龍用一塊厚厚的布裹着他。'],
      [
        'Bang, bang, thump! It is a frog with a drum.',
        '咚，咚，嘭！來了一隻打鼓的青蛙。',
      ],
      [
        '“You can go on the tram!” Bang, bang, thump!',
        '「你可以坐山頂纜車呀！」咚，咚，嘭！',
      ],
      [
        'The tram tilts up. Slip, slip, thump!',
        '纜車斜斜地往上爬。滑呀，滑呀，嘭！',
      ],
      ['The fog is thick. Drum, frog, drum!', '霧很濃。青蛙，快打鼓帶路！'],
      [
        'At the top, the fog lifts. Lamps, lamps, lamps!',
        '到了山頂，霧散了。到處都是燈光！',
      ],
      [
        'Flip a wing, flap a wing. He is up!',
        '拍拍這邊翅膀，拍拍那邊翅膀。他飛起來了！',
      ],
      [
        '“Thank you, Dino!” sings the moth. Thud!',
        '飛蛾唱着：「謝謝你，小恐龍！」咚！又落在鼻子上。',
      ],
    ],
    lesson: {
      mouth: {
        zhHant: '舌尖伸到牙齒中間，輕輕吹氣。',
        en: 'Put your tongue between your teeth and blow.',
      },
      mouthSpeech: '伸少少脷出嚟，輕輕吹氣，跟我讀。',
      action: {
        zhHant: '把手心上的飛蛾輕輕吹走。',
        en: 'Blow a moth gently off your hand.',
      },
      actionSpeech: '扮手板上面有隻飛蛾，輕輕吹佢飛走。',
      parentTip: {
        zhHant:
          '孩子常用 f 代替這個音，把 thin 讀成 fin。兩個音聽起來很像，所以要用眼看：照鏡子時看得見舌尖才對，牙齒不要碰到下脣。',
        en: 'Children often use f instead, so “thin” becomes “fin”. The two sound alike, so use a mirror: the tongue tip should show, and the teeth should not touch the lip.',
      },
    },
  },
  {
    number: 6,
    title: { zhHant: '樹上的三隻羊', en: 'Three Sheep in a Tree' },
    artworkPrefix: 'story_sheep',
    coverPageNumber: 3,
    focusSound: 'iː',
    spellings: 'ee:iː qu:kw ai:eɪ a_e:eɪ',
    trickyWords: ['they', 'are'],
    targetWordIds: [
      'sheep',
      'tree',
      'three',
      'feet',
      'teeth',
      'queen',
      'train',
      'cake',
    ],
    blendWordIds: ['sheep', 'feet', 'tree'],
    pages: [
      [
        'Dino has three sheep lamps and a cake for Gran.',
        '中秋節，小恐龍帶着三個綿羊燈籠和月餅去看婆婆。',
      ],
      ['Swish! The wind sweeps the sheep up.', '呼！大風把綿羊捲上天。'],
      [
        'They are stuck. Three sheep in a tree!',
        '在維園卡住了。三隻綿羊在樹上！',
      ],
      ['Dino gets a sheep with his feet.', '小恐龍用雙腳救下一隻綿羊。'],
      ['Dino gets a sheep with his teeth.', '小恐龍用牙齒救下一隻綿羊。'],
      [
        'And the queen sheep? He gets it with his tail!',
        '綿羊女王呢？他用尾巴救下來！',
      ],
      [
        'Rain! Quick, sheep, quick, get on the train!',
        '下雨了！快，綿羊，快上列車！',
      ],
      [
        'One sheep, two sheep, three sheep. Dino is asleep!',
        '一隻羊，兩隻羊，三隻羊。小恐龍睡着了！',
      ],
      [
        'Beep, beep! “Wake up, Dino, it is Gran!”',
        '嘟嘟！「醒醒，小恐龍，婆婆來接你了！」',
      ],
      [
        'Three sheep, a cake and a big, big hug.',
        '三隻綿羊，一個月餅，還有一個大大的擁抱。',
      ],
    ],
    lesson: {
      mouth: {
        zhHant: '嘴角拉開，把聲音拉長。',
        en: 'Smile wide and make it long.',
      },
      mouthSpeech: '笑到見牙，拉長個音，跟我讀。',
      action: {
        zhHant: '雙手向兩邊拉開，越拉越長。',
        en: 'Stretch your hands wide apart.',
      },
      actionSpeech: '雙手向兩邊慢慢拉開，一路拉，一路讀。',
      parentTip: {
        zhHant:
          '這個音像拉長了的「衣」。ship 的元音則短而放鬆，像「識」的元音。説 sheep 時雙手拉開，説 ship 時拍一下手，孩子便容易分辨。',
        en: 'This is a long version of the vowel of ji6 (Cantonese for “two”). The vowel of “ship” is short and relaxed, as in sik6 (“eat”). Stretch your hands for “sheep” and clap once for “ship”.',
      },
    },
  },
].map(defineStory);
