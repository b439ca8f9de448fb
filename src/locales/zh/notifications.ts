import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  closesInDays_one: '{{merchant}} 的退货期将在 {{count}} 天后截止',
  closesInDays_other: '{{merchant}} 的退货期将在 {{count}} 天后截止',
  closesToday: '{{merchant}} 的退货期今天截止',
  forItem: '{{text}}：{{itemName}}',
  forItems: '{{text}}：{{itemName}} 及另外 {{otherCount}} 件',
  openApp: '请打开 Tillday，以便继续接收退货提醒',
  channelName: '退货提醒',
};
