import type { BoatDetails } from '@boat-logging/core/boats/boat';
import { Controller } from 'react-hook-form';
import { useServices } from '../../hooks/use-runtime';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { navigateBack } from '../../ui/navigate-back';
import { boatFormSchema, toBoatDetails, toBoatFormValues } from './boat-form-values';
import { BoatTypeField } from './boat-type-field';
import { HomePortField } from './home-port-field';

interface BoatFormProps {
  title: string;
  initialDetails: BoatDetails;
  saveBoat: (details: BoatDetails) => Promise<unknown>;
}

export function BoatForm({ title, initialDetails, saveBoat }: BoatFormProps) {
  const { showToast } = useServices();
  const form = useSubmitForm({
    schema: boatFormSchema,
    defaultValues: toBoatFormValues(initialDetails),
    onSubmit: async (values) => {
      await saveBoat(toBoatDetails(values));
      showToast({ kind: 'success', message: 'Boat saved' });
      navigateBack('/boats');
    },
  });

  return (
    <FormScreen title={title} parentPath="/boats" form={form} submitLabel="Save boat">
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="type"
        render={({ field }) => <BoatTypeField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={form.control}
        name="lengthM"
        label="Length in metres (optional)"
        inputMode="decimal"
      />
      <Controller
        control={form.control}
        name="homePort"
        render={({ field }) => <HomePortField value={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}
