import type * as english from '../en/common';

export const common: typeof english.common = {
  back: '返回',
  close: '关闭',
  cancel: '取消',
  done: '完成',
  undo: '撤销',
  retry: '重试',
  loading: '正在加载',
  search: '搜索',
  clearSearch: '清除搜索内容',
  openSettings: '前往设置',
  writeFailed: '更改未能保存，原有数据不受影响。请重试。',
  days_one: '{{count}} 天',
  days_other: '{{count}} 天',
  alternativeSeparator: ' 或 ',
  listSeparator: '、',
};

export const calendar: typeof english.calendar = {
  previousMonth: '上个月',
  nextMonth: '下个月',
  today: '今天',
  yesterday: '昨天',
  clear: '清除日期',
  foundOnReceipt: '小票上的日期',
};

export const failures: typeof english.failures = {
  unreadable: {
    title: '无法打开你的小票',
    message: '数据没有被删除。请确认手机还有存储空间，然后重试。',
  },
  newerVersion: {
    title: '请先更新 Tillday',
    message: '你的小票由更新版本的应用保存。数据完好，更新后即可打开。',
  },
  crash: {
    title: '出了点问题',
    message: '已保存的小票不受影响，请重试。',
  },
};
