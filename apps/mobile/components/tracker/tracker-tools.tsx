import { trackerFileRoutes } from '@rung/shared/opportunities';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/kit';
import { routeUrl } from '@/lib/api';
import { showActions, type MenuAction } from '@/lib/feedback';
import { saveFile } from '@/lib/files';
import { go } from '@/lib/navigation';
import { useWide } from '@/lib/theme';
import { deviceTimeZone } from '@/lib/tracker';

const TOOLS: MenuAction[] = [
  { label: 'Insights', icon: 'stats-chart-outline', onPress: () => go('Insights') },
  { label: 'Compare offers', icon: 'git-compare-outline', onPress: () => go('CompareOffers') },
  { label: 'Import', icon: 'cloud-upload-outline', onPress: () => go('ImportApplications') },
  {
    label: 'Export CSV',
    icon: 'download-outline',
    onPress: () => saveFile(routeUrl(trackerFileRoutes.export, { query: { timeZone: deviceTimeZone() } })),
  },
];

export function TrackerTools(): ReactElement {
  const wide = useWide();
  const add = (): void => go('AddOutsideJob');
  return (
    <View className="flex-row items-center gap-1">
      {wide &&
        TOOLS.slice(0, 2).map((tool) => <Button key={tool.label} {...tool} variant="ghost" size="small" />)}
      <Button
        label={wide ? 'Add a job' : 'Add'}
        spokenLabel="Add a job"
        icon="add"
        size="small"
        onPress={add}
      />
      <IconButton
        label="More for My Applications"
        icon="ellipsis-vertical"
        className="-mr-3"
        onPress={() => showActions('My Applications', TOOLS)}
      />
    </View>
  );
}
