import { buildChartGeometry, findNearestIndex } from '../../../src/components/chart/chartGeometry';

const points = ['2026-03-01', '2026-03-02', '2026-03-11'].map(day => ({ day, valueCents: 100 }));
const { coordinates } = buildChartGeometry(points, 100, 57);

test('a gap keeps its width', () => {
  expect(coordinates.map(([x]) => x)).toEqual([0, 10, 100]);
});

test('a constant value is a level line', () => {
  expect(coordinates.map(([, y]) => y)).toEqual([27, 27, 27]);
});

test('a touch in a gap or outside the chart selects a recorded point', () => {
  expect([-30, 50, 60, 130].map(x => findNearestIndex(coordinates, x))).toEqual([0, 1, 2, 2]);
});
