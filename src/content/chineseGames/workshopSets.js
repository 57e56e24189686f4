/** Components that are not handwriting characters, as `[jyutping, strokeCount]`. */
// prettier-ignore
export const EXTRA_CHARACTERS = {
  乃: ['naai5', 2], 夕: ['zik6', 3], 乞: ['hat1', 3], 寸: ['cyun3', 3],
  欠: ['him3', 4], 支: ['zi1', 4], 戈: ['gwo1', 4], 犬: ['hyun2', 4],
  未: ['mei6', 5], 且: ['ce2', 5], 皿: ['ming5', 5], 甲: ['gaap3', 5],
  它: ['taa1', 5], 兆: ['siu6', 6], 良: ['loeng4', 7], 求: ['kau4', 7],
  奇: ['kei4', 8], 其: ['kei4', 8], 雨: ['jyu5', 8], 頁: ['jip6', 9],
  革: ['gaak3', 9], 登: ['dang1', 12], 義: ['ji6', 13],
};

/** Components that are called by a name instead of being read. */
// prettier-ignore
export const RADICALS = {
  亻: { strokeCount: 2, name: { zhHant: '企人邊', en: 'person radical' } },
  氵: { strokeCount: 3, name: { zhHant: '三點水', en: 'water radical' } },
  扌: { strokeCount: 3, name: { zhHant: '剔手邊', en: 'hand radical' } },
  宀: { strokeCount: 3, name: { zhHant: '寶蓋頭', en: 'roof radical' }, readings: { 頭: 'tau4' } },
  虫: { strokeCount: 6, name: { zhHant: '蟲字邊', en: 'insect radical' } },
};

/**
 * Each class's three sets. `pictographs` maps a character to the picture that it
 * grew from. `compositions` lists handwriting characters, each with its
 * components in stroke order. With `gapIndex`, only that component is missing.
 */
// prettier-ignore
export const WORKSHOP_SETS = {
  N: [
    { pictographs: { 日: 'sun', 月: 'moon', 山: 'mountain', 水: 'river', 火: 'fire', 木: 'tree' } },
    { pictographs: { 口: 'mouth', 目: 'eye', 耳: 'ear', 手: 'hand', 人: 'boy', 心: 'heart_shape' } },
    { pictographs: { 牛: 'cow', 羊: 'sheep', 魚: 'fish', 鳥: 'bird', 馬: 'horse' } },
  ],
  K1: [
    { pictographs: { 田: 'field', 雨: 'rain', 門: 'door', 車: 'car', 石: 'stone', 舟: 'dragon_boat', 子: 'baby', 衣: 't_shirt' } },
    { gapIndex: 1, compositions: '明=日月 林=木木 朋=月月 男=田力 好=女子 早=日十 星=日生' },
    { gapIndex: 0, compositions: '加=力口 和=禾口 秋=禾火 名=夕口 多=夕夕 問=門口 香=禾日' },
  ],
  K2: [
    { compositions: '媽=女馬 她=女也 妹=女未 姐=女且 奶=女乃 娘=女良 吹=口欠 味=口未 吃=口乞 晴=日青' },
    { compositions: '松=木公 枝=木支 校=木交 桃=木兆 杯=木不 椅=木奇 橙=木登 燈=火登 粉=米分 球=王求 玩=王元' },
    { compositions: '爸=父巴 字=宀子 安=宀女 拿=合手 盒=合皿 分=八刀 鴨=甲鳥 鵝=我鳥 期=其月 歌=哥欠 頭=豆頁' },
  ],
  K3: [
    { compositions: '江=氵工 河=氵可 海=氵每 洋=氵羊 汁=氵十 池=氵也 洗=氵先 休=亻木 他=亻也 們=亻門 信=亻言 住=亻主 仔=亻子' },
    { compositions: '打=扌丁 拍=扌白 拉=扌立 抱=扌包 找=扌戈 蟻=虫義 蛇=虫它 請=言青 課=言果 跑=足包 跳=足兆' },
    { compositions: '森=木木木 想=木目心 婆=氵皮女 哭=口口犬 語=言五口 姑=女十口 謝=言身寸 時=日土寸 蛙=虫土土 鞋=革土土' },
  ],
};
