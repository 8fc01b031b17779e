import { router } from 'expo-router';
import { useQuery } from '../../hooks/use-observable';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Touchable } from '../../ui/touchable';
import { useLocalClock } from '../sharing/use-local-clock';
import { NoticeRow } from '../track/notice-row';
import { describeFloatPlan } from './float-plan-status';
import { observeOpenFloatPlans, type FloatPlan } from './queries';

/** The plan's status, which opens the plan when pressed. */
function FloatPlanRow({ plan }: { plan: FloatPlan }) {
  const status = describeFloatPlan(plan, useLocalClock());
  const openPlan = () => router.push(`/float-plans/${plan.id}`);
  if (!status.isAlert) return <NoticeRow {...status} icon="lifebuoy" onPress={openPlan} />;
  return (
    <Touchable onPress={openPlan}>
      <Banner {...status} icon="alert" trailing={<Icon name="chevron-right" />} />
    </Touchable>
  );
}

export function OpenFloatPlans() {
  return useQuery(observeOpenFloatPlans)?.map((plan) => <FloatPlanRow key={plan.id} plan={plan} />);
}
