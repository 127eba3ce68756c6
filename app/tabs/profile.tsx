import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SignOutDialog } from '@/app/auth/sign-out-dialog';
import { Screen } from '@/app/frame/screen';
import { FactRow } from '@/components/profile/FactRow';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useDriver } from '@/contexts/DriverContext';
import { useLive } from '@/hooks/useLive';

export function ProfileTab(): ReactElement {
  const { appVersion } = useAppServices().device;
  const { displayName, avatarUrl, dairy, vehicleRego } = useLive(useDriver().profile);
  const [signingOut, setSigningOut] = useState(false);
  return (
    <Screen title="Profile">
      <View className="items-center gap-3 py-2">
        <Avatar name={displayName} url={avatarUrl} size="huge" />
        <Text variant="display" maxFontSizeMultiplier={1.15} className="max-w-full text-center">
          {displayName}
        </Text>
      </View>
      <Card className="gap-4">
        <FactRow icon="business" label="Dairy" value={dairy.name} />
        <FactRow icon="car" label="Vehicle" value={vehicleRego || 'None on record'} />
        <FactRow icon="phone-portrait" label="App version" value={appVersion} />
      </Card>
      <Button
        variant="danger"
        icon="log-out"
        label="Sign out"
        onPress={() => setSigningOut(true)}
      />
      <Text variant="caption" className="text-center">
        To change your details, message your dairy.
      </Text>
      {signingOut && <SignOutDialog onClose={() => setSigningOut(false)} />}
    </Screen>
  );
}
