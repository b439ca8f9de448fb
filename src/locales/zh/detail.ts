import type * as english from '../en/detail';

export const detail: typeof english.detail = {
  title: '小票详情',
  edit: '编辑',
  disclaimer: '日期仅供参考，请向商家确认。',
  nextReminder: {
    today: '下次提醒：今天 {{time}}',
    tomorrow: '下次提醒：明天 {{time}}',
    later: '下次提醒：{{date}} {{time}}',
  },
  returnedOn: '{{date}}已退货',
  keptOn: '{{date}}已留用',
  itemReturned: '已退货：{{name}}',
  details: '详细信息',
  storeConditions: '退货条件与例外',
  storeConditionsHint: '{{storeName}} 哪些能退、怎么退',
  returnsDesk: '在退货柜台出示',
  noPhoto: '这张小票没有照片',
  delete: '删除小票',
  deleteTitle: '要删除这张小票吗？',
  deleteMessage: '照片和提醒也会一并删除，且无法恢复。',
  deleteConfirm: '删除',
  deleted: '小票已删除',
  shorterWindows: '这家商店期限更短的品类',
  shorterWindowsNote: '部分商品的期限更短，详见下方。',
  shorterWindowsHint: '买的商品属于以下品类？点一下即可调整截止日期。',
  whichItem: '适用于哪件商品？',
  wholeReceipt: '整张小票',
  deadlineUpdated: '截止日期已更新',
  cautions: {
    unverifiedSeasonalRule: {
      title: '期限可能更长',
      message: '{{storeName}} 可能会延长节日季购物的退货期，请查看其政策页面。',
    },
    outdatedPolicy: {
      title: '政策可能已有变动',
      message: '核实日期比这次购买早了 180 天以上，请查看政策页面。',
    },
  },
};

export const reasoning: typeof english.reasoning = {
  title: '计算依据',
  deadline: '截止日期',
  manual: '由你设置',
  lastDay: '最后一天',
  policy: '政策',
  categoryWindow: '{{category}}，{{window}}',
  deliveredOrder: '配送订单',
  extraDays_one: '+{{count}} 天',
  extraDays_other: '+{{count}} 天',
  membershipExcluded: '此商品不享受延期',
  countsFrom: '起算日',
  startEvents: {
    purchase: '购买日',
    delivery: '送达日',
  },
  deliveryNotCounted: '仍从购买日起算',
  calculation: '{{startDate}}加 {{window}}，即{{date}}',
  startIsDayOne: '商店将{{date}}算作第 1 天。',
  holidayRule: '节日季规则',
  seasonal: {
    extend: '延长至{{date}}',
    replace: '{{date}}截止',
  },
  printed: '小票上印有',
};
