import { convertToTextFrame } from '../../../../src/platform/native/textReader/convertToTextFrame';

const BUFFER_SIZE = { bufferWidth: 1920, bufferHeight: 1080 };

test("derives a box from its centre and ignores the plugin's x and y", () => {
  const lineFrame = {
    x: -1,
    y: -1,
    width: 200,
    height: 40,
    boundingCenterX: 200,
    boundingCenterY: 320,
  };

  const { lines } = convertToTextFrame({ ...BUFFER_SIZE, lines: [{ lineText: 'Opt', lineFrame }] });

  expect(lines).toEqual([{ text: 'Opt', x: 100, y: 300, width: 200, height: 40 }]);
});

test('reports a landscape buffer as a portrait frame', () => {
  expect(convertToTextFrame({ ...BUFFER_SIZE, lines: [] })).toEqual({
    width: 1080,
    height: 1920,
    lines: [],
  });
});
