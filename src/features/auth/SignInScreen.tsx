import { StyleSheet } from 'react-native';

import { EmailForm } from './EmailForm';
import { ExampleCard } from './ExampleCard';
import { LegalLinks } from './LegalLinks';
import { SocialSignIn } from './SocialSignIn';
import {
  Column,
  Headline,
  Logo,
  RiseIn,
  Row,
  Screen,
  ScrollContent,
  Spacer,
  Text,
  useBottomInset,
  useIsNarrowWindow,
} from '../../components';
import { t } from '../../i18n';
import { sizes, spacing } from '../../theme';

export function SignInScreen() {
  const bottomInset = useBottomInset();
  const isNarrow = useIsNarrowWindow();
  return (
    <Screen>
      <ScrollContent bottomInset={bottomInset - spacing.page} keyboardOffset={sizes.button}>
        <Column gap={isNarrow ? 'gap' : 'summaryCard'}>
          <Row style={styles.wordmark}>
            <Logo size={34} />
            <Text variant="heading">{t('common.appName')}</Text>
          </Row>
          <Headline text={t('auth.signIn.headline')} accentText={t('auth.signIn.headlineAccent')} />
          <RiseIn>
            <ExampleCard />
          </RiseIn>
        </Column>
        <Spacer />
        <EmailForm />
        <Column>
          <SocialSignIn />
          <LegalLinks />
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
