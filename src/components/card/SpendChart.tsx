import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useDevice } from '../../device/DeviceContext';
import { radii, spacing, useTheme } from '../../theme';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Text, Touchable } from '../common';

const BAR_AREA_HEIGHT = 84;
const BAR_GAP = spacing.lg;

interface SpendChartProps {
  months: Schema<'MonthlySpend'>[];
  selectedMonth: string;
  onSelect(month: string): void;
}

/** Each bar is covered by a labelled column, so that a low bar is as easy to select as a high one. */
export function SpendChart({ months, selectedMonth, onSelect }: SpendChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatPattern, formatMoney } = useFormatters();
  const { haptics } = useDevice();
  const palette = useTheme();
  const [width, setWidth] = useState(0);
  const bars = months.map(({ month, spendCents }) => ({
    value: spendCents,
    frontColor: month === selectedMonth ? palette.tones.green.foreground : palette.chartBar,
  }));
  const selectMonth = (month: string): void => {
    haptics.trigger('selection');
    onSelect(month);
  };

  return (
    <View role="radiogroup" style={styles.chart} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={styles.bars}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={BAR_AREA_HEIGHT}
            maxValue={Math.max(1, ...bars.map(bar => bar.value))}
            minHeight={4}
            barWidth={width / months.length - BAR_GAP}
            barBorderRadius={radii.badge}
            spacing={BAR_GAP}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={0}
            xAxisThickness={0}
            hideAxesAndRules
            hideYAxisText
            disablePress
            disableScroll
          />
        )}
      </View>
      {months.map(({ month, spendCents }) => (
        <Touchable
          key={month}
          role="radio"
          aria-checked={month === selectedMonth}
          aria-label={`${formatPattern(`${month}-01`, t('card.patterns.longMonthWithYear'))}, ${formatMoney(spendCents)}`}
          onPress={() => selectMonth(month)}
          style={styles.column}
        >
          <Text
            variant={month === selectedMonth ? 'smallStrong' : 'small'}
            color={month === selectedMonth ? 'default' : 'muted'}
            maxFontSizeMultiplier={1.4}
            centered
          >
            {formatPattern(`${month}-01`, 'MMM')}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -BAR_GAP / 2 },
  bars: {
    position: 'absolute',
    top: 0,
    left: BAR_GAP / 2,
    right: 0,
    height: BAR_AREA_HEIGHT + spacing.xs,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  column: { flex: 1, paddingTop: BAR_AREA_HEIGHT + spacing.sm },
});
