const { startPreview } = require('./preview');

module.exports = async function setUpPreview() {
  globalThis.stopPreview = await startPreview();
};
