import account from './account.json';
import applications from './applications.json';
import catalogue from './catalogue.json';
import common from './common.json';
import content from './content.json';
import errors from './errors.json';
import form from './form.json';
import home from './home.json';
import licences from './licences.json';
import notifications from './notifications.json';
import payments from './payments.json';
import review from './review.json';
import settings from './settings.json';

export const ar = {
  account,
  applications,
  catalogue,
  common,
  content,
  errors,
  form,
  home,
  licences,
  notifications,
  payments,
  review,
  settings,
};
