import { Row } from './Layout.js';
import { Text } from './Text.js';

export function DetailLine({ label, value, valueColor, isTotal }) {
  return (
    <Row accessible isSpread>
      <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text variant="strong" align="right" color={valueColor}>
        {value}
      </Text>
    </Row>
  );
}
