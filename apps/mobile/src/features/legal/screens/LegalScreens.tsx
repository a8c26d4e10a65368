import type { LegalDocumentName, LegalSection } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '@/lib';
import {
  Header,
  Notice,
  QueryBoundary,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@/ui';

import { useLegalDocument } from '../hooks';

function DocumentSkeleton(): ReactNode {
  return (
    <Skeleton count={5} className="gap-8">
      <View className="gap-3">
        <SkeletonBlock className="h-5 w-2/5 rounded-xs" />
        <SkeletonBlock className="h-3.5 rounded-xs" />
        <SkeletonBlock className="h-3.5 rounded-xs" />
        <SkeletonBlock className="h-3.5 w-3/5 rounded-xs" />
      </View>
    </Skeleton>
  );
}

function DocumentSection({ heading, paragraphs, items = [] }: LegalSection): ReactNode {
  return (
    <View className="mt-2 gap-2.5">
      <Text role="heading" variant="heading">
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="label" color="secondary" selectable>
          {paragraph}
        </Text>
      ))}
      {items.map((item) => (
        <View key={item} className="flex-row gap-3 pl-1">
          <View className="mt-2 size-1.5 rounded-full bg-primary" />
          <Text variant="label" color="secondary" selectable className="flex-1">
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

function DocumentScreen({ name, title }: { name: LegalDocumentName; title: string }): ReactNode {
  const query = useLegalDocument(name);
  return (
    <Screen background="card" header={<Header title={title} />}>
      <ScrollContent>
        <QueryBoundary query={query} skeleton={<DocumentSkeleton />}>
          {({ updatedOn, summary, sections }) => (
            <>
              <Text variant="meta" color="subtle">
                Last updated {formatDate(updatedOn, 'fullDate')}
              </Text>
              <Notice icon="sparkles" title="In short" message={summary} />
              {sections.map((section) => (
                <DocumentSection key={section.heading} {...section} />
              ))}
            </>
          )}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}

export function TermsScreen(): ReactNode {
  return <DocumentScreen name="terms" title="Terms of use" />;
}

export function PrivacyNoticeScreen(): ReactNode {
  return <DocumentScreen name="privacy" title="Privacy notice" />;
}
