import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenRoom } from '../../services/rooms';
import type { Schema } from '../../types/api';
import { Badge, ErrorBanner, ListGroup, ListRow, SectionHeader, SwitchRow } from '../common';
import { CloseRoomSheet } from './CloseRoomSheet';

/** An existing room's terminal, and whether it is open. Opening and closing take effect without "Save". */
export function RoomStatusSection({ room }: { room: Schema<'AdminRoom'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRoom = useOpenRoom(room.id);
  const [isClosing, setIsClosing] = useState(false);
  const isOnline = room.terminalStatus === 'online';

  function openTerminal(): void {
    if (room.terminal) navigation.navigate('TerminalDetail', { terminalId: room.terminal.id });
    else navigation.navigate('RegisterTerminal', { roomId: room.id });
  }

  return (
    <>
      <SectionHeader title={t('rooms.status')} />
      <ListGroup>
        <SwitchRow
          icon={room.open ? 'lock-open' : 'lock-closed'}
          tone={room.open ? 'green' : 'red'}
          title={t('rooms.open')}
          subtitle={room.open ? t('rooms.openHint') : t('rooms.closedHint')}
          value={room.open}
          disabled={openRoom.isPending}
          onChange={isOpen => (isOpen ? openRoom.submit() : setIsClosing(true))}
        />
        <ListRow
          icon="hardware-chip"
          tone="teal"
          title={room.terminal?.name ?? t('rooms.noTerminal')}
          subtitle={room.terminal ? t('rooms.terminal') : t('rooms.noTerminalHint')}
          trailing={
            room.terminal && (
              <Badge
                tone={isOnline ? 'green' : 'amber'}
                label={isOnline ? t('rooms.online') : t('rooms.offline')}
              />
            )
          }
          onPress={openTerminal}
        />
      </ListGroup>
      <ErrorBanner error={openRoom.error} />
      {isClosing && <CloseRoomSheet room={room} onClose={() => setIsClosing(false)} />}
    </>
  );
}
