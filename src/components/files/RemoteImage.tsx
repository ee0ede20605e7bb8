import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useDownloadedFile, type RemoteFile } from '../../services/files';
import { radii, spacing, useStyles, useTheme, type Palette } from '../../theme';
import { Icon, Text, Touchable } from '../common';
import { ImageViewer } from './ImageViewer';

/** A preview of an image that needs the user's credentials. A press opens it full screen. */
export function RemoteImage({ path, fileName }: Omit<RemoteFile, 'query'>): ReactElement {
  const { t } = useTranslation();
  const palette = useTheme();
  const styles = useStyles(buildStyles);
  const { data: file, isFetching, refetch } = useDownloadedFile({ path, fileName });
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (file) {
    return (
      <>
        <Touchable
          aria-label={t('files.viewImage', { name: fileName })}
          onPress={() => setIsViewerOpen(true)}
          style={styles.frame}
        >
          <Image
            source={{ uri: file.uri }}
            resizeMode="cover"
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        </Touchable>
        {isViewerOpen && <ImageViewer file={file} onClose={() => setIsViewerOpen(false)} />}
      </>
    );
  }
  return isFetching ? (
    <View style={styles.frame}>
      <ActivityIndicator aria-label={t('common.loading')} color={palette.mutedText} />
    </View>
  ) : (
    <Touchable onPress={() => refetch()} style={styles.frame}>
      <Icon name="refresh" size={24} color="muted" />
      <Text variant="caption" color="muted" centered>
        {t('files.imageFailed')}
      </Text>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      aspectRatio: 16 / 9,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.raised,
      overflow: 'hidden',
    },
  });
