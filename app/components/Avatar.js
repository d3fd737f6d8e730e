import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../constants/theme.js';
import { useDriver, useSessionState } from '../context/SessionContext.js';
import { useDocumentThumbnail } from '../services/documents.service.js';
import { Text } from './Text.js';

function getInitials(name) {
  const words = name.split(' ').slice(0, 2);
  return words.map((word) => Array.from(word)[0].toUpperCase()).join('');
}

export function Avatar({ name, photoUri, size = sizes.touchTarget }) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {photoUri ? (
        <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          variant="heading"
          color="amber"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

export function DriverAvatar({ size }) {
  const photo = useSessionState((state) => state.documents.find(({ type }) => type === 'photo'));
  return <Avatar name={useDriver().fullName} photoUri={useDocumentThumbnail(photo)} size={size} />;
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.amber,
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
});
