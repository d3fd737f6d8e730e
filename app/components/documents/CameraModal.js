import { t } from '@flagfall/rules/i18n/translate.js';
import { useEffect } from 'react';
import { Modal } from 'react-native';
import { usePlatform } from '../../context/RuntimeContext.js';
import { useHasOffer } from '../../context/SessionContext.js';
import { DOCUMENT_TEXTS } from '../../format/documentTexts.js';
import { useModalDismissal } from '../../hooks/useModalDismissal.js';
import { usePermission } from '../../hooks/usePermission.js';
import { Button } from '../Button.js';
import { EmptyState } from '../EmptyState.js';
import { IconButton } from '../IconButton.js';
import { Row } from '../Layout.js';
import { Spinner } from '../QueryState.js';
import { Screen } from '../Screen.js';
import { TapShield } from '../TapShield.js';
import { Text } from '../Text.js';
import { Viewfinder } from './Viewfinder.js';

export function CameraModal({ type, isPreparing, onCapture, onChooseFile, onClose }) {
  const { links } = usePlatform();
  const { permission, requestPermission } = usePermission('camera');
  // A modal would cover the offer sheet.
  const hasOffer = useHasOffer();
  const modal = useModalDismissal(onChooseFile);
  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  const header = (
    <Row>
      <IconButton icon="close" label={t('documents.camera.close')} onPress={onClose} />
      <Text role="heading" variant="heading">
        {DOCUMENT_TEXTS[type].getName()}
      </Text>
    </Row>
  );
  return (
    <Modal
      visible={modal.isVisible && !hasOffer}
      aria-label={t('documents.camera.title')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={modal.onDismiss}
    >
      {permission === 'granted' ? (
        <Viewfinder type={type} header={header} isPreparing={isPreparing} onCapture={onCapture} />
      ) : (
        <Screen
          header={header}
          footer={<Button title={t('documents.camera.chooseFile')} onPress={modal.dismiss} />}
        >
          {permission === 'denied' ? (
            <EmptyState
              icon="camera-outline"
              title={t('documents.camera.denied.title')}
              message={t('documents.camera.denied.message')}
              actionTitle={t('documents.camera.denied.action')}
              onAction={links.openSettings}
            />
          ) : (
            <Spinner />
          )}
        </Screen>
      )}
      <TapShield />
    </Modal>
  );
}
