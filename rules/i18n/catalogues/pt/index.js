import { ptBR } from 'date-fns/locale/pt-BR';
import alerts from './alerts.js';
import auth from './auth.js';
import bill from './bill.js';
import chat from './chat.js';
import common from './common.js';
import components from './components.js';
import documents from './documents.js';
import earnings from './earnings.js';
import forms from './forms.js';
import guidance from './guidance.js';
import history from './history.js';
import home from './home.js';
import inbox from './inbox.js';
import menu from './menu.js';
import native from './native.js';
import offer from './offer.js';
import onboarding from './onboarding.js';
import payouts from './payouts.js';
import performance from './performance.js';
import profile from './profile.js';
import readiness from './readiness.js';
import receipt from './receipt.js';
import refusals from './refusals.js';
import ride from './ride.js';
import safety from './safety.js';
import speech from './speech.js';
import statement from './statement.js';
import validation from './validation.js';

export default {
  name: 'Português',
  locale: 'pt-BR',
  hasSpaceAfterCurrency: true,
  dateLocale: ptBR,
  datePatterns: {
    // In this locale EEE gives "segunda", and EEEEEE gives "seg".
    EEE: 'EEEEEE',
    'EEE d': 'EEEEEE d',
    'MMMM yyyy': "MMMM 'de' yyyy",
    'd MMMM yyyy': "d 'de' MMMM 'de' yyyy",
    'EEEE d MMMM': "EEEE, d 'de' MMMM",
  },
  texts: {
    alerts,
    auth,
    bill,
    chat,
    common,
    components,
    documents,
    earnings,
    forms,
    guidance,
    history,
    home,
    inbox,
    menu,
    native,
    offer,
    onboarding,
    payouts,
    performance,
    profile,
    readiness,
    receipt,
    refusals,
    ride,
    safety,
    speech,
    statement,
    validation,
  },
};
