import type { Business } from '@townlane/contract';
import type { ReactNode } from 'react';

import { Row, RowGroup } from '@/ui';

import { PROFILE_CHECKLIST } from '../profileChecklist';

/** What the profile still lacks. Renders nothing for a complete one. */
export function ProfileChecklist({
  business,
  onEdit,
}: {
  business: Business;
  onEdit: () => void;
}): ReactNode {
  const missingItems = PROFILE_CHECKLIST.filter((item) => !item.isDone(business));
  if (missingItems.length === 0) return null;

  const doneCount = PROFILE_CHECKLIST.length - missingItems.length;
  return (
    <RowGroup title={`Finish your profile · ${doneCount} of ${PROFILE_CHECKLIST.length} done`}>
      {missingItems.map(({ icon, label, description }) => (
        <Row key={label} icon={icon} label={label} description={description} onPress={onEdit} />
      ))}
    </RowGroup>
  );
}
