const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const glob = require('fast-glob');

/** Returns the first 12 hexadecimal digits of the SHA-256 of `content`. */
function hashContent(content) {
  return createHash('sha256').update(content).digest('hex').slice(0, 12);
}

/** Writes `content` (string or Buffer) unless `filePath` already holds it. */
function writeFileIfChanged(filePath, content) {
  const buffer = Buffer.from(content);
  if (fs.existsSync(filePath) && fs.readFileSync(filePath).equals(buffer)) {
    return;
  }
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, buffer);
}

/** Deletes each file in `directory` that matches `pattern` and is not in `keptPaths` (relative). */
function deleteOrphanFiles(directory, pattern, keptPaths) {
  const keptPathSet = new Set(keptPaths);
  glob
    .sync(pattern, { cwd: directory })
    .filter(relativePath => !keptPathSet.has(relativePath))
    .forEach(relativePath => fs.rmSync(path.join(directory, relativePath)));
}

module.exports = { deleteOrphanFiles, hashContent, writeFileIfChanged };
