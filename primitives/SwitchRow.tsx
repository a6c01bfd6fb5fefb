import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  subtitle?: string;
  icon?: IconName;
  hasDivider?: boolean;
}

/** A row that is one switch: the whole row is the target. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <Track $isOn={isOn}>
          <Animated.View style={thumbStyle}>
            <Thumb $isOn={isOn} />
          </Animated.View>
        </Track>
      }
    />
  );
}

const Track = styled.View<{ $isOn: boolean }>`
  width: 50px;
  padding: 4px;
  border-radius: 15px;
  align-items: flex-start;
  background-color: ${({ theme, $isOn }) =>
    $isOn ? theme.colors.accent : theme.colors.border};
`;

const Thumb = styled.View<{ $isOn: boolean }>`
  width: 22px;
  height: 22px;
  border-radius: 11px;
  background-color: ${({ theme, $isOn }) =>
    $isOn ? theme.colors.onAccent : theme.colors.textSecondary};
`;
