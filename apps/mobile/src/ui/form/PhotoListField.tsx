import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { showToast } from '@/lib';

import { AddPhotoTile } from './AddPhotoTile';
import { FieldFrame } from './FieldFrame';
import { PhotoTile } from './PhotoTile';
import { useField, type FieldProps } from './useField';

interface PhotoListFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  maxCount: number;
  /** False for photos whose order does not matter. */
  hasCover?: boolean;
}

/**
 * A list of photos, the first of which is the cover. A photo is its local URI until its upload
 * ends, so `mediaUrlSchema` keeps the form from submitting early.
 */
export function PhotoListField<Values extends FieldValues, Output>({
  maxCount,
  hasCover = true,
  ...props
}: PhotoListFieldProps<Values, Output>): ReactNode {
  const { value: urls, errorMessage, onChange } = useField<string[], Values, Output>(props);

  // Uploads and picks end at any time, so each change starts from the form's latest value.
  const getLatestUrls = (): string[] => props.form.getValues(props.name);
  const getOtherUrls = (url: string): string[] =>
    getLatestUrls().filter((candidate) => candidate !== url);

  function addPhotos(uris: string[]): void {
    const allUrls = [...new Set([...getLatestUrls(), ...uris])];
    if (allUrls.length > maxCount) showToast('info', `You can add up to ${maxCount} photos.`);
    onChange(allUrls.slice(0, maxCount));
  }

  function replacePhoto(uri: string, mediaUrl: string): void {
    onChange(getLatestUrls().map((url) => (url === uri ? mediaUrl : url)));
  }

  return (
    <FieldFrame {...props} errorMessage={errorMessage} counter={`${urls.length} of ${maxCount}`}>
      <View className="flex-row flex-wrap gap-2.5">
        {urls.map((url, index) => (
          <PhotoTile
            key={url}
            url={url}
            label={`photo ${index + 1}`}
            isCover={hasCover && index === 0}
            onUploaded={(mediaUrl) => replacePhoto(url, mediaUrl)}
            onMakeCover={
              hasCover && index > 0 ? () => onChange([url, ...getOtherUrls(url)]) : undefined
            }
            onRemove={() => onChange(getOtherUrls(url))}
          />
        ))}
        {urls.length < maxCount ? (
          <AddPhotoTile label="Add photos" maxCount={maxCount - urls.length} onPick={addPhotos} />
        ) : null}
      </View>
    </FieldFrame>
  );
}
