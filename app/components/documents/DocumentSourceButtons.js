import { t } from '@flagfall/rules/i18n/translate.js';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../context/RuntimeContext.js';
import { getErrorMessage } from '../../format/errors.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { Button } from '../Button.js';
import { ErrorText } from '../forms/ErrorText.js';
import { Row } from '../Layout.js';
import { CameraModal } from './CameraModal.js';
import { getAcceptedMimeTypes, prepareDocument } from './prepareDocument.js';

/** "Take photo" and "Choose file". `onFile` receives the prepared document. */
export function DocumentSourceButtons({ type, onFile }) {
  const { files } = usePlatform();
  const camera = useDisclosure();
  const preparation = useMutation({
    mutationFn: (source) => prepareDocument(files, type, source),
    onSuccess: (file) => onFile(file),
    // `onFile` changes the layout, so closing earlier would let controls move during a press.
    onSettled: camera.close,
  });
  const picking = useMutation({
    onMutate: camera.close,
    mutationFn: () => files.pickFile(getAcceptedMimeTypes(type)),
    onSuccess: (source) => source && preparation.mutate(source),
  });
  const { error } = picking.submittedAt > preparation.submittedAt ? picking : preparation;
  const buttonProps = {
    variant: 'outline',
    textVariant: 'label',
    isLoading: preparation.isPending,
    style: styles.button,
  };
  return (
    <>
      <ErrorText message={error && getErrorMessage(error)} />
      <Row gap={10}>
        <Button
          icon="camera-outline"
          title={t('documents.takePhoto')}
          onPress={camera.open}
          {...buttonProps}
        />
        <Button
          icon="folder-open-outline"
          title={t('documents.chooseFile')}
          onPress={picking.mutate}
          {...buttonProps}
        />
      </Row>
      {camera.isOpen && (
        <CameraModal
          type={type}
          isPreparing={preparation.isPending}
          onCapture={preparation.mutate}
          onChooseFile={picking.mutate}
          onClose={camera.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 48, paddingHorizontal: 4 },
});
