import { calculateNetFare, estimateHourlyPay } from '@flagfall/rules/fare.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney, roundToMajorUnit } from '@flagfall/rules/money.js';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { TripStops } from '../../components/TripStops.js';
import { colors, radii } from '../../constants/theme.js';
import { useCity } from '../../context/SessionContext.js';
import { describePaymentMethod } from '../../format/trips.js';
import { formatRoute } from '../../format/units.js';
import { useOfferPickupRoute } from '../../hooks/useOfferPickupRoute.js';
import { BookingDetails } from './BookingDetails.js';
import { OfferCountdown } from './OfferCountdown.js';

function describeFareBasis({ fixedFare, tariffName }) {
  if (fixedFare) return t('offer.fixedFare');
  return tariffName ? t('offer.estimatedFareWithTariff', { tariffName }) : t('offer.estimatedFare');
}

export function OfferDetails({ offer }) {
  const city = useCity();
  const pickupRoute = useOfferPickupRoute(offer);
  const hourlyPay = roundToMajorUnit(estimateHourlyPay(offer, pickupRoute), city);
  return (
    <>
      <Row>
        <Column isFlexible>
          <Row gap={8}>
            <Text role="heading" variant="overline" color="muted">
              {t('offer.title')}
            </Text>
            <Badge label={describePaymentMethod(offer.paymentMethod)} />
          </Row>
          <Row gap={8} style={styles.fare}>
            <Text variant="money" color="amber">
              {formatMoney(offer.estFare, city)}
            </Text>
            <Text color="muted">{describeFareBasis(offer)}</Text>
          </Row>
        </Column>
        <OfferCountdown expiresAt={offer.expiresAt} />
      </Row>
      <Row isSpread gap={2} style={styles.pay}>
        <Row gap={10}>
          <Icon name="wallet-outline" size={20} />
          <Text>
            {t('offer.netFareLabel')}{' '}
            <Text variant="strong">{formatMoney(calculateNetFare(offer), city)}</Text>
          </Text>
        </Row>
        <Text variant="caption" color="muted">
          {t('offer.hourlyPay', { amount: formatMoney(hourlyPay, city) })}
        </Text>
      </Row>
      <BookingDetails ride={offer} />
      <TripStops
        trip={offer}
        pickupDetail={t('offer.pickupDistance', { route: formatRoute(pickupRoute) })}
        dropDetail={formatRoute(offer.route)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fare: { flexWrap: 'wrap', alignItems: 'baseline' },
  pay: {
    flexWrap: 'wrap',
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radii.button,
    backgroundColor: colors.navy,
  },
});
