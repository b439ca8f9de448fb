export const status = {
  open: 'Open',
  dueSoon: 'Due soon',
  lastDay: 'Last day',
  expired: 'Expired',
  unknown: 'Unknown',
  returned: 'Returned',
  kept: 'Kept',
};

export const deadline = {
  lastDay: 'Last day to return',
  lastDayFor: 'Last day to return {{items}}',
  lastDayWas: 'Last day to return was',
  lastDayOn: 'last day {{date}}',
  returnWindow: 'Return window',
  unknown: 'Deadline unknown',
  unlimited: 'No time limit',
  notReturnable: 'Not returnable',
  closesToday: 'Closes today',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  ringCaption_one: 'day left',
  ringCaption_other: 'days left',
  closedOn: 'Closed {{date}}',
  until: 'Until {{date}}',
  othersUntil: 'Other items until {{date}}',
  othersUnlimited: 'Other items have no time limit',
  moreItems: '{{name}} +{{otherCount}}',
  mostItems: 'Most items',
  missing: {
    policy: 'Add a deadline',
    purchaseDate: 'Add the purchase date',
    deliveryDate: 'Add the delivery date',
  },
  missingReason: {
    policy: 'Tillday has no verified policy for this store, and doesn’t guess.',
    purchaseDate: 'The return window counts from the day you bought it.',
    deliveryDate: 'The return window counts from the day it arrives.',
  },
};

export const printed = {
  applied: 'Using {{date}}, from the receipt',
  offered: 'The receipt says {{date}}',
  quote: '“{{quote}}”',
  apply: 'Use this date',
  usePolicy: 'Use the store’s policy',
  ignore: 'Don’t use this date',
};

export const receipt = {
  bought: 'Bought {{date}}',
  store: 'Store',
  purchaseDate: 'Purchase date',
  deliveryDate: 'Delivery date',
  total: 'Total',
  card: 'Card',
  items: 'Items',
  markReturned: 'Mark returned',
  markKept: 'Mark kept',
  reopen: 'Mark as open again',
  statusChanged: {
    returned: '{{name}} marked returned',
    kept: '{{name}} marked kept',
    open: '{{name}} is open again',
  },
  photo: 'Receipt photo {{number}} of {{total}}',
  photoMissing: 'This photo is no longer on your phone',
};
