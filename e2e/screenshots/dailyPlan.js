const { createScreenQuery } = require('../support/player');

const showPlan = (name, sample) => ({
  name: `daily-plan-${name}`,
  query: createScreenQuery('DailyPlan', {}, { sample }),
});

const showHome = (name, sample) => ({
  name: `daily-plan-home-${name}`,
  query: { sample },
});

module.exports = [
  showHome('half-done', 'planHalfDone'),
  showHome('school-words', 'planWithSchoolWords'),
  showHome('done', 'planDone'),
  showPlan('first-day', 'free'),
  showPlan('review-and-school-words', 'planWithSchoolWords'),
  showPlan('half-done', 'planHalfDone'),
  showPlan('goodbye', 'planDone'),
];
