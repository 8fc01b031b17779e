import type { ThreadDetails } from '@boat-logging/core/chat/routes';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { BlockButton } from '../blocks/block-button';
import { ReportSheet } from '../moderation/report-sheet';

export function ThreadMenu({
  thread: { id, title, peer, isPeerBlocked },
}: {
  thread: ThreadDetails;
}) {
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  if (!peer) {
    return (
      <IconButton
        label="Open group"
        icon="map-outline"
        onPress={() => router.navigate(`/groups/${id}`)}
      />
    );
  }

  const openProfile = () => {
    closeSheet();
    router.navigate(`/profiles/${peer.id}`);
  };
  return (
    <>
      <IconButton label="More" icon="dots-vertical" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={title} onClose={closeSheet}>
          <Column gap="sm" padding="lg">
            <Button label="View profile" variant="secondary" onPress={openProfile} />
            <Button label="Report" variant="secondary" onPress={() => setOpenSheet('report')} />
            <BlockButton profile={peer} isBlocked={isPeerBlocked} />
          </Column>
        </Sheet>
      )}
      {openSheet === 'report' && (
        <ReportSheet target={{ kind: 'user', id: peer.id }} onClose={closeSheet} />
      )}
    </>
  );
}
