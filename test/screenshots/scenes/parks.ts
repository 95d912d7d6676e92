import type { Page } from 'playwright-core';
import type { PreviewServices } from '../../../dev/preview/previewServices';
import type { ParkWaits } from '../../../src/domain/waits';
import { createConversationEntries, createParkChoiceEntry, FAMILY } from '../../fixtures/parks';
import { createPassEntry } from '../../fixtures/purchases';
import type { Scene, SceneContext } from '../scene';

const PASS = createPassEntry(new Date(), 1);
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

function moveToMagicKingdom(services: PreviewServices) {
  services.permissions.setStatus('location', 'granted');
  services.location.setPosition({ lat: 28.4195, lng: -81.5812 });
}

const VISITOR = { settings: FAMILY, entries: PASS, arrangeServices: moveToMagicKingdom };
const LOCKED = { arrangeServices: moveToMagicKingdom };

/** Replaces fields of the server's waits, and keeps the socket silent. */
function overrideWaits(overrides: Partial<ParkWaits> | 'pending') {
  return async (page: Page) => {
    await page.routeWebSocket(/waits\/live/, () => undefined);
    await page.route(/\/waits\?/, async route => {
      if (overrides !== 'pending') {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
      }
    });
  };
}

async function askForShortestWaits({ page, press, t }: SceneContext) {
  await page.getByText(t('parks.chip.here')).waitFor();
  await press('button', t('assistant.prompts.waits.text'));
}

async function waitForAnswer({ page, t }: SceneContext) {
  await page.getByRole('button', { name: t('assistant.report.title'), disabled: false }).waitFor();
}

async function openWaits({ page, press, t }: SceneContext) {
  await press('tab', t('parks.segments.waits'));
  await page.getByText(t('common.sampleData')).waitFor();
}

async function openRide(context: SceneContext, name: string) {
  await openWaits(context);
  await context.press('radio', context.t('waits.filters.thrill'));
  await context.press('button', name);
  await context.page.getByText(context.t('waits.ride.whoCanRide')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'locked-assistant', ...LOCKED },
  {
    name: 'locked-waits',
    ...LOCKED,
    open: ({ press, t }) => press('tab', t('parks.segments.waits')),
  },
  {
    name: 'locked-planner',
    ...LOCKED,
    open: ({ press, t }) => press('tab', t('parks.segments.planner')),
  },
  { name: 'picker', ...VISITOR, open: ({ press, t }) => press('button', t('parks.chip.here')) },
  { name: 'assistant-empty', ...VISITOR },
  {
    name: 'assistant-chosen-park',
    entries: { ...PASS, ...createParkChoiceEntry('islands-of-adventure') },
  },
  {
    name: 'assistant-location-denied',
    ...VISITOR,
    arrangeServices: services => services.permissions.setStatus('location', 'denied'),
  },
  {
    name: 'assistant-answer',
    ...VISITOR,
    open: async context => {
      await askForShortestWaits(context);
      await waitForAnswer(context);
    },
  },
  {
    name: 'assistant-answer-age',
    ...VISITOR,
    settings: { partyAges: [35, 4], partyHeightsCm: [null, null] },
    open: async context => {
      await context.page.getByText(context.t('parks.chip.here')).waitFor();
      await context.press('button', context.t('assistant.prompts.age.text', { count: 4 }));
      await waitForAnswer(context);
    },
  },
  {
    name: 'assistant-streaming',
    ...VISITOR,
    arrangeServices: services => {
      services.permissions.setStatus('location', 'granted');
      services.location.setPosition({ lat: 28.4195, lng: -81.5812 });
      const { createApis } = services;
      services.createApis = session => {
        const apis = createApis(session);
        const { streamAnswer } = apis.assistant;
        apis.assistant.streamAnswer = async (request, onEvent, signal) => {
          await streamAnswer(
            request,
            event => event.type !== 'attractions' && onEvent(event),
            signal,
          );
          await new Promise(() => undefined);
        };
        return apis;
      };
    },
    open: askForShortestWaits,
  },
  {
    name: 'assistant-sending',
    ...VISITOR,
    entries: {
      ...PASS,
      ...createConversationEntries([
        [
          'Which rides are quiet?',
          {
            text: 'I can’t get live wait times right now. The PeopleMover and Mad Tea Party usually move quickly.',
            areWaitsUnavailable: true,
          },
        ],
      ]),
    },
    arrangePage: page => page.route('**/assistant', () => undefined),
    open: askForShortestWaits,
  },
  {
    name: 'assistant-offline',
    ...VISITOR,
    entries: {
      ...PASS,
      ...createConversationEntries([
        [
          'Somewhere calm for lunch?',
          {
            text: 'Columbia Harbour House in Liberty Square is quick, with quieter tables upstairs.',
          },
        ],
        ['And the shortest wait after that?', { status: 'failed', errorCode: 'timeout' }],
      ]),
    },
    open: ({ page }) => page.evaluate('orlioPreview.onlineState.setValue(false)'),
  },
  {
    name: 'assistant-cut-off',
    ...VISITOR,
    entries: {
      ...PASS,
      ...createConversationEntries([
        [
          'Where can we cool down?',
          { text: 'The closest', status: 'failed', errorCode: 'stopped' },
        ],
        [
          'Is Haunted Mansion scary?',
          { text: 'It is dark, but', status: 'failed', errorCode: 'timeout' },
        ],
      ]),
    },
  },
  {
    name: 'assistant-limit',
    ...VISITOR,
    arrangePage: page =>
      page.route('**/assistant', route =>
        route.fulfill({
          status: 429,
          headers: CORS_HEADERS,
          json: { code: 'daily_limit_reached' },
        }),
      ),
    open: askForShortestWaits,
  },
  {
    name: 'assistant-consent',
    ...VISITOR,
    open: async ({ page, press, t }) => {
      await page.getByRole('textbox').fill(t('parks.locked.assistant.question'));
      await press('button', t('assistant.input.send'));
    },
  },
  {
    name: 'assistant-too-long',
    ...VISITOR,
    open: async ({ page, press, t }) => {
      await page.getByRole('textbox').fill(t('parks.locked.assistant.question').repeat(200));
      await press('button', t('assistant.input.send'));
    },
  },
  {
    name: 'assistant-report',
    ...VISITOR,
    open: async context => {
      await askForShortestWaits(context);
      await context.press('button', context.t('assistant.report.title'));
    },
  },
  {
    name: 'assistant-new-conversation',
    ...VISITOR,
    open: async context => {
      await askForShortestWaits(context);
      await context.press('button', context.t('assistant.newConversation.label'));
    },
  },
  { name: 'waits-list', ...VISITOR, open: openWaits },
  {
    name: 'waits-filtered',
    ...VISITOR,
    open: async context => {
      await openWaits(context);
      await context.press('radio', context.t('waits.filters.thrill'));
      await context.page.getByText(context.t('waits.sections.open')).first().hover();
      await context.page.mouse.wheel(0, 2000);
    },
  },
  {
    name: 'waits-no-matches',
    ...VISITOR,
    arrangePage: overrideWaits({
      isSample: false,
      attribution: { text: 'Powered by ThemeParks.wiki', url: 'https://themeparks.wiki' },
      waits: [
        {
          attractionId: 'magic-kingdom--space-mountain',
          name: 'Space Mountain',
          status: 'operating',
          waitMinutes: 55,
          showTimes: [],
        },
      ],
    }),
    open: async ({ press, t }) => {
      await press('tab', t('parks.segments.waits'));
      await press('radio', t('waits.filters.party'));
    },
  },
  { name: 'waits-ride', ...VISITOR, open: context => openRide(context, 'The Barnstormer') },
  {
    name: 'waits-ride-missing-height',
    ...VISITOR,
    settings: { partyAges: [38, 7, 2], partyHeightsCm: [null, null, 86] },
    open: context => openRide(context, 'The Barnstormer'),
  },
  ...Object.entries({
    loading: overrideWaits('pending'),
    unavailable: overrideWaits({ asOf: null, waits: [] }),
    'park-closed': overrideWaits({
      parkStatus: 'closed',
      opensAt: `${new Date(Date.now() + 86_400_000).toISOString().slice(0, 10)}T14:00:00Z`,
    }),
  }).map(([state, arrangePage]): Scene => ({
    name: `waits-${state}`,
    ...VISITOR,
    arrangePage,
    open: ({ press, t }) => press('tab', t('parks.segments.waits')),
  })),
];
