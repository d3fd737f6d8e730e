import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { colors, fonts } from '../../constants/theme.js';

export function TextInput({ style, ...props }) {
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.placeholder}
      selectionColor={colors.amber}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 17,
  },
});
