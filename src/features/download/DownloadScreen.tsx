import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteModel } from '@core/route/routeModel';
import type { Route } from '@core/route/types';
import { selectRouteArea } from '@state/offlineMaps/selectors';
import { useOfflineMapStore, useSettings } from '@state/storeHooks';
import { useRouteModel } from '@state/useRouteModel';
import { DraggableSheet } from '@ui/components/DraggableSheet';
import { RouteUnavailable } from '@ui/components/RouteUnavailable';
import { useGoBack } from '@ui/components/useGoBack';
import { SPACING } from '@ui/tokens';

import { AreaActions } from './AreaActions';
import { AreaMap } from './AreaMap';
import { AreaSummary } from './AreaSummary';
import { describeShape, getAreaTitle } from './downloadMessages';
import { SelectionActions, SelectionFields } from './SelectionFields';
import { useSelectionForm } from './useSelectionForm';

/** Frames the map until the sheet has been measured. */
const ESTIMATED_SHEET_HEIGHT = 390;

export function DownloadScreen(): ReactNode {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const routeState = useRouteModel(routeId);
  if (routeState.status !== 'ready') return <RouteUnavailable status={routeState.status} />;
  return <DownloadContent route={routeState.route} model={routeState.model} />;
}

function DownloadContent({ route, model }: { route: Route; model: RouteModel }): ReactNode {
  const goBack = useGoBack();
  const { units } = useSettings();
  const savedArea = useOfflineMapStore((state) => selectRouteArea(state, route.id));
  const form = useSelectionForm(route, model, savedArea);
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  const area = form.isEditing ? undefined : savedArea;
  const { shape } = form.selection;

  return (
    <View style={styles.screen}>
      <AreaMap model={model} planner={form.planner} shape={shape} sheetHeight={sheetHeight} />
      <DraggableSheet
        title={area ? getAreaTitle(area) : 'Download map'}
        subtitle={describeShape(shape, units)}
        footer={
          area ? (
            <AreaActions area={area} onChangeArea={form.startEditing} />
          ) : (
            <SelectionActions form={form} />
          )
        }
        hasCloseButton
        onDismiss={goBack}
        onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
        style={styles.sheet}
      >
        <View style={styles.content}>
          {area ? (
            <AreaSummary area={area} onChangeArea={form.startEditing} />
          ) : (
            <SelectionFields form={form} />
          )}
        </View>
      </DraggableSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  sheet: { maxHeight: '76%' },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
