import { getFirstName } from '@flagfall/rules/names.js';
import { Avatar } from '../../components/Avatar.js';
import { Badge } from '../../components/Badge.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { describePaymentMethod } from '../../format/trips.js';

export function PassengerIdentity({ trip, caption }) {
  const firstName = getFirstName(trip.passengerName);
  return (
    <>
      <Avatar name={firstName} />
      <Column isFlexible>
        <Text variant="subheading" numberOfLines={1}>
          {firstName}
        </Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Column>
    </>
  );
}

export function PassengerRow({ trip, caption }) {
  return (
    <Row>
      <PassengerIdentity trip={trip} caption={caption} />
      <Badge label={describePaymentMethod(trip.paymentMethod)} />
    </Row>
  );
}
