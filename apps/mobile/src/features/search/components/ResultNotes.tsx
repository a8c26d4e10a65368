import type { BusinessSearchPage } from '@townlane/contract';
import type { ReactNode } from 'react';

import { CityCenterNote, CorrectedQueryNotice } from '@/ui';

export function ResultNotes({ page }: { page: BusinessSearchPage }): ReactNode {
  return (
    <>
      <CorrectedQueryNotice text={page.correctedQuery} />
      {page.isDistanceFromCityCenter ? <CityCenterNote className="-my-2.5" /> : null}
    </>
  );
}
