import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import auth from './en/auth.json';
import booking from './en/booking.json';
import client from './en/client.json';
import common from './en/common.json';
import confirm from './en/confirm.json';
import errors from './en/errors.json';
import feedback from './en/feedback.json';
import inbox from './en/inbox.json';
import listing from './en/listing.json';
import manage from './en/manage.json';
import operator from './en/operator.json';
import portal from './en/portal.json';
import profile from './en/profile.json';
import showing from './en/showing.json';
import tour from './en/tour.json';

const ENGLISH = {
  auth,
  booking,
  client,
  common,
  confirm,
  errors,
  feedback,
  inbox,
  listing,
  manage,
  operator,
  portal,
  profile,
  showing,
  tour,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH;
  }
}

/** For code outside components, which use `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: ENGLISH },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
