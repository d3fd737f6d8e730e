import { t } from '@flagfall/rules/i18n/translate.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Column, Row } from '../../components/Layout.js';
import { LoadFailureBanner, Spinner } from '../../components/QueryState.js';
import { Text } from '../../components/Text.js';
import { usePayouts } from '../../services/payouts.service.js';
import { PayoutRow } from './PayoutRow.js';

const RECENT_PAYOUT_COUNT = 3;

export function RecentPayouts() {
  const navigation = useNavigation();
  const query = usePayouts();
  const payouts = query.data?.pages[0].payouts.slice(0, RECENT_PAYOUT_COUNT);
  return (
    <Column>
      <Row isSpread>
        <Text role="heading" variant="subheading">
          {t('menu.payouts')}
        </Text>
        <Button
          variant="link"
          title={t('payouts.seeAll')}
          onPress={() => navigation.navigate('Payouts')}
        />
      </Row>
      {query.isLoading && <Spinner isCompact />}
      <LoadFailureBanner query={query} message={t('payouts.loadFailed')} />
      {payouts?.map((payout) => (
        <PayoutRow key={payout.id} payout={payout} />
      ))}
      {payouts?.length === 0 && <Text color="muted">{t('payouts.noneRecent')}</Text>}
    </Column>
  );
}
