import type { ReportTarget } from '@boat-logging/core/moderation/routes';
import type { Profile } from '@boat-logging/core/profiles/profile';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { BlockButton } from '../blocks/block-button';
import { ReportSheet } from './report-sheet';

interface SafetyActionsProps {
  profile: Profile;
  isBlocked?: boolean;
  /** Defaults to the user of `profile`. */
  reportTarget?: ReportTarget;
}

/** Report and Block, side by side. */
export function SafetyActions({
  profile,
  isBlocked = false,
  reportTarget = { kind: 'user', id: profile.id },
}: SafetyActionsProps) {
  const reportSheet = useDisclosure();
  return (
    <Row isWrapping gap="sm">
      <Button
        label="Report"
        icon="flag-outline"
        variant="secondary"
        onPress={reportSheet.open}
        style={styles.button}
      />
      <BlockButton profile={profile} isBlocked={isBlocked} style={styles.button} />
      {reportSheet.isOpen && <ReportSheet target={reportTarget} onClose={reportSheet.close} />}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
