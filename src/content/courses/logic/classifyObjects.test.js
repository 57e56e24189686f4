import negate from 'lodash/negate';
import { getWord } from '../../vocabulary';
import { CLASSIFY_OBJECTS_GAME } from './classifyObjects';

const isSmall = ({ scale }) => scale < 1;
const hasTopic =
  (...topics) =>
  ({ illustration }) =>
    topics.includes(getWord(illustration).topic);
const isNamed =
  pattern =>
  ({ illustration }) =>
    pattern.test(illustration);

const isInSky = isNamed(
  /^(bird|bee|butterfly|owl|aeroplane|helicopter|rocket)$/,
);
const isInWater = isNamed(/fish|whale|dolphin|octopus|ship|ferry|boat/);
const isOnLand = choice => !isInSky(choice) && !isInWater(choice);

/* What belongs in each bin, stated without the game's own word lists. */
const BIN_RULES = {
  big: [negate(isSmall)],
  small: [isSmall],
  food: [hasTopic('food', 'fruit')],
  toys: [hasTopic('toys')],
  clothes: [hasTopic('clothes')],
  paper: [isNamed(/paper|cardboard|envelope|carton/)],
  metal: [isNamed(/_can|_tin|saucepan|bottle_top/)],
  plastic: [isNamed(/plastic|shampoo|yoghurt/)],
  'big-fruit': [negate(isSmall), hasTopic('fruit')],
  'small-fruit': [isSmall, hasTopic('fruit')],
  'big-toys': [negate(isSmall), hasTopic('toys')],
  'small-toys': [isSmall, hasTopic('toys')],
  'sky-animals': [isInSky, hasTopic('animals')],
  'sky-vehicles': [isInSky, hasTopic('transport')],
  'water-animals': [isInWater, hasTopic('animals')],
  'water-vehicles': [isInWater, hasTopic('transport')],
  'land-animals': [isOnLand, hasTopic('animals')],
  'land-vehicles': [isOnLand, hasTopic('transport')],
};

test.each(CLASSIFY_OBJECTS_GAME.items)(
  'in $id each object fits exactly the bin of the answer key',
  item => {
    item.getQuestions().forEach(({ choices, scene, answer }) => {
      choices.forEach(choice => {
        const fittingBins = scene.bins.filter(bin =>
          BIN_RULES[bin.id].every(check => check(choice)),
        );
        expect(fittingBins.map(({ id }) => id)).toEqual([
          answer.value[choice.id],
        ]);
      });
    });
  },
);
