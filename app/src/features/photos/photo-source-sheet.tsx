import { useState } from 'react';
import { useAction } from '../../hooks/use-action';
import { useServices } from '../../hooks/use-runtime';
import type { PhotoSource } from '../../services/photo-picker';
import { Banner } from '../../ui/banner';
import { LoadingState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

const DENIAL_TEXTS = {
  camera: {
    title: 'The camera is not allowed',
    message: "Choose from your library instead, or allow the camera in your phone's settings.",
  },
  library: {
    title: 'Your library is not allowed',
    message: "Take a photo instead, or allow photos in your phone's settings.",
  },
};

interface PhotoSourceSheetProps {
  pickPhotos: (source: PhotoSource) => Promise<'added' | 'cancelled' | 'denied'>;
  onClose: () => void;
}

export function PhotoSourceSheet({ pickPhotos, onClose }: PhotoSourceSheetProps) {
  const services = useServices();
  const [openSettings] = useAction(() => services.openAppSettings());
  const [deniedSource, setDeniedSource] = useState<PhotoSource>();
  // The sheet stays open during the pick: iOS cannot present a picker while a modal is closing.
  const [selectSource, isPicking] = useAction(async (source: PhotoSource) => {
    if ((await pickPhotos(source)) === 'denied') setDeniedSource(source);
    else onClose();
  });

  return (
    <Sheet title="Add photos" onClose={onClose}>
      {deniedSource && (
        <Banner
          isAlert
          icon="camera-off-outline"
          {...DENIAL_TEXTS[deniedSource]}
          actions={[{ label: 'Open settings', onPress: openSettings }]}
        />
      )}
      {isPicking ? (
        <LoadingState message="Preparing photos" />
      ) : (
        <>
          <ListRow
            title="Take a photo"
            icon="camera-outline"
            onPress={() => selectSource('camera')}
          />
          <ListRow
            title="Choose from library"
            icon="image-multiple-outline"
            onPress={() => selectSource('library')}
          />
        </>
      )}
    </Sheet>
  );
}
