export const TOYS_DECK = {
  id: 'toys',
  title: { zhHant: '玩具', en: 'Toys' },
  illustration: 'robot',
  rows: [
    ['ball', '皮球滾到門外。', 'The ball rolls out of the door.'],
    ['teddy_bear', '玩具熊陪我睡覺。', 'My teddy bear comes to bed with me.'],
    ['doll', '我幫洋娃娃換衣服。', 'I change my doll’s clothes.'],
    ['toy_car', '玩具車衝下斜坡。', 'The toy car zooms down the slope.'],
    ['blocks', '我用積木砌高樓。', 'I build a tower with blocks.'],
    ['balloon', '氣球越吹越大。', 'The balloon gets bigger and bigger.'],
    ['robot', '機械人會點頭。', 'The robot can nod.'],
    ['jigsaw', '拼圖還差一塊。', 'The jigsaw needs one more piece.'],
    ['kite', '風箏飛得比樹高。', 'The kite flies higher than the trees.'],
    ['drum', '小鼓咚咚響。', 'The drum goes boom, boom.'],
    ['rubber_duck', '玩具鴨浮在水上。', 'The rubber duck floats on the water.'],
    ['rocking_horse', '木馬搖呀搖。', 'The rocking horse rocks and rocks.'],
    [
      'spinning_top',
      '陀螺快要倒下了。',
      'The spinning top is about to topple.',
    ],
    [
      'skipping_rope',
      '姐姐有一條新跳繩。',
      'My sister has a new skipping rope.',
    ],
  ],
};
