import type * as english from '../en/settings';

export const policies: typeof english.policies = {
  title: '商店政策',
  search: '搜索商店',
  noResultsTitle: '没有已核实的政策',
  noResultsMessage: '没有与“{{query}}”相符的商店。你仍可以扫描小票，再自己设置截止日期。',
  method:
    '每项政策均由 AI 模型根据商店官网页面的存档副本整理，核实日期即该副本的存档日期。官网现行内容可能有所不同。',
  from: {
    purchase: '从购买日起算',
    delivery: '从送达日起算',
  },
  exceptionCount_one: '{{count}} 项例外',
  exceptionCount_other: '{{count}} 项例外',
  startIsDayOne: '当天算作第 1 天',
  exceptions: '例外',
  memberships: '会员',
  holidayRules: '节日季规则',
  conditions: '退货条件',
  notReturnable: '不可退货',
  purchasedBetween: '{{from}}至{{to}}购买',
  seasonal: {
    extend: '至少可退到{{date}}',
    replace: '{{date}}截止',
  },
  onlyFor: '仅限：{{names}}',
  except: '不含：{{names}}',
  unverifiedSeasonalRule: '这家商店可能会延长节日季购物的退货期，相关条款未经核实。',
  verifiedOn: '核实于{{date}}',
  storePage: '商店官方政策页面',
  openSource: '打开政策页面',
  offline: '当前没有网络，联网后即可打开来源页面',
  browserFailed: '无法在这部手机上打开浏览器',
};

export const settings: typeof english.settings = {
  title: '设置',
  reminders: '提醒',
  remindersHint: '提前 7 天、3 天、1 天及截止当天',
  reminderTime: '提醒时间',
  notifications: '通知权限',
  permission: {
    granted: '已允许',
    denied: '已禁止',
    undetermined: '尚未请求',
  },
  general: '通用',
  language: '语言',
  appearance: '外观',
  system: '跟随系统',
  light: '浅色',
  dark: '深色',
  stores: '商店',
  dataVersion: '数据版本 {{version}} · {{date}}',
  yourData: '你的数据',
  deleteAll: '删除所有数据',
  deleteAllTitle: '要删除所有数据吗？',
  deleteAllMessage: 'Tillday 在这部手机上的所有小票、照片、提醒和设置都将被删除，且无法恢复。',
  deleteAllWord: '删除',
  deleteAllPrompt: '输入“{{word}}”以确认',
  deleteAllConfirm: '全部删除',
  deletedAll: '所有数据已删除',
};

export const myStores: typeof english.myStores = {
  title: '我的商店',
  hint: '会员身份和自定义期限',
  emptyTitle: '还没有记录',
  emptyMessage: '在小票上勾选会员身份或自己设置退货天数后，会记在这里。',
  note: '这些设置只用于新的小票，移除后不影响已保存的小票。',
  ownWindow: '购买后 {{window}} · 由你设置',
  remove: '移除 {{storeName}}',
  removed: '已移除 {{storeName}}',
};

export const transfer: typeof english.transfer = {
  title: '导出与导入',
  hint: '把小票迁移到新手机',
  exportTitle: '在旧手机上',
  exportMessage:
    '将小票、商品、截止日期和商店设置导出为一个文件，其中不含照片、识别出的原文和卡号。发送到哪里由你决定。',
  export: '导出',
  exportFailed: '无法生成文件，请检查手机存储空间后重试。',
  importTitle: '在新手机上',
  importMessage: '导入该文件。已有的小票会保留，多次导入也不会重复。',
  import: '导入',
  importFailed: '文件导入失败，数据没有任何改动。',
  importedTitle: '导入完成',
  importedMessage: '新增 {{addedCount}} 张 · 更新 {{updatedCount}} 张 · 已有 {{unchangedCount}} 张',
  refusedTitle: '未导入任何内容',
  refused: {
    tooLarge: '文件超过 20 MB，超出了 Tillday 的导入上限。',
    foreign: '这不是 Tillday 导出的文件，请选择通过“导出”生成的文件。',
    damaged: '文件已损坏，请在旧手机上重新导出。',
    newerVersion: '文件来自更新版本的 Tillday，请更新应用后重试。',
  },
};

export const privacy: typeof english.privacy = {
  title: '隐私',
  hint: '不上传、不收集任何数据',
  device: {
    title: '所有数据只留在这部手机上',
    message: 'Tillday 没有账号、服务器、广告或统计分析。小票的识别和保存都在这部手机上完成。',
  },
  cards: {
    title: '卡号',
    message:
      '只保留卡号后四位。识别到完整卡号时，会在文字中隐去，并在保存的照片上遮盖。相册中的原图不会被改动。',
  },
  recognition: {
    title: '文字识别',
    message:
      'iPhone 使用 Apple 的设备端识别。Android 手机使用 Google 的 ML Kit，它通常会向 Google 发送使用统计，但不含图片或文字。Tillday 在 Android 上没有联网权限，因此应用无法发送这些统计，不过 Google Play 服务可能会自行记录日志。',
  },
  links: {
    title: '政策链接',
    message: '打开政策链接时，浏览器会加载商店的网站，不会附带任何小票数据。',
  },
  backups: {
    title: '备份',
    message:
      '小票和照片已设为不参与 iCloud 和 Android 备份，因此不会自动转到新手机。换机时请使用“导出与导入”。',
  },
  errors: {
    title: '错误日志',
    message: '错误只记录在这部手机上，不含小票文字，也不会发送到任何地方。',
  },
};
