import { formatMoney } from '@flagfall/rules/money.js';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { Column } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { colors, fonts, sizes } from '../../constants/theme.js';
import { useCity } from '../../context/SessionContext.js';
import { formatDate } from '../../format/dates.js';
import { formatCount } from '../../format/units.js';

const CHART_HEIGHT = 140;
const EMPTY_BAR_HEIGHT = 3;
const CHART_THEME = {
  background: colors.page,
  plotBackground: colors.page,
  axis: colors.page,
  text: colors.muted,
  mutedText: colors.muted,
  typography: { fontFamily: fonts.medium, axisLabelSize: 13 },
};

function renderBar({ bar, selected }) {
  const height = Math.max(EMPTY_BAR_HEIGHT, bar.height);
  const unselectedColor = bar.value > 0 ? colors.amberMuted : colors.divider;
  return (
    <Rect
      x={bar.x}
      y={bar.baselineY - height}
      width={bar.width}
      height={height}
      rx={Math.min(6, bar.width / 2, height / 2)}
      fill={selected ? colors.amber : unselectedColor}
    />
  );
}

export function EarningsChart({ days }) {
  const city = useCity();
  const width = useWindowDimensions().width - 2 * sizes.pagePadding;
  const [selectedIndex, setSelectedIndex] = useState(() =>
    days.findLastIndex((day) => day.earnings > 0),
  );
  const describeDay = ({ date, earnings, tripCount }) =>
    `${formatDate(date, 'EEE d MMM')} · ${formatMoney(earnings, city)} · ${formatCount(tripCount, 'trip')}`;
  return (
    <Column isCentered>
      <Text variant="label" color="amber">
        {describeDay(days[selectedIndex])}
      </Text>
      <BarChart
        accessibilityLabel={`Daily earnings. ${days
          .filter((day) => day.earnings > 0)
          .map(describeDay)
          .join('. ')}`}
        data={days}
        xKey="date"
        yKey="earnings"
        width={width}
        height={CHART_HEIGHT}
        theme={CHART_THEME}
        barWidthRatio={0.7}
        showYAxisLabels={false}
        showHorizontalGridLines={false}
        formatXLabel={(date) => formatDate(date, days.length > 7 ? 'd' : 'EEEEE')}
        selectedBar={{ dataIndex: selectedIndex, seriesKey: 'earnings' }}
        selectionAnimation={false}
        interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => setSelectedIndex(dataIndex) }}
        renderBar={renderBar}
      />
    </Column>
  );
}
