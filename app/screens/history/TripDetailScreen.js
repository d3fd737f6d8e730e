import { hasDropOff } from '@flagfall/rules/destinations.js';
import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { getFirstName } from '@flagfall/rules/names.js';
import { getCashDue } from '@flagfall/rules/stages.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { RideMap } from '../../components/map/RideMap.js';
import { QueryState } from '../../components/QueryState.js';
import { ReceiptButton } from '../../components/ReceiptButton.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Stars } from '../../components/Stars.js';
import { TripBill } from '../../components/TripBill.js';
import { radii } from '../../constants/theme.js';
import { describePayment } from '../../format/trips.js';
import { useProjectedTrip } from '../../hooks/useProjectedTrip.js';
import { useTripDetail } from '../../services/trips.service.js';
import { CancellationCard } from '../ride/CancellationCard.js';
import { ProblemReport } from '../ride/ProblemReport.js';
import { FlagCard } from './FlagCard.js';
import { LatePayment } from './LatePayment.js';
import { TripTimeline } from './TripTimeline.js';

function DrivenRouteMap({ trip }) {
  // Without a track, the planned route is drawn dashed.
  const plannedRoute = trip.route && { ...trip.route, isApproximate: true };
  const route = trip.track?.length > 1 ? { coordinates: trip.track } : plannedRoute;
  return (
    <View style={styles.map}>
      <RideMap
        isInteractive={false}
        pickup={getPickup(trip)}
        dropOff={hasDropOff(trip) ? getDropOff(trip) : null}
        route={route}
      />
    </View>
  );
}

function TripDetail({ trip: fetchedTrip, flags }) {
  const navigation = useNavigation();
  const trip = useProjectedTrip(fetchedTrip);
  const tripId = trip.id;
  return (
    <>
      <DrivenRouteMap trip={trip} />
      <TripTimeline trip={trip} />
      {trip.status === 'cancelled' && <CancellationCard trip={trip} />}
      <TripBill trip={trip} />
      {getCashDue(trip) > 0 && <LatePayment trip={trip} />}
      <RowGroup>
        {trip.status === 'completed' && (
          <GroupRow
            icon="cash-outline"
            title={t('history.trip.payment')}
            accessory={<Badge {...describePayment(trip)} />}
          />
        )}
        {trip.ratingByPassenger && (
          <GroupRow
            icon="star-outline"
            title={t('history.trip.rating')}
            accessory={<Stars rating={trip.ratingByPassenger} size={18} />}
          />
        )}
        <GroupRow
          icon="chatbubble-ellipses-outline"
          title={t('history.trip.chat', { name: getFirstName(trip.passengerName) })}
          onPress={() => navigation.navigate('Chat', { tripId })}
        />
      </RowGroup>
      {flags.map((flag) => (
        <FlagCard key={flag.id} flag={flag} />
      ))}
      <ProblemReport key={tripId} tripId={tripId} />
    </>
  );
}

export function TripDetailScreen({ route }) {
  const query = useTripDetail(route.params.tripId);
  const header = (
    <ScreenHeader title={t('history.trip.title')}>
      {query.data && <ReceiptButton trip={query.data.trip} />}
    </ScreenHeader>
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryState query={query}>{(detail) => <TripDetail {...detail} />}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, overflow: 'hidden', borderRadius: radii.card },
});
