import { View } from 'react-native';

import { Icon, type IconName } from '../basics/Icon';
import { ListRow } from '../layout/ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  description?: string;
  isDestructive?: boolean;
  isSelected?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            isDestructive={action.isDestructive}
            accessibilityLabel={action.isSelected ? `${action.label}, selected` : action.label}
            hasChevron={false}
            trailing={
              action.isSelected && <Icon name="checkmark-circle" size={22} color="accentText" />
            }
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
