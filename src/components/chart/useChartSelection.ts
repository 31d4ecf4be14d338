import { useState } from 'react';

interface ChartSelection<Point> {
  /** The props of `HistoryChart`. */
  selectionProps: { selectedIndex: number | null; onSelect(index: number | null): void };
  selectedPoint: Point | undefined;
  /** The points up to the selected one, or all without a selection. Null when there is no chart. */
  measuredPoints: Point[] | null;
}

export function useChartSelection<Point>(points: readonly Point[] = []): ChartSelection<Point> {
  const [selectedIndex, onSelect] = useState<number | null>(null);
  return {
    selectionProps: { selectedIndex, onSelect },
    selectedPoint: selectedIndex === null ? undefined : points[selectedIndex],
    measuredPoints: points.length < 2 ? null : points.slice(0, (selectedIndex ?? Infinity) + 1),
  };
}
