import { useMutation } from '@tanstack/react-query';
import type { ConversationSubject } from '@townlane/contract';
import { router } from 'expo-router';

import { useWriteGuard } from '@/auth';
import { hrefs } from '@/lib';
import { useRuntime } from '@/runtime';

import { chatKeys, openConversation } from './api';

/** Returns a function that opens the user's conversation about a subject, after sign-in if needed. */
export function useOpenConversation(): (subject: ConversationSubject) => void {
  const { api, queryClient } = useRuntime();
  const guardWrite = useWriteGuard();
  const { mutate } = useMutation({
    mutationFn: (subject: ConversationSubject) => openConversation(api, subject),
    onSuccess(conversation) {
      queryClient.setQueryData(chatKeys.conversation(conversation.id), conversation);
      void queryClient.invalidateQueries({ queryKey: chatKeys.conversationList });
      router.navigate(hrefs.conversation(conversation.id));
    },
  });

  return (subject) => guardWrite(() => mutate(subject));
}
