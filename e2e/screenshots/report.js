const { locateVisible, tapTestId } = require('../support/gestures');
const { createScreenQuery, passParentGate } = require('../support/player');

/** `screen` with the query `overrides`, after a tap on `tapId`, scrolled to `shownId`. */
const defineScreenshot =
  screen =>
  (name, overrides, { tapId, shownId } = {}) => ({
    name: `report-${name}`,
    query: createScreenQuery(screen, {}, { sample: 'report', ...overrides }),
    prepare: async page => {
      await passParentGate(page);
      if (tapId) {
        await tapTestId(page, tapId);
      }
      if (shownId) {
        await locateVisible(page, shownId).evaluate(element =>
          element.scrollIntoView({ block: 'center' }),
        );
      }
    },
  });

const showReport = defineScreenshot('ReportCard');
const showCertificate = defineScreenshot('Certificate');
const SHARE_BUTTON = {
  tapId: 'share-certificate',
  shownId: 'share-certificate',
};

module.exports = [
  showReport('card-top', {}),
  showReport('card-revision', {}, { shownId: 'revision' }),
  showReport('card-confusions', {}, { shownId: 'confusions' }),
  showReport('card-ladders', {}, { shownId: 'ladder-progress' }),
  showReport('state-first-day', { sample: 'free' }),
  showReport(
    'state-no-misses',
    { sample: 'reportOneGame' },
    { shownId: 'revision' },
  ),
  showReport(
    'state-mastered',
    { sample: 'reportMastered' },
    { shownId: 'revision' },
  ),
  showReport('state-lapsed', { sample: 'reportLapsed' }),
  showReport(
    'state-locked',
    { sample: 'reportLapsed' },
    { tapId: 'generate-practice', shownId: 'practice-locked' },
  ),
  showCertificate('certificate-progress', {}),
  showCertificate('certificate-completed', { sample: 'reportCourseCompleted' }),
  showCertificate('certificate-empty', { sample: 'free' }),
  showCertificate('certificate-busy', { documents: 'pending' }, SHARE_BUTTON),
  showCertificate('certificate-failed', { documents: 'failed' }, SHARE_BUTTON),
];
