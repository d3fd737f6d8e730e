import { t } from '@flagfall/rules/i18n/translate.js';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, radii, sizes } from '../../constants/theme.js';
import { formatDate, formatWeekday, toDateString } from '../../format/dates.js';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const CELL_WIDTH_PERCENT = 14.28;

function DayCell({ date, range, isDisabled, onPress }) {
  const isEndpoint = date === range?.from || date === range?.to;
  const isInRange = Boolean(range) && date >= range.from && date <= range.to;
  const enabledColor = isEndpoint ? 'onAmber' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isInRange}
      aria-label={formatDate(date, 'd MMMM yyyy')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isInRange && styles.inRange, isEndpoint && styles.endpoint]}
    >
      <Text color={isDisabled ? 'divider' : enabledColor}>{formatDate(date, 'd')}</Text>
    </Touchable>
  );
}

/** Opens on the month where `range` starts. One tap chooses a day, and a second makes it a range. */
export function RangeCalendar({ today, range, onChange }) {
  const [monthOffset, setMonthOffset] = useState(() =>
    differenceInCalendarMonths(parseISO(range?.from ?? today), parseISO(today)),
  );
  const [firstTappedDate, setFirstTappedDate] = useState(null);
  const monthStart = addMonths(startOfMonth(parseISO(today)), monthOffset);
  const dates = eachDayOfInterval({ start: monthStart, end: endOfMonth(monthStart) }).map(
    toDateString,
  );

  function chooseDate(date) {
    const [from, to] = [firstTappedDate ?? date, date].sort();
    setFirstTappedDate(firstTappedDate ? null : date);
    onChange({ from, to });
  }

  return (
    <Column gap={8}>
      <Row isSpread>
        <IconButton
          icon="chevron-back"
          label={t('history.dates.previousMonth')}
          isRepeatable
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text variant="strong">{formatDate(dates[0], 'MMMM yyyy')}</Text>
        <IconButton
          icon="chevron-forward"
          label={t('history.dates.nextMonth')}
          isRepeatable
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row gap={0} style={styles.grid}>
        {ISO_WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="muted"
            align="center"
            numberOfLines={1}
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'EEE')}
          </Text>
        ))}
        <View style={{ width: `${(getISODay(monthStart) - 1) * CELL_WIDTH_PERCENT}%` }} />
        {dates.map((date) => (
          <DayCell
            key={date}
            date={date}
            range={range}
            isDisabled={date > today}
            onPress={() => chooseDate(date)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
  weekday: { width: `${CELL_WIDTH_PERCENT}%`, paddingBottom: 4 },
  cell: {
    width: `${CELL_WIDTH_PERCENT}%`,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inRange: { backgroundColor: colors.amberTint },
  endpoint: { borderRadius: radii.field, backgroundColor: colors.amber },
});
