import { en } from '../../src/translations/en';
import { zhHant } from '../../src/translations/zhHant';

/** Returns each key of `strings` with its placeholders, such as 'home.hello nickname'. */
function describeKeys(strings, prefix = '') {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [
          [
            prefix + name,
            ...new Set(value.match(/(?<=\{\{)\w+/g)?.sort()),
          ].join(' '),
        ]
      : describeKeys(value, `${prefix}${name}.`),
  );
}

test('both languages have the same keys with the same placeholders', () => {
  expect(describeKeys(zhHant).sort()).toEqual(describeKeys(en).sort());
});
