import {
  useCallback,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StreetMapProps } from '../../platform';
import { spacing } from '../../theme';
import { MapButton } from './MapButton';
import { StreetMapNote } from './StreetMapNote';

/** The map library reports no tile errors, so silence for this long counts as one. */
export const TILE_TIMEOUT_MS = 12_000;

interface StreetMapLayerProps extends Omit<StreetMapProps, 'onLoaded'> {
  StreetMap: ComponentType<StreetMapProps>;
  /** Covers the street map until its tiles are drawn. */
  canvas: ReactNode;
  onHide: () => void;
}

export function StreetMapLayer({
  StreetMap,
  canvas,
  onHide,
  ...streetMapProps
}: StreetMapLayerProps): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const handleLoaded = useCallback(() => setStatus('loaded'), []);

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('failed'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return (
    <>
      {status !== 'failed' && (
        // A flattened view would reparent the native map when `aria-hidden` changes.
        <View
          collapsable={false}
          aria-hidden={status === 'loading'}
          style={StyleSheet.absoluteFill}
        >
          <StreetMap {...streetMapProps} onLoaded={handleLoaded} />
        </View>
      )}
      {status !== 'loaded' && canvas}
      {status === 'loading' && (
        <StreetMapNote icon="map-outline" title={t('map.streetMap.loading')} />
      )}
      {status === 'failed' && (
        <StreetMapNote
          icon="refresh"
          title={t('map.streetMap.failed')}
          caption={t('common.tryAgain')}
          onPress={() => setStatus('loading')}
        />
      )}
      {status === 'loaded' && (
        <View style={styles.hideButton}>
          <MapButton icon="eye-off-outline" label={t('map.streetMap.hide')} onPress={onHide} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hideButton: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
