import { t } from '@flagfall/rules/i18n/translate.js';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme.js';
import { usePlatform } from '../../context/RuntimeContext.js';
import { DOCUMENT_TEXTS } from '../../format/documentTexts.js';
import { Button } from '../Button.js';
import { ErrorText } from '../forms/ErrorText.js';
import { MutationButton } from '../forms/MutationButton.js';
import { Screen } from '../Screen.js';
import { Text } from '../Text.js';

/** The framed camera, then the photo with "Use photo" and "Retake". */
export function Viewfinder({ type, header, isPreparing, onCapture }) {
  const { CameraView } = usePlatform().camera;
  const cameraRef = useRef(null);
  const [cameraState, setCameraState] = useState('starting');
  const capture = useMutation({ mutationFn: () => cameraRef.current.takePictureAsync() });
  const photo = capture.data;
  const isPortrait = type === 'photo';

  const footer = photo ? (
    <>
      <Button
        title={t('documents.camera.usePhoto')}
        isLoading={isPreparing}
        onPress={() => onCapture(photo)}
      />
      <Button
        variant="outline"
        title={t('documents.camera.retake')}
        isDisabled={isPreparing}
        onPress={capture.reset}
      />
    </>
  ) : (
    <MutationButton
      mutation={capture}
      icon="camera"
      title={t('documents.camera.capture')}
      isDisabled={cameraState !== 'ready'}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <View style={styles.viewport}>
        <CameraView
          ref={cameraRef}
          facing={isPortrait ? 'front' : 'back'}
          onCameraReady={() => setCameraState('ready')}
          onMountError={() => setCameraState('failed')}
          style={StyleSheet.absoluteFill}
        />
        {photo ? (
          <Image
            alt={t('documents.camera.preview')}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={styles.preview}
          />
        ) : (
          <View style={[styles.frame, isPortrait && styles.portraitFrame]} />
        )}
      </View>
      {cameraState === 'failed' && <ErrorText message={t('documents.camera.failed')} />}
      <Text color="muted" align="center">
        {photo ? t('documents.camera.checkPhoto') : DOCUMENT_TEXTS[type].getCaptureHint()}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  preview: { position: 'absolute', inset: 0, backgroundColor: colors.card },
  frame: {
    width: '88%',
    aspectRatio: 1.5,
    borderWidth: 3,
    borderColor: colors.amber,
    // The spread dims everything outside the frame.
    boxShadow: `0 0 0 600px ${colors.shade}`,
    borderRadius: radii.card,
  },
  portraitFrame: { width: '72%', aspectRatio: 1, borderRadius: radii.pill },
});
