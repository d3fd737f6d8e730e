import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { MapOverlay } from '../../components/map/MapOverlay.js';
import { useSessionState } from '../../context/SessionContext.js';
import { useMeasuredHeight } from '../../hooks/useMeasuredHeight.js';
import { ApproachPanel } from './ApproachPanel.js';
import { MessagePreview } from './MessagePreview.js';
import { MeterPanel } from './MeterPanel.js';
import { NextStopCard } from './NextStopCard.js';
import { PinCorrection } from './PinCorrection.js';
import { PinPanel } from './PinPanel.js';
import { TripMap } from './TripMap.js';
import { UnsentMessageBanner } from './UnsentMessageBanner.js';

const STAGE_PANELS = { assigned: ApproachPanel, arrived: PinPanel, in_progress: MeterPanel };

export function ActiveTripScreen() {
  const trip = useSessionState((state) => state.trip);
  const [overlayHeight, onOverlayLayout] = useMeasuredHeight(100);
  const [panelHeight, onPanelLayout] = useMeasuredHeight(280);
  const StagePanel = STAGE_PANELS[trip?.status];
  // The trip ends one render before the navigator removes this screen.
  if (!StagePanel) return null;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TripMap trip={trip} insetTop={overlayHeight} insetBottom={panelHeight} />
      <MapOverlay onLayout={onOverlayLayout}>
        <PinCorrection />
        <NextStopCard trip={trip} />
        <MessagePreview trip={trip} />
        <UnsentMessageBanner />
      </MapOverlay>
      <StagePanel trip={trip} onLayout={onPanelLayout} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
});
