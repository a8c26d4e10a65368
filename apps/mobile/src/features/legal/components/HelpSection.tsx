import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useExternalApps } from '@/device';
import { hrefs } from '@/lib';
import { Row, RowGroup } from '@/ui';

import { useOperator } from '../hooks';

export function HelpSection(): ReactNode {
  const { composeEmail } = useExternalApps();
  const supportEmail = useOperator()?.supportEmail;
  return (
    <RowGroup title="Help and legal">
      {supportEmail ? (
        <Row
          icon="mail-outline"
          label="Contact support"
          onPress={() => composeEmail(supportEmail)}
        />
      ) : null}
      <Row
        icon="document-text-outline"
        label="Terms of use"
        onPress={() => router.navigate(hrefs.terms)}
      />
      <Row
        icon="lock-closed-outline"
        label="Privacy notice"
        onPress={() => router.navigate(hrefs.privacy)}
      />
      <Row
        icon="information-circle-outline"
        label="About Townlane"
        onPress={() => router.navigate(hrefs.about)}
      />
    </RowGroup>
  );
}
