import { useAccount, useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { updateVisibility } from './actions';
import { observeIsVisibilityConfirmed } from './queries';

const CONFIRMED_TEXTS = {
  hidden: { title: 'You are hidden', message: 'Go public to show other boats your position.' },
  public: { title: 'You are public', message: 'Other boats can see you and find you by name.' },
};
const UNCONFIRMED_TEXTS = {
  hidden: { title: 'Not hidden yet', message: 'Others can see you until this phone syncs.' },
  public: { title: 'Not public yet', message: 'You stay hidden until this phone syncs.' },
};

export function VisibilityBanner() {
  const account = useAccount();
  const { visibility } = useUser();
  const isConfirmed = useQuery(observeIsVisibilityConfirmed);
  const isPublic = visibility === 'public';
  const [toggleVisibility] = useAction(() =>
    updateVisibility(account, isPublic ? 'hidden' : 'public'),
  );
  if (isConfirmed === undefined) return null;

  const toggleLabel = isPublic ? 'Hide me' : 'Go public';
  return (
    <Banner
      {...(isConfirmed ? CONFIRMED_TEXTS : UNCONFIRMED_TEXTS)[visibility]}
      icon={isPublic ? 'eye-outline' : 'eye-off-outline'}
      isAlert={!isConfirmed}
      trailing={
        <Button
          label={isConfirmed ? toggleLabel : 'Undo'}
          variant={isPublic || !isConfirmed ? 'secondary' : 'primary'}
          onPress={toggleVisibility}
          style={{ minWidth: 100 }}
        />
      }
    />
  );
}
