/**
 * The vocabulary word ids on each scene's sticker sheet, in the order in which
 * they are earned. The store reads this at launch, so it imports no vocabulary.
 */
// prettier-ignore
export const STICKER_IDS_BY_SCENE = {
  harbour: ['ferry', 'sun', 'cat', 'sailing_boat', 'aeroplane', 'ice_cream', 'rainbow', 'helicopter', 'ship', 'balloon'],
  teahouse: ['egg_tart', 'har_gow', 'grandmother', 'siu_mai', 'char_siu_bao', 'grandfather', 'rice_roll', 'spring_roll', 'sesame_ball', 'pineapple_bun'],
  street: ['tram', 'taxi', 'dog', 'bus', 'fire_engine', 'minibus', 'police_officer', 'bicycle', 'ambulance', 'postman'],
  sea: ['dolphin', 'fish', 'turtle', 'octopus', 'dragon_boat', 'crab', 'whale', 'starfish', 'duck', 'cloud'],
  hills: ['monkey', 'butterfly', 'cow', 'kite', 'bird', 'flower', 'frog', 'bee', 'snail', 'tree'],
  market: ['apple', 'watermelon', 'choi_sum', 'banana', 'carrot', 'mango', 'sweetcorn', 'lychee', 'tomato', 'pineapple'],
  beach: ['ball', 'girl', 'sunglasses', 'boy', 'coconut', 'rubber_duck', 'sun_hat', 'juice', 'sandals', 'sandwich'],
  festival: ['lantern', 'rabbit', 'mooncake', 'lion_dance', 'star_fruit', 'panda', 'star', 'tong_yuen', 'owl', 'drum'],
};

export const STICKER_IDS = Object.values(STICKER_IDS_BY_SCENE).flat();
