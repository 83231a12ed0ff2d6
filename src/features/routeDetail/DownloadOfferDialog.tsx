import type { ReactNode } from 'react';

import { AppDialog } from '@ui/components/AppDialog';

const NO_MAP_TEXTS = {
  title: 'Download the map first?',
  description:
    'Maps don’t download while you follow a route. Without one you still see the route and your position, and you are still warned if you stray.',
};

const PARTIAL_MAP_TEXTS = {
  title: 'Finish the map first?',
  description:
    'Only part of this map is saved, and downloads pause while you follow a route. You are still warned if you stray.',
};

interface DownloadOfferDialogProps {
  isVisible: boolean;
  isMapPartial: boolean;
  onDownload: () => void;
  onFollow: () => void;
  onDismiss: () => void;
}

export function DownloadOfferDialog({
  isMapPartial,
  onDownload,
  onFollow,
  ...dialogProps
}: DownloadOfferDialogProps): ReactNode {
  return (
    <AppDialog
      {...dialogProps}
      {...(isMapPartial ? PARTIAL_MAP_TEXTS : NO_MAP_TEXTS)}
      icon="map-outline"
      actions={[
        { label: 'Download map', icon: 'download', onPress: onDownload },
        { label: 'Follow anyway', onPress: onFollow },
      ]}
    />
  );
}
