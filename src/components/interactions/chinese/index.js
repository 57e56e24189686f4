export const CHINESE_INTERACTIONS = {
  composeCharacters: () => require('./ComposeCharacters').ComposeCharacters,
  composeWords: () => require('./ComposeWords').ComposeWords,
  matchPictograph: () =>
    require('./ComposeCharacters/MatchPictograph').MatchPictograph,
  recogniseCharacters: () =>
    require('./RecogniseCharacters').RecogniseCharacters,
};
