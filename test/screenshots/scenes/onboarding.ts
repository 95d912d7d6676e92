import type { Scene } from '../scene';

export const scenes: Scene[] = [{ name: 'welcome', settings: null }, { name: 'tabs' }];
