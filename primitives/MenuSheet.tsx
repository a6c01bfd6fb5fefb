import { useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  title: string;
  icon: IconName;
  onPress: () => void;
  subtitle?: string;
  isDestructive?: boolean;
}

interface MenuSheetProps extends SheetProps {
  actions: MenuAction[];
}

/** A list of actions. It closes first, so an action may open another sheet or a system picker. */
export function MenuSheet({
  actions,
  ...sheetProps
}: MenuSheetProps): ReactElement {
  const deferredAction = useRef<MenuAction | null>(null);

  function selectAction(action: MenuAction): void {
    sheetProps.onClose();
    // iOS refuses to present a view controller while another is being dismissed.
    if (Platform.OS === 'ios') {
      deferredAction.current = action;
    } else {
      action.onPress();
    }
  }

  function runDeferredAction(): void {
    deferredAction.current?.onPress();
    deferredAction.current = null;
  }

  return (
    <Sheet {...sheetProps} onDismiss={runDeferredAction}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            hasDivider={index < actions.length - 1}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
