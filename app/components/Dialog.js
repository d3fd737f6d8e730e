import { t } from '@flagfall/rules/i18n/translate.js';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/theme.js';
import { useHasOffer } from '../context/SessionContext.js';
import { useIsFirstOpenDialog } from '../hooks/useIsFirstOpenDialog.js';
import { Button } from './Button.js';
import { Column } from './Layout.js';
import { Panel } from './Panel.js';
import { claimTap, TapShield } from './TapShield.js';
import { Text } from './Text.js';

/** A modal sheet. `actions` are its main buttons, and it adds one that closes it. */
export function Dialog({
  isOpen,
  onClose,
  onDismiss,
  title,
  message,
  actions,
  closeTitle = t('common.cancel'),
  children,
}) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A modal would cover the offer sheet.
  const hasOffer = useHasOffer();
  const isFirstOpen = useIsFirstOpenDialog(isOpen);
  const footer = (
    <>
      {actions}
      <Button variant="quiet" title={closeTitle} onPress={onClose} />
    </>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isFirstOpen && !hasOffer}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={(event) => claimTap(event) && onClose()}
          style={styles.backdrop}
        />
        <Panel footer={footer}>
          <Column gap={6}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message && <Text color="muted">{message}</Text>}
          </Column>
          {children}
        </Panel>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, minHeight: 16 },
});
