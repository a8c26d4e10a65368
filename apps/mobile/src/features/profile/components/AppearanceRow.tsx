import type { ReactNode } from 'react';

import { useDisclosure } from '@/lib';
import { usePreference, useRuntime } from '@/runtime';
import type { Appearance } from '@/theme';
import { OptionSheet, Row, type Option } from '@/ui';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceRow(): ReactNode {
  const { preferencesStore } = useRuntime();
  const appearance = usePreference('appearance');
  const sheet = useDisclosure();
  return (
    <>
      <Row
        icon="contrast-outline"
        label="Appearance"
        value={APPEARANCE_OPTIONS.find((option) => option.value === appearance)?.label}
        onPress={sheet.onOpen}
      />
      <OptionSheet
        {...sheet}
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => preferencesStore.setState({ appearance: value })}
      />
    </>
  );
}
