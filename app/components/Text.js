import { Text as NativeText } from 'react-native';
import { colors, typography } from '../constants/theme.js';

// Display sizes are legible already, and would leave no room for the controls at full scale.
const MAX_DISPLAY_FONT_SCALE = 1.3;
const MAX_FONT_SCALE = 2;

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const { lineHeight, ...fontStyle } = typography[variant];
  // iOS does not scale a line height, so a rounding error in it shrinks fitted text to 4 pt.
  const variantStyle = props.adjustsFontSizeToFit ? fontStyle : { ...fontStyle, lineHeight };
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize > 20 ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      style={[variantStyle, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
