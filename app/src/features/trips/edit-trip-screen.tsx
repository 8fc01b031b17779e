import {
  TRIP_NOTES_MAX_LENGTH,
  TRIP_TITLE_MAX_LENGTH,
  type Trip,
} from '@boat-logging/core/trips/trip';
import {
  formatEngineHours,
  getMaxEngineMs,
  parseEngineMs,
} from '@boat-logging/core/trips/engine-hours';
import { getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { useState } from 'react';
import { object, string } from 'yup';
import { useAccount } from '../../hooks/use-account';
import { getChangedFields } from '../../ui/form/changed-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { FormTextField } from '../../ui/form/text-field';
import { createTextSchema } from '../../ui/form/text-schema';
import { useSubmitForm } from '../../ui/form/use-submit-form';
import { navigateBack } from '../../ui/navigate-back';
import { updateTrip } from './actions';
import { OwnTripLoader } from './trip-loader';

function createSchema(trip: Trip) {
  return object({
    title: createTextSchema('Title', TRIP_TITLE_MAX_LENGTH),
    notes: createTextSchema('Notes', TRIP_NOTES_MAX_LENGTH),
    engineHours: string()
      .defined()
      .test(
        'format',
        'Engine hours must look like 1.5 or 1:30',
        (text) => !Number.isNaN(parseEngineMs(text)),
      )
      .test(
        'max',
        'Engine hours are far more than the trip lasted',
        (text) => !((parseEngineMs(text) ?? 0) > getMaxEngineMs(trip)),
      ),
  });
}

function EditTripForm({ trip }: { trip: Trip }) {
  const account = useAccount();
  const tripPath = `/trips/${trip.id}`;
  const [initialTrip] = useState(trip);
  const { title, notes, engineMs } = initialTrip;
  const form = useSubmitForm({
    schema: createSchema(trip),
    defaultValues: { title, notes, engineHours: formatEngineHours(engineMs) },
    onSubmit: async ({ engineHours, ...text }) => {
      const details = { ...text, engineMs: parseEngineMs(engineHours) };
      await updateTrip(account, trip.id, getChangedFields(initialTrip, details));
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
      <FormTextField
        control={form.control}
        name="engineHours"
        label="Engine hours (optional)"
        hint="Leave it empty to use the estimate"
        inputMode="decimal"
      />
    </FormScreen>
  );
}

export function EditTripScreen() {
  return <OwnTripLoader render={(trip) => <EditTripForm trip={trip} />} />;
}
