import type { Action } from '../buttons/TextButton';
import { ListGroup } from '../content/ListGroup';
import { ListRow } from '../content/ListRow';
import { Icon } from '../Icon';
import type { SheetProps } from './Sheet';
import { Sheet } from './Sheet';

export interface SheetOption extends Action {
  description?: string;
  isSelected?: boolean;
  isDestructive?: boolean;
}

interface OptionSheetProps extends SheetProps {
  options: readonly SheetOption[];
}

/** A menu or single-choice list. Choosing an option closes the sheet, then calls its `onPress`. */
export function OptionSheet({ options, children, ...sheetProps }: OptionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option, index) => (
          <ListRow
            key={index}
            variant={option.description ? 'item' : 'menu'}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            color={option.isDestructive ? 'danger' : undefined}
            aria-selected={option.isSelected}
            trailing={option.isSelected && <Icon name="checkmark-circle" size={22} color="brand" />}
            onPress={() => {
              sheetProps.onClose();
              option.onPress();
            }}
          />
        ))}
      </ListGroup>
      {children}
    </Sheet>
  );
}
