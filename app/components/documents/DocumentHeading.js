import { DOCUMENT_NAMES } from '@flagfall/rules/documents.js';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Layout.js';
import { Text } from '../Text.js';

const ICONS = {
  licence: 'card-outline',
  registration: 'document-text-outline',
  photo: 'person-outline',
};

export function DocumentHeading({ type, thumbnailUri, caption, children }) {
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
        <Text variant="strong">{DOCUMENT_NAMES[type]}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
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
