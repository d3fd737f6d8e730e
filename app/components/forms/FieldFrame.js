import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Layout.js';
import { Text } from '../Text.js';
import { ErrorText } from './ErrorText.js';

/** The label, box, leading icon, hint and error around an input. */
export function FieldFrame({ label, icon, hint, errorMessage, isFocused, children }) {
  return (
    <Column gap={6}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Row
        gap={10}
        style={[styles.box, isFocused && styles.focused, errorMessage && styles.invalid]}
      >
        {icon && <Icon name={icon} size={20} color="muted" />}
        {children}
      </Row>
      <ErrorText message={errorMessage} />
      {hint && !errorMessage && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: 14,
    paddingRight: 4,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.amber },
  invalid: { borderColor: colors.bad },
});
