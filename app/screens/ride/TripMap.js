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
      label={isSilenced ? 'Turn the voice on' : 'Mute the voice'}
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
  const isOverview = overviewStatus === trip.status;

  const controls = (
    <>
      <VoiceButton />
      <MapButton
        icon={isOverview ? 'navigate-outline' : 'map-outline'}
        label={isOverview ? 'Follow the car' : 'Show the whole route'}
        onPress={() => setOverviewStatus(isOverview ? null : trip.status)}
      />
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
