import type { ReactNode } from 'react';

import { parseExportFile } from '../../core/transfer/exportFile';
import { DocumentImportScreen } from './DocumentImportScreen';
import { ImportPreview } from './ImportPreview';

export function ImportScreen(): ReactNode {
  return (
    <DocumentImportScreen
      title="Import"
      backHref="/beacons"
      introduction="Add groups that you or a teammate exported. You see what the export holds before anything changes."
      fieldLabel="Export text"
      placeholder={'{"format":"beacon-groups", …}'}
      parseText={parseExportFile}
      renderPreview={(groups, controls) => <ImportPreview groups={groups} {...controls} />}
    />
  );
}
