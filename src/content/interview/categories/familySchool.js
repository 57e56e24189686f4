import { defineInterviewCategory } from '../defineInterviewCategory';

export const FAMILY_SCHOOL = defineInterviewCategory({
  id: 'family-school',
  title: { zhHant: '家庭與學校', en: 'Home and School' },
  illustration: 'family',
  format: 'both',
  questions: [
    {
      key: 'members',
      format: 'traditional',
      illustration: 'family',
      speech: '你屋企有邊啲人呀？',
      caption: '你家裏有甚麼人？ | Who is in your family?',
      answer:
        '我屋企有四個人：爸爸、媽媽、細佬同我。 | There are four of us: Dad, Mum, my little brother and me.',
      followUp: '邊個年紀最大呀？ | Who is the oldest?',
      tip: '先説人數，再逐一介紹；每個家庭都不同。 | Give the number, then name each person. Every family is different.',
    },
    {
      key: 'holiday',
      format: 'dss',
      illustration: 'interview_picnic',
      speech: '放假你鍾意同屋企人做啲咩呀？',
      caption:
        '假期你喜歡和家人做甚麼？ | What do you like doing with your family on days off?',
      answer:
        '我鍾意同爸爸媽媽去野餐，因為可以放風箏。 | Going on a picnic, because I can fly my kite.',
      followUp: '你會幫手帶啲咩呀？ | What do you help to carry?',
      tip: '提示孩子説出和誰、在哪裏、做甚麼。 | Prompt for who, where and what.',
      readings: { 幫手帶: 'bong1 sau2 daai3' },
    },
    {
      key: 'parents-work',
      format: 'traditional',
      illustration: 'interview_family_parents_work',
      speech: '你爸爸媽媽平時做咩工作㗎？',
      caption: '爸爸媽媽做甚麼工作？ | What work do your parents do?',
      answer:
        '爸爸揸巴士，媽媽喺屋企照顧我哋。 | Dad drives a bus and Mum looks after us at home.',
      followUp: '你覺得佢哋辛唔辛苦呀？ | Do you think their work is hard?',
      tip: '用淺白的話解釋你的工作，不用記職銜。 | Explain your work simply. Job titles do not matter.',
    },
    {
      key: 'mother',
      format: 'dss',
      illustration: 'mother',
      speech: '講吓你媽媽係個點樣嘅人吖。',
      caption: '媽媽是個怎樣的人？ | What is your mum like?',
      answer:
        "媽媽好温柔，我跌親佢會攬住我。 | She's gentle. She hugs me when I fall.",
      followUp: '你會點樣令佢開心呀？ | How do you make her happy?',
      tip: '一個形容詞配一件小事；也可改談其他照顧者。 | Pair one describing word with an example. Any carer can be the subject.',
    },
    {
      key: 'father',
      format: 'dss',
      illustration: 'father',
      speech: '你最鍾意同爸爸玩啲咩呀？',
      caption:
        '你最喜歡和爸爸玩甚麼？ | What do you like playing with your dad?',
      answer:
        '我鍾意同爸爸捉棋，有時我仲贏佢㖭。 | Board games. Sometimes I even beat him.',
      followUp: '你可唔可以講吓點樣玩呀？ | Can you tell me how to play?',
      tip: '請孩子當小老師解釋玩法；也可改談其他家人。 | Let your child explain the rules. Any relative can be the subject.',
    },
    {
      key: 'siblings',
      illustration: 'interview_siblings',
      speech: '你有冇兄弟姊妹呀？',
      caption: '你有兄弟姊妹嗎？ | Do you have brothers or sisters?',
      answer:
        '我冇兄弟姊妹，不過我成日同表姐玩。 | No, but I often play with my cousin.',
      followUp:
        '你哋爭玩具嗰陣會點呀？ | What happens when you both want a toy?',
      tip: '答「有」或「沒有」之後，再多説一句。 | Add one more sentence after yes or no.',
      readings: { 爭玩具: 'zaang1 wun6 geoi6' },
    },
    {
      key: 'grandparents',
      illustration: 'interview_yum_cha',
      speech: '你同公公婆婆或者爺爺嫲嫲會做啲咩呀？',
      caption:
        '你會和祖父母做些甚麼？ | What do you do with your grandparents?',
      answer:
        '我星期日同公公婆婆飲茶，我會夾蝦餃俾佢哋。 | We have dim sum on Sundays, and I pass them the har gow.',
      followUp: '佢哋教過你啲咩呀？ | What have they taught you?',
      tip: '通電話、視像聊天也是相處。 | Phone and video calls count as time together.',
    },
    {
      key: 'chores',
      illustration: 'interview_housework',
      speech: '你喺屋企會幫手做咩家務呀？',
      caption: '你在家會幫忙做甚麼家務？ | Which chores do you help with?',
      answer:
        '我會抹枱，同埋執好自己啲玩具。 | I wipe the table and put my toys away.',
      followUp: '做完之後你覺得點呀？ | How do you feel afterwards?',
      tip: '給孩子一項固定的家務，他自然説得出。 | With one regular chore, the answer comes naturally.',
    },
    {
      key: 'cooking',
      format: 'traditional',
      illustration: 'interview_dinner',
      speech: '你屋企平時邊個煮飯呀？',
      caption: '你家裏平日誰做飯？ | Who cooks at home?',
      answer:
        '平時係婆婆煮飯，佢蒸魚最好食。 | Grandma does. Her steamed fish is the best.',
      followUp: '食飯之前你會幫手做咩呀？ | How do you help before the meal?',
      tip: '吃飯時説説菜名，並向做飯的人道謝。 | Name the dishes at dinner and thank the cook.',
    },
    {
      key: 'room',
      illustration: 'interview_family_room',
      speech: '你最鍾意屋企邊個地方呀？',
      caption: '你最喜歡家裏哪個地方？ | Where is your favourite spot at home?',
      answer:
        '我最鍾意張梳化，可以挨住媽咪睇書。 | The sofa, where I can snuggle up to Mum and read.',
      followUp: '嗰度擺咗啲咩呀？ | What is kept there?',
      tip: '練習用旁邊、上面等詞語説位置。 | Practise position words such as beside and on.',
    },
    {
      key: 'bedtime',
      format: 'traditional',
      illustration: 'sleep',
      speech: '你瞓覺之前會做啲咩呀？',
      caption: '你睡覺前會做甚麼？ | What do you do before bed?',
      answer:
        '我先沖涼，跟住刷牙，最後聽故事。 | First a bath, then I brush my teeth, and last a story.',
      followUp: '你幾點瞓覺呀？ | What time do you go to bed?',
      tip: '用「先、然後、最後」排好次序。 | Use first, then and last to order the steps.',
    },
    {
      key: 'morning',
      format: 'traditional',
      illustration: 'interview_family_morning',
      speech: '朝早起身之後，返學之前，你要做啲咩呀？',
      caption:
        '起牀後、上學前，你要做甚麼？ | What do you do between waking up and school?',
      answer:
        '我會刷牙洗面，換校服，再食早餐。 | I wash, brush my teeth, put on my uniform and have breakfast.',
      followUp: '係邊個叫你起身㗎？ | Who wakes you up?',
      tip: '把早上的步驟畫成圖，讓孩子指着説。 | Draw the morning steps for your child to point at.',
    },
    {
      key: 'story-time',
      illustration: 'interview_bedtime_story',
      speech: '屋企邊個會同你講故事呀？',
      caption: '家裏誰會給你講故事？ | Who reads you stories at home?',
      answer:
        "爸爸晚晚都同我講故事，佢仲會扮大灰狼。 | Dad does, every night. He does the wolf's voice.",
      followUp: '上次講咗咩故事呀？ | What was the last story?',
      tip: '偶爾交換角色，由孩子講給你聽。 | Swap roles sometimes and let your child tell it.',
      readings: { 會同: 'wui5 tung4' },
    },
    {
      key: 'festival',
      format: 'dss',
      illustration: 'interview_new_year',
      speech: '過年嗰陣，你屋企會做啲咩呀？',
      caption:
        '過新年時，你家會做甚麼？ | What does your family do at New Year?',
      answer:
        '我哋會去爺爺屋企拜年，一齊食年糕。 | We visit Grandpa and eat New Year cake together.',
      followUp: '你仲鍾意邊個節日呀？ | Which other festival do you like?',
      tip: '不過農曆年的家庭，可以談自己的節日。 | If you do not keep Lunar New Year, talk about your own festival.',
    },
    {
      key: 'present',
      format: 'dss',
      illustration: 'gift',
      speech: '媽媽生日，你想送啲咩俾佢呀？',
      caption:
        '媽媽生日，你想送她甚麼？ | What would you give Mum for her birthday?',
      answer:
        '我想畫張卡，上面畫滿佢最鍾意嘅花。 | A card covered in her favourite flowers.',
      followUp: '你會同佢講啲咩呀？ | What would you say to her?',
      tip: '引導孩子想對方喜歡甚麼。 | Help your child think about what the other person likes.',
      readings: { 會同: 'wui5 tung4', 媽媽生日: 'maa4 maa1 saang1 jat6' },
    },
    {
      key: 'rules',
      illustration: 'interview_family_rules',
      speech: '你屋企有啲咩規矩呀？',
      caption: '你家裏有甚麼規矩？ | What rules do you have at home?',
      answer:
        '玩完玩具要執好，先可以攞第二樣。 | I tidy one toy away before I take another.',
      followUp: '點解要有呢個規矩呀？ | Why is there that rule?',
      tip: '訂規矩時説明原因，孩子才能解釋。 | Give reasons for rules so that your child can explain them.',
    },
    {
      key: 'mistake',
      format: 'dss',
      illustration: 'shy',
      speech: '你做錯嘢嗰陣，爸爸媽媽會點做呀？',
      caption:
        '你做錯事時，爸爸媽媽會怎樣做？ | What do your parents do when you do something wrong?',
      answer:
        '佢哋會叫我靜一靜，再同我傾下次點做。 | They let me calm down, then we talk about next time.',
      followUp: '之後你會同佢哋講咩呀？ | What do you say to them afterwards?',
      tip: '不要預設答案，聽聽孩子的真實感受。 | Do not script this one. Listen to how it feels to your child.',
      readings: { 會同: 'wui5 tung4' },
    },
    {
      key: 'pet',
      illustration: 'interview_family_pet',
      speech: '你屋企有冇養寵物呀？想唔想養呀？',
      caption:
        '你家有養寵物嗎？想養嗎？ | Do you have a pet, or would you like one?',
      answer:
        "我屋企冇養，我想養金魚，我會日日餵佢。 | We don't. I'd like a goldfish, and I'd feed it every day.",
      followUp: '養寵物要做啲咩呀？ | What does a pet need?',
      tip: '由喜歡談到照顧的責任。 | Move from liking a pet to caring for it.',
    },
    {
      key: 'shopping',
      illustration: 'interview_market',
      speech: '你同屋企人去買嘢嗰陣會做啲咩呀？',
      caption:
        '你和家人買東西時會做甚麼？ | What do you do when you go shopping with your family?',
      answer:
        '我會幫媽媽揀橙，仲會幫手攞袋。 | I help Mum choose oranges and I carry the bag.',
      followUp: '你哋上次買咗啲咩呀？ | What did you buy last time?',
      tip: '讓孩子負責找購物單上的一樣東西。 | Put your child in charge of one thing on the list.',
    },
    {
      key: 'journey',
      format: 'traditional',
      illustration: 'interview_family_journey',
      speech: '你每日點樣返學㗎？',
      caption: '你每天怎樣上學？ | How do you get to school?',
      answer: '我同婆婆搭小巴返學。 | I take the minibus with Grandma.',
      followUp: '沿途會見到啲咩呀？ | What do you see on the way?',
      tip: '上學途中玩「我看見」，累積詞語。 | Play I Spy on the way to build vocabulary.',
    },
    {
      key: 'teacher',
      format: 'traditional',
      illustration: 'teacher',
      speech: '你班主任係邊位呀？佢教你啲咩呀？',
      caption:
        '你的班主任是誰？教你甚麼？ | Who is your class teacher, and what do you learn?',
      answer:
        '係黃老師，佢教我哋數數同唱歌。 | Miss Wong. She teaches us counting and singing.',
      followUp:
        '你最鍾意老師啲咩呀？ | What do you like most about your teacher?',
      tip: "確定孩子説得出老師的姓氏。 | Check that your child knows the teacher's surname.",
    },
    {
      key: 'best-friend',
      illustration: 'friend',
      speech: '你最好嘅朋友係邊個呀？',
      caption: '你最好的朋友是誰？ | Who is your best friend?',
      answer:
        '係樂樂，佢成日同我一齊砌積木。 | Lok Lok. We always build with blocks together.',
      followUp: '點解你鍾意同佢玩呀？ | Why do you like playing together?',
      tip: '除了名字，也説一件一起做的事。 | Add one shared activity to the name.',
    },
    {
      key: 'activity',
      illustration: 'interview_art_class',
      speech: '喺學校你最鍾意做咩活動呀？',
      caption:
        '在學校你最喜歡甚麼活動？ | What is your favourite activity at school?',
      answer:
        '我最鍾意做美勞，可以將啲顏色撈埋一齊。 | Art, because I can mix the colours.',
      followUp: '你最近整咗啲咩呀？ | What did you make recently?',
      tip: '放學時問具體的問題，比「今天怎樣」容易答。 | Specific questions are easier than "How was school?"',
    },
    {
      key: 'snack',
      format: 'traditional',
      illustration: 'interview_family_snack',
      speech: '學校茶點時間，你哋食啲咩呀？',
      caption: '學校的茶點時間吃甚麼？ | What do you eat at snack time?',
      answer:
        '我哋食餅乾同水果，仲有奶飲。 | Biscuits and fruit, with milk to drink.',
      followUp: '食茶點之前要做咩呀？ | What do you do before you eat?',
      tip: '一起看學校的餐單，認識食物名稱。 | Read the school menu together to learn the names.',
    },
    {
      key: 'schoolbag',
      format: 'traditional',
      illustration: 'schoolbag',
      speech: '你個書包入面有啲咩呀？',
      caption: '你的書包裏有甚麼？ | What is in your schoolbag?',
      answer:
        '有手冊、水樽、毛巾同埋一本圖書。 | My handbook, a water bottle, a towel and a book.',
      followUp: '書包係邊個執㗎？ | Who packs it?',
      tip: '讓孩子自己收拾，邊放邊説。 | Let your child pack it, naming each thing.',
    },
    {
      key: 'playtime',
      illustration: 'interview_playground',
      speech: '喺學校玩嗰陣，你同同學玩啲咩呀？',
      caption:
        '遊戲時間你和同學玩甚麼？ | What do you play with your classmates?',
      answer:
        '我哋玩滑梯，一個跟一個咁排隊。 | We go on the slide, one after another.',
      followUp: '玩嗰陣要小心啲咩呀？ | What must you be careful about?',
      tip: '留意孩子有沒有用「我們」，提到同伴。 | Listen for "we" and for mention of other children.',
    },
    {
      key: 'class-rules',
      format: 'traditional',
      illustration: 'blackboard',
      speech: '上堂嗰陣要守啲咩規則呀？',
      caption: '上課時要守甚麼規則？ | What are the rules in class?',
      answer:
        '要留心聽，想講嘢就先舉手。 | Listen carefully, and put your hand up to speak.',
      followUp: '如果個個一齊講會點呀？ | What if everyone talked at once?',
      tip: '用「要做甚麼」來説，比「不准」清楚。 | Saying what to do is clearer than saying what not to do.',
    },
    {
      key: 'helper',
      format: 'dss',
      illustration: 'classmate',
      speech: '你喺學校幫過邊個呀？點樣幫佢㗎？',
      caption:
        '你在學校幫助過誰？怎樣幫忙？ | Who have you helped at school, and how?',
      answer:
        "有個同學開唔到水樽，我幫佢扭開。 | A classmate couldn't open her bottle, so I opened it.",
      followUp: '又有冇人幫過你呀？ | Has anyone helped you?',
      tip: '小事也值得説，真實的例子最動人。 | Small, true examples are the best ones.',
    },
    {
      key: 'outing',
      format: 'dss',
      illustration: 'interview_family_outing',
      speech: '學校帶過你哋去邊度參觀呀？',
      caption:
        '學校帶你們參觀過甚麼地方？ | Where have you been on a school trip?',
      answer:
        '我哋去睇過動物，啲馬騮跳得好高。 | We went to see animals. The monkeys jumped so high.',
      followUp: '你喺嗰度學到啲咩呀？ | What did you learn there?',
      tip: '活動當晚便聊一聊，記憶最清晰。 | Talk about a trip that same evening, while it is fresh.',
      readings: { 學到: 'hok6 dou2' },
    },
    {
      key: 'theme',
      format: 'dss',
      illustration: 'sprout',
      speech: '你最近喺學校學緊啲咩呀？',
      caption: '你最近在學校學甚麼？ | What are you learning about at school?',
      answer:
        '我哋學緊植物，我種咗粒綠豆，已經發芽喇。 | Plants. I planted a bean and it has sprouted.',
      followUp: '你仲想知道啲咩呀？ | What else would you like to find out?',
      tip: "留意學校的主題，在家延伸話題。 | Follow the school's current theme and continue it at home.",
    },
    {
      key: 'after-school',
      illustration: 'interview_family_after_school',
      speech: '放學返到屋企，你會做啲咩呀？',
      caption:
        '放學回家後你會做甚麼？ | What do you do when you get home from school?',
      answer:
        '我先洗手換衫，做完功課就畫畫。 | I wash my hands and change, do my homework and then draw.',
      followUp: '邊個陪你呀？ | Who is with you?',
      tip: '自由玩耍也是好答案，不必羅列興趣班。 | Free play is a good answer. There is no need to list classes.',
      readings: { 返到: 'faan1 dou3' },
    },
    {
      key: 'hard-homework',
      illustration: 'write',
      speech: '遇到唔識做嘅功課，你會點呀？',
      caption:
        '遇到不會做的功課，你會怎樣？ | What do you do when homework is hard?',
      answer:
        '我會自己再試一次，都唔識就問媽咪。 | I try once more, and then I ask Mum.',
      followUp: '你覺得邊樣功課最難呀？ | Which homework do you find hardest?',
      tip: '孩子求助時，先問他試過甚麼。 | When asked for help, first ask what they have tried.',
      readings: { 遇到: 'jyu6 dou2' },
    },
    {
      key: 'primary',
      format: 'dss',
      illustration: 'classmate',
      speech: '你覺得小學同幼稚園有咩唔同呀？',
      caption:
        '小學和幼稚園有甚麼不同？ | How is primary school different from kindergarten?',
      answer:
        "小學大好多，有大操場，仲有好多哥哥姐姐。 | It's much bigger, with a big playground and lots of older children.",
      followUp:
        '升小學你最期待啲咩呀？ | What are you most looking forward to?',
      tip: '經過小學時一起觀察，不要拿小學嚇孩子。 | Look at a primary school together, and never use it as a threat.',
    },
    {
      key: 'why-school',
      format: 'dss',
      illustration: 'school',
      speech: '你點解想嚟我哋學校讀書呀？',
      caption:
        '你為甚麼想來我們學校讀書？ | Why would you like to come to our school?',
      answer:
        '我見到圖書館有好多書，我好想睇。 | I saw lots of books in the library and I want to read them.',
      followUp:
        '你入嚟嗰陣仲見到啲咩呀？ | What else did you see on the way in?',
      tip: '讓孩子説親眼看見的事物，不用背校訓。 | Something your child has seen beats a memorised motto.',
    },
    {
      key: 'thanks',
      format: 'dss',
      illustration: 'loving',
      speech: '你最想多謝屋企邊一個呀？點解呢？',
      caption:
        '你最想感謝哪位家人？為甚麼？ | Who at home would you most like to thank, and why?',
      answer:
        '我想多謝婆婆，落雨佢都嚟接我放學。 | Grandma, because she fetches me even when it rains.',
      followUp: '你會點樣多謝佢呀？ | How will you say thank you?',
      tip: '練習之後，請孩子真的向那位家人道謝。 | Afterwards, let your child go and say it for real.',
    },
  ],
});
