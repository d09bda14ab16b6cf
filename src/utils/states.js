import {getStates} from '@brazilian-utils/brazilian-utils/get-states';

export const STATE_OPTIONS = getStates().map(({code, name}) => ({
  value: code,
  label: `${name} (${code})`,
}));

export function getStateName(uf) {
  return getStates().find(({code}) => code === uf)?.name ?? uf;
}
