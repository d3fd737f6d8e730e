import { getRemainingExtrasLimit } from '@flagfall/rules/fees.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { createExtraFormSchema } from '@flagfall/rules/schemas/amounts.js';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { TextField } from '../../components/forms/TextField.js';
import { IconButton } from '../../components/IconButton.js';
import { Column, Row } from '../../components/Layout.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Text } from '../../components/Text.js';
import { useCity, useSession } from '../../context/SessionContext.js';
import { describeExtra } from '../../format/fees.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

function listKindOptions() {
  return [
    { value: 'toll', label: t('ride.extras.toll') },
    { value: 'parking', label: t('ride.extras.parking') },
  ];
}

function AddedExtras({ extras }) {
  const city = useCity();
  const { removeExtra } = useSession().tripActions;
  return (
    <RowGroup>
      {extras.map((extra, index) => (
        <GroupRow
          key={index}
          icon="checkmark-circle"
          title={describeExtra(extra, city)}
          accessory={
            <IconButton
              icon="trash-outline"
              label={t('ride.extras.remove', { extra: describeExtra(extra, city) })}
              background="transparent"
              onPress={() => removeExtra(index)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

function RecentExtras({ maxAmount, onSelect }) {
  const city = useCity();
  const { listRecentExtras } = useSession().tripActions;
  const [recentExtras, setRecentExtras] = useState([]);
  useEffect(() => {
    listRecentExtras().then(setRecentExtras);
  }, [listRecentExtras]);

  const allowedExtras = recentExtras.filter(({ amount }) => amount <= maxAmount);
  if (allowedExtras.length === 0) return null;
  return (
    <Column gap={8}>
      <Text variant="overline" color="muted">
        {t('ride.extras.addAgain')}
      </Text>
      <Row gap={8} style={styles.recentExtras}>
        {allowedExtras.map((extra) => (
          <Button
            key={`${extra.kind}-${extra.amount}`}
            variant="outline"
            icon="add"
            title={describeExtra(extra, city)}
            onPress={() => onSelect(extra)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function ExtrasDialog({ trip, onClose }) {
  const city = useCity();
  const { tripActions } = useSession();
  const [kind, setKind] = useState('toll');
  const maxAmount = getRemainingExtrasLimit(trip, trip.extras);
  const addExtra = (extra) => tripActions.addExtra(extra).then(onClose);
  const form = useSchemaForm({
    schema: createExtraFormSchema(city, maxAmount),
    defaultValues: { amount: '' },
    onSubmit: ({ amount }) => addExtra({ kind, amount }),
  });
  const submitTitle = kind === 'toll' ? t('ride.extras.addToll') : t('ride.extras.addParking');

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t('ride.extras.title')}
      message={t('ride.extras.message')}
      actions={<SubmitButton form={form} title={submitTitle} />}
      closeTitle={t('common.close')}
    >
      {trip.extras.length > 0 && <AddedExtras extras={trip.extras} />}
      <RecentExtras maxAmount={maxAmount} onSelect={addExtra} />
      <SegmentedControl
        label={t('ride.extras.kind')}
        options={listKindOptions()}
        value={kind}
        onChange={setKind}
      />
      <TextField
        form={form}
        name="amount"
        label={t('ride.extras.amount', { currency: city.currency })}
        icon="cash-outline"
        inputMode={city.currencyDecimals > 0 ? 'decimal' : 'numeric'}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  recentExtras: { flexWrap: 'wrap' },
});
