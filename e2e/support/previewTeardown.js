module.exports = function tearDownPreview() {
  globalThis.stopPreview();
};
