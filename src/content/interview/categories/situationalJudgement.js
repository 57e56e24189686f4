import { defineInterviewCategory } from '../defineInterviewCategory';

export const SITUATIONAL_JUDGEMENT = defineInterviewCategory({
  id: 'situational-judgement',
  title: { zhHant: '情境應對', en: 'What Would You Do?' },
  illustration: 'curious',
  format: 'both',
  questions: [
    {
      key: 'lost',
      illustration: 'interview_lost_in_mall',
      speech: '喺商場唔見咗媽咪，你會點做？',
      caption:
        '在商場和媽媽失散，你會怎樣做？ | You lose Mum in a shopping centre. What do you do?',
      answer:
        '我會企喺度，請附近着制服嘅職員幫手。 | I stay there and ask a worker in uniform to help.',
      followUp:
        "你記唔記得媽咪嘅電話號碼呀？ | Do you know Mum's phone number?",
      tip: '逛商場時一起認一認詢問處。 | Point out the information desk when you are out.',
    },
    {
      key: 'stranger',
      illustration: 'interview_stranger',
      speech: '唔識嘅叔叔請你食糖，叫你跟佢走，你會點做？',
      caption:
        '陌生人請你吃糖，叫你跟他走，你會怎樣做？ | A stranger offers a sweet and asks you to go with him. What do you do?',
      answer:
        '我會大聲講「唔要」，即刻跑去搵屋企人。 | I shout "No!" and run to my family.',
      followUp: '如果佢話識得你媽咪呢？ | What if he says he knows your mum?',
      tip: '告訴孩子這時候不用顧禮貌。 | Tell your child that politeness does not matter here.',
    },
    {
      key: 'friend-falls',
      illustration: 'interview_fallen_friend',
      speech: '有個小朋友跌親喊緊，你會點做？',
      caption:
        '有小朋友跌倒在哭，你會怎樣做？ | A child has fallen and is crying. What do you do?',
      answer:
        '我會問佢痛唔痛，再叫大人嚟幫手。 | I ask if it hurts and fetch a grown-up.',
      followUp: '你會講咩安慰佢呀？ | What would you say to comfort her?',
      tip: '找大人也是幫忙，不必自己扶起傷者。 | Fetching an adult is helping. There is no need to lift her.',
    },
    {
      key: 'spill',
      format: 'traditional',
      illustration: 'interview_spilt_milk',
      speech: '你唔小心打瀉咗杯奶，會點做呀？',
      caption:
        '你不小心打翻了牛奶，會怎樣做？ | You spill your milk. What do you do?',
      answer:
        '我會話俾大人知，再攞布抹乾淨。 | I tell a grown-up and wipe it up with a cloth.',
      followUp: '唔抹會有咩危險呀？ | What could happen if you left it?',
      tip: '真的打翻時，平靜地把抹布交給孩子。 | When it really happens, calmly hand over the cloth.',
    },
    {
      key: 'snatch',
      illustration: 'interview_toy_snatch',
      speech: '同學搶你玩緊嘅機械人，你會點做？',
      caption:
        '同學搶你正在玩的機械人，你會怎樣做？ | A classmate grabs the robot you are playing with. What do you do?',
      answer:
        '我會話：「我玩緊，玩完俾你吖。」 | I say, "I\'m using it. You can have it next."',
      followUp: "佢都唔肯放手呢？ | What if he won't let go?",
      tip: '練習先用説話表達，不行才找老師。 | Practise using words first, then asking a teacher.',
    },
    {
      key: 'alone',
      format: 'dss',
      illustration: 'interview_lonely_child',
      speech: '新同學自己一個坐喺度，你會點做呀？',
      caption:
        '新同學獨自坐着，你會怎樣做？ | A new classmate is sitting alone. What do you do?',
      answer:
        '我會行埋去講我個名，問佢玩唔玩積木。 | I tell her my name and ask if she wants to build with us.',
      followUp: "如果佢唔出聲呢？ | What if she doesn't answer?",
      tip: '談談孩子第一天上學的感受。 | Recall how your child felt on the first day of school.',
    },
    {
      key: 'doorbell',
      format: 'traditional',
      illustration: 'interview_doorbell',
      speech: '媽媽沖緊涼，有人撳門鐘，你會點做？',
      caption:
        '媽媽在洗澡，有人按門鈴，你會怎樣做？ | Mum is in the shower and the doorbell rings. What do you do?',
      answer:
        "我唔會開門，我會去話俾媽媽知。 | I don't open it. I go and tell Mum.",
      followUp: "如果佢話係送貨嘅呢？ | What if they say it's a delivery?",
      tip: '訂一條簡單的規則：只有大人開門。 | Keep one simple rule: only adults open the door.',
    },
    {
      key: 'ball-road',
      format: 'traditional',
      illustration: 'interview_ball_on_road',
      speech: '你個波碌咗出馬路，你會點做？',
      caption:
        '你的球滾到馬路上，你會怎樣做？ | Your ball rolls into the road. What do you do?',
      answer:
        "我唔會追出去，我會請大人幫手。 | I don't chase it. I ask a grown-up for help.",
      followUp: '如果個波俾車轆爛咗呢？ | What if a car squashes it?',
      tip: '讓孩子知道你在乎的是他，不是球。 | Make clear that your child matters and the ball does not.',
    },
    {
      key: 'red-light',
      illustration: 'interview_red_light',
      speech: '紅燈嗰陣，朋友話冇車，叫你一齊衝過去，你會點做？',
      caption:
        '紅燈時朋友叫你一起衝過馬路，你會怎樣做？ | A friend wants you to run across on a red light. What do you do?',
      answer:
        "我會話「唔得，好危險」，叫佢一齊等綠燈。 | I say it's dangerous and ask him to wait for green.",
      followUp: '佢笑你細膽呢？ | What if he calls you a coward?',
      tip: '用角色扮演練習向朋友説「不」。 | Role-play saying no to a friend.',
    },
    {
      key: 'wallet',
      format: 'traditional',
      illustration: 'interview_found_wallet',
      speech: '你喺街見到地下有個銀包，會點做呀？',
      caption:
        '你在街上看見一個錢包，會怎樣做？ | You see a wallet in the street. What do you do?',
      answer:
        '我會話俾媽咪知，一齊交俾警察。 | I tell Mum and we hand it to the police.',
      followUp:
        '唔見銀包嘅人會覺得點呀？ | How does the person who lost it feel?',
      tip: "從失主的感受説起，比講道理有效。 | The owner's feelings teach more than a lecture.",
    },
    {
      key: 'torn-book',
      illustration: 'interview_torn_book',
      speech: '你唔小心整爛咗學校本書，會點做呀？',
      caption:
        '你不小心弄破了學校的書，會怎樣做？ | You tear a school book by accident. What do you do?',
      answer:
        '我會同老師講對唔住，再幫手黐返好。 | I say sorry to the teacher and help to mend it.',
      followUp: '冇人見到，使唔使講呀？ | Should you tell if nobody saw?',
      tip: '孩子認錯時，先稱讚他誠實。 | When your child owns up, praise the honesty first.',
    },
    {
      key: 'fire',
      format: 'traditional',
      illustration: 'interview_smoky_kitchen',
      speech: '你見到廚房着火，好多煙，會點做呀？',
      caption:
        '你看見廚房起火冒煙，會怎樣做？ | You see fire and smoke in the kitchen. What do you do?',
      answer:
        '我會大叫「火燭」，即刻同大人離開，再打九九九。 | I shout "Fire!", get out with a grown-up and call 999.',
      followUp: '可唔可以返轉頭攞玩具呀？ | May you go back for a toy?',
      tip: '強調不要躲起來，也不要自己救火。 | Stress never hiding and never fighting the fire.',
    },
    {
      key: 'kettle',
      illustration: 'interview_hot_kettle',
      speech: '妹妹想掂個熱水煲，你會點做呀？',
      caption:
        '妹妹想碰熱水壺，你會怎樣做？ | Your little sister reaches for a hot kettle. What do you do?',
      answer:
        '我會叫佢「唔好掂」，拖佢行開，再叫大人。 | I say "Don\'t touch", lead her away and call a grown-up.',
      followUp:
        "屋企仲有啲咩唔可以掂㗎？ | What else at home mustn't be touched?",
      tip: '在家走一圈，一起找出會燙的東西。 | Walk round the home and spot the hot things.',
      readings: { 掂: 'dim3' },
    },
    {
      key: 'toy-shop',
      format: 'dss',
      illustration: 'interview_toy_shop',
      speech: '你好想要個機械人，但係媽媽話唔買，你會點呀？',
      caption:
        '你很想要機械人，媽媽卻説不買，你會怎樣？ | You want a robot but Mum says no. What do you do?',
      answer:
        '我會有少少唔開心，不過我可以等生日先。 | I feel a bit sad, but I can wait for my birthday.',
      followUp: '你可以點樣令自己開心返呀？ | How can you cheer yourself up?',
      tip: '容許失望，再一起想等待的方法。 | Allow the disappointment, then plan how to wait.',
      readings: { 開心返: 'hoi1 sam1 faan1' },
    },
    {
      key: 'losing',
      format: 'dss',
      illustration: 'interview_lost_race',
      speech: '賽跑輸咗，你會點呀？',
      caption: '賽跑輸了，你會怎樣？ | You lose a race. What do you do?',
      answer:
        '我會跑埋去終點，恭喜贏咗嘅同學，下次再努力。 | I finish, congratulate the winner and try again next time.',
      followUp:
        '如果你贏咗，會同輸咗嘅人講咩呀？ | If you won, what would you say to the others?',
      tip: '在家玩遊戲不必每次讓孩子贏。 | There is no need to let your child win every game.',
      readings: { 會同: 'wui5 tung4' },
    },
    {
      key: 'unwell',
      format: 'traditional',
      illustration: 'interview_tummy_ache',
      speech: '返學嗰陣肚痛，你會點做呀？',
      caption:
        '上學時肚子痛，你會怎樣做？ | You get a tummy ache at school. What do you do?',
      answer:
        '我會即刻話俾老師知邊度痛。 | I tell the teacher straight away where it hurts.',
      followUp: '如果老師好忙呢？ | What if the teacher is busy?',
      tip: '練習説出哪裏不舒服，不要忍着。 | Practise saying where it hurts, and not putting up with it.',
    },
    {
      key: 'queue-jump',
      illustration: 'interview_slide_queue',
      speech: '排隊玩滑梯，有人打尖，你會點做？',
      caption:
        '排隊玩滑梯時有人插隊，你會怎樣做？ | Someone pushes into the queue for the slide. What do you do?',
      answer:
        '我會好聲好氣咁講：「請你去後面排隊吖。」 | I say nicely, "Please go to the back of the queue."',
      followUp: '點解大家都要排隊呀？ | Why does everyone need to queue?',
      tip: '練習堅定而不兇惡的語氣。 | Practise a voice that is firm but kind.',
    },
    {
      key: 'knock-down',
      illustration: 'interview_fallen_tower',
      speech: '你跑過嗰陣撞冧咗同學嘅積木，佢喊喇，點算呀？',
      caption:
        "你撞倒了同學的積木，她哭了，怎麼辦？ | You knock down a classmate's blocks and she cries. What now?",
      answer: '我會講對唔住，再幫佢砌返。 | I say sorry and help her rebuild.',
      followUp: '下次點樣可以唔再撞到呀？ | How can you avoid it next time?',
      tip: '道歉之後，還要想想怎樣補救。 | After sorry comes putting it right.',
      readings: { 撞到: 'zong6 dou2', 冧: 'lam3' },
    },
    {
      key: 'mum-ill',
      format: 'dss',
      illustration: 'interview_mum_ill',
      speech: '媽媽病咗瞓喺牀，你會點做呀？',
      caption:
        '媽媽病了躺在牀上，你會怎樣做？ | Mum is ill in bed. What do you do?',
      answer:
        '我會攞水俾佢飲，自己靜靜哋玩，等佢休息。 | I bring her water and play quietly so she can rest.',
      followUp: "如果叫極佢都唔醒呢？ | What if you can't wake her?",
      tip: '教孩子緊急時找其他大人或打 999。 | Teach your child to find another adult or call 999 in an emergency.',
    },
    {
      key: 'forgot',
      illustration: 'interview_no_crayons',
      speech: '上堂先發現唔記得帶顏色筆，你會點做？',
      caption:
        '上課時才發現忘了帶顏色筆，你會怎樣做？ | You find you have forgotten your crayons. What do you do?',
      answer:
        '我會話俾老師知，再問同學借。 | I tell the teacher and ask to borrow some.',
      followUp: '點樣先唔會再唔記得呀？ | How will you remember next time?',
      tip: '睡前讓孩子按圖畫清單收拾書包。 | Pack the bag at bedtime from a picture list.',
    },
    {
      key: 'dog',
      format: 'traditional',
      illustration: 'interview_dog_in_park',
      speech: '你好想摸人哋隻狗仔，應該點做呀？',
      caption:
        "你很想摸別人的小狗，應該怎樣做？ | You want to stroke someone's dog. What should you do?",
      answer:
        '先問主人，佢話得先輕輕摸。 | Ask the owner first, and stroke gently if they say yes.',
      followUp: '摸完之後要做咩呀？ | What do you do afterwards?',
      tip: '提醒孩子不要打擾正在吃東西或工作的狗。 | Never disturb a dog that is eating or working.',
    },
    {
      key: 'vase',
      illustration: 'interview_broken_vase',
      speech: '你打爛咗個花樽，地下有碎片，你會點做？',
      caption:
        '你打破了花瓶，地上有碎片，你會怎樣做？ | You break a vase and there are pieces on the floor. What do you do?',
      answer:
        "我唔會掂啲碎片，會叫大人嚟，話係我打爛嘅。 | I don't touch them. I call a grown-up and say I broke it.",
      followUp: "點解唔可以自己執呀？ | Why shouldn't you pick them up?",
      tip: '先顧安全，再談責任。 | Safety comes first and responsibility second.',
    },
    {
      key: 'train-door',
      format: 'traditional',
      illustration: 'interview_missed_train',
      speech: '媽咪上咗車，車門閂咗，你仲喺月台，點算呀？',
      caption:
        '媽媽上了車，車門關了，你還在月台，怎麼辦？ | The train doors close with Mum inside and you on the platform. What now?',
      answer:
        '我會離開車門，留喺月台等，請車站職員幫手。 | I step back, stay on the platform and ask the staff for help.',
      followUp:
        '好唔好自己搭下一班車呀？ | Should you take the next train by yourself?',
      tip: '事先約定：孩子留在原地，大人回來找。 | Agree beforehand: the child stays and the adult comes back.',
    },
    {
      key: 'one-swing',
      format: 'dss',
      illustration: 'interview_one_swing',
      speech: '有個小朋友玩咗好耐千秋都唔落嚟，你會點做？',
      caption:
        '有小朋友一直佔着秋千，你會怎樣做？ | A child has been on the swing for ages. What do you do?',
      answer:
        '我會問佢：「你盪多十下就到我，好唔好呀？」 | I ask, "Ten more swings and then my turn, all right?"',
      followUp: '等嗰陣你可以做啲咩呀？ | What can you do while you wait?',
      tip: '提出具體的建議，對方較易接受。 | A specific suggestion is easier to accept.',
    },
    {
      key: 'left-out',
      format: 'dss',
      illustration: 'interview_lonely_child',
      speech: '你想一齊砌積木，但係同學話唔俾你玩，你會點呀？',
      caption:
        '你想一起砌積木，同學卻不讓你玩，你會怎樣？ | You want to join in but the others say no. What do you do?',
      answer:
        '我會問可唔可以等陣玩，唔得就搵第二個朋友。 | I ask if I can play later, or I find another friend.',
      followUp: '嗰陣你心入面覺得點呀？ | How would you feel inside?',
      tip: '告訴孩子被拒絕不代表自己不好。 | Being turned down does not mean anything is wrong with your child.',
    },
    {
      key: 'out-of-reach',
      format: 'traditional',
      illustration: 'interview_high_shelf',
      speech: '你好想攞櫃頂本書，你會唔會自己爬上去呀？',
      caption:
        '你很想拿櫃頂的書，會自己爬上去嗎？ | You want the book on top of the shelves. Would you climb up for it?',
      answer:
        "我唔會爬，因為會跌親，我會搵老師攞。 | I won't, because I could fall. I'll ask the teacher.",
      followUp: "仲有邊啲地方唔可以爬呀？ | Where else mustn't you climb?",
      tip: '一併談談窗邊和欄杆的危險。 | Talk about windows and railings too.',
      readings: { 櫃頂: 'gwai6 deng2' },
    },
    {
      key: 'stray-cat',
      format: 'dss',
      illustration: 'interview_cat_in_rain',
      speech: '落雨嗰陣，你見到街邊有隻冇人理嘅貓仔，會點做呀？',
      caption:
        '下雨時看見街邊有隻沒人照顧的小貓，你會怎樣做？ | You see a kitten left out in the rain. What do you do?',
      answer:
        '我會話俾爸爸知，請佢打電話搵人救佢。 | I tell Dad and ask him to phone someone to rescue it.',
      followUp: "點解唔好自己抱佢呀？ | Why shouldn't you pick it up yourself?",
      tip: '肯定孩子的愛心，再談安全的做法。 | Welcome the kindness, then discuss the safe way to help.',
    },
    {
      key: 'disliked-food',
      format: 'dss',
      illustration: 'interview_dinner',
      speech: '婆婆夾咗你唔鍾意食嘅菜俾你，你會點做呀？',
      caption:
        '婆婆夾了你不愛吃的菜給你，你會怎樣做？ | Grandma gives you a vegetable you dislike. What do you do?',
      answer: '我會講唔該婆婆，試食一啖先。 | I thank her and try one bite.',
      followUp:
        "試完都唔鍾意，可以點講呀？ | What can you say if you still don't like it?",
      tip: '誠實和體貼可以同時做到。 | It is possible to be honest and considerate at once.',
    },
    {
      key: 'night-fear',
      format: 'dss',
      illustration: 'interview_night_noise',
      speech: '半夜醒咗，間房好黑，你有啲驚，會點做呀？',
      caption:
        '半夜醒來，房間很黑，你有點害怕，會怎樣做？ | You wake in the dark and feel scared. What do you do?',
      answer:
        "我會深呼吸，開盞細燈，仲驚就叫爸爸媽媽。 | I breathe deeply and turn on a lamp. If I'm still scared I call my parents.",
      followUp:
        '諗起啲咩會令你安心啲呀？ | What could you think of to feel safe?',
      tip: '白天先一起練習慢慢呼吸。 | Practise slow breathing together in the daytime.',
    },
    {
      key: 'teasing',
      format: 'dss',
      illustration: 'interview_art_class',
      speech: '有同學打瀉咗水，好驚俾人笑，你會點做呀？',
      caption:
        '有同學打翻了水，很怕被取笑，你會怎樣做？ | A classmate spills water and is afraid of being laughed at. What do you do?',
      answer:
        "我唔會笑佢，我會攞紙巾同佢一齊抹。 | I don't laugh. I get tissues and help him wipe it.",
      followUp:
        '如果有人笑佢，你會講咩呀？ | What would you say if someone laughed?',
      tip: '問孩子：如果是你，你想別人怎樣做？ | Ask what your child would want others to do in his place.',
    },
  ],
});
