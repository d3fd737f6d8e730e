import { t } from '@flagfall/rules/i18n/translate.js';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useState } from 'react';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { useErrorNotice } from '../../hooks/useErrorNotice.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { openAlertTarget } from '../../navigation/alertTargets.js';
import { useMarkNotificationsRead, useInboxPages } from '../../services/notifications.service.js';
import { NotificationRow } from './NotificationRow.js';

const getCreationTime = (notification) => notification.createdAt;

function listGroupOptions() {
  return [
    { value: 'updates', label: t('inbox.updates.label') },
    { value: 'offers', label: t('inbox.offers.label') },
  ];
}

function EmptyInbox({ group }) {
  return group === 'offers' ? (
    <EmptyState
      icon="car-outline"
      title={t('inbox.offers.emptyTitle')}
      message={t('inbox.offers.emptyMessage')}
    />
  ) : (
    <EmptyState
      icon="notifications-outline"
      title={t('inbox.updates.emptyTitle')}
      message={t('inbox.updates.emptyMessage')}
    />
  );
}

function MarkAllReadButton(props) {
  const label = t('inbox.markAllRead');
  if (useIsNarrow()) return <IconButton icon="checkmark-done" label={label} {...props} />;
  return <Button variant="link" title={label} {...props} />;
}

export function InboxScreen() {
  const session = useSession();
  const navigationRef = use(NavigationContainerRefContext);
  const hasUnread = useSessionState((state) => state.unreadNotificationCount > 0);
  const [group, setGroup] = useState('updates');
  const onError = useErrorNotice();
  const markRead = useMarkNotificationsRead();

  function openNotification(notification) {
    if (!notification.read) markRead.mutate([notification.id]);
    openAlertTarget(navigationRef, session, notification);
  }

  function markAllRead() {
    markRead.mutate(undefined, { onError });
  }

  const header = (
    <>
      <ScreenHeader title={t('menu.notifications')}>
        {hasUnread && <MarkAllReadButton isDisabled={markRead.isPending} onPress={markAllRead} />}
      </ScreenHeader>
      <SegmentedControl
        label={t('inbox.filter')}
        options={listGroupOptions()}
        value={group}
        onChange={setGroup}
      />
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
        emptyState={<EmptyInbox group={group} />}
      />
    </Screen>
  );
}
