import { t } from '@flagfall/rules/i18n/translate.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { QueryPlaceholder } from '../../components/QueryState.js';
import { RowGroup } from '../../components/RowGroup.js';
import { SupportRow } from '../../components/SupportRow.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useCities } from '../../services/auth.service.js';

/** The driver's city is unknown before sign-in, so every city's number is listed. */
function SupportNumbers() {
  const citiesQuery = useCities();
  if (!citiesQuery.data) return <QueryPlaceholder query={citiesQuery} />;
  const supportedCities = citiesQuery.data.cities.filter(({ supportPhone }) => supportPhone);
  if (supportedCities.length === 0) return null;
  return (
    <RowGroup>
      {supportedCities.map(({ id, name, supportPhone }) => (
        <SupportRow
          key={id}
          title={t('auth.missingCode.callSupport', { city: name })}
          phone={supportPhone}
        />
      ))}
    </RowGroup>
  );
}

export function MissingCodeHelp() {
  const dialog = useDisclosure();
  return (
    <>
      <Button variant="link" title={t('auth.missingCode.title')} onPress={dialog.open} />
      <Dialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('auth.missingCode.title')}
        message={t('auth.missingCode.message')}
        closeTitle={t('common.close')}
      >
        <SupportNumbers />
      </Dialog>
    </>
  );
}
