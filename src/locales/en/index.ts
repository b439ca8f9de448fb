import { calendar, common, failures } from './common';
import { detail, reasoning } from './detail';
import { home } from './home';
import { notifications } from './notifications';
import { policyTerms } from './policyTerms';
import { deadline, printed, receipt, status } from './receipts';
import { currencies, review } from './review';
import { scan } from './scan';
import { myStores, policies, privacy, settings, transfer } from './settings';

export const en = {
  calendar,
  common,
  currencies,
  deadline,
  detail,
  failures,
  home,
  myStores,
  notifications,
  policies,
  policyTerms,
  printed,
  privacy,
  reasoning,
  receipt,
  review,
  scan,
  settings,
  status,
  transfer,
};
