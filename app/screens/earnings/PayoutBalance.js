import { formatMoney } from '@flagfall/rules/money.js';
import { getPayoutRefusal } from '@flagfall/rules/payouts.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Dialog } from '../../components/Dialog.js';
import { MutationButton } from '../../components/forms/MutationButton.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useCity } from '../../context/SessionContext.js';
import { describeBalance, formatAccount } from '../../format/payouts.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { usePayoutRequest } from '../../services/payouts.service.js';

function PayoutRequest({ summary }) {
  const city = useCity();
  const request = usePayoutRequest();
  const dialog = useDisclosure();
  const refusal = getPayoutRefusal(summary, city);
  return (
    <>
      <Button title="Request payout" isDisabled={Boolean(refusal)} onPress={dialog.open} />
      {refusal ? (
        <Text variant="caption" color="muted" align="center">
          {refusal.message}
        </Text>
      ) : (
        <Dialog
          isOpen={dialog.isOpen}
          onClose={dialog.close}
          title={`Pay out ${formatMoney(summary.balance, city)}?`}
          message={`Your whole balance goes to ${summary.payoutMethod.holderName}, ${formatAccount(summary.payoutMethod)}.`}
          actions={
            <MutationButton
              mutation={request}
              title="Confirm payout"
              onPress={() => request.mutate(undefined, { onSuccess: dialog.close })}
            />
          }
        />
      )}
    </>
  );
}

export function PayoutBalance({ summary }) {
  const navigation = useNavigation();
  const { label, amount } = describeBalance(summary.balance, useCity());
  return (
    <Card background="navy" gap={10}>
      <Row isSpread gap={4} style={styles.heading}>
        <Touchable onPress={() => navigation.navigate('Balance')}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Row gap={2}>
            <Text variant="title">{amount}</Text>
            <Icon name="chevron-forward" size={18} />
          </Row>
        </Touchable>
        <Button
          variant="link"
          title={summary.payoutMethod ? formatAccount(summary.payoutMethod) : 'Add payout method'}
          onPress={() => navigation.navigate('PayoutMethod')}
        />
      </Row>
      <PayoutRequest summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap' },
});
