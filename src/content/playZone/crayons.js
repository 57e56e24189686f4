import { createCantoneseClip, createEnglishClip } from '../clips';
import { getWord } from '../vocabulary';

function createWordTool(id, wordId = id) {
  const { label, spokenAudio, englishAudio } = getWord(wordId);
  return { id, label, clips: [spokenAudio, englishAudio] };
}

function createTint(id, zhHant, en) {
  const clips = [createCantoneseClip(zhHant), createEnglishClip(en)];
  return { id, label: { zhHant, en }, clips };
}

const CRAYONS = [
  createWordTool('red'),
  createWordTool('orange', 'orange_colour'),
  createWordTool('yellow'),
  createTint('lightGreen', '淺綠色', 'light green'),
  createWordTool('green'),
  createTint('lightBlue', '淺藍色', 'light blue'),
  ...['blue', 'purple', 'pink', 'brown', 'black'].map(id => createWordTool(id)),
];

export const DRAWING_CRAYONS = [...CRAYONS, createWordTool('grey')];
export const COLOURING_CRAYONS = [...CRAYONS, createWordTool('white')];

/** A stamp's id is that of its word and its illustration. */
export const STAMPS = [
  'star',
  'flower',
  'sun',
  'butterfly',
  'cat',
  'fish',
  'tree',
  'bird',
  'rainbow',
  'balloon',
  'tram',
  'egg_tart',
].map(id => createWordTool(id));

/** `width` is in the units of the drawing paper. */
export const BRUSHES = [
  {
    id: 'thin',
    width: 10,
    label: { zhHant: '幼筆', en: 'thin brush' },
    clips: [createCantoneseClip('幼筆')],
  },
  {
    id: 'medium',
    width: 26,
    label: { zhHant: '中筆', en: 'medium brush' },
    clips: [createCantoneseClip('唔粗唔幼')],
  },
  {
    id: 'thick',
    width: 60,
    label: { zhHant: '粗筆', en: 'thick brush' },
    clips: [createCantoneseClip('粗筆')],
  },
];

export const ERASER = { ...createWordTool('eraser', 'rubber'), width: 80 };

export const STAMP_TOOL = {
  id: 'stamp',
  label: { zhHant: '印章', en: 'stamps' },
  clips: [createCantoneseClip('揀個印仔，印落張紙度啦！')],
};
