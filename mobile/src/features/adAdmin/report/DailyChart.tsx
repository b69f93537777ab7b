import type { AdFigure } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { formatNumber } from '@/shared/format';
import { colors, space, typography } from '@/shared/tokens';
import { Card, flex, Row, SegmentedControl, Text } from '@/shared/ui';
import { dayText } from '../words';

const HEIGHT = 150;
const MAX_BAR_WIDTH = 40;
const BAR_SHARE = 0.72;
const GRID = [1, 0.5, 0];

/** A round number at or above the peak, whose half is whole too. */
function axisTop(peak: number): number {
  const step = 2 * 10 ** Math.max(0, Math.floor(Math.log10(peak)) - 1) * (peak >= 10 ? 5 : 1);
  return Math.max(step, Math.ceil(peak / step) * step);
}

interface DailyChartProps<Figure extends AdFigure> {
  days: ({ day: string } & Record<NoInfer<Figure>, number>)[];
  figures: readonly [Figure, ...Figure[]];
}

export function DailyChart<Figure extends AdFigure>({ days, figures }: DailyChartProps<Figure>) {
  const { t } = useTranslation('adAdmin');
  const [figure, setFigure] = useState(figures[0]);
  const [touchedDay, setTouchedDay] = useState<string>();
  const [width, setWidth] = useState(0);

  const best = days.reduce((one, other) => (other[figure] >= one[figure] ? other : one));
  const marked = days.find(({ day }) => day === touchedDay) ?? best;
  const top = axisTop(best[figure]);
  const slot = width / days.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * BAR_SHARE);
  const bar = (value: number, index: number) =>
    `M${(index + 0.5) * slot - barWidth / 2} ${HEIGHT}v${(-value / top) * HEIGHT}h${barWidth}V${HEIGHT}z`;
  const touch = ({ nativeEvent }: GestureResponderEvent) =>
    setTouchedDay(days[Math.floor(nativeEvent.locationX / slot)]?.day);
  const nameOf = (each: AdFigure) => t(`figures.${each}`);
  const ends = days.filter((_, index) => index === 0 || index === days.length - 1);

  return (
    <Card>
      <SegmentedControl
        label={t('chart.choose')}
        value={figure}
        onChange={setFigure}
        options={figures.map((value) => ({ value, label: nameOf(value) }))}
      />
      <Text variant="label" aria-live="polite">
        {best[figure] === 0
          ? t('chart.nothing')
          : t(marked === best ? 'chart.best' : 'chart.day', {
              day: dayText(marked.day),
              value: marked[figure],
            })}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('chart.label', { figure: nameOf(figure) })}
        style={styles.chart}
      >
        <View style={styles.scale}>
          {GRID.map((share) => (
            <Text key={share} variant="caption" align="right">
              {formatNumber(top * share)}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          <View
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={touch}
            onResponderMove={touch}
          >
            <Svg width="100%" height={HEIGHT} pointerEvents="none">
              {GRID.map((share) => (
                <Line
                  key={share}
                  x2={width}
                  y1={share * (HEIGHT - 1) + 0.5}
                  y2={share * (HEIGHT - 1) + 0.5}
                  stroke={colors.border}
                />
              ))}
              <Path d={days.map((day, index) => bar(day[figure], index)).join('')} fill={colors.accent} />
              <Path d={bar(marked[figure], days.indexOf(marked))} fill={colors.navy} />
            </Svg>
          </View>
          <Row style={ends.length > 1 ? flex.spread : flex.centre}>
            {ends.map(({ day }) => (
              <Text key={day} variant="caption">
                {dayText(day)}
              </Text>
            ))}
          </Row>
        </View>
      </View>
    </Card>
  );
}

const HALF_LINE = typography.caption.lineHeight / 2;

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  scale: { height: HEIGHT + 2 * HALF_LINE, justifyContent: 'space-between' },
  plot: { flex: 1, gap: space.xs, paddingTop: HALF_LINE },
});
