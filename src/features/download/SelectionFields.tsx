import type { ReactNode } from 'react';

import { formatByteSize } from '@core/format/measurements';
import { formatCount } from '@core/format/numbers';
import { ActionBar } from '@ui/components/ActionBar';
import { SegmentedChoice } from '@ui/components/SegmentedChoice';
import { StatRow } from '@ui/components/StatRow';
import { useGoBack } from '@ui/components/useGoBack';

import { RefusalNotice } from './RefusalNotice';
import type { SelectionForm } from './useSelectionForm';
import { ZoomRangeField } from './ZoomRangeField';

const SHAPE_OPTIONS = [
  { value: 'box', label: 'Whole area' },
  { value: 'corridor', label: 'Along the route' },
] as const;

export function SelectionFields({ form }: { form: SelectionForm }): ReactNode {
  const { selection, estimate, freeBytes, changeSelection } = form;
  return (
    <>
      {/* The sheet grows upward, so a notice on top moves no control from under a finger. */}
      <RefusalNotice form={form} />
      <SegmentedChoice
        label="Area to download"
        options={SHAPE_OPTIONS}
        value={selection.shape}
        onChange={(shape) => changeSelection({ shape })}
      />
      <ZoomRangeField selection={selection} onChange={changeSelection} />
      <StatRow
        stats={[
          { label: 'Tiles', value: formatCount(estimate.tileCount) },
          { label: 'About', ...formatByteSize(estimate.sizeBytes) },
          { label: 'Free', ...(freeBytes === null ? {} : formatByteSize(freeBytes)) },
        ]}
      />
    </>
  );
}

export function SelectionActions({ form }: { form: SelectionForm }): ReactNode {
  const goBack = useGoBack();
  return (
    <ActionBar
      secondary={{ label: 'Cancel', onPress: goBack }}
      primary={{
        label: 'Start',
        icon: 'download',
        isBusy: form.isStarting,
        isDisabled: form.refusal !== null && form.refusal !== 'writeFailed',
        onPress: () => void form.submitSelection(),
      }}
    />
  );
}
