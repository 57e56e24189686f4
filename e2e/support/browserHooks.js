const {
  closeBrowser,
  closePages,
  getExternalRequests,
  getPageErrors,
} = require('./browser');

afterEach(async () => {
  const pages = await closePages();
  expect(pages.flatMap(getPageErrors)).toEqual([]);
  expect(pages.flatMap(getExternalRequests)).toEqual([]);
});

afterAll(closeBrowser);
