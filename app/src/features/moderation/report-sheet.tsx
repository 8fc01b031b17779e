import {
  moderationRoutes,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  type ReportReason,
  type ReportTarget,
} from '@boat-logging/core/moderation/routes';
import { useController } from 'react-hook-form';
import { object, string } from 'yup';
import { useAccount } from '../../hooks/use-account';
import { FieldMessage } from '../../ui/form/field';
import { SubmitButton } from '../../ui/form/submit-button';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { Column } from '../../ui/layout';
import { RadioRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

const REASON_EXAMPLES: Record<ReportReason, string> = {
  spam: 'Adverts, fraud or a fake account',
  abuse: 'Threats, bullying or unwanted contact',
  offensive: 'Hateful, violent or sexual',
  falseAlarm: 'A hoax call for help, or unsafe advice',
  other: 'Anything we should look at',
};

const schema = object({ reason: string().oneOf(REPORT_REASONS).required('Choose a reason') });

interface ReportSheetProps {
  target: ReportTarget;
  onClose: () => void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps) {
  const { api, services } = useAccount();
  const form = useSubmitForm({
    schema,
    defaultValues: {},
    onSubmit: async ({ reason }) => {
      await api.sendRequest(moderationRoutes.createReport, { body: { target, reason } });
      services.showToast({ kind: 'success', message: 'Report sent. Thank you' });
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  return (
    <Sheet title={`Report ${target.kind}`} onClose={onClose}>
      {REPORT_REASONS.map((reason) => (
        <RadioRow
          key={reason}
          title={REPORT_REASON_LABELS[reason]}
          subtitle={REASON_EXAMPLES[reason]}
          isChecked={reason === field.value}
          onPress={() => field.onChange(reason)}
        />
      ))}
      <Column gap="md" padding="lg">
        <FieldMessage hint="They won't be told who reported." error={fieldState.error?.message} />
        <SubmitButton label="Send report" form={form} />
      </Column>
    </Sheet>
  );
}
