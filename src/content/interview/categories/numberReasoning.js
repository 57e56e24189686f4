import { defineInterviewCategory } from '../defineInterviewCategory';

export const NUMBER_REASONING = defineInterviewCategory({
  id: 'number-reasoning',
  title: { zhHant: '數學', en: 'Numbers' },
  illustration: 'blocks',
  format: 'traditional',
  questions: [
    {
      key: 'count-apples',
      illustration: 'interview_number_count_apples',
      speech: '數吓有幾多個蘋果？',
      caption: '有多少個蘋果？ | How many apples are there?',
      answer: '有四個蘋果。 | There are four apples.',
      followUp: '再加一個係幾多個呀？ | How many with one more?',
      tip: '逐個指着數，最後再説一次總數。 | Point to each one, then say the total again.',
    },
    {
      key: 'count-fish',
      illustration: 'interview_number_count_fish',
      speech: '呢度一共有幾多條魚呀？',
      caption: '一共有多少條魚？ | How many fish are there altogether?',
      answer: '一共有九條魚。 | There are nine fish.',
      followUp: '每一行有幾多條呀？ | How many are in each row?',
      tip: '一行一行地數，不易數漏。 | Counting row by row avoids missing any.',
    },
    {
      key: 'count-stars',
      illustration: 'interview_number_count_stars',
      speech: '數吓有幾多粒星星？',
      caption: '有多少顆星星？ | How many stars are there?',
      answer: '有十三粒星星。 | There are thirteen stars.',
      followUp: '仲差幾多粒先夠十五粒呀？ | How many more make fifteen?',
      tip: '先看出上面兩行是十，再接着數。 | See the top two rows as ten, then count on.',
    },
    {
      key: 'count-kind',
      illustration: 'interview_number_count_kind',
      speech: '呢堆水果入面，有幾多個橙呀？',
      caption: '這些水果中有多少個橙？ | How many of these are oranges?',
      answer: '有四個橙。 | There are four oranges.',
      followUp: '邊種水果最少呀？ | Which fruit is there least of?',
      tip: '先聽清楚要數甚麼，才開始數。 | Hear what to count before starting.',
    },
    {
      key: 'egg-tarts',
      illustration: 'interview_number_egg_tarts',
      speech: '有五個蛋撻，食咗兩個，仲有幾多個？',
      caption:
        '五個蛋撻，吃了兩個，還有多少個？ | There are five egg tarts and two are eaten. How many are left?',
      answer: '仲有三個。 | Three are left.',
      followUp: '再食多一個呢？ | And if one more is eaten?',
      tip: '用手遮住吃掉的兩個，再數剩下的。 | Cover the two that are eaten and count the rest.',
    },
    {
      key: 'ducks',
      illustration: 'interview_number_ducks',
      speech: '有三隻鴨仔，再游嚟兩隻，一共有幾多隻？',
      caption:
        '三隻鴨子，再來兩隻，共有多少隻？ | Three ducks are joined by two more. How many now?',
      answer: '一共有五隻。 | There are five.',
      followUp: '你係點樣計㗎？ | How did you work it out?',
      tip: '由三接着數「四、五」，不用從頭數。 | Count on from three: four, five.',
    },
    {
      key: 'cars',
      illustration: 'interview_number_cars',
      speech: '四架私家車同三架的士，一共有幾多架車？',
      caption:
        '四輛私家車和三輛的士，共有多少輛？ | Four cars and three taxis. How many vehicles?',
      answer: '一共有七架車。 | There are seven.',
      followUp:
        '先數的士，答案一唔一樣呀？ | Is it the same if you count the taxis first?',
      tip: '讓孩子發現次序不同，總數不變。 | Let your child discover that order does not change the total.',
    },
    {
      key: 'balloons',
      illustration: 'interview_number_balloons',
      speech: '有八個氣球，飛走咗三個，仲剩幾多個？',
      caption:
        '八個氣球，飛走三個，還剩多少個？ | Three of eight balloons fly away. How many are left?',
      answer: '仲剩五個。 | Five are left.',
      followUp: '如果全部都飛走晒呢？ | What if they all fly away?',
      tip: '數手指沒有問題，是很好的方法。 | Using fingers is a perfectly good method.',
    },
    {
      key: 'more',
      illustration: 'interview_number_more',
      speech: '貓多啲定狗多啲呀？',
      caption: '貓多還是狗多？ | Are there more cats or more dogs?',
      answer:
        '貓多啲，貓有五隻，狗得三隻。 | More cats: five cats and only three dogs.',
      followUp: '多幾多隻呀？ | How many more?',
      tip: '上下一對一配對，看哪邊有剩。 | Match them one to one and see which has extras.',
    },
    {
      key: 'enough',
      illustration: 'interview_number_enough',
      speech: '每隻兔仔要一條紅蘿蔔，夠唔夠分呀？',
      caption:
        '每隻兔子要一根紅蘿蔔，夠分嗎？ | Each rabbit wants a carrot. Are there enough?',
      answer: '唔夠，仲差一條。 | No, we need one more.',
      followUp:
        '如果每隻要兩條，一共要幾多條呀？ | How many would they need for two each?',
      tip: '開飯時讓孩子按人數分餐具。 | Let your child lay one place for each person.',
    },
    {
      key: 'share-sweets',
      illustration: 'interview_number_share_sweets',
      speech: '六粒糖平均分俾兩個小朋友，每人有幾多粒？',
      caption:
        '六顆糖平均分給兩人，每人有多少顆？ | Two children share six sweets equally. How many each?',
      answer: '每人有三粒。 | Three each.',
      followUp: '分俾三個人又點呢？ | And among three children?',
      tip: '用實物「你一顆、我一顆」分一次。 | Deal out real objects: one for you, one for me.',
      readings: { 粒糖: 'nap1 tong2' },
    },
    {
      key: 'spare-balls',
      illustration: 'interview_number_spare_balls',
      speech: '四隻狗仔，每隻攞一個波，六個波仲剩幾多個？',
      caption:
        '四隻小狗各拿一個球，六個球還剩多少個？ | Four puppies each take one of six balls. How many are spare?',
      answer: '仲剩兩個波。 | Two balls are spare.',
      followUp:
        '再嚟幾多隻狗仔先啱啱好呀？ | How many more puppies would make it just right?',
      tip: '用手指把小狗和球逐一連起來。 | Link each puppy to a ball with a finger.',
    },
    {
      key: 'make-ten',
      illustration: 'interview_number_make_ten',
      speech: '呢度有七隻蛋，仲要幾多隻先夠十隻？',
      caption:
        '這裏有七隻蛋，還要多少隻才夠十隻？ | Here are seven eggs. How many more make ten?',
      answer: '仲要三隻。 | Three more.',
      followUp: '六加幾多係十呀？ | Six and what make ten?',
      tip: '伸出十隻手指，屈起七隻看看。 | Hold up ten fingers and fold down seven.',
    },
    {
      key: 'wheels',
      illustration: 'interview_number_wheels',
      speech: '三架單車一共有幾多個轆呀？',
      caption:
        '三輛單車共有多少個輪子？ | How many wheels do three bicycles have?',
      answer: '一共有六個轆。 | Six wheels.',
      followUp: '四架又有幾多個呢？ | What about four bicycles?',
      tip: '試試兩個兩個地數。 | Try counting in twos.',
    },
    {
      key: 'legs',
      illustration: 'interview_number_legs',
      speech: '一隻雞仔同一隻狗，一共有幾多隻腳？',
      caption:
        '一隻小雞和一隻狗，共有多少隻腳？ | How many legs do a chick and a dog have altogether?',
      answer: '雞仔兩隻，狗四隻，一共六隻腳。 | Two and four make six legs.',
      followUp: '再嚟多隻雞仔呢？ | What if another chick comes?',
      tip: "先分別説出各有多少，再合起來。 | Say each animal's number first, then combine them.",
    },
    {
      key: 'third',
      illustration: 'interview_number_third',
      speech: '由豬仔開始數，排第三嘅係邊個呀？',
      caption: '由小豬數起，誰排第三？ | Starting from the pig, who is third?',
      answer: '排第三嘅係綿羊。 | The sheep is third.',
      followUp: '鴨仔排第幾呀？ | Which place is the duck in?',
      tip: '分清「三個」和「第三個」。 | Distinguish three from third.',
    },
    {
      key: 'between',
      illustration: 'interview_number_between',
      speech: '邊個喺獅子同馬騮中間呀？',
      caption: '誰在獅子和猴子中間？ | Who is between the lion and the monkey?',
      answer: '熊貓喺中間。 | The panda is in the middle.',
      followUp: '最左邊係邊個呀？ | Who is on the far left?',
      tip: '和孩子並排坐，左右方向才一致。 | Sit side by side so that left and right match.',
    },
    {
      key: 'missing',
      illustration: 'interview_number_missing',
      speech: '二、三，跟住係五，中間漏咗邊個數字？',
      caption:
        '二、三、五之間漏了哪個數字？ | Two, three, five. Which number is missing?',
      answer: '漏咗四。 | Four is missing.',
      followUp: '五之後係幾多呀？ | What comes after five?',
      tip: '把整串數字唸出來，便聽得出缺了哪個。 | Saying the run aloud makes the gap easy to hear.',
    },
    {
      key: 'backwards',
      illustration: 'interview_number_backwards',
      speech: '火箭要升空喇，由十倒數到一吖。',
      caption:
        '火箭要升空了，請由十倒數到一。 | The rocket is ready. Count down from ten to one.',
      answer:
        '十、九、八、七、六、五、四、三、二、一！ | Ten, nine, eight, seven, six, five, four, three, two, one!',
      followUp:
        '由一數起，七前面係邊個數呀？ | Counting up, which number comes just before seven?',
      tip: '乘升降機下樓時，一起看着樓層倒數。 | Count the floors down together in the lift.',
    },
    {
      key: 'largest',
      illustration: 'interview_number_largest',
      speech: '呢四個數字，邊個最大呀？',
      caption:
        '這四個數字，哪個最大？ | Which of these four numbers is the greatest?',
      answer: '九最大。 | Nine is the greatest.',
      followUp: '由細到大排一次吖。 | Put them in order from the smallest.',
      tip: '留意孩子會否混淆 6 和 9。 | Watch for 6 and 9 being confused.',
    },
    {
      key: 'twos',
      illustration: 'interview_number_twos',
      speech: '二、四、六，跟住係幾多呀？',
      caption: '二、四、六，接着是多少？ | Two, four, six. What comes next?',
      answer: '跟住係八。 | Eight comes next.',
      followUp: '八之後又係幾多呀？ | And after eight?',
      tip: '收拾襪子時一雙一雙地數。 | Count socks in pairs when tidying.',
    },
    {
      key: 'pattern-ab',
      illustration: 'interview_number_pattern_ab',
      speech: '照住呢個規律，下一個係咩水果呀？',
      caption:
        '按照規律，下一個是甚麼水果？ | Which fruit comes next in the pattern?',
      answer: '下一個係香蕉。 | A banana comes next.',
      followUp: '你點知㗎？ | How do you know?',
      tip: '把規律唸出聲，像唸兒歌一樣。 | Chant the pattern like a rhyme.',
    },
    {
      key: 'pattern-aab',
      illustration: 'interview_number_pattern_aab',
      speech: '睇吓太陽同月亮點排，問號嗰度係咩呀？',
      caption:
        '看看太陽和月亮的排列，問號是甚麼？ | Look at the suns and moons. What goes at the question mark?',
      answer:
        '係月亮，兩個太陽之後就係月亮。 | A moon. It comes after every two suns.',
      followUp: '再下一個又係咩呢？ | And what comes after that?',
      tip: '請孩子用手指圈出重複的一組。 | Ask your child to circle the part that repeats.',
    },
    {
      key: 'shape-sides',
      illustration: 'interview_number_shape_sides',
      speech: '邊個圖形有三條邊、三隻角呀？',
      caption:
        '哪個圖形有三條邊、三個角？ | Which shape has three sides and three corners?',
      answer: '係三角形。 | The triangle.',
      followUp: '邊個圖形冇角㗎？ | Which shape has no corners?',
      tip: '用手指沿着邊畫一圈，邊畫邊數。 | Trace the sides with a finger while counting.',
    },
    {
      key: 'shape-compare',
      illustration: 'interview_number_shape_compare',
      speech: '正方形同長方形有咩唔同呀？',
      caption:
        '正方形和長方形有甚麼不同？ | How are this square and this rectangle different?',
      answer:
        "正方形四條邊一樣長，長方形兩條長兩條短。 | The square's sides are all equal. The rectangle has two long and two short.",
      followUp: '佢哋又有咩相同呀？ | How are they alike?',
      tip: '在家找找這兩種形狀的東西。 | Hunt for both shapes at home.',
    },
    {
      key: 'ball-size',
      illustration: 'interview_number_ball_size',
      speech: '三個波，邊個最大，邊個最細呀？',
      caption:
        '三個球，哪個最大？哪個最小？ | Which ball is the biggest and which is the smallest?',
      answer:
        '中間嗰個最大，右邊嗰個最細。 | The middle one is the biggest and the right one is the smallest.',
      followUp:
        '左邊嗰個同中間嗰個比，係點呀？ | How does the left one compare with the middle one?',
      tip: '鼓勵孩子説出位置，不只用手指。 | Encourage position words as well as pointing.',
    },
    {
      key: 'height',
      illustration: 'interview_number_height',
      speech: '由最矮到最高，講出呢三隻動物吖。',
      caption:
        '由最矮到最高，説出這三隻動物。 | Name these animals from shortest to tallest.',
      answer:
        '貓最矮，跟住係馬，長頸鹿最高。 | The cat, then the horse, then the giraffe.',
      followUp: '你屋企邊個最高呀？ | Who is the tallest in your family?',
      tip: '圖中的次序剛好相反，看孩子有沒有聽清楚。 | The picture is in reverse order, so careful listening matters.',
    },
    {
      key: 'weight',
      illustration: 'interview_number_weight',
      speech: '西瓜同士多啤梨，邊樣重啲呀？',
      caption:
        '西瓜和草莓，哪個較重？ | Which is heavier, a watermelon or a strawberry?',
      answer: '西瓜重啲。 | The watermelon is heavier.',
      followUp: '大嘅嘢係咪一定重啲呀？ | Are big things always heavier?',
      tip: '拿氣球和石頭比一比，看看例外。 | Compare a balloon with a stone to find an exception.',
    },
    {
      key: 'odd-one',
      illustration: 'interview_number_odd_one',
      speech: '邊一樣同其他三樣唔同類呀？',
      caption: '哪一樣和其他三樣不同類？ | Which one does not belong?',
      answer:
        '香蕉唔同類，其他都係車。 | The banana. The others are all vehicles.',
      followUp: '可以換啲咩入去呀？ | What could go in its place?',
      tip: '理由比答案重要，記得問為甚麼。 | The reason matters most, so ask why.',
    },
    {
      key: 'clock',
      illustration: 'interview_three_oclock',
      speech: '睇吓個鐘，而家幾點呀？',
      caption:
        '看看時鐘，現在是甚麼時間？ | Look at the clock. What time is it?',
      answer: "而家三點。 | It's three o'clock.",
      followUp: '過多一個鐘係幾點呀？ | What time will it be in an hour?',
      tip: '先看短針，再看長針是否指着十二。 | Read the short hand first, then check that the long one is on twelve.',
    },
    {
      key: 'weekdays',
      illustration: 'interview_week',
      speech: '一個星期有幾多日呀？',
      caption: '一個星期有多少天？ | How many days are there in a week?',
      answer: '一個星期有七日。 | There are seven days.',
      followUp: '星期三之後係星期幾呀？ | Which day comes after Wednesday?',
      tip: '每天早上一起説今天是星期幾。 | Name the day together every morning.',
    },
    {
      key: 'price',
      illustration: 'interview_number_price',
      speech: '一個菠蘿包四蚊，買兩個要幾多錢呀？',
      caption:
        '一個菠蘿包四元，兩個要多少錢？ | A pineapple bun costs four dollars. How much are two?',
      answer: '要八蚊。 | Eight dollars.',
      followUp: '俾十蚊，要找返幾多呀？ | What is the change from ten dollars?',
      tip: '用一元硬幣擺出兩堆，再合起來數。 | Lay out two piles of one-dollar coins and count them.',
    },
    {
      key: 'age',
      illustration: 'interview_number_age',
      speech: '細佬四歲，家姐大佢兩歲，家姐幾多歲呀？',
      caption:
        '弟弟四歲，姐姐比他大兩歲，姐姐幾歲？ | A boy is four and his sister is two years older. How old is she?',
      answer: '家姐六歲。 | She is six.',
      followUp: '出年細佬幾多歲呀？ | How old will the boy be next year?',
      tip: '用家人的真實年齡再玩一次。 | Try it again with real ages in your family.',
    },
    {
      key: 'two-steps',
      illustration: 'interview_number_two_steps',
      speech: '四個人排緊隊，走咗一個，再嚟兩個，而家有幾多個人？',
      caption:
        '四個人在排隊，走了一人，再來兩人，現在有多少人？ | Four people are queuing. One leaves and two more come. How many now?',
      answer: '而家有五個人。 | There are five people.',
      followUp:
        '走咗一個嗰陣有幾多個呀？ | How many were there after one left?',
      tip: '每聽一步便用手指表示，慢慢來。 | Show each step on fingers, without hurrying.',
    },
    {
      key: 'pairs',
      illustration: 'interview_number_pairs',
      speech: '呢度有四對襪，即係有幾多隻呀？',
      caption:
        '這裏有四雙襪子，即是多少隻？ | Here are four pairs of socks. How many socks is that?',
      answer: '即係八隻。 | Eight socks.',
      followUp:
        '唔見咗一隻，仲有幾多對完整㗎？ | If one is lost, how many whole pairs are left?',
      tip: '先確定孩子明白一雙是兩隻。 | First check that your child knows a pair is two.',
    },
  ],
});
