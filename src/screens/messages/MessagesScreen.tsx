import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ThreadList } from '../../components/chat/ThreadList';
import { Column, IconButton, ScreenLayout, SearchField, SegmentedControl } from '../../components/common';
import { ReceivedNoticeList, SentNoticeList } from '../../components/notices/NoticeLists';
import { useAccount } from '../../services/account';
import { useHome } from '../../services/home';
import { spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

type Section = 'notices' | 'chats' | 'sent';

const SECTIONS_BY_ROLE: Record<Schema<'Role'>, Section[]> = {
  student: ['notices', 'chats'],
  teacher: ['notices', 'chats', 'sent'],
  dormManager: ['notices'],
  admin: ['notices', 'sent'],
};

/** Starts a notice for an author, except in the chat list, and otherwise a chat. */
function ComposeButton({
  sections,
  section,
}: {
  sections: Section[];
  section: Section;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (sections.includes('sent') && section !== 'chats') {
    return (
      <IconButton
        icon="create-outline"
        label={t('notices.compose')}
        onPress={() => navigation.navigate('ComposeNotice')}
      />
    );
  }
  if (!sections.includes('chats')) return null;
  return (
    <IconButton
      icon="create-outline"
      label={t('messages.newChat')}
      onPress={() => navigation.navigate('NewChat')}
    />
  );
}

export function MessagesScreen({
  route,
}: StaticScreenProps<{ section?: Section } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = SECTIONS_BY_ROLE[useAccount().user.role];
  const section = sections.find(name => name === route.params?.section) ?? 'notices';
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText?.trim() ?? '');
  const isSearchable = section !== 'chats';
  const isSearching = isSearchable && searchText !== null;

  const home = useHome().data;
  const unreadCounts = { notices: home?.unreadNoticeCount, chats: home?.unreadMessageCount, sent: 0 };
  const getSectionLabel = (name: Section): string =>
    [t(`messages.sections.${name}`), unreadCounts[name]].filter(Boolean).join(' ');

  const actions = (
    <>
      {isSearchable && (
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          label={isSearching ? t('notices.closeSearch') : t('notices.search')}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      )}
      <ComposeButton sections={sections} section={section} />
    </>
  );

  return (
    <ScreenLayout variant="tab" title={t('common.tabs.Messages')} actions={actions}>
      <Column style={styles.controls}>
        {sections.length > 1 && (
          <SegmentedControl
            options={sections.map(value => ({ value, label: getSectionLabel(value) }))}
            value={section}
            onChange={value => navigation.dispatch(CommonActions.setParams({ section: value }))}
          />
        )}
        {isSearching && (
          <SearchField
            autoFocus
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('notices.search')}
          />
        )}
      </Column>
      {section === 'notices' && <ReceivedNoticeList search={search} />}
      {section === 'chats' && <ThreadList />}
      {section === 'sent' && <SentNoticeList search={search} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm } });
