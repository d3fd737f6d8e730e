import { t } from '@flagfall/rules/i18n/translate.js';
import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { Column } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, sizes } from '../../constants/theme.js';
import { useCity, useIsDisconnected } from '../../context/SessionContext.js';
import { formatClockTime } from '../../format/dates.js';
import { describeQuickReply } from '../../format/quickReplies.js';

const DELIVERY_LABELS = {
  sending: () => t('chat.delivery.sending'),
  sent: () => t('chat.delivery.sent'),
  failed: () => t('chat.delivery.failed'),
};
const SCROLL_BEHAVIOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 1 };

function MessageStatus({ message, onRetry }) {
  const time = formatClockTime(message.sentAt, useCity());
  if (message.delivery === 'failed' && onRetry) {
    return (
      <Touchable onPress={onRetry} style={styles.retry}>
        <Text variant="label" color="bad">
          {t('chat.delivery.failed')} ·{' '}
          <Text variant="label" color="bad" style={styles.underlined}>
            {t('common.retry')}
          </Text>
        </Text>
      </Touchable>
    );
  }
  return (
    <Text variant="caption" color="muted">
      {message.sender === 'driver' ? `${time} · ${DELIVERY_LABELS[message.delivery]()}` : time}
    </Text>
  );
}

function MessageBubble({ message, onRetry }) {
  const isOwn = message.sender === 'driver';
  const { body, quickReplyId } = message;
  const shownBody = quickReplyId ? describeQuickReply(quickReplyId) : body;
  return (
    <Column gap={3} style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.passengerBubble]}>
        <Text selectable color={isOwn ? 'onAmber' : 'text'} style={styles.body}>
          {shownBody}
        </Text>
        {shownBody !== body && (
          <Text variant="caption" color="onAmber">
            {t('chat.delivery.translation', { body })}
          </Text>
        )}
      </View>
      <MessageStatus message={message} onRetry={onRetry} />
    </Column>
  );
}

function describeEmptyChat({ isOpen, isDisconnected }) {
  if (isOpen) return t('chat.empty.open');
  return isDisconnected ? t('chat.empty.disconnected') : t('chat.empty.closed');
}

/** Without `onRetry` the chat is read-only. */
export function MessageList({ messages, onRetry }) {
  const isDisconnected = useIsDisconnected();
  if (messages.length === 0) {
    const message = describeEmptyChat({ isOpen: Boolean(onRetry), isDisconnected });
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.emptyContent}>
        <EmptyState icon="chatbubbles-outline" title={t('chat.empty.title')} message={message} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <MessageBubble message={item} onRetry={onRetry} />}
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  message: { alignItems: 'flex-start', paddingHorizontal: sizes.pagePadding, paddingVertical: 5 },
  ownMessage: { alignItems: 'flex-end' },
  bubble: { maxWidth: '80%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18 },
  ownBubble: { borderBottomRightRadius: 4, backgroundColor: colors.amber },
  passengerBubble: { borderBottomLeftRadius: 4, backgroundColor: colors.card },
  body: { fontSize: 17, lineHeight: 22 },
  retry: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -8 },
  underlined: { textDecorationLine: 'underline' },
});
