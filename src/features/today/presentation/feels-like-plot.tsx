import { useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useUnits } from '@/features/preferences/application/use-units';
import { useColors } from '@/theme/use-colors';

import { CHART_HOUR_COUNT, type HourlySeries, type HourPoint } from '../domain/hourly-series';
import { ChartLabel } from './chart-label';
import { layOutLabels } from './label-layout';

const PLOT_HEIGHT = 116;
/** The space above and below the line, where its labels go. */
const LABEL_MARGIN = 26;
const LABEL_GAP = 3;
/** How many hours the label of the first point can extend across. */
const LABEL_SPAN_HOURS = 5;
/** Keeps a change of a degree or two from looking steep. */
const MIN_SPAN_C = 6;

export function FeelsLikePlot({
  series,
  width,
}: Readonly<{ series: HourlySeries; width: number }>) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { formatWholeDegrees } = useUnits();
  const { lines, nightSpans, coldest, mildest } = series;

  const hourWidth = width / CHART_HOUR_COUNT;
  const middleC = (coldest.feelsLikeC + mildest.feelsLikeC) / 2;
  const spanC = Math.max(MIN_SPAN_C, mildest.feelsLikeC - coldest.feelsLikeC);

  function getX({ index }: HourPoint): number {
    return (index + 0.5) * hourWidth;
  }

  function getY({ feelsLikeC }: HourPoint): number {
    return PLOT_HEIGHT / 2 - ((feelsLikeC - middleC) / spanC) * (PLOT_HEIGHT - 2 * LABEL_MARGIN);
  }

  // The first point is repeated so that a run of a single hour is drawn as a dot.
  const linePath = lines
    .flatMap((line) =>
      line.map((point, index) => {
        const position = `${getX(point)} ${getY(point)}`;
        return index === 0 ? `M${position} L${position}` : `L${position}`;
      }),
    )
    .join(' ');

  function layOutRow(points: readonly HourPoint[], offsetY: number) {
    const candidates = points.map((point) => ({
      top: getY(point) + offsetY,
      text: formatWholeDegrees(point.feelsLikeC),
      centerX: getX(point),
    }));
    return layOutLabels(candidates, { chartWidth: width, fontScale });
  }

  // A label goes only on a side of its point where the line does not pass.
  const [first, ...following] = lines.flat().filter(({ index }) => index <= LABEL_SPAN_HOURS);
  const peaks =
    first && following.every((point) => point.feelsLikeC <= first.feelsLikeC) ? [first] : [];
  const troughs =
    first && peaks.length === 0 && following.every((point) => point.feelsLikeC >= first.feelsLikeC)
      ? [first]
      : [];
  const labels = [
    ...layOutRow([mildest, ...peaks], LABEL_GAP - LABEL_MARGIN),
    ...layOutRow([coldest, ...troughs], LABEL_GAP),
  ];

  return (
    <View>
      <Svg width={width} height={PLOT_HEIGHT}>
        {nightSpans.map(({ startIndex, hourCount }) => (
          <Rect
            key={startIndex}
            x={startIndex * hourWidth}
            width={hourCount * hourWidth}
            height={PLOT_HEIGHT}
            rx={6}
            fill={colors.surfaceMuted}
          />
        ))}
        <Path
          d={linePath}
          fill="none"
          stroke={colors.text}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {labels.map((label) => (
        <ChartLabel key={`${label.left} ${label.top}`} label={label} top={label.top} />
      ))}
    </View>
  );
}
