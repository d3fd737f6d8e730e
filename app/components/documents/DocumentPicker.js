import { DOCUMENT_TEXTS } from '../../format/documentTexts.js';
import { formatFileSize } from '../../format/units.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { Card } from '../Card.js';
import { ErrorText } from '../forms/ErrorText.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';
import { DocumentHeading } from './DocumentHeading.js';
import { DocumentSourceButtons } from './DocumentSourceButtons.js';

function ChosenFile({ type, file, isRefused, ...touchableProps }) {
  return (
    <Touchable aria-label={DOCUMENT_TEXTS[type].getReplaceLabel()} {...touchableProps}>
      <DocumentHeading
        type={type}
        thumbnailUri={file.mimeType === 'image/jpeg' ? file.uri : null}
        caption={`${file.name} · ${formatFileSize(file.sizeBytes)}`}
      >
        {!isRefused && <Icon name="checkmark-circle" size={26} color="good" />}
      </DocumentHeading>
    </Touchable>
  );
}

/** Chooses a local `file` that the parent uploads later. */
export function DocumentPicker({ type, file, errorMessage, isDisabled, onChange }) {
  const replacement = useDisclosure();
  const needsFile = !file || replacement.isOpen || Boolean(errorMessage);
  const neutralBorder = needsFile ? 'amberMuted' : 'card';

  function handleFile(newFile) {
    replacement.close();
    onChange(newFile);
  }

  return (
    <Card
      role="group"
      aria-label={DOCUMENT_TEXTS[type].getName()}
      border={errorMessage ? 'bad' : neutralBorder}
      isCompact
    >
      {file ? (
        <ChosenFile
          type={type}
          file={file}
          isRefused={Boolean(errorMessage)}
          disabled={isDisabled}
          onPress={replacement.isOpen ? replacement.close : replacement.open}
        />
      ) : (
        <DocumentHeading type={type} caption={DOCUMENT_TEXTS[type].getCaptureHint()} />
      )}
      <ErrorText message={errorMessage} />
      {needsFile && !isDisabled && <DocumentSourceButtons type={type} onFile={handleFile} />}
    </Card>
  );
}
