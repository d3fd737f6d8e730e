import { t } from '@flagfall/rules/i18n/translate.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Column, Row } from '../../components/Layout.js';
import { LocationDisclosure } from '../../components/LocationDisclosure.js';
import { Text } from '../../components/Text.js';
import { Toggle } from '../../components/Toggle.js';
import { colors, radii } from '../../constants/theme.js';
import { useIsOnline, useSession } from '../../context/SessionContext.js';
import { getErrorMessage } from '../../format/errors.js';
import { getShiftBlocker } from '../../format/offerBlockers.js';
import { useOfferBlockers } from '../../hooks/useOfferBlockers.js';
import { LocationRefusal } from './locationWarnings.js';
import { useGoOnline } from './useGoOnline.js';

function describeAvailability(isOnline, blockers) {
  if (!isOnline) return { message: getShiftBlocker(blockers) ?? t('home.availability.goOnline') };
  const blocker = Object.values(blockers).find(Boolean);
  return blocker
    ? { message: blocker, indicatorStyle: styles.blockedIndicator }
    : { message: t('home.availability.searching'), indicatorStyle: styles.onlineIndicator };
}

export function OnlineControl() {
  const navigation = useNavigation();
  const { shiftActions } = useSession();
  const isOnline = useIsOnline();
  const blockers = useOfferBlockers();
  const { message, indicatorStyle } = describeAvailability(isOnline, blockers);
  const canGoOnline = !isOnline && !getShiftBlocker(blockers);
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
        <View style={[styles.indicator, indicatorStyle]} />
        <Column isFlexible>
          <Text variant="heading">
            {isOnline ? t('home.availability.online') : t('home.availability.offline')}
          </Text>
          <Text color="muted">{message}</Text>
        </Column>
        <Toggle
          label={t('home.availability.toggle')}
          icon="power"
          size={48}
          isOn={isOnline}
          isLoading={isPending}
          isDisabled={!isOnline && !canGoOnline}
          onPress={isOnline ? shiftActions.goOffline : beginGoingOnline}
        />
      </Row>
      {blockers.account && (
        <Button
          variant="outline"
          title={t('home.availability.seeApplication')}
          onPress={() => navigation.popTo('Status')}
        />
      )}
      {error && canGoOnline && (
        <Banner
          tone="bad"
          message={getErrorMessage(error)}
          actionTitle={error.code === 'update_required' ? null : t('common.retry')}
          onAction={beginGoingOnline}
        />
      )}
      {isLocationRefused && canGoOnline && <LocationRefusal />}
      <LocationDisclosure
        isOpen={explanation.isOpen}
        onClose={explanation.close}
        onContinue={continueGoingOnline}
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
  blockedIndicator: { borderColor: colors.amberTint, backgroundColor: colors.amber },
  onlineIndicator: { borderColor: colors.goodTint, backgroundColor: colors.good },
});
