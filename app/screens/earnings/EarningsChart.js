import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { G, Line, Rect } from 'react-native-svg';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, fonts, sizes } from '../../constants/theme.js';
import { useCity } from '../../context/SessionContext.js';
import { formatDate } from '../../format/dates.js';

const CHART_HEIGHT = 146;
// BarChart's fixed padding, which negative margins cancel so that the plot spans the page.
const CHART_PADDING = { top: 18, right: 14, bottom: 12, left: 10 };
const LABEL_GAP = 4;
const EMPTY_BAR_HEIGHT = 3;
const CHART_THEME = {
  background: colors.transparent,
  plotBackground: colors.transparent,
  axis: colors.transparent,
  text: colors.muted,
  mutedText: colors.muted,
  typography: { fontFamily: fonts.medium, axisLabelSize: 13 },
};

function getBarColor(earnings, isSelected) {
  if (earnings < 0) return colors.bad;
  if (isSelected) return colors.amber;
  return earnings > 0 ? colors.amberMuted : colors.divider;
}

/** A line joins the selected bar to its amount, which stays clear of taller neighbours. */
function renderBar({ bar, selected }) {
  const height = Math.max(EMPTY_BAR_HEIGHT, bar.height);
  const isLoss = bar.value < 0;
  const top = isLoss ? bar.baselineY : bar.baselineY - height;
  const centerX = bar.x + bar.width / 2;
  return (
    <G>
      {selected && (
        <Line
          x1={centerX}
          x2={centerX}
          y1={CHART_PADDING.top}
          y2={top}
          stroke={colors.amber}
          strokeDasharray="2 3"
        />
      )}
      <Rect
        x={bar.x}
        y={top}
        width={bar.width}
        height={height}
        rx={Math.min(6, bar.width / 2, height / 2)}
        fill={getBarColor(bar.value, selected)}
      />
    </G>
  );
}

/** Centres `children` on `centerX`, as far as `maxWidth` allows. */
function BarLabel({ centerX, maxWidth, children }) {
  const [width, setWidth] = useState(0);
  const left = Math.max(0, Math.min(centerX - width / 2, maxWidth - width));
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.label, { left, opacity: width > 0 ? 1 : 0 }]}
    >
      <Text variant="badge" color="amber">
        {children}
      </Text>
    </View>
  );
}

// BarChart's own hit test covers only the drawn bar, and offers nothing to a screen reader.
function DayTargets({ days, selectedIndex, onSelect }) {
  const city = useCity();
  return (
    <Row role="radiogroup" aria-label={t('earnings.chart')} gap={0} style={StyleSheet.absoluteFill}>
      {days.map(({ date, earnings, tripCount }, index) => (
        <Touchable
          key={date}
          role="radio"
          aria-checked={index === selectedIndex}
          aria-label={`${formatDate(date, 'EEEE d MMMM')}: ${formatMoney(earnings, city)}, ${t('common.tripCount', { count: tripCount })}`}
          onPress={() => onSelect(date)}
          style={styles.target}
        />
      ))}
    </Row>
  );
}

/** At least one of `days` must have earnings or a loss. The last of those is selected until another is tapped. */
export function EarningsChart({ days }) {
  const city = useCity();
  const plotWidth = useWindowDimensions().width - 2 * sizes.pagePadding;
  const [tappedDate, setTappedDate] = useState(null);
  const selectedDay =
    days.find((day) => day.date === tappedDate) ?? days.findLast((day) => day.earnings !== 0);
  const selectedIndex = days.indexOf(selectedDay);
  const amounts = days.map((day) => day.earnings);
  const isMonth = days.length > 7;
  const amount = formatMoney(selectedDay.earnings, city);
  return (
    <View>
      <BarLabel centerX={((selectedIndex + 0.5) * plotWidth) / days.length} maxWidth={plotWidth}>
        {isMonth ? `${formatDate(selectedDay.date, 'EEE d')} · ${amount}` : amount}
      </BarLabel>
      <View aria-hidden style={styles.chart}>
        <BarChart
          accessibilityLabel={t('earnings.chart')}
          data={days}
          xKey="date"
          yKey="earnings"
          yDomain={[Math.min(0, ...amounts), Math.max(0, ...amounts)]}
          width={CHART_PADDING.left + plotWidth + CHART_PADDING.right}
          height={CHART_HEIGHT}
          theme={CHART_THEME}
          barWidthRatio={0.7}
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          formatXLabel={(date) => formatDate(date, isMonth ? 'd' : 'EEEEE').toUpperCase()}
          // Hidden labels still take up their width, unless they are empty.
          formatYLabel={() => ''}
          selectedBar={{ dataIndex: selectedIndex, seriesKey: 'earnings' }}
          selectionAnimation={false}
          renderBar={renderBar}
        />
      </View>
      <DayTargets days={days} selectedIndex={selectedIndex} onSelect={setTappedDate} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: 'flex-start' },
  chart: {
    marginTop: LABEL_GAP - CHART_PADDING.top,
    marginRight: -CHART_PADDING.right,
    marginBottom: -CHART_PADDING.bottom,
    marginLeft: -CHART_PADDING.left,
  },
  target: { flex: 1, alignSelf: 'stretch' },
});
