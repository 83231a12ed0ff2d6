import { Fragment, type ReactNode } from 'react';

import { ListRow } from '@ui/components/ListRow';
import { RowDivider } from '@ui/components/RowDivider';

import { ABOUT_SECTIONS } from './aboutContent';
import { SettingsPage } from './SettingsPage';
import { SettingsSection } from './SettingsSection';

export function AboutScreen(): ReactNode {
  return (
    <SettingsPage title="Privacy and licences">
      {ABOUT_SECTIONS.map(({ title, rows }) => (
        <SettingsSection key={title} title={title}>
          {rows.map((row, index) => (
            <Fragment key={row.title}>
              {index > 0 && <RowDivider />}
              <ListRow {...row} />
            </Fragment>
          ))}
        </SettingsSection>
      ))}
    </SettingsPage>
  );
}
