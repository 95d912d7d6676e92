import type { Scene, SceneContext } from '../scene';

async function openHomeCountryPage({ page, press, t }: SceneContext) {
  await press('button', t('onboarding.continue'));
  await page.getByText(t('common.sampleData')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'welcome', settings: null },
  { name: 'home-country', settings: null, open: openHomeCountryPage },
  {
    name: 'fee-out-of-range',
    settings: null,
    open: async context => {
      const { page, press, t } = context;
      await openHomeCountryPage(context);
      await press('switch', t('onboarding.ownFee'));
      await page.getByRole('textbox').fill('18');
    },
  },
  {
    name: 'guess-failed',
    settings: null,
    arrangePage: page => page.route('**/geo', route => route.abort()),
    open: ({ press, t }) => press('button', t('onboarding.continue')),
  },
  {
    name: 'country-picker',
    settings: null,
    open: async context => {
      await openHomeCountryPage(context);
      await context.press('button', context.t('onboarding.guessed'));
    },
  },
  {
    name: 'currency-picker',
    settings: null,
    open: async context => {
      await openHomeCountryPage(context);
      await context.press('button', 'BRL');
    },
  },
  {
    name: 'launch-failed',
    arrangeServices: services => {
      services.storage.getMany = () => Promise.reject(new Error('Storage is unavailable'));
    },
  },
];
