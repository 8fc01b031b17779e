import type { ReactNode } from 'react';
import { RecordLoader } from '../../ui/record-loader';
import { observeFloatPlan, type FloatPlan } from './queries';

export function FloatPlanLoader({ render }: { render: (plan: FloatPlan) => ReactNode }) {
  return (
    <RecordLoader
      title="Float Plan"
      parentPath="/"
      observeRecord={observeFloatPlan}
      render={render}
    />
  );
}
