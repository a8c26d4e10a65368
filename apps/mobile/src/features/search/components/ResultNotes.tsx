import type { BusinessSearchPage } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CorrectedQueryNotice, Text, Touchable, usePositionRequest } from '@/ui';

function CityCenterNote(): ReactNode {
  const { isLocating, requestPosition } = usePositionRequest();
  return (
    <View className="-my-2.5 flex-row items-center gap-2">
      <Text variant="meta" color="subtle" className="flex-1">
        Distances from the city center
      </Text>
      <Touchable
        disabled={isLocating}
        onPress={() => requestPosition()}
        className="min-h-11 justify-center"
      >
        <Text variant="meta" weight="semibold" color="primary">
          {isLocating ? 'Locating…' : 'Use my location'}
        </Text>
      </Touchable>
    </View>
  );
}

export function ResultNotes({ page }: { page: BusinessSearchPage }): ReactNode {
  return (
    <>
      <CorrectedQueryNotice text={page.correctedQuery} />
      {page.isDistanceFromCityCenter ? <CityCenterNote /> : null}
    </>
  );
}
