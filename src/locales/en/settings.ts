export const policies = {
  title: 'Store policies',
  search: 'Search stores',
  noResultsTitle: 'No verified policy',
  noResultsMessage:
    'No store matches “{{query}}”. You can still scan its receipt and set the deadline yourself.',
  method:
    'Each policy was read by an AI model from a dated copy of the store’s own page. “Verified on” is the date of that copy. The live page may differ.',
  from: {
    purchase: 'From purchase',
    delivery: 'From delivery',
  },
  exceptionCount_one: '{{count}}\u00A0exception',
  exceptionCount_other: '{{count}}\u00A0exceptions',
  startIsDayOne: 'That day counts as day 1',
  exceptions: 'Exceptions',
  memberships: 'Memberships',
  holidayRules: 'Holiday rules',
  conditions: 'Conditions',
  notReturnable: 'Not returnable',
  purchasedBetween: 'Bought {{from}} to {{to}}',
  seasonal: {
    extend: 'Until at least {{date}}',
    replace: 'Until {{date}}',
  },
  onlyFor: 'Only: {{names}}',
  except: 'Except: {{names}}',
  unverifiedSeasonalRule: 'This store may allow longer for holiday purchases. Those terms weren’t verified.',
  verifiedOn: 'Verified on {{date}}',
  storePage: 'The store’s own policy page',
  openSource: 'Open the policy page',
  offline: 'You’re offline; source opens when connected',
  browserFailed: 'Couldn’t open a browser on this phone',
};

export const settings = {
  title: 'Settings',
  reminders: 'Reminders',
  remindersHint: '7, 3 and 1 day before, and last day',
  reminderTime: 'Time of day',
  notifications: 'Notifications',
  permission: {
    granted: 'Allowed',
    denied: 'Blocked',
    undetermined: 'Not asked yet',
  },
  general: 'General',
  language: 'Language',
  appearance: 'Appearance',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  stores: 'Stores',
  dataVersion: 'Data version {{version}} · {{date}}',
  yourData: 'Your data',
  deleteAll: 'Delete all data',
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage:
    'Every receipt, photo, reminder and setting on this phone will be deleted. This can’t be undone.',
  deleteAllWord: 'DELETE',
  deleteAllPrompt: 'Type {{word}} to confirm',
  deleteAllConfirm: 'Delete everything',
  deletedAll: 'All data deleted',
};

export const myStores = {
  title: 'My stores',
  hint: 'Memberships and your own windows',
  emptyTitle: 'Nothing remembered yet',
  emptyMessage:
    'When you tick a membership or set your own return window on a receipt, it’s remembered here.',
  note: 'These apply to new receipts. Removing one doesn’t change receipts you already saved.',
  ownWindow: '{{window}} from purchase · Set by you',
  remove: 'Remove {{storeName}}',
  removed: '{{storeName}} removed',
};

export const transfer = {
  title: 'Export and import',
  hint: 'Move your receipts to a new phone',
  exportTitle: 'On your old phone',
  exportMessage:
    'Export one file with your receipts, items, deadlines and stores. It has no photos, scanned text or card digits. You choose where it goes.',
  export: 'Export',
  exportFailed: 'Couldn’t create the file. Check your phone’s storage and try again.',
  importTitle: 'On your new phone',
  importMessage:
    'Import that file. Receipts you already have are kept, and importing twice makes no duplicates.',
  import: 'Import',
  importFailed: 'Couldn’t import the file. Nothing was changed.',
  importedTitle: 'Import finished',
  importedMessage: 'Added: {{addedCount}} · Updated: {{updatedCount}} · Already here: {{unchangedCount}}',
  refusedTitle: 'Nothing was imported',
  refused: {
    tooLarge: 'The file is over 20 MB, which is more than Tillday can import.',
    foreign: 'This isn’t a Tillday export. Choose the file that Export created.',
    damaged: 'The file is damaged. Export it again from your old phone.',
    newerVersion: 'The file is from a newer version of Tillday. Update the app, then try again.',
  },
};

export const privacy = {
  title: 'Privacy',
  hint: 'Nothing is uploaded or collected',
  device: {
    title: 'Everything stays on this phone',
    message:
      'Tillday has no account, server, ads or analytics. Your receipts are read and stored on this phone.',
  },
  cards: {
    title: 'Card numbers',
    message:
      'Only a card’s last four digits are kept. When the scan finds a full card number, it’s masked in the text and covered in the saved photo. An original in your photo library isn’t changed.',
  },
  recognition: {
    title: 'Text recognition',
    message:
      'iPhones use Apple’s on-device recognition. Android phones use Google’s ML Kit, which normally sends Google usage statistics, never images or text. Tillday has no internet permission on Android, so the app can’t send them, though Google Play services may keep its own logs.',
  },
  links: {
    title: 'Policy links',
    message: 'Opening a policy link loads the store’s website in your browser. No receipt data goes with it.',
  },
  backups: {
    title: 'Backups',
    message:
      'Receipts and photos are marked to stay out of iCloud and Android backups, so they won’t move to a new phone by themselves. Use Export and import.',
  },
  errors: {
    title: 'Error log',
    message: 'Errors are noted on this phone, without receipt text, and never sent anywhere.',
  },
};
