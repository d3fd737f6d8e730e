import { StyleSheet } from 'react-native';
import { radii, tones } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export function Banner({
  icon = 'alert-circle',
  message,
  tone = 'warning',
  numberOfLines,
  actionTitle,
  onAction,
  children,
}) {
  const { foreground, background } = tones[tone];
  useAnnouncement(message);
  return (
    <Row role="alert" gap={10} style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Text variant="label" numberOfLines={numberOfLines} style={styles.message}>
        {message}
      </Text>
      {children}
      {actionTitle && <Button variant="link" title={actionTitle} onPress={onAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: radii.button },
  message: { flex: 1, marginVertical: 10 },
});
