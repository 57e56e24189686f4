import { defineInterviewCategory } from '../defineInterviewCategory';

export const GROUP_PROBLEM_SOLVING = defineInterviewCategory({
  id: 'group-problem-solving',
  title: { zhHant: '創意與合作', en: 'Team Ideas' },
  illustration: 'friend',
  format: 'dss',
  questions: [
    {
      key: 'crayons',
      illustration: 'interview_one_crayon_box',
      speech: '三個小朋友得一盒顏色筆，點算好？',
      caption:
        '三個小朋友只有一盒顏色筆，怎麼辦？ | Three children have one box of crayons. What can they do?',
      answer:
        '擺喺中間一齊用，想要同一支就輪流囉。 | Put it in the middle and take turns with the same colour.',
      followUp: '等緊嗰陣可以做咩呀？ | What can you do while you wait?',
      tip: '問問這個方法是否對每個人都公平。 | Ask whether the plan is fair to everyone.',
    },
    {
      key: 'one-picture',
      illustration: 'interview_one_crayon_box',
      speech: '三個人要一齊畫一幅畫，你哋會點分工呀？',
      caption:
        '三個人要合畫一幅畫，你們會怎樣分工？ | Three of you must draw one picture. How do you share the work?',
      answer:
        '先傾好畫咩，我畫天空，佢哋畫屋同樹。 | We agree what to draw. I do the sky and they do the house and trees.',
      followUp: '有人畫咗入你嗰邊呢？ | What if someone draws on your part?',
      tip: '全家合畫一幅畫，先商量再動筆。 | Draw one picture as a family, planning before you start.',
    },
    {
      key: 'tall-tower',
      illustration: 'interview_build_together',
      speech: '點樣先可以將積木砌得又高又穩呀？',
      caption:
        '怎樣才能把積木砌得又高又穩？ | How can you build a tower that is tall and steady?',
      answer:
        '下面擺多啲，一個人扶住，一個人輕輕放上去。 | Use more at the bottom. One holds it while the other adds gently.',
      followUp:
        '冧咗嘅話，你會同隊友講咩呀？ | What do you tell your partner if it falls?',
      tip: '讓孩子動手試，倒了再改良。 | Let your child try, topple and improve.',
      readings: { 會同: 'wui5 tung4', 冧: 'lam3' },
    },
    {
      key: 'two-ideas',
      illustration: 'interview_build_together',
      speech: '你想砌城堡，朋友想砌火車站，點算呀？',
      caption:
        '你想砌城堡，朋友想砌火車站，怎麼辦？ | You want a castle and your friend wants a station. What now?',
      answer:
        '可以砌一個有火車站嘅城堡。 | We can build a castle with a station in it.',
      followUp: "如果積木唔夠呢？ | What if there aren't enough blocks?",
      tip: '試試把兩個主意合成一個。 | Try combining two ideas into one.',
    },
    {
      key: 'cake',
      illustration: 'interview_one_cake',
      speech: '四個小朋友分一個蛋糕，點分先公平呀？',
      caption:
        '四個小朋友分一個蛋糕，怎樣才公平？ | How can four children share one cake fairly?',
      answer:
        '請大人切開一半，再切一半，每人一樣大。 | Ask a grown-up to halve it and halve it again, so all get the same.',
      followUp: '再嚟多個朋友點算呀？ | What if another friend arrives?',
      tip: '用圓形紙摺一摺，看看怎樣等分。 | Fold a paper circle to see equal parts.',
    },
    {
      key: 'party-plan',
      illustration: 'interview_one_cake',
      speech: '你哋要幫同學搞生日會，要準備啲咩呀？',
      caption:
        "你們要為同學辦生日會，要準備甚麼？ | You are planning a classmate's party. What do you need?",
      answer:
        '先問佢鍾意咩，再分工整卡、吹氣球同諗遊戲。 | Ask what he likes, then share out the card, balloons and games.',
      followUp: '你想負責邊樣呀？ | Which job would you like?',
      tip: '下次家庭聚會讓孩子參與計劃。 | Involve your child in planning the next family gathering.',
    },
    {
      key: 'which-game',
      illustration: 'interview_different_games',
      speech: '一個想玩波，一個想跳繩，點樣決定好呀？',
      caption:
        '一個想玩球，一個想跳繩，怎樣決定？ | One wants to play ball and one wants to skip. How do they decide?',
      answer:
        "包剪揼，贏嗰個揀先，之後再玩另一樣。 | Rock, paper, scissors. The winner's game is first, then the other.",
      followUp: '仲有冇第二個方法呀？ | Is there another way?',
      tip: '猜拳、投票、輪流都可以試。 | Try chance, voting and taking turns.',
    },
    {
      key: 'new-game',
      illustration: 'interview_group_new_game',
      speech: '用波、繩同水桶，作一個新遊戲吖。',
      caption:
        '用球、繩和水桶，創作一個新遊戲。 | Invent a game with a ball, a rope and a bucket.',
      answer:
        '將條繩擺喺地下做線，企喺後面拋個波入桶。 | Lay the rope as a line and throw the ball into the bucket from behind it.',
      followUp: '點樣改到細路仔都玩到呀？ | How could a toddler play too?',
      tip: '照孩子説的規則玩一次，他便知道漏了甚麼。 | Play by the rules as given, so that any gaps show.',
      readings: { 玩到: 'waan2 dou2' },
    },
    {
      key: 'tidy',
      illustration: 'interview_messy_room',
      speech: '課室好亂，點樣可以快啲執好呀？',
      caption:
        '課室很亂，怎樣可以快些收拾好？ | The classroom is a mess. How can you tidy it quickly?',
      answer:
        '大家分工，我執積木，佢執公仔同圖書。 | Share the work. I do the blocks and he does the toys and books.',
      followUp:
        '你執完自己嗰份會做咩呀？ | What do you do when your part is done?',
      tip: '小組活動後主動收拾，也是合作。 | Tidying up after a group task is teamwork too.',
    },
    {
      key: 'not-helping',
      illustration: 'interview_messy_room',
      speech: '大家執緊嘢，有個同學唔肯幫手，你會點講呀？',
      caption:
        "大家在收拾，有同學不肯幫忙，你會怎樣説？ | One child won't help to tidy. What do you say?",
      answer:
        '我哋好需要你呀，你幫架車泊返入箱好唔好？ | We need you. Will you park the car in the box?',
      followUp: '佢幫咗手之後，你會講咩呀？ | What do you say once he helps?',
      tip: '邀請比指責有效。 | An invitation works better than blame.',
    },
    {
      key: 'box',
      illustration: 'interview_big_box',
      speech: '一個大紙箱可以變成啲咩呀？講三樣吖。',
      caption:
        '一個大紙箱可以變成甚麼？説三樣。 | Name three things a big box could become.',
      answer:
        '可以變做巴士、小屋，同埋公仔嘅牀。 | A bus, a little house and a bed for toys.',
      followUp: '你想同朋友整邊樣呀？ | Which would you make with a friend?',
      tip: '先求多，不要急着評論。 | Go for many ideas before judging any.',
    },
    {
      key: 'bottle',
      illustration: 'plastic_bottle',
      speech: '空膠樽除咗裝水，仲可以有咩用呀？',
      caption:
        '空膠瓶除了盛水，還有甚麼用？ | What can an empty bottle do besides hold water?',
      answer:
        '可以種花，放啲豆入去仲可以做沙槌。 | It can be a plant pot, or a shaker with beans inside.',
      followUp: '有十個嘅話，可以玩咩呀？ | What could you play with ten?',
      tip: '把物件倒轉、橫放，會有新主意。 | Turning an object over brings new ideas.',
    },
    {
      key: 'circle',
      illustration: 'circle',
      speech: '一個圓形，加幾筆可以變成啲咩呀？',
      caption:
        '一個圓形加幾筆，可以變成甚麼？ | What could a circle become with a few more lines?',
      answer:
        "加啲線就係太陽，加兩隻耳仔就係熊仔。 | With rays it's a sun. With two ears it's a bear.",
      followUp: '兩個圓形又可以變咩呀？ | What about two circles?',
      tip: "輪流加一筆，練習接續別人的主意。 | Add a line in turns to practise building on others' ideas.",
    },
    {
      key: 'heavy',
      illustration: 'interview_heavy_basket',
      speech: '一籃波太重，一個人搬唔郁，有咩辦法呀？',
      caption:
        '一籃球太重，一個人搬不動，有甚麼辦法？ | A basket of balls is too heavy for one. What can be done?',
      answer:
        '兩個人一人抬一邊，或者分幾次搬。 | Two can take a side each, or carry a few at a time.',
      followUp: '邊個方法快啲呀？ | Which way is quicker?',
      tip: '想出兩個方法，再比較。 | Think of two ways, then compare them.',
    },
    {
      key: 'lead-role',
      illustration: 'interview_class_play',
      speech: '做話劇，兩個人都想戴皇冠做主角，點算呀？',
      caption:
        '演話劇時兩人都想當主角，怎麼辦？ | Two children both want the crown and the lead part. What now?',
      answer:
        '可以做兩次，每人做一次主角。 | Do the play twice so that each has a turn.',
      followUp:
        '如果你做唔到主角，你想做咩呀？ | What would you be if not the lead?',
      tip: '談談每個角色為甚麼都重要。 | Talk about why every part matters.',
    },
    {
      key: 'stage-fright',
      illustration: 'interview_class_play',
      speech: '表演嗰陣，隊友唔記得咗句對白，你會點幫佢呀？',
      caption:
        '表演時隊友忘了對白，你會怎樣幫他？ | Your partner forgets a line on stage. How do you help?',
      answer:
        '我會細細聲提佢頭兩個字，再對住佢笑。 | I whisper the first words and smile.',
      followUp: '表演完你會同佢講咩呀？ | What do you say after the show?',
      tip: '幫忙是給提示，不是搶着説。 | Helping means giving a cue, not taking over.',
      readings: { 會同: 'wui5 tung4' },
    },
    {
      key: 'swing-rule',
      illustration: 'interview_one_swing',
      speech: '三個人得一個千秋，你會定咩規則呀？',
      caption:
        '三個人只有一個秋千，你會訂甚麼規則？ | Three children, one swing. What rule would you make?',
      answer:
        '每人盪二十下，等緊嘅人幫手數。 | Twenty swings each, and those waiting do the counting.',
      followUp: '邊個玩先，點決定呀？ | How do you decide who goes first?',
      tip: '訂好規則後，問大家是否同意。 | After making a rule, ask whether everyone agrees.',
    },
    {
      key: 'rainy-day',
      illustration: 'interview_rainy_recess',
      speech: '落雨唔出得去玩，你會提議大家玩咩呀？',
      caption:
        "下雨不能外出，你會提議大家玩甚麼？ | It's too wet to go out. What game do you suggest?",
      answer:
        "不如坐喺地下圍個圈，碌個波俾人，接到就講一種動物。 | Let's sit in a ring and roll the ball. Whoever gets it names an animal.",
      followUp: "有人唔想玩呢？ | What if someone doesn't want to?",
      tip: '用「不如」提出建議，語氣較友善。 | "Let\'s" makes a suggestion friendly.',
    },
    {
      key: 'quiet-member',
      illustration: 'interview_lonely_child',
      speech: '小組入面有個同學一直冇出聲，你會點做呀？',
      caption:
        "小組裏有同學一直沒説話，你會怎樣做？ | Someone in your group hasn't said a word. What do you do?",
      answer:
        '我會問佢：「你覺得點砌好呀？」再等佢講。 | I ask, "How do you think we should build it?" and wait.',
      followUp:
        '佢個主意同你唔同呢？ | What if her idea is different from yours?',
      tip: '小組活動中，聆聽和發言同樣重要。 | In a group, listening counts as much as speaking.',
    },
    {
      key: 'all-talking',
      illustration: 'interview_all_talking',
      speech: '個個都爭住講嘢，聽唔到大家講咩，點算呀？',
      caption:
        '人人爭着説話，誰也聽不清，怎麼辦？ | Everyone talks at once and nobody can hear. What can you do?',
      answer:
        '攞住公仔嗰個先可以講，講完就傳俾下一個。 | Only the one holding the teddy talks, then passes it on.',
      followUp: '人哋講緊嗰陣你要點呀？ | What do you do while others speak?',
      tip: '晚飯時試用「發言玩偶」。 | Try a talking toy at dinner.',
    },
    {
      key: 'bridge',
      illustration: 'interview_river_crossing',
      speech: '你哋要幫雞仔起條橋，會用啲咩，點樣起呀？',
      caption:
        '你們要為小雞建一座橋，會用甚麼？怎樣建？ | Your team must build Chick a bridge. What with, and how?',
      answer:
        '兩邊放大石頭，再一齊抬塊長木板擺上去。 | Put big stones on both sides and lift a long plank on together.',
      followUp: '點知條橋夠唔夠穩呀？ | How will you know it is strong enough?',
      tip: '用紙和積木搭橋，放玩具測試。 | Build one from paper and blocks and test it with a toy.',
    },
    {
      key: 'pack',
      illustration: 'interview_group_pack',
      speech: '你哋組去行山，只可以帶三樣，你會放低邊樣呀？',
      caption:
        '小組去遠足只能帶三樣，你會放下哪一樣？ | Your group can take only three on a hike. Which stays behind?',
      answer:
        '放低啤啤熊，因為水、帽同三文治都有用啲。 | The teddy, because water, a hat and food are more useful.',
      followUp:
        '隊友好想帶嗰樣，你會點講呀？ | What if a teammate really wants it?',
      tip: '用理由説服別人，而不是比大聲。 | Persuade with reasons, not volume.',
    },
    {
      key: 'missing-piece',
      illustration: 'jigsaw',
      speech: '一齊砌圖，砌到最尾唔見咗一塊，點算呀？',
      caption:
        "一起砌拼圖，最後少了一塊，怎麼辦？ | The last piece of your group's jigsaw is missing. What now?",
      answer:
        "大家分頭搵，真係搵唔到就用紙畫返一塊。 | We split up to look. If it's lost, we draw a new one.",
      followUp: '你會先搵邊度呀？ | Where would you look first?',
      tip: '先想辦法，不追究是誰弄丟的。 | Look for a solution, not for who lost it.',
    },
    {
      key: 'invention',
      illustration: 'robot',
      speech: '如果你哋可以發明一個機械人，佢會幫人做咩呀？',
      caption:
        '如果你們可以發明機械人，它會幫人做甚麼？ | If your group invented a robot, how would it help people?',
      answer:
        '佢會幫公公婆婆攞重嘢上樓梯。 | It would carry heavy bags upstairs for old people.',
      followUp: '佢要有啲咩特別嘅部分呀？ | What special parts would it need?',
      tip: '由身邊的人遇到的困難想起。 | Start from a problem that someone you know has.',
    },
    {
      key: 'team-name',
      illustration: 'interview_group_team_name',
      speech: '幫你哋組改個名，再諗句口號吖。',
      caption:
        '為小組起個名字，再想一句口號。 | Think of a name and a cheer for your team.',
      answer:
        '我哋叫彩虹隊：「彩虹彩虹，一齊向前衝！」 | We\'re the Rainbows: "Rainbows, Rainbows, go, go, go!"',
      followUp:
        '其他人揀咗第二個名，你會點呀？ | What if the others choose a different name?',
      tip: '練習主意沒被選中時，仍然投入。 | Practise joining in even when another idea wins.',
    },
  ],
});
