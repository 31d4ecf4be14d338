import { area, curveMonotoneX, line } from 'd3-shape';
import { countDaysBetween, type HistoryPoint } from '../../domain/valuation/history';

const TOP_MARGIN = 7;
const BOTTOM_MARGIN = 10;

type Coordinate = [x: number, y: number];

interface ChartGeometry {
  coordinates: Coordinate[];
  linePath: string;
  areaPath: string;
}

/** Scales two or more points to the box. The x axis is linear in time, so gaps keep their width. */
export function buildChartGeometry(
  points: readonly HistoryPoint[],
  width: number,
  height: number,
): ChartGeometry {
  const firstDay = points[0]?.day ?? '';
  const dayCount = countDaysBetween(firstDay, points.at(-1)?.day ?? '');
  const values = points.map(point => point.valueCents);
  const maxCents = Math.max(...values);
  const rangeCents = maxCents - Math.min(...values);
  const coordinates = points.map(({ day, valueCents }): Coordinate => {
    const yRatio = rangeCents === 0 ? 0.5 : (maxCents - valueCents) / rangeCents;
    return [
      (countDaysBetween(firstDay, day) / dayCount) * width,
      TOP_MARGIN + yRatio * (height - TOP_MARGIN - BOTTOM_MARGIN),
    ];
  });
  // A monotone curve never overshoots, so it shows no peak that the data lacks.
  const buildArea = area()
    .curve(curveMonotoneX)
    .y0(height)
    .y1(([, y]) => y);
  return {
    coordinates,
    linePath: line().curve(curveMonotoneX)(coordinates) ?? '',
    areaPath: buildArea(coordinates) ?? '',
  };
}

export function findNearestIndex(coordinates: readonly Coordinate[], targetX: number): number {
  const distances = coordinates.map(([x]) => Math.abs(x - targetX));
  return distances.indexOf(Math.min(...distances));
}
