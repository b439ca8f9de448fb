export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  undo: 'Undo',
  retry: 'Retry',
  loading: 'Loading',
  search: 'Search',
  clearSearch: 'Clear search',
  openSettings: 'Open settings',
  writeFailed: 'Couldn’t save that change. Nothing was lost. Try again.',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  alternativeSeparator: ' or ',
  listSeparator: ', ',
};

export const calendar = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  today: 'Today',
  yesterday: 'Yesterday',
  clear: 'Clear date',
  foundOnReceipt: 'Found on the receipt',
};

export const failures = {
  unreadable: {
    title: 'Couldn’t open your receipts',
    message: 'Nothing has been deleted. Check that your phone has free storage, then try again.',
  },
  newerVersion: {
    title: 'Update Tillday to continue',
    message:
      'Your receipts were saved by a newer version of the app. They’re safe, and will open after you update.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved receipts are safe. Try again.',
  },
};
