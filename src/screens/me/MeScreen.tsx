import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Column,
  ConfirmSheet,
  ListGroup,
  ListRow,
  OptionSheet,
  Row,
  ScreenContent,
  ScreenLayout,
  SectionHeader,
  Text,
} from '../../components/common';
import { getCurrentLanguage, LANGUAGE_NAMES } from '../../i18n';
import { useAccount, useSignOut } from '../../services/account';
import { useAppDispatch, useAppSelector } from '../../store';
import { updatePreferences } from '../../store/slices/preferencesSlice';
import { joinDetails } from '../../utils/text';

const LANGUAGES = ['en', 'zh'] as const;
const APPEARANCES = ['system', 'dark', 'light'] as const;

function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <Card>
      <Row>
        <Avatar name={user.name} size={60} />
        <Column gap="none" fill>
          <Text variant="headline">{user.name}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(user.accountNo, ...user.classNames)}
          </Text>
          <Text variant="caption" color="muted">
            {user.phoneMasked}
          </Text>
        </Column>
        <Badge label={t(`common.roles.${user.role}`)} tone="blue" />
      </Row>
    </Card>
  );
}

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | 'signOut' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <ScreenLayout variant="tab" title={t('common.tabs.Me')}>
      <ScreenContent>
        <ProfileCard />
        <SectionHeader title={t('me.settings')} />
        <ListGroup>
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
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('me.signOutTitle')}
          message={t('me.signOutMessage')}
          confirmLabel={t('me.signOut')}
          isDestructive
          onConfirm={signOut}
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
