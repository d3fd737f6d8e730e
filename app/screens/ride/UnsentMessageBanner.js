import { t } from '@flagfall/rules/i18n/translate.js';
import { Banner } from '../../components/Banner.js';
import { useSessionState } from '../../context/SessionContext.js';

function countFailedMessages({ messages }) {
  return messages.filter(({ delivery }) => delivery === 'failed').length;
}

export function UnsentMessageBanner() {
  const count = useSessionState(countFailedMessages);
  if (count === 0) return null;
  return <Banner icon="chatbubble-ellipses" message={t('chat.delivery.unsent', { count })} />;
}
