import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Icon } from '../Icon.js';
import { Row } from '../Layout.js';
import { Text } from '../Text.js';

export function ErrorText({ message, announcement = message }) {
  useAnnouncement(announcement);
  if (!message) return null;
  return (
    <Row role="alert" gap={6} style={styles.row}>
      <Icon name="alert-circle" size={18} color="bad" />
      <Text variant="caption" color="bad">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
