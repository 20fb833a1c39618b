import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AndroidWidgetPreview } from './AndroidWidgetPreview';
import { SectionHeader, SegmentedControl } from '../../src/components';
import { getCurrentProps, HOME_WIDGET_NAMES } from '../../src/services/homeWidgets';
import { useServices } from '../../src/services/ServicesContext';
import { HomeWidget } from '../../src/widgets/android/HomeWidget';
import { FakeHomeWidgetService } from '../fakes/FakeHomeWidgetService';
import { useObservable } from '../fakes/Observable';

const SIZE_OPTIONS = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
];
const WIDGET_HEIGHT = 164;
const GAP = 14;

/** A phone shows the real widgets on its home screen instead. */
export function HomeWidgetsSection() {
  const { homeWidgets } = useServices();
  return homeWidgets instanceof FakeHomeWidgetService ? (
    <WidgetPreviews service={homeWidgets} />
  ) : null;
}

function WidgetPreviews({ service }: { service: FakeHomeWidgetService }) {
  const timelines = useObservable(service.timelines);
  const [sizeName, setSizeName] = useState('small');
  const [gridWidth, setGridWidth] = useState(0);
  const width = sizeName === 'small' ? Math.floor((gridWidth - GAP) / 2) : gridWidth;
  const size = { width, height: WIDGET_HEIGHT };

  return (
    <>
      <SectionHeader title="Home screen widgets" />
      <SegmentedControl
        accessibilityLabel="Widget size"
        options={SIZE_OPTIONS}
        value={sizeName}
        onChange={setSizeName}
      />
      <View
        aria-label="Widget previews"
        onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
        style={styles.grid}
      >
        {HOME_WIDGET_NAMES.map((name) => {
          const props = getCurrentProps(timelines[name] ?? []);
          return (
            <View key={name} style={size}>
              <AndroidWidgetPreview>
                {props && <HomeWidget {...props} {...size} />}
              </AndroidWidgetPreview>
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
