import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../theme/tokens';

const TOPICS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'camera-outline',
    title: 'The camera',
    text: 'Cards are read on your phone. No picture is saved or sent anywhere.',
  },
  {
    icon: 'cloud-lock-outline',
    title: 'What we store',
    text: 'Your email, display name, collection, decks and wanted list, so that they sync. Your password is stored only as a hash, and everything travels encrypted.',
  },
  {
    icon: 'link-variant',
    title: 'Your shared binder',
    text: 'It is off until you turn it on. It shows your display name, cards and their value, never your email, locations, notes or purchase prices.',
  },
  {
    icon: 'bullhorn-outline',
    title: 'Ads',
    text: "Banners come from our own server and are not chosen for you. There is no ad network, and we don't track you or sell your data.",
  },
  {
    icon: 'domain',
    title: 'Other companies',
    text: "Crash reports go to Google's Firebase Crashlytics, without your email, password or cards. Google's text reader may send Google usage statistics. Apple handles Sign in with Apple. Card pictures load from the catalogue's image host, which sees your IP address.",
  },
  {
    icon: 'delete-outline',
    title: 'Leaving',
    text: 'In Settings you can export your collection at any time, and delete your account with all its data.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Privacy" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {TOPICS.map(({ icon, title, text }) => (
          <Panel key={title} style={styles.topic}>
            <Icon name={icon} color="primary" />
            <View style={styles.text}>
              <AppText role="heading" variant="name">
                {title}
              </AppText>
              <AppText color="onSurfaceVariant">{text}</AppText>
            </View>
          </Panel>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.xs },
  topic: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
