import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useState } from 'react';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { getErrorMessage } from '../../format/errors.js';
import { openAlertTarget } from '../../navigation/alertTargets.js';
import { useMarkNotificationsRead, useInboxPages } from '../../services/notifications.service.js';
import { NotificationRow } from './NotificationRow.js';

const GROUP_OPTIONS = [
  { value: 'updates', label: 'Updates' },
  { value: 'offers', label: 'Offers' },
];
const EMPTY_STATES = {
  updates: {
    icon: 'notifications-outline',
    title: 'Nothing new',
    message: 'Payouts, ratings and news about your documents will be listed here.',
  },
  offers: {
    icon: 'car-outline',
    title: 'No offers yet',
    message: 'Each ride that you’re offered will be listed here, with what became of it.',
  },
};
const getCreationTime = (notification) => notification.createdAt;

export function InboxScreen() {
  const session = useSession();
  const navigationRef = use(NavigationContainerRefContext);
  const hasUnread = useSessionState((state) => state.unreadNotificationCount > 0);
  const [group, setGroup] = useState('updates');
  const markRead = useMarkNotificationsRead();

  function openNotification(notification) {
    if (!notification.read) markRead.mutate([notification.id]);
    openAlertTarget(navigationRef, session, notification);
  }

  function markAllRead() {
    markRead.mutate(undefined, { onError: (error) => session.showNotice(getErrorMessage(error)) });
  }

  const header = (
    <>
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
      <SegmentedControl label="Show" options={GROUP_OPTIONS} value={group} onChange={setGroup} />
    </>
  );
  return (
    <Screen isScrollable={false} header={header}>
      <PagedList
        query={useInboxPages(group)}
        listName="notifications"
        getTime={getCreationTime}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={<EmptyState {...EMPTY_STATES[group]} />}
      />
    </Screen>
  );
}
