import { useQuery } from '@tanstack/react-query';
import { Banner } from '../../components/Banner.js';
import { LocationDisclosure } from '../../components/LocationDisclosure.js';
import { usePlatform } from '../../context/RuntimeContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useLocationAccess } from '../../hooks/useLocationAccess.js';

const DISMISSAL_KEY = 'cache/isClosedAppWarningDismissed';

const LOCATION_WARNINGS = {
  whileInUse: 'Offers stop when the app is closed. Set location to “Always”.',
  denied: 'Precise location is off for Flagfall, so you won’t get offers.',
  undetermined: 'Flagfall needs your location to send you offers.',
  servicesDisabled: 'Location is switched off on this phone.',
};

/** Takes the result of `useLocationAccess`. */
export function LocationWarning({ permission, upgrade, disclosureProps }) {
  return (
    <>
      <Banner
        icon="location"
        message={LOCATION_WARNINGS[permission]}
        actionTitle={upgrade.title}
        onAction={upgrade.start}
      />
      <LocationDisclosure {...disclosureProps} />
    </>
  );
}

/** Says why going online was refused. */
export function LocationRefusal() {
  const { links } = usePlatform();
  const location = useLocationAccess();
  if (location.permission === 'servicesDisabled') return <LocationWarning {...location} />;
  return (
    <Banner
      tone="bad"
      icon="location"
      message="You can’t go online without location. Allow precise location in Settings."
      actionTitle="Settings"
      onAction={links.openSettings}
    />
  );
}

/** For iOS, where no permission keeps a closed app running. */
export function ClosedAppWarning() {
  const { storage } = useSession();
  const { data: isDismissed = true, refetch } = useQuery({
    queryKey: [DISMISSAL_KEY],
    queryFn: () => storage.readValue(DISMISSAL_KEY),
    meta: { isTransient: true },
  });
  if (isDismissed) return null;
  return (
    <Banner
      icon="location"
      message="Offers stop when the app is closed. You can use other apps, but don’t swipe Flagfall away."
      actionTitle="OK"
      onAction={() => storage.cacheValue(DISMISSAL_KEY, true).then(() => refetch())}
    />
  );
}
