export const englishGames = {
  wordDetails: 'Show the word’s sounds',
  slide: 'Slide over the letters to hear their sounds',
  switchCase: 'Capital letters',
  deleteLetter: 'Delete a letter',
};
