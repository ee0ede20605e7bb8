import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Card } from './Card';
import { ListGroup } from './List';
import { Column, Row } from './Stack';

/** `rows`: a grouped list. `cards`: separate cards. `detail`: a gradient card above a list. */
export type SkeletonShape = 'rows' | 'cards' | 'detail';

function Block(props: { width: DimensionValue; height: number; borderRadius?: number }): ReactElement {
  const { width, height, borderRadius = radii.badge } = props;
  return <View style={{ width, height, borderRadius, backgroundColor: useTheme().raised }} />;
}

function RowSkeleton({ height }: { height?: number }): ReactElement {
  return (
    <Row style={{ height }}>
      <Block width={40} height={40} borderRadius={radii.tile} />
      <Column gap="sm" fill>
        <Block width="35%" height={12} />
        <Block width="65%" height={12} />
      </Column>
    </Row>
  );
}

const ROW_KEYS = [1, 2, 3, 4, 5];

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {shape === 'detail' && <Block width="100%" height={156} borderRadius={radii.gradientCard} />}
      {shape === 'cards' ? (
        ROW_KEYS.map(key => (
          <Card key={key}>
            <RowSkeleton />
            <Block width="100%" height={10} />
          </Card>
        ))
      ) : (
        <ListGroup>
          {ROW_KEYS.map(key => (
            <RowSkeleton key={key} height={64} />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}
