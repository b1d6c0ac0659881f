const STATUS_NAME_KEYS = {
  ok: 'common.status.ok',
  warning: 'common.status.warning',
  fail: 'common.status.fail',
};

export function getStatusName(status, { t }) {
  return t(STATUS_NAME_KEYS[status] ?? 'common.status.notChecked');
}
