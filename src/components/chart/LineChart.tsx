import { useId, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { formatCents } from '../../domain/formatting';
import { formatDay, type HistoryPoint } from '../../domain/valuation/history';
import { useAppTheme } from '../../theme/theme';
import { buildChartGeometry, findNearestIndex } from './chartGeometry';

export const CHART_HEIGHT = 56;
/** The first direction in which a touch moves this far decides between scrubbing and scrolling. */
const DIRECTION_THRESHOLD = 8;
const HORIZONTAL_DRAG_ACTIVATION: PanGestureConfig = {
  activeOffsetX: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
  failOffsetY: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
};
const LONG_PRESS_ACTIVATION: PanGestureConfig = { activateAfterLongPress: 200 };

interface LineChartProps {
  /** What the chart shows, for screen readers: "Foil price". */
  label: string;
  /** At least two, oldest first. */
  points: readonly HistoryPoint[];
  /** The point under the finger. */
  selectedIndex: number | null;
  onSelect(index: number | null): void;
}

function describePoints(label: string, points: readonly HistoryPoint[]): string {
  const values = points.map(point => point.valueCents);
  const [start, end] = [points[0], points.at(-1)].map(
    point => point && `${formatCents(point.valueCents)} on ${formatDay(point.day)}`,
  );
  const [lowest, highest] = [Math.min(...values), Math.max(...values)].map(formatCents);
  return `${label}: from ${start} to ${end}. Lowest ${lowest}, highest ${highest}.`;
}

/** A horizontal drag or a long press scrubs; a vertical drag is left to the scroll view. */
export function LineChart({
  label,
  points,
  selectedIndex,
  onSelect,
}: LineChartProps): ReactElement {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const { coordinates, linePath, areaPath } = useMemo(
    () => buildChartGeometry(points, width, CHART_HEIGHT),
    [points, width],
  );

  const selectNearest = ({ x }: { x: number }): void => onSelect(findNearestIndex(coordinates, x));
  // The worklets Babel plugin rejects a spread in a gesture hook's argument, so a call builds it.
  const buildScrubConfig = (activation: PanGestureConfig): PanGestureConfig => ({
    ...activation,
    disableReanimated: true,
    onActivate: selectNearest,
    onUpdate: selectNearest,
    onDeactivate: () => onSelect(null),
  });
  const gesture = useCompetingGestures(
    usePanGesture(buildScrubConfig(HORIZONTAL_DRAG_ACTIVATION)),
    usePanGesture(buildScrubConfig(LONG_PRESS_ACTIVATION)),
  );
  const [cursorX, cursorY] = (selectedIndex !== null && coordinates[selectedIndex]) || [];

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={describePoints(label, points)}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.primary} stopOpacity={0.26} />
              <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={areaPath} fill={`url(#${gradientId})`} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {cursorX !== undefined && (
            <>
              <Line x1={cursorX} x2={cursorX} y1={0} y2={CHART_HEIGHT} stroke={colors.outline} />
              <Circle
                cx={cursorX}
                cy={cursorY}
                r={5}
                fill={colors.primary}
                stroke={colors.surface}
                strokeWidth={2}
              />
            </>
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
