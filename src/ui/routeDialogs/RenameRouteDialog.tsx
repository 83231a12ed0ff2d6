import { type ReactNode, useState } from 'react';

import { normalizeRouteName } from '@core/route/routeName';

import { AppDialog } from '../components/AppDialog';
import { Notice } from '../components/Notice';
import { RouteNameField, type RouteNameFieldProps } from '../components/RouteNameField';
import { useSubmission } from '../components/useSubmission';

interface RenameRouteDialogProps {
  routeName: string;
  renameRoute: (name: string) => Promise<boolean>;
  onDismiss: () => void;
}

/**
 * Holds the text inside the dialog's Portal. A value from outside arrives one render late, so the
 * native input would revert each keystroke and move the cursor.
 */
function UncontrolledNameField({
  initialValue,
  onChange,
  onSubmit,
}: Pick<RouteNameFieldProps, 'onChange' | 'onSubmit'> & { initialValue: string }): ReactNode {
  const [value, setValue] = useState(initialValue);

  function handleChange(nextValue: string): void {
    setValue(nextValue);
    onChange(nextValue);
  }

  return <RouteNameField autoFocus value={value} onChange={handleChange} onSubmit={onSubmit} />;
}

export function RenameRouteDialog({
  routeName,
  renameRoute,
  onDismiss,
}: RenameRouteDialogProps): ReactNode {
  const [text, setText] = useState(routeName);
  const name = normalizeRouteName(text);
  const isValid = name !== '';
  const { status, submit } = useSubmission(() => renameRoute(name), onDismiss);

  return (
    <AppDialog
      isVisible
      title="Rename route"
      onDismiss={onDismiss}
      hasUnsavedInput={text !== routeName}
      actions={[
        { label: 'Save', onPress: submit, isDisabled: !isValid, isBusy: status === 'pending' },
        { label: 'Cancel', onPress: onDismiss },
      ]}
    >
      <UncontrolledNameField
        initialValue={routeName}
        onChange={setText}
        onSubmit={isValid ? submit : undefined}
      />
      {status === 'failed' && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title="The new name was not saved"
          description="Free up some space on your phone and try again."
        />
      )}
    </AppDialog>
  );
}
