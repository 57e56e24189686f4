// Renders the new and changed clips of src/content to MP3, and writes the manifest.
// `--force` renders every clip, which a change to a synthesiser needs.
require('./shared/registerBabel');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { Piscina } = require('piscina');
const { getClipKey } = require('../src/content/clips');
const {
  AUDIO_DIRECTORY,
  readSourceHashes,
  writeManifest,
} = require('./audio/manifest');
const { RECORDINGS_DIRECTORY } = require('./audio/recordings/recordingStore');
const { createRenderJob } = require('./audio/renderJobs');
const { collectClips } = require('./content/collectClips');
const { deleteOrphanFiles } = require('./shared/generatedFiles');

/** Returns `{ job, isRendered }` once the file of `clip` is current, or `{ failure }`. */
async function buildClip(clip, previousHashes, workerPool) {
  try {
    const job = createRenderJob(clip, RECORDINGS_DIRECTORY);
    const isCurrent =
      previousHashes[job.id] === job.hash && fs.existsSync(job.outputPath);
    if (!isCurrent) {
      await workerPool.run(job);
    }
    return { job, isRendered: !isCurrent };
  } catch (error) {
    return { failure: `${getClipKey(clip)}: ${error.message}` };
  }
}

async function buildAudio({ force }) {
  const clips = collectClips();
  const previousHashes = force ? {} : readSourceHashes();
  const workerPool = new Piscina({
    filename: require.resolve('./audio/renderClip'),
    minThreads: 0,
    // A worker that stays alive keeps its loaded voices.
    idleTimeout: 10_000,
    maxThreads: os.availableParallelism(),
  });
  const results = await Promise.all(
    clips.map(clip => buildClip(clip, previousHashes, workerPool)),
  );
  await workerPool.destroy();

  const jobs = results.flatMap(result => result.job ?? []);
  writeManifest(jobs);
  deleteOrphanFiles(
    AUDIO_DIRECTORY,
    '**/*.mp3',
    jobs.map(job =>
      path.relative(AUDIO_DIRECTORY, job.outputPath).replaceAll(path.sep, '/'),
    ),
  );

  const renderedCount = results.filter(result => result.isRendered).length;
  const megabytes =
    jobs.reduce((sum, job) => sum + fs.statSync(job.outputPath).size, 0) / 1e6;
  console.log(
    `Rendered ${renderedCount} of ${clips.length} clips (${megabytes.toFixed(1)} MB in total)`,
  );
  const failures = results.flatMap(result => result.failure ?? []);
  if (failures.length > 0) {
    console.error(`Cannot render these clips:\n  ${failures.join('\n  ')}`);
    process.exitCode = 1;
  }
}

buildAudio(parseArgs({ options: { force: { type: 'boolean' } } }).values);
