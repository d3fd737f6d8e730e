import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import { createFieldRefusal, parseInput } from '@flagfall/rules/refusals.js';
import {
  createDetailsUpdateSchema,
  createRegistrationSchema,
  createVehicleSchema,
} from '@flagfall/rules/schemas/accounts.js';
import { isTripActive, needsCashConfirmation } from '@flagfall/rules/stages.js';
import { prepareDocumentFile } from '@flagfall/server/features/documents/files.js';
import {
  addDocument,
  createDriver,
  FAKE_CITY,
  findPendingOffer,
  requireRecord,
} from '../drivers.js';
import { endShift } from '../trips.js';
import { getPage } from './pagination.js';
import { openSession, requirePassword, signOut } from './signInHandlers.js';

const VALIDATION_OPTIONS = {
  country: FAKE_CITY.country,
  currentYear: new Date().getFullYear(),
  isSmsEnabled: true,
};

function isCurrentTrip(trip) {
  return isTripActive(trip) || needsCashConfirmation(trip);
}

function requireUnusedContacts(otherDrivers, profile) {
  for (const field of ['phone', 'email']) {
    if (profile[field] && otherDrivers.some((driver) => driver[field] === profile[field])) {
      throw createFieldRefusal('contact_taken', field);
    }
  }
}

export const PROFILE_HANDLERS = {
  'GET /health': () => ({ status: 'ok' }),

  'GET /cities': () => ({ cities: [FAKE_CITY], isSmsEnabled: true }),

  async 'POST /drivers'(context, { body, files, now }) {
    const profile = parseInput(createRegistrationSchema(VALIDATION_OPTIONS), body);
    const documentFiles = await Promise.all(
      DOCUMENT_TYPES.map((type) => prepareDocumentFile(type, files[type])),
    );
    requireUnusedContacts(context.drivers, profile);
    const driver = createDriver(profile, documentFiles, now);
    context.drivers.push(driver);
    return openSession(context, driver);
  },

  'GET /me': (context, { driver, now }) => ({
    driver,
    vehicle: driver.vehicle,
    documents: driver.documents,
    city: FAKE_CITY,
    shift: driver.shift,
    offer: findPendingOffer(driver),
    trip: driver.trips.find(isCurrentTrip) ?? null,
    unreadNotificationCount: driver.notifications.filter(({ read }) => !read).length,
    isSmsEnabled: true,
    serverTime: now,
  }),

  'PATCH /me'(context, { driver, body }) {
    const alertSettings = { ...driver.alertSettings, ...body.alertSettings };
    return { driver: Object.assign(driver, body, { alertSettings }) };
  },

  'DELETE /me'(context, { driver }) {
    signOut(context, driver);
    return { driver: Object.assign(driver, { status: 'deletion_requested' }) };
  },

  'PUT /me/details'({ drivers }, { driver, body }) {
    const { password, ...details } = parseInput(
      createDetailsUpdateSchema(VALIDATION_OPTIONS),
      body,
    );
    const isSamePhone = details.phone === driver.phone;
    const isSameEmail = details.email === driver.email;
    if (!isSamePhone || !isSameEmail) requirePassword(driver, password);
    requireUnusedContacts(
      drivers.filter((other) => other !== driver),
      details,
    );
    driver.isPhoneConfirmed &&= isSamePhone;
    driver.isEmailConfirmed &&= isSameEmail;
    return { driver: Object.assign(driver, details) };
  },

  async 'PUT /me/vehicle'(context, { driver, body, files, now }) {
    const vehicle = parseInput(createVehicleSchema(VALIDATION_OPTIONS.currentYear), body);
    const file = await prepareDocumentFile('registration', files.registration);
    endShift(context, driver);
    Object.assign(driver.vehicle, vehicle);
    driver.documents = driver.documents.filter(({ type }) => type !== file.type);
    addDocument(driver, file, now);
    return { driver: Object.assign(driver, { status: 'pending_review' }) };
  },

  async 'PUT /me/documents/:type'(context, { driver, params, files, now }) {
    const document = addDocument(driver, await prepareDocumentFile(params.type, files.file), now);
    if (driver.status === 'rejected') {
      Object.assign(driver, { status: 'pending_review', statusReason: null });
    }
    return { document };
  },

  'GET /documents/:id/file'(context, { driver, params, query }) {
    const { type, contentType, content, thumbnail } = requireRecord(driver.documents, params.id);
    return query.size === 'thumbnail' && thumbnail
      ? { fileName: type, contentType: 'image/jpeg', content: thumbnail }
      : { fileName: type, contentType, content };
  },

  'GET /notifications': (context, { driver, query }) =>
    getPage('notifications', driver.notifications, query, ({ createdAt, id }) => [createdAt, id]),

  'POST /notifications/read'(context, { driver, body: { ids } }) {
    for (const notification of driver.notifications) {
      if (!ids || ids.includes(notification.id)) notification.read = true;
    }
  },
};
