import { t } from '@flagfall/rules/i18n/translate.js';
import { useQuery } from '@tanstack/react-query';
import { Banner } from '../../components/Banner.js';
import { LocationDisclosure } from '../../components/LocationDisclosure.js';
import { usePlatform } from '../../context/RuntimeContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useLocationAccess } from '../../hooks/useLocationAccess.js';

const DISMISSAL_KEY = 'cache/isClosedAppWarningDismissed';

const LOCATION_WARNINGS = {
  whileInUse: () => t('home.warnings.locationWhileInUse'),
  denied: () => t('home.warnings.locationDenied'),
  undetermined: () => t('home.warnings.locationUndetermined'),
  servicesDisabled: () => t('home.warnings.locationServicesDisabled'),
};

/** Takes the result of `useLocationAccess`. */
export function LocationWarning({ permission, upgrade, disclosureProps }) {
  return (
    <>
      <Banner
        icon="location"
        message={LOCATION_WARNINGS[permission]()}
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
      message={t('home.warnings.locationRefused')}
      actionTitle={t('common.settings')}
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
      message={t('home.warnings.closedApp')}
      actionTitle={t('home.warnings.dismiss')}
      onAction={() => storage.cacheValue(DISMISSAL_KEY, true).then(() => refetch())}
    />
  );
}
