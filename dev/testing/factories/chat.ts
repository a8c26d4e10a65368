import type { Business, Conversation, ConversationSubject, Message } from '@townlane/contract';

import { readSuccessBody } from '../apiClient';
import type { TestBackend } from '../TestBackend';
import { openTestSocket } from '../TestSocket';
import { createTestBusiness } from './businesses';
import { createTestUser, type TestUser } from './users';

interface TestChat {
  customer: TestUser;
  owner: TestUser;
  business: Business;
  conversationId: string;
}

export function createTestConversation(
  user: TestUser,
  subject: ConversationSubject,
): Promise<Conversation> {
  return readSuccessBody(user.post('/conversations', subject));
}

/** An empty conversation that Dana Kim has opened with Marcus Reed's Northside Pipe Works. */
export async function createTestChat(backend: TestBackend): Promise<TestChat> {
  const customer = await createTestUser(backend, { displayName: 'Dana Kim' });
  const owner = await createTestUser(backend, { displayName: 'Marcus Reed' });
  const city = await backend.allocateCity();
  const business = await createTestBusiness(owner, {
    name: 'Northside Pipe Works',
    cityId: city.id,
  });
  const conversation = await createTestConversation(customer, { businessId: business.id });
  return { customer, owner, business, conversationId: conversation.id };
}

/** Sends one message over a socket of its own. */
export async function sendTestMessage(
  backend: Pick<TestBackend, 'apiUrl'>,
  sender: TestUser,
  conversationId: string,
  content: string | { imageUrl: string },
): Promise<Message> {
  const socket = await openTestSocket(backend.apiUrl, sender.session.token);
  try {
    return await socket.sendMessage(
      conversationId,
      typeof content === 'string' ? { text: content } : content,
    );
  } finally {
    await socket.closeSocket();
  }
}
