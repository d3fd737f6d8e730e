import { StyleSheet } from 'react-native';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export function DetailLine({ label, value, valueColor, isTotal }) {
  return (
    <Row accessible isSpread>
      <Text
        variant={isTotal ? 'strong' : 'body'}
        color={isTotal ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant="strong" align="right" color={valueColor}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The label wraps first, so that an amount keeps its sign.
  label: { flex: 1, minWidth: '35%' },
});
