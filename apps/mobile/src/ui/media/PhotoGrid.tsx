import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../primitives/Touchable';
import { Cover } from './Cover';
import { PhotoViewer } from './PhotoViewer';

/** Thumbnails that open the full-screen gallery. */
export function PhotoGrid({ urls }: { urls: string[] }): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <View className="flex-row flex-wrap gap-2">
      {urls.map((url, index) => (
        <Touchable
          key={index}
          aria-label={`Open photo ${index + 1} of ${urls.length}`}
          onPress={() => setOpenIndex(index)}
        >
          <Cover url={url} illustration="camera" gradientKey={url} className="size-20 rounded-md" />
        </Touchable>
      ))}
      {openIndex === null ? null : (
        <PhotoViewer urls={urls} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
