import { MAX_MEMBER_COUNT } from '@boat-logging/core/costs/cost';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form/text-field';
import { Column } from '../../ui/layout';
import { INVITATION_HINT, INVITEE_INPUT_PROPS } from '../members/input-props';
import type { BoatFormValues } from './boat-form-values';

export function InviteeFields({ control }: { control: Control<BoatFormValues, unknown> }) {
  const { fields, append } = useFieldArray({ control, name: 'invitees' });
  const lastEmail = useWatch({ control, name: 'invitees' }).at(-1)?.email;
  const canAddField = lastEmail !== '' && fields.length < MAX_MEMBER_COUNT - 1;
  return (
    <Column gap="md">
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          {...INVITEE_INPUT_PROPS}
          control={control}
          name={`invitees.${index}.email`}
          label={index === 0 ? "Co-owner's email (optional)" : `Email of co-owner ${index + 1}`}
          hint={index === fields.length - 1 ? INVITATION_HINT : undefined}
        />
      ))}
      {canAddField && (
        <Button
          label="Add another co-owner"
          icon="plus"
          variant="secondary"
          onPress={() => append({ email: '' })}
        />
      )}
    </Column>
  );
}
