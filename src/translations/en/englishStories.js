export const englishStories = {
  day1: 'Day 1',
  day2: 'Day 2',
  tapHint: 'Tap any word to hear its sounds',
  silent: 'silent',
  openLesson: 'Go to the sound lesson',
  lesson: {
    slide: 'Slide Dino to join the sounds',
    parentTip: 'Tip for parents',
    finished: 'Day 1 is done!',
  },
};
