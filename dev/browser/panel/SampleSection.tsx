import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Section } from './controls';
import { getSampleImportPath } from '../../samples/sampleDocuments';
import { SAMPLE_ROUTES } from '../../samples/sampleRoutes';
import { HostIcon } from '../HostIcon';

export function SampleSection({ onOpen }: { onOpen: () => void }): ReactNode {
  function openSample(fileName: string): void {
    router.navigate(getSampleImportPath(fileName));
    onOpen();
  }

  return (
    <Section icon="map-marker-path" title="Sample routes" status="Open with Handrail">
      {SAMPLE_ROUTES.map(({ fileName, title, description }) => (
        <button key={fileName} className="sample" onClick={() => openSample(fileName)}>
          <strong>{title}</strong>
          <small>{description}</small>
          <HostIcon name="tray-arrow-down" />
        </button>
      ))}
    </Section>
  );
}
