import '@formatjs/intl-pluralrules/locale-data/it.js';

export { default as regions } from '../../../generated/regions/it.json';
export { default as assistant } from './assistant.json';
export { default as common } from './common.json';
export { default as onboarding } from './onboarding.json';
export { default as parking } from './parking.json';
export { default as parks } from './parks.json';
export { default as pass } from './pass.json';
export { default as planner } from './planner.json';
export { default as prices } from './prices.json';
export { default as privacy } from './privacy.json';
export { default as settings } from './settings.json';
export { default as waits } from './waits.json';
