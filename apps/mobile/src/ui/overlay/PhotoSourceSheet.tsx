import type { ReactNode } from 'react';

import { useDeviceServices, type ImageSource } from '@/device';
import { showToast } from '@/lib';

import { ActionSheet } from './ActionSheet';
import type { SheetProps } from './Sheet';
import { useSettingsPrompt } from './useSettingsPrompt';

interface PhotoSourceSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  maxCount: number;
  /** Receives one or more local URIs. */
  onPick: (uris: string[]) => void;
}

export function PhotoSourceSheet({
  maxCount,
  onPick,
  ...sheetProps
}: PhotoSourceSheetProps): ReactNode {
  const { imagePicker, crashReporter } = useDeviceServices();
  const promptForSettings = useSettingsPrompt();

  async function pickPhotos(source: ImageSource): Promise<void> {
    try {
      const result = await imagePicker.pickImages(source, maxCount);
      if (result.status === 'denied') {
        const title = source === 'camera' ? 'Camera access is off' : 'Photo access is off';
        promptForSettings(title, 'Allow it in Settings to add a photo.');
      } else if (result.uris.length > 0) {
        onPick(result.uris);
      }
    } catch (error) {
      crashReporter.captureError(error);
      showToast('error', 'We couldn’t open that photo. Try another one.');
    }
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={maxCount === 1 ? 'Add a photo' : 'Add photos'}
      actions={[
        { label: 'Take a photo', icon: 'camera-outline', onPress: () => pickPhotos('camera') },
        {
          label: 'Choose from library',
          icon: 'images-outline',
          onPress: () => pickPhotos('library'),
        },
      ]}
    />
  );
}
