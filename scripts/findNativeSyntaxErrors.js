// Usage: node scripts/findNativeSyntaxErrors.js FILE...
// Prints the position of each syntax error in the given Kotlin and Swift files.
const fs = require('node:fs');
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

registerDynamicLanguage({ kotlin, swift });

for (const filePath of process.argv.slice(2)) {
  const language = filePath.endsWith('.kt') ? 'kotlin' : 'swift';
  const tree = parse(language, fs.readFileSync(filePath, 'utf8'));
  for (const node of tree.root().findAll({ rule: { kind: 'ERROR' } })) {
    console.log(`${filePath}:${node.range().start.line + 1}: syntax error`);
  }
}
