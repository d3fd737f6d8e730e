import { t } from '@flagfall/rules/i18n/translate.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { DataAge } from '../../components/QueryState.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useCity } from '../../context/SessionContext.js';
import { describeBalance, formatAccount } from '../../format/payouts.js';
import { DebtDetails } from './DebtDetails.js';
import { PayoutRequest } from './PayoutRequest.js';

export function PayoutBalance({ query }) {
  const summary = query.data;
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
          <DataAge query={query} />
        </Touchable>
        <Button
          variant="link"
          title={
            summary.payoutMethod ? formatAccount(summary.payoutMethod) : t('payouts.method.add')
          }
          onPress={() => navigation.navigate('PayoutMethod')}
        />
      </Row>
      {summary.balance < 0 ? <DebtDetails /> : <PayoutRequest summary={summary} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap' },
});
