import { formatPhone } from '@flagfall/rules/contacts.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { useLinks } from '../hooks/useLinks.js';
import { GroupRow } from './RowGroup.js';

export function SupportRow({ title = t('common.callSupport'), phone }) {
  const links = useLinks();
  return (
    <GroupRow
      icon="headset-outline"
      title={title}
      subtitle={formatPhone(phone)}
      onPress={() => links.callNumber(phone)}
    />
  );
}
