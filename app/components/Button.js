import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../constants/theme.js';
import { useTapGuard } from '../hooks/useTapGuard.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { box: 'filled', color: 'onAmber', text: 'subheading' },
  outline: { box: 'outlined', color: 'text', text: 'strong' },
  danger: { box: 'danger', color: 'onAmber', text: 'subheading' },
  link: { box: 'bare', color: 'amber', text: 'label' },
  quiet: { box: 'bare', color: 'muted', text: 'label' },
};

export function Button({
  title,
  variant = 'primary',
  textVariant,
  icon,
  isDisabled,
  isLoading,
  isTapGuarded = variant === 'danger',
  style,
  ...props
}) {
  const { box, text, color: enabledColor } = VARIANTS[variant];
  const color = isDisabled ? 'muted' : enabledColor;
  const isGuarding = useTapGuard(isTapGuarded ? title : null);
  return (
    <Touchable
      disabled={isDisabled || isLoading || isGuarding}
      // Without a label, Android names the button "busy", also after it has loaded.
      aria-label={title}
      aria-busy={isLoading}
      style={[styles.button, styles[box], isDisabled && box !== 'bare' && styles.disabled, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant={textVariant ?? text} color={color} align="center">
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  filled: { backgroundColor: colors.amber },
  danger: { backgroundColor: colors.bad },
  outlined: { borderWidth: 1, borderColor: colors.amber },
  bare: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  disabled: { backgroundColor: colors.raised, borderColor: colors.raised },
});
