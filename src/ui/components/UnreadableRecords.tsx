import { type ReactNode, useState } from 'react';

import { formatCount } from '@core/format/numbers';
import type { Result } from '@core/result';

import { DeleteDialog, type RecordKind } from './DeleteDialog';
import { Notice, type NoticeProps } from './Notice';

const TEXTS: Record<RecordKind, { remedy: string; unaffectedRecords: string }> = {
  route: {
    remedy: 'import the GPX file again',
    unaffectedRecords: 'Your other routes and your offline maps',
  },
  map: { remedy: 'download the map again', unaffectedRecords: 'Your routes and your other maps' },
};

interface UnreadableRecordsProps extends Pick<NoticeProps, 'style'> {
  kind: RecordKind;
  ids: string[];
  deleteRecord: (id: string) => Promise<Result<null, 'writeFailed'>>;
}

/** Reports stored records that cannot be read, and deletes them only on confirmation. */
export function UnreadableRecords({
  kind,
  ids,
  deleteRecord,
  style,
}: UnreadableRecordsProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { remedy, unaffectedRecords } = TEXTS[kind];

  async function deleteRecords(): Promise<boolean> {
    const results = await Promise.all(ids.map((id) => deleteRecord(id)));
    return results.every(({ ok }) => ok);
  }

  if (ids.length === 0) return null;
  return (
    <>
      <Notice
        icon="file-alert-outline"
        title={`${formatCount(ids.length, `saved ${kind}`)} cannot be read`}
        description={`The saved data is damaged, or comes from a newer version of Handrail. Update the app, or ${remedy}.`}
        actions={[{ label: 'Delete', onPress: () => setIsConfirming(true) }]}
        style={style}
      />
      {isConfirming && (
        <DeleteDialog
          kind={kind}
          title={`Delete ${formatCount(ids.length, `unreadable ${kind}`)}?`}
          description={`This cannot be undone. ${unaffectedRecords} stay.`}
          confirmLabel="Delete for good"
          performDeletion={deleteRecords}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
