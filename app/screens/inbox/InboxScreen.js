import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Column } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { colors, radii } from '../../constants/theme.js';
import { useCity, useSession, useSessionState } from '../../context/SessionContext.js';
import { formatClockTime } from '../../format/dates.js';
import { getErrorMessage } from '../../format/errors.js';
import { openAlertTarget } from '../../navigation/alertTargets.js';
import { useMarkNotificationsRead, useInboxPages } from '../../services/notifications.service.js';

const KIND_ICONS = {
  offer: 'car',
  trip_update: 'navigate',
  document: 'document-text',
  payout: 'wallet',
};
const TOPIC_ICONS = { rating: 'star', cancellation: 'close-circle' };
const getCreationTime = (notification) => notification.createdAt;

function NotificationRow({ notification: { kind, topic, title, body, read, createdAt }, onPress }) {
  const city = useCity();
  return (
    <ListRow
      icon={TOPIC_ICONS[topic] ?? KIND_ICONS[kind]}
      iconColor={read ? 'muted' : 'amber'}
      iconBackground={read ? 'card' : 'navy'}
      title={title}
      titleVariant={read ? 'body' : 'strong'}
      subtitle={body}
      onPress={onPress}
    >
      <Column gap={8} style={styles.status}>
        <Text variant="caption" color="muted">
          {formatClockTime(createdAt, city)}
        </Text>
        {!read && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
      </Column>
    </ListRow>
  );
}

export function InboxScreen() {
  const session = useSession();
  const navigationRef = use(NavigationContainerRefContext);
  const hasUnread = useSessionState((state) => state.unreadNotificationCount > 0);
  const markRead = useMarkNotificationsRead();

  function openNotification(notification) {
    if (!notification.read) markRead.mutate([notification.id]);
    openAlertTarget(navigationRef, session, notification);
  }

  function markAllRead() {
    markRead.mutate(undefined, { onError: (error) => session.showNotice(getErrorMessage(error)) });
  }

  const header = (
    <ScreenHeader title="Notifications">
      {hasUnread && (
        <Button
          variant="link"
          title="Mark all read"
          isDisabled={markRead.isPending}
          onPress={markAllRead}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen isScrollable={false} header={header}>
      <PagedList
        query={useInboxPages()}
        listName="notifications"
        getTime={getCreationTime}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="Nothing new"
            message="Offers, payouts and news about your documents will be listed here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'flex-start', alignItems: 'flex-end', paddingTop: 2 },
  unreadDot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.amber },
});
