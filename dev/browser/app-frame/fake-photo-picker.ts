import { readEachPhoto } from '@boat-logging/app/src/device/read-each-photo';
import { UnreadablePhotoError } from '@boat-logging/app/src/device/unreadable-photo-error';
import type {
  PhotoPicker,
  PhotoSource,
  PickedPhoto,
} from '@boat-logging/app/src/services/photo-picker';
import { PHOTO_MAX_EDGE_PX } from '@boat-logging/core/photos/photo';
import type { Observable } from 'rxjs';
import { renderJpeg } from '../photos/render-jpeg';
import type { PhoneState } from '../simulator/phone-state';
import type { SimulatedPhone } from '../simulator/simulated-phone';
import { showPrompt } from './phone-observables';

async function compressPhoto(file: Blob): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file).catch((error: unknown) => {
    throw new UnreadablePhotoError(error);
  });
  const scale = Math.min(1, PHOTO_MAX_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const jpeg = await renderJpeg({ width, height }, (context) =>
    context.drawImage(bitmap, 0, 0, width, height),
  );
  bitmap.close();
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height, takenAt: null };
}

export function createFakePhotoPicker(
  phone: SimulatedPhone,
  state$: Observable<PhoneState>,
): PhotoPicker {
  const { getState, setState } = phone.store;
  const getPermission = (source: PhotoSource) => getState()[`${source}Permission`];

  return {
    async pickPhotos(source, maxCount) {
      if (getPermission(source) === 'undetermined') await showPrompt(phone, state$, source);
      if (getPermission(source) !== 'granted') return 'denied';
      const files = await new Promise<Blob[]>((onPick) =>
        setState({ photoRequest: { source, onPick } }),
      );
      setState({ photoRequest: null });
      return readEachPhoto(files.slice(0, maxCount), compressPhoto);
    },
    // As on iOS, killing the app also closes its picker.
    getInterruptedPick: () => Promise.resolve([]),
  };
}
