import { parseInput } from '@flagfall/rules/refusals.js';
import { passwordSignInSchema } from '@flagfall/rules/schemas/accounts.js';
import express from 'express';
import { authenticateCredentials } from '../../features/accounts/signIn.js';
import { listCities } from '../../features/cities/queries.js';
import { requestDeletion } from '../../features/privacy/deletion.js';
import { getAddressLimitKey } from '../../infrastructure/ipAddresses.js';
import { renderDeletionForm, renderDeletionReceipt } from './deletionPageHtml.js';
import { toRefusal } from './errors.js';

/** Returns the router of the web page for deletion requests, which Google Play requires. */
export function createDeletionPage(context) {
  async function showForm(request, response) {
    response.send(renderDeletionForm({ cities: await listCities(context.db) }));
  }

  async function submitForm({ body = {}, ip }, response) {
    const cities = await listCities(context.db);
    response.setHeader('Cache-Control', 'no-store');
    try {
      await context.attemptLimits.consume('addressSignIn', getAddressLimitKey(ip));
      const driver = await authenticateCredentials(context, parseInput(passwordSignInSchema, body));
      await requestDeletion(context, driver.id);
      response.send(renderDeletionReceipt());
    } catch (error) {
      const { status, message, details } = toRefusal(error, context.logger);
      const [errorMessage = message] = Object.values(details.fields ?? {});
      const { identifier } = body;
      response.status(status).send(renderDeletionForm({ cities, identifier, errorMessage }));
    }
  }

  return express
    .Router()
    .get('/', showForm)
    .post('/', express.urlencoded({ limit: '8kb' }), submitForm);
}
