import type { ReportTarget } from '@boat-logging/core/moderation/routes';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Button, type ButtonProps } from '../../ui/button';
import { ReportSheet } from './report-sheet';

export function ReportButton({
  target,
  style,
}: Pick<ButtonProps, 'style'> & { target: ReportTarget }) {
  const sheet = useDisclosure();
  return (
    <>
      <Button
        label="Report"
        icon="flag-outline"
        variant="secondary"
        onPress={sheet.open}
        style={style}
      />
      {sheet.isOpen && <ReportSheet target={target} onClose={sheet.close} />}
    </>
  );
}
