import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { usePhotoUri } from '@/hooks/gifts/usePhotoUri';
import { useTexts } from '@/hooks/useTexts';
import { radius, size as sizes } from '@/theme/metrics';
import { Icon } from '../ui/Icon';

type Props = { name: string | undefined; size?: number };

/** A gift's photo, or a placeholder when it has none or the file is missing. */
export function GiftPhoto({ name, size = sizes.thumbnail }: Props) {
  const styles = useStyles();
  const { t } = useTexts();
  const uri = usePhotoUri(name);
  const [brokenUri, setBrokenUri] = useState<string>();
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {uri && uri !== brokenUri ? (
        <Image
          source={uri}
          recyclingKey={name}
          cachePolicy="memory"
          accessibilityLabel={t('gifts.photo.title')}
          onError={() => setBrokenUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={name ? 'image-outline' : 'gift-outline'} size={28} tone="outline" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.tile,
  },
}));
