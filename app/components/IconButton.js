import { t } from '@flagfall/rules/i18n/translate.js';
import { IconCircle } from './IconCircle.js';
import { Touchable } from './Touchable.js';

export function describeUnread(label, count) {
  return count > 0 ? t('components.unreadLabel', { label, count }) : label;
}

export function IconButton({
  label,
  onPress,
  isDisabled,
  isRepeatable,
  color = 'text',
  style,
  ...circleProps
}) {
  return (
    <Touchable
      aria-label={describeUnread(label, circleProps.count)}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={style}
    >
      <IconCircle color={isDisabled ? 'divider' : color} {...circleProps} />
    </Touchable>
  );
}
