import { t } from '@flagfall/rules/i18n/translate.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { Icon } from '../../components/Icon.js';
import { GroupRow, RadioRow, RowGroup } from '../../components/RowGroup.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, radii, sizes } from '../../constants/theme.js';
import { formatDateRange, listDatePresets } from '../../format/dates.js';
import { useToday } from '../../hooks/useToday.js';
import { RangeCalendar } from './RangeCalendar.js';

/** Chooses one of `listDatePresets`, or {from, to} on a calendar. */
export function DateFilter({ value, onChange }) {
  const today = useToday();
  const [view, setView] = useState(null);
  const [range, setRange] = useState(null);

  function chooseRange(newValue) {
    setView(null);
    onChange(newValue);
  }

  function openCalendar() {
    setRange(value.from ? { from: value.from, to: value.to ?? today } : null);
    setView('calendar');
  }

  const valueLabel = value.label ?? formatDateRange(value.from, value.to, today);
  const rangeLabel = range && formatDateRange(range.from, range.to, today);
  const applyButton = (
    <Button
      title={range ? t('history.dates.apply', { range: rangeLabel }) : t('history.dates.prompt')}
      isDisabled={!range}
      onPress={() => chooseRange(range)}
    />
  );
  return (
    <>
      <Touchable
        aria-label={t('history.dates.label', { range: valueLabel })}
        onPress={() => setView('presets')}
        style={styles.chip}
      >
        <Icon name="calendar-outline" size={18} />
        <Text variant="label" numberOfLines={2}>
          {valueLabel}
        </Text>
        <Icon name="chevron-down" size={16} color="text" />
      </Touchable>
      <Dialog
        isOpen={Boolean(view)}
        onClose={() => setView(null)}
        title={t('history.dates.title')}
        actions={view === 'calendar' && applyButton}
      >
        {view === 'calendar' ? (
          <RangeCalendar today={today} range={range} onChange={setRange} />
        ) : (
          <RowGroup>
            {listDatePresets(today).map((preset) => (
              <RadioRow
                key={preset.id}
                title={preset.label}
                isSelected={preset.id === value.id}
                onPress={() => chooseRange(preset)}
              />
            ))}
            <GroupRow
              icon="calendar-outline"
              title={t('history.dates.choose')}
              onPress={openCalendar}
            />
          </RowGroup>
        )}
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '62%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
