import type { ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';

interface PhotoPrintProps {
  uri: string;
  width: number;
  style?: StyleProp<ViewStyle>;
  onLoad?: () => void;
  onError?: () => void;
}

// Like a ticket, a print has the same colors in both themes.
const PAPER_COLOR = '#FBFAF5';
const UNEXPOSED_COLOR = '#1B1B20';

export function getPrintHeight(width: number): number {
  return width * 1.24;
}

export function PhotoPrint({
  uri,
  width,
  style,
  onLoad,
  onError,
}: PhotoPrintProps): ReactElement {
  const { colors } = useTheme();
  const frame = {
    width,
    height: getPrintHeight(width),
    padding: width * 0.05,
    paddingBottom: width * 0.15,
    borderRadius: width * 0.015,
    boxShadow: `0 ${width * 0.03}px ${width * 0.1}px ${colors.shadow}`,
  };
  return (
    <View style={[styles.paper, frame, style]}>
      <Image
        testID="photo-print"
        source={{ uri }}
        resizeMode="cover"
        // Android would decode all 2048 pixels for a thumbnail, and fade into a capture.
        resizeMethod="resize"
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        onLoad={onLoad}
        onError={onError}
        style={styles.photo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: PAPER_COLOR },
  photo: { flex: 1, backgroundColor: UNEXPOSED_COLOR },
});
