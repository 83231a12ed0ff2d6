import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { normalizeRouteName } from '@core/route/routeName';
import type { ImportPreview } from '@state/importStore';
import { ActionBar } from '@ui/components/ActionBar';
import { Notice } from '@ui/components/Notice';
import { RouteNameField } from '@ui/components/RouteNameField';
import { useGoBack } from '@ui/components/useGoBack';
import { SPACING } from '@ui/tokens';

import { FileNameLabel } from '../FileNameLabel';
import { DiscardDialog } from './DiscardDialog';
import { DraftFigures } from './DraftFigures';
import { DraftNotices } from './DraftNotices';
import { DraftOutline } from './DraftOutline';
import { DuplicateNotice } from './DuplicateNotice';
import { TrackList } from './TrackList';
import { useSaveDraft } from './useSaveDraft';

export function PreviewForm({ preview }: { preview: ImportPreview }): ReactNode {
  const { draft, activity } = preview;
  const saveDraft = useSaveDraft();
  const goBack = useGoBack();
  // Until it is edited, the name follows the selected tracks.
  const [editedName, setEditedName] = useState<string | null>(null);
  const name = editedName ?? preview.suggestedName;
  const canSave = draft !== null && normalizeRouteName(name) !== '';

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.form}>
      <TrackList
        preview={preview}
        header={
          <View style={styles.section}>
            {draft && activity !== 'saving' && <DuplicateNotice draft={draft} />}
            <DraftOutline draft={draft} />
            <FileNameLabel fileName={preview.fileName} />
            <RouteNameField value={name} onChange={setEditedName} />
            <DraftFigures draft={draft} />
          </View>
        }
        // The notices change with the selection, and above the list they would move its rows.
        footer={
          <View style={styles.section}>
            {draft && (
              <DraftNotices draft={draft} skippedPointCount={preview.gpxFile.skippedPointCount} />
            )}
          </View>
        }
      />
      {activity === 'saveFailed' && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title="The route could not be saved"
          description="Your phone may be full. Free some space, then save again."
          style={styles.saveError}
        />
      )}
      <ActionBar
        primary={{
          label: 'Save route',
          isDisabled: !canSave,
          isBusy: activity === 'saving' || activity === 'updating',
          onPress: () => void saveDraft(name),
        }}
        secondary={{ label: 'Cancel', onPress: goBack }}
      />
      <DiscardDialog hasUnsavedName={editedName !== null && activity !== 'saving'} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  section: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  saveError: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
