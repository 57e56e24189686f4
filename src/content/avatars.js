/** Each id is also an illustration id. Profiles store it. */
export const AVATARS = [
  ['avatar_girl_bunches', '孖辮女孩', 'Girl with bunches'],
  ['avatar_boy_cap', '戴帽男孩', 'Boy in a cap'],
  ['avatar_girl_bob', '短髮女孩', 'Girl with a bob'],
  ['avatar_boy_glasses', '戴眼鏡男孩', 'Boy with glasses'],
  ['avatar_girl_curls', '鬈髮女孩', 'Girl with curls'],
  ['avatar_boy_spiky', '短髮男孩', 'Boy with spiky hair'],
  ['avatar_panda', '熊貓', 'Panda'],
  ['avatar_rabbit', '小兔', 'Rabbit'],
  ['avatar_tiger', '老虎', 'Tiger'],
  ['avatar_dolphin', '海豚', 'Dolphin'],
].map(([id, zhHant, en]) => ({ id, illustration: id, label: { zhHant, en } }));
