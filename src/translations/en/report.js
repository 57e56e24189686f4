export const report = {
  stars: 'Stars',
  meanScore: 'Average',
  showMore: 'Show more ({{hiddenCount}})',
  firstDay: {
    title: 'The report starts with the first game',
    message:
      'Once {{nickname}} has played, you will see daily scores, what to revise and things to try at home.',
    action: 'Go to the games',
  },
  chart: {
    title: 'Daily score',
    caption: 'Last {{dayCount}} days',
    today: 'Today',
    dateFormat: 'D MMMM',
    day: '{{date}}: {{score}} out of 100',
    dayWithoutPlay: '{{date}}: no score',
    legend: 'The share of questions right first time. A dot is a day off.',
    empty: 'No scores in these two weeks. Finish a game to add today’s.',
  },
  progress: {
    title: 'Progress',
    summary: '{{completedCount}} of {{itemCount}} completed',
  },
  revision: {
    title: 'To revise',
    caption: 'Tap to hear',
    char: 'Characters',
    sound: 'English sounds',
    word: 'Words',
    skill: 'Skills',
    nothing: 'Nothing to revise',
    noMisses: 'Anything that {{nickname}} finds tricky will appear here.',
    allMastered:
      'Mastered so far: {{masteredCount}}. Practice will go over those again.',
    generate: 'Generate practice',
    locked:
      'These questions come from games that need a subscription. Subscribe in the Parent area to practise them.',
  },
  confusions: {
    title: 'Mix-ups',
    caption: 'With one thing to try at home',
    summary:
      'Chose “{{chosen}}” for “{{expected}}” {{chosenCount}} times in {{askedCount}}',
    tips: {
      char: 'Write {{expected}} and {{chosen}} side by side, read them together, and ask how they differ.',
      sound:
        'Say “{{expected}}” and “{{chosen}}” slowly while your child watches your mouth, then swap roles.',
      word: 'Draw “{{expected}}” and “{{chosen}}”, label them, and take turns to name one for the other to find.',
    },
  },
  ladders: {
    title: 'Practice Room',
    climbing: 'Level {{level}} of {{levelCount}}',
    completed: 'All levels passed',
    notStarted: 'Not started',
    firstTry: 'first try',
    explanation:
      'Guessing also climbs a ladder, so the share right first time says more than the level.',
  },
  certificate: {
    title: 'Certificate',
    open: 'Certificate',
    share: 'Print or share',
    busy: 'Preparing the PDF…',
    failed:
      'The certificate could not be prepared. Check that this device has free space.',
    note: 'An A4 PDF, made on this device.\nNo internet is needed.',
    remaining:
      '{{completedCount}} of {{itemCount}} stages done. Finish them all for a certificate of completion.',
    emptyTitle: 'No certificate yet',
    emptyMessage:
      'It will be ready once {{nickname}} finishes one game in “{{chapter}}”.',
    dateFormat: 'D MMMM YYYY',
    awardedTo: 'Proudly awarded to',
    started: {
      heading: 'Certificate of Progress',
      reason: 'for good progress in the {{className}} course',
    },
    completed: {
      heading: 'Certificate of Completion',
      reason: 'who has completed the {{className}} course',
    },
    stars: 'Stars earned: {{stars}}',
  },
};
