import { validateFileSize } from '../../../src/domain/import/parseFile';
import { parseLines } from '../../support/imports';

const CLEAN_LINES = [
  'Count,Name,Edition,Collector Number,Foil,Purchase Price',
  '2,"Teferi, Master of Time",m21,75,,12.50',
  '1,Opt,eld,59,foil,0.25',
];

async function parseValues(lines: string[]) {
  return (await parseLines(lines)).rows.map(({ lineNumber, sourceText, ...values }) => values);
}

async function parseConditions(header: string, conditions: string[]) {
  const rows = await parseValues([header, ...conditions.map(condition => `Opt,${condition}`)]);
  return rows.map(row => row.condition);
}

test.each<[string, string[]]>([
  ['a byte order mark', ['\uFEFF' + CLEAN_LINES[0], ...CLEAN_LINES.slice(1)]],
  ['CRLF', CLEAN_LINES.map(line => `${line}\r`)],
  ['a sep= line', ['"sep=,"', ...CLEAN_LINES]],
  ['a title', ['My cards,,', 'Exported today', '', ...CLEAN_LINES]],
  ['blank rows', CLEAN_LINES.flatMap(line => [line, '', ',,,,,'])],
  ['a repeated header', [...CLEAN_LINES, CLEAN_LINES[0]!]],
  [
    'semicolons and decimal commas',
    [
      'COUNT;NAME;EDITION;COLLECTOR_NUMBER;FOIL;PURCHASE PRICE',
      '2;Teferi, Master of Time;m21;75;;12,50',
      '1;Opt;eld;59;FOIL;0,25',
    ],
  ],
  [
    'tabs and other headers',
    [
      'Card\tQty\tSet\tCard #\tFoil?\tPrice paid ($)',
      'Teferi, Master of Time\t2\tm21\t75\tno\t12.5',
      'Opt\t1\teld\t59\tyes\t0.25',
    ],
  ],
  [
    'text formulas',
    [
      CLEAN_LINES[0]!,
      '="2","Teferi, Master of Time",m21,="75",,12.50',
      '1,Opt,="eld",="59",foil,0.25',
    ],
  ],
  [
    'stray spaces',
    [
      'Count , Name , Edition , Collector Number , Foil , Purchase Price',
      ' 2 , "Teferi, Master of Time" , m21 , 75 , , 12.50',
      '1, Opt, eld, 59, foil, 0.25 ',
    ],
  ],
])('a file with %s gives the rows of the clean file', async (_description, lines) => {
  expect(await parseValues(lines)).toEqual(await parseValues(CLEAN_LINES));
});

test('rows keep their text and line number across chunks and multi-line cells', async () => {
  const lines = Array.from({ length: 12_000 }, (_, index) => `1,"Card, ${index}","a\nb"`);
  const { rows } = await parseLines(['Count,Name,Note', ...lines]);
  expect(rows.map(row => row.sourceText)).toEqual(lines);
  expect(rows.at(-1)?.lineNumber).toBe(24_000);
});

test('"Played" is moderately played on the five-grade scale', async () => {
  expect(await parseConditions('Name,Condition', ['Near Mint', 'Played', 'LP'])).toEqual([
    'NM',
    'MP',
    'LP',
  ]);
});

test('values of the seven-grade scale make "Played" heavily played', async () => {
  const conditions = await parseConditions('Name,Condition', [
    'Excellent',
    'LightPlayed',
    'Played',
  ]);
  expect(conditions).toEqual(['LP', 'MP', 'HP']);
});

test('a header of a seven-grade app makes "Played" heavily played', async () => {
  expect(await parseConditions('Name,Condition,ManaBox ID', ['played'])).toEqual(['HP']);
});

test('one unambiguous date decides the order of its column', async () => {
  const file = await parseLines(['Name,Date Added', 'Opt,01/02/2024', 'Opt,23/04/2024']);
  expect(file.ambiguity).toBeNull();
  expect(file.rows[0]?.addedAt).toBe(new Date(2024, 1, 1).getTime());
});

test('ambiguous dates raise a question, whose answer resolves them', async () => {
  const lines = ['Name,Date Added', 'Opt,01/02/2024'];
  const { ambiguity } = await parseLines(lines);
  expect(ambiguity?.choices.map(choice => choice.label)).toEqual([
    'January 2, 2024',
    'February 1, 2024',
  ]);

  const answeredFile = await parseLines(lines, ambiguity?.choices[1]?.options);
  expect(answeredFile.rows[0]?.addedAt).toBe(new Date(2024, 1, 1).getTime());
});

test('an ambiguous price raises a question', async () => {
  const { ambiguity } = await parseLines(['Name;Paid', 'Opt;1.234']);
  expect(ambiguity?.choices.map(choice => choice.label)).toEqual(['1.23', '1234.00']);
});

test('an unreadable price is a warning, and the card is kept', async () => {
  const [row] = await parseValues(['Name,Paid', 'Opt,gift']);
  expect(row).toMatchObject({ exclusion: null, warning: expect.stringContaining('gift') });
});

test.each([
  ['Count,Name,Proxy', '1,Opt,True', 'setAside'],
  ['quantity,name,extras', '1,Opt,proxy/signed', 'setAside'],
  ['Quantity,Name,Binder Type', '1,Opt,list', 'setAside'],
  ['Quantity,Name,List Type', '1,Opt,Deck', 'setAside'],
  ['Quantity,Name,Binder Type', '1,Opt,deck', undefined],
  ['Count,Name', '0,Opt', 'setAside'],
  ['Count,Name', '120,Total', 'setAside'],
  ['Count,Name,Condition', '1,Opt,N/A', undefined],
  ['Count,Name', 'some,Opt', 'problem'],
  ['Count,Name', '1 2,Opt', 'problem'],
  ['Count,Name,Condition', '1,Opt,chewed', 'problem'],
  ['Count,Name', '1,Teferi, Master of Time', 'problem'],
])('under %s the row %s has the exclusion %s', async (header, line, expectedKind) => {
  const [row] = await parseValues([header, line]);
  expect(row?.exclusion?.kind).toBe(expectedKind);
});

test.each([
  ['Card,Total Qty,Reg Qty,Foil Qty', 'Opt,4,3,1'],
  ['Card,Non-foil,Foil', 'Opt,3,1'],
  ['Card,Foils,Normal', 'Opt,1,3'],
  ['Card,Qty,Quantity (Foil)', 'Opt,3,1'],
  ['Card,Qty (foil),Qty (non-foil)', 'Opt,1,3'],
])('the regular and foil quantities under %s give two rows', async (header, line) => {
  const rows = await parseValues([header, line]);
  expect(rows.map(row => [row.quantity, row.reference.finish])).toEqual([
    [3, null],
    [1, 'foil'],
  ]);
});

test('a count, a tab and a name are a list that needs no header', async () => {
  const rows = await parseValues(['4\tOpt', '1\tBorrowing 100,000 Arrows']);
  expect(rows.map(row => row.quantity)).toEqual([4, 1]);
});

test('notices name the ignored columns and a missing quantity column', async () => {
  const { notices } = await parseLines(['Name,Pile size', 'Opt,4']);
  expect(notices).toEqual([
    expect.stringContaining('one copy'),
    'Columns not imported: Pile size.',
  ]);
});

test.each([
  [['Count,Name,Count', '1,Opt,2'], 'Two columns are called “Count”'],
  [['Name,Number', 'Opt,4'], 'could be a quantity or a collector number'],
  [['Count,Thing,Foil', '1,Opt,'], 'says which card a row is'],
  [['Count,Name', '1,"Opt', '1,Shock'], 'quotation mark on line 2'],
  [['Name,Qty,Foils', 'Opt,4,1', 'Shock,4,3'], '“Foils” holds numbers of copies'],
  [['Nom;Quantit\uFFFD', 'Opt;4'], "isn't UTF-8"],
  [['Fire // Ice,3,APC', 'Opt,2,ELD'], 'no header row'],
  [['4\tOpt\tELD'], 'no header row'],
  [['%PDF-1.4', '1 0 obj'], 'PDF'],
  [['Count,Name'], 'no cards'],
  [[' '], 'nothing in this file'],
  [['C\0o\0u\0n\0t\0'], "isn't UTF-8"],
  [['PK\u0003\u0004'], 'workbook'],
])('%j is refused with its cause', async (lines, expectedMessage) => {
  await expect(parseLines(lines)).rejects.toThrow(expectedMessage);
});

test('a file with more than a million lines is refused', async () => {
  await expect(parseLines(['Name', 'Opt\n'.repeat(1_000_000)])).rejects.toThrow('1,000,000 lines');
});

test('the size limit is 64 MB', () => {
  expect(() => validateFileSize(64 * 1024 * 1024)).not.toThrow();
  expect(() => validateFileSize(64 * 1024 * 1024 + 1)).toThrow('64 MB');
});

test('a Cardmarket file has numbered languages and seven grades', async () => {
  const rows = await parseValues([
    'idProduct;English Name;Exp.;idLanguage;Condition;Foil?;Amount',
    '400001;Opt;ELD;3;PL;X;2',
  ]);
  expect(rows).toMatchObject([
    {
      reference: { setCode: 'ELD', finish: 'foil' },
      language: 'de',
      condition: 'HP',
      exclusion: null,
    },
  ]);
});

test.each([
  ['a decimal point', '1000.0;231206.0;3.0;20230423.0'],
  ['commas', '1,000;231,206;3;20,230,423'],
  ['points', '1.000;231.206;3;20.230.423'],
  ['commas and three decimals', '1,000.000;231,206.000;3;20,230,423.000'],
  ['spaces', '1 000;231 206;3;20 230 423'],
])(
  'ids, codes and dates that were formatted as numbers with %s are restored',
  async (_format, cells) => {
    const header = 'Name;Collector Number;Product ID;Language;Added';
    expect(await parseValues([header, `Opt;${cells}`])).toEqual(
      await parseValues([header, 'Opt;1000;231206;3;20230423']),
    );
  },
);
