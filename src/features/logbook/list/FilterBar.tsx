import type { LogbookFilter } from './listItems';
import { Chip, ChipRow, SearchField } from '../../../components';
import { t } from '../../../i18n';
import { ENTRY_KINDS } from '../summary/formatting';

const KIND_FILTERS = ['all', ...ENTRY_KINDS] as const;

interface FilterBarProps {
  filter: LogbookFilter;
  onChange: (filter: LogbookFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps) {
  return (
    <>
      <SearchField
        label={t('logbook.search')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ChipRow>
        {KIND_FILTERS.map((kind) => (
          <Chip
            key={kind}
            label={t(`logbook.filters.${kind}`)}
            isSelected={kind === filter.kind}
            onPress={() => onChange({ ...filter, kind })}
          />
        ))}
      </ChipRow>
    </>
  );
}
