import { t } from '@flagfall/rules/i18n/translate.js';
import { Dialog } from '../../components/Dialog.js';
import { IconButton } from '../../components/IconButton.js';
import { MapsAppOptions } from '../../components/MapsAppOptions.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLinks } from '../../hooks/useLinks.js';
import { AddressCard } from './guidance/AddressCard.js';
import { TurnCard } from './guidance/TurnCard.js';
import { useNextStop } from './useNextStop.js';

export function NextStopCard({ trip }) {
  const { guidance } = useSession();
  const links = useLinks();
  const nextStop = useNextStop(trip);
  const chosenMapsApp = useSessionState((state) => state.navigationSettings.mapsApp);
  const chooser = useDisclosure();

  async function openMapsApp(mapsApp) {
    const destination = { position: nextStop.stop, address: nextStop.address };
    if (await links.openNavigation(mapsApp, destination)) guidance.setNavigatingElsewhere(true);
  }

  function chooseMapsApp(mapsApp) {
    chooser.close();
    guidance.updateSettings({ mapsApp });
    openMapsApp(mapsApp);
  }

  const StopCard = nextStop.turn || nextStop.isOffRoute ? TurnCard : AddressCard;
  const mapsAppButton = (
    <IconButton
      icon="navigate"
      label={t('guidance.mapsApp.open')}
      size={52}
      color="onAmber"
      background="amber"
      onPress={chosenMapsApp ? () => openMapsApp(chosenMapsApp) : chooser.open}
    />
  );
  return (
    <>
      <StopCard trip={trip} nextStop={nextStop} accessory={mapsAppButton} />
      <Dialog
        isOpen={chooser.isOpen}
        onClose={chooser.close}
        title={t('guidance.mapsApp.question')}
        message={t('guidance.mapsApp.hint')}
      >
        <MapsAppOptions value={chosenMapsApp} onChange={chooseMapsApp} />
      </Dialog>
    </>
  );
}
