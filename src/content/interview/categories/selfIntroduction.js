import { defineInterviewCategory } from '../defineInterviewCategory';

export const SELF_INTRODUCTION = defineInterviewCategory({
  id: 'self-introduction',
  title: { zhHant: '自我介紹', en: 'About Me' },
  illustration: 'wave',
  format: 'both',
  tier: 'free',
  questions: [
    {
      key: 'introduce',
      illustration: 'interview_greet_teacher',
      speech: '介紹吓你自己吖。',
      caption: '請介紹一下自己。 | Tell me about yourself.',
      answer:
        "老師早晨！我叫美美，今年五歲，最鍾意畫恐龍。 | Good morning! I'm Mei. I'm five and I love drawing dinosaurs.",
      followUp:
        '你仲有啲咩想話俾我知呀？ | What else would you like to tell me?',
      tip: '名字、年齡加一樣喜好便夠，不用背稿。 | A name, an age and one interest are enough. No script is needed.',
    },
    {
      key: 'name',
      format: 'traditional',
      illustration: 'wave',
      speech: '你叫咩名呀？',
      caption: '你叫甚麼名字？ | What is your name?',
      answer:
        "我叫陳美美，屋企人叫我美美。 | I'm Chan Mei Mei. My family calls me Mei.",
      followUp: '你個名係邊個幫你改㗎？ | Who chose your name?',
      tip: '練習説出全名，説的時候望着對方。 | Practise the full name while looking at the listener.',
    },
    {
      key: 'age',
      format: 'traditional',
      illustration: 'cake',
      speech: '你今年幾多歲呀？',
      caption: '你今年幾歲？ | How old are you?',
      answer: "我今年五歲。 | I'm five.",
      followUp: '出年你幾多歲呀？ | How old will you be next year?',
      tip: '孩子只舉手指時，請他也用句子説一次。 | If your child holds up fingers, ask for the sentence too.',
    },
    {
      key: 'birthday',
      format: 'traditional',
      illustration: 'interview_birthday',
      speech: '你幾時生日呀？',
      caption: '你的生日在哪一天？ | When is your birthday?',
      answer: '我三月八號生日。 | My birthday is on the eighth of March.',
      followUp: '上次生日你點樣慶祝呀？ | How did you celebrate last time?',
      tip: '一起在月曆圈出生日，先記月份。 | Circle the day on a calendar and learn the month first.',
    },
    {
      key: 'district',
      format: 'traditional',
      illustration: 'lion_rock',
      speech: '你住喺邊一區呀？',
      caption: '你住在哪一區？ | Which district do you live in?',
      answer:
        '我住喺沙田，喺屋企望到獅子山。 | I live in Sha Tin. I can see Lion Rock from home.',
      followUp: '你屋企附近有啲咩呀？ | What is near your home?',
      tip: '説出地區便可，散步時認一認附近的地方。 | The district is enough. Name nearby places on a walk.',
    },
    {
      key: 'kindergarten',
      format: 'traditional',
      illustration: 'school',
      speech: '你讀邊間幼稚園，讀邊一班呀？',
      caption:
        '你在哪間幼稚園讀哪一班？ | Which kindergarten and class are you in?',
      answer: "我讀陽光幼稚園，高班。 | I'm in K3 at Sunshine Kindergarten.",
      followUp:
        '你班有幾多位老師呀？ | How many teachers does your class have?',
      tip: '這題有兩部分，留意孩子有沒有答齊。 | This has two parts. Notice whether both are answered.',
      readings: { 多位: 'do1 wai2' },
    },
    {
      key: 'colour',
      illustration: 'rainbow',
      speech: '你最鍾意咩顏色呀？',
      caption: '你最喜歡甚麼顏色？ | What is your favourite colour?',
      answer:
        "我最鍾意黃色，因為好似太陽咁光。 | Yellow, because it's bright like the sun.",
      followUp:
        '呢度有咩嘢係嗰隻顏色㗎？ | What can you see here in that colour?',
      tip: '用「因為」接下去，答案便更完整。 | Adding "because" turns a word into a full answer.',
    },
    {
      key: 'food',
      illustration: 'interview_self_food',
      speech: '你最鍾意食啲咩呀？',
      caption: '你最喜歡吃甚麼？ | What do you like eating most?',
      answer:
        '我最鍾意食雲吞麪，啲蝦好彈牙。 | Wonton noodles. The prawns are so springy.',
      followUp:
        "有冇嘢係你唔鍾意食㗎？ | Is there anything you don't like eating?",
      tip: '吃飯時多用甜、脆、滑等詞語形容食物。 | Use words such as sweet, crunchy and smooth at meals.',
    },
    {
      key: 'toy',
      illustration: 'interview_self_toy',
      speech: '你最鍾意邊件玩具呀？',
      caption: '你最喜歡哪一件玩具？ | Which toy is your favourite?',
      answer:
        '我最鍾意啤啤熊，佢晚晚都陪我瞓覺。 | My teddy. He sleeps with me every night.',
      followUp: '件玩具係點樣得嚟㗎？ | How did you get it?',
      tip: '讓孩子拿着玩具説一次，放下再説一次。 | Try it once holding the toy and once without.',
    },
    {
      key: 'animal',
      illustration: 'interview_self_animal',
      speech: '你最鍾意咩動物呀？點解呢？',
      caption:
        '你最喜歡甚麼動物？為甚麼？ | Which animal do you like best, and why?',
      answer:
        '我最鍾意熊貓，因為佢食竹嗰陣好得意。 | Pandas, because they look so cute eating bamboo.',
      followUp: '你喺邊度見過佢呀？ | Where have you seen one?',
      tip: '引導孩子説出一個外形或動作的特點。 | Draw out one detail of how it looks or moves.',
    },
    {
      key: 'book',
      format: 'dss',
      illustration: 'read',
      speech: '講吓你最鍾意嘅一本書吖。',
      caption: '説説你最喜歡的一本書。 | Tell me about your favourite book.',
      answer:
        '我最鍾意三隻小豬，最細嗰隻好勤力，起咗間磚屋。 | The Three Little Pigs. The youngest works hard and builds a brick house.',
      followUp:
        '你最想做故事入面邊一個呀？ | Who would you like to be in the story?',
      tip: '説出主角和一件事便可，不必複述全書。 | One character and one event will do.',
    },
    {
      key: 'sport',
      illustration: 'interview_self_sport',
      speech: '你鍾意做咩運動呀？',
      caption: '你喜歡做甚麼運動？ | Which sport do you enjoy?',
      answer: '我鍾意游水，我識得浮喺水面喇。 | Swimming. I can float now.',
      followUp: '邊個同你一齊做運動呀？ | Who does it with you?',
      tip: '在公園跑跳也是運動，不一定要上過課。 | Running in the park counts. It need not be a class.',
    },
    {
      key: 'song',
      illustration: 'sing',
      speech: '你鍾意唱咩歌呀？唱兩句嚟聽吓吖。',
      caption:
        '你喜歡唱甚麼歌？請唱兩句。 | Which song do you like? Sing a little.',
      answer:
        '我鍾意唱小星星。（唱兩句） | I like Twinkle, Twinkle. (Sings two lines.)',
      followUp: '呢首歌係邊個教你㗎？ | Who taught you that song?',
      tip: '孩子害羞的話，先陪他唱第一句。 | If your child is shy, sing the first line together.',
    },
    {
      key: 'strength',
      format: 'dss',
      illustration: 'proud',
      speech: '你覺得自己做咩最叻呀？',
      caption: '你覺得自己最擅長甚麼？ | What are you best at?',
      answer:
        '我砌圖最叻，我會先搵四隻角。 | Jigsaws. I find the four corners first.',
      followUp: '你可唔可以教吓我呀？ | Can you teach me how?',
      tip: '平日具體地稱讚，孩子便知道自己的長處。 | Specific everyday praise helps children know their strengths.',
    },
    {
      key: 'future-job',
      format: 'dss',
      illustration: 'interview_self_future_job',
      speech: '你大個想做啲咩呀？',
      caption:
        '你長大後想做甚麼？ | What would you like to be when you grow up?',
      answer:
        '我想做廚師，煮好味嘅嘢俾大家食。 | A chef, so I can cook tasty food for everyone.',
      followUp: '做呢份工要識啲咩呀？ | What do you need to know for that job?',
      tip: "任何志願都可以，重點是孩子自己的理由。 | Any ambition is fine. Your child's own reason matters.",
    },
    {
      key: 'happy',
      format: 'dss',
      illustration: 'happy',
      speech: '最近有咩事令你好開心呀？',
      caption: '最近有甚麼事令你很開心？ | What made you happy recently?',
      answer:
        '星期日我第一次搭纜車，見到好多高樓。 | On Sunday I rode the Peak Tram for the first time and saw lots of towers.',
      followUp: '你有冇話俾邊個知呀？ | Who did you tell about it?',
      tip: '睡前聊一件開心事，累積真實的話題。 | Share one happy moment at bedtime to collect real stories.',
    },
    {
      key: 'sad',
      format: 'dss',
      illustration: 'sad',
      speech: '你唔開心嗰陣會點做呀？',
      caption: '你不開心的時候會怎樣做？ | What do you do when you feel sad?',
      answer:
        '我會攬住媽咪，話俾佢知發生咩事。 | I hug Mum and tell her what happened.',
      followUp: '上次你點解唔開心呀？ | Why were you sad last time?',
      tip: '先接納感受，再談有甚麼方法。 | Accept the feeling first, then talk about what helps.',
    },
    {
      key: 'fear',
      format: 'dss',
      illustration: 'scared',
      speech: '有冇啲咩係你驚㗎？',
      caption: '你有害怕的東西嗎？ | Is there anything you are afraid of?',
      answer:
        "我驚行雷，不過攬住公仔就冇咁驚。 | Thunder, but it's less scary when I hug my toy.",
      followUp:
        '朋友驚嘅話，你會點幫佢呀？ | How would you help a frightened friend?',
      tip: '承認害怕沒有問題，可以補一句怎樣面對。 | It is fine to admit a fear. Add one way of coping.',
    },
    {
      key: 'self-care',
      format: 'traditional',
      illustration: 'interview_self_self_care',
      speech: '有啲咩嘢你識得自己做呀？',
      caption: '有哪些事你會自己做？ | What can you do by yourself?',
      answer:
        '我識自己刷牙同埋着鞋。 | I can brush my teeth and put on my shoes.',
      followUp: '有咩嘢仲要大人幫手呀？ | What do you still need help with?',
      tip: '只説真正做得到的，老師可能請孩子示範。 | Keep it true. A teacher may ask to be shown.',
    },
    {
      key: 'learning',
      format: 'dss',
      illustration: 'bicycle',
      speech: '你最近學識咗啲咩新嘢呀？',
      caption: '你最近學會了甚麼？ | What have you learnt to do lately?',
      answer:
        '我學識踩單車，跌咗幾次先學識㗎。 | Riding a bike. I fell a few times before I could.',
      followUp: '最難係邊一部分呀？ | What was the hardest part?',
      tip: '談談練習的過程，不只談結果。 | Talk about the practice as well as the result.',
      readings: { 嘢呀: 'je5 aa3' },
    },
    {
      key: 'appearance',
      format: 'traditional',
      illustration: 'girl',
      speech: '講吓你自己係咩樣嘅吖。',
      caption: '請形容一下自己的樣子。 | Describe what you look like.',
      answer:
        '我有黑色頭髮，紮住兩條辮，眼睛大大。 | I have black hair in two bunches, and big eyes.',
      followUp: '你似爸爸定似媽媽多啲呀？ | Do you look more like Dad or Mum?',
      tip: '對着鏡子，由頭髮開始逐樣説。 | Use a mirror and start from the hair.',
      readings: { 咩樣: 'me1 joeng2' },
    },
    {
      key: 'clothes',
      format: 'traditional',
      illustration: 'interview_self_clothes',
      speech: '你今日着咗啲咩衫呀？',
      caption: '你今天穿了甚麼？ | What are you wearing today?',
      answer:
        '我着咗藍色衫、短褲，同埋一對紅色波鞋。 | A blue top, shorts and red trainers.',
      followUp: '係邊個幫你揀㗎？ | Who chose them?',
      tip: '練習把顏色和衣物連起來説。 | Practise pairing each colour with its garment.',
    },
    {
      key: 'breakfast',
      format: 'traditional',
      illustration: 'interview_self_breakfast',
      speech: '你今朝食咗咩早餐呀？',
      caption: '你今天早餐吃了甚麼？ | What did you have for breakfast?',
      answer:
        '我食咗麪包同雞蛋，仲飲咗一杯奶。 | Bread and an egg, and a glass of milk.',
      followUp: '早餐係邊個整㗎？ | Who made it?',
      tip: '這題沒有標準答案，照實説便可。 | There is no right answer. Just say what happened today.',
    },
    {
      key: 'season',
      illustration: 'interview_self_season',
      speech: '四個季節，你最鍾意邊個呀？',
      caption: '你最喜歡哪個季節？ | Which season do you like best?',
      answer:
        '我最鍾意夏天，可以去沙灘玩水。 | Summer, because I can play in the sea.',
      followUp: '嗰個季節要着咩衫呀？ | What do you wear in that season?',
      tip: '把季節連繫到孩子做過的活動。 | Link the season to something your child has done.',
    },
    {
      key: 'drawing',
      illustration: 'draw',
      speech: '你平時最鍾意畫啲咩呀？',
      caption: '你平日最喜歡畫甚麼？ | What do you like to draw?',
      answer:
        '我鍾意畫屋企，仲會畫埋我哋一家人。 | My home, with all my family in it.',
      followUp: '你想將幅畫送俾邊個呀？ | Who would you give the picture to?',
      tip: '每次畫完，請孩子介紹自己的作品。 | Invite your child to talk about each finished drawing.',
    },
    {
      key: 'programme',
      illustration: 'television',
      speech: '你鍾意睇咩節目呀？',
      caption: '你喜歡看甚麼節目？ | Which programme do you like watching?',
      answer:
        '我鍾意睇動物節目，我知道企鵝識游水㗎。 | Animal programmes. I found out that penguins can swim.',
      followUp:
        '唔睇電視嗰陣你會做咩呀？ | What do you do when the television is off?',
      tip: '一起看，之後問孩子記得哪一幕。 | Watch together and ask which part they remember.',
    },
    {
      key: 'place',
      format: 'dss',
      illustration: 'interview_self_place',
      speech: '你去過邊度玩，覺得最好玩呀？',
      caption:
        '你去過最好玩的地方是哪裏？ | What is the best place you have been to?',
      answer:
        '我去過長洲，要搭船，仲食咗好大粒魚蛋。 | Cheung Chau. We went by boat and I ate giant fish balls.',
      followUp: '下次你想去邊度呀？ | Where would you like to go next?',
      tip: '翻看照片，回想和誰去、做過甚麼。 | Look at photos to recall who went and what you did.',
    },
    {
      key: 'wish',
      format: 'dss',
      illustration: 'star',
      speech: '如果可以許一個願望，你想要咩呀？',
      caption:
        '如果可以許一個願，你想要甚麼？ | If you had one wish, what would it be?',
      answer:
        '我想識飛，咁就可以飛去探嫲嫲。 | To fly, so I could go and visit Grandma.',
      followUp:
        '願望成真之後，你第一件事做咩呀？ | What would you do first when it came true?',
      tip: '天馬行空也可以，不用改成「乖」答案。 | Let it be fanciful. It need not be a virtuous answer.',
    },
    {
      key: 'improve',
      format: 'dss',
      illustration: 'skipping_rope',
      speech: '有咩嘢你仲未識，好想學識㗎？',
      caption:
        "有甚麼是你還未學會、很想學的？ | What can't you do yet that you want to learn?",
      answer:
        "我仲未識跳繩，我會日日練一陣。 | Skipping. I'll practise a little every day.",
      followUp: '你會搵邊個教你呀？ | Who will you ask to teach you?',
      tip: '用「還未學會」代替「不會」。 | Say "not yet" in place of "can\'t".',
    },
    {
      key: 'feeling-today',
      illustration: 'interview_interview_door',
      speech: '你今日嚟見老師，心情點呀？',
      caption:
        '你今天來見老師，心情怎樣？ | How do you feel about meeting me today?',
      answer: '我有少少緊張，不過都好開心。 | A little nervous, but happy too.',
      followUp: "你有冇嘢想問我呀？ | Is there anything you'd like to ask me?",
      tip: '告訴孩子緊張很平常，可以先深呼吸。 | Tell your child that nerves are normal and a deep breath helps.',
    },
  ],
});
