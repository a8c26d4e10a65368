import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { isMediaUrl, uploadImage } from '@/api';
import { useDeviceServices } from '@/device';
import { useApi } from '@/runtime';

import { Cover } from '../media/Cover';
import { Badge } from '../primitives/Badge';
import { Icon } from '../primitives/Icon';
import { ProgressBar } from '../primitives/ProgressBar';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface PhotoUploadProps {
  /** A media URL, or the URI of a local file, which the tile uploads. */
  url: string;
  label: string;
  onUploaded: (mediaUrl: string) => void;
}

/** Starts the upload when it mounts, and shows its progress or a Retry button. */
function UploadOverlay({ url, label, onUploaded }: PhotoUploadProps): ReactNode {
  const api = useApi();
  const { files } = useDeviceServices();
  const [progress, setProgress] = useState(0);
  const { mutate: startUpload, isError } = useMutation({
    mutationFn: async () => uploadImage(api, await files.createUploadPart(url), setProgress),
    onSuccess: (mediaUrl) => onUploaded(mediaUrl),
  });
  useEffect(() => startUpload(), [startUpload]);

  if (!isError) {
    return (
      <View className="absolute inset-0 justify-center bg-scrim px-3">
        <ProgressBar label={`Uploading ${label}`} fraction={progress} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Retry ${label}`}
      onPress={() => startUpload()}
      fillsHeight
      containerClassName="absolute inset-0"
      className="items-center justify-center bg-scrim pt-3"
    >
      <Icon name="refresh" size={22} color="white" />
      <Text variant="caption" weight="semibold" color="white">
        Retry
      </Text>
    </Touchable>
  );
}

interface PhotoTileProps extends PhotoUploadProps {
  isCover?: boolean;
  sizeClassName?: string;
  onMakeCover?: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  isCover,
  sizeClassName = 'size-24',
  onMakeCover,
  onRemove,
  ...uploadProps
}: PhotoTileProps): ReactNode {
  const { url, label } = uploadProps;
  const isUploaded = isMediaUrl(url);
  return (
    <Cover
      url={url}
      illustration="camera"
      gradientKey={label}
      className={`rounded-md ${sizeClassName}`}
    >
      {isUploaded ? null : <UploadOverlay {...uploadProps} />}
      {isUploaded && isCover ? (
        <Badge tone="primary" label="Cover" className="absolute bottom-1.5 left-1.5" />
      ) : null}
      {isUploaded && onMakeCover ? (
        <Touchable
          aria-label={`Make cover: ${label}`}
          onPress={onMakeCover}
          containerClassName="absolute inset-x-0 bottom-0"
          className="h-11 justify-end"
        >
          <Text
            variant="caption"
            weight="semibold"
            color="white"
            allowFontScaling={false}
            className="bg-scrim py-1 text-center"
          >
            Make cover
          </Text>
        </Touchable>
      ) : null}
      <Touchable
        aria-label={`Remove ${label}`}
        onPress={onRemove}
        containerClassName="absolute right-0 top-0"
        className="size-11 items-end p-1"
      >
        <View className="size-6 items-center justify-center rounded-full bg-scrim">
          <Icon name="close" size={15} color="white" />
        </View>
      </Touchable>
    </Cover>
  );
}
