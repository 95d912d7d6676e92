import { createPassEntry } from '../../fixtures/purchases';
import type { Scene, SceneContext } from '../scene';

async function openPass({ press, t }: SceneContext) {
  await press('tab', t('common.tabs.Settings'));
  await press('button', new RegExp(`^${t('pass.title')},`));
}

async function startPurchase(context: SceneContext) {
  await openPass(context);
  await context.press('button', /R\$49\.90$/);
}

async function buyPass(context: SceneContext) {
  await startPurchase(context);
  const progressLabel = context.page.getByText(context.t('pass.purchase.inProgress'));
  await progressLabel.waitFor({ state: 'hidden' });
}

const activePass = createPassEntry(new Date(), 2);
const expiredPass = createPassEntry(new Date(), 33);

export const scenes: Scene[] = [
  { name: 'offer', open: openPass },
  { name: 'active', entries: activePass, open: openPass },
  { name: 'expired', entries: expiredPass, open: openPass },
  { name: 'purchased', open: buyPass },
  {
    name: 'loading',
    arrangeServices: ({ passStore }) => (passStore.getProduct = () => new Promise(() => {})),
    open: openPass,
  },
  {
    name: 'purchasing',
    arrangeServices: ({ passStore }) => (passStore.buy = () => new Promise(() => {})),
    open: startPurchase,
  },
  {
    name: 'unavailable',
    arrangeServices: ({ passStore }) => (passStore.behavior = 'unavailable'),
    open: openPass,
  },
  {
    name: 'pending',
    arrangeServices: ({ passStore }) => (passStore.behavior = 'pending'),
    open: buyPass,
  },
  {
    name: 'extension-pending',
    entries: activePass,
    arrangeServices: ({ passStore }) => (passStore.behavior = 'pending'),
    open: buyPass,
  },
  {
    name: 'cancelled',
    arrangeServices: ({ passStore }) => (passStore.behavior = 'cancelled'),
    open: buyPass,
  },
  {
    name: 'refused',
    entries: expiredPass,
    arrangeServices: ({ passStore }) => (passStore.behavior = 'declined'),
    open: buyPass,
  },
  {
    name: 'limit-reached',
    entries: activePass,
    arrangeServices: ({ passStore }) => (passStore.behavior = 'limit_reached'),
    open: buyPass,
  },
  {
    name: 'restore-not-found',
    open: async context => {
      await openPass(context);
      await context.press('button', context.t('pass.restore.action'));
    },
  },
];
