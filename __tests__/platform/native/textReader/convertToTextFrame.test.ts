import { convertToTextFrame } from '../../../../src/platform/native/textReader/convertToTextFrame';

const BUFFER_SIZE = { bufferWidth: 1920, bufferHeight: 1080 };
const EXPECTED_FRAME = {
  width: 1080,
  height: 1920,
  lines: [{ text: 'Opt', x: 100, y: 1300, width: 200, height: 40 }],
};

/** Creates a line from its top left, top right and bottom right corners in reading order. */
function createLine(...corners: [number, number][]) {
  const xValues = corners.map(([x]) => x);
  const yValues = corners.map(([, y]) => y);
  const width = Math.max(...xValues) - Math.min(...xValues);
  const height = Math.max(...yValues) - Math.min(...yValues);
  const boundingCenterX = Math.min(...xValues) + width / 2;
  const boundingCenterY = Math.min(...yValues) + height / 2;
  return {
    lineText: 'Opt',
    lineFrame: { x: -1, y: -1, width, height, boundingCenterX, boundingCenterY },
    lineCornerPoints: corners.map(([x, y]) => ({ x, y })),
  };
}

test("derives the box from its centre and ignores the plugin's x and y", () => {
  const lines = [createLine([100, 1300], [300, 1300], [300, 1340])];

  expect(convertToTextFrame({ ...BUFFER_SIZE, lines })).toEqual(EXPECTED_FRAME);
});

test('rotates sideways text in a landscape image upright', () => {
  const lines = [createLine([1300, 980], [1300, 780], [1340, 780])];

  expect(convertToTextFrame({ ...BUFFER_SIZE, lines })).toEqual(EXPECTED_FRAME);
});

test('rotates inverted text upright', () => {
  const lines = [createLine([980, 620], [780, 620], [780, 580])];

  expect(convertToTextFrame({ ...BUFFER_SIZE, lines })).toEqual(EXPECTED_FRAME);
});

test('returns an empty portrait frame for a result without text', () => {
  expect(convertToTextFrame({ ...BUFFER_SIZE, lines: [] })).toEqual({
    ...EXPECTED_FRAME,
    lines: [],
  });
});
