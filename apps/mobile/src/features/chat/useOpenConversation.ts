import { useMutation } from '@tanstack/react-query';
import type { Conversation, ConversationSubject } from '@townlane/contract';
import { router } from 'expo-router';

import { useIsOnline } from '@/api';
import { useWriteGuard } from '@/auth';
import { hrefs } from '@/lib';
import { useRuntime } from '@/runtime';

import { chatKeys, openConversation } from './api';
import { findCachedConversation } from './cache/findCachedConversation';

/** Returns a function that opens the user's conversation about a subject, after sign-in if needed. */
export function useOpenConversation(): (subject: ConversationSubject) => void {
  const { api, queryClient } = useRuntime();
  const guardWrite = useWriteGuard();
  const isOnline = useIsOnline();

  function showConversation(conversation: Conversation): void {
    queryClient.setQueryData(chatKeys.conversation(conversation.id), conversation);
    router.navigate(hrefs.conversation(conversation.id));
  }

  const { mutate } = useMutation({
    mutationFn: (subject: ConversationSubject) => openConversation(api, subject),
    onSuccess(conversation) {
      void queryClient.invalidateQueries({ queryKey: chatKeys.conversationList });
      showConversation(conversation);
    },
  });

  return (subject) => {
    // Messages queue offline, so only a new conversation needs a connection.
    const cachedConversation = isOnline ? undefined : findCachedConversation(queryClient, subject);
    if (cachedConversation) showConversation(cachedConversation);
    else guardWrite(() => mutate(subject));
  };
}
