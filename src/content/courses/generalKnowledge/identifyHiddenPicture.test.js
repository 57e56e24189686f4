import { getWord } from '../../vocabulary';
import { IDENTIFY_HIDDEN_PICTURE_GAME } from './identifyHiddenPicture';

/* What belongs together, stated apart from the clues. */
// prettier-ignore
const ASSOCIATIONS = {
  doctor: ['stethoscope', 'syringe'], nurse: ['stethoscope', 'syringe'], dentist: ['dental_mirror', 'syringe'],
  firefighter: ['fire_hose', 'fire_engine'], police_officer: ['whistle'], teacher: ['blackboard'], chef: ['wok'],
  postman: ['letter_bag', 'envelope'], driver: ['steering_wheel'], farmer: ['hoe', 'field'], builder: ['hammer'],
  cleaner: ['broom'], hairdresser: ['hairdryer'],
  airport: ['aeroplane'], victoria_peak: ['peak_tram'], big_buddha: ['cable_car'], space_museum: ['rocket'],
  victoria_harbour: ['ferry'], lion_rock: ['lion'], clock_tower: ['clock'], tai_o: ['dolphin'],
  tsing_ma_bridge: ['bus'], golden_bauhinia: ['flower'],
};

const isMatch = (first, second) =>
  first === second ||
  ASSOCIATIONS[first]?.includes(second) ||
  ASSOCIATIONS[second]?.includes(first);

describe.each(IDENTIFY_HIDDEN_PICTURE_GAME.items)('$id', item => {
  test('only the answer matches the picture behind the mist', () => {
    item.getQuestions().forEach(({ choices, scene, answer }) => {
      const matches = choices.filter(({ id }) =>
        isMatch(id, scene.hiddenIllustration),
      );
      expect(matches.map(({ id }) => id)).toEqual([answer.value]);
    });
  });

  test('the choices of a question are all of one topic', () => {
    item.getQuestions().forEach(({ choices }) => {
      expect(new Set(choices.map(({ id }) => getWord(id).topic)).size).toBe(1);
    });
  });
});
