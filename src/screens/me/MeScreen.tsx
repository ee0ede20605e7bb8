import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  ListGroup,
  ListRow,
  OptionSheet,
  ScreenContent,
  ScreenLayout,
  SectionHeader,
  Text,
} from '../../components/common';
import { BiometricUnlockRow } from '../../components/me/BiometricUnlockRow';
import { ProfileCard } from '../../components/users/ProfileCard';
import { useDevice } from '../../device/DeviceContext';
import { getCurrentLanguage, LANGUAGE_NAMES } from '../../i18n';
import { useAccount, useSignOut } from '../../services/account';
import { useAppDispatch, useAppSelector } from '../../store';
import { updatePreferences } from '../../store/slices/preferencesSlice';
import { joinDetails } from '../../utils/text';

const LANGUAGES = ['en', 'zh'] as const;
const APPEARANCES = ['system', 'dark', 'light'] as const;

function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isPending, setIsPending] = useState(false);
  const confirmSignOut = (): void => {
    setIsPending(true);
    void signOut();
  };
  return (
    <ConfirmSheet
      title={t('me.signOutTitle')}
      message={t('me.signOutMessage')}
      confirmLabel={t('me.signOut')}
      isDestructive
      mutation={{ isPending, error: null }}
      onConfirm={confirmSignOut}
      onClose={onClose}
    />
  );
}

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, school } = useAccount();
  const { appVersion } = useDevice();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const mutedCount = useAppSelector(state => state.preferences.mutedCategories.length);
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | 'signOut' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <ScreenLayout variant="tab" title={t('common.tabs.Me')}>
      <ScreenContent>
        <ProfileCard user={user} />
        <SectionHeader title={t('me.privacy')} />
        <ListGroup>
          <ListRow
            icon="eye"
            tone="blue"
            title={t('locate.lookups.title')}
            onPress={() => navigation.navigate('LocateLookups')}
          />
          <BiometricUnlockRow />
          <ListRow
            icon="key"
            tone="amber"
            title={t('me.security')}
            onPress={() => navigation.navigate('Security')}
          />
        </ListGroup>
        <SectionHeader title={t('me.settings')} />
        <ListGroup>
          <ListRow
            icon="notifications"
            tone="red"
            title={t('me.notifications')}
            value={mutedCount > 0 ? t('me.notificationsMuted', { total: mutedCount }) : undefined}
            onPress={() => navigation.navigate('NotificationPreferences')}
          />
          <ListRow
            icon="language"
            tone="violet"
            title={t('me.language')}
            value={LANGUAGE_NAMES[getCurrentLanguage()]}
            onPress={() => setOpenSheet('language')}
          />
          <ListRow
            icon="contrast"
            tone="teal"
            title={t('me.appearance')}
            value={t(`me.appearances.${appearance}`)}
            onPress={() => setOpenSheet('appearance')}
          />
        </ListGroup>
        <Button variant="destructive" label={t('me.signOut')} onPress={() => setOpenSheet('signOut')} />
        <Text variant="small" color="muted" centered>
          {joinDetails(school.name, t('me.version', { version: appVersion }))}
        </Text>
      </ScreenContent>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('me.language')}
          options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={getCurrentLanguage()}
          onChange={language => dispatch(updatePreferences({ language }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('me.appearance')}
          options={APPEARANCES.map(value => ({ value, label: t(`me.appearances.${value}`) }))}
          value={appearance}
          onChange={value => dispatch(updatePreferences({ appearance: value }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </ScreenLayout>
  );
}
