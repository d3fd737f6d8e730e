import { t } from '@flagfall/rules/i18n/translate.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.js';
import { Column } from '../../components/Layout.js';
import { panelSurfaceStyle } from '../../components/Panel.js';
import { StageButton } from '../../components/StageButton.js';
import { blockAllTaps } from '../../components/TapShield.js';
import { Text } from '../../components/Text.js';
import { sizes } from '../../constants/theme.js';
import { useIsDisconnected, useSession, useSessionState } from '../../context/SessionContext.js';
import { CashReminder } from './CashActions.js';
import { OfferDetails } from './OfferDetails.js';

/** The sheet's usual height above the safe area, for fitting the map around it. */
export const OFFER_SHEET_HEIGHT = 388;
const MIN_STACKED_BUTTONS_HEIGHT = 640;
const TRANSITION_BLOCK_MS = 600;
// A driver who is watching the road needs longer to notice that the offer has gone.
const LOST_OFFER_BLOCK_MS = 1200;

function SheetBackground({ style }) {
  return <View style={[style, panelSurfaceStyle]} />;
}

function OfferActions({ offerId }) {
  const { offers } = useSession();
  const isAccepting = useSessionState((state) => state.isAcceptingOffer);
  const isDisconnected = useIsDisconnected();
  const isWindowShort = useWindowDimensions().height < MIN_STACKED_BUTTONS_HEIGHT;
  return (
    <>
      {isDisconnected && (
        <Text variant="caption" color="amber" align="center">
          {isAccepting ? t('offer.reconnecting') : t('offer.disconnected')}
        </Text>
      )}
      <View style={[styles.buttons, isWindowShort && styles.buttonRow]}>
        <Column isFlexible={isWindowShort}>
          <StageButton
            title={t('offer.accept')}
            isLoading={isAccepting}
            isDisabled={isDisconnected}
            onPress={() => offers.acceptOffer(offerId)}
          />
        </Column>
        <Button
          variant="outline"
          title={t('offer.decline')}
          isTapGuarded
          isDisabled={isAccepting}
          onPress={() => offers.declineOffer(offerId)}
          style={styles.decline}
        />
      </View>
    </>
  );
}

/** A tap just after the sheet opens or closes was aimed at what was there before. */
function useTransitionTapBlock() {
  const { store } = useSession();
  useLayoutEffect(() => {
    blockAllTaps(TRANSITION_BLOCK_MS);
    return () =>
      blockAllTaps(isTripActive(store.getState().trip) ? TRANSITION_BLOCK_MS : LOST_OFFER_BLOCK_MS);
  }, [store]);
}

function OpenOfferSheet({ offer }) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useTransitionTapBlock();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <BottomSheet
      // By default the sheet is one accessible slider, which hides its buttons from screen readers.
      accessible={false}
      accessibilityRole="alert"
      accessibilityLabel={t('offer.label')}
      animateOnMount={!isMotionReduced}
      enableContentPanningGesture={false}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      topInset={insets.top}
    >
      <BottomSheetScrollView
        contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, 16) }]}
      >
        <CashReminder />
        <OfferDetails offer={offer} />
        <OfferActions offerId={offer.id} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** Shows the pending offer over any screen. Each offer mounts a new sheet, with no closing phase. */
export function OfferSheet() {
  const offer = useSessionState((state) => state.city && state.offer);
  return offer && <OpenOfferSheet key={offer.id} offer={offer} />;
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: sizes.pagePadding },
  buttons: { gap: 12 },
  buttonRow: { flexDirection: 'row-reverse' },
  decline: { minHeight: 48, paddingHorizontal: 16 },
});
