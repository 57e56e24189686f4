import { actionToys } from './actionToys';
import { artToys } from './artToys';
import { billing } from './billing';
import { chineseGames } from './chineseGames';
import { chineseStories } from './chineseStories';
import { core } from './core';
import { dailyPlan } from './dailyPlan';
import { emotionsGames } from './emotionsGames';
import { englishGames } from './englishGames';
import { englishStories } from './englishStories';
import { flashcards } from './flashcards';
import { handwriting } from './handwriting';
import { interview } from './interview';
import { logicGames } from './logicGames';
import { mathsGames } from './mathsGames';
import { practice } from './practice';
import { readingGames } from './readingGames';
import { report } from './report';
import { schoolWords } from './schoolWords';
import { stickers } from './stickers';
import { timeAndMoneyGames } from './timeAndMoneyGames';

export const zhHant = {
  ...core,
  actionToys,
  artToys,
  billing,
  chineseStories,
  dailyPlan,
  englishStories,
  flashcards,
  handwriting,
  interview,
  practice,
  report,
  schoolWords,
  stickers,
  chineseGames,
  emotionsGames,
  englishGames,
  logicGames,
  mathsGames,
  readingGames,
  timeAndMoneyGames,
};
