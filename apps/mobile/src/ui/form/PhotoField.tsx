import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { AddPhotoTile } from './AddPhotoTile';
import { FieldFrame } from './FieldFrame';
import { PhotoTile } from './PhotoTile';
import { useField, type FieldProps } from './useField';

/** One photo or null. As in PhotoListField, the value is a local URI until its upload ends. */
export function PhotoField<Values extends FieldValues, Output>({
  sizeClassName,
  ...props
}: FieldProps<Values, Output> & { sizeClassName?: string }): ReactNode {
  const { value: url, errorMessage, onChange } = useField<string | null, Values, Output>(props);
  const photoLabel = props.label.toLowerCase();

  function handleUploaded(mediaUrl: string): void {
    const wasReplaced = props.form.getValues(props.name) !== url;
    if (!wasReplaced) onChange(mediaUrl);
  }

  return (
    <FieldFrame {...props} errorMessage={errorMessage}>
      <View className="flex-row">
        {url ? (
          <PhotoTile
            key={url}
            url={url}
            label={photoLabel}
            sizeClassName={sizeClassName}
            onUploaded={handleUploaded}
            onRemove={() => onChange(null)}
          />
        ) : (
          <AddPhotoTile
            label={`Add ${photoLabel}`}
            maxCount={1}
            sizeClassName={sizeClassName}
            onPick={([uri]) => onChange(uri ?? null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
