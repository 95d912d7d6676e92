import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';
import type { Conversation, Message } from '../domain/conversation';
import { conversationSchema, isUnfinished, messageSchema } from '../domain/conversation';
import type { RecordType } from './recordFormat';
import type { RecordStore } from './RecordStore';
import type { LoadStatus } from './storeTypes';

/** Even, so that a page never separates an answer from its question. */
const PAGE_SIZE = 40;

export const conversationRecordType: RecordType<Conversation> = {
  name: 'conversation',
  version: 1,
  schema: conversationSchema,
};

/** Its id is given by `getMessageRecordId`. */
export const messageRecordType: RecordType<Message> = {
  name: 'message',
  version: 1,
  schema: messageSchema,
};

export function getMessageRecordId(message: Pick<Message, 'conversationId' | 'index'>): string {
  return `${message.conversationId}/${message.index}`;
}

export interface ConversationState {
  status: LoadStatus;
  /** Null until the first question. */
  conversation: Conversation | null;
  /** The pages read so far, oldest message first. */
  messages: readonly Message[];
  /** Reads the newest page. It runs by itself on creation; call it again after a failure. */
  loadConversation: () => Promise<void>;
  loadEarlierMessages: () => Promise<void>;
  appendMessages: (conversation: Conversation, messages: readonly Message[]) => void;
  /** Does nothing if the message's conversation has been cleared. */
  replaceMessage: (message: Message) => void;
  clearConversation: () => void;
}

/** An answer that is stored as unfinished was cut off when the app exited. */
function failIfUnfinished(message: Message): Message {
  return isUnfinished(message)
    ? { ...message, status: 'failed', errorCode: 'interrupted' }
    : message;
}

/** Holds the assistant's thread, one record per message. Opening it reads one page. */
export function createConversationStore({
  records,
}: {
  records: RecordStore;
}): StoreApi<ConversationState> {
  let unreadCount = 0;
  let isReadingPage = false;

  async function readPage(conversationId: string, endIndex: number): Promise<Message[]> {
    const startIndex = Math.max(endIndex - PAGE_SIZE, 0);
    const ids = Array.from({ length: endIndex - startIndex }, (_, offset) =>
      getMessageRecordId({ conversationId, index: startIndex + offset }),
    );
    const messages = await records.readRecords(messageRecordType, ids);
    return messages.map(failIfUnfinished).sort((first, second) => first.index - second.index);
  }

  function writeMessages(messages: readonly Message[]): void {
    const entries = messages.map(message => [getMessageRecordId(message), message]);
    void records.writeRecords(messageRecordType, Object.fromEntries(entries));
  }

  const store = createStore<ConversationState>((setState, getState) => ({
    status: 'loading',
    conversation: null,
    messages: [],

    loadConversation: async () => {
      try {
        const conversation = await records.readRecord(conversationRecordType);
        const messageCount = conversation?.messageCount ?? 0;
        const messages = conversation ? await readPage(conversation.id, messageCount) : [];
        unreadCount = messageCount - PAGE_SIZE;
        setState({ status: 'ready', conversation, messages });
      } catch {
        setState({ status: 'failed' });
      }
    },

    loadEarlierMessages: async () => {
      const { conversation } = getState();
      if (!conversation || unreadCount <= 0 || isReadingPage) {
        return;
      }
      isReadingPage = true;
      // After a failure the page stays unread, and the next scroll to the top reads it again.
      const page = await readPage(conversation.id, unreadCount).catch(() => null);
      isReadingPage = false;
      if (page && getState().conversation?.id === conversation.id) {
        unreadCount -= PAGE_SIZE;
        setState(({ messages }) => ({ messages: [...page, ...messages] }));
      }
    },

    appendMessages: (previousConversation, newMessages) => {
      const messageCount = previousConversation.messageCount + newMessages.length;
      const conversation = { ...previousConversation, messageCount };
      setState(({ messages }) => ({ conversation, messages: [...messages, ...newMessages] }));
      // The count is written first, so that an exit between the writes never reuses an index.
      void records.writeRecord(conversationRecordType, conversation);
      writeMessages(newMessages);
    },

    replaceMessage: message => {
      if (getState().conversation?.id === message.conversationId) {
        setState(({ messages }) => ({
          messages: messages.map(item => (item.id === message.id ? message : item)),
        }));
        writeMessages([message]);
      }
    },

    clearConversation: () => {
      unreadCount = 0;
      setState({ conversation: null, messages: [] });
      void records.removeAllRecords(messageRecordType);
      void records.removeRecord(conversationRecordType);
    },
  }));

  void store.getState().loadConversation();
  return store;
}
