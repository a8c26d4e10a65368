import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDeviceServices, type PushPermission } from '@/device';
import { useRuntime } from '@/runtime';
import { useConfirmation } from '@/ui';

const PERMISSION_KEY = ['account', 'pushPermission'] as const;

/** Read again on each return to the foreground, since the user can change it in Settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useDeviceServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  }).data;
}

/** Returns the function that shows the system's permission prompt. */
export function useRequestPushPermission(): () => void {
  const { push } = useDeviceServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
  }).mutate;
}

/**
 * Returns a function that offers to turn on push, once for each installation. It explains first,
 * because iOS shows its own prompt only once.
 */
export function usePushPrompt(): (reason: string) => void {
  const { preferencesStore } = useRuntime();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const requestConfirmation = useConfirmation();

  return (reason) => {
    if (permission !== 'undetermined' || preferencesStore.getState().hasSeenPushPrompt) return;
    preferencesStore.setState({ hasSeenPushPrompt: true });
    requestConfirmation({
      title: 'Turn on notifications?',
      message: reason,
      confirmLabel: 'Turn on',
      cancelLabel: 'Not now',
      onConfirm: requestPermission,
    });
  };
}
