import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

// The shadow is cast by a box that lies clear of the notches and corners, so no
// rectangular edge shows through them.
const INSET = 10;

export function TicketShadow({ scale }: { scale: number }): ReactElement {
  const { colors } = useTheme();
  const boxShadow = `0 ${5 * scale}px ${16 * scale}px ${INSET * scale}px ${colors.shadow}`;
  return (
    <View
      style={[StyleSheet.absoluteFill, { margin: INSET * scale, boxShadow }]}
    />
  );
}
