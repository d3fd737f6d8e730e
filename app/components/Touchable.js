import { Pressable, StyleSheet } from 'react-native';

/** A button that dims while pressed. */
export function Touchable({ role = 'button', style, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={() => onPress()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
