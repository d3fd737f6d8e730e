import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { typography } from '../../constants/theme.js';

// The average width of a character of an amount in Barlow Bold, as a share of the font size.
const CHARACTER_WIDTH_EM = 0.56;

/** A centred line that shrinks to its parent's width, because an amount must not wrap or be cut. */
export function FittedAmount({ variant, text }) {
  const [width, setWidth] = useState(Infinity);
  const fittingSize = width / (text.length * CHARACTER_WIDTH_EM);
  const fontSize = Math.min(typography[variant].fontSize, fittingSize);
  return (
    <View
      // A hidden screen is laid out with no width.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={styles.line}
    >
      <Text
        variant={variant}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch' },
});
