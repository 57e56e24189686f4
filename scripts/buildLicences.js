// Writes src/assets/licences.json, the notices that the Parent area shows.
const {
  NOTICES_PATH,
  createNotices,
  listBundledPackages,
} = require('./licences/notices');
const { PLATFORMS, buildReleaseBundle } = require('./phone/releaseBundle');
const { writeFileIfChanged } = require('./shared/generatedFiles');

async function buildLicences() {
  const bundles = await Promise.all(PLATFORMS.map(buildReleaseBundle));
  const notices = createNotices(
    listBundledPackages(bundles.flatMap(({ modulePaths }) => modulePaths)),
  );
  writeFileIfChanged(NOTICES_PATH, `${JSON.stringify(notices, null, 2)}\n`);
  console.log(`${notices.length} notices in ${NOTICES_PATH}`);
}

buildLicences();
