import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Toggle } from '../../components/Toggle.js';
import { colors, radii } from '../../constants/theme.js';
import { usePlatform } from '../../context/RuntimeContext.js';
import {
  useDriver,
  useIsDisconnected,
  useSession,
  useSessionState,
} from '../../context/SessionContext.js';
import { getErrorMessage } from '../../format/errors.js';
import { useGoOnline } from './useGoOnline.js';

function describeAvailability({ isApproved, isOnline, isDisconnected }) {
  if (!isApproved) return 'You can go online once your account is approved.';
  if (!isOnline) return 'Go online to get rides';
  return isDisconnected ? 'Offers resume when you reconnect' : 'Looking for rides near you';
}

export function OnlineControl() {
  const navigation = useNavigation();
  const { links } = usePlatform();
  const { shiftActions } = useSession();
  const isOnline = useSessionState((state) => Boolean(state.shift));
  const isApproved = useDriver().status === 'approved';
  const isDisconnected = useIsDisconnected();
  const {
    explanation,
    error,
    isPending,
    isLocationRefused,
    beginGoingOnline,
    continueGoingOnline,
  } = useGoOnline();

  return (
    <>
      <Row gap={10}>
        <View style={[styles.indicator, isOnline && styles.onlineIndicator]} />
        <Column isFlexible>
          <Text variant="heading">{isOnline ? 'You’re online' : 'You’re offline'}</Text>
          <Text color="muted">
            {describeAvailability({ isApproved, isOnline, isDisconnected })}
          </Text>
        </Column>
        <Toggle
          label="Online"
          icon="power"
          size={48}
          isOn={isOnline}
          isLoading={isPending}
          isDisabled={!isApproved}
          onPress={isOnline ? shiftActions.goOffline : beginGoingOnline}
        />
      </Row>
      {!isApproved && (
        <Button
          variant="outline"
          title="See my application"
          onPress={() => navigation.popTo('Status')}
        />
      )}
      {error && !isOnline && (
        <Banner
          tone="bad"
          message={getErrorMessage(error)}
          actionTitle="Retry"
          onAction={beginGoingOnline}
        />
      )}
      {isLocationRefused && !isOnline && (
        <Banner
          tone="bad"
          icon="location"
          message="You can’t go online without location. Allow precise location in Settings."
          actionTitle="Settings"
          onAction={links.openSettings}
        />
      )}
      <Dialog
        isOpen={explanation.isOpen}
        onClose={explanation.close}
        title="Flagfall needs your location"
        message="We use it to send you nearby rides, show passengers where you are and measure each fare, even when the app is in the background. It is never shared while you’re offline."
        actions={<Button title="Continue" onPress={continueGoingOnline} />}
        closeTitle="Not now"
      />
    </>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 20,
    height: 20,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: colors.raised,
    backgroundColor: colors.placeholder,
  },
  onlineIndicator: { borderColor: colors.goodTint, backgroundColor: colors.good },
});
