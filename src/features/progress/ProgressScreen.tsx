import type { NavigationProp, RouteProp } from '@react-navigation/native';
import { useNavigation, useRoute } from '@react-navigation/native';

import { DashboardsSection } from './dashboards/DashboardsSection';
import { GoalsSection } from './goals/GoalsSection';
import { RecordsSection } from './records/RecordsSection';
import { TabScreen, UnderlineTabs } from '../../components';
import { t } from '../../i18n';
import { formatDate, useToday } from '../../lib';

const SECTIONS = ['dashboards', 'goals', 'records'] as const;
const SECTION_OPTIONS = SECTIONS.map((value) => ({
  value,
  label: t(`progress.sections.${value}`),
}));

export type ProgressTabParams =
  { section?: (typeof SECTIONS)[number]; dashboardId?: string } | undefined;

type Routes = { Progress: ProgressTabParams };

export function ProgressScreen() {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const { section = 'dashboards', dashboardId } = useRoute<RouteProp<Routes>>().params ?? {};
  const today = useToday();

  return (
    <TabScreen title={t('progress.title')} subtitle={formatDate(today, 'long')}>
      <UnderlineTabs
        options={SECTION_OPTIONS}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      {section === 'dashboards' && (
        <DashboardsSection
          selectedId={dashboardId}
          onSelect={(id) => navigation.setParams({ dashboardId: id })}
        />
      )}
      {section === 'goals' && <GoalsSection />}
      {section === 'records' && <RecordsSection />}
    </TabScreen>
  );
}
