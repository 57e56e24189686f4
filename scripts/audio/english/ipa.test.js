const { convertWordToXsampa } = require('./ipa');

test.each([
  ['ʃiːp', '"Si:p'],
  ['tʃeə', '"t_Se_@'],
  ['bəˈnɑːnə', 'b@."nA:.n@'],
  ['ʌmˈbrelə', 'Vm."br\\E.l@'],
  ['ˈmʌŋki', '"mVN.kI'],
  ['ˈsɪŋə', '"sIN.@'],
  ['ˈlaɪən', '"la_I.@n'],
  ['ðə', 'D@'],
])('converts %s to %s', (ipa, expected) => {
  expect(convertWordToXsampa(ipa)).toBe(expected);
});

test.each([
  ['bɛd', 'ɛ'],
  ['ʃi:p', ':'],
  ['/kæt/', '/'],
])('rejects %s and names the symbol %s', (ipa, symbol) => {
  expect(() => convertWordToXsampa(ipa)).toThrow(`symbol "${symbol}"`);
});
