import {getStates} from '@brazilian-utils/brazilian-utils/get-states';

export const STATES = getStates().map(({code, name}) => ({uf: code, name}));

export const STATE_OPTIONS = STATES.map(({uf, name}) => ({
  value: uf,
  label: `${name} (${uf})`,
}));
