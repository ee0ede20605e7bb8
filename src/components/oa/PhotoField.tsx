import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { radii } from '../../theme';
import { Banner, Button, Field, IconButton, ListGroup, ListRow, Row } from '../common';

interface PhotoFieldProps {
  value: LocalFile | null;
  onChange(value: LocalFile | null): void;
}

export function PhotoField({ value, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { pickers, links } = useDevice();
  const [failure, setFailure] = useState<'denied' | 'failed' | null>(null);

  async function pickPhoto(source: 'camera' | 'library'): Promise<void> {
    const result = await pickers.pickImage(source);
    setFailure(result.status === 'denied' || result.status === 'failed' ? result.status : null);
    if (result.status === 'picked') onChange(result.file);
  }

  return (
    <Field label={t('oa.photoOptional')} error={failure === 'failed' ? t('oa.photoFailed') : undefined}>
      {value ? (
        <ListGroup>
          <ListRow
            title={t('oa.photoAttached')}
            leading={<Image source={{ uri: value.uri }} style={styles.thumbnail} />}
            action={
              <IconButton
                icon="trash-outline"
                color="red"
                label={t('oa.removePhoto')}
                onPress={() => onChange(null)}
              />
            }
          />
        </ListGroup>
      ) : (
        <Row gap="sm" align="stretch">
          <Button
            fill
            compact
            variant="secondary"
            icon="camera-outline"
            label={t('oa.camera')}
            onPress={() => pickPhoto('camera')}
          />
          <Button
            fill
            compact
            variant="secondary"
            icon="images-outline"
            label={t('oa.library')}
            onPress={() => pickPhoto('library')}
          />
        </Row>
      )}
      {failure === 'denied' && (
        <Banner
          tone="amber"
          icon="camera-outline"
          message={t('oa.cameraDenied')}
          onPress={links.openSettings}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radii.tile },
});
