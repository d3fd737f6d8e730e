import { ActionButton, Choice, html, Section, sendRequest, usePolled, useState } from './shared.js';

const STATUS_OPTIONS = Object.entries({
  pending_review: 'In review',
  approved: 'Approved',
  rejected: 'Rejected',
  suspended: 'Suspended',
});

function DocumentRow({ document, reason }) {
  const review = (body) => sendRequest('PATCH', `/dispatch/documents/${document.id}`, body);
  const fileUrl = `/dev${document.fileUrl}`;
  const isImage = document.contentType.startsWith('image/');
  return html`
    <div class="row" role="group" aria-label=${document.type}>
      <a href=${fileUrl} target="_blank"
        >${isImage ? html`<img alt="Open the file" src="${fileUrl}?size=thumbnail" />` : 'PDF'}</a
      >
      <p class="grow">${document.type} <span class="muted">· ${document.state}</span></p>
      ${
        document.state === 'approved' &&
        html`<input
          type="date"
          aria-label="Expires on"
          title="Expires on"
          defaultValue=${document.expiresOn}
          onBlur=${({ target }) => review({ state: 'approved', expiresOn: target.value || null })}
        />`
      }
      <${ActionButton}
        disabled=${document.state === 'approved'}
        action=${() => review({ state: 'approved' })}
        >Approve<//
      >
      <${ActionButton} action=${() => review({ state: 'rejected', rejectReason: reason })}
        >Reject<//
      >
    </div>
  `;
}

function ContactRow({ driver, channel, isConfirmed }) {
  if (!driver[channel]) return null;
  const confirm = () =>
    sendRequest('POST', `/dispatch/drivers/${driver.id}/contacts/${channel}/confirmation`, {});
  return html`
    <div class="row" role="group" aria-label=${channel}>
      <p class="grow">${driver[channel]}</p>
      <${ActionButton} disabled=${isConfirmed} action=${confirm}>
        ${isConfirmed ? 'Confirmed' : 'Confirm'}
      <//>
    </div>
  `;
}

function DriverReview({ driverId, reason }) {
  const path = `/dispatch/drivers/${driverId}`;
  const profile = usePolled(path);
  if (!profile?.vehicle) return null;
  const { driver, vehicle, documents } = profile;
  const setStatus = (status) =>
    sendRequest('PATCH', path, {
      status,
      reason: ['rejected', 'suspended'].includes(status) ? reason : null,
    });
  return html`
    <${Section} title=${driver.fullName}>
      <p class="muted">${vehicle.make} ${vehicle.model} · ${vehicle.year} · ${vehicle.plate}</p>
      <${ContactRow} driver=${driver} channel="phone" isConfirmed=${driver.isPhoneConfirmed} />
      <${ContactRow} driver=${driver} channel="email" isConfirmed=${driver.isEmailConfirmed} />
      ${documents.map((document) => html`<${DocumentRow} key=${document.id} document=${document} reason=${reason} />`)}
      <${Choice}
        label="Status"
        options=${STATUS_OPTIONS}
        value=${driver.status}
        onChange=${setStatus}
      />
    <//>
  `;
}

export function ReviewTab() {
  const [reason, setReason] = useState('The photo is blurred. Take it again in good light.');
  const drivers = usePolled('/dispatch/drivers?limit=30')?.drivers ?? [];
  const isApplicant = ({ status }) => status === 'pending_review';
  const queue = drivers
    .filter(({ status }) => status !== 'deletion_requested')
    .sort((first, second) => isApplicant(second) - isApplicant(first));
  return html`
    <${Section} title="Reason for a rejection or suspension">
      <input
        aria-label="Reason"
        value=${reason}
        onInput=${({ target }) => setReason(target.value)}
      />
    <//>
    ${queue.map(({ id }) => html`<${DriverReview} key=${id} driverId=${id} reason=${reason} />`)}
  `;
}
