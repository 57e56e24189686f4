export const ENGLISH_INTERACTIONS = {
  blendPhonemes: () => require('./BlendPhonemes').BlendPhonemes,
  chooseHeardWord: () => require('./ChooseHeardWord').ChooseHeardWord,
  readEnglishSentences: () =>
    require('./ReadEnglishSentences').ReadEnglishSentences,
  spellWords: () => require('./SpellWords').SpellWords,
  storyJigsaw: () => require('./StoryJigsaw').StoryJigsaw,
  typeWord: () => require('./TypeWord').TypeWord,
};
