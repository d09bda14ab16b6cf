export const ALERT_KINDS = {
  new_match: {icon: 'sparkles-outline', tone: 'success'},
  deadline: {icon: 'alarm-outline', tone: 'warning'},
  task: {icon: 'checkbox-outline', tone: 'warning'},
  challenge: {icon: 'flag-outline', tone: 'error'},
  status_change: {icon: 'swap-horizontal-outline', tone: 'primary'},
  new_file: {icon: 'attach-outline', tone: 'primary'},
  doc_expiry: {icon: 'document-text-outline', tone: 'warning'},
  share: {icon: 'people-outline', tone: 'primary'},
};
