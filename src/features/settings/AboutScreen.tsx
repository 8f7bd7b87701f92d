import Constants from 'expo-constants';
import { router } from 'expo-router';
import { ArrowLeftRight, BellOff, Database, Smartphone } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BraidMark } from '@/components/BraidMark';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesProvider';
import { spacing } from '@/theme';

export function AboutScreen(): ReactElement {
  const { gatewayUrl } = useServices();
  return (
    <Screen>
      <ScreenHeader title="About" onBack={router.back} />
      <ScreenScrollView>
        <View style={styles.identity}>
          <BraidMark size={84} />
          <Text variant="title" style={styles.name}>
            Braid
          </Text>
          <Text variant="subhead" color="textTertiary">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
        <ListSection title="Your privacy" footer={`This app’s gateway is ${gatewayUrl}`}>
          <ListRow
            title="What stays on this phone"
            subtitle="Your saved mail, contacts, photos and settings. Passwords are stored in the system keychain."
            icon={Smartphone}
            hue="green"
            style={styles.row}
          />
          <ListRow
            title="What the gateway sees"
            subtitle="Braid reaches your mail servers through a gateway. Your password and mail pass through its memory, and it sees which companies’ logos you load."
            icon={ArrowLeftRight}
            hue="blue"
            style={styles.row}
          />
          <ListRow
            title="What the gateway keeps"
            subtitle="No passwords, addresses or mail. Only public logos and server names, and a short-lived code that stops a message from going out twice."
            icon={Database}
            hue="purple"
            style={styles.row}
          />
          <ListRow
            title="Nothing in the background"
            subtitle="Braid has no notifications and no tracking. It checks for mail only while it’s open."
            icon={BellOff}
            hue="orange"
            style={styles.row}
          />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.sm },
  name: { marginTop: spacing.md },
  row: { alignItems: 'flex-start', paddingVertical: 14 },
});
