import { defineInterviewCategory } from '../defineInterviewCategory';

export const PICTURE_DESCRIPTION = defineInterviewCategory({
  id: 'picture-description',
  title: { zhHant: '看圖説話', en: 'Picture Talk' },
  illustration: 'draw',
  format: 'both',
  questions: [
    {
      key: 'rain-event',
      illustration: 'interview_rainy_walk',
      speech: '幅圖入面發生咩事呀？',
      caption: '圖中發生了甚麼事？ | What is happening in the picture?',
      answer:
        "落緊雨，姐姐擔遮遮住弟弟，驚佢淋濕。 | It's raining, and the sister is holding an umbrella over her brother.",
      followUp: '你估佢哋去緊邊度呀？ | Where do you think they are going?',
      tip: '按天氣、人物、動作的次序説。 | Go from the weather to the people to the action.',
    },
    {
      key: 'rain-detail',
      format: 'traditional',
      illustration: 'interview_rainy_walk',
      speech: '落雨天，地下有啲咩呀？',
      caption:
        '下雨天，地上有甚麼？ | What can you see on the ground in the rain?',
      answer:
        '地下有水氹，仲有一隻青蛙同一隻蝸牛。 | Puddles, a frog and a snail.',
      followUp: '地下濕，行路要點呀？ | How should you walk on wet ground?',
      tip: '提醒孩子也看看圖的角落。 | Remind your child to look in the corners.',
    },
    {
      key: 'birthday-event',
      illustration: 'interview_birthday',
      speech: '佢哋慶祝緊啲咩呀？你點知㗎？',
      caption:
        '他們在慶祝甚麼？你怎樣知道？ | What are they celebrating? How can you tell?',
      answer:
        "佢哋慶祝生日，因為有蛋糕、禮物同氣球。 | A birthday. There's a cake, a present and balloons.",
      followUp: '邊個生日呀？ | Whose birthday is it?',
      tip: '請孩子指出圖中的證據。 | Ask your child to point to the evidence.',
    },
    {
      key: 'birthday-speech',
      format: 'dss',
      illustration: 'interview_birthday',
      speech: '你估戴住尖帽嘅女仔想講咩呀？',
      caption:
        '你猜戴尖帽的女孩想説甚麼？ | What might the girl in the party hat be saying?',
      answer:
        '佢會話：「多謝爸爸媽媽，我好開心呀！」 | "Thank you, Mum and Dad. I\'m so happy!"',
      followUp: '份禮物入面可能係咩呀？ | What might be in the present?',
      tip: "鼓勵孩子用角色的語氣説話。 | Encourage your child to use the character's voice.",
    },
    {
      key: 'tea-place',
      format: 'traditional',
      illustration: 'interview_yum_cha',
      speech: '呢家人喺邊度？做緊咩呀？',
      caption:
        '這家人在哪裏？在做甚麼？ | Where is this family, and what are they doing?',
      answer:
        '男仔同公公婆婆喺酒樓飲茶。 | The boy is having dim sum with his grandparents.',
      followUp: '你估佢哋傾緊咩呀？ | What might they be talking about?',
      tip: '用「誰、在哪裏、做甚麼」組成一句。 | Build one sentence from who, where and what.',
    },
    {
      key: 'tea-table',
      format: 'traditional',
      illustration: 'interview_yum_cha',
      speech: '酒樓張枱上面有啲咩呀？',
      caption: '酒樓的桌上有甚麼？ | What is on the restaurant table?',
      answer:
        '有蝦餃、燒賣、叉燒包，仲有茶壺同杯。 | Har gow, siu mai, a pork bun, a teapot and a cup.',
      followUp: '邊樣好熱，要小心呀？ | Which one is hot and needs care?',
      tip: '由左至右説，不易遺漏。 | Going from left to right avoids missing things.',
    },
    {
      key: 'beach-event',
      illustration: 'interview_beach_day',
      speech: '啲小朋友喺沙灘做緊咩呀？',
      caption:
        '小朋友在沙灘做甚麼？ | What are the children doing at the beach?',
      answer:
        '兩個小朋友砌緊沙堡壘，仲有一個喺海度游水。 | Two are building a sandcastle and one is swimming.',
      followUp: '你去到會玩啲咩呀？ | What would you do there?',
      tip: '先説近處，再説遠處。 | Describe what is near, then what is far.',
      readings: { 到會玩: 'dou3 wui5 waan2' },
    },
    {
      key: 'beach-season',
      format: 'dss',
      illustration: 'interview_beach_day',
      speech: '你估呢幅圖係咩季節？點解呢？',
      caption:
        '你猜這是甚麼季節？為甚麼？ | Which season do you think it is, and why?',
      answer:
        "係夏天，太陽好猛，啲人着短袖衫，仲去游水。 | Summer. It's sunny, they have short sleeves and someone is swimming.",
      followUp: '去沙灘要帶啲咩呀？ | What should you take to the beach?',
      tip: '找到一個線索後，問「還有呢？」 | After one clue, ask "What else?"',
    },
    {
      key: 'playground-each',
      illustration: 'interview_playground',
      speech: '講吓遊樂場每個小朋友玩緊咩吖。',
      caption:
        '説説遊樂場裏每個小朋友在玩甚麼。 | Say what each child in the playground is doing.',
      answer:
        '妹妹玩滑梯，一個男仔追住個波，另一個打千秋。 | One is on the slide, one is chasing a ball and one is on the swing.',
      followUp: '你最想同邊個玩呀？ | Who would you like to play with?',
      tip: '每個人物配一個動詞。 | Give each person one action word.',
    },
    {
      key: 'playground-safety',
      format: 'dss',
      illustration: 'interview_playground',
      speech: '追住個波嘅男仔要小心啲咩呀？',
      caption:
        '追着球的男孩要小心甚麼？ | What should the boy chasing the ball watch out for?',
      answer:
        "佢唔好跑得太近個千秋，會俾人撞到㗎。 | He mustn't run too near the swing or he'll be hit.",
      followUp: '你會點樣提佢呀？ | How would you warn him?',
      tip: '請孩子想想下一秒可能發生甚麼。 | Ask what might happen in the next moment.',
    },
    {
      key: 'market-event',
      illustration: 'interview_market',
      speech: '媽媽帶住個女喺度做咩呀？',
      caption:
        '媽媽帶着女兒在做甚麼？ | What are the mother and daughter doing?',
      answer:
        "佢哋買緊水果，個女指住啲橙。 | They're buying fruit. The girl is pointing at the oranges.",
      followUp: '佢會點樣同姨姨講呀？ | What will she say to the seller?',
      tip: '留意人物的手指向哪裏。 | Notice where people are pointing.',
      readings: { 個女: 'go3 neoi2' },
    },
    {
      key: 'market-count',
      format: 'traditional',
      illustration: 'interview_market',
      speech: '綠色檔口上面有咩水果呀？',
      caption: '綠色的攤檔上有甚麼水果？ | Which fruit is on the green stall?',
      answer:
        '有三個橙，仲有香蕉同西瓜。 | Three oranges, banana and watermelon.',
      followUp: '媽媽會用咩嚟裝呀？ | What will Mum carry them in?',
      tip: '試試加上數量和量詞。 | Try adding numbers and measure words.',
    },
    {
      key: 'picnic-event',
      illustration: 'interview_picnic',
      speech: '講吓呢家人喺草地做緊咩吖。',
      caption:
        '説説這家人在草地上做甚麼。 | Tell me what this family is doing on the grass.',
      answer:
        '爸爸媽媽坐喺度野餐，個仔一邊跑一邊放風箏。 | The parents are having a picnic while their son runs with a kite.',
      followUp: '佢哋帶咗啲咩食呀？ | What food did they bring?',
      tip: '練習「一邊……一邊……」的句式。 | Practise joining two actions with "while".',
    },
    {
      key: 'picnic-after',
      format: 'dss',
      illustration: 'interview_picnic',
      speech: '野餐完，走之前佢哋要做啲咩呀？',
      caption:
        '野餐後離開前，他們要做甚麼？ | What should they do before leaving the picnic?',
      answer:
        '要收好風箏，摺好張墊，帶走啲垃圾。 | Wind in the kite, fold the mat and take their rubbish.',
      followUp: "如果唔執會點呀？ | What if they didn't tidy up?",
      tip: '由看得見的東西，推想之後的事。 | Use what is visible to reason about what comes next.',
    },
    {
      key: 'art-event',
      illustration: 'interview_art_class',
      speech: '美勞堂發生咗咩意外呀？',
      caption: '美勞課發生了甚麼意外？ | What went wrong in the art lesson?',
      answer:
        '男仔打瀉咗杯水，啲水流到落地下。 | The boy knocked over a cup and the water ran onto the floor.',
      followUp: '跟住佢應該點做呀？ | What should he do next?',
      tip: '説出原因和結果。 | Say both the cause and the result.',
    },
    {
      key: 'art-feelings',
      format: 'dss',
      illustration: 'interview_art_class',
      speech: '打瀉水嘅男仔覺得點呀？老師會同佢講咩呢？',
      caption:
        '打翻水的男孩覺得怎樣？老師會説甚麼？ | How does the boy who spilt the water feel? What will the teacher say?',
      answer:
        '佢嚇咗一跳。老師會話：「唔緊要，抹返乾就得喇。」 | He\'s startled. She\'ll say, "Never mind, just wipe it up."',
      followUp: '你點睇得出佢嘅心情呀？ | How can you tell how he feels?',
      tip: '從眼睛和嘴巴找表情的線索。 | Look at eyes and mouths for clues to feelings.',
      readings: { 會同: 'wui5 tung4' },
    },
    {
      key: 'housework-each',
      format: 'traditional',
      illustration: 'interview_housework',
      speech: '呢家人點樣分工做家務呀？',
      caption:
        '這家人怎樣分工做家務？ | How is this family sharing the housework?',
      answer:
        '爸爸掃地，姐姐抹枱，弟弟執玩具。 | Dad sweeps, the sister wipes the table and the brother tidies toys.',
      followUp: '隻啤啤熊應該放去邊呀？ | Where should the teddy go?',
      tip: '用準確的動詞，代替「做這個」。 | Use exact verbs in place of "doing this".',
    },
    {
      key: 'housework-title',
      format: 'dss',
      illustration: 'interview_housework',
      speech: '幫呢幅圖改個名吖，點解咁改呢？',
      caption:
        '給這幅圖起個名字，並説説原因。 | Give this picture a title and say why.',
      answer:
        '叫「齊齊做家務」，因為個個都有幫手。 | "Cleaning Together", because everyone is helping.',
      followUp:
        '媽媽返嚟見到會講咩呀？ | What will Mum say when she gets home?',
      tip: '起名字能練習找出重點。 | Choosing a title is practice in finding the main idea.',
    },
    {
      key: 'moon-event',
      illustration: 'interview_mid_autumn',
      speech: '呢一晚，佢哋喺公園做緊咩呀？',
      caption:
        '這個晚上，他們在公園做甚麼？ | What are they doing in the park tonight?',
      answer:
        "中秋節夜晚，小朋友玩燈籠，婆婆攞住月餅。 | It's Mid-Autumn. The children have lanterns and Grandma has a mooncake.",
      followUp: '你上次中秋節點過呀？ | How did you spend the last Mid-Autumn?',
      tip: '開首先交代時間。 | Begin by saying when it is.',
    },
    {
      key: 'moon-describe',
      format: 'traditional',
      illustration: 'interview_mid_autumn',
      speech: '形容吓圖入面嘅天空同月亮吖。',
      caption: '形容一下圖中的天空和月亮。 | Describe the sky and the moon.',
      answer:
        '個天黑黑哋，有星星，月亮又圓又光。 | The sky is dark and starry, and the moon is round and bright.',
      followUp: '個月亮似啲咩呀？ | What does the moon look like?',
      tip: '練習「又……又……」的句式。 | Practise using two describing words together.',
    },
    {
      key: 'new-year-event',
      illustration: 'interview_new_year',
      speech: '着紅色衫嘅女仔做緊咩呀？',
      caption: '穿紅衣的女孩在做甚麼？ | What is the girl in red doing?',
      answer:
        "佢同爺爺嫲嫲拜年，雙手接利是。 | She's greeting her grandparents and taking a red packet with both hands.",
      followUp: '佢有冇禮貌呀？點解呢？ | Is she polite? Why?',
      tip: '除了做甚麼，也説説怎樣做。 | Say how something is done as well as what.',
      readings: { 着紅: 'zoek3 hung4' },
    },
    {
      key: 'new-year-clues',
      format: 'traditional',
      illustration: 'interview_new_year',
      speech: '屋入面有啲咩，話俾你知係過年呀？',
      caption:
        '屋裏有甚麼告訴你正在過年？ | What in the room tells you it is New Year?',
      answer:
        '有紅燈籠、桃花、年糕同利是。 | Red lanterns, peach blossom, New Year cake and a red packet.',
      followUp: '邊種顏色最多呀？ | Which colour is there most of?',
      tip: '數着手指，逐樣列出。 | Count the things off on fingers.',
    },
    {
      key: 'zoo-animals',
      format: 'traditional',
      illustration: 'interview_zoo',
      speech: '欄杆後面有啲咩動物呀？佢哋係咩樣㗎？',
      caption:
        '欄杆後面有甚麼動物？是甚麼樣子的？ | Which animals are behind the fence, and what do they look like?',
      answer:
        '有長鼻嘅大笨象、高高嘅長頸鹿，同埋細細隻嘅馬騮。 | An elephant with a long trunk, a tall giraffe and a little monkey.',
      followUp: '邊隻最高呀？ | Which is the tallest?',
      tip: '每種動物加一個形容詞。 | Add one describing word for each animal.',
      readings: { 咩樣: 'me1 joeng2' },
    },
    {
      key: 'zoo-talk',
      format: 'dss',
      illustration: 'interview_zoo',
      speech: '女仔指住啲動物，你估佢問爸爸咩呢？',
      caption:
        '女孩指着動物，你猜她問爸爸甚麼？ | The girl is pointing at the animals. What might she be asking Dad?',
      answer:
        '佢問：「點解長頸鹿條頸咁長㗎？」 | "Why is the giraffe\'s neck so long?"',
      followUp: '爸爸會點答呀？ | What will Dad answer?',
      tip: '會發問和會回答一樣可貴。 | Asking a question is as valuable as answering one.',
    },
    {
      key: 'clinic-event',
      illustration: 'interview_clinic',
      speech: '呢度係咩地方？個男仔做咩事呀？',
      caption:
        '這是甚麼地方？男孩怎麼了？ | Where is this, and what is wrong with the boy?',
      answer:
        "呢度係診所，男仔發燒，媽媽帶佢睇醫生。 | It's a clinic. He has a fever and Mum has brought him to the doctor.",
      followUp: '醫生會叫佢點做呀？ | What will the doctor tell him to do?',
      tip: '從衣着和用具推斷地點。 | Use clothes and equipment to work out the place.',
    },
    {
      key: 'clinic-feelings',
      format: 'dss',
      illustration: 'interview_clinic',
      speech: '喺診所入面，媽媽嘅心情係點呀？點解呢？',
      caption:
        '在診所裏，媽媽的心情怎樣？為甚麼？ | How does Mum feel at the clinic, and why?',
      answer:
        "媽媽好擔心，因為個仔唔舒服。 | She's worried because her son is ill.",
      followUp: '你會點樣安慰佢哋呀？ | How would you comfort them?',
      tip: '多教開心、不開心以外的情緒詞。 | Teach feeling words beyond happy and sad.',
    },
    {
      key: 'planting-event',
      illustration: 'interview_planting',
      speech: '女仔同公公喺花園做緊咩呀？',
      caption:
        '女孩和公公在花園做甚麼？ | What are the girl and her grandpa doing?',
      answer:
        "女仔幫棵苗淋水，公公喺旁邊教佢。 | She's watering a seedling and Grandpa is showing her how.",
      followUp: '邊個飛咗嚟探佢哋呀？ | Who has flown in to visit?',
      tip: '説説兩個人物之間的互動。 | Describe what the two people do with each other.',
    },
    {
      key: 'planting-later',
      format: 'dss',
      illustration: 'interview_planting',
      speech: '過咗一個月，呢個花園會變成點呀？',
      caption:
        '一個月後，這個花園會變成怎樣？ | What will this garden be like in a month?',
      answer:
        '棵苗會長高，開好多花，引好多蝴蝶嚟。 | The seedling will grow and flower, and more butterflies will come.',
      followUp: '佢哋每日要做啲咩呀？ | What must they do each day?',
      tip: '用「會」來説將來的事。 | Use "will" to talk about the future.',
    },
    {
      key: 'library-wrong',
      illustration: 'interview_library',
      speech: '圖書館入面，邊個做得唔啱呀？',
      caption:
        '圖書館裏，誰做得不對？ | Who is doing the wrong thing in the library?',
      answer:
        "中間個男仔做得唔啱，佢又跑又大聲笑。 | The boy in the middle. He's running and laughing loudly.",
      followUp: '佢應該點做呀？ | What should he do?',
      tip: '描述行為，不要説他是壞孩子。 | Describe the behaviour without calling the child naughty.',
    },
    {
      key: 'library-others',
      format: 'dss',
      illustration: 'interview_library',
      speech: '兩個睇緊書嘅女仔覺得點呀？',
      caption:
        '兩個正在看書的女孩覺得怎樣？ | How do the two girls who are reading feel?',
      answer:
        "佢哋唔開心，因為太嘈，睇唔到書。 | They're upset because it's too noisy to read.",
      followUp: '佢哋可以點同個男仔講呀？ | What could they say to the boy?',
      tip: '引導孩子從別人的角度看事情。 | Help your child see it from another point of view.',
    },
    {
      key: 'train-people',
      format: 'traditional',
      illustration: 'interview_train_seat',
      speech: '車廂入面有邊啲人？邊個企，邊個坐呀？',
      caption:
        '車廂裏有誰？誰站着，誰坐着？ | Who is on the train? Who is standing and who is sitting?',
      answer:
        '婆婆揸住拐杖企喺度，男仔同叔叔坐喺度。 | An old lady with a stick is standing. A boy and a man are sitting.',
      followUp: "點解叔叔見唔到婆婆呀？ | Why hasn't the man noticed her?",
      tip: '用年紀或衣着分辨人物。 | Tell people apart by age or clothes.',
    },
    {
      key: 'race-compare',
      format: 'dss',
      illustration: 'interview_lost_race',
      speech: '跑道上兩個小朋友嘅心情有咩唔同呀？',
      caption:
        '跑道上兩個小朋友的心情有甚麼不同？ | How do the two runners feel differently?',
      answer:
        "男仔贏咗好開心，但係女仔未跑到終點，有啲失望。 | The boy is happy he won, but the girl hasn't finished and is disappointed.",
      followUp: '男仔可以為佢做啲咩呀？ | What could the boy do for her?',
      tip: '用「但是」比較兩個人。 | Use "but" to compare two people.',
    },
    {
      key: 'hat-weather',
      illustration: 'interview_windy_hat',
      speech: '公園嘅天氣點呀？發生咗咩事呢？',
      caption:
        '公園的天氣怎樣？發生了甚麼事？ | What is the weather like in the park, and what has happened?',
      answer:
        "好大風，吹走咗婆婆頂帽，男仔跑去幫佢追。 | It's windy. Grandma's hat blew off and the boy is chasing it.",
      followUp: '你點知好大風呀？ | How can you tell it is windy?',
      tip: '風看不見，請孩子找被吹起的東西。 | Wind is invisible, so look for what it moves.',
    },
    {
      key: 'vase-before',
      format: 'dss',
      illustration: 'interview_broken_vase',
      speech: '花樽爛咗，你估之前發生過咩事呀？',
      caption:
        '花瓶破了，你猜之前發生了甚麼事？ | The vase is broken. What do you think happened?',
      answer:
        '男仔喺屋企玩波，個波撞跌咗個花樽。 | The boy played ball indoors and it knocked the vase down.',
      followUp: '玩波應該去邊度呀？ | Where should you play ball?',
      tip: '像偵探一樣，從地上的東西倒推。 | Work backwards from the things on the floor, like a detective.',
    },
    {
      key: 'dinner-compare',
      illustration: 'interview_dinner',
      speech: '呢家人食晚飯，同你屋企有咩相同，有咩唔同呀？',
      caption:
        "這家人吃晚飯，和你家有甚麼異同？ | How is this family's dinner like yours, and how is it different?",
      answer:
        '我哋都有白飯同菜心，不過我屋企仲有湯飲。 | We have rice and choi sum too, but we also have soup.',
      followUp: '圖入面有幾多個人呀？ | How many people are in the picture?',
      tip: '先説圖畫，再連繫自己的生活。 | Describe the picture first, then connect it to home.',
    },
  ],
});
