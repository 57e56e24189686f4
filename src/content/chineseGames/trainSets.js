/**
 * Each class's three sets. A set maps vocabulary word ids to the handwriting
 * characters offered as distractors. These are chosen by word, so that the tiles
 * make no other word: check a new one against the Education Bureau's word list.
 * With `gapIndex`, only that character of each word is missing.
 */
// prettier-ignore
export const TRAIN_SETS = {
  N: [
    { gapIndex: 1, distractorsByWordId: { train: '羊', bus: '口', minibus: '也', car: '耳', aeroplane: '山', tram: '牛', bicycle: '火' } },
    { gapIndex: 0, distractorsByWordId: { bird: '口', chick: '手', elephant: '耳', rooster: '月', panda: '刀', tiger: '牙', starfish: '手' } },
    { gapIndex: 0, distractorsByWordId: { volcano: '耳', snowman: '也', football: '兔', sun: '杯', moon: '羊', stone: '衣', rocking_horse: '口' } },
  ],
  K1: [
    { gapIndex: 1, distractorsByWordId: { milk: '她很', watermelon: '爪八', apple: '田巾', banana: '黑問', egg: '是走', bread: '巴也', juice: '江十', ice_cream: '課請', cake: '路橋' } },
    { gapIndex: 0, distractorsByWordId: { raincoat: '兩再', jumper: '午才', pyjamas: '眼橋', swimsuit: '河汁', gloves: '才午', coat: '名卜', slippers: '拍池', shorts: '知頭', umbrella: '再西' } },
    { gapIndex: 0, distractorsByWordId: { towel: '牛午', toothbrush: '才子', telephone: '星西', schoolbag: '畫昨', pencil: '鐘路', blackboard: '點魚', electric_fan: '同問', scissors: '前每', computer: '弟是' } },
  ],
  K2: [
    { distractorsByWordId: { ball: '河', balloon: '每', blocks: '不', kite: '同', jigsaw: '圓', slide: '弟', piano: '朋', gift: '們', lantern: '很' } },
    { distractorsByWordId: { rainbow: '江', lightning: '問', leaf: '課', beach: '少', frog: '哭', zebra: '鳥', dolphin: '每', penguin: '們', snail: '午' } },
    { distractorsByWordId: { doctor: '午', nurse: '干', teacher: '左', chef: '們', farmer: '太', driver: '可', postman: '左', police_officer: '答', school: '交' } },
  ],
  K3: [
    { distractorsByWordId: { mooncake: '朋們', dragon_boat: '再每', tong_yuen: '同很', rocket: '八也', new_year_cake: '午們', envelope: '們昨', newspaper: '很們', glasses: '很昨', map: '也昨', airport: '橋湯', lorry: '東們', clock: '昨們' } },
    { distractorsByWordId: { helicopter: '橋', fire_engine: '東', ambulance: '東', motorbike: '重', television: '見', robot: '入', giraffe: '頭', owl: '鼻', christmas_tree: '謝', observation_wheel: '太', space_museum: '大' } },
    { distractorsByWordId: { sandwich: '二', char_siu_bao: '巴', pineapple_bun: '抱', dragon_fruit: '大', kiwi_fruit: '木', broccoli: '四', egg_waffle: '他', wonton_noodles: '天', triangle: '王', rectangle: '刀', square: '王' } },
  ],
};
