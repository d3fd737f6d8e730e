import { useDriver } from '../context/SessionContext.js';
import { Banner } from './Banner.js';

/** Keeps the reason in sight on the form where a rejected applicant corrects it. */
export function RejectionReason() {
  const { status, statusReason } = useDriver();
  if (status !== 'rejected' || !statusReason) return null;
  return <Banner tone="bad" message={statusReason} />;
}
