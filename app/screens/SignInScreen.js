import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../components/Button';
import NewPasswordForm from '../components/forms/NewPasswordForm';
import Logo from '../components/Logo';
import Notice from '../components/Notice';
import SignInForm from '../components/signIn/SignInForm';
import Text from '../components/Text';
import useSession from '../hooks/useSession';
import useSignIn from '../hooks/useSignIn';
import { radius, space, themedStyles, useTheme } from '../theme';

const EXPIRED = 'Your session has ended. Sign in again to keep getting alerts.';
const LAPSED = 'Your session ended before the password was saved. Start again with a new code.';

export default function SignInScreen() {
  const styles = useStyles();
  const { gradients } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { hasExpired } = useSession();
  const signIn = useSignIn();
  const margins = { paddingTop: top + space.xl, paddingBottom: bottom + space.xl };

  return (
    <LinearGradient colors={gradients.signIn} style={styles.fill}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.page, margins]}
        >
          <View style={styles.panel}>
            <View style={styles.brand}>
              <Logo size={64} />
              <Text variant="title" level={1} style={styles.centred}>
                {signIn.isChoosingPassword ? 'Choose a new password' : 'Vending Machine Monitoring'}
              </Text>
            </View>
            {(hasExpired || signIn.hasLapsed) && (
              <Notice tone="warning" icon="clock" text={signIn.hasLapsed ? LAPSED : EXPIRED} />
            )}
            {signIn.isChoosingPassword ? (
              <>
                <NewPasswordForm onSave={signIn.savePassword} />
                <Button label="Not now" variant="plain" onPress={signIn.skipPassword} />
              </>
            ) : (
              signIn.server !== undefined && (
                <SignInForm
                  server={signIn.server}
                  canEditServer={signIn.canEditServer}
                  onRequestCode={signIn.requestCode}
                  onSubmit={signIn.submit}
                />
              )
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
    panel: {
      width: '100%',
      maxWidth: 400,
      gap: space.lg,
      padding: space.xl,
      borderRadius: radius.form,
      backgroundColor: colors.glass,
      boxShadow: shadows.raised,
    },
    brand: { alignItems: 'center', gap: space.md },
    centred: { textAlign: 'center' },
  }),
);
