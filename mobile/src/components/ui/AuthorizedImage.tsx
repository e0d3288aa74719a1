import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getAuthHeaders } from '../../api/client';
import { getServices } from '../../services';
import { useConnectivityStore } from '../../store/connectivityStore';
import { createStylesHook } from '../../theme/ThemeProvider';
import { logError } from '../../utils/errors';
import { Icon, type IconName } from './Icon';

interface Props {
  /** An image URL as the API returns it. Null shows the placeholder. */
  url: string | null;
  label: string;
  placeholderIcon?: IconName;
  resizeMode?: 'cover' | 'contain';
  blurRadius?: number;
  style: StyleProp<ViewStyle>;
}

export function AuthorizedImage({
  url,
  label,
  placeholderIcon = 'image-outline',
  resizeMode = 'cover',
  blurRadius,
  style,
}: Props): ReactNode {
  const [loadedImage, setLoadedImage] = useState<{ url: string; uri: string } | null>(null);
  const isConnected = useConnectivityStore((state) => state.isConnected);

  useEffect(() => {
    if (!url) return;
    const { imageCache, config } = getServices();
    let isCurrent = true;
    imageCache.loadImage({ url: config.apiUrl + url, headers: getAuthHeaders() }).then((uri) => {
      if (isCurrent) setLoadedImage({ url, uri });
    }, logError);
    return () => {
      isCurrent = false;
    };
  }, [url, isConnected]);

  // The comparison prevents a recycled row from showing its previous row's image.
  const uri = loadedImage?.url === url ? loadedImage.uri : null;
  return (
    <View style={[useStyles().frame, style]}>
      {uri ? (
        <Image
          accessible
          role="img"
          aria-label={label}
          source={{ uri }}
          resizeMode={resizeMode}
          blurRadius={blurRadius}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={placeholderIcon} color="neutral" />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.neutralContainer,
  },
}));
