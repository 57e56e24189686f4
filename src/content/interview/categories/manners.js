import { defineInterviewCategory } from '../defineInterviewCategory';

export const MANNERS = defineInterviewCategory({
  id: 'manners',
  title: { zhHant: '禮貌', en: 'Manners' },
  illustration: 'interview_teacher_greeting',
  format: 'traditional',
  questions: [
    {
      key: 'morning',
      illustration: 'interview_greet_teacher',
      speech: '朝早返到學校見到老師，你會講咩呀？',
      caption:
        '早上見到老師，你會説甚麼？ | What do you say to your teacher in the morning?',
      answer:
        '我會笑住講「老師早晨」。 | I smile and say, "Good morning, Miss."',
      followUp: '下晝見到老師又講咩呢？ | What do you say in the afternoon?',
      tip: '大人先主動打招呼，孩子自然會跟着做。 | Greet people first yourself and your child will follow.',
      readings: { 返到: 'faan1 dou3' },
    },
    {
      key: 'sticker',
      illustration: 'interview_sticker',
      speech: '老師送貼紙俾你，你會講咩呀？',
      caption:
        '老師送貼紙給你，你會説甚麼？ | Your teacher gives you a sticker. What do you say?',
      answer:
        '我會雙手接住，講「多謝老師」。 | I take it with both hands and say thank you.',
      followUp: "如果唔係你鍾意嗰款呢？ | What if it isn't the one you like?",
      tip: '收到禮物説「多謝」，並練習雙手接。 | A gift takes 多謝. Practise receiving with both hands.',
    },
    {
      key: 'high-shelf',
      illustration: 'interview_high_shelf',
      speech: '本書擺得太高，你點樣請老師幫手呀？',
      caption:
        '書放得太高，你怎樣請老師幫忙？ | A book is too high. How do you ask for help?',
      answer:
        '老師，唔該你幫我攞嗰本書吖。 | Miss, could you get that book for me, please?',
      followUp: '老師攞咗俾你，你要講咩呀？ | What do you say when you get it?',
      tip: '請人幫忙説「唔該」，和「多謝」分清楚。 | Help takes 唔該, which is different from 多謝.',
    },
    {
      key: 'bump',
      illustration: 'interview_bump',
      speech: '你唔小心撞到同學，要講咩呀？',
      caption:
        '不小心撞到同學，要説甚麼？ | You bump into a classmate. What do you say?',
      answer: '對唔住，你有冇事呀？ | Sorry. Are you all right?',
      followUp: '佢本書跌咗，你會點做呀？ | Her book fell. What will you do?',
      tip: '道歉之後，再關心對方一句。 | Follow an apology with a word of concern.',
      readings: { 撞到: 'zong6 dou2' },
    },
    {
      key: 'forgive',
      illustration: 'interview_fallen_tower',
      speech: '同學整冧你啲積木，同你講對唔住，你會點答呀？',
      caption:
        '同學碰倒你的積木後道歉，你怎樣回答？ | A classmate knocks your blocks down and says sorry. What do you say?',
      answer:
        "唔緊要，我哋一齊再砌過啦。 | Never mind. Let's build it again together.",
      followUp: '如果你仲有少少嬲呢？ | What if you still feel a bit cross?',
      tip: '孩子可以先説不開心，再接受道歉。 | Your child may say they are upset before accepting.',
      readings: { 冧: 'lam3' },
    },
    {
      key: 'knock',
      illustration: 'interview_interview_door',
      speech: '入課室見老師之前，應該點做呀？',
      caption:
        '進課室見老師之前，應該怎樣做？ | What should you do before entering the room?',
      answer:
        '先輕輕敲門，老師叫我先入去。 | Knock gently and wait to be asked in.',
      followUp: '入到去之後要做咩呀？ | What do you do once you are inside?',
      tip: '用家裏的房門玩敲門遊戲。 | Make a game of knocking on a door at home.',
    },
    {
      key: 'sit',
      illustration: 'sit',
      speech: '老師請你坐低，你會點樣坐呀？',
      caption:
        '老師請你坐下，你會怎樣坐？ | The teacher offers you a seat. How do you sit?',
      answer:
        '我會講「唔該老師」，坐直，對腳唔好踢嚟踢去。 | I say thank you, sit up straight and keep my feet still.',
      followUp:
        '走嗰陣張櫈要點呀？ | What do you do with the chair when you leave?',
      tip: '坐得自然舒服便可，不必一動不動。 | Comfortable and attentive is enough. Stillness is not required.',
    },
    {
      key: 'goodbye',
      illustration: 'wave',
      speech: '見完老師要走喇，你會講咩呀？',
      caption:
        '見完老師要離開，你會説甚麼？ | What do you say when it is time to leave?',
      answer: '多謝老師，老師再見！ | Thank you, Miss. Goodbye!',
      followUp: '閂門嗰陣要注意啲咩呀？ | How should you close the door?',
      tip: '先望着老師説完，才轉身離開。 | Finish speaking to the teacher before turning away.',
    },
    {
      key: 'neighbour',
      illustration: 'interview_lift_lobby',
      speech: '等電梯撞到鄰居，你會點做呀？',
      caption:
        '等升降機時遇見鄰居，你會怎樣做？ | You meet a neighbour at the lift. What do you do?',
      answer:
        '我會講「姨姨你好」，等佢出咗先入去。 | I say hello and let her out before I go in.',
      followUp: "喺電梯入面唔應該做咩呀？ | What shouldn't you do in a lift?",
      tip: '害羞的孩子可以由點頭、揮手開始。 | A shy child can begin with a nod or a wave.',
      readings: { 撞到: 'zong6 dou2' },
    },
    {
      key: 'seat',
      illustration: 'interview_train_seat',
      speech: '搭車見到婆婆冇位坐，你會點做呀？',
      caption:
        '乘車時看見婆婆沒有座位，你會怎樣做？ | An old lady has no seat on the train. What do you do?',
      answer:
        '我會講「婆婆，請坐」，然後捉實扶手。 | I say, "Please sit here," and then hold the pole.',
      followUp: '仲有邊啲人需要坐呀？ | Who else might need a seat?',
      tip: '乘車時一起看看關愛座的標誌。 | Look at the priority seat sign together.',
      readings: { 冇位: 'mou5 wai2' },
    },
    {
      key: 'dinner',
      illustration: 'interview_dinner',
      speech: '同屋企人食飯，開始食之前要講咩呀？',
      caption:
        '和家人吃飯前，要説甚麼？ | What do you say before a family meal?',
      answer:
        '等齊人，講「婆婆食飯，爸爸食飯」。 | I wait for everyone and invite Grandma and Dad to eat.',
      followUp:
        '食飽咗想離開，要講咩呀？ | What do you say before leaving the table?',
      tip: '每天晚飯都是練習的機會。 | Every dinner is a chance to practise.',
    },
    {
      key: 'chopsticks',
      illustration: 'interview_manners_chopsticks',
      speech: '食飯嗰陣，有啲咩係唔應該做㗎？',
      caption: "吃飯時有甚麼不應該做？ | What shouldn't you do while eating?",
      answer:
        "唔好含住飯講嘢，唔好用筷子敲碗。 | Don't talk with your mouth full or tap the bowl with chopsticks.",
      followUp:
        '想食好遠嗰碟餸，可以點講呀？ | How do you ask for a dish that is far away?',
      tip: '每次只提醒一項餐桌禮儀。 | Work on one table manner at a time.',
    },
    {
      key: 'phone',
      illustration: 'interview_mum_on_phone',
      speech: '媽媽講緊電話，你有嘢想同佢講，點做好呀？',
      caption:
        '媽媽在講電話，你想跟她説話，怎麼辦？ | Mum is on the phone and you want to talk. What do you do?',
      answer: '我會靜靜哋等佢講完先。 | I wait quietly until she has finished.',
      followUp: '如果係好緊急嘅事呢？ | What if it is an emergency?',
      tip: '約定一個手勢，並説明緊急時可以打斷。 | Agree on a signal, and explain that emergencies may interrupt.',
    },
    {
      key: 'answer-phone',
      illustration: 'telephone',
      speech: '嫲嫲打電話嚟搵爸爸，你會點講呀？',
      caption:
        '祖母來電找爸爸，你會怎樣説？ | Grandma phones to speak to Dad. What do you say?',
      answer:
        "嫲嫲你好，請你等一等，我去叫爸爸。 | Hello, Grandma. One moment, please. I'll get Dad.",
      followUp: '如果爸爸沖緊涼呢？ | What if Dad is in the shower?',
      tip: '用玩具電話輪流扮演。 | Take turns with a toy phone.',
    },
    {
      key: 'visit',
      illustration: 'interview_visit_friend',
      speech: '去朋友屋企玩，姨姨請你食餅，你會點講呀？',
      caption:
        "到朋友家，阿姨請你吃餅乾，你會怎樣説？ | Your friend's mum offers you a biscuit. What do you say?",
      answer: '多謝姨姨，我攞一塊就夠喇。 | Thank you. One is enough for me.',
      followUp:
        "如果你唔想食，可以點講呀？ | What can you say if you don't want one?",
      tip: '也要練習有禮貌地拒絕。 | Practise saying no politely too.',
    },
    {
      key: 'guest',
      illustration: 'interview_manners_guest',
      speech: '有客人嚟你屋企，你會點樣招呼佢呀？',
      caption:
        '客人來你家，你會怎樣招呼？ | How do you welcome a guest to your home?',
      answer:
        '我會講「歡迎你，請坐」，再請佢飲水。 | I say, "Welcome, please sit down," and offer some water.',
      followUp: '客人走嗰陣你會講咩呀？ | What do you say when they leave?',
      tip: '客人到訪前，給孩子一項小任務。 | Give your child one small job before guests arrive.',
    },
    {
      key: 'red-packet',
      illustration: 'interview_new_year',
      speech: '拜年收利是嗰陣，你會講咩呀？',
      caption:
        '拜年收利是時，你會説甚麼？ | What do you say when you are given a red packet?',
      answer:
        '恭喜發財，身體健康！多謝嫲嫲！ | Happy New Year and good health! Thank you, Grandma!',
      followUp: '可唔可以即刻拆開嚟睇呀？ | Should you open it straight away?',
      tip: '教兩句孩子明白意思的祝福語便夠。 | Two greetings that your child understands are plenty.',
    },
    {
      key: 'borrow',
      illustration: 'interview_no_crayons',
      speech: '你想借同學支蠟筆，會點問呀？',
      caption:
        '你想借同學的蠟筆，會怎樣問？ | How do you ask to borrow a crayon?',
      answer: '請問可唔可以借支蠟筆俾我呀？ | Please may I borrow a crayon?',
      followUp: '用完之後要點做呀？ | What do you do when you have finished?',
      tip: '問完要等對方答應才拿。 | After asking, wait for a yes before taking it.',
    },
    {
      key: 'library',
      illustration: 'interview_library',
      speech: '喺圖書館入面要點樣先有禮貌呀？',
      caption: '在圖書館怎樣才有禮貌？ | How do you behave in a library?',
      answer:
        '要細細聲，慢慢行，睇完書放返好。 | Speak softly, walk, and put books back.',
      followUp: "點解唔可以大聲講嘢呀？ | Why mustn't you talk loudly?",
      tip: '在家比較大聲、小聲和耳語。 | Try loud, soft and whispering voices at home.',
      readings: { 嘢呀: 'je5 aa3' },
    },
    {
      key: 'sneeze',
      illustration: 'interview_sneeze',
      speech: '想打乞嗤嗰陣，應該點做呀？',
      caption:
        '想打噴嚏時，應該怎樣做？ | What should you do when you need to sneeze?',
      answer:
        '用紙巾揞住口同鼻，之後去洗手。 | Cover my mouth and nose with a tissue, then wash my hands.',
      followUp: '冇紙巾嘅話點算呀？ | What if you have no tissue?',
      tip: '示範用手肘內側遮掩口鼻。 | Show how to sneeze into an elbow.',
    },
    {
      key: 'repeat',
      illustration: 'ear',
      speech: '聽唔清楚老師嘅問題，你會點講呀？',
      caption:
        "聽不清楚老師的問題，你會怎樣説？ | What do you say if you didn't hear the question?",
      answer:
        '唔好意思，老師，可唔可以再講一次呀？ | Sorry, Miss, could you say that again?',
      followUp:
        "如果聽清楚都唔識答呢？ | What if you hear it but don't know the answer?",
      tip: '讓孩子知道請人重複不是犯錯。 | Let your child know that asking again is not a mistake.',
    },
    {
      key: 'toilet',
      illustration: 'interview_tummy_ache',
      speech: '上堂嗰陣想去洗手間，你會點講呀？',
      caption:
        '上課時想去洗手間，你會怎樣説？ | How do you ask to go to the toilet in class?',
      answer:
        '我會舉手問：「老師，我可唔可以去洗手間呀？」 | I put my hand up and ask, "May I go to the toilet?"',
      followUp: '去完洗手間要記得做咩呀？ | What must you remember afterwards?',
      tip: '告訴孩子面試途中也可以提出。 | Tell your child that it is fine to ask during an interview.',
    },
    {
      key: 'queue',
      illustration: 'interview_bus_queue',
      speech: '等巴士嗰陣好多人，應該點做呀？',
      caption:
        '等巴士時人很多，應該怎樣做？ | Lots of people are waiting for the bus. What should you do?',
      answer:
        "要排隊，唔好推人，一個一個上車。 | Queue up, don't push, and get on one at a time.",
      followUp:
        '有人擋住你落車，你會點講呀？ | What do you say if someone is in your way?',
      tip: '外出時讓孩子找出隊尾在哪裏。 | Let your child find the end of the queue.',
    },
    {
      key: 'cleaner',
      illustration: 'cleaner',
      speech: '見到清潔姨姨掃緊地，你會點做呀？',
      caption:
        '看見清潔工人在掃地，你會怎樣做？ | You see a cleaner sweeping. What do you do?',
      answer:
        '我會行開少少，同佢講「唔該晒，辛苦你喇」。 | I step aside and thank her for her hard work.',
      followUp:
        '我哋點樣可以令佢冇咁辛苦呀？ | How can we make her job easier?',
      tip: '一起留意每天為我們服務的人。 | Notice the people who help you every day.',
    },
    {
      key: 'praise',
      illustration: 'proud',
      speech: '有人讚你畫畫好靚，你會點答呀？',
      caption:
        '有人稱讚你畫得好，你會怎樣回答？ | Someone praises your drawing. What do you say?',
      answer:
        '多謝你！我畫咗好耐㗎。 | Thank you! I worked on it for a long time.',
      followUp: '你又會點樣讚人哋呀？ | How would you praise someone else?',
      tip: '大方道謝便可，不用否認稱讚。 | A simple thank-you is enough. There is no need to deny it.',
    },
  ],
});
