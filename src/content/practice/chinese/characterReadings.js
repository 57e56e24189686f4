/** The Education Bureau's reading of each character that the ladders show, in the sense that they use it. */
// prettier-ignore
export const JYUTPING_BY_CHARACTER = {
  日: 'jat6', 木: 'muk6', 門: 'mun4', 月: 'jyut6', 石: 'sek6', 水: 'seoi2', 山: 'saan1', 火: 'fo2', 雲: 'wan4',
  田: 'tin4', 魚: 'jyu4', 瓜: 'gwaa1', 羊: 'joeng4', 鳥: 'niu5', 馬: 'maa5', 車: 'ce1', 手: 'sau2', 牛: 'ngau4',
  象: 'zoeng6', 雨: 'jyu5', 一: 'jat1', 五: 'ng5', 二: 'ji6', 四: 'sei3', 三: 'saam1', 六: 'luk6', 八: 'baat3',
  十: 'sap6', 七: 'cat1', 九: 'gau2', 眼: 'ngaan5', 腳: 'goek3', 耳: 'ji5', 口: 'hau2', 鼻: 'bei6', 肚: 'tou5',
  牙: 'ngaa4', 眉: 'mei4', 腿: 'teoi2', 爸: 'baa1', 嬰: 'jing1', 兒: 'ji4', 媽: 'maa1', 哥: 'go1', 公: 'gung1',
  姐: 'ze2', 婆: 'po4', 爺: 'je4', 弟: 'dai6', 叔: 'suk1', 阿: 'aa3', 姨: 'ji4', 妹: 'mui6', 祖: 'zou2',
  母: 'mou5', 家: 'gaa1', 人: 'jan4', 大: 'daai6', 小: 'siu2', 熱: 'jit6', 哭: 'huk1', 冷: 'laang5', 笑: 'siu3',
  高: 'gou1', 矮: 'ai2', 快: 'faai3', 慢: 'maan6', 黑: 'hak1', 白: 'baak6', 多: 'do1', 少: 'siu2', 開: 'hoi1',
  關: 'gwaan1', 上: 'soeng6', 下: 'haa6', 長: 'coeng4', 短: 'dyun2', 夜: 'je6', 重: 'cung5', 輕: 'hing1', 吃: 'hek3',
  飯: 'faan6', 看: 'hon3', 書: 'syu1', 睡: 'seoi6', 覺: 'gaau3', 洗: 'sai2', 跑: 'paau2', 步: 'bou6', 游: 'jau4',
  泳: 'wing6', 唱: 'coeng3', 歌: 'go1', 喝: 'hot3', 寫: 'se2', 字: 'zi6', 踢: 'tek3', 球: 'kau4', 拍: 'paak3',
  跳: 'tiu3', 舞: 'mou5', 刷: 'caat3', 衣: 'ji1', 飛: 'fei1', 機: 'gei1', 西: 'sai1', 雪: 'syut3', 糕: 'gou1',
  奶: 'naai5', 包: 'baau1', 傘: 'saan3', 套: 'tou3', 電: 'din6', 腦: 'nou5', 話: 'waa6', 毛: 'mou4', 巾: 'gan1',
  雞: 'gai1', 蛋: 'daan6', 氣: 'hei3', 風: 'fung1', 箏: 'zang1', 熊: 'hung4', 貓: 'maau1', 鉛: 'jyun4', 筆: 'bat1',
  鏡: 'geng3', 餅: 'beng2', 隻: 'zek3', 本: 'bun2', 張: 'zoeng1', 件: 'gin6', 朵: 'do2', 兔: 'tou3', 子: 'zi2',
  枝: 'zi1', 把: 'baa2', 條: 'tiu4', 蛇: 'se4', 輛: 'loeng6', 棵: 'fo2', 蠟: 'laap6', 雙: 'soeng1', 紙: 'zi2',
  牀: 'cong4', 花: 'faa1', 外: 'ngoi6', 剪: 'zin2', 刀: 'dou1', 汽: 'hei3', 樹: 'syu6', 鞋: 'haai4', 筷: 'faai3',
  海: 'hoi2', 汗: 'hon6', 沙: 'saa1', 池: 'ci4', 汁: 'zap1', 桃: 'tou4', 杯: 'bui1', 梳: 'so1', 板: 'baan2',
  椰: 'je4', 桶: 'tung2', 叫: 'giu3', 吹: 'ceoi1', 咬: 'ngaau5', 哨: 'saau3', 我: 'ngo5', 蘋: 'ping4', 果: 'gwo2',
  坐: 'zo6', 巴: 'baa1', 士: 'si6', 皮: 'pei4', 買: 'maai5', 亮: 'loeng6', 草: 'cou2', 老: 'lou5', 師: 'si1',
  放: 'fong3', 愛: 'oi3', 想: 'soeng2', 狗: 'gau2', 在: 'zoi6', 有: 'jau5', 去: 'heoi3', 是: 'si6', 紅: 'hung4',
  色: 'sik1', 的: 'dik1', 綠: 'luk6', 了: 'liu5', 拿: 'naa4', 出: 'ceot1', 今: 'gam1', 天: 'tin1', 生: 'sang1',
  不: 'bat1', 他: 'taa1', 醫: 'ji1', 先: 'sin1', 然: 'jin4', 後: 'hau6', 昨: 'zok6', 晴: 'cing4', 得: 'dak1',
  烏: 'wu1', 龜: 'gwai1', 走: 'zau2', 黃: 'wong4',
};

export const TAUGHT_READINGS = Object.entries(JYUTPING_BY_CHARACTER).map(
  ([text, jyutping]) => ({ text, jyutping }),
);
