export const notifications = {
  closesInDays_one: 'Return window for {{merchant}} closes in {{count}} day',
  closesInDays_other: 'Return window for {{merchant}} closes in {{count}} days',
  closesToday: 'Return window for {{merchant}} closes today',
  forItem: '{{text}}: {{itemName}}',
  forItems: '{{text}}: {{itemName}} and {{otherCount}} more',
  openApp: 'Open Tillday to keep your return reminders coming',
  channelName: 'Return reminders',
};
