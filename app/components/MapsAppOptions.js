import { t } from '@flagfall/rules/i18n/translate.js';
import { MAPS_APPS } from '../constants/mapsApps.js';
import { usePlatform } from '../context/RuntimeContext.js';
import { RadioRow, RowGroup } from './RowGroup.js';

/** Lists the maps apps of this platform. `value` is a key of MAPS_APPS, or null. */
export function MapsAppOptions({ value, onChange }) {
  const { links } = usePlatform();
  return (
    <RowGroup role="radiogroup" aria-label={t('components.links.mapsApp')}>
      {links.mapsAppIds.map((id) => (
        <RadioRow
          key={id}
          title={MAPS_APPS[id].getName()}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </RowGroup>
  );
}
