import { useState } from 'react';

import { Button, ListGroup, ListRow, SectionHeader, Sheet, Text } from '../../../components';
import { t } from '../../../i18n';
import { FORMAT_ICONS, IMPORT_FORMATS, type ImportFormat } from '../formats';

interface SourceListProps {
  canChooseFile: boolean;
  onChooseFile: () => void;
}

/** The supported apps. Each opens the steps for exporting from it. */
export function SourceList({ canChooseFile, onChooseFile }: SourceListProps) {
  const [selectedFormat, setSelectedFormat] = useState<ImportFormat | null>(null);

  return (
    <>
      <SectionHeader title={t('importExport.picker.sources')} />
      <ListGroup>
        {IMPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`importExport.formats.${format}`)}
            subtitle={t(`importExport.picker.contents.${format}`)}
            hasChevron
            onPress={() => setSelectedFormat(format)}
          />
        ))}
      </ListGroup>
      {selectedFormat && (
        <Sheet
          isVisible
          title={t(`importExport.formats.${selectedFormat}`)}
          subtitle={t(`importExport.picker.contents.${selectedFormat}`)}
          onClose={() => setSelectedFormat(null)}
          footer={
            <Button
              label={t('importExport.picker.choose')}
              isDisabled={!canChooseFile}
              onPress={() => {
                setSelectedFormat(null);
                onChooseFile();
              }}
            />
          }
        >
          <Text>{t(`importExport.picker.instructions.${selectedFormat}`)}</Text>
        </Sheet>
      )}
    </>
  );
}
