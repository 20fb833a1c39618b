import { PastImports } from './PastImports';
import { SourceList } from './SourceList';
import { UploadControls } from './UploadControls';
import { useImportUpload } from './useImportUpload';
import { useIsOnline } from '../../../api';
import { Headline, StackScreen } from '../../../components';
import { t } from '../../../i18n';

export function ImportScreen() {
  const upload = useImportUpload();
  const canChooseFile = useIsOnline() && upload.state.status !== 'uploading';

  return (
    <StackScreen title={t('importExport.title')} footer={<UploadControls {...upload} />}>
      <Headline
        variant="title"
        text={t('importExport.picker.headline')}
        accentText={t('importExport.picker.headlineAccent')}
        description={t('importExport.picker.description')}
      />
      <PastImports />
      <SourceList canChooseFile={canChooseFile} onChooseFile={upload.chooseFile} />
    </StackScreen>
  );
}
