import { createPassEntry } from '../../fixtures/purchases';
import type { Scene, SceneContext } from '../scene';

const family = {
  settings: { partyAges: [38, 36, 9, 5], partyHeightsCm: [null, null, 132, 108] },
  entries: createPassEntry(new Date(), 2),
};

function openSettings({ press, t }: SceneContext) {
  return press('tab', t('common.tabs.Settings'));
}

async function openRow(context: SceneContext, title: string) {
  await openSettings(context);
  await context.press('button', title);
}

async function typeOwnFee(context: SceneContext, feeText: string) {
  const { page, press, t } = context;
  await openRow(context, t('common.fee.name'));
  await press('radio', t('settings.fee.own'));
  await page.getByRole('textbox', { name: t('common.fee.name') }).fill(feeText);
}

export const scenes: Scene[] = [
  { name: 'top', ...family, open: openSettings },
  { name: 'no-pass', open: openSettings },
  {
    name: 'end',
    open: async context => {
      await openSettings(context);
      await context.page
        .getByText(context.t('settings.notAffiliated'))
        .evaluate(element => element.scrollIntoView());
    },
  },
  { name: 'language', open: context => openRow(context, context.t('common.pickers.language')) },
  { name: 'currency', open: context => openRow(context, context.t('common.pickers.currency')) },
  { name: 'fee', open: context => typeOwnFee(context, '1.1') },
  { name: 'fee-invalid', open: context => typeOwnFee(context, '15.1') },
  {
    name: 'party',
    ...family,
    open: context => openRow(context, context.t('settings.party.title')),
  },
  { name: 'party-empty', open: context => openRow(context, context.t('settings.party.title')) },
  {
    name: 'party-invalid',
    settings: { partyAges: [5], partyHeightsCm: [null] },
    open: async context => {
      const { page, press, t } = context;
      await openRow(context, t('settings.party.title'));
      await page.getByLabel(t('settings.party.heightLabel', { position: 1 })).fill('42');
      await press('button', t('common.done'));
    },
  },
  { name: 'privacy', open: context => openRow(context, context.t('settings.privacyPolicy')) },
  { name: 'credits', open: context => openRow(context, context.t('settings.credits.title')) },
  {
    name: 'license',
    open: async context => {
      await openRow(context, context.t('settings.credits.title'));
      await context.press('button', 'axios');
    },
  },
  {
    name: 'clear-data',
    ...family,
    open: context => openRow(context, context.t('settings.clearData.action')),
  },
];
