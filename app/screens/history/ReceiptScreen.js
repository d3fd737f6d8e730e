import { t } from '@flagfall/rules/i18n/translate.js';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailLine } from '../../components/DetailLine.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Column, Divider, Row } from '../../components/Layout.js';
import { QueryPlaceholder } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { useCity, useSessionState } from '../../context/SessionContext.js';
import { createReceipt, formatReceiptText, hasReceipt } from '../../format/receipts.js';
import { useLinks } from '../../hooks/useLinks.js';
import { useProjectedTrip } from '../../hooks/useProjectedTrip.js';
import { useTripDetail } from '../../services/trips.service.js';

function ReceiptCard({ receipt: { networkName, details, stops, lines, total, payment } }) {
  return (
    <Card gap={10}>
      <Column gap={2}>
        <Text variant="heading" align="center">
          {networkName}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {details.join('\n')}
        </Text>
      </Column>
      <Divider />
      <Row accessible isSpread style={styles.total}>
        <Column>
          <Text variant="subheading">{total.label}</Text>
          <Text variant="caption" color="muted">
            {payment}
          </Text>
        </Column>
        <Text variant="title" color="amber">
          {total.value}
        </Text>
      </Row>
      <Divider />
      {lines.map((line, index) => (
        <DetailLine key={index} {...line} />
      ))}
      <Divider />
      {stops.map(({ label, address }) => (
        <Column key={label} accessible>
          <Text variant="overline" color="muted">
            {label}
          </Text>
          <Text variant="strong">{address}</Text>
        </Column>
      ))}
    </Card>
  );
}

function ReceiptPage(props) {
  return <Screen header={<ScreenHeader title={t('receipt.title')} />} {...props} />;
}

function TripReceipt({ trip }) {
  const city = useCity();
  const links = useLinks();
  // The server may have refused the trip's end, or dispatch may have removed its fee.
  if (!hasReceipt(trip)) {
    return (
      <ReceiptPage>
        <EmptyState
          icon="receipt-outline"
          title={t('receipt.missing.title')}
          message={t('receipt.missing.message')}
        />
      </ReceiptPage>
    );
  }
  const receipt = createReceipt(trip, city);
  const shareReceipt = () => links.shareText(formatReceiptText(receipt));
  return (
    <ReceiptPage
      footer={<Button icon="share-outline" title={t('receipt.share')} onPress={shareReceipt} />}
    >
      <ReceiptCard receipt={receipt} />
    </ReceiptPage>
  );
}

function ProjectedTripReceipt({ trip }) {
  return <TripReceipt trip={useProjectedTrip(trip)} />;
}

function PastTripReceipt({ tripId }) {
  const query = useTripDetail(tripId);
  if (query.data) return <ProjectedTripReceipt trip={query.data.trip} />;
  return (
    <ReceiptPage>
      <QueryPlaceholder query={query} />
    </ReceiptPage>
  );
}

/** A whole screen, because the passenger could read the commission behind a sheet. */
export function ReceiptScreen({ route }) {
  const { tripId } = route.params;
  const currentTrip = useSessionState(({ trip }) => (trip?.id === tripId ? trip : null));
  return currentTrip ? <TripReceipt trip={currentTrip} /> : <PastTripReceipt tripId={tripId} />;
}

const styles = StyleSheet.create({
  total: { flexWrap: 'wrap' },
});
