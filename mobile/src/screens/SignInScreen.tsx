import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeStep } from '../components/auth/CodeStep';
import { EmailStep } from '../components/auth/EmailStep';
import { Logo } from '../components/auth/Logo';
import { AppText } from '../components/ui/AppText';
import { Banner } from '../components/ui/Banner';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { useSessionStore } from '../store/sessionStore';
import { spacing } from '../theme/tokens';

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const wasRevoked = useSessionStore((state) => state.wasRevoked);
  return (
    <Screen>
      <View style={styles.brand}>
        <Logo />
        <AppText role="heading" variant="title">
          Foyer
        </AppText>
        <AppText color="neutral" align="center">
          Answer the door, wherever you are.
        </AppText>
      </View>
      {wasRevoked && (
        <Banner
          tone="warning"
          message="This phone was signed out, so it will not ring. Sign in again, or ask your administrator."
        />
      )}
      <Card isPadded>
        {codeRecipient === null ? (
          <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={setCodeRecipient} />
        ) : (
          <CodeStep email={codeRecipient} onBack={() => setCodeRecipient(null)} />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
