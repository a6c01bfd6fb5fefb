import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { spacing } from '../theme/tokens';

interface TabIcons {
  selected: IconName;
  unselected: IconName;
}

/** The Log tab has no entry: it is the filled button in the middle. */
const TAB_ICONS: Record<string, TabIcons> = {
  Archive: {
    selected: 'ticket-confirmation',
    unselected: 'ticket-confirmation-outline',
  },
  Feed: { selected: 'account-group', unselected: 'account-group-outline' },
  Festivals: { selected: 'tent', unselected: 'tent' },
  Profile: { selected: 'account-circle', unselected: 'account-circle-outline' },
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  function selectTab(route: Route<string>): void {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <Bar role="tablist" $paddingBottom={Math.max(insets.bottom - 8, 0)}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          role="tab"
          aria-label={route.name}
          aria-selected={index === state.index}
          onPress={() => selectTab(route)}
        >
          <TabContent name={route.name} isSelected={index === state.index} />
        </Tab>
      ))}
    </Bar>
  );
}

interface TabContentProps {
  name: string;
  isSelected: boolean;
}

function TabContent({ name, isSelected }: TabContentProps): ReactElement {
  const icons = TAB_ICONS[name];
  if (!icons) {
    return (
      <LogButton>
        <Icon name="plus" size={28} color="onAccent" />
      </LogButton>
    );
  }
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <>
      <Icon
        name={isSelected ? icons.selected : icons.unselected}
        color={color}
      />
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </>
  );
}

const Bar = styled.View<{ $paddingBottom: number }>`
  flex-direction: row;
  padding: 0px ${spacing.xs}px ${({ $paddingBottom }) => $paddingBottom}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Tab = styled(Touchable)`
  flex: 1;
  min-height: 58px;
  align-items: center;
  justify-content: center;
  gap: 2px;
`;

const LogButton = styled.View`
  width: 56px;
  height: 42px;
  border-radius: 10px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.accent};
`;
