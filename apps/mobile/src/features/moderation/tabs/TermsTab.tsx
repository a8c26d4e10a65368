import { zodResolver } from '@hookform/resolvers/zod';
import { createWatchedTermSchema, WATCHED_TERM_LIMITS, type WatchedTerm } from '@townlane/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { INLINE_ERROR_META } from '@/api';
import { useWriteGuard } from '@/auth';
import { formatTimeAgo } from '@/lib';
import {
  Button,
  Card,
  EmptyState,
  FormError,
  IconButton,
  PagedList,
  Row,
  RowsSkeleton,
  Text,
  TextField,
  useConfirmation,
  useFormFlow,
} from '@/ui';

import { addTerm, fetchTerms, removeTerm } from '../api';
import { useModerationList, useModerationMutation } from '../hooks';

function TermForm(): ReactNode {
  const addition = useModerationMutation(addTerm, 'Term added', INLINE_ERROR_META);
  const form = useForm({
    resolver: zodResolver(createWatchedTermSchema),
    defaultValues: { text: '' },
  });
  const flow = useFormFlow({
    form,
    async onSubmit(input, idempotencyKey) {
      await addition.mutateAsync({ input, idempotencyKey });
      form.reset();
    },
  });

  return (
    <Card className="gap-3 p-4">
      <Text variant="detail" color="secondary">
        New posts and messages that contain one of these terms come to the queue. They stay visible
        until you decide.
      </Text>
      <TextField
        form={form}
        name="text"
        label="Word or phrase"
        hint="Whole words, whatever their case or accents."
        characterLimit={WATCHED_TERM_LIMITS.max}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={flow.submitStep}
      />
      <FormError error={flow.error} />
      <Button
        label="Add term"
        size="small"
        icon="add"
        isLoading={flow.isSubmitting}
        onPress={flow.submitStep}
      />
    </Card>
  );
}

function TermRow({ term }: { term: WatchedTerm }): ReactNode {
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const removal = useModerationMutation(removeTerm, 'Term removed');

  function confirmRemoval(): void {
    requestConfirmation({
      title: `Remove “${term.text}”?`,
      message: 'New posts that contain it will no longer come to the queue.',
      confirmLabel: 'Remove term',
      isDestructive: true,
      onConfirm: () => removal.mutate(term.id),
    });
  }

  return (
    <Card>
      <Row
        icon="scan-outline"
        label={term.text}
        description={`Added ${formatTimeAgo(term.createdAt)}`}
        trailing={
          <IconButton
            icon="close"
            label={`Remove ${term.text}`}
            color="subtle"
            onPress={() => guardWrite(confirmRemoval)}
            className="-mr-2"
          />
        }
      />
    </Card>
  );
}

export function TermsTab(): ReactNode {
  return (
    <PagedList
      query={useModerationList('terms', fetchTerms)}
      header={<TermForm />}
      renderItem={(term) => <TermRow term={term} />}
      skeleton={<RowsSkeleton imageClassName="size-10 rounded-full" count={3} />}
      emptyState={
        <EmptyState
          illustration="magnifier"
          title="No terms yet"
          message="Start with phrases that scammers use, such as “wire transfer”."
        />
      }
    />
  );
}
