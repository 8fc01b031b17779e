import { PLACE_CREDITS } from '@boat-logging/core/places/credits';
import { Linking } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { Section } from '../../ui/section';

export function AboutScreen() {
  const [openUrl] = useAction((url: string) => Linking.openURL(url));
  return (
    <ScrollScreen title="About and Credits" parentPath="/settings">
      <Section title="Safety">
        <ListRow
          icon="map-outline"
          title="Not for navigation"
          subtitle="Boat Logging keeps your log. Its maps are not charts: do not navigate by them."
        />
        <ListRow
          icon="lifebuoy"
          title="Not an emergency service"
          subtitle="In an emergency, call the coastguard on VHF channel 16 or by phone."
        />
      </Section>
      <Section title="Place names">
        {PLACE_CREDITS.map(({ title, text, url }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={text}
            trailing={<Icon name="open-in-new" size={20} />}
            onPress={() => openUrl(url)}
          />
        ))}
      </Section>
    </ScrollScreen>
  );
}
