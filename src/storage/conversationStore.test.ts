import { waitFor } from '@testing-library/react-native';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { createConversationEntries } from '../../test/fixtures/parks';
import { createConversationStore } from './conversationStore';
import { RecordStore } from './RecordStore';

async function createStorage(exchangeCount: number) {
  const storage = new FakeStorage();
  await storage.setMany(
    createConversationEntries(Array(exchangeCount).fill(['Question', { text: 'Answer' }])),
  );
  return storage;
}

async function openStore(storage: FakeStorage) {
  const store = createConversationStore({ records: new RecordStore(storage) });
  await waitFor(() => expect(store.getState().status).not.toBe('loading'));
  return store;
}

test('reads only the newest page of 1,000 messages on opening', async () => {
  const storage = await createStorage(500);
  const getMany = jest.spyOn(storage, 'getMany');

  const { messages } = (await openStore(storage)).getState();

  expect(messages.at(-1)?.index).toBe(999);
  expect(getMany.mock.calls.flat(2)).toHaveLength(41);
});

test('reads each earlier message once, in order, when pages are requested twice', async () => {
  const store = await openStore(await createStorage(45));
  const { loadEarlierMessages } = store.getState();

  for (let round = 0; round < 3; round += 1) {
    await Promise.all([loadEarlierMessages(), loadEarlierMessages()]);
  }

  expect(store.getState().messages.map(({ index }) => index)).toEqual([...Array(90).keys()]);
});

test('opens the other messages when one is unreadable', async () => {
  const storage = await createStorage(2);
  storage.entries.set('message/conversation-1/1', '{');

  const { messages } = (await openStore(storage)).getState();

  expect(messages.map(({ index }) => index)).toEqual([0, 2, 3]);
});

test('fails instead of starting an empty thread when the storage is unreadable', async () => {
  const storage = await createStorage(1);
  storage.shouldFailReads = true;

  expect((await openStore(storage)).getState().status).toBe('failed');
});

test('leaves nothing stored when an answer finishes after the thread is cleared', async () => {
  const storage = await createStorage(1);
  const { messages, clearConversation, replaceMessage } = (await openStore(storage)).getState();

  clearConversation();
  replaceMessage(messages[1]!);

  await waitFor(() => expect([...storage.entries.keys()]).toEqual([]));
});
