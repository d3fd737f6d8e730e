import { StyleSheet } from 'react-native';
import { Button } from './Button.js';
import { IconCircle } from './IconCircle.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

export function EmptyState({ icon, title, message, actionTitle, onAction }) {
  return (
    <Column isCentered gap={10} style={styles.container}>
      <IconCircle icon={icon} size={96} background="navy" />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {actionTitle && (
        <Button variant="outline" title={actionTitle} onPress={onAction} style={styles.action} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: 20 },
  message: { maxWidth: 280 },
  action: { marginTop: 6, paddingHorizontal: 40 },
});
