import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Column, Divider, Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function RowGroup({ children, ...props }) {
  return (
    <Card background="navy" border="amberMuted" gap={0} style={styles.group} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** A row of a RowGroup. With `onPress` it is a button, with a chevron unless `hasChevron` is false. */
export function GroupRow({
  icon,
  title,
  subtitle,
  accessory,
  color,
  onPress,
  hasChevron = true,
  ...props
}) {
  const content = (
    <Row style={styles.row}>
      {icon && <Icon name={icon} color={color} />}
      <Column isFlexible gap={2}>
        <Text color={color} style={styles.title}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {accessory}
      {onPress && hasChevron && <Icon name="chevron-forward" size={18} color={color} />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}

export function RadioRow({ isSelected, isDisabled, ...props }) {
  return (
    <GroupRow
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      color={isDisabled ? 'muted' : undefined}
      icon={isSelected ? 'radio-button-on' : 'radio-button-off'}
      hasChevron={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
  row: { minHeight: 53, paddingVertical: 9 },
  title: { fontSize: 17 },
});
