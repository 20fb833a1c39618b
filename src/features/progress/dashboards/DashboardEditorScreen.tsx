import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { WidgetOrderList } from './WidgetOrderList';
import type { DashboardDetail } from '../../../api';
import { useGetDashboardQuery } from '../../../api';
import {
  Button,
  ListGroup,
  ListRow,
  ListSkeleton,
  NameSheet,
  SectionHeader,
  Spacer,
  StackScreen,
  useConfirm,
  useErrorToast,
} from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { useDeleteDashboardMutation, useUpdateDashboardMutation } from '../progressApi';
import { QueryContent } from '../shared/QueryContent';

function DashboardName({ dashboard: { id, title } }: { dashboard: DashboardDetail }) {
  const [updateDashboard] = useUpdateDashboardMutation();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="text-outline"
          title={title}
          detail={t('progress.rename')}
          hasChevron
          onPress={() => setIsRenaming(true)}
        />
      </ListGroup>
      {isRenaming && (
        <NameSheet
          title={t('progress.dashboards.rename')}
          label={t('progress.dashboards.name')}
          submitLabel={t('common.save')}
          initialName={title}
          onSubmit={(name) =>
            updateDashboard({ id, patchedDashboardChangesRequest: { title: name } }).unwrap()
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

function DeleteDashboardButton({ dashboard: { id, title } }: { dashboard: DashboardDetail }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const [deleteDashboard, { isLoading }] = useDeleteDashboardMutation();

  async function handlePress() {
    const isConfirmed = await confirm({
      title: t('progress.dashboards.deleteTitle', { title }),
      message: t('progress.dashboards.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteDashboard({ id }).unwrap().then(navigation.goBack, showError);
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('progress.dashboards.delete')}
      isLoading={isLoading}
      onPress={handlePress}
    />
  );
}

/** Each change here is saved as it is made. */
export function DashboardEditorScreen({ route }: ScreenProps<'DashboardEditor'>) {
  const query = useGetDashboardQuery({ id: route.params.dashboardId });
  return (
    <StackScreen title={t('progress.dashboards.edit')}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton />}
        errorTitle={t('progress.loadError.charts')}
      >
        {(dashboard) => (
          <>
            <DashboardName dashboard={dashboard} />
            <SectionHeader title={t('progress.dashboards.widgets')} />
            <WidgetOrderList dashboard={dashboard} />
            <Spacer />
            <DeleteDashboardButton dashboard={dashboard} />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
