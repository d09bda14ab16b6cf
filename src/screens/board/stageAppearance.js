export const STAGE_APPEARANCES = {
  monitoring: {color: 'textSecondary', tone: 'primary', icon: 'eye-outline'},
  analysis: {color: 'secondary', tone: 'primary', icon: 'reader-outline'},
  preparing: {color: 'accent', tone: 'warning', icon: 'create-outline'},
  submitted: {color: 'primary', tone: 'primary', icon: 'paper-plane-outline'},
  awarded: {color: 'success', tone: 'success', icon: 'trophy-outline'},
  lost: {color: 'error', tone: 'error', icon: 'close-circle-outline'},
  dropped: {color: 'borderStrong', tone: 'neutral', icon: 'archive-outline'},
};
