import { t } from '@flagfall/rules/i18n/translate.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { useEffect } from 'react';
import { Banner } from '../../components/Banner.js';
import { QueryPlaceholder } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { useTripDetail, useTripMessages } from '../../services/trips.service.js';
import { ChatHeader } from './ChatHeader.js';
import { Composer } from './Composer.js';
import { MessageList } from './MessageList.js';

function ChatLayout({ trip, children }) {
  const footer = isTripActive(trip) ? (
    <Composer trip={trip} />
  ) : (
    <Banner icon="lock-closed" tone="neutral" message={t('chat.readOnly')} />
  );
  return (
    <Screen isScrollable={false} header={<ChatHeader trip={trip} />} footer={footer}>
      {children}
    </Screen>
  );
}

function CurrentTripChat({ trip }) {
  const { chat } = useSession();
  const messages = useSessionState((state) => state.messages);
  useEffect(() => {
    chat.markMessagesRead();
  }, [chat, messages]);
  return (
    <ChatLayout trip={trip}>
      <MessageList
        messages={messages}
        onRetry={isTripActive(trip) ? chat.sendUnsentMessages : undefined}
      />
    </ChatLayout>
  );
}

function PastTripChat({ tripId }) {
  const trip = useTripDetail(tripId).data?.trip;
  const query = useTripMessages(tripId);
  return (
    <ChatLayout trip={trip}>
      {query.data ? (
        <MessageList messages={query.data.messages} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ChatLayout>
  );
}

export function ChatScreen({ route }) {
  const { tripId } = route.params;
  const currentTrip = useSessionState((state) => state.trip);
  return currentTrip?.id === tripId ? (
    <CurrentTripChat trip={currentTrip} />
  ) : (
    <PastTripChat tripId={tripId} />
  );
}
