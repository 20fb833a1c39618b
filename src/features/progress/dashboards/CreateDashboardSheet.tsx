import type { ChartConfigRequest, DashboardDetail } from '../../../api';
import { NameSheet } from '../../../components';
import { t } from '../../../i18n';
import { useCreateDashboardMutation } from '../progressApi';

interface CreateDashboardSheetProps {
  widgets?: ChartConfigRequest[];
  onCreated: (dashboard: DashboardDetail) => void;
  onClose: () => void;
}

export function CreateDashboardSheet({ widgets, onCreated, onClose }: CreateDashboardSheetProps) {
  const [createDashboard] = useCreateDashboardMutation();
  return (
    <NameSheet
      title={t('progress.dashboards.create')}
      label={t('progress.dashboards.name')}
      submitLabel={t('progress.dashboards.createConfirm')}
      onSubmit={(title) =>
        createDashboard({ dashboardInputRequest: { title, widgets } }).unwrap().then(onCreated)
      }
      onClose={onClose}
    />
  );
}
