import { PLACE_CREDITS } from '@boat-logging/core/places/credits';
import { Linking } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { Section, SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';

export function AboutScreen() {
  const [openUrl] = useAction((url: string) => Linking.openURL(url));
  return (
    <ScrollScreen title="About and credits" parentPath="/settings">
      <SectionBody>
        <Text>Boat Logging keeps your log. Its maps are not charts: do not navigate by them.</Text>
      </SectionBody>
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
