import { t } from '@flagfall/rules/i18n/translate.js';
import { Icon } from '../../components/Icon.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { useCity, useDriver } from '../../context/SessionContext.js';
import { toLocalDate } from '../../format/dates.js';
import { useErrorNotice } from '../../hooks/useErrorNotice.js';
import { useToday } from '../../hooks/useToday.js';
import { useStatementSharing } from '../../services/earnings.service.js';

/** Returns the calendar years from `today` back to `firstDate`, as periods. */
function listYearPeriods(firstDate, today) {
  const [firstYear, currentYear] = [firstDate, today].map((date) => Number(date.slice(0, 4)));
  return Array.from({ length: currentYear - firstYear + 1 }, (_, offset) => {
    const year = currentYear - offset;
    return { unit: 'year', offset, year, startsOn: `${year}-01-01`, endsOn: `${year}-12-31` };
  });
}

export function YearStatements() {
  const onError = useErrorNotice();
  const sharing = useStatementSharing();
  const periods = listYearPeriods(toLocalDate(useDriver().createdAt, useCity()), useToday());
  return (
    <RowGroup>
      {periods.map((period) => (
        <GroupRow
          key={period.year}
          icon="document-text-outline"
          title={t('earnings.statement.year', { year: period.year })}
          subtitle={t('earnings.statement.yearHint')}
          accessory={<Icon name="download-outline" size={20} />}
          hasChevron={false}
          disabled={sharing.isPending}
          onPress={() => sharing.mutate(period, { onError })}
        />
      ))}
    </RowGroup>
  );
}
