import { normalizeTypedText } from '@flagfall/rules/typedText.js';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme.js';
import { Column, Row } from '../Layout.js';
import { Text } from '../Text.js';
import { ErrorText } from './ErrorText.js';
import { TextInput } from './TextInput.js';

/** One transparent input over `length` boxes, so that paste and code autofill work. */
export function DigitBoxes({
  label,
  length,
  value,
  onChange,
  errorMessage,
  errorAnnouncement,
  isDisabled,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleChange(text) {
    const digits = normalizeTypedText(text).replace(/\D/g, '').slice(0, length);
    onChange(digits);
    // The iOS number pad has no key that closes it.
    if (digits.length === length) Keyboard.dismiss();
  }

  function getBorderColor(index) {
    if (value[index]) return colors.amber;
    if (isFocused && index === value.length) return colors.text;
    return errorMessage ? colors.bad : colors.placeholder;
  }

  return (
    <Column gap={8}>
      <View>
        <Row aria-hidden gap={length > 4 ? 8 : 12}>
          {Array.from({ length }, (_, index) => (
            <View key={index} style={[styles.box, { borderColor: getBorderColor(index) }]}>
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          editable={!isDisabled}
          inputMode="numeric"
          caretHidden
          selectionColor={colors.transparent}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
      </View>
      <ErrorText message={errorMessage} announcement={errorAnnouncement} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.transparent,
  },
});
