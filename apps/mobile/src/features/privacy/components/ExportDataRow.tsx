import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { Row } from '@/ui';

import { useShareDataExport } from '../hooks';

export function ExportDataRow({ description }: { description?: string }): ReactNode {
  const guardWrite = useWriteGuard();
  const { mutate: shareDataExport, isPending } = useShareDataExport();
  return (
    <Row
      icon="download-outline"
      label="Download my data"
      description={description}
      value={isPending ? 'Preparing…' : undefined}
      trailing={null}
      onPress={isPending ? undefined : () => guardWrite(shareDataExport)}
    />
  );
}
