import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii } from '../../constants/theme.js';
import { DOCUMENT_TEXTS } from '../../format/documentTexts.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Layout.js';
import { Text } from '../Text.js';

const ICONS = {
  licence: 'card-outline',
  registration: 'document-text-outline',
  photo: 'person-outline',
};

// Below this window width, at the normal text size, a badge leaves no room for the name beside it.
const MIN_SINGLE_ROW_WIDTH = 375;

export function DocumentHeading({ type, thumbnailUri, caption, badge, children }) {
  const { width, fontScale } = useWindowDimensions();
  const isBadgeBelow = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  return (
    <Row>
      <View aria-hidden style={styles.thumbnail}>
        {thumbnailUri ? (
          <Image source={{ uri: thumbnailUri }} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name={ICONS[type]} size={24} />
        )}
      </View>
      <Column isFlexible>
        <Text variant="strong">{DOCUMENT_TEXTS[type].getName()}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
        {badge && isBadgeBelow && <Row style={styles.badgeRow}>{badge}</Row>}
      </Column>
      {!isBadgeBelow && badge}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  badgeRow: { marginTop: 6 },
  thumbnail: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.navy,
  },
});
