import { parseFooter } from '../../../src/domain/recognition/footer';
import { toMatchKey } from '../../../src/domain/recognition/similarity';

test.each([
  ['117/331 U', '117', 331],
  ['O42/280 C', '42', 280],
  ['U 0117', '117', null],
  ['CO031', '31', null],
  ['R O09o', '90', null],
  ['011264 C', '11', 264],
  ['0 0162', '162', null],
  ['039/1', '39', null],
  ['M 1512', '1512', null],
  ['R 7094', '7094', null],
  ['1159', '1159', null],
  ['Z35/Z48', '235', 248],
  ['301', '301', null],
  ['™ & © 1993-2002 Wizards of the Coast, Inc. 7/143', '7', 143],
  ['™ & © 2013 Wizards of the Coast 12/81', '12', 81],
])('%s has the collector number %s', (text, number, total) => {
  expect(parseFooter([text]).numbers).toEqual([{ number, total }]);
});

test.each(['2/2', '10/10', '+1/+1', 'Equip 2', '2025', 'C2025', '2021 Wizards of the Coast'])(
  '%s has no collector number',
  text => {
    expect(parseFooter([text]).numbers).toEqual([]);
  },
);

test.each([
  ['DMU • EN >ANNA PAINTER', 'dmu', 'en'],
  ['DMU EN lOHN PAINTER', 'dmu', 'en'],
  ['DM U·EN', 'dmu', 'en'],
  ['M2I • EN', 'm21', 'en'],
  ['0NE DE', 'one', 'de'],
  ['NEO ★ JP', 'neo', 'ja'],
])('%s is the set %s in the language %s', (text, setCode, language) => {
  expect(parseFooter([text]).setLines).toEqual([{ setKey: toMatchKey(setCode), language }]);
});

test.each([
  ['IM &O2O24 Wizards of the Coast', [2024]],
  ['© 1993-2009 Wizards of the Coast', [2009]],
])('%s has the years %j', (text, years) => {
  expect(parseFooter([text]).years).toEqual(years);
});
