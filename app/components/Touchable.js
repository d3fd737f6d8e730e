import { Pressable, StyleSheet } from 'react-native';
import { claimTap } from './TapShield.js';

/** A button that dims while pressed. A double tap presses it once, unless it `isRepeatable`. */
export function Touchable({ role = 'button', isRepeatable, style, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => (isRepeatable || claimTap(event)) && onPress()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
