import { StyleSheet } from 'react-native';
import { IconCircle } from './IconCircle.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A row of a feed: an icon, a title with `titleAccessory`, a subtitle, and `children` at the end. */
export function ListRow({
  icon,
  iconColor,
  iconBackground,
  title,
  titleVariant = 'strong',
  titleLineCount,
  titleAccessory,
  subtitle,
  onPress,
  children,
}) {
  const content = (
    <Row style={styles.row}>
      <IconCircle icon={icon} color={iconColor} background={iconBackground} />
      <Column isFlexible gap={2}>
        <Row isSpread gap={4} style={styles.titleLine}>
          <Text variant={titleVariant} numberOfLines={titleLineCount}>
            {title}
          </Text>
          {titleAccessory}
        </Row>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </Column>
      {children}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
  titleLine: { flexWrap: 'wrap' },
});
