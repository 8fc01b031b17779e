import type { Cost } from '@boat-logging/core/costs/cost';
import {
  CATEGORY_LABELS,
  describePeriod,
  SPLIT_LABELS,
} from '@boat-logging/core/costs/cost-labels';
import { formatAmount, formatMoney } from '@boat-logging/core/costs/money';
import { formatDate } from '@boat-logging/core/format/time';
import { getMemberLabel, getMemberName } from '@boat-logging/core/members/member-names';
import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { IconLabel } from '../../ui/icon-label';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { Readout, ReadoutRow } from '../../ui/readout';
import { ScrollScreen } from '../../ui/screen';
import { Section, SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { TitlePanel } from '../../ui/title-panel';
import { SyncStateLabel } from '../sync-status/sync-state-label';
import { deleteCost } from './actions';
import { CATEGORY_ICONS } from './category-icon';
import { getCostTitle } from './cost-title';
import { CostLoader } from './loaders';
import { PartsList } from './parts-list';
import type { SyndicateCost } from './queries';

function DeleteCostButton({ cost }: { cost: Cost }) {
  const account = useAccount();
  const noun = cost.category === 'repayment' ? 'repayment' : 'cost';
  return (
    <ConfirmActionButton
      label={`Delete ${noun}`}
      variant="destructive"
      confirmation={{
        title: `Delete this ${noun}?`,
        message: `This takes ${formatMoney(cost)} out of the ledger and its balances. It cannot be undone.`,
        confirmLabel: 'Delete',
      }}
      successMessage={`Deleted the ${noun}`}
      runAction={async () => {
        await deleteCost(account, cost.id);
        navigateBack(`/boats/${cost.boatId}/costs`);
      }}
    />
  );
}

function CostSummary({ cost, syndicate: { members } }: SyndicateCost) {
  const title = getCostTitle(cost, members);
  const category = CATEGORY_LABELS[cost.category];
  const date = formatDate(cost.date);
  const isRepayment = cost.category === 'repayment';
  return (
    <>
      <TitlePanel
        title={title}
        subtitle={isRepayment || title === category ? date : `${category} · ${date}`}
        illustration={<Icon name={CATEGORY_ICONS[cost.category]} size={44} color="onPanelAccent" />}
      />
      <ReadoutRow>
        <Readout
          label={isRepayment ? 'Amount' : `Paid by ${getMemberLabel(members, cost.payerId, 'you')}`}
          value={formatAmount(cost)}
          unit={cost.currency}
          size="figureLarge"
        />
      </ReadoutRow>
    </>
  );
}

function CostDetail({ cost, syndicate }: SyndicateCost) {
  const { members } = syndicate;
  const isAuthor = cost.authorId === useAccount().userId;
  const isRepayment = cost.category === 'repayment';
  return (
    <ScrollScreen
      title={isRepayment ? 'Repayment' : 'Cost'}
      parentPath={`/boats/${cost.boatId}/costs`}
      actions={
        isAuthor && (
          <IconButton
            label="Edit"
            icon="pencil-outline"
            onPress={() => router.push(`/costs/${cost.id}/edit`)}
          />
        )
      }
    >
      <CostSummary cost={cost} syndicate={syndicate} />
      {isRepayment && cost.note !== '' && (
        <SectionBody>
          <Text>{cost.note}</Text>
        </SectionBody>
      )}
      {!isRepayment && members.length > 1 && (
        <Section
          title={`Split ${SPLIT_LABELS[cost.split]}`}
          detail={cost.period ? describePeriod(cost.period) : undefined}
        >
          <PartsList cost={cost} members={members} />
        </Section>
      )}
      <Column gap="lg" padding="lg">
        {isAuthor ? (
          <>
            <SyncStateLabel syncState={cost.syncState} />
            <DeleteCostButton cost={cost} />
          </>
        ) : (
          <IconLabel
            icon="lock-outline"
            text={`Only ${getMemberName(members, cost.authorId)}, who entered this, can change it`}
          />
        )}
      </Column>
    </ScrollScreen>
  );
}

export function CostDetailScreen() {
  return <CostLoader render={(record) => <CostDetail {...record} />} />;
}
