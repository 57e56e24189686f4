const path = require('node:path');
const { OUTPUT_DIRECTORY } = require('../scripts/shared/paths');
const { openApp } = require('./support/browser');
const { tapTestId } = require('./support/gestures');
const { createScreenQuery, passParentGate } = require('./support/player');

// The children of the sample `reportNicknames`, in order.
const NICKNAMES = [
  '陳𠮷嘉',
  'A&B<3',
  '美/美',
  'Mei',
  'W'.repeat(12),
  '龍'.repeat(12),
];
const FRAME_INNER_WIDTH = 540;

/** Prints the certificate of the active child to output/documents, and describes the result. */
async function printCertificate(page, fileName) {
  await tapTestId(page, 'open-reportCard');
  await page.getByTestId('open-certificate').scrollIntoViewIfNeeded();
  await tapTestId(page, 'open-certificate');
  const [tab] = await Promise.all([
    page.waitForEvent('popup'),
    tapTestId(page, 'share-certificate'),
  ]);
  await tab.waitForLoadState();
  const pdf = await tab.pdf({
    format: 'A4',
    path: path.join(OUTPUT_DIRECTORY, 'documents', fileName),
  });
  const lines = await tab.locator('text').evaluateAll(elements =>
    elements.map(element => ({
      text: element.textContent,
      width: element.getBBox().width,
    })),
  );
  await tab.close();
  await tapTestId(page, 'back');
  await tapTestId(page, 'back');
  return { lines, pdfSource: pdf.toString('latin1') };
}

test.each(['zhHant', 'en'])(
  'in %s, each nickname prints inside the frame of one A4 page, in the app’s fonts',
  async language => {
    const page = await openApp({
      query: createScreenQuery(
        'ParentArea',
        {},
        { sample: 'reportNicknames', language },
      ),
    });
    await passParentGate(page);

    for (const [index, nickname] of NICKNAMES.entries()) {
      await tapTestId(page, `switch-profile-child${index}`);
      const { lines, pdfSource } = await printCertificate(
        page,
        `certificate-${language}-${index}.pdf`,
      );

      expect(lines.map(({ text }) => text)).toContain(nickname);
      expect(lines.filter(({ width }) => width > FRAME_INNER_WIDTH)).toEqual(
        [],
      );
      expect(pdfSource.match(/\/Type \/Page\b/g)).toHaveLength(1);
      expect(pdfSource).toMatch(language === 'en' ? /Fredoka/ : /Chiron/);
    }
  },
);
