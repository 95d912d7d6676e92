import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import type { FakePosition } from '../../../dev/fakes/FakeLocation';
import { SAMPLE_POSITIONS } from '../../../dev/fakes/samplePositions';
import { MINUTE_MS } from '../../../src/domain/duration';
import type { ParkedSpot } from '../../../src/domain/parkedSpot';
import { createSpotEntry } from '../../fixtures/parkedSpot';
import type { Scene, SceneContext } from '../scene';

const { highZone, elevatedZone, unflagged } = SAMPLE_POSITIONS;
const PHOTO_PATH = path.join(__dirname, '../../fixtures/parkingPhoto.svg');
const PARKED_DURATION_MS = 134 * MINUTE_MS;

interface ParkingScene extends Pick<Scene, 'name' | 'open'> {
  position?: FakePosition | null;
  permission?: 'denied' | 'undetermined';
  spot?: Partial<ParkedSpot>;
}

function storePhoto(page: Page) {
  const dataUrl = `data:image/svg+xml;base64,${readFileSync(PHOTO_PATH, 'base64')}`;
  return page.addInitScript(`localStorage.setItem('preview-photo:row.jpg', '${dataUrl}')`);
}

function getZoneListButton({ page, t }: SceneContext) {
  return page.getByRole('button', { name: t('parking.zones.title'), exact: true });
}

function createScene({ name, position = highZone, permission, spot, open }: ParkingScene): Scene {
  const parkedAt = new Date(Date.now() - PARKED_DURATION_MS).toISOString();
  return {
    name,
    entries: spot && createSpotEntry({ parkedAt, ...spot }),
    arrangePage: storePhoto,
    open: async context => {
      await context.page.evaluate(
        state => {
          window.orlioPreview.location.setPosition(state.position);
          window.orlioPreview.permissions.setStatus('location', state.permission);
        },
        { position, permission: permission ?? ('granted' as const) },
      );
      await context.press('tab', context.t('common.tabs.Parking'));
      await getZoneListButton(context).waitFor();
      await open?.(context);
    },
  };
}

function parkHere({ press, t }: SceneContext) {
  return press('button', t('parking.actions.parkHere'));
}

function openSpot({ press, t }: SceneContext) {
  return press('button', t('parking.map.carMarker'));
}

async function openZone(context: SceneContext, name: string) {
  await getZoneListButton(context).click();
  await context.page.getByRole('dialog').getByRole('button', { name }).click();
}

const spotWithPhoto = { photoFileName: 'row.jpg', checklistDone: Array(5).fill(true) };

const parkingScenes: ParkingScene[] = [
  { name: 'map-high' },
  { name: 'map-elevated', position: elevatedZone },
  { name: 'map-unflagged', position: unflagged },
  { name: 'map-approximate', position: { ...unflagged, accuracyM: 150 } },
  { name: 'map-locating', position: null },
  {
    name: 'map-no-signal',
    open: ({ page }) => page.evaluate(() => window.orlioPreview.location.setPosition(null)),
  },
  { name: 'map-undetermined', permission: 'undetermined' },
  { name: 'map-denied', permission: 'denied' },
  { name: 'map-saved', position: unflagged, spot: spotWithPhoto },
  { name: 'map-replace', spot: {}, open: parkHere },
  {
    name: 'map-cleared',
    spot: {},
    open: async context => {
      await openSpot(context);
      await context.press('button', context.t('parking.actions.clearSpot'));
    },
  },
  { name: 'zone-list', open: context => getZoneListButton(context).click() },
  { name: 'zone-high', open: context => openZone(context, 'International Premium Outlets') },
  { name: 'zone-elevated', open: context => openZone(context, 'Pointe Orlando') },
  { name: 'pin', open: ({ press, t }) => press('button', t('parking.actions.pinByHand')) },
  {
    name: 'pin-timeout',
    position: { ...highZone, ageMs: 70_000 },
    open: async context => {
      await parkHere(context);
      await context.page.getByText(context.t('parking.pin.timeout')).waitFor();
    },
  },
  {
    name: 'checklist',
    open: async context => {
      await parkHere(context);
      for (const item of ['seats', 'bags', 'documents'] as const) {
        await context.press('checkbox', context.t(`parking.checklist.items.${item}`));
      }
    },
  },
  { name: 'checklist-imprecise', position: { ...unflagged, accuracyM: 150 }, open: parkHere },
  {
    name: 'checklist-camera',
    open: async context => {
      await parkHere(context);
      await context.press('button', context.t('parking.photo.add'));
    },
  },
  { name: 'spot', position: unflagged, spot: spotWithPhoto, open: openSpot },
  {
    name: 'spot-without-photo',
    permission: 'denied',
    spot: { note: '', accuracyM: 150 },
    open: openSpot,
  },
  {
    name: 'spot-note',
    spot: spotWithPhoto,
    open: async context => {
      await openSpot(context);
      await context.press('button', 'Row C14');
      await context.page.getByRole('textbox').fill('Row C14, by the blue sign. '.repeat(5));
    },
  },
];

export const scenes = parkingScenes.map(createScene);
