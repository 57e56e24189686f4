const { locateVisible, tapTestId } = require('../support/gestures');
const { createScreenQuery, passParentGate } = require('../support/player');

/** The sheet with the query `overrides`, after a tap on `tapId`, scrolled to `shownId`. */
const showSheet = (name, overrides, { tapId, shownId } = {}) => ({
  name: `billing-${name}`,
  query: createScreenQuery(
    'Subscription',
    {},
    { sample: 'free', ...overrides },
  ),
  prepare: async page => {
    await passParentGate(page);
    if (tapId) {
      await tapTestId(page, tapId);
    }
    if (shownId) {
      await locateVisible(page, shownId).scrollIntoViewIfNeeded();
    }
  },
});

const showOutcome = (name, billing, tapId = 'subscribe') =>
  showSheet(name, { billing }, { tapId });

module.exports = [
  showSheet('plans', {}),
  showSheet('end', {}, { shownId: 'open-privacy' }),
  showSheet('loading', { billing: 'loading' }),
  showSheet('plans-failed', { billing: 'plansFailed' }),
  showSheet('offline', { billing: 'offline' }),
  showOutcome('busy', 'delay'),
  showOutcome('failed', 'failed'),
  showOutcome('pending', 'pending'),
  showOutcome('none', 'none', 'restore'),
  showSheet('subscribed', {}, { tapId: 'subscribe' }),
  showSheet('expired', { sample: 'expired' }),
  showSheet('terms', {}, { tapId: 'open-terms' }),
  showSheet('privacy', {}, { tapId: 'open-privacy' }),
];
