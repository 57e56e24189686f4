import { defineInterviewCategory } from '../defineInterviewCategory';

export const GENERAL_KNOWLEDGE = defineInterviewCategory({
  id: 'general-knowledge',
  title: { zhHant: '常識', en: 'Our World' },
  illustration: 'tram',
  format: 'traditional',
  questions: [
    {
      key: 'typhoon',
      illustration: 'typhoon',
      speech: '打八號風球，應該點做呀？',
      caption:
        '八號風球時，應該怎樣做？ | What should you do in a Signal 8 typhoon?',
      answer:
        '留喺屋企，唔好行近窗邊。 | Stay at home and keep away from the windows.',
      followUp: "點解唔可以去海邊呀？ | Why mustn't you go to the seaside?",
      tip: '一起看天氣報告，認識警告信號。 | Watch the forecast together and learn the signals.',
    },
    {
      key: 'emergency',
      illustration: 'telephone',
      speech: '有緊急意外，要打幾多號電話求救呀？',
      caption:
        '遇到緊急意外，要打甚麼電話求救？ | Which number do you call in an emergency?',
      answer: '要打九九九。 | Nine, nine, nine.',
      followUp: '打通之後要講啲咩呀？ | What do you say when they answer?',
      tip: '用玩具電話練習，並説明不可打來玩。 | Practise on a toy phone and explain that it is never a game.',
    },
    {
      key: 'firefighter',
      illustration: 'firefighter',
      speech: '呢位係邊個？佢做啲咩㗎？',
      caption: '這是誰？他做甚麼工作？ | Who is this, and what do they do?',
      answer:
        '係消防員，佢會救火同救人。 | A firefighter, who puts out fires and rescues people.',
      followUp: '火警嗰陣可唔可以搭電梯呀？ | Can you use the lift in a fire?',
      tip: "帶孩子走一次大廈的走火通道。 | Walk your building's fire escape route together.",
      readings: { 呢位: 'ni1 wai2' },
    },
    {
      key: 'dentist',
      illustration: 'teeth',
      speech: '牙痛要去搵邊個呀？',
      caption: '牙痛要找誰？ | Who do you see for toothache?',
      answer: '要去睇牙醫。 | The dentist.',
      followUp: '點樣先唔會蛀牙呀？ | How do you keep your teeth healthy?',
      tip: '把牙醫説成幫忙的人，不要用來嚇孩子。 | Present the dentist as a helper, never as a threat.',
    },
    {
      key: 'postman',
      illustration: 'envelope',
      speech: '邊個會將啲信送到我哋屋企呀？',
      caption: '誰把信送到我們家？ | Who brings letters to our homes?',
      answer: '係郵差。 | The postman.',
      followUp:
        '寄信之前要貼啲咩呀？ | What do you stick on a letter before posting it?',
      tip: '一起寄一張卡給親友。 | Post a card to a relative together.',
    },
    {
      key: 'ambulance',
      illustration: 'ambulance',
      speech: '呢架係咩車？有咩用㗎？',
      caption: '這是甚麼車？有甚麼用？ | What is this vehicle for?',
      answer:
        "係救護車，送病人去醫院。 | It's an ambulance. It takes sick people to hospital.",
      followUp:
        '其他車聽到佢響號要點做呀？ | What should other drivers do when they hear it?',
      tip: '「救護車」和「白車」都對，可以教正式名稱。 | Both 救護車 and 白車 are right. Teach the formal name too.',
    },
    {
      key: 'crossing',
      illustration: 'interview_red_light',
      speech: '過馬路見到紅色公仔燈，要點做呀？',
      caption:
        '過馬路時看見紅色人像燈，要怎樣做？ | What do you do when the red man is showing?',
      answer:
        '要停低，等綠色公仔着咗，睇清楚先過。 | Stop, wait for the green man and look before crossing.',
      followUp:
        '綠色公仔閃緊，可唔可以開始過呀？ | May you start crossing when the green man flashes?',
      tip: '過馬路時請孩子告訴你何時可以走。 | At crossings, let your child tell you when it is safe.',
    },
    {
      key: 'harbour',
      illustration: 'victoria_harbour',
      speech: '香港島同九龍中間個海港叫咩名呀？',
      caption:
        '香港島和九龍之間的海港叫甚麼？ | What is the harbour between Hong Kong Island and Kowloon?',
      answer: '叫維多利亞港。 | Victoria Harbour.',
      followUp: '有咩方法可以過海呀？ | How can you get across it?',
      tip: '乘一次渡輪，邊看邊認。 | Ride the ferry and name what you see.',
    },
    {
      key: 'tram',
      illustration: 'tram',
      speech: '呢種車叫咩名？喺邊度搭到㗎？',
      caption:
        '這種車叫甚麼？在哪裏可以乘搭？ | What is this, and where can you ride it?',
      answer:
        "係電車，又叫叮叮，喺香港島搭到。 | It's a tram, or ding-ding. It runs on Hong Kong Island.",
      followUp: '佢同巴士有咩唔同呀？ | How is it different from a bus?',
      tip: '指出路軌和車頂的電線。 | Point out the rails and the overhead wire.',
      readings: { 搭到: 'daap3 dou2' },
    },
    {
      key: 'bauhinia',
      illustration: 'golden_bauhinia',
      speech: '呢朵花喺香港區旗上面都有，係咩花呀？',
      caption:
        "香港區旗上也有這種花，它是甚麼花？ | This flower is on Hong Kong's flag too. What is it?",
      answer: '係洋紫荊。 | The bauhinia.',
      followUp: '區旗係咩顏色㗎？ | What colours are on the flag?',
      tip: '看看硬幣，上面也有洋紫荊。 | Look at a coin. The bauhinia is there too.',
    },
    {
      key: 'transport',
      illustration: 'interview_general_transport',
      speech: '邊啲交通工具係喺天上飛㗎？',
      caption: '哪些交通工具在天上飛？ | Which of these travel in the sky?',
      answer: '飛機同直升機喺天上飛。 | The aeroplane and the helicopter.',
      followUp: '其餘兩樣喺邊度行呀？ | Where do the other two travel?',
      tip: '把玩具分成海、陸、空三類。 | Sort toys into sea, land and air.',
    },
    {
      key: 'dragon-boat',
      illustration: 'dragon_boat',
      speech: '邊個節日會扒龍舟呀？',
      caption: '哪個節日會划龍舟？ | At which festival are dragon boats raced?',
      answer: '係端午節。 | The Dragon Boat Festival, Tuen Ng.',
      followUp: '嗰日會食啲咩呀？ | What do people eat that day?',
      tip: '每個節日記一種食物和一項活動。 | Remember one food and one activity for each festival.',
    },
    {
      key: 'mid-autumn',
      illustration: 'interview_general_mid_autumn',
      speech: '見到呢兩樣嘢，你諗起咩節日呀？',
      caption:
        '這兩樣東西令你想起甚麼節日？ | Which festival do these remind you of?',
      answer:
        '中秋節，會食月餅同玩燈籠。 | Mid-Autumn, with mooncakes and lanterns.',
      followUp: '嗰晚個月亮係咩形狀㗎？ | What shape is the moon that night?',
      tip: '連續幾晚看月亮，留意它的變化。 | Watch the moon change over several nights.',
    },
    {
      key: 'seasons',
      illustration: 'interview_self_season',
      speech: '一年有邊四個季節呀？',
      caption: '一年有哪四個季節？ | What are the four seasons?',
      answer: '春天、夏天、秋天同冬天。 | Spring, summer, autumn and winter.',
      followUp: '而家係咩季節呀？ | Which season is it now?',
      tip: '換季整理衣物時談談天氣。 | Talk about the weather when you swap seasonal clothes.',
    },
    {
      key: 'cold',
      illustration: 'interview_general_cold',
      speech: '天氣好凍，應該揀邊兩樣呀？',
      caption:
        '天氣很冷，應該選哪兩樣？ | Which two would you choose on a cold day?',
      answer: '揀大褸同頸巾。 | The coat and the scarf.',
      followUp: '另外兩樣幾時用呀？ | When would you use the other two?',
      tip: "出門前讓孩子按天氣選衣服。 | Let your child choose clothes for the day's weather.",
    },
    {
      key: 'rainbow',
      illustration: 'rainbow',
      speech: '幾時會見到彩虹呀？',
      caption: '甚麼時候會看見彩虹？ | When can you see a rainbow?',
      answer: '落完雨，出太陽嗰陣。 | When the sun comes out after rain.',
      followUp: '彩虹有啲咩顏色呀？ | Which colours are in it?',
      tip: '背着陽光噴水，可以造出小彩虹。 | Spray water with the sun behind you to make one.',
    },
    {
      key: 'frog',
      illustration: 'tadpole',
      speech: '蝌蚪大個咗會變成咩呀？',
      caption: '蝌蚪長大後會變成甚麼？ | What does a tadpole grow into?',
      answer: '會變成青蛙。 | A frog.',
      followUp: '佢條尾去咗邊呀？ | What happens to its tail?',
      tip: '按次序説：卵、蝌蚪、長腳、青蛙。 | Say the stages in order: egg, tadpole, legs, frog.',
    },
    {
      key: 'butterfly',
      illustration: 'butterfly',
      speech: '蝴蝶細個嗰陣係咩嚟㗎？',
      caption: '蝴蝶小時候是甚麼？ | What is a butterfly when it is young?',
      answer: '係毛毛蟲。 | A caterpillar.',
      followUp:
        '蝴蝶點解成日飛去啲花度呀？ | Why do butterflies visit flowers?',
      tip: '用身體扮演毛蟲、蛹和蝴蝶。 | Act out the caterpillar, the chrysalis and the butterfly.',
    },
    {
      key: 'bee',
      illustration: 'bee',
      speech: '蜜蜂會整啲咩甜甜哋嘅嘢呀？',
      caption: '蜜蜂會製造甚麼甜甜的東西？ | What sweet thing do bees make?',
      answer: '蜜蜂會整蜜糖。 | Honey.',
      followUp:
        '蜜蜂飛埋嚟，應該點做呀？ | What should you do if a bee comes close?',
      tip: '提醒孩子慢慢走開，不要拍打。 | Remind your child to move away slowly without swatting.',
      readings: { 嘢呀: 'je5 aa3' },
    },
    {
      key: 'sea-animals',
      illustration: 'interview_general_sea_animals',
      speech: '邊啲動物住喺海入面呀？',
      caption: '哪些動物住在海裏？ | Which of these live in the sea?',
      answer: '海豚同八爪魚住喺海入面。 | The dolphin and the octopus.',
      followUp: '你仲識咩海洋動物呀？ | Which other sea animals do you know?',
      tip: "可以介紹香港水域的中華白海豚。 | Mention Hong Kong's own pink dolphins.",
    },
    {
      key: 'eggs',
      illustration: 'interview_general_eggs',
      speech: '邊啲動物會生蛋呀？',
      caption: '哪些動物會生蛋？ | Which of these lay eggs?',
      answer: '雞同鴨會生蛋。 | The hen and the duck.',
      followUp: '佢哋兩個仲有咩相同呀？ | How else are those two alike?',
      tip: '引導孩子留意羽毛和翅膀。 | Draw attention to feathers and wings.',
    },
    {
      key: 'panda',
      illustration: 'panda',
      speech: '熊貓最鍾意食啲咩呀？',
      caption: '熊貓最愛吃甚麼？ | What do pandas like to eat?',
      answer: '熊貓最鍾意食竹。 | Bamboo.',
      followUp:
        '仲有咩動物係黑白色㗎？ | Which other animals are black and white?',
      tip: '孩子不知道時，陪他從圖中找線索。 | If your child is unsure, look for clues in the picture.',
    },
    {
      key: 'plants',
      illustration: 'sprout',
      speech: '植物要有啲咩先會長大呀？',
      caption: '植物需要甚麼才會長大？ | What do plants need to grow?',
      answer: '要有水、陽光同空氣。 | Water, sunlight and air.',
      followUp:
        '唔記得淋水會點呀？ | What happens if you forget to water them?',
      tip: '在家種綠豆，每天觀察。 | Grow beans at home and look at them each day.',
      readings: { 會長大: 'wui5 zoeng2 daai6' },
    },
    {
      key: 'milk',
      illustration: 'milk',
      speech: '我哋飲嘅鮮奶係邊度嚟㗎？',
      caption: '我們喝的鮮奶從哪裏來？ | Where does fresh milk come from?',
      answer: '係乳牛嘅奶。 | From cows.',
      followUp: '有咩食物係用奶整㗎？ | Which foods are made from milk?',
      tip: '買菜時談談食物的來源。 | Talk about where food comes from as you shop.',
    },
    {
      key: 'vegetables',
      illustration: 'interview_general_vegetables',
      speech: '邊啲係蔬菜，邊啲係水果呀？',
      caption:
        '哪些是蔬菜？哪些是水果？ | Which are vegetables and which are fruit?',
      answer:
        '菜心同紅蘿蔔係蔬菜，提子同芒果係水果。 | Choi sum and carrot are vegetables. Grapes and mango are fruit.',
      followUp: '點解要多食蔬菜呀？ | Why should we eat plenty of vegetables?',
      tip: '買菜回家後請孩子幫忙分類。 | Let your child sort the shopping.',
    },
    {
      key: 'healthy',
      illustration: 'interview_general_healthy',
      speech: '邊樣小食最健康呀？點解呢？',
      caption:
        '哪種小食最健康？為甚麼？ | Which snack is the healthiest, and why?',
      answer:
        '蘋果最健康，糖同雪糕太甜喇。 | The apple. Sweets and ice cream have too much sugar.',
      followUp:
        '口渴飲咩最好呀？ | What is the best drink when you are thirsty?',
      tip: '用「常吃」和「偶爾吃」代替好與壞。 | Say everyday food and sometimes food, not good and bad.',
    },
    {
      key: 'senses',
      illustration: 'interview_general_senses',
      speech: '鼻哥有咩用呀？',
      caption: '鼻子有甚麼用？ | What is your nose for?',
      answer: '用嚟呼吸同聞嘢。 | Breathing and smelling.',
      followUp: '耳仔同條脷又有咩用呀？ | What about your ears and tongue?',
      tip: '蒙着眼聞水果，猜猜是甚麼。 | Guess fruit by smell with eyes closed.',
    },
    {
      key: 'eyes',
      illustration: 'eye',
      speech: '我哋要點樣保護眼睛呀？',
      caption: '我們要怎樣保護眼睛？ | How do we look after our eyes?',
      answer:
        "睇書要夠光，唔好睇咁耐電話。 | Read in good light and don't look at a phone for long.",
      followUp:
        '眼睛攰嗰陣可以點做呀？ | What can you do when your eyes are tired?',
      tip: '答完這題，一起望向遠處休息一下。 | After this question, look into the distance together.',
    },
    {
      key: 'recycle',
      illustration: 'interview_general_recycle',
      speech: '呢啲嘢用完之後，應該放去邊度呀？',
      caption:
        '這些東西用完後應該放到哪裏？ | Where should these go when we have finished with them?',
      answer: '要分好類，放入回收箱。 | Sort them into the recycling bins.',
      followUp: '膠樽回收之前要點做呀？ | What do you do to a bottle first?',
      tip: '帶孩子到回收點親手分類。 | Take your child to sort things at a recycling point.',
    },
    {
      key: 'save-water',
      illustration: 'wash_hands',
      speech: '點樣可以慳水呀？',
      caption: '怎樣可以節約用水？ | How can we save water?',
      answer:
        '搽番梘同刷牙嗰陣閂水喉。 | Turn off the tap while soaping or brushing.',
      followUp: '咁點樣可以慳電呢？ | And how can we save electricity?',
      tip: "請孩子擔任家中的節水小隊長。 | Make your child the family's tap monitor.",
    },
    {
      key: 'ice',
      illustration: 'interview_general_ice',
      speech: '雪糕擺喺太陽下面會點呀？',
      caption: '雪糕放在太陽下會怎樣？ | What happens to ice cream in the sun?',
      answer: '會溶，因為太陽好熱。 | It melts, because the sun is hot.',
      followUp: '水放入冰格又會點呀？ | What happens to water in the freezer?',
      tip: '用冰塊先猜後試。 | Predict and then test with an ice cube.',
    },
    {
      key: 'float',
      illustration: 'interview_general_float',
      speech: '膠鴨仔同鎖匙放落水，邊樣會浮呀？',
      caption:
        '玩具鴨和鑰匙放進水裏，哪個會浮？ | Which floats, a rubber duck or a key?',
      answer: '膠鴨仔會浮，鎖匙會沉。 | The duck floats and the key sinks.',
      followUp: '仲有啲咩會浮呀？ | What else floats?',
      tip: '洗澡時在大人陪同下試一試。 | Try it together at bath time.',
    },
    {
      key: 'fridge',
      illustration: 'fridge',
      speech: '呢樣係咩電器？有咩用㗎？',
      caption: '這是甚麼電器？有甚麼用？ | What is this appliance for?',
      answer:
        "係雪櫃，可以令食物保持新鮮。 | It's a fridge. It keeps food fresh.",
      followUp:
        '手濕可唔可以掂電掣呀？ | May you touch a switch with wet hands?',
      tip: '用「名稱加用途」介紹家中物品。 | Describe things at home by name and use.',
      readings: { 掂: 'dim3' },
    },
    {
      key: 'scissors',
      illustration: 'scissors',
      speech: '將鉸剪遞俾人，要點樣先安全呀？',
      caption: '怎樣把剪刀遞給別人才安全？ | How do you pass scissors safely?',
      answer:
        '合埋把鉸剪，將手柄向住人哋。 | Close them and offer the handles.',
      followUp: '可唔可以攞住鉸剪跑呀？ | May you run with scissors?',
      tip: "用兒童剪刀示範一次。 | Demonstrate with children's scissors.",
    },
    {
      key: 'library',
      illustration: 'book',
      speech: '想借圖書返屋企睇，可以去邊度呀？',
      caption:
        '想借圖書回家，可以到哪裏？ | Where can you borrow books to take home?',
      answer: '可以去圖書館。 | The library.',
      followUp:
        '借返嚟嘅書要點樣愛惜呀？ | How do you look after a borrowed book?',
      tip: '讓孩子親自借書和還書。 | Let your child borrow and return books in person.',
    },
  ],
});
