import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useAccount } from '@/api/account';
import { AccountActions } from '@/components/account/AccountActions';
import { LanguageSetting } from '@/components/account/LanguageSetting';
import { ProfileForm } from '@/components/account/ProfileForm';
import { Avatar, Frame, Txt } from '@/components/common';

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const user = useAccount();
  if (!user) return null;
  return (
    <Frame title={t('settings.title')}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-6 p-6">
        <View className="items-center">
          <Avatar name={user.displayName} colorIndex={0} size={88} />
          <Txt variant="title" className="mt-3 text-center">
            {user.displayName}
          </Txt>
          <Txt variant="small" tone="muted">
            {t(`signedInWith.${user.provider}`, { ns: 'account' })}
          </Txt>
        </View>
        <View className="gap-2">
          <Txt role="heading" variant="section" className="px-2">
            {t('settings.profile')}
          </Txt>
          <ProfileForm user={user} />
        </View>
        <LanguageSetting />
        <AccountActions user={user} />
      </ScrollView>
    </Frame>
  );
}
