import { Camera } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '@/theme';

import { getFloatingStyle } from '../controlAppearance';
import { SpringPressable } from '../SpringPressable';
import { usePhotoEditor } from './usePhotoEditor';

export const LARGE_AVATAR_SIZE = 96;

interface EditablePictureProps {
  email: string;
  children: ReactNode;
}

/** Makes a large picture the button that chooses or removes the photo of `email`. */
export function EditablePicture({ email, children }: EditablePictureProps): ReactElement {
  const theme = useTheme();
  const { label, editPhoto } = usePhotoEditor(email);

  return (
    <SpringPressable aria-label={label} onPress={editPhoto} style={styles.picture}>
      {children}
      <View style={[styles.badge, getFloatingStyle(theme)]}>
        <Camera size={16} color={theme.colors.textPrimary} />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
