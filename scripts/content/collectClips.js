// Outside Jest, the caller loads scripts/shared/registerBabel.js first.
const path = require('node:path');
const glob = require('fast-glob');
const { getContentItems, getQuestions } = require('../../src/content/catalog');
const { getClipKey } = require('../../src/content/clips');
const { VOICE_PREFIXES } = require('../audio/clipFiles');
const { SOURCE_DIRECTORY } = require('../shared/paths');

const CONTENT_DIRECTORY = path.join(SOURCE_DIRECTORY, 'content');

function isClip(value) {
  return Object.hasOwn(VOICE_PREFIXES, value.voice) && 'text' in value;
}

/** Returns the objects at any depth of `root` for which `predicate` is true. */
function findObjects(root, predicate) {
  const visitedObjects = new Set();
  const visitValue = value => {
    if (!value || typeof value !== 'object' || visitedObjects.has(value)) {
      return;
    }
    visitedObjects.add(value);
    const isCollection = value instanceof Map || value instanceof Set;
    (isCollection ? value : Object.values(value)).forEach(visitValue);
  };
  visitValue(root);
  return [...visitedObjects].filter(predicate);
}

/** Returns a map from clip key to clip, for the clips at any depth of `root`. */
function findClips(root) {
  const clips = findObjects(root, isClip);
  return new Map(clips.map(clip => [getClipKey(clip), clip]));
}

/** Returns the exports of every module under src/content. */
function loadContentModules() {
  return glob
    .sync('**/*.js', {
      cwd: CONTENT_DIRECTORY,
      ignore: ['**/*.test.js'],
      absolute: true,
    })
    .sort()
    .map(filePath => require(filePath));
}

/** Returns `{ item, questions }` for every item of the catalog. */
function loadCatalogEntries() {
  return getContentItems().map(item => ({
    item,
    questions: getQuestions(item.id),
  }));
}

/** Returns each distinct clip of the content modules and of the catalog's questions, sorted by key. */
function collectClips() {
  const clips = findClips([loadContentModules(), loadCatalogEntries()]);
  return [...clips.keys()].sort().map(key => clips.get(key));
}

module.exports = {
  collectClips,
  findClips,
  findObjects,
  loadCatalogEntries,
  loadContentModules,
};
