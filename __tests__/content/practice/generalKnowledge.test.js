import sortBy from 'lodash/sortBy';
import { WORDS } from '../../../src/content/vocabulary';
import {
  listIllustrations,
  pickById,
  solveByFacts,
  solveByListening,
  testAnswerKeys,
} from '../../support/practiceSolving';

const FRUIT = WORDS.filter(({ topic }) => topic === 'fruit')
  .map(({ id }) => id)
  .join(' ');
const STEEL = 'paper_clip iron_nail food_tin scissors hammer key lock';

// Each fact lists everything that a child could defend as an answer, so a fair distractor is never in it.
// prettier-ignore
const FACTS_BY_LEVEL = {
  1: [[/glasses|see with/, 'eye nose'], [/gloves/, 'hand finger'], [/socks/, 'foot toe leg'], [/scarf/, 'neck shoulder'], [/toothbrush/, 'teeth mouth tongue hand'], [/comb/, 'hair head hand'], [/hear/, 'ear'], [/smell/, 'nose'], [/taste/, 'tongue mouth']],
  2: [
    [/rabbit$/, 'carrot grass leaf'], [/monkey$/, `${FRUIT} leaf`], [/(cat|penguin)$/, 'fish'], [/(cow|caterpillar)$/, 'grass leaf'], [/fly/, 'bird butterfly bee owl duck'],
    [/sea/, 'dolphin whale octopus crab fish turtle penguin'], [/stripes/, 'zebra tiger bee cat'], [/nose/, 'elephant'], [/neck/, 'giraffe'], [/shell/, 'turtle snail crab'], [/no legs/, 'snake fish snail'],
  ],
  3: [
    [/fruit/, FRUIT], [/vegetable/, 'choi_sum broccoli carrot potato sweetcorn tomato'], [/drink/, 'milk juice water'], [/dim sum/, 'har_gow siu_mai char_siu_bao egg_tart cake'], [/milk$/, 'cow sheep'], [/egg$/, 'hen duck'],
    [/apple$/, 'tree field'], [/rice$/, 'field'], [/cheese$/, 'milk cow'], [/sour/, 'lemon orange'], [/melts/, 'ice_cream'], [/under the ground/, 'potato carrot'],
  ],
  4: [
    [/dad’s dad/, 'paternal_grandfather'], [/dad’s mum/, 'paternal_grandmother'], [/mum’s dad/, 'grandfather'], [/mum’s mum/, 'grandmother'], [/younger brother/, 'uncle'], [/younger sister/, 'aunt'],
    [/youngest/, 'baby'], [/oldest/, 'grandfather grandmother'], [/(hand|face)$/, 'soap towel water'], [/teeth$/, 'toothbrush'], [/hair$/, 'shampoo_bottle soap'], [/bad for teeth/, 'sweet ice_cream cake biscuit juice'],
    [/before eating/, 'wash_hands'], [/before bed/, 'brush_teeth wash_hands read'], [/healthiest/, 'water'], [/not share/, 'toothbrush towel cup'],
  ],
  5: [
    [/flies/, 'aeroplane helicopter rocket'], [/water/, 'ferry ship sailing_boat dragon_boat'], [/Peak/, 'peak_tram'], [/rails/, 'tram mtr_train train peak_tram'], [/two wheels/, 'bicycle motorbike'],
    [/hospital/, 'ambulance taxi'], [/fire/, 'fire_engine ambulance police_car'], [/police/, 'police_car motorbike'], [/two decks/, 'bus tram ferry'], [/goods/, 'lorry train ship'], [/cable/, 'cable_car'],
  ],
  6: [
    [/doctor$/, 'stethoscope syringe'], [/firefighter$/, 'fire_hose whistle'], [/chef$/, 'wok'], [/postman$/, 'letter_bag'], [/driver$/, 'steering_wheel'], [/farmer$/, 'hoe'], [/builder$/, 'hammer'], [/cleaner$/, 'broom'],
    [/hairdresser$/, 'hairdryer broom'], [/teacher$/, 'blackboard whistle'], [/syringe$|are ill/, 'doctor nurse dentist'], [/dental_mirror$|toothache/, 'dentist doctor'], [/whistle$/, 'police_officer teacher'],
    [/envelope$/, 'postman'], [/lost/, 'police_officer teacher'], [/fires/, 'firefighter'], [/vegetables/, 'farmer'], [/homes/, 'builder'],
  ],
  7: [
    [/\? rain$/, 'umbrella wellies raincoat'], [/(sunny_day|\? hot)$/, 'sunglasses sun_hat umbrella electric_fan shorts sandals swimsuit'], [/\? cold$/, 'scarf jumper gloves coat woolly_hat'],
    [/spring$|hottest/, 'summer'], [/summer$|yellow/, 'autumn'], [/autumn$|coldest/, 'winter'], [/winter$/, 'spring'], [/follows rain/, 'rainbow'], [/thunder/, 'lightning cloud'], [/kite/, 'wind'], [/fall from/, 'cloud'],
  ],
  8: [
    [/New Year|red_packet$/, 'red_packet new_year_cake lion_dance lantern fireworks tong_yuen'], [/Tuen Ng|dragon_boat$/, 'rice_dumpling dragon_boat'], [/Mid-Autumn|mooncake$/, 'mooncake lantern moon rabbit tong_yuen'],
    [/Christmas|christmas_tree$/, 'christmas_tree gift snow'], [/Easter/, 'easter_egg rabbit'], [/Solstice/, 'tong_yuen'], [/National/, 'fireworks'], [/Chung Yeung/, 'mountain'], [/Ching Ming/, 'flower'],
  ],
  10: [
    [/wait/, 'sign_red_man'], [/cross/, 'sign_green_man'], [/in a fire/, 'sign_exit'], [/plaster/, 'sign_first_aid'], [/deep/, 'sign_no_swimming'], [/push/, 'sign_no_cycling'],
    [/snacks/, 'sign_no_eating'], [/hill fires/, 'sign_no_fire'], [/mopped/, 'sign_wet_floor'], [/wires/, 'sign_electricity'],
  ],
  11: [[/floats/, 'ball rubber_duck log leaf balloon'], [/sinks/, `stone ${STEEL}`], [/not pull/, 'rubber paper log plastic_bottle towel leaf crayon'], [/pull/, STEEL]],
  12: [
    [/strongest/, 'signal_typhoon_10'], [/heaviest/, 'signal_rain_black'], [/Signal 8/, 'read draw sleep'],
    [/closes/, 'signal_typhoon_3 signal_typhoon_8 signal_typhoon_9 signal_typhoon_10 signal_rain_red signal_rain_black'],
  ],
};

function solveKnowledge(question) {
  return question.fallbackPrompt
    ? solveByListening(question)
    : solveByFacts(question, FACTS_BY_LEVEL[question.ladderLevel]);
}

/** A stage's picture is `panel_<living thing>_<number of the stage>`. */
function solveLifeCycle(question) {
  if (question.interaction === 'orderItems') {
    return sortBy(question.choices, 'illustration').map(({ id }) => id);
  }
  const [, livingThing] = listIllustrations(question.scene.stimulus)[0].split(
    '_',
  );
  return pickById(
    question,
    `${livingThing}_${question.prompt.en.includes('begin') ? 1 : 5}`,
  );
}

testAnswerKeys('general-knowledge', {
  ...Object.fromEntries(
    Object.keys(FACTS_BY_LEVEL).map(level => [level, solveKnowledge]),
  ),
  9: solveLifeCycle,
});
