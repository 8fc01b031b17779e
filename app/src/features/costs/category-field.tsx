import { SPENDING_CATEGORIES, type SpendingCategory } from '@boat-logging/core/costs/cost';
import { CATEGORY_LABELS } from '@boat-logging/core/costs/cost-labels';
import { Icon } from '../../ui/icon';
import { TileField } from '../../ui/form/tile-field';
import { CATEGORY_ICONS } from './category-icon';

interface CategoryFieldProps {
  value: SpendingCategory;
  onChange: (category: SpendingCategory) => void;
}

export function CategoryField(props: CategoryFieldProps) {
  return (
    <TileField<SpendingCategory>
      {...props}
      label="Category"
      options={SPENDING_CATEGORIES}
      optionLabels={CATEGORY_LABELS}
      columnCount={4}
      renderIcon={(category, isSelected) => (
        <Icon name={CATEGORY_ICONS[category]} color={isSelected ? 'onPanelAccent' : 'accent'} />
      )}
    />
  );
}
