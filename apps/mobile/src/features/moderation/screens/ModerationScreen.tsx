import type { ModerationSummary } from '@townlane/contract';
import { useState, type ComponentType, type ReactNode } from 'react';

import { appendCount } from '@/lib';
import { Chip, ChipRow, Header, Screen } from '@/ui';

import { ModeratorGate } from '../components/ModeratorGate';
import { useModerationSummary } from '../hooks';
import { ClaimsTab, DeletionsTab, HistoryTab, ReportsTab, SuspensionsTab } from '../tabs/ListTabs';
import { TermsTab } from '../tabs/TermsTab';

interface Tab {
  label: string;
  Content: ComponentType;
  countName?: keyof ModerationSummary;
}

const TABS: [Tab, ...Tab[]] = [
  { label: 'Reports', Content: ReportsTab, countName: 'reportedTargetCount' },
  { label: 'Claims', Content: ClaimsTab, countName: 'pendingClaimCount' },
  { label: 'Deletions', Content: DeletionsTab, countName: 'deletionRequestCount' },
  { label: 'History', Content: HistoryTab },
  { label: 'Suspended', Content: SuspensionsTab },
  { label: 'Terms', Content: TermsTab },
];

function formatTabLabel({ label, countName }: Tab, summary?: ModerationSummary): string {
  const count = countName && summary?.[countName];
  return appendCount(label, count ?? 0);
}

export function ModerationScreen(): ReactNode {
  const [selectedTab, setSelectedTab] = useState(TABS[0]);
  const summary = useModerationSummary();
  return (
    <ModeratorGate>
      <Screen header={<Header title="Moderation" />}>
        <ChipRow>
          {TABS.map((tab) => (
            <Chip
              key={tab.label}
              role="radio"
              label={formatTabLabel(tab, summary)}
              isSelected={tab === selectedTab}
              onPress={() => setSelectedTab(tab)}
            />
          ))}
        </ChipRow>
        <selectedTab.Content />
      </Screen>
    </ModeratorGate>
  );
}
