import {
  TRIP_NOTES_MAX_LENGTH,
  TRIP_TITLE_MAX_LENGTH,
  type Trip,
} from '@boat-logging/core/trips/trip';
import { getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { useState } from 'react';
import { object } from 'yup';
import { useAccount } from '../../hooks/use-account';
import { getChangedFields } from '../../ui/form/changed-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { createTextSchema } from '../../ui/form/text-schema';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { navigateBack } from '../../ui/navigate-back';
import { updateTrip } from './actions';
import { TripLoader } from './trip-loader';

const schema = object({
  title: createTextSchema('Title', TRIP_TITLE_MAX_LENGTH),
  notes: createTextSchema('Notes', TRIP_NOTES_MAX_LENGTH),
});

function EditTripForm({ trip }: { trip: Trip }) {
  const account = useAccount();
  const tripPath = `/trips/${trip.id}`;
  const [defaultValues] = useState({ title: trip.title, notes: trip.notes });
  const form = useSubmitForm({
    schema,
    defaultValues,
    onSubmit: async (values) => {
      await updateTrip(account, trip.id, getChangedFields(defaultValues, values));
      account.services.showToast({ kind: 'success', message: 'Trip saved' });
      navigateBack(tripPath);
    },
  });

  return (
    <FormScreen title="Edit Trip" parentPath={tripPath} form={form} submitLabel="Save trip">
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder={getTripTitle({ ...trip, title: '' })}
      />
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Crew, sea state, what to remember"
        multiline
      />
    </FormScreen>
  );
}

export function EditTripScreen() {
  return <TripLoader render={(trip) => <EditTripForm trip={trip} />} />;
}
