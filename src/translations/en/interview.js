export const interview = {
  title: 'Interview Class',
  questionCount: '{{total}} questions',
  position: '{{step}} of {{total}}',
  formats: { dss: 'DSS', traditional: 'Traditional', both: 'Both styles' },
  panel: {
    open: 'For parents',
    modelAnswer: 'Model answer',
    ownWords: 'An example only. Your child’s own words are best.',
    sentence: 'The sentence',
    followUp: 'Follow-up question',
    askFollowUp: 'Ask this',
    askMain: 'Ask the first question',
    tip: 'Tip',
  },
  finish: 'Finish',
  categoryEnd: 'You answered them all!\nThank you for our chat.',
  mock: {
    title: 'Mock Interview',
    invitation: '{{total}} questions with Miss Chan',
    chooseFormat: 'Grown-ups, choose a style and sit with your child.',
    formatDescriptions: {
      dss: 'Open chat about ideas and reasons',
      traditional: 'Short, clear answers to direct questions',
    },
    practiseCount: 'To practise again: {{total}}',
    freeNote:
      'Questions come from About Me. A subscription adds the other categories.',
    disclaimer: 'These are practice styles, not any school’s paper.',
    greeting: 'Hello! I’m Miss Chan. Have a seat and relax. Let’s have a chat.',
    farewell: 'That’s all for today. It was lovely to meet you. Goodbye!',
    start: 'Start',
    showSummary: 'Summary for parents',
    marks: { confident: 'Confident', practiseAgain: 'Practise again' },
  },
  summary: {
    title: 'Today’s questions',
    hasPractice:
      'The next mock interview in this style prefers the questions marked “Practise again”.',
    allConfident:
      'Confident all the way through. The next mock interview prefers new questions.',
    again: 'Another interview',
    done: 'Done',
  },
};
