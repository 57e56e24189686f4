const { getSpokenJyutping } = require('../jyutping');

function isSpeechClip(clip) {
  return clip.voice !== 'effect';
}

/** Returns what a speaker reads: the `text`, and its Jyutping or IPA ('' for an English sentence). */
function describeClip(clip) {
  const getPronunciation = {
    cantonese: () => getSpokenJyutping(clip),
    english: () => clip.ipa ?? '',
    phoneme: () => clip.text,
  }[clip.voice];
  return { text: clip.text, pronunciation: getPronunciation() };
}

module.exports = { describeClip, isSpeechClip };
