import { Button } from '../../components/Button.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { usePlatform } from '../../context/RuntimeContext.js';
import { useOfferBlockers } from '../../hooks/useOfferBlockers.js';
import {
  AccountCheck,
  AlertCheck,
  CheckRow,
  ConnectionCheck,
  GpsCheck,
  LocationCheck,
} from './readinessChecks.js';

const TEST_RING_DURATION_MS = 3000;

export function ReadinessScreen({ navigation }) {
  const { alerts } = usePlatform();
  const blockers = useOfferBlockers();

  function playTestAlert() {
    alerts.startRinging();
    alerts.showNotification({
      id: 'test',
      kind: 'trip_update',
      title: 'Test alert',
      body: 'Flagfall can reach you.',
    });
    setTimeout(alerts.stopRinging, TEST_RING_DURATION_MS);
  }

  return (
    <Screen header={<ScreenHeader title="Ready to drive?" />}>
      <Text color="muted">Offers reach you when you’re online and all of these work.</Text>
      <RowGroup>
        <AccountCheck
          blockers={blockers}
          onOpenDocuments={() => navigation.navigate('Documents')}
        />
        {blockers.update && (
          <CheckRow icon="download-outline" title="App version" subtitle={blockers.update} />
        )}
        <LocationCheck blocker={blockers.location} />
        <AlertCheck onOpenSettings={() => navigation.navigate('AlertSettings')} />
        <GpsCheck blocker={blockers.gps} />
        <ConnectionCheck blocker={blockers.connection} />
      </RowGroup>
      <Button
        variant="outline"
        icon="volume-high-outline"
        title="Play a test alert"
        onPress={playTestAlert}
      />
    </Screen>
  );
}
