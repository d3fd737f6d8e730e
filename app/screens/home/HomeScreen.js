import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../../components/Layout.js';
import { MapControlsSpacer } from '../../components/map/MapControls.js';
import { MapOverlay } from '../../components/map/MapOverlay.js';
import { Panel } from '../../components/Panel.js';
import { useDriver, useHasOffer } from '../../context/SessionContext.js';
import { useMeasuredHeight } from '../../hooks/useMeasuredHeight.js';
import { OFFER_SHEET_HEIGHT } from '../ride/OfferSheet.js';
import { DailyGoal } from './DailyGoal.js';
import { GreetingBar } from './GreetingBar.js';
import { HomeMap } from './HomeMap.js';
import { HomeWarnings } from './HomeWarnings.js';
import { OnlineControl } from './OnlineControl.js';
import { ShiftChips } from './ShiftChips.js';

export function HomeScreen() {
  const hasOffer = useHasOffer();
  const isApproved = useDriver().status === 'approved';
  const [overlayHeight, onOverlayLayout] = useMeasuredHeight(110);
  const [panelHeight, onPanelLayout] = useMeasuredHeight(150);
  const offerInset = OFFER_SHEET_HEIGHT + useSafeAreaInsets().bottom - useBottomTabBarHeight();

  return (
    <View style={styles.page}>
      <HomeMap insetTop={overlayHeight} insetBottom={hasOffer ? offerInset : panelHeight} />
      <MapOverlay onLayout={onOverlayLayout}>
        <GreetingBar />
        {!hasOffer && <ShiftChips />}
        {!hasOffer && <HomeWarnings />}
      </MapOverlay>
      <MapControlsSpacer />
      <Panel isInTabs onLayout={onPanelLayout}>
        <OnlineControl />
        {isApproved && <Divider />}
        {isApproved && <DailyGoal />}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
});
