import { isDocumentTypeValid } from '@flagfall/rules/documents.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { useState } from 'react';
import { useCity, useSessionState } from '../../context/SessionContext.js';
import {
  describeDocument,
  describeDocumentDates,
  getLatestDocuments,
} from '../../format/documents.js';
import { DOCUMENT_TEXTS } from '../../format/documentTexts.js';
import { getErrorMessage } from '../../format/errors.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useToday } from '../../hooks/useToday.js';
import { useDocumentThumbnail, useDocumentUpload } from '../../services/documents.service.js';
import { Badge } from '../Badge.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { DocumentHeading } from './DocumentHeading.js';
import { DocumentSourceButtons } from './DocumentSourceButtons.js';
import { UploadProgress } from './UploadProgress.js';

function DocumentUploader({ type }) {
  const upload = useDocumentUpload(type);
  const [progress, setProgress] = useState(0);
  if (upload.isPending) return <UploadProgress ratio={progress} />;
  return (
    <>
      {upload.error && (
        <Banner
          tone="bad"
          message={getErrorMessage(upload.error)}
          actionTitle={upload.error.isTransient ? t('common.retry') : null}
          onAction={() => upload.mutate(upload.variables)}
        />
      )}
      <DocumentSourceButtons
        type={type}
        onFile={(file) => upload.mutate({ file, onProgress: setProgress })}
      />
    </>
  );
}

function StoredDocument({ document, hasValidPredecessor }) {
  const city = useCity();
  const today = useToday();
  const thumbnailUri = useDocumentThumbnail(document);
  const uploader = useDisclosure();
  const { type, rejectReason } = document;
  const { label, tone, message } = describeDocument(document);
  return (
    <Card
      role="group"
      aria-label={DOCUMENT_TEXTS[type].getName()}
      border={tone === 'bad' ? 'bad' : 'card'}
      isCompact
    >
      <Touchable
        aria-expanded={uploader.isOpen}
        onPress={uploader.isOpen ? uploader.close : uploader.open}
      >
        <DocumentHeading
          type={type}
          thumbnailUri={thumbnailUri}
          caption={describeDocumentDates(document, city, today)}
          badge={<Badge label={label} tone={tone} />}
        />
      </Touchable>
      {rejectReason && <Text>{rejectReason}</Text>}
      {hasValidPredecessor && (
        <Text variant="caption" color="muted">
          {t('documents.predecessorValid')}
        </Text>
      )}
      {uploader.isOpen && <DocumentUploader type={type} />}
      {!uploader.isOpen && message && (
        <Button
          title={rejectReason ? t('documents.upload.again') : t('documents.upload.renewal')}
          onPress={uploader.open}
        />
      )}
    </Card>
  );
}

/** The driver's newest document of each type. Tapping one offers to replace it. */
export function StoredDocuments() {
  const documents = useSessionState((state) => state.documents);
  return getLatestDocuments(documents).map((document) => (
    <StoredDocument
      key={document.id}
      document={document}
      hasValidPredecessor={
        document.state !== 'approved' && isDocumentTypeValid(documents, document.type)
      }
    />
  ));
}
