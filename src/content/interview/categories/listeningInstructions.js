import { defineInterviewCategory } from '../defineInterviewCategory';

export const LISTENING_INSTRUCTIONS = defineInterviewCategory({
  id: 'listening-instructions',
  title: { zhHant: '聽指令', en: 'Listen and Do' },
  illustration: 'clap',
  format: 'both',
  questions: [
    {
      key: 'bus-clap',
      format: 'traditional',
      illustration: 'interview_listening_bus_clap',
      speech: '先指吓巴士，再拍兩下手。',
      caption: '先指巴士，再拍兩下手。 | Point to the bus, then clap twice.',
      answer:
        '（指巴士，拍兩下手）做完喇！ | (Points to the bus and claps twice.) Done!',
      followUp:
        '而家指吓的士，拍三下手。 | Now point to the taxi and clap three times.',
      tip: '請孩子聽完整句才開始做。 | Ask your child to hear the whole sentence before starting.',
    },
    {
      key: 'name-fruit',
      format: 'traditional',
      illustration: 'interview_listening_name_fruit',
      speech: '指住紫色嘅水果，講出佢個名。',
      caption:
        '指着紫色的水果，説出名稱。 | Point to the purple fruit and name it.',
      answer:
        '（指提子）呢啲係提子。 | (Points to the grapes.) These are grapes.',
      followUp:
        '再指住紅色嗰個，講出佢個名。 | Now point to the red one and name it.',
      tip: '留意孩子是否既指又説。 | Check that your child both points and speaks.',
    },
    {
      key: 'nose-ear',
      format: 'traditional',
      illustration: 'happy',
      speech: '一隻手摸鼻哥，另一隻手摸耳仔。',
      caption:
        '一隻手摸鼻子，另一隻手摸耳朵。 | Touch your nose with one hand and an ear with the other.',
      answer: '（同時摸鼻同耳仔） | (Touches nose and ear together.)',
      followUp: '而家兩隻手交換。 | Now swap hands.',
      tip: '做亂了便一起笑，再慢慢試。 | Laugh off a muddle and try again slowly.',
    },
    {
      key: 'stand-turn',
      illustration: 'stand',
      speech: '企起身，轉一個圈，再坐返低。',
      caption:
        '站起來，轉一個圈，再坐下。 | Stand up, turn round once and sit down.',
      answer: '（企起身，轉圈，坐低） | (Stands, turns and sits.)',
      followUp: '你頭先第二個動作係咩呀？ | What was the second thing you did?',
      tip: '三個步驟太多的話，先由兩個開始。 | If three steps are too many, begin with two.',
      readings: { 坐返: 'co5 faan1', 轉一個圈: 'zyun3 jat1 go3 hyun1' },
    },
    {
      key: 'animal-sound',
      illustration: 'interview_listening_animal_sound',
      speech: '指吓中間嗰隻動物，再扮佢叫。',
      caption:
        '指着中間的動物，再學牠叫。 | Point to the middle animal and make its sound.',
      answer: '（指牛）哞！ | (Points to the cow.) Moo!',
      followUp: '左邊嗰隻又點叫呀？ | What sound does the left one make?',
      tip: '先確定孩子明白「中間」。 | First check that your child understands middle.',
    },
    {
      key: 'order',
      format: 'traditional',
      illustration: 'interview_listening_order',
      speech: '順住次序指：擦膠、鉸剪、鉛筆。',
      caption:
        '依次序指：橡皮擦、剪刀、鉛筆。 | Point in this order: rubber, scissors, pencil.',
      answer:
        '（指擦膠、鉸剪、鉛筆） | (Points to the rubber, scissors and pencil.)',
      followUp: "邊一樣我冇講過呀？ | Which one didn't I say?",
      tip: '教孩子小聲複述，幫助記憶。 | Whispering the list helps to hold it in mind.',
    },
    {
      key: 'not-food',
      format: 'traditional',
      illustration: 'interview_listening_not_food',
      speech: '指住唔食得嗰樣嘢。',
      caption: '指着不能吃的東西。 | Point to the one you cannot eat.',
      answer:
        "（指波）個波唔食得。 | (Points to the ball.) You can't eat a ball.",
      followUp: '而家指晒所有食得嘅嘢。 | Now point to everything you can eat.',
      tip: '「不」字最易聽漏，可以重播一次。 | The word "not" is easy to miss, so replay it if needed.',
    },
    {
      key: 'big-small',
      format: 'traditional',
      illustration: 'interview_listening_big_small',
      speech: '先指細嘅啤啤熊，再同大嘅揮手。',
      caption:
        '先指小的玩具熊，再向大的揮手。 | Point to the small teddy, then wave at the big one.',
      answer:
        '（指右邊嗰隻，向左邊嗰隻揮手） | (Points to the right one and waves at the left one.)',
      followUp: '而家同細嗰隻講早晨。 | Now say good morning to the small one.',
      tip: '兩個對象配兩個動作，留意有沒有對調。 | Two things take two actions. Watch for a swap.',
    },
    {
      key: 'above',
      format: 'traditional',
      illustration: 'interview_listening_above',
      speech: '指住狗仔上面嗰樣嘢。',
      caption: '指着小狗上面的東西。 | Point to what is above the dog.',
      answer: "（指雀仔）係雀仔。 | (Points to the bird.) It's the bird.",
      followUp: '風箏下面係咩呀？ | What is below the kite?',
      tip: '收拾時多用上面、下面來指示。 | Use above and below when tidying up.',
    },
    {
      key: 'right-hand',
      format: 'traditional',
      illustration: 'hand',
      speech: '舉起右手，再用左手摸個頭。',
      caption:
        '舉起右手，再用左手摸頭。 | Raise your right hand, then touch your head with your left.',
      answer:
        '（舉右手，左手摸頭） | (Raises the right hand; left hand on head.)',
      followUp:
        '而家放低右手，踏兩下左腳。 | Now lower your right hand and stamp your left foot twice.',
      tip: '示範時和孩子面向同一方向。 | Face the same way as your child to demonstrate.',
    },
    {
      key: 'count-jump',
      illustration: 'interview_listening_count_jump',
      speech: '數吓有幾多隻青蛙，就跳幾多下。',
      caption:
        '數數有多少隻青蛙，就跳多少下。 | Count the frogs and jump that many times.',
      answer: '有三隻。（跳三下） | Three. (Jumps three times.)',
      followUp:
        '如果多一隻，要跳幾多下呀？ | How many jumps with one more frog?',
      tip: '先清出安全的位置，邊跳邊數。 | Clear a safe space and count each jump.',
    },
    {
      key: 'if-sun',
      illustration: 'sun',
      speech: '見到太陽就拍手，見到月亮就合埋眼。',
      caption:
        '看見太陽就拍手，看見月亮就閉上眼。 | Clap if you see a sun. Close your eyes if you see a moon.',
      answer: "（拍手）因為係太陽。 | (Claps.) Because it's a sun.",
      followUp: '如果係月亮，你要做咩呀？ | What would you do for a moon?',
      tip: '這題要選一個動作，不是兩個都做。 | This asks for one action, not both.',
    },
    {
      key: 'before',
      illustration: 'drum',
      speech: '扮打鼓之前，先摸吓膝頭哥。',
      caption:
        '扮打鼓之前，先摸摸膝蓋。 | Before you pretend to drum, touch your knees.',
      answer: '（先摸膝頭，再扮打鼓） | (Touches knees, then drums.)',
      followUp:
        '今次打完鼓之後，先至摸膊頭。 | This time touch your shoulders after drumming.',
      tip: '先聽到的動作不一定先做。 | The action heard first is not always done first.',
    },
    {
      key: 'digits',
      format: 'traditional',
      illustration: 'interview_listening_digits',
      speech: '跟住我講：八、三、五。',
      caption: '跟着説：八、三、五。 | Repeat after me: eight, three, five.',
      answer: '八、三、五。 | Eight, three, five.',
      followUp: '可唔可以倒轉講一次呀？ | Can you say them backwards?',
      tip: "圖中次序不同，孩子要靠耳朵記。 | The picture's order differs, so your child must listen.",
    },
    {
      key: 'sentence',
      format: 'traditional',
      illustration: 'interview_picnic',
      speech: '跟住我講：星期日，我同爸爸媽媽去公園放風箏。',
      caption:
        '跟着説：星期日，我和爸爸媽媽到公園放風箏。 | Repeat: On Sunday I flew a kite in the park with Mum and Dad.',
      answer:
        '星期日，我同爸爸媽媽去公園放風箏。 | On Sunday I flew a kite in the park with Mum and Dad.',
      followUp: '佢哋星期幾去公園呀？ | On which day did they go?',
      tip: '意思齊全便可，不必一字不差。 | The full meaning matters more than the exact words.',
    },
    {
      key: 'shopping',
      illustration: 'interview_listening_shopping',
      speech: '媽媽要買麪包、番茄同牛奶，幫佢指出嚟吖。',
      caption:
        '媽媽要買麪包、番茄和牛奶，請指出來。 | Mum needs bread, a tomato and milk. Point to them.',
      answer:
        '（指麪包、番茄、牛奶） | (Points to the bread, tomato and milk.)',
      followUp: "有邊啲係唔使買㗎？ | Which things doesn't she need?",
      tip: '到超級市場時請孩子記住三樣東西。 | Ask your child to remember three things at the shop.',
    },
    {
      key: 'riddle-rabbit',
      format: 'dss',
      illustration: 'interview_listening_riddle_rabbit',
      speech: '佢耳仔長長，鍾意跳，指吓佢，再扮吓佢。',
      caption:
        '牠耳朵長、愛跳。指出牠，再扮演牠。 | It has long ears and likes to hop. Point to it and act like it.',
      answer:
        '（指兔仔，跳兩下）係兔仔！ | (Points to the rabbit and hops.) The rabbit!',
      followUp: '到你出一條謎語俾我估吖。 | Now make up a riddle for me.',
      tip: '聽齊兩個線索才決定。 | Wait for both clues before deciding.',
    },
    {
      key: 'riddle-umbrella',
      format: 'dss',
      illustration: 'interview_listening_riddle_umbrella',
      speech: '落雨要用，用完要收埋，指吓係邊樣，再扮打開佢。',
      caption:
        '下雨時用，用完收起。指出它，再扮打開它。 | You use it in the rain and fold it after. Point, then mime opening it.',
      answer:
        '（指雨遮，扮開遮）係雨遮。 | (Points to the umbrella and mimes.) The umbrella.',
      followUp: '其餘兩樣幾時用呀？ | When do you use the other two?',
      tip: '平日玩「説用途、猜物件」。 | Play guessing objects from their use.',
    },
    {
      key: 'except',
      format: 'traditional',
      illustration: 'interview_listening_except',
      speech: '除咗隻蟹，其他動物都指一次。',
      caption:
        '除了螃蟹，其他動物都指一次。 | Point to every animal except the crab.',
      answer: '（指魚、鯨魚、馬） | (Points to the fish, whale and horse.)',
      followUp:
        '今次除咗馬，全部都指。 | This time point to all except the horse.',
      tip: '不明白「除了」的話，用手遮住螃蟹示範。 | If "except" is new, cover the crab to show it.',
    },
    {
      key: 'shapes',
      format: 'traditional',
      illustration: 'interview_number_shape_sides',
      speech: '用手指喺空中畫個圓形，再畫個三角形。',
      caption:
        '用手指在空中畫圓形，再畫三角形。 | Draw a circle in the air, then a triangle.',
      answer: '（先畫圓形，再畫三角形） | (Draws a circle, then a triangle.)',
      followUp:
        '仲有邊個圖形未畫呀？畫埋佢吖。 | Which shape is left? Draw that too.',
      tip: '動作大一點，較容易看出形狀。 | Big movements make the shapes clearer.',
    },
    {
      key: 'rhythm',
      illustration: 'clap',
      speech: '拍一下手，拍兩下大髀，再拍一下手。',
      caption:
        '拍一下手，拍兩下大腿，再拍一下手。 | Clap once, pat your legs twice and clap again.',
      answer: '（拍手，拍腿兩下，拍手） | (Clap, pat, pat, clap.)',
      followUp:
        '到你作一個節奏，等我跟住做。 | Make up a rhythm for me to copy.',
      tip: '先慢後快，次數準確最重要。 | Start slowly. The number of beats matters most.',
    },
    {
      key: 'faces',
      format: 'dss',
      illustration: 'interview_listening_faces',
      speech: '先扮好嬲，再扮好驚訝，最後笑一個。',
      caption:
        '先扮生氣，再扮驚訝，最後笑一笑。 | Look angry, then surprised, and finish with a smile.',
      answer:
        '（扮嬲，扮驚訝，笑） | (Looks angry, then surprised, then smiles.)',
      followUp: '咩事會令你好驚訝呀？ | What would surprise you?',
      tip: '對着鏡子玩，幫助孩子放鬆。 | Playing this at a mirror helps children relax.',
    },
    {
      key: 'opposite',
      format: 'dss',
      illustration: 'interview_listening_opposite',
      speech: '我哋玩相反遊戲。我講「坐低」，你要做咩呀？',
      caption:
        '玩相反遊戲：我説「坐下」，你要做甚麼？ | Let\'s play opposites. I say "sit down". What do you do?',
      answer: '（企起身）我要企起身。 | (Stands.) I stand up.',
      followUp: '我講「擘大眼」呢？ | What if I say "open your eyes"?',
      tip: '給孩子幾秒時間，先想後做。 | Allow a few seconds to think before moving.',
    },
    {
      key: 'freeze',
      format: 'dss',
      illustration: 'penguin',
      speech: '扮企鵝行三步，然後企定唔好郁。',
      caption:
        '扮企鵝走三步，然後站着不動。 | Waddle three steps like a penguin, then freeze.',
      answer: '（行三步，企定） | (Waddles three steps and freezes.)',
      followUp:
        '而家扮雀仔飛返去座位。 | Now fly back to your seat like a bird.',
      tip: '能夠停下來，和做動作一樣重要。 | Stopping matters as much as moving.',
    },
    {
      key: 'whisper',
      illustration: 'interview_listening_whisper',
      speech: '細細聲講老鼠個名，再大大聲講另一隻動物個名。',
      caption:
        "小聲説出老鼠，再大聲説出另一隻動物。 | Whisper the mouse's name, then say the other animal's loudly.",
      answer: '（細聲）老鼠。（大聲）獅子！ | (Softly) Mouse. (Loudly) Lion!',
      followUp:
        '用啱啱好嘅聲講你自己個名吖。 | Say your own name in a just-right voice.',
      tip: '藉此找出對面的人聽得清楚的聲量。 | Use this to find a voice that carries across a table.',
    },
    {
      key: 'story-detail',
      illustration: 'interview_listening_story_detail',
      speech: '明明去旅行，帶咗三文治同水樽。指吓佢冇帶嘅嘢。',
      caption:
        "明明旅行帶了三文治和水壺。指出他沒有帶的東西。 | Ming took a sandwich and a bottle on a trip. Point to what he didn't take.",
      answer: '（指蘋果同餅乾） | (Points to the apple and the biscuit.)',
      followUp: "去旅行嗰個小朋友叫咩名呀？ | What was the child's name?",
      tip: '先遮住帶了的，剩下的便是答案。 | Cover what he took and see what remains.',
    },
    {
      key: 'path',
      format: 'traditional',
      illustration: 'interview_listening_path',
      speech: '用手指帶兔仔先去大樹，再去搵紅蘿蔔。',
      caption:
        '用手指帶兔子先到大樹，再找紅蘿蔔。 | With your finger, take the rabbit to the tree and then to the carrot.',
      answer:
        '（由兔仔向下去大樹，再向右去紅蘿蔔） | (Traces down to the tree, then right to the carrot.)',
      followUp:
        '而家經過朵花，帶佢返去。 | Now take it back by way of the flower.',
      tip: '邊畫邊説「向下、向右」。 | Say "down" and "right" while tracing.',
    },
    {
      key: 'last',
      format: 'traditional',
      illustration: 'interview_listening_last',
      speech: '巴士排第一。指住排最尾嗰架車，講出佢個名。',
      caption:
        '巴士排第一。指着最後的車，説出名稱。 | The bus is first. Point to the last one and name it.',
      answer: '（指電車）係電車。 | (Points to the tram.) The tram.',
      followUp: '排第二嘅係咩車呀？ | Which one is second?',
      tip: '先找出起點，再找最後。 | Find the start before looking for the end.',
    },
    {
      key: 'fetch',
      illustration: 'interview_listening_fetch',
      speech: '去攞一本書，放喺枱面，再返嚟話我知。',
      caption:
        '拿一本書，放在桌上，再回來告訴我。 | Fetch a book, put it on the table and come back to tell me.',
      answer:
        "（放好本書）老師，我放好喇。 | (Puts the book down.) I've done it, Miss.",
      followUp: '而家將本書放返原位。 | Now put the book back where it was.',
      tip: '最後「回來報告」這一步最易忘記。 | Reporting back is the step most often forgotten.',
      readings: { 返原位: 'faan1 jyun4 wai2' },
    },
    {
      key: 'wait',
      illustration: 'interview_listening_wait',
      speech: '等我數到三，你先至指個氣球。一、二、三！',
      caption:
        '等我數到三，才指氣球。一、二、三！ | Wait until I count to three, then point to the balloon. One, two, three!',
      answer: '（聽到「三」先指氣球） | (Points to the balloon on three.)',
      followUp:
        '今次數到五先指個波。一、二、三、四、五！ | This time point to the ball on five. One, two, three, four, five!',
      tip: '稱讚孩子肯等待，而不是做得快。 | Praise the waiting, not the speed.',
      readings: { 今次數: 'gam1 ci3 sou2' },
    },
  ],
});
