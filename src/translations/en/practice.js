export const practice = {
  title: 'Practice Room',
  subtitle: 'Pick a ladder to climb',
  level: 'Level {{level}}',
  position: 'Level {{level}} of {{total}}',
  complete: 'Top of the ladder!',
  hearLevel: 'Hear the name of level {{level}}',
  listenToChoice: 'Hear the card below',
  state: {
    passed: 'Passed',
    current: '{{passedCount}} of {{total}} right',
    unreached: 'Not reached yet',
    subscription: 'Ask a grown-up',
  },
};
