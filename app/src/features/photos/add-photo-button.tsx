import { useAccount } from '../../hooks/use-account';
import { useDisclosure } from '../../hooks/use-disclosure';
import type { PhotoSource } from '../../services/photo-picker';
import { Button, type ButtonProps } from '../../ui/button';
import { addPhotos } from './actions';
import { PhotoSourceSheet } from './photo-source-sheet';

export function AddPhotoButton({
  tripId,
  ...button
}: Omit<ButtonProps, 'onPress'> & { tripId: string }) {
  const account = useAccount();
  const sheet = useDisclosure();

  async function pickPhotos(source: PhotoSource) {
    const result = await addPhotos(account, { tripId, source });
    if (result === 'added')
      account.services.showToast({ kind: 'success', message: 'Added to the log' });
    return result;
  }

  return (
    <>
      <Button icon="camera-outline" {...button} onPress={sheet.open} />
      {sheet.isOpen && <PhotoSourceSheet pickPhotos={pickPhotos} onClose={sheet.close} />}
    </>
  );
}
