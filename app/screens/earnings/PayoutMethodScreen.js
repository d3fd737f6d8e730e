import { t } from '@flagfall/rules/i18n/translate.js';
import { payoutMethodInputSchema } from '@flagfall/rules/schemas/payouts.js';
import { useController } from 'react-hook-form';
import { FormScreen } from '../../components/forms/FormScreen.js';
import { PasswordField, TextField } from '../../components/forms/TextField.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Text } from '../../components/Text.js';
import { useDriver } from '../../context/SessionContext.js';
import { formatAccount, PAYOUT_KIND_NAMES } from '../../format/payouts.js';
import { useFinishEditing } from '../../hooks/useFinishEditing.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useEarnings } from '../../services/earnings.service.js';
import { usePayoutMethodUpdate } from '../../services/payouts.service.js';

const listKindOptions = () =>
  Object.entries(PAYOUT_KIND_NAMES).map(([value, getName]) => ({ value, label: getName() }));
const ACCOUNT_LABELS = {
  bank: () => t('payouts.method.bankAccount'),
  wallet: () => t('payouts.method.walletAccount'),
};

export function PayoutMethodScreen() {
  const { fullName } = useDriver();
  const savedMethod = useEarnings('day').data?.payoutMethod;
  const update = usePayoutMethodUpdate();
  const finishEditing = useFinishEditing(t('payouts.method.saved'));
  const form = useSchemaForm({
    schema: payoutMethodInputSchema,
    defaultValues: {
      kind: savedMethod?.kind ?? 'bank',
      holderName: savedMethod?.holderName ?? fullName,
      accountRef: '',
      password: '',
    },
    onSubmit: (method) => update.mutateAsync(method).then(finishEditing),
  });
  const { value: kind, onChange: setKind } = useController({
    control: form.control,
    name: 'kind',
  }).field;

  return (
    <FormScreen form={form} title={t('payouts.method.title')}>
      {savedMethod && (
        <RowGroup>
          <GroupRow
            icon="card-outline"
            title={formatAccount(savedMethod)}
            subtitle={savedMethod.holderName}
          />
        </RowGroup>
      )}
      <Text color="muted">
        {savedMethod ? t('payouts.method.replaceHint') : t('payouts.method.question')}
      </Text>
      <SegmentedControl
        label={t('payouts.method.kind')}
        options={listKindOptions()}
        value={kind}
        onChange={setKind}
      />
      <TextField
        form={form}
        name="holderName"
        nextName="accountRef"
        label={t('payouts.method.holder')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="accountRef"
        nextName="password"
        label={ACCOUNT_LABELS[kind]()}
        icon="card-outline"
        autoComplete="off"
        autoCapitalize="none"
      />
      <PasswordField form={form} hint={t('payouts.method.passwordHint')} />
    </FormScreen>
  );
}
