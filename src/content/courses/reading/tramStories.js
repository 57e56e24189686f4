/*
 * The stories of Story Tram. A panel is `[spoken, written, English]`, and its
 * picture is `panel_<story id>_<number>`. No sentence has an order word such as
 * "first" or "then", which would give its position away.
 */

/** Stories of one change that cannot be undone, so any of their panels have one order. */
// prettier-ignore
export const PROCESS_STORIES = [
  { id: 'flower', panels: [
    ['種一粒種子。', '種下種子', 'A seed is planted.'],
    ['種子發芽喇。', '種子發芽', 'The seed sprouts.'],
    ['生咗好多葉。', '長出葉子', 'Leaves grow.'],
    ['有個花蕾呀。', '長出花蕾', 'There is a bud.'],
    ['開花喇，好靚呀！', '花開了', 'The flower opens.'],
  ] },
  { id: 'chick', panels: [
    ['竇入面有隻蛋。', '窩裏有一隻蛋', 'An egg lies in the nest.'],
    ['蛋殼裂開喇。', '蛋殼裂開', 'The shell cracks.'],
    ['雞仔伸個頭出嚟。', '小雞探出頭來', 'A chick peeps out.'],
    ['雞仔行出嚟喇。', '小雞走出來', 'The chick steps out.'],
    ['大個咗，變成雞乸。', '長成母雞', 'It grows into a hen.'],
  ] },
  { id: 'butterfly', panels: [
    ['樹葉上面有蟲卵。', '葉上有蟲卵', 'Eggs lie on a leaf.'],
    ['毛毛蟲食樹葉。', '毛蟲吃樹葉', 'A caterpillar eats the leaf.'],
    ['毛毛蟲變成蛹。', '毛蟲變成蛹', 'It becomes a chrysalis.'],
    ['蝴蝶慢慢爬出嚟。', '蝴蝶爬出來', 'A butterfly crawls out.'],
    ['蝴蝶飛上天喇！', '蝴蝶飛起來', 'The butterfly flies.'],
  ] },
  { id: 'apple', panels: [
    ['樹上面有蘋果。', '樹上有蘋果', 'Apples hang on the tree.'],
    ['摘咗一個蘋果。', '摘下蘋果', 'An apple is picked.'],
    ['咬咗一啖。', '咬了一口', 'One bite is gone.'],
    ['食咗一半。', '吃了一半', 'Half is eaten.'],
    ['食剩個蘋果芯。', '只剩下果核', 'Only the core is left.'],
  ] },
  { id: 'painting', panels: [
    ['有一張白紙。', '一張白紙', 'The paper is blank.'],
    ['用黑線畫間屋。', '畫出房子', 'A house is drawn.'],
    ['屋頂油咗紅色。', '屋頂塗上紅色', 'The roof is painted.'],
    ['成間屋都有顏色。', '房子塗滿顏色', 'The whole house is painted.'],
    ['加埋天空同草地。', '加上天空和草地', 'Sky and grass are added.'],
  ] },
  { id: 'cake', panels: [
    ['有麪粉、雞蛋同牛奶。', '麪粉、雞蛋和牛奶', 'Here are flour, eggs and milk.'],
    ['將材料攪勻。', '把材料拌勻', 'They are mixed.'],
    ['放入焗爐焗。', '放進焗爐', 'The cake bakes.'],
    ['蛋糕插上蠟燭。', '插上蠟燭', 'The candles are lit.'],
    ['食剩一件咋！', '只剩下一塊', 'One slice is left.'],
  ] },
  { id: 'frog', panels: [
    ['水入面有青蛙卵。', '水裏有青蛙卵', 'Frogspawn floats in the pond.'],
    ['蝌蚪游嚟游去。', '蝌蚪游來游去', 'A tadpole swims.'],
    ['生咗兩隻腳。', '長出兩隻腳', 'It has two legs.'],
    ['有四隻腳，條尾短咗。', '長出四隻腳', 'It has four legs.'],
    ['變成青蛙喇！', '變成青蛙', 'It is a frog.'],
  ] },
  { id: 'lolly', panels: [
    ['一枝凍冰冰嘅雪條。', '一枝冰凍的雪條', 'The ice lolly is frozen.'],
    ['雪條滴緊水。', '雪條在滴水', 'It drips.'],
    ['融咗一半。', '融了一半', 'Half has melted.'],
    ['得返少少咋。', '只剩下一點', 'Only a little is left.'],
    ['融晒，得返枝棍。', '全融化了', 'Only the stick is left.'],
  ] },
  { id: 'sandwich', panels: [
    ['碟上面有塊麪包。', '碟上有一片麪包', 'A slice of bread is on the plate.'],
    ['放生菜上去。', '放上生菜', 'Lettuce goes on.'],
    ['放番茄上去。', '放上番茄', 'Tomato goes on.'],
    ['用麪包冚住。', '蓋上麪包', 'Bread goes on top.'],
    ['三文治好好味呀！', '吃三文治', 'The sandwich is yummy.'],
  ] },
  { id: 'growing', panels: [
    ['佢係個啤啤。', '她是嬰兒', 'She is a baby.'],
    ['佢學識行路。', '她學會走路', 'She learns to walk.'],
    ['佢返學讀書。', '她上學去', 'She goes to school.'],
    ['佢變咗大人。', '她長大成人', 'She is a grown-up.'],
    ['佢做咗婆婆。', '她成為婆婆', 'She is a grandma.'],
  ] },
];

/**
 * Stories in which one event causes the next. `why` asks about the cause, and
 * `intruderId` names a panel of another story that fits nowhere in this one.
 */
// prettier-ignore
export const CAUSE_STORIES = [
  { id: 'rain', intruderId: 'milk_1', why: ['點解女仔會濕晒嘅？', '女孩為甚麼濕透了？', 'Why did she get wet?'], panels: [
    ['好好天，女仔去散步。', '女孩在晴天散步', 'A girl walks in the sun.'],
    ['烏雲遮住太陽。', '烏雲遮住太陽', 'Clouds hide the sun.'],
    ['落大雨，淋到濕晒。', '大雨把她淋濕', 'The rain soaks her.'],
    ['婆婆攞把遮嚟。', '婆婆帶來雨傘', 'Grandma brings an umbrella.'],
    ['停雨喇，同婆婆睇彩虹。', '和婆婆看彩虹', 'They see a rainbow.'],
  ] },
  { id: 'balloon', intruderId: 'vase_2', why: ['點解氣球會喺樹上面嘅？', '氣球為甚麼在樹上？', 'Why is it in the tree?'], panels: [
    ['男仔拎住個氣球。', '男孩拿着氣球', 'A boy holds a balloon.'],
    ['大風吹走咗氣球。', '大風吹走氣球', 'The wind takes it.'],
    ['氣球掛咗喺樹上面。', '氣球卡在樹上', 'It sticks in a tree.'],
    ['爸爸幫手攞氣球。', '爸爸幫忙拿氣球', 'Dad reaches for it.'],
    ['攞返氣球，唔該爸爸！', '取回氣球', 'He thanks Dad.'],
  ] },
  { id: 'peel', intruderId: 'balloon_2', why: ['點解男仔會跌親嘅？', '男孩為甚麼跌倒？', 'Why did he fall?'], panels: [
    ['馬騮食香蕉。', '猴子吃香蕉', 'A monkey eats a banana.'],
    ['馬騮亂掉蕉皮。', '猴子亂丟蕉皮', 'It drops the peel.'],
    ['男仔睇唔到地下有蕉皮。', '男孩沒看見蕉皮', 'A boy does not see the peel.'],
    ['哎呀，跣親喇！', '男孩滑倒', 'He slips.'],
    ['媽媽幫佢貼膠布。', '媽媽替他貼膠布', 'Mum puts on a plaster.'],
  ] },
  { id: 'milk', intruderId: 'rain_3', why: ['點解牛奶會倒瀉嘅？', '牛奶為甚麼打翻了？', 'Why did the milk spill?'], panels: [
    ['女仔斟牛奶。', '女孩倒牛奶', 'A girl pours some milk.'],
    ['貓仔跳上枱。', '小貓跳上桌子', 'The cat jumps up.'],
    ['貓仔撞瀉杯奶。', '小貓打翻牛奶', 'It knocks the glass over.'],
    ['女仔用布抹地。', '女孩抹地', 'The girl wipes the floor.'],
    ['地下抹乾淨喇！', '地板乾淨了', 'The floor is clean again.'],
  ] },
  { id: 'vase', intruderId: 'balloon_3', why: ['點解花樽會爛咗嘅？', '花瓶為甚麼破了？', 'Why did the vase break?'], panels: [
    ['男仔攞個波入屋。', '男孩把球帶進屋', 'A boy brings a ball indoors.'],
    ['佢大力一踢。', '他用力一踢', 'He kicks it hard.'],
    ['花樽跌爛咗。', '花瓶破了', 'The vase breaks.'],
    ['佢同媽媽講對唔住。', '他向媽媽道歉', 'He says sorry to Mum.'],
    ['媽媽掃走晒啲碎片。', '媽媽把碎片掃走', 'Mum has swept up the pieces.'],
  ] },
  { id: 'tooth', intruderId: 'tower_4', why: ['點解妹妹會牙痛嘅？', '妹妹為甚麼牙痛？', 'Why does her tooth hurt?'], panels: [
    ['妹妹食好多糖。', '妹妹吃很多糖果', 'A girl eats lots of sweets.'],
    ['冇刷牙就瞓覺。', '沒刷牙便睡覺', 'She sleeps without brushing.'],
    ['隻牙好痛呀！', '她牙痛', 'Her tooth hurts.'],
    ['去睇牙醫。', '去看牙醫', 'She sees the dentist.'],
    ['聽牙醫話，日日刷牙。', '聽牙醫的話刷牙', 'She brushes as the dentist said.'],
  ] },
  { id: 'sandcastle', intruderId: 'tower_2', why: ['點解沙堡壘會冧咗嘅？', '沙堡為甚麼倒了？', 'Why did the castle fall?'], panels: [
    ['小朋友喺度堆沙。', '小朋友堆沙', 'A child piles up sand.'],
    ['堆好咗個堡壘。', '沙堡堆好了', 'The castle is built.'],
    ['有個大浪湧過嚟。', '大浪湧來', 'A big wave comes.'],
    ['堡壘俾浪沖冧咗。', '沙堡被沖倒', 'The castle is washed away.'],
    ['朋友幫手堆過個新嘅。', '朋友幫忙再堆', 'A friend helps to build another.'],
  ] },
  { id: 'tower', intruderId: 'sandcastle_3', why: ['點解積木會冧咗嘅？', '積木為甚麼倒了？', 'Why did the tower fall?'], panels: [
    ['細佬砌咗兩嚿積木。', '弟弟砌了兩塊積木', 'A boy stacks two blocks.'],
    ['砌到好高呀！', '積木砌得很高', 'The tower is tall.'],
    ['狗仔衝過嚟。', '小狗衝過來', 'The dog runs in.'],
    ['積木冧晒。', '積木倒了', 'The tower falls.'],
    ['家姐幫手砌返好。', '姐姐幫忙砌好', 'His sister helps to rebuild it.'],
  ] },
  { id: 'chill', intruderId: 'lolly_3', why: ['點解哥哥會唔舒服嘅？', '哥哥為甚麼不舒服？', 'Why does he feel ill?'], panels: [
    ['哥哥冇着褸就出門口。', '哥哥沒穿外套出門', 'A boy leaves his coat at home.'],
    ['好大風，凍到震。', '他冷得發抖', 'He shivers in the wind.'],
    ['佢唔舒服，瞓喺牀度。', '他不舒服', 'He feels ill in bed.'],
    ['去睇醫生。', '去看醫生', 'He sees the doctor.'],
    ['好返喇，着夠衫出街。', '康復後穿暖出門', 'Well again, he wraps up warm.'],
  ] },
  { id: 'cone', intruderId: 'rain_4', why: ['點解雪糕會跌咗嘅？', '雪糕為甚麼掉了？', 'Why did the ice cream fall?'], panels: [
    ['女仔買雪糕。', '女孩買雪糕', 'A girl buys an ice cream.'],
    ['佢行路冇睇路。', '她走路不看路', 'She does not look ahead.'],
    ['俾石頭棘親。', '被石頭絆倒', 'She trips on a stone.'],
    ['雪糕跌咗落地。', '雪糕掉在地上', 'The ice cream is on the ground.'],
    ['哥哥請佢食過一個。', '哥哥請她再吃一個', 'Her brother gives her another.'],
  ] },
];
