import { t } from '@flagfall/rules/i18n/translate.js';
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
      title: t('readiness.testAlert.title'),
      body: t('readiness.testAlert.body'),
    });
    setTimeout(alerts.stopRinging, TEST_RING_DURATION_MS);
  }

  return (
    <Screen header={<ScreenHeader title={t('menu.readiness')} />}>
      <Text color="muted">{t('readiness.introduction')}</Text>
      <RowGroup>
        <AccountCheck
          blockers={blockers}
          onOpenDocuments={() => navigation.navigate('Documents')}
        />
        {blockers.update && (
          <CheckRow
            icon="download-outline"
            title={t('readiness.appVersion')}
            subtitle={blockers.update}
          />
        )}
        <LocationCheck blocker={blockers.location} />
        <AlertCheck onOpenSettings={() => navigation.navigate('AlertSettings')} />
        <GpsCheck blocker={blockers.gps} />
        <ConnectionCheck blocker={blockers.connection} />
      </RowGroup>
      <Button
        variant="outline"
        icon="volume-high-outline"
        title={t('readiness.testAlert.play')}
        onPress={playTestAlert}
      />
    </Screen>
  );
}
