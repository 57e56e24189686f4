/*
 * The situations of Puppet Friends, by class and stage. A row is
 * `['action partner set prop', spoken, written, English]`: Ming's kind action,
 * the other puppet (with `:sad` if it starts sad), the scenery and the prop.
 */

// prettier-ignore
const N = [
  [
    ['greet teacher school schoolbag', '明明返到學校，見到老師。', '明明回校見到老師。', 'Ming sees his teacher at school.'],
    ['greet mei park ball', '明明喺公園撞到美美。', '明明在公園遇見美美。', 'Ming meets Mei in the park.'],
    ['greet grandma home door', '婆婆嚟到明明屋企。', '婆婆來探明明。', 'Grandma comes to visit.'],
    ['greet lok school book', '樂樂行入課室，同明明笑。', '樂樂走進課室。', 'Lok walks into class.'],
    ['farewell teacher school bus', '放學喇，明明要返屋企。', '放學了。', 'It is home time.'],
    ['farewell grandma home taxi', '婆婆要搭車走喇。', '婆婆要走了。', 'Grandma is leaving.'],
    ['farewell lok park moon', '天黑喇，樂樂要返屋企。', '天黑了，樂樂要回家。', 'It is dark. Lok must go home.'],
    ['farewell mei home shoes', '美美玩完，着鞋走喇。', '美美穿鞋回家。', 'Mei puts on her shoes to go.'],
  ],
  [
    ['thankForGift grandma home red_packet', '婆婆俾封利是明明。', '婆婆給明明利是。', 'Grandma gives Ming a red packet.'],
    ['thankForGift mei home gift', '美美送生日禮物俾明明。', '美美送禮物給明明。', 'Mei gives Ming a present.'],
    ['thankForGift teacher school icon_star', '老師送粒星星貼紙俾明明。', '老師送貼紙給明明。', 'The teacher gives Ming a sticker.'],
    ['thankForGift lok park biscuit', '樂樂請明明食餅乾。', '樂樂請明明吃餅乾。', 'Lok gives Ming a biscuit.'],
    ['thankForHelp grandma home coat', '婆婆幫明明着褸。', '婆婆替明明穿外套。', 'Grandma helps with his coat.'],
    ['thankForHelp teacher school water_bottle', '老師幫明明開水樽。', '老師替明明開水瓶。', 'The teacher opens his bottle.'],
    ['thankForHelp lok park ball', '樂樂幫明明執返個波。', '樂樂替明明拾球。', 'Lok fetches his ball.'],
    ['thankForHelp mei school chair', '美美幫明明搬櫈。', '美美替明明搬椅子。', 'Mei carries his chair.'],
  ],
  [
    ['greet grandma home sun', '朝早起身，明明見到婆婆。', '早上，明明見到婆婆。', 'Ming wakes and sees Grandma.'],
    ['greet teacher park tree', '放假，明明喺公園見到老師。', '明明在公園遇見老師。', 'Ming meets his teacher in the park.'],
    ['greet lok home toy_car', '樂樂啱啱嚟到明明屋企玩。', '樂樂來明明家玩。', 'Lok arrives to play.'],
    ['farewell mei school minibus', '美美上校車返屋企喇。', '美美坐校車回家。', 'Mei gets on the bus home.'],
    ['thankForGift mei park flower', '美美送朵花俾明明。', '美美送花給明明。', 'Mei gives Ming a flower.'],
    ['thankForGift grandma home egg_tart', '婆婆請明明食蛋撻。', '婆婆請明明吃蛋撻。', 'Grandma gives Ming an egg tart.'],
    ['thankForHelp teacher school shoes', '老師幫明明綁鞋帶。', '老師替明明綁鞋帶。', 'The teacher ties his laces.'],
    ['thankForHelp lok park umbrella', '落雨，樂樂幫明明擔遮。', '樂樂替明明撐傘。', 'Lok holds an umbrella for Ming.'],
  ],
];

// prettier-ignore
const K1 = [
  [
    ['wait mei park slide', '明明想瀡滑梯，美美排喺前面。', '玩滑梯，美美排在前面。', 'Mei is first at the slide.'],
    ['wait lok park swing', '明明想打千秋，樂樂玩緊。', '樂樂正在盪秋千。', 'Lok is on the swing.'],
    ['wait mei school soap', '明明想洗手，美美洗緊。', '美美正在洗手。', 'Mei is washing her hands.'],
    ['wait lok school biscuit', '派茶點喇，樂樂排先過明明。', '派茶點，樂樂排在前面。', 'Lok is first for a snack.'],
    ['wait grandma home telephone', '明明想講嘢，婆婆講緊電話。', '婆婆正在講電話。', 'Grandma is on the phone.'],
    ['wait mei park bus', '巴士到喇，美美排喺明明前面。', '上巴士，美美排在前面。', 'Mei is first at the bus stop.'],
    ['wait teacher school book', '明明想搵老師，老師幫緊第二個。', '老師正在幫別人。', 'The teacher is helping someone.'],
    ['wait lok park ice_cream', '明明想買雪糕，樂樂早過佢到。', '買雪糕，樂樂先到。', 'Lok is first for ice cream.'],
  ],
  [
    ['ask mei school crayon', '明明想用美美手上面枝蠟筆。', '明明想用美美的蠟筆。', 'Ming wants the crayon Mei has.'],
    ['ask lok home toy_car', '明明想玩樂樂架車仔。', '明明想玩樂樂的車。', 'Ming wants to try Lok’s car.'],
    ['ask mei school book', '明明想睇美美睇緊嗰本書。', '明明想看美美的書。', 'Ming wants the book Mei has.'],
    ['ask lok school glue', '明明要用膠水，樂樂用緊。', '樂樂正在用膠水。', 'Ming needs the glue Lok has.'],
    ['passOn mei park bicycle', '明明踩咗好耐單車，美美等緊。', '美美在等明明的單車。', 'Mei has waited for the bike.'],
    ['passOn lok school drum', '明明打完鼓，輪到樂樂。', '輪到樂樂打鼓了。', 'It is Lok’s turn on the drum.'],
    ['passOn mei home rocking_horse', '明明騎咗好耐木馬，美美未玩過。', '美美還沒騎過木馬。', 'Mei has not had a ride yet.'],
    ['passOn lok park skipping_rope', '明明跳完繩，樂樂想試吓。', '樂樂也想跳繩。', 'Lok would like to skip too.'],
  ],
  [
    ['takeTurns mei school robot', '得一個機械人，兩個都想玩。', '兩人都想玩機械人。', 'They both want the robot.'],
    ['takeTurns lok park kite', '得一隻風箏，兩個都想放。', '兩人都想放風箏。', 'They both want to fly the kite.'],
    ['takeTurns mei school piano', '明明同美美都想彈琴。', '兩人都想彈琴。', 'They both want the piano.'],
    ['takeTurns lok home torch', '得一枝電筒，兩個都想拎。', '兩人都想拿電筒。', 'They both want the torch.'],
    ['takeTurns mei home spinning_top', '明明同美美都想玩陀螺。', '兩人都想玩陀螺。', 'They both want the top.'],
    ['ask lok school paintbrush', '明明枝畫筆唔見咗，樂樂有一枝。', '明明想借樂樂的畫筆。', 'Ming needs the brush Lok has.'],
    ['passOn mei:sad school computer', '明明夠鐘喇，美美等電腦等咗好耐。', '美美等電腦等了很久。', 'Mei has waited long for the computer.'],
    ['wait mei home jigsaw', '一人砌一塊，而家輪到美美。', '現在輪到美美砌拼圖。', 'It is Mei’s turn at the jigsaw.'],
  ],
];

// prettier-ignore
const K2 = [
  [
    ['apologise mei:sad school prop_fallen_blocks', '明明唔小心撞冧美美嘅積木。', '明明撞倒美美的積木。', 'Ming knocks Mei’s tower over.'],
    ['apologise lok:sad park shoes', '明明踩親樂樂隻腳。', '明明踩到樂樂的腳。', 'Ming treads on Lok’s foot.'],
    ['apologise grandma:sad home milk', '明明倒瀉奶，整濕婆婆件衫。', '明明弄濕婆婆的衣服。', 'Ming spills milk on Grandma.'],
    ['apologise mei:sad park prop_popped_balloon', '明明整爆咗美美個氣球。', '明明弄破美美的氣球。', 'Ming pops Mei’s balloon.'],
    ['apologise teacher:sad school book', '明明撕爛咗學校本書。', '明明撕破了圖書。', 'Ming tears a school book.'],
    ['apologise lok:sad park ball', '明明踢波，踢中咗樂樂。', '明明的球打中樂樂。', 'Ming’s ball hits Lok.'],
    ['apologise mei:sad park prop_dropped_ice_cream', '明明撞跌咗美美個雪糕。', '明明撞掉美美的雪糕。', 'Ming bumps Mei’s ice cream.'],
    ['apologise lok:sad school crayon', '明明整斷咗樂樂枝蠟筆。', '明明弄斷樂樂的蠟筆。', 'Ming snaps Lok’s crayon.'],
  ],
  [
    ['retry grandma home jigsaw', '明明砌極都砌唔到，好嬲。', '明明砌不好拼圖，很生氣。', 'The jigsaw will not fit. Ming is cross.'],
    ['retry teacher school shoes', '明明綁唔到鞋帶，好心急。', '明明綁不好鞋帶。', 'Ming cannot tie his laces.'],
    ['retry lok park kite', '隻風箏成日跌落嚟，明明好嬲。', '風箏總是飛不起。', 'The kite keeps falling.'],
    ['retry mei school prop_fallen_blocks', '明明啲積木又冧咗喇。', '明明的積木又倒了。', 'Ming’s tower falls again.'],
    ['retry grandma home chopsticks', '明明用筷子夾唔到魚蛋。', '明明夾不到魚蛋。', 'Ming cannot manage his chopsticks.'],
    ['retry lok park ball', '明明射咗三次都唔入，好嬲。', '明明三次都射不進。', 'Ming misses the goal three times.'],
    ['retry teacher school scissors', '明明剪歪咗個圓形，好嬲。', '明明把圓形剪歪了。', 'Ming’s circle comes out wonky.'],
    ['retry mei park skipping_rope', '明明跳繩成日跳唔過，好嬲。', '明明總是跳不過繩。', 'Ming keeps tripping on the rope.'],
  ],
  [
    ['explain lok school toy_car', '樂樂冇問過就攞走明明架車。', '樂樂沒問便拿走車子。', 'Lok takes Ming’s car without asking.'],
    ['explain mei school prop_scribbled_picture', '美美畫花咗明明幅畫。', '美美塗污明明的畫。', 'Mei scribbles on Ming’s picture.'],
    ['explain lok park slide', '樂樂打尖，企咗喺明明前面。', '樂樂在明明前面插隊。', 'Lok pushes in front of Ming.'],
    ['explain grandma home television', '明明未睇完，婆婆就熄咗電視。', '婆婆關掉了電視。', 'Grandma turns off his programme.'],
    ['explain mei park sun_hat', '美美笑明明頂帽唔靚。', '美美取笑明明的帽子。', 'Mei laughs at Ming’s hat.'],
    ['apologise mei:sad home doll', '明明頭先好嬲，大聲鬧咗美美。', '明明剛才大聲罵了美美。', 'Ming was cross and yelled at Mei.'],
    ['apologise lok:sad school robot', '明明借咗樂樂個機械人，整壞咗。', '明明弄壞借來的機械人。', 'Ming breaks the robot Lok lent him.'],
    ['apologise grandma:sad home glasses', '明明收埋婆婆副眼鏡，婆婆搵咗好耐。', '明明藏起婆婆的眼鏡。', 'Ming hid Grandma’s glasses.'],
  ],
];

// prettier-ignore
const K3 = [
  [
    ['invite lok:sad park ball', '大家踢緊波，樂樂一個人企喺度睇。', '樂樂獨自看大家踢球。', 'Lok watches the game alone.'],
    ['invite mei:sad school blocks', '美美好想砌積木，但係唔敢開口。', '美美想玩，卻不敢開口。', 'Mei is too shy to ask to play.'],
    ['invite lok:sad school schoolbag', '樂樂第一日返學，一個朋友都唔識。', '樂樂是新同學。', 'Lok is new and knows no one.'],
    ['invite mei:sad school lunch_box', '食茶點，美美搵唔到人一齊坐。', '美美找不到人一起坐。', 'Mei has no one to sit with.'],
    ['invite grandma home jigsaw', '大家砌緊圖，婆婆自己坐喺一邊。', '婆婆獨自坐在一旁。', 'Grandma sits by herself.'],
    ['invite lok:sad school drum', '分組玩音樂，得樂樂未有組。', '只有樂樂還沒有組。', 'Only Lok has no group.'],
    ['comfort mei:sad park prop_popped_balloon', '美美個氣球自己爆咗，佢喊緊。', '美美的氣球破了。', 'Mei’s balloon has burst.'],
    ['comfort lok:sad school clock', '放咗學，樂樂媽媽仲未嚟接佢。', '樂樂的媽媽還沒來。', 'Lok’s mum has not come yet.'],
    ['comfort mei:sad home lightning', '出面行雷，美美好驚。', '打雷了，美美很害怕。', 'Mei is scared of the thunder.'],
    ['comfort lok:sad park bicycle', '樂樂學極都唔識踩單車，好唔開心。', '樂樂還學不會騎單車。', 'Lok cannot ride his bike yet.'],
  ],
  [
    ['share mei home egg_tart', '得返一個蛋撻，兩個都想食。', '只剩一個蛋撻。', 'There is one egg tart left.'],
    ['share lok school blocks', '得一盒積木，兩個都要用。', '兩人都要用積木。', 'They both need the blocks.'],
    ['share grandma home mooncake', '得一個月餅，婆婆都未食。', '只有一個月餅。', 'There is only one mooncake.'],
    ['share lok:sad park sandwich', '去旅行，樂樂唔記得帶嘢食。', '樂樂忘了帶食物。', 'Lok has forgotten his lunch.'],
    ['share mei school paper', '得返一張大畫紙，兩個都想畫畫。', '只剩一張大畫紙。', 'There is one big sheet left.'],
    ['drawLots lok park slide', '兩個一齊到滑梯，都想玩先。', '兩人都想先玩滑梯。', 'Both want to slide first.'],
    ['drawLots mei school whistle', '兩個都想第一個做隊長。', '兩人都想先當隊長。', 'Both want to be captain first.'],
    ['drawLots lok home book', '兩個都想先聽自己揀嘅故事。', '兩人都想先聽自己的故事。', 'Each wants his own story first.'],
    ['takeTurns mei park lantern', '得一個燈籠，兩個都想提。', '兩人都想提燈籠。', 'Both want to carry the lantern.'],
    ['takeTurns lok school stethoscope', '玩睇醫生，兩個都想做醫生。', '兩人都想扮醫生。', 'Both want to be the doctor.'],
  ],
  [
    ['combine mei school paintbrush', '一齊畫畫，明明想畫船，美美想畫海豚。', '明明想畫船，美美想畫海豚。', 'Ming wants a ship, Mei a dolphin.'],
    ['combine lok home blocks', '明明想砌車站，樂樂想砌動物園。', '一個想砌車站，一個想砌動物園。', 'Ming wants a station, Lok a zoo.'],
    ['combine mei school drum', '表演嗰陣，明明想打鼓，美美想跳舞。', '明明想打鼓，美美想跳舞。', 'Ming wants to drum, Mei to dance.'],
    ['combine grandma home cake', '整蛋糕，明明想放芒果，婆婆想放提子。', '明明要芒果，婆婆要葡萄。', 'Ming wants mango, Grandma grapes.'],
    ['combine lok park rocket', '明明想扮太空人，樂樂想扮恐龍。', '一個想扮太空人，一個想扮恐龍。', 'Ming says astronauts, Lok dinosaurs.'],
    ['invite mei:sad park toy_car', '有人話女仔唔玩得車仔，美美好想玩。', '有人不讓美美玩車。', 'Someone says Mei cannot play with cars.'],
    ['invite lok:sad school jigsaw', '樂樂唔係好識講廣東話，冇人同佢玩。', '樂樂不太會説粵語。', 'Lok speaks little Cantonese.'],
    ['invite mei:sad park skipping_rope', '美美跳得慢，冇人揀佢做隊友。', '沒有人選美美做隊友。', 'Nobody picks Mei for the team.'],
    ['comfort lok:sad school icon_star', '明明贏咗比賽，樂樂輸咗喺度喊。', '明明贏了，樂樂在哭。', 'Ming wins, and Lok is crying.'],
    ['comfort mei:sad school piano', '美美表演彈錯咗，有人笑佢。', '美美彈錯了，被人取笑。', 'Mei is laughed at for a wrong note.'],
  ],
];

export const SITUATIONS_BY_CLASS = { N, K1, K2, K3 };
