export const chineseStories = {
  retell: 'Hear Dino tell this page in everyday Cantonese',
  finish: 'Finish the story',
  finished: 'The end!',
};
