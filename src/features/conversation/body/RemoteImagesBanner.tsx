import { Image, ImageOff } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';

import { PAGE_MARGIN } from '../layout';
import type { RemoteImages } from './useRemoteImages';

export function BlockedImagesBanner({ onLoad }: { onLoad(): void }): ReactElement {
  return (
    <Banner
      icon={ImageOff}
      message="Images are off"
      action={{ label: 'Load images', onPress: onLoad }}
      style={styles.banner}
    />
  );
}

export function RemoteImagesBanner({ images }: { images: RemoteImages }): ReactElement | null {
  if (!images.areLoaded) return <BlockedImagesBanner onLoad={images.load} />;
  if (!images.canRememberSender) return null;
  return (
    <Banner
      icon={Image}
      message="For this sender"
      action={{ label: 'Always load images', onPress: images.rememberSender }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: PAGE_MARGIN } });
