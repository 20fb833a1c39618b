import { IconButton } from './IconButton';
import { t } from '../../i18n';
import { Row } from '../layout/Flex';

interface ReorderButtonsProps {
  /** The item's name, for screen readers. */
  name: string;
  index: number;
  itemCount: number;
  onMove: (newIndex: number) => void;
}

export function ReorderButtons({ name, index, itemCount, onMove }: ReorderButtonsProps) {
  return (
    <Row gap="sm">
      <IconButton
        icon="arrow-up"
        accessibilityLabel={t('common.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        accessibilityLabel={t('common.moveDown', { name })}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}
