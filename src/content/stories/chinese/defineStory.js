import { ROUTES } from '../../../config/routeNames';
import { createCantoneseClip } from '../../clips';
import { GLOSSARY } from './glossary';

const TOKEN_PATTERN = /^(「?)([^，。！？：」]+)(.*)$/;

/** Parses one token, such as `哪裏？」`, into a word with the punctuation around it. */
function parseWord(token) {
  const [, prefix, text, suffix] = token.match(TOKEN_PATTERN);
  if (!GLOSSARY[text]) {
    throw new Error(`Story word "${text}" is not in the glossary`);
  }
  const [jyutping, english] = GLOSSARY[text];
  const audio = createCantoneseClip(text, { [text]: jyutping });
  return { text, prefix, suffix, jyutping, english, audio };
}

/** Parses space-separated words. The clip is built from the words' own readings. */
function parseSentence(segmentedText) {
  const tokens = segmentedText.split(' ');
  const text = tokens.join('');
  const words = tokens.map(parseWord);
  const jyutping = words.map(word => word.jyutping).join(' ');
  return {
    text,
    words,
    audio: createCantoneseClip(text, { [text]: jyutping }),
  };
}

function createPage({ illustration, text, retelling, retellingReadings, en }) {
  return {
    ...parseSentence(text),
    illustration,
    retelling,
    retellingAudio: createCantoneseClip(retelling, retellingReadings),
    translation: en,
  };
}

/**
 * Builds a story, which is also its content item. In `title.zhHant` and a
 * page's `text`, a space separates the words; `retelling` is spoken Cantonese.
 */
export function defineStory({ id, title, coverPageNumber, pages }, index) {
  const heading = parseSentence(title.zhHant);
  return {
    id: `read-chinese-stories.${id}`,
    gameId: 'read-chinese-stories',
    chapter: 2,
    kind: 'story',
    level: 'all',
    subject: 'chinese',
    tier: index === 0 ? 'free' : 'premium',
    order: index + 1,
    routeName: ROUTES.chineseStory,
    title: { zhHant: heading.text, en: title.en },
    titleAudio: heading.audio,
    illustration: pages[coverPageNumber - 1].illustration,
    pages: pages.map(createPage),
  };
}
