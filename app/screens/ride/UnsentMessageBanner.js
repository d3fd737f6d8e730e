import { Banner } from '../../components/Banner.js';
import { useSessionState } from '../../context/SessionContext.js';

function countFailedMessages({ messages }) {
  return messages.filter(({ delivery }) => delivery === 'failed').length;
}

export function UnsentMessageBanner() {
  const count = useSessionState(countFailedMessages);
  if (count === 0) return null;
  const message =
    count === 1
      ? 'Your message isn’t sent yet. We’ll keep trying.'
      : `${count} messages aren’t sent yet. We’ll keep trying.`;
  return <Banner icon="chatbubble-ellipses" message={message} />;
}
