/* Screens of the other groups again, with the system text size at 200%. */
const definitions = [
  ...require('./billing'),
  ...require('./core'),
  ...require('./report'),
  ...require('./schoolWords'),
];

const NAMES = [
  'billing-plans',
  'core-first-launch-error',
  'core-parent-area',
  'core-parent-gate',
  'core-profile-delete',
  'report-card-revision',
  'school-words-picker',
  'school-words-summary',
];

module.exports = definitions
  .filter(({ name }) => NAMES.includes(name))
  .map(({ name, query, prepare }) => ({
    name: `${name}-large-text`,
    query: { ...query, fontScale: 2 },
    prepare,
  }));
