import {
  DELETION_EFFECTS,
  FLOAT_PLAN_EFFECT,
} from '@boat-logging/core/account-deletion/deletion-effects';
import { router } from 'expo-router';
import { useState } from 'react';
import { useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import { useRuntime } from '../../hooks/use-runtime';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { observeOpenFloatPlans } from '../float-plans/queries';
import { DeletionForm, type ProofKind } from './deletion-form';

export function DeleteAccountScreen() {
  const { auth, services } = useRuntime();
  const { email } = useUser();
  const floatPlans = useQuery(observeOpenFloatPlans) ?? [];
  const [proofKind, setProofKind] = useState<ProofKind>('password');
  const [requestCode, isRequestingCode] = useAction(async () => {
    await auth.requestDeletionCode({ email });
    setProofKind('code');
    services.showToast({ kind: 'success', message: 'Code sent' });
  });

  return (
    <ScrollScreen title="Delete Account" parentPath="/settings">
      {floatPlans.length > 0 && (
        <Banner
          isAlert
          icon="lifebuoy"
          title="Your float plan is open"
          message={FLOAT_PLAN_EFFECT}
        />
      )}
      <Section title="What happens">
        {DELETION_EFFECTS.map(({ title, text }) => (
          <ListRow key={title} title={title}>
            <Text color="textMuted">{text}</Text>
          </ListRow>
        ))}
        <ListRow
          icon="download"
          title="Export my data first"
          onPress={() => router.push('/export')}
        />
      </Section>
      <Column gap="md" padding="lg">
        <DeletionForm key={proofKind} proofKind={proofKind} />
        <Button
          label={proofKind === 'code' ? 'Send a new code' : 'Email me a code instead'}
          variant="plain"
          isBusy={isRequestingCode}
          onPress={requestCode}
        />
      </Column>
    </ScrollScreen>
  );
}
