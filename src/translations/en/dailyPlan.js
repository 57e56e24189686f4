export const dailyPlan = {
  title: 'Today’s plan',
  progress: '{{done}} of {{total}} done',
  welcome: 'Let’s play four things together!',
  next: 'Well done!\nShall we go on?',
  goodbye: 'All done. Bye-bye!',
  rest: 'Put the screen down and look far away, to give your eyes a rest.',
  home: 'Home',
};
