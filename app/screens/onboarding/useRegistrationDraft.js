import { useEffect, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext.js';
import { REGISTRATION_DRAFT_KEY } from '../../sync/runtime.js';

const EMPTY_DRAFT = {
  personal: { fullName: '', phone: '', email: '', city: '', password: '' },
  vehicle: { make: '', model: '', year: '', colour: '', plate: '', seats: '' },
  documents: {},
};

async function loadDraft(storage, files) {
  const draft = (await storage.readValue(REGISTRATION_DRAFT_KEY)) ?? EMPTY_DRAFT;
  // An iOS update moves the app's directory, which leaves the stored URIs without their files.
  const documents = {};
  for (const [type, file] of Object.entries(draft.documents)) {
    if ((await files.getFileSize(file.uri).catch(() => 0)) > 0) documents[type] = file;
  }
  return { ...draft, documents };
}

/** Returns [draft, updateSection]. The draft is null while it loads, and is stored without the password. */
export function useRegistrationDraft() {
  const { storage, platform } = useRuntime();
  const [draft, setDraft] = useState(null);

  useEffect(() => {
    loadDraft(storage, platform.files).then(setDraft, () => setDraft(EMPTY_DRAFT));
  }, [platform, storage]);

  useEffect(() => {
    if (!draft) return;
    storage.cacheValue(REGISTRATION_DRAFT_KEY, {
      ...draft,
      personal: { ...draft.personal, password: '' },
    });
  }, [draft, storage]);

  function updateSection(section, values) {
    setDraft((current) => ({ ...current, [section]: { ...current[section], ...values } }));
  }

  return [draft, updateSection];
}
