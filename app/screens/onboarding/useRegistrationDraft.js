import { useEffect, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext.js';
import { REGISTRATION_DRAFT_KEY } from '../../sync/runtime.js';

const EMPTY_DRAFT = {
  personal: { fullName: '', phone: '', email: '', city: '', password: '' },
  vehicle: { make: '', model: '', year: '', colour: '', plate: '', seats: '' },
  documents: {},
};

/** Returns [draft, updateSection]. The draft is null while it loads, and is stored without the password. */
export function useRegistrationDraft() {
  const { storage } = useRuntime();
  const [draft, setDraft] = useState(null);

  useEffect(() => {
    storage
      .readValue(REGISTRATION_DRAFT_KEY)
      .then((storedDraft) => setDraft(storedDraft ?? EMPTY_DRAFT));
  }, [storage]);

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
