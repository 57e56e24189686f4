import { createClipWithReadings, createEnglishClip } from '../clips';
import { INTERVIEW_SPEECH } from './interviewSpeech';

const LANGUAGE_SEPARATOR = ' | ';

function parseBilingualText(text) {
  const [zhHant, en] = text.split(LANGUAGE_SEPARATOR);
  return { zhHant, en };
}

function createCantoneseAudio({ speech, sentence, readings }, { followUp }) {
  return {
    promptAudio: createClipWithReadings(speech, readings),
    followUpAudio: createClipWithReadings(followUp.zhHant, readings),
    sentenceAudio: sentence && createClipWithReadings(sentence, readings),
  };
}

function createEnglishAudio({ prompt, followUp }) {
  return {
    promptAudio: INTERVIEW_SPEECH.englishLeadIn,
    targetAudio: createEnglishClip(prompt.en),
    followUpAudio: createEnglishClip(followUp.en),
  };
}

function createQuestion(
  entry,
  { category, contentId, format, spokenLanguage },
) {
  const texts = {
    prompt: parseBilingualText(entry.caption),
    answerText: parseBilingualText(entry.answer),
    followUp: parseBilingualText(entry.followUp),
    tip: parseBilingualText(entry.tip),
  };
  return {
    id: `${contentId}/${entry.key}`,
    contentId,
    category,
    format: entry.format ?? format,
    spokenLanguage,
    illustration: entry.illustration,
    sentence: entry.sentence,
    modelAnswer: texts.answerText[spokenLanguage],
    ...texts,
    ...(spokenLanguage === 'en'
      ? createEnglishAudio(texts)
      : createCantoneseAudio(entry, texts)),
  };
}

/**
 * Returns a category whose `format` is 'dss', 'traditional' or 'both'.
 * Each entry of `questions` has:
 * - `key`: unique in the category. Stored progress refers to it, so never rename it.
 * - `illustration`, and a `format` where it is narrower than the category's.
 * - `speech`: the question in spoken Cantonese. With `spokenLanguage` 'en', the
 *   English caption is spoken instead.
 * - `caption`, `answer`, `followUp` and `tip`, each written 'Chinese | English'.
 *   The answer and follow-up of a Cantonese question are colloquial.
 * - `sentence`: optional text for the child to read aloud.
 * - `readings`: optional Jyutping overrides, as in createCantoneseClip.
 */
export function defineInterviewCategory({
  id,
  title,
  illustration,
  format,
  tier = 'premium',
  spokenLanguage = 'zhHant',
  questions,
}) {
  const contentId = `interview.${id}`;
  const defaults = { category: id, contentId, format, spokenLanguage };
  return {
    id: contentId,
    title,
    illustration,
    format,
    tier,
    questions: questions.map(entry => createQuestion(entry, defaults)),
  };
}
