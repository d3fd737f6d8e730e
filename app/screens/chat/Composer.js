import { t } from '@flagfall/rules/i18n/translate.js';
import { getFirstName } from '@flagfall/rules/names.js';
import { MAX_MESSAGE_LENGTH, messageBodySchema } from '@flagfall/rules/schemas/trips.js';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { TextInput } from '../../components/forms/TextInput.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { colors, radii, sizes } from '../../constants/theme.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { describeQuickReply, QUICK_REPLY_IDS } from '../../format/quickReplies.js';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 100;

export function Composer({ trip }) {
  const { chat } = useSession();
  const draft = useSessionState((state) => state.messageDraft);
  const { data: body } = messageBodySchema.safeParse(draft);
  const length = draft.trim().length;
  const label = t('chat.composer.label', { name: getFirstName(trip.passengerName) });

  function sendDraft() {
    if (!body) return;
    chat.sendMessage(body);
    chat.setDraft('');
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.replyScroller}
        contentContainerStyle={styles.replies}
      >
        {QUICK_REPLY_IDS.map((replyId) => (
          <Button
            key={replyId}
            variant="outline"
            textVariant="label"
            title={describeQuickReply(replyId)}
            onPress={() => chat.sendQuickReply(replyId)}
            style={styles.reply}
          />
        ))}
      </ScrollView>
      {length > COUNTER_THRESHOLD && (
        <Text variant="caption" align="right" color={body ? 'muted' : 'bad'}>
          {body
            ? t('chat.composer.length', { length, limit: MAX_MESSAGE_LENGTH })
            : t('chat.composer.tooLong', { length, limit: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <Row gap={10}>
        <TextInput
          aria-label={label}
          placeholder={label}
          value={draft}
          onChangeText={chat.setDraft}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={sendDraft}
          style={styles.input}
        />
        <IconButton
          icon="send"
          label={t('chat.composer.send')}
          size={52}
          color="onAmber"
          background={body ? 'amber' : 'amberMuted'}
          isDisabled={!body}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  replyScroller: { flexGrow: 0, marginHorizontal: -sizes.pagePadding },
  replies: { gap: 8, paddingHorizontal: sizes.pagePadding, paddingBottom: 4 },
  reply: { minHeight: sizes.touchTarget, paddingHorizontal: 15, borderRadius: radii.pill },
  input: {
    minHeight: 52,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
