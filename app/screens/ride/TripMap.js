import { t } from '@flagfall/rules/i18n/translate.js';
import { useState } from 'react';
import { MapButton } from '../../components/map/MapControls.js';
import { RideMap } from '../../components/map/RideMap.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { selectIsVoiceSilenced } from '../../sync/guidance/voice.js';
import { useNextStop } from './useNextStop.js';

function VoiceButton() {
  const { guidance } = useSession();
  const isSilenced = useSessionState(selectIsVoiceSilenced);

  function toggleVoice() {
    guidance.updateSettings({ isVoiceOn: isSilenced });
    guidance.setNavigatingElsewhere(false);
  }

  return (
    <MapButton
      icon={isSilenced ? 'volume-mute' : 'volume-high'}
      label={isSilenced ? t('guidance.controls.unmute') : t('guidance.controls.mute')}
      color={isSilenced ? 'amber' : 'text'}
      onPress={toggleVoice}
    />
  );
}

export function TripMap({ trip, ...insets }) {
  const { car, isPickup, stop, line } = useNextStop(trip);
  const isDriving = trip.status !== 'arrived';
  // Each stage starts by following the car.
  const [overviewStatus, setOverviewStatus] = useState(null);
  const isOverview = Boolean(stop) && overviewStatus === trip.status;

  const controls = (
    <>
      <VoiceButton />
      {stop && (
        <MapButton
          icon={isOverview ? 'navigate-outline' : 'map-outline'}
          label={isOverview ? t('guidance.controls.followCar') : t('guidance.controls.showRoute')}
          onPress={() => setOverviewStatus(isOverview ? null : trip.status)}
        />
      )}
    </>
  );
  return (
    <RideMap
      {...insets}
      position={car}
      pickup={isPickup ? stop : null}
      dropOff={isPickup ? null : stop}
      route={isDriving ? line : null}
      tracksCar={isDriving && !isOverview}
      controls={isDriving && controls}
    />
  );
}
