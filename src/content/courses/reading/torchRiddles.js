/*
 * The riddles of K3, by stage. Each word of `answerIds` fits both clues. Words
 * of `excludedIds` fit only the first clue, and words of `unrelatedIds` only
 * the second, so neither clue is enough alone.
 */
// prettier-ignore
export const RIDDLES_BY_STAGE = [
  [
    { id: 'animal-not-flying', zhHant: '是動物，但不會飛。', en: 'It is an animal, but it cannot fly.', spoken: '係動物，但係唔識飛嘅。', answerIds: ['dog', 'pig'], excludedIds: ['bird', 'butterfly', 'bee'], unrelatedIds: ['chair', 'cup'] },
    { id: 'food-not-fruit', zhHant: '可以吃，但不是水果。', en: 'You can eat it, but it is not a fruit.', spoken: '食得嘅，但係唔係生果。', answerIds: ['bread', 'egg_tart'], excludedIds: ['apple', 'banana', 'grapes'], unrelatedIds: ['ball', 'book'] },
    { id: 'vehicle-not-flying', zhHant: '是交通工具，但不會飛。', en: 'You ride in it, but it cannot fly.', spoken: '係交通工具，但係唔識飛嘅。', answerIds: ['bus', 'ship'], excludedIds: ['aeroplane', 'helicopter'], unrelatedIds: ['lamp', 'cup'] },
    { id: 'round-not-food', zhHant: '圓圓的，但不可以吃。', en: 'It is round, but you cannot eat it.', spoken: '圓碌碌，但係唔食得嘅。', answerIds: ['ball', 'clock'], excludedIds: ['orange', 'biscuit'], unrelatedIds: ['ruler', 'pencil'] },
    { id: 'clothing-not-footwear', zhHant: '可以穿，但不是穿在腳上。', en: 'You wear it, but not on your feet.', spoken: '着得嘅，但係唔係着喺腳度。', answerIds: ['t_shirt', 'coat'], excludedIds: ['shoes', 'socks', 'slippers'], unrelatedIds: ['book', 'cup'] },
  ],
  [
    { id: 'flying-not-animal', zhHant: '會飛，但不是動物。', en: 'It flies, but it is not an animal.', spoken: '識飛，但係唔係動物。', answerIds: ['aeroplane', 'helicopter'], excludedIds: ['bird', 'bee', 'butterfly'], unrelatedIds: ['bus', 'chair'] },
    { id: 'aquatic-not-animal', zhHant: '在海上或海裏，但不是動物。', en: 'It goes in the sea, but it is not an animal.', spoken: '喺海度見到，但係唔係動物。', answerIds: ['ship', 'sailing_boat'], excludedIds: ['fish', 'whale', 'dolphin'], unrelatedIds: ['bus', 'lamp'] },
    { id: 'legged-not-animal', zhHant: '有腳，但不是動物。', en: 'It has legs, but it is not an animal.', spoken: '有腳，但係唔係動物。', answerIds: ['table', 'chair'], excludedIds: ['dog', 'cat', 'cow'], unrelatedIds: ['ball', 'book'] },
    { id: 'animal-not-legged', zhHant: '是動物，但沒有腳。', en: 'It is an animal, but it has no legs.', spoken: '係動物，但係冇腳嘅。', answerIds: ['fish', 'snake'], excludedIds: ['cat', 'dog', 'pig'], unrelatedIds: ['ball', 'cup'] },
    { id: 'stationery-not-drawing', zhHant: '是文具，但不能用來畫畫。', en: 'It is stationery, but you cannot draw with it.', spoken: '係文具，但係唔可以用嚟畫畫。', answerIds: ['scissors', 'pencil_case'], excludedIds: ['pencil', 'crayon', 'paintbrush'], unrelatedIds: ['cup', 'shoes'] },
  ],
  [
    { id: 'winged-not-feathered', zhHant: '有翅膀，但沒有羽毛。', en: 'It has wings, but no feathers.', spoken: '有翼，但係冇羽毛嘅。', answerIds: ['butterfly', 'aeroplane'], excludedIds: ['bird', 'owl', 'duck'], unrelatedIds: ['cat', 'snake'] },
    { id: 'shelled-not-animal', zhHant: '有硬殼，但不是動物。', en: 'It has a hard shell, but it is not an animal.', spoken: '有硬殼，但係唔係動物。', answerIds: ['coconut', 'durian'], excludedIds: ['turtle', 'snail', 'crab'], unrelatedIds: ['bread', 'socks'] },
    { id: 'luminous-not-electric', zhHant: '會發光，但不用電。', en: 'It gives light, but uses no electricity.', spoken: '識發光，但係唔使用電嘅。', answerIds: ['sun', 'fire'], excludedIds: ['lamp', 'torch'], unrelatedIds: ['book', 'tree'] },
    { id: 'airborne-not-luminous', zhHant: '在天上，但不會發光。', en: 'It is in the sky, but it gives no light.', spoken: '喺天上面，但係唔識發光嘅。', answerIds: ['cloud', 'kite'], excludedIds: ['sun', 'star'], unrelatedIds: ['chair', 'tree'] },
    { id: 'legged-not-farmed', zhHant: '有腳，但不住在農場。', en: 'It has legs, but it does not live on a farm.', spoken: '有腳，但係唔係住喺農場嘅。', answerIds: ['lion', 'giraffe'], excludedIds: ['cow', 'pig', 'sheep'], unrelatedIds: ['whale', 'dolphin'] },
  ],
];
