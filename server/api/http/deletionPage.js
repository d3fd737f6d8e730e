import { renderInLanguage } from '@flagfall/rules/i18n/translate.js';
import { parseInput } from '@flagfall/rules/refusals.js';
import { passwordSignInSchema } from '@flagfall/rules/schemas/accounts.js';
import express from 'express';
import { authenticateCredentials } from '../../features/accounts/signIn.js';
import { listCities } from '../../features/cities/queries.js';
import { requestDeletion } from '../../features/privacy/deletion.js';
import { getAddressLimitKey } from '../../infrastructure/ipAddresses.js';
import { renderDeletionForm, renderDeletionReceipt } from './deletionPageHtml.js';
import { toRefusal } from './errors.js';
import { getRequestLanguage } from './requestLanguage.js';

function sendPage(request, response, renderPage) {
  response.vary('Accept-Language').send(renderInLanguage(getRequestLanguage(request), renderPage));
}

/** Returns the router of the web page for deletion requests, which Google Play requires. */
export function createDeletionPage(context) {
  async function showForm(request, response) {
    const cities = await listCities(context.db);
    sendPage(request, response, () => renderDeletionForm({ cities }));
  }

  async function submitForm(request, response) {
    const { body = {}, ip } = request;
    const cities = await listCities(context.db);
    response.setHeader('Cache-Control', 'no-store');
    try {
      await context.attemptLimits.consume('addressSignIn', getAddressLimitKey(ip));
      const driver = await authenticateCredentials(context, parseInput(passwordSignInSchema, body));
      await requestDeletion(context, driver.id);
      sendPage(request, response, renderDeletionReceipt);
    } catch (error) {
      const refusal = toRefusal(error, context.logger);
      const { identifier } = body;
      response.status(refusal.status);
      sendPage(request, response, () => renderDeletionForm({ cities, identifier, refusal }));
    }
  }

  return express
    .Router()
    .get('/', showForm)
    .post('/', express.urlencoded({ limit: '8kb' }), submitForm);
}
