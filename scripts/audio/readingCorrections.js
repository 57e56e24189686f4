// Readings that replace to-jyutping's in every Cantonese clip. The dictionary matches
// the longest entry, so a one-character correction leaves its compounds unchanged.
const READING_CORRECTIONS = {
  // Particles and interjections.
  吓: 'haa5',
  喔: 'o1',
  嗯: 'm6',
  哦: 'o4',
  耶: 'je1',
  // 數 alone is the verb "count"; the nouns are compounds.
  數: 'sou2',
  數一數: 'sou2 jat1 sou2',
  數數: 'sou2 sou3',
  呢個數: 'ni1 go3 sou3',
  邊個數: 'bin1 go3 sou3',
  呢個數字: 'ni1 go3 sou3 zi6',
  邊個數字: 'bin1 go3 sou3 zi6',
  兩個數: 'loeng5 go3 sou3',
  條數: 'tiu4 sou3',
  加數: 'gaa1 sou3',
  減數: 'gaam2 sou3',
  // 到 after a verb of perception or achievement.
  聽到: 'teng1 dou2',
  睇到: 'tai2 dou2',
  做到: 'zou6 dou2',
  搵到: 'wan2 dou2',
  估到: 'gu2 dou2',
  認到: 'jing6 dou2',
  // 着 is "wear" before clothing.
  着校服: 'zoek3 haau6 fuk6',
  着住: 'zoek3 zyu6',
  着咩: 'zoek3 me1',
  着乜: 'zoek3 mat1',
  着邊: 'zoek3 bin1',
  着雨: 'zoek3 jyu5',
  着件: 'zoek3 gin6',
  着外套: 'zoek3 ngoi6 tou3',
  // Classifiers and verbs with a second reading.
  間房: 'gaan1 fong2',
  找返: 'zaau2 faan1',
  轉一轉: 'zyun3 jat1 zyun3',
  咩聲: 'me1 seng1',
  乜嘢聲: 'mat1 je5 seng1',
  嘅聲: 'ge3 seng1',
  嘅聲音: 'ge3 sing1 jam1',
  嘅聲調: 'ge3 sing1 diu6',
  嘅聲母: 'ge3 sing1 mou5',
  咩聲音: 'me1 sing1 jam1',
  咩聲調: 'me1 sing1 diu6',
  咩聲母: 'me1 sing1 mou5',
  // Changed tones.
  籃: 'laam2',
};

module.exports = { READING_CORRECTIONS };
