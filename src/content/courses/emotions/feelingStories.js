/**
 * K2, by stage: `[illustration, child, feeling, spoken, written, English]`.
 * Stage 1 is happy or sad, stage 2 adds angry and scared, stage 3 surprised and tired.
 */
// prettier-ignore
export const SINGLE_STORIES_BY_STAGE = [
  [
    ['gift', 'mei', 'happy', '美美收到一份生日禮物。', '美美收到生日禮物。', 'Mei gets a birthday present.'],
    ['prop_dropped_ice_cream', 'ming', 'sad', '明明個雪糕跌咗落地。', '明明的雪糕掉了。', 'Ming drops his ice cream.'],
    ['beach', 'lok', 'happy', '爸爸帶樂樂去佢最鍾意嘅沙灘。', '樂樂去最喜歡的沙灘。', 'Lok goes to his favourite beach.'],
    ['teddy_bear', 'ching', 'sad', '晴晴唔見咗最心愛嘅啤啤熊。', '晴晴的玩具熊不見了。', 'Ching has lost her teddy.'],
    ['egg_tart', 'ming', 'happy', '婆婆買咗明明最愛食嘅蛋撻。', '明明吃到最愛的蛋撻。', 'Ming gets his favourite egg tart.'],
    ['rain', 'mei', 'sad', '落大雨，美美去唔到旅行。', '下雨了，美美不能去旅行。', 'Rain stops Mei’s school trip.'],
    ['swing', 'ching', 'happy', '晴晴同好朋友一齊打千秋。', '晴晴和好朋友盪秋千。', 'Ching swings with her best friend.'],
    ['aeroplane', 'lok', 'sad', '樂樂嘅好朋友搬咗去好遠。', '樂樂的好朋友搬走了。', 'Lok’s best friend moves far away.'],
  ],
  [
    ['lightning', 'mei', 'scared', '夜晚行雷好大聲，美美匿入被竇。', '打雷了，美美躲進被窩。', 'Thunder! Mei hides in bed.'],
    ['toy_car', 'ming', 'angry', '有人搶走咗明明架玩具車。', '有人搶走明明的玩具車。', 'Someone snatches Ming’s car.'],
    ['dog', 'ching', 'scared', '有隻大狗對住晴晴係噉吠。', '大狗向着晴晴吠。', 'A big dog barks at Ching.'],
    ['prop_fallen_blocks', 'lok', 'angry', '有人特登踢冧樂樂嘅積木。', '有人故意踢倒樂樂的積木。', 'Someone kicks Lok’s tower over.'],
    ['bee', 'ming', 'scared', '有隻蜜蜂飛埋明明塊面度。', '蜜蜂飛近明明的臉。', 'A bee buzzes at Ming’s face.'],
    ['prop_scribbled_picture', 'mei', 'angry', '有人特登畫花美美幅畫。', '有人故意塗污美美的畫。', 'Someone scribbles on Mei’s picture.'],
    ['bicycle', 'lok', 'happy', '樂樂終於學識踩單車。', '樂樂學會騎單車了。', 'Lok has learnt to ride a bike.'],
    ['flower', 'ching', 'sad', '晴晴種咗好耐嘅花枯萎咗。', '晴晴種的花枯萎了。', 'The flower Ching grew has died.'],
  ],
  [
    ['magic_hat', 'mei', 'surprised', '美美估唔到，頂帽會跳隻兔仔出嚟。', '帽子裏竟然跳出兔子！', 'A rabbit pops out of the hat!'],
    ['mountain', 'ming', 'tired', '明明行山行咗成日。', '明明遠足了一整天。', 'Ming has hiked all day.'],
    ['panel_chick_3', 'ching', 'surprised', '晴晴估唔到，隻蛋會伸個頭出嚟。', '蛋裏竟然探出一個頭！', 'A head pops out of the egg!'],
    ['moon', 'lok', 'tired', '好夜喇，樂樂仲未瞓覺。', '夜深了，樂樂還沒睡。', 'It is late and Lok is still up.'],
    ['slide', 'ching', 'angry', '晴晴排咗好耐隊，有人打尖。', '有人在晴晴前面插隊。', 'Someone pushes in front of Ching.'],
    ['lamp', 'ming', 'scared', '盞燈熄咗，明明一個人喺黑房。', '燈熄了，明明獨自在房裏。', 'Ming is alone in the dark.'],
    ['schoolbag', 'mei', 'tired', '美美孭住好重嘅書包，行咗十層樓梯。', '美美走了十層樓梯。', 'Mei has climbed ten floors.'],
    ['panel_butterfly_4', 'lok', 'surprised', '樂樂估唔到，毛毛蟲會變咗蝴蝶。', '毛蟲竟然變成蝴蝶！', 'The caterpillar is now a butterfly!'],
  ],
];

/**
 * K3, by stage: `[illustration, 'child:feeling child:feeling', spoken, written, English]`.
 * In stage 1 different things happen to the two children; in stage 2 they feel
 * differently about one thing; in stage 3 neither is simply happy.
 */
// prettier-ignore
export const PAIR_STORIES_BY_STAGE = [
  [
    ['prop_dropped_ice_cream', 'mei:happy ming:sad', '美美食緊雪糕，明明嗰個就跌咗落地。', '美美吃雪糕，明明的掉了。', 'Mei eats her ice cream. Ming drops his.'],
    ['prop_popped_balloon', 'lok:sad ching:happy', '樂樂個氣球冇咗，晴晴就攞到個新嘅。', '樂樂的氣球沒了，晴晴有新的。', 'Lok loses his balloon. Ching gets one.'],
    ['red_packet', 'ming:happy ching:sad', '明明收到利是，晴晴就唔見咗佢嗰封。', '明明收到利是，晴晴的不見了。', 'Ming gets a red packet. Ching loses hers.'],
    ['kite', 'mei:sad lok:happy', '美美隻風箏爛咗，樂樂嗰隻就飛得好高。', '美美的風箏破了，樂樂的飛得高。', 'Mei’s kite tears. Lok’s flies high.'],
    ['cake', 'ching:happy lok:sad', '晴晴去生日會，樂樂病咗去唔到。', '晴晴去生日會，樂樂去不了。', 'Ching goes to the party. Lok cannot go.'],
    ['panel_sandcastle_4', 'ming:sad mei:happy', '明明個沙堡壘俾浪沖走，美美就執到靚貝殼。', '明明的沙堡倒了，美美拾到貝殼。', 'Ming’s castle falls. Mei finds a shell.'],
    ['robot', 'lok:happy ming:angry', '樂樂玩緊機械人，明明嗰個就俾人搶走咗。', '樂樂玩機械人，明明的被搶走。', 'Lok plays with a robot. Ming’s is snatched.'],
    ['prop_scribbled_picture', 'ching:angry mei:happy', '晴晴幅畫俾人特登畫花，美美嗰幅就貼咗堂。', '晴晴的畫被塗污，美美的被稱讚。', 'Ching’s picture is spoilt. Mei’s is praised.'],
    ['ball', 'ming:tired lok:happy', '明明跑到冇晒力，樂樂啱啱落場就入咗波。', '明明跑得沒力氣，樂樂入球了。', 'Ming has run all day. Lok scores a goal.'],
    ['sprout', 'mei:happy ching:sad', '美美粒種子發咗芽，晴晴嗰棵就枯萎咗。', '美美的種子發芽，晴晴的枯萎了。', 'Mei’s seed sprouts. Ching’s plant dies.'],
  ],
  [
    ['dog', 'mei:happy lok:scared', '狗仔跑過嚟。美美好鍾意狗，樂樂即刻匿埋。', '小狗來了，美美摸牠，樂樂躲開。', 'A dog! Mei pats it and Lok hides.'],
    ['rain', 'ming:sad ching:happy', '落雨喇。明明冇得踢波，晴晴就有得着新水鞋。', '下雨，明明不能踢球，晴晴穿新雨鞋。', 'Rain: no football for Ming, new boots for Ching.'],
    ['slide', 'lok:happy mei:scared', '滑梯好高。樂樂想玩多次，美美就腳仔震。', '滑梯很高，樂樂想再玩，美美腳發抖。', 'A high slide! Lok wants more. Mei trembles.'],
    ['fireworks', 'ching:scared ming:happy', '放煙花喇。晴晴掩住耳仔縮埋，明明猛咁拍手。', '放煙花，晴晴掩耳，明明拍手。', 'Fireworks! Ching hides and Ming claps.'],
    ['lion_dance', 'ming:happy mei:scared', '獅子跳過嚟。明明跟住跳，美美攬實媽媽。', '舞獅來了，明明跟着跳，美美抱緊媽媽。', 'The lion! Ming dances. Mei clings to Mum.'],
    ['sea', 'lok:scared ching:happy', '去游水。樂樂唔敢落水，晴晴玩到唔捨得走。', '樂樂不敢下水，晴晴玩得不想走。', 'Lok dare not swim. Ching loves the water.'],
    ['jigsaw', 'mei:sad ming:happy', '砌圖比賽，美美輸咗，明明贏咗。', '拼圖比賽，美美輸了，明明贏了。', 'A jigsaw race: Mei loses and Ming wins.'],
    ['cable_car', 'ching:happy lok:scared', '吊車升得好高。晴晴笑住睇風景，樂樂唔敢望。', '坐吊車，晴晴看風景，樂樂不敢看。', 'Up high, Ching loves the view. Lok cannot look.'],
    ['book', 'ming:tired mei:happy', '講故事喇。明明眼瞓到打喊露，美美最鍾意呢本。', '聽故事，明明想睡，美美最愛這本書。', 'Story time: Ming is sleepy, Mei loves the book.'],
    ['caterpillar', 'lok:happy ching:scared', '有條毛毛蟲。樂樂覺得好得意，晴晴即刻跑開。', '有毛蟲，樂樂覺得可愛，晴晴跑開。', 'A caterpillar! Lok likes it. Ching runs.'],
  ],
  [
    ['lightning', 'mei:scared ming:tired', '半夜行雷。美美匿入被竇，明明只係想繼續瞓。', '半夜打雷，美美躲起來，明明只想睡。', 'Night thunder: Mei hides, Ming wants to sleep.'],
    ['prop_fallen_blocks', 'lok:angry ching:scared', '狗仔撞冧積木。樂樂大力踩地，晴晴唔敢行近隻狗。', '狗撞倒積木，樂樂跺腳，晴晴不敢走近。', 'A dog wrecks it. Lok stamps, Ching backs off.'],
    ['victoria_peak', 'ming:tired ching:surprised', '行到上山頂，明明冇晒力，晴晴估唔到啲樓咁細。', '山頂上，明明沒力氣，晴晴大開眼界。', 'At the Peak, Ming is worn out. Ching gasps.'],
    ['monkey', 'mei:angry lok:scared', '馬騮搶咗個包。美美叉住腰鬧佢，樂樂震住退後。', '猴子搶麪包，美美責罵牠，樂樂發抖。', 'A monkey thief! Mei scolds it. Lok shakes.'],
    ['bus', 'ching:sad lok:tired', '玩完搭車返屋企。晴晴好唔捨得朋友，樂樂就嚟瞓着。', '回家了，晴晴捨不得朋友，樂樂快睡着。', 'Ching misses her friend. Lok nods off.'],
    ['drum', 'ming:angry mei:tired', '有人成晚打鼓。明明大叫唔好再嘈，美美猛打喊露。', '整晚有鼓聲，明明大叫，美美打呵欠。', 'Drums all night: Ming shouts, Mei yawns.'],
    ['dolphin', 'lok:surprised ming:tired', '海豚突然跳出水。樂樂嘩一聲，明明就眼瞓到睇唔到。', '海豚躍起，樂樂「嘩」一聲，明明很睏。', 'A dolphin! Lok gasps. Ming is half asleep.'],
    ['typhoon', 'ching:scared mei:angry', '打風喇。晴晴唔敢聽風聲，美美冇得出街，發脾氣。', '打風了，晴晴不敢聽，美美發脾氣。', 'A typhoon: Ching hides. Mei stamps her feet.'],
    ['cat', 'mei:sad lok:tired', '貓仔唔見咗。美美好掛住佢，樂樂搵到冇晒力。', '小貓不見了，美美想念牠，樂樂找得很累。', 'Mei misses the cat. Lok has searched all day.'],
    ['star', 'ming:surprised ching:tired', '半夜有粒流星。明明估唔到會見到，晴晴擘唔開眼。', '有流星！明明沒料到，晴晴睜不開眼。', 'A shooting star! Ming gasps. Ching yawns.'],
  ],
];
