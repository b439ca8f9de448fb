import type * as english from '../en/receipts';

export const status: typeof english.status = {
  open: '可退',
  dueSoon: '即将到期',
  lastDay: '最后一天',
  expired: '已过期',
  unknown: '未知',
  returned: '已退货',
  kept: '已留用',
};

export const deadline: typeof english.deadline = {
  lastDay: '退货截止日',
  lastDayFor: '{{items}} 的退货截止日',
  lastDayWas: '退货已截止于',
  lastDayOn: '{{date}}截止',
  returnWindow: '退货期限',
  unknown: '截止日期未知',
  unlimited: '不限时间',
  notReturnable: '不可退货',
  closesToday: '今天截止',
  daysLeft_one: '还剩 {{count}} 天',
  daysLeft_other: '还剩 {{count}} 天',
  ringCaption_one: '剩余天数',
  ringCaption_other: '剩余天数',
  closedOn: '{{date}}已截止',
  until: '{{date}}截止',
  othersUntil: '其他商品{{date}}截止',
  othersUnlimited: '其他商品不限时间',
  moreItems: '{{name}} 及另外 {{otherCount}} 件',
  mostItems: '一般商品',
  missing: {
    policy: '添加截止日期',
    purchaseDate: '添加购买日期',
    deliveryDate: '添加送达日期',
  },
  missingReason: {
    policy: 'Tillday 没有这家商店经过核实的政策，也不会凭空猜测。',
    purchaseDate: '退货期限从购买日起算。',
    deliveryDate: '退货期限从送达日起算。',
  },
};

export const printed: typeof english.printed = {
  applied: '已采用小票上的日期：{{date}}',
  offered: '小票上写的是{{date}}',
  quote: '“{{quote}}”',
  apply: '采用此日期',
  usePolicy: '改按商店政策计算',
  ignore: '不采用此日期',
};

export const receipt: typeof english.receipt = {
  bought: '{{date}}购买',
  store: '商店',
  purchaseDate: '购买日期',
  deliveryDate: '送达日期',
  total: '总额',
  card: '银行卡',
  items: '商品',
  markReturned: '标为已退货',
  markKept: '标为已留用',
  reopen: '恢复为未处理',
  statusChanged: {
    returned: '{{name}} 已标为退货',
    kept: '{{name}} 已标为留用',
    open: '{{name}} 已恢复为未处理',
  },
  photo: '小票照片，第 {{number}} 张，共 {{total}} 张',
  photoMissing: '这张照片已不在手机上',
};
