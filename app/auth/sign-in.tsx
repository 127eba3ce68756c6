import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useSignIn } from '@/hooks/useSignIn';

// Keeps the button in view above the keyboard while the password is typed.
const BUTTON_CLEARANCE = 110;

export function SignInScreen(): ReactElement {
  const { values, fieldErrors, error, busy, change, submit } = useSignIn();
  const [passwordShown, setPasswordShown] = useState(false);
  const passwordField = useRef<TextInput>(null);

  return (
    <SafeAreaView style={{ flex: 1 }}>
      <KeyboardAwareScrollView
        bottomOffset={BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow justify-center gap-4 p-5">
          <View className="items-center pb-2">
            <Logo size={80} />
            <Text role="heading" variant="figure" className="pt-3">
              Kegaroo
            </Text>
            <Text variant="detail" className="text-center">
              Full kegs out, empties home.
            </Text>
          </View>
          {error && <Banner tone="bad" message={error} />}
          <TextField
            label="Email"
            icon="mail"
            value={values.email}
            error={fieldErrors.email?.[0]}
            onChangeText={(email) => change({ email })}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordField.current?.focus()}
          />
          <TextField
            ref={passwordField}
            label="Password"
            icon="lock-closed"
            value={values.password}
            error={fieldErrors.password?.[0]}
            onChangeText={(password) => change({ password })}
            secureTextEntry={!passwordShown}
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submit}
            trailing={
              <IconButton
                icon={passwordShown ? 'eye-off' : 'eye'}
                label={passwordShown ? 'Hide password' : 'Show password'}
                colour="muted"
                onPress={() => setPasswordShown(!passwordShown)}
              />
            }
          />
          <Button label="Sign in" busy={busy} onPress={submit} className="mt-2" />
          <Text variant="caption" className="text-center">
            Accounts are issued by the platform. Ask your dairy if you need one, or a new password.
          </Text>
        </View>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}
