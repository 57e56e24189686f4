import { defineInterviewCategory } from '../defineInterviewCategory';

export const STORY_COMPLETION = defineInterviewCategory({
  id: 'story-completion',
  title: { zhHant: '故事續説', en: 'Finish the Story' },
  illustration: 'book',
  format: 'dss',
  questions: [
    {
      key: 'balloon',
      illustration: 'interview_balloon_in_tree',
      speech: '小兔個氣球飛咗上樹，跟住會點呢？',
      caption:
        "小兔的氣球飛到樹上，接着會怎樣？ | Rabbit's balloon is stuck in a tree. What happens next?",
      answer:
        '長頸鹿幫佢攞返落嚟，之後一齊玩。 | Giraffe gets it down and they play together.',
      followUp:
        '小兔點樣先唔會再整甩個氣球呀？ | How can Rabbit keep hold of it next time?',
      tip: '想一個幫手，再加一個結局。 | Think of a helper, then add an ending.',
      readings: { 上樹: 'soeng5 syu6' },
    },
    {
      key: 'balloon-voice',
      illustration: 'interview_balloon_in_tree',
      speech: '如果你係樹上面個氣球，你見到啲咩，想去邊度呀？',
      caption:
        '如果你是樹上的氣球，你看見甚麼？想去哪裏？ | You are the balloon in the tree. What can you see, and where will you go?',
      answer:
        '我見到好遠嘅山，我想飛去睇吓，不過我掛住小兔，所以飛返落去。 | I see faraway hills and want to go, but I miss Rabbit, so I float down.',
      followUp: '你會同小兔講咩呀？ | What will you tell Rabbit?',
      tip: '用「我」來説，代入物件的角色。 | Tell it as "I" to step into the object\'s place.',
      readings: { 會同: 'wui5 tung4' },
    },
    {
      key: 'river',
      illustration: 'interview_river_crossing',
      speech: '雞仔唔識游水，媽媽喺河對面，佢會點過去呢？',
      caption:
        "小雞不會游泳，媽媽在對岸，牠怎樣過去？ | Chick can't swim and Mum is across the river. How does he get there?",
      answer:
        '鴨仔叫佢坐上背脊，載佢過河，雞媽媽好開心。 | Duck carries him over on her back, and Mother Hen is delighted.',
      followUp: "如果鴨仔唔喺度呢？ | What if Duck weren't there?",
      tip: '先看看圖中有誰可以幫忙。 | First look for who in the picture could help.',
    },
    {
      key: 'ant',
      illustration: 'interview_ant_and_biscuit',
      speech: '螞蟻搵到一塊好大嘅餅，但係搬唔郁，跟住點呢？',
      caption:
        "螞蟻找到一塊大餅乾，卻搬不動，接着呢？ | Ant finds a huge biscuit but can't move it. What next?",
      answer:
        '佢叫晒啲朋友嚟，一齊抬返屋企開大食會。 | He calls his friends, and they carry it home for a feast.',
      followUp:
        "個門口太細，入唔到點算呀？ | What if it won't fit through the door?",
      tip: '加入「一、二、三」等聲音，故事更生動。 | Sounds such as "heave-ho" bring a story to life.',
    },
    {
      key: 'egg',
      illustration: 'interview_egg_found',
      speech: '小恐龍見到隻大蛋，隻蛋突然裂開，跟住點呢？',
      caption:
        '小恐龍看見一隻大蛋突然裂開，接着呢？ | Dino sees a giant egg begin to crack. What next?',
      answer:
        '有隻紫色小恐龍走出嚟，小恐龍帶佢去搵媽媽。 | A purple baby dinosaur pops out, and Dino helps it find its mum.',
      followUp: '你會幫佢改咩名呀？ | What would you name it?',
      tip: '請孩子形容新角色的樣子。 | Ask what the new character looks like.',
    },
    {
      key: 'egg-before',
      illustration: 'interview_egg_found',
      speech: '呢隻大蛋點解會自己喺草地度呢？講吓之前嘅故事吖。',
      caption:
        '這隻大蛋為甚麼會在草地上？説説之前的故事。 | How did this egg end up on the grass? Tell the story before.',
      answer:
        '佢本來喺山頂，一陣大風吹到佢碌呀碌，碌咗落嚟。 | It was on a hilltop until the wind sent it rolling down.',
      followUp: '佢媽媽而家做緊咩呢？ | What is its mother doing now?',
      tip: '用「本來」開頭，練習説起因。 | Start with "at first" to practise telling causes.',
    },
    {
      key: 'kitten',
      illustration: 'interview_cat_in_rain',
      speech: '落大雨，女仔聽到紙箱入面有貓叫，跟住發生咩事呢？',
      caption:
        '下大雨，女孩聽見紙箱裏有貓叫，接着呢？ | In the rain, a girl hears mewing from a box. What happens?',
      answer:
        '佢用遮遮住貓仔，同媽媽貼告示，最後搵返佢主人。 | She shelters it, puts up a notice with Mum and finds its owner.',
      followUp:
        '貓仔識講嘢嘅話，會講咩呀？ | What would the kitten say if it could talk?',
      tip: '用「最後」為故事收結。 | Close the story with "in the end".',
    },
    {
      key: 'door',
      illustration: 'interview_magic_door',
      speech: '男仔用鎖匙打開樹上面道門，入面有啲咩呢？',
      caption:
        '男孩用鑰匙打開樹上的門，裏面有甚麼？ | The boy unlocks the door in the tree. What is inside?',
      answer:
        '入面係松鼠嘅學校，佢同啲松鼠一齊上爬樹堂。 | A school for squirrels, and he joins their climbing lesson.',
      followUp: '佢點樣返屋企呀？ | How does he get home?',
      tip: '問看見、聽見、聞到甚麼。 | Ask what he sees, hears and smells.',
    },
    {
      key: 'key',
      illustration: 'interview_magic_door',
      speech: '男仔執到條鎖匙，樹入面有把聲問「邊個呀」，跟住點呢？',
      caption:
        '男孩拾到鑰匙，樹裏有聲音問「是誰」，接着呢？ | A boy finds a key, and a voice in the tree calls "Who\'s there?" What next?',
      answer:
        '男仔話：「我執到你條鎖匙呀。」小矮人好開心，請佢飲茶。 | "I found your key," he says. A gnome is so pleased that he makes tea.',
      followUp: '小矮人把聲係點㗎？ | What does the voice sound like?',
      tip: '一人扮一個角色，輪流説對白。 | Take a character each and trade lines.',
      readings: { 把聲: 'baa2 seng1' },
    },
    {
      key: 'honey',
      illustration: 'interview_bear_and_honey',
      speech: '小熊好肚餓，想食蜜糖，但係蜜蜂守住，佢會點做呢？',
      caption:
        '小熊想吃蜜糖，蜜蜂卻守着，牠會怎樣做？ | Hungry Bear wants honey, but the bees are on guard. What does he do?',
      answer:
        '佢種咗好多花送俾蜜蜂，蜜蜂就請佢食蜜糖。 | He plants flowers for the bees, and they share their honey.',
      followUp: '如果佢唔問就攞，會點呀？ | What if he took it without asking?',
      tip: '想想兩個角色各自想要甚麼。 | Think about what each side wants.',
    },
    {
      key: 'star',
      illustration: 'interview_fallen_star',
      speech: '一粒星星跌咗落草地，佢想返上天，跟住點呢？',
      caption:
        '一顆星星掉在草地上，想回到天上，接着呢？ | A star has fallen and wants to go home. What next?',
      answer:
        '女仔將佢綁喺風箏上面，放返上天，佢晚晚都同女仔眨眼。 | The girl flies it up on a kite, and it twinkles at her every night.',
      followUp: '仲有咩方法送佢返去呀？ | How else could it get back?',
      tip: '不合常理也不要緊，説得通便可。 | It need not be realistic, only make sense in the story.',
      readings: { 返上天: 'faan1 soeng5 tin1' },
    },
    {
      key: 'star-night',
      illustration: 'interview_fallen_star',
      speech: '星星話想喺香港玩一晚先走，女仔會帶佢去邊呢？',
      caption:
        '星星想在香港玩一晚，女孩會帶它去哪裏？ | The star wants one night out in Hong Kong. Where does the girl take it?',
      answer:
        '佢哋先搭小輪，再食雞蛋仔，天光之前講拜拜。 | They ride the ferry, eat egg waffles and say goodbye before dawn.',
      followUp: '星星最鍾意邊一樣呀？ | What did the star like best?',
      tip: '把孩子去過的地方放進故事。 | Put places your child knows into the story.',
    },
    {
      key: 'race',
      illustration: 'interview_turtle_race',
      speech: '龜兔賽跑，今次兔仔跌親，烏龜會點做呢？',
      caption:
        '龜兔賽跑，這次兔子跌倒了，烏龜會怎樣做？ | This time Hare trips in the race. What does Tortoise do?',
      answer:
        '烏龜停低孭起兔仔，兩個一齊過終點。 | He stops and carries Hare, and they finish together.',
      followUp: '咁邊個贏呀？ | So who wins?',
      tip: '熟悉的故事也可以有新結局。 | A familiar story can have a new ending.',
    },
    {
      key: 'penguin',
      illustration: 'interview_lost_penguin',
      speech: '企鵝嚟到香港，覺得好熱，佢會點做呢？',
      caption:
        '企鵝來到香港，覺得很熱，牠會怎樣做？ | Penguin arrives in Hong Kong and feels too hot. What does he do?',
      answer:
        '佢搭電車去溜冰場，仲教小朋友溜冰。 | He takes the tram to an ice rink and teaches children to skate.',
      followUp: '佢會帶咩手信返屋企呀？ | What souvenir will he take home?',
      tip: '先説出困難，再想解決方法。 | Name the problem before solving it.',
    },
    {
      key: 'penguin-why',
      illustration: 'interview_lost_penguin',
      speech: '企鵝本來住喺南極，佢點解會嚟咗香港呢？',
      caption:
        '企鵝本來住在南極，為甚麼會來到香港？ | Penguin lives in Antarctica. How did he come to be here?',
      answer:
        '佢玩捉迷藏匿咗入隻船，瞓着咗，醒返就到咗香港。 | He hid on a ship during hide-and-seek, fell asleep and woke up here.',
      followUp: '佢點樣話俾屋企人知呀？ | How will he let his family know?',
      tip: '用「然後呢？」幫孩子把事情連起來。 | "And then?" helps to link the events.',
    },
    {
      key: 'robot',
      illustration: 'interview_robot_helper',
      speech: '機械人幫手煮飯，點知啲嘢周圍飛，跟住點呢？',
      caption:
        '機械人幫忙做飯，東西卻到處飛，接着呢？ | The robot tries to cook and food flies everywhere. What next?',
      answer:
        '男仔撳停佢，慢慢教佢，最後煮咗碟紅蘿蔔炒蛋。 | The boy stops it and teaches it slowly, and they make eggs with carrot.',
      followUp: '媽媽入到廚房會講咩呀？ | What will Mum say when she comes in?',
      tip: '好笑的情節能讓孩子更願意説。 | A funny turn makes children keener to talk.',
    },
    {
      key: 'carrot',
      illustration: 'interview_giant_carrot',
      speech: '小兔種咗條超級大嘅紅蘿蔔，點都掹唔出，點算呢？',
      caption:
        "小兔種的大紅蘿蔔怎也拔不出來，怎麼辦？ | Rabbit can't pull up her giant carrot. What happens?",
      answer:
        '佢請田鼠喺下面推，自己喺上面拉，終於掹到喇。 | Field Mouse pushes from below while she pulls, and out it comes.',
      followUp: '咁大條，點食得晒呀？ | How will they eat it all?',
      tip: '可以先失敗一次，再成功。 | Let one try fail before another works.',
    },
    {
      key: 'carrot-why',
      illustration: 'interview_giant_carrot',
      speech: '尋日條紅蘿蔔仲好細，半夜發生咗咩事呢？',
      caption:
        '昨天紅蘿蔔還很小，半夜發生了甚麼事？ | Yesterday the carrot was tiny. What happened in the night?',
      answer:
        '半夜落咗場魔法雨，紅蘿蔔飲完就越嚟越大。 | Magic rain fell, and the carrot drank it and grew and grew.',
      followUp: '如果小兔都淋到呢？ | What if it had fallen on Rabbit?',
      tip: '練習「越來越」的説法。 | Practise "bigger and bigger".',
      readings: { 淋到: 'lam4 dou2' },
    },
    {
      key: 'nest',
      illustration: 'interview_nest_fall',
      speech: '雀仔由雀巢跌咗落嚟，佢仲未識飛，跟住點呢？',
      caption:
        "小鳥從巢裏掉下來，還不會飛，接着呢？ | A baby bird falls from its nest and can't fly. What next?",
      answer:
        '男仔搵公園叔叔攞梯，送佢返去，雀媽媽唱歌多謝佢。 | The boy fetches the park keeper and a ladder, and the mother bird sings her thanks.',
      followUp:
        '雀仔大個咗會唔會返嚟探佢呀？ | Will the bird visit when it is grown?',
      tip: '説説角色開始和最後的心情。 | Say how the character feels at the start and at the end.',
    },
    {
      key: 'gift',
      illustration: 'interview_mystery_gift',
      speech: '門口有份禮物，仲識郁㖭！打開之後會點呢？',
      caption:
        '門口有一份會動的禮物！打開後會怎樣？ | A present by the door is wriggling! What happens when it is opened?',
      answer:
        "有隻識跳舞嘅啤啤熊跳出嚟，原來係公公送嘅。 | Out jumps a dancing teddy. It's from Grandpa.",
      followUp: '女仔會點樣多謝送禮嘅人呀？ | How will she thank the sender?',
      tip: '用「原來」揭曉謎底。 | Reveal the surprise with "it turned out".',
      readings: { 有份禮: 'jau5 fan6 lai5' },
    },
    {
      key: 'wrong-gift',
      illustration: 'interview_mystery_gift',
      speech: '原來份禮物送錯咗，係隔籬屋嘅，女仔會點做呢？',
      caption:
        '原來禮物送錯了，是鄰居的，女孩會怎樣做？ | The present was meant for next door. What does the girl do?',
      answer:
        '佢同媽媽送返過去，隔籬個小朋友生日，請佢一齊食蛋糕。 | She takes it round with Mum and is invited in for birthday cake.',
      followUp: '佢初頭有冇唔捨得呀？ | Did she want to keep it at first?',
      tip: '讓角色做選擇，再説選擇的結果。 | Let the character choose, then tell what follows.',
    },
    {
      key: 'moon',
      illustration: 'interview_rocket_trip',
      speech: '小恐龍坐火箭去到月球，遇到隻白兔，跟住點呢？',
      caption:
        '小恐龍乘火箭到月球，遇見白兔，接着呢？ | Dino lands on the moon and meets a rabbit. What next?',
      answer:
        '白兔教佢整月餅，佢哋仲比賽邊個跳得高。 | The rabbit teaches him to make mooncakes and they have a jumping contest.',
      followUp:
        '佢會邀請白兔嚟地球做咩呀？ | What will he invite the rabbit to do on Earth?',
      tip: '可以借用聽過的傳説。 | It is fine to borrow from a legend.',
      readings: { 遇到: 'jyu6 dou2' },
    },
    {
      key: 'no-fuel',
      illustration: 'interview_rocket_trip',
      speech: '小恐龍想返地球，但係火箭開唔到，點算呢？',
      caption:
        "小恐龍想回地球，火箭卻開不動，怎麼辦？ | Dino wants to go home but the rocket won't start. What now?",
      answer:
        '白兔借啲星星俾佢做電池，火箭就飛得返屋企喇。 | The rabbit lends him stars for batteries and the rocket flies home.',
      followUp:
        '返到屋企，佢第一句講咩呀？ | What are his first words at home?',
      tip: '孩子停頓時，心裏數五下才提示。 | When your child pauses, count five before prompting.',
      readings: { 返到: 'faan1 dou3', 返地球: 'faan1 dei6 kau4' },
    },
    {
      key: 'toothache',
      illustration: 'interview_lion_toothache',
      speech: '獅子食得太多糖，牙好痛，小老鼠行過，跟住點呢？',
      caption:
        '獅子吃太多糖，牙很痛，小老鼠經過，接着呢？ | Lion has toothache from too many sweets. Mouse comes by. What next?',
      answer:
        '老鼠原來係牙醫，幫佢整好隻牙，獅子以後日日刷牙。 | Mouse is a dentist and fixes it. Lion brushes every day after that.',
      followUp: '老鼠驚唔驚獅子呀？ | Is Mouse afraid of Lion?',
      tip: '問問角色最後學會了甚麼。 | Ask what the character has learnt by the end.',
      readings: { 多糖: 'do1 tong2' },
    },
    {
      key: 'oar',
      illustration: 'interview_whale_and_boat',
      speech: '馬騮支船槳跌咗落海，有條鯨魚游埋嚟，跟住點呢？',
      caption:
        '猴子的船槳掉進海裏，一條鯨魚游過來，接着呢？ | Monkey drops his oar and a whale swims up. What next?',
      answer:
        '鯨魚輕輕推隻船返岸，仲噴水整咗條彩虹。 | The whale nudges the boat ashore and spouts a rainbow.',
      followUp: '馬騮點樣報答佢呀？ | How does Monkey repay her?',
      tip: '加上「輕輕地」等詞語形容動作。 | Add words such as "gently" to the actions.',
    },
    {
      key: 'island',
      illustration: 'interview_whale_and_boat',
      speech: '鯨魚話要帶馬騮去一個秘密小島，嗰度係點樣嘅呢？',
      caption:
        '鯨魚要帶猴子到秘密小島，那裏是怎樣的？ | The whale takes Monkey to a secret island. What is it like?',
      answer:
        "個島好似一隻香蕉，啲樹識唱歌，馬騮玩到唔捨得走。 | It's shaped like a banana and the trees sing. Monkey doesn't want to leave.",
      followUp: '島上面住咗邊個呀？ | Who lives there?',
      tip: '先畫出小島，再看着畫説。 | Draw the island first, then talk from the drawing.',
    },
    {
      key: 'hat',
      illustration: 'interview_windy_hat',
      speech: '大風吹走咗婆婆頂帽，頂帽會飛去邊呢？',
      caption:
        "大風吹走了婆婆的帽子，帽子會飛到哪裏？ | The wind takes Grandma's hat. Where does it go?",
      answer:
        '頂帽飛咗上樹，雀仔當咗佢係屋企，婆婆就送咗俾佢。 | It lands in a tree, a bird moves in and Grandma lets her keep it.',
      followUp: '男仔會送咩俾婆婆呀？ | What will the boy give Grandma?',
      tip: '結局不一定要找回失物。 | The lost thing does not have to come back.',
      readings: { 頂帽: 'deng2 mou2' },
    },
    {
      key: 'toys-wake',
      illustration: 'interview_night_noise',
      speech: '半夜，玩具箱傳嚟咚咚聲，跟住發生咩事呢？',
      caption:
        '半夜，玩具箱傳來咚咚聲，接着發生甚麼事？ | At midnight a drumming comes from the toy box. What happens?',
      answer:
        '原來啲玩具開緊音樂會，啤啤熊請男仔一齊唱歌。 | The toys are giving a concert, and Teddy asks the boy to sing.',
      followUp: '天光之後啲玩具會點呀？ | What do the toys do at sunrise?',
      tip: '把可怕的開頭變成有趣的結局。 | Turn a spooky start into a happy ending.',
      readings: { 咚聲: 'dung1 seng1' },
    },
    {
      key: 'hiding',
      illustration: 'interview_elephant_hiding',
      speech: '大笨象玩捉迷藏，次次都即刻俾人搵到，跟住點呢？',
      caption:
        '大象玩捉迷藏，總是立刻被找到，接着呢？ | Elephant is always found first in hide-and-seek. What next?',
      answer:
        '馬騮教佢縮埋扮大石頭，今次冇人搵到佢喇。 | Monkey teaches him to curl up like a rock, and nobody finds him.',
      followUp:
        '大笨象玩咩遊戲會最叻呀？ | Which game would Elephant be best at?',
      tip: '想想怎樣把弱點變成長處。 | Think how a weakness could become a strength.',
    },
    {
      key: 'flying-box',
      illustration: 'interview_big_box',
      speech: '兩個小朋友坐入紙箱，紙箱突然飛起，跟住點呢？',
      caption:
        '兩個小朋友坐進紙箱，紙箱突然飛起來，接着呢？ | Two children climb into a box and it takes off. What next?',
      answer:
        '佢哋飛上雲度食棉花糖，放學之前飛返課室。 | They fly up to eat candyfloss clouds and are back before home time.',
      followUp: '老師信唔信佢哋呀？ | Does the teacher believe them?',
      tip: '用「出發、經歷、回來」三步説完。 | Tell it in three steps: setting off, the adventure, coming home.',
    },
  ],
});
